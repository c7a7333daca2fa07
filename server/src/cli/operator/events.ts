import { closingImpactSchema, paidOutRefundSchema } from "@repasse/domain/operator";
import { importCatalogueFile, previewCatalogueFile } from "./catalogue-file";
import { CommandError, route, type Client } from "./client";
import { YES, type Commands } from "./commands";
import { confirm, type Consent } from "./confirm";
import { counted, money, printDetails, say } from "./output";

const orders = (count: number, cents: number) => `${counted(count, "order")}, ${money(cents)}`;

const pathOf = (eventId: string, dateId?: string) =>
  dateId === undefined ? route`/events/${eventId}` : route`/events/${eventId}/dates/${dateId}`;

async function readImpact(client: Client, path: string) {
  const impact = await client.call("GET", path, closingImpactSchema);
  const title = impact.dateId ? `${impact.name}, date ${impact.dateId}` : impact.name;
  return { ...impact, title };
}

async function showImpact(client: Client, path: string) {
  const impact = await readImpact(client, path);
  say(`${impact.title} (${impact.status.replace("_", " ")})`);
  printDetails({
    "Unpaid holds": impact.holds,
    "Not paid out": orders(impact.toRefundOrders, impact.toRefundCents),
    "Paid out": orders(impact.paidOutOrders, impact.paidOutCents),
  });
}

async function close(client: Client, verb: "end" | "cancel", path: string, consent: Consent) {
  const impact = await readImpact(client, path);
  if (verb === "end" && impact.status === "cancelled") {
    throw new CommandError(`${impact.title} is cancelled, and stays so.`);
  }
  const isCancelling = verb === "cancel";
  say(`${impact.title} (${impact.status.replace("_", " ")})`);
  printDetails({
    "Holds to cancel": impact.holds,
    "To refund": isCancelling ? orders(impact.toRefundOrders, impact.toRefundCents) : "nothing",
    "To run on": !isCancelling && orders(impact.fundedOrders, impact.fundedCents),
    "Paid out, for refund-paid-out":
      isCancelling && impact.paidOutOrders > 0 && orders(impact.paidOutOrders, impact.paidOutCents),
  });
  const what = impact.dateId ? "date" : "event";
  await confirm(`This can't be undone. Do you want to ${verb} the ${what}?`, consent);
  const { status } = await client.call("POST", `${path}/${verb}`, closingImpactSchema);
  say(`${impact.title} is ${status}.`);
}

async function refundPaidOut(client: Client, eventId: string, consent: Consent) {
  const path = `${pathOf(eventId)}/refund-paid-out`;
  const due = await client.call("GET", path, paidOutRefundSchema);
  if (due.orders === 0)
    return say("No cancelled date of this event has an order that was paid out.");
  printDetails({
    "To refund": orders(due.orders, due.refundCents),
    "Your loss, and the sellers' debts": money(due.lossCents),
  });
  await confirm("This can't be undone. Do you want to refund them?", consent);
  const done = await client.call("POST", path, paidOutRefundSchema);
  say(`Refunded ${orders(done.orders, done.refundCents)}.`);
}

export const eventCommands: Commands = ({ command, client }) => {
  command("import <file>", "add or update venues, events and the FAQ; all or nothing")
    .option("--dry-run", "check the file and list the dates that it would move, changing nothing")
    .action((file, { dryRun }) =>
      (dryRun ? previewCatalogueFile : importCatalogueFile)(client(), file),
    );
  command("event <event> [date]", "count an event's or a date's holds and purchases").action(
    (event, date) => showImpact(client(), pathOf(event, date)),
  );
  command("end <event>", "stop an event's sales; paid orders run on")
    .option(...YES)
    .action((event, options) => close(client(), "end", pathOf(event), options));
  command("cancel <event>", "cancel an event, and refund what has not been paid out")
    .option(...YES)
    .action((event, options) => close(client(), "cancel", pathOf(event), options));
  command("cancel-date <event> <date>", "cancel one date of an event")
    .option(...YES)
    .action((event, date, options) => close(client(), "cancel", pathOf(event, date), options));
  command("refund-paid-out <event>", "refund cancelled dates' orders whose payouts had gone")
    .option(...YES)
    .action((event, options) => refundPaidOut(client(), event, options));
};
