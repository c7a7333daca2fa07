import { sql, type SQL } from "drizzle-orm";
import { dateIsCancelled } from "../catalogue/on-sale";
import { joinDate } from "../catalogue/show";
import { only, query, type Tx } from "../db/database";
import { lowerFlag, raiseFlag } from "../journal/flags";
import { notifyOrders } from "../notices/notify";

/** For an order `o`. */
export const isPaidOut = sql`exists (
  select from transfers where order_id = o.id and kind = 'payout' and status = 'paid')`;

/** The `from` and `where` that find, as `o`, the unrefunded orders of cancelled dates whose payouts have gone. */
export const paidOutOnCancelledDates = (eventId: string) => sql`
  from listings l ${joinDate("l")} join orders o on o.listing_id = l.id
  where l.event_id = ${eventId} and ${dateIsCancelled} and o.status in ('completed', 'disputed')
    and ${isPaidOut}`;

/** Keeps the event's one item on the operator's list true: its orders whose payouts had gone. */
export async function reportPaidOut(tx: Tx, eventId: string, now: Date): Promise<void> {
  const { orders, amountCents } = only(
    await query<{ orders: number; amountCents: number }>(
      tx,
      sql`select count(*)::int as orders, coalesce(sum(o.total_cents), 0)::float8 as "amountCents"
        ${paidOutOnCancelledDates(eventId)}`,
    ),
  );
  const kind = "paid_out_on_cancelled_event";
  if (orders === 0) await lowerFlag(tx, kind, eventId, now);
  else await raiseFlag(tx, kind, { eventId, amountCents, details: { orders } }, now);
}

/** Of these orders `o` that await their cancellation, hands over those whose payouts have gone. */
export async function leaveToOperator(tx: Tx, which: SQL, now: Date): Promise<void> {
  const paidOut = await query<{ id: string; eventId: string }>(
    tx,
    sql`update orders o set cancellation_pending = false
      where ${which} and cancellation_pending and ${isPaidOut}
      returning id, event_id as "eventId"`,
  );
  const ids = paidOut.map(({ id }) => id);
  await notifyOrders(tx, "date_cancelled_after_payout", ids, now);
  for (const eventId of new Set(paidOut.map((order) => order.eventId).sort())) {
    await reportPaidOut(tx, eventId, now);
  }
}
