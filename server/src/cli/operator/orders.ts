import { orderSchema, priceOrder, type Order } from "@repasse/domain";
import {
  orderFileSchema,
  OUTCOMES,
  rulingsSchema,
  type OrderFile,
  type Outcome,
  type RulingEffect,
} from "@repasse/domain/operator";
import { Argument } from "commander";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { route, type Client } from "./client";
import { YES, type Commands } from "./commands";
import { confirm, type Consent } from "./confirm";
import { money, printDetails, printTable, say, time, TIME_FORMAT } from "./output";
import { printActions } from "./reports";
import { printTransfer } from "./transfers";

const readOrderFile = (client: Client, orderId: string) =>
  client.call("GET", route`/orders/${orderId}`, orderFileSchema);

const contact = ({ name, email, phone }: OrderFile["buyer"]) =>
  email ? `${name}, ${email}, ${phone}` : "(deleted account)";

const payoutOf = (order: Order) => priceOrder(order.qty, order.unitPriceCents).subtotalCents;

function printSummary({ order, buyer, seller }: OrderFile) {
  const { show } = order;
  say(`Order ${order.id}`);
  printDetails({
    Status: order.status,
    Event: `${show.eventName} (${order.eventId}, ${show.eventStatus.replace("_", " ")})`,
    Date: `${formatInTimeZone(show.startsAt, show.timeZone, TIME_FORMAT)}, ${show.venueName}`,
    Tickets: `${order.qty} × ${show.sectorName}, ${order.ticketType}`,
    Total: `${money(payoutOf(order))} + fee ${money(order.feeCents)} = ${money(order.totalCents)}`,
    Buyer: contact(buyer),
    Seller: contact(seller),
    "Deliver to": order.deliveryEmail,
    "Seller's note": order.deliveryNote,
    "Buyer's report": order.reportReason,
    "Pix txid": order.paymentRef,
  });
}

export async function showOrder(client: Client, orderId: string) {
  const file = await readOrderFile(client, orderId);
  printSummary(file);
  printTable(
    "History",
    file.order.timeline.map(({ at, status, cause }) => ({
      When: time(at),
      Status: status,
      Cause: cause.replaceAll("_", " "),
    })),
  );
  printTable(
    "Pix received",
    file.payments.map((payment) => ({
      When: time(payment.settledAt),
      Amount: money(payment.amountCents),
      "End-to-end id": payment.endToEndId,
      "Paid the order": payment.accepted ? "yes" : "no",
      "Returned outside Repasse": payment.returnedCents > 0 && money(payment.returnedCents),
    })),
  );
  for (const transfer of file.transfers) {
    say("");
    printTransfer(transfer);
  }
  printActions(file.actions);
}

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
  const rulings = await client.call("GET", route`/orders/${orderId}/rulings`, rulingsSchema);
  printSummary(await readOrderFile(client, orderId));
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
