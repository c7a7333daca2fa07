import { orderSchema } from "@repasse/domain";
import { OUTCOMES, type Outcome, type RulingEffect } from "@repasse/domain/operator";
import { Argument } from "commander";
import { route, type Client } from "./client";
import { YES, type Commands } from "./commands";
import { confirm, type Consent } from "./confirm";
import { printOrderSummary, readOrderFile } from "./files";
import { money, say } from "./output";

function describeEffect(outcome: Outcome, effect: RulingEffect): string {
  const main =
    outcome === "refunded"
      ? `refund ${money(effect.buyerCents)} to the buyer`
      : effect.sellerCents > 0
        ? `pay ${money(effect.sellerCents)} to the seller`
        : "leave the payout with the seller";
  return effect.lossCents > 0 ? `${main}, at a loss to you of ${money(effect.lossCents)}` : main;
}

async function resolveOrder(
  client: Client,
  orderId: string,
  outcome: Outcome,
  { note, message, ...consent }: Consent & { note?: string; message?: string },
) {
  const file = await readOrderFile(client, orderId);
  const { rulings } = file;
  printOrderSummary(file);
  const effect = rulings[outcome];
  if (effect?.waits) say("Its payout is under way. If that goes through, the amount is your loss.");
  const deed = effect && describeEffect(outcome, effect);
  // With no effect, the server either changes nothing or says why it refuses.
  if (deed) await confirm(`This can't be undone. Do you want to ${deed}?`, consent);
  const body = { outcome, note, message, version: rulings.version };
  const order = await client.call("POST", route`/orders/${orderId}/resolve`, orderSchema, body);
  say(
    deed
      ? `The order is ${order.status}. Repasse will ${deed}.`
      : `The order was already ${order.status}.`,
  );
}

export const orderCommands: Commands = ({ command, client }) => {
  command("resolve <order>", "complete or refund an order, or end the review of its payout")
    .addArgument(
      new Argument("<outcome>", "completed pays the seller; refunded, the buyer").choices(OUTCOMES),
    )
    .option("--note <text>", "why, for the record")
    .option("--message <text>", "what the buyer and the seller will read")
    .option(...YES)
    .action((order, outcome, options) => resolveOrder(client(), order, outcome, options));
};
