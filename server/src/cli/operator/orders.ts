import { orderSchema } from "@repasse/domain";
import { OUTCOMES, type Outcome, type RulingEffect } from "@repasse/domain/operator";
import { Argument } from "commander";
import { route, type Client } from "./client";
import { YES, type Commands } from "./commands";
import { confirm, type Consent } from "./confirm";
import { printOrderSummary, readOrderFile } from "./files";
import { money, say } from "./output";

function describeSending(outcome: Outcome, { buyerCents, sellerCents }: RulingEffect) {
  if (outcome === "completed") {
    return sellerCents > 0
      ? `pay ${money(sellerCents)} to the seller`
      : "leave the payout with the seller";
  }
  return buyerCents > 0
    ? `refund ${money(buyerCents)} to the buyer`
    : "record the bank's return as the buyer's refund";
}

function describeEffect(outcome: Outcome, effect: RulingEffect): string {
  const main = describeSending(outcome, effect);
  return effect.lossCents > 0 ? `${main}, at a loss to you of ${money(effect.lossCents)}` : main;
}

async function resolveOrder(
  client: Client,
  typedId: string,
  outcome: Outcome,
  { note, message, ...consent }: Consent & { note?: string; message?: string },
) {
  const file = await readOrderFile(client, typedId);
  const { rulings } = file;
  printOrderSummary(file);
  const effect = rulings[outcome];
  if (effect?.waits) say("Its payout is under way. If that goes through, the amount is your loss.");
  const deed = effect && describeEffect(outcome, effect);
  // With no effect, the server either changes nothing or says why it refuses.
  if (deed) await confirm(`This can't be undone. Do you want to ${deed}?`, consent);
  const body = { outcome, note, message, version: rulings.version };
  const path = route`/orders/${file.order.id}/resolve`;
  const order = await client.call("POST", path, orderSchema, body);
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
