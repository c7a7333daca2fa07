import { orderSchema, priceOrder, type Order } from "@repasse/domain";
import { orderFileSchema, type OrderFile } from "@repasse/domain/operator";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { z } from "zod";
import { route, type Client } from "./client";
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

export async function resolveOrder(
  client: Client,
  orderId: string,
  outcome: "completed" | "refunded",
  { note, ...consent }: Consent & { note?: string },
) {
  const file = await readOrderFile(client, orderId);
  printSummary(file);
  const effect =
    outcome === "refunded"
      ? `refund ${money(file.order.totalCents)} to the buyer`
      : `pay ${money(payoutOf(file.order))} to the seller`;
  await confirm(`This can't be undone. Do you want to ${effect}?`, consent);
  const body = { outcome, note };
  const order = await client.call("POST", route`/orders/${orderId}/resolve`, orderSchema, body);
  say(`The order is ${order.status}. Repasse will ${effect}.`);
}

export async function closeItem(client: Client, orderId: string, kind: string, note: string) {
  await client.call("POST", route`/orders/${orderId}/close`, z.undefined(), { kind, note });
  say("The item is closed.");
}
