import { eventImpactSchema } from "@repasse/domain/operator";
import { CommandError, route, type Client } from "./client";
import { confirm, type Consent } from "./confirm";
import { counted, money, printDetails, say } from "./output";

export async function closeEvent(
  client: Client,
  verb: "end" | "cancel",
  eventId: string,
  consent: Consent,
) {
  const impact = await client.call("GET", route`/events/${eventId}`, eventImpactSchema);
  if (verb === "end" && impact.status === "cancelled") {
    throw new CommandError(`${impact.name} is cancelled, and stays so.`);
  }
  const funded = `${counted(impact.fundedOrders, "order")}, ${money(impact.fundedCents)}`;
  say(`${impact.name} (${impact.status.replace("_", " ")})`);
  printDetails({
    "Holds to cancel": impact.holds,
    "To refund": verb === "cancel" ? funded : "nothing",
    "To run on": verb === "end" && funded,
    "Completed, for you to decide": verb === "cancel" && counted(impact.completedOrders, "order"),
  });
  await confirm(`This can't be undone. Do you want to ${verb} the event?`, consent);
  const closed = await client.call("POST", route`/events/${eventId}/${verb}`, eventImpactSchema);
  say(`${closed.name} is ${closed.status}.`);
}
