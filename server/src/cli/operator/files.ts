import { priceOrder, writtenDate } from "@repasse/domain";
import {
  orderFileSchema,
  orderRowSchema,
  personFileSchema,
  personRowSchema,
  resetCodeSchema,
  SEARCH_RESULTS_PER_KIND,
  searchResultSchema,
  type OrderFile,
  type OrderRow,
  type Person,
  type PersonRow,
} from "@repasse/domain/operator";
import { route, type Client } from "./client";
import { LAST, type Commands } from "./commands";
import { printShows } from "./forms";
import { wholeOrderId } from "./order-id";
import {
  counted,
  money,
  NO_MATCH,
  printDetails,
  printMatches,
  printTable,
  say,
  time,
} from "./output";
import { printActions } from "./team";
import { printTransfer } from "./transfers";

export const readOrderFile = async (client: Client, typedId: string) =>
  client.call("GET", route`/orders/${await wholeOrderId(client, typedId)}`, orderFileSchema);

const contact = ({ name, email, phone }: PersonRow) =>
  email ? `${name}, ${email}, ${phone}` : "(deleted account)";

const recordOf = ({ record, suspended, trusted }: Person) =>
  [
    counted(record.purchases, "purchase"),
    counted(record.sales, "sale"),
    counted(record.disputes, "dispute"),
    record.openDebtCents > 0 && `owes ${money(record.openDebtCents)}`,
    suspended && "suspended",
    trusted && "trusted",
  ]
    .filter(Boolean)
    .join(", ");

export function printOrderSummary({ order, buyer, seller }: OrderFile) {
  const { show } = order;
  const { subtotalCents } = priceOrder(order.qty, order.unitPriceCents);
  say(`Order ${order.id}`);
  printDetails({
    Status: order.status,
    Event: `${show.eventName} (${order.eventId}, ${show.eventStatus.replace("_", " ")})`,
    Date: `${writtenDate(show.startsAt, show.timeZone, "en").fullDayTime} at ${show.venueName}`,
    Tickets: `${order.qty} × ${show.sectorName}, ${order.ticketType}`,
    Details: order.details,
    Total: `${money(subtotalCents)} + fee ${money(order.feeCents)} = ${money(order.totalCents)}`,
    Buyer: contact(buyer),
    "Buyer's record": `${recordOf(buyer)} (${buyer.id})`,
    Seller: contact(seller),
    "Seller's record": `${recordOf(seller)} (${seller.id})`,
    "Deliver to": order.deliveryEmail,
    "First address": order.formerDeliveryEmail,
    "Delivered to": order.deliveredTo,
    "Buyer's note": order.buyerNote,
    "Seller's note": order.deliveryNote,
    "Buyer's report": order.reportReason,
    "Seller's reply": order.sellerReply,
    Ruling: order.rulingMessage,
    "Pix txid": order.paymentRef,
  });
}

async function showOrder(client: Client, orderId: string) {
  const file = await readOrderFile(client, orderId);
  printOrderSummary(file);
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

const printOrders = (title: string, orders: OrderRow[]) =>
  printTable(
    title,
    orders.map((order) => ({
      When: time(order.createdAt),
      Order: order.id,
      Status: order.status,
      Amount: money(order.totalCents),
      Event: order.eventName,
      Buyer: order.buyerName,
      Seller: order.sellerName,
    })),
  );

const printPeople = (people: PersonRow[]) =>
  printTable(
    "People",
    people.map((person) => ({ User: person.id, Contact: contact(person) })),
  );

async function showPerson(client: Client, userId: string) {
  const file = await client.call("GET", route`/users/${userId}`, personFileSchema);
  say(`User ${file.id}`);
  printDetails({
    Contact: contact(file),
    Instagram: file.instagram,
    Record: recordOf(file),
    Joined: time(file.createdAt),
    "Pix key": file.pixKey,
    "Claim reference": file.claimReference,
  });
  printTable(
    "Latest listings",
    file.listings.map(({ id, status, show, quantityAvailable, unitPriceCents }) => ({
      Listing: id,
      Status: status,
      Event: show.eventName,
      Left: quantityAvailable,
      Amount: money(unitPriceCents),
    })),
  );
  printOrders("Latest orders", file.orders);
  printOrders("Latest disputes", file.disputes);
  printTable(
    "Debts",
    file.debts.map(({ orderId, status, amountCents }) => ({
      Order: orderId,
      Status: status,
      Amount: money(amountCents),
    })),
  );
}

async function search(client: Client, text: string) {
  const found = await client.call("GET", route`/search?q=${text}`, searchResultSchema);
  printPeople(found.users);
  printOrders("Orders", found.orders);
  printShows(found.events);
  for (const id of found.unknownPix) say(`The Pix ${id} arrived, and belongs to no order.`);
  const longest = Math.max(...Object.values(found).map(({ length }) => length));
  if (longest === 0) say(NO_MATCH);
  if (longest === SEARCH_RESULTS_PER_KIND) say("`users`, `orders` and `shows` list more matches.");
}

async function issueResetCode(client: Client, email: string) {
  const issued = await client.call("POST", "/reset-codes", resetCodeSchema, { email });
  printDetails({ Code: issued.code, Expires: time(issued.expiresAt) });
  say(`Send it only to ${issued.email}, whoever asked for it.`);
}

export const fileCommands: Commands = ({ command, client }) => {
  command("search <text...>", "find people, orders and shows from whatever a fan quotes").action(
    (words: string[]) => search(client(), words.join(" ")),
  );
  command("orders [text]", "list orders, newest first")
    .option(...LAST)
    .action(async (text = "", { last }) => {
      const orders = await client().list(route`/orders?q=${text}`, orderRowSchema, last);
      printMatches(orders, (found) => printOrders("Orders", found));
    });
  command("order <order>", "show an order with its people, history and money").action((order) =>
    showOrder(client(), order),
  );
  command("users [text]", "list people, newest first")
    .option(...LAST)
    .action(async (text = "", { last }) =>
      printMatches(
        await client().list(route`/users?q=${text}`, personRowSchema, last),
        printPeople,
      ),
    );
  command("user <user>", "show a person's listings, orders, disputes and debts").action((user) =>
    showPerson(client(), user),
  );
  command("reset-code <email>", "issue a one-time code for a forgotten password").action((email) =>
    issueResetCode(client(), email),
  );
};
