import { found, FUNDED_STATUSES, PURCHASED_STATUSES } from "@repasse/domain";
import type { ClosingImpact } from "@repasse/domain/operator";
import { and, eq, sql, type SQL } from "drizzle-orm";
import { dateIsCancelled, dateIsOnSale, statusOfDate } from "../catalogue/on-sale";
import type { Context } from "../context";
import { query, type Tx } from "../db/database";
import { array, literals } from "../db/fragments";
import { takeTurnAtWideChange } from "../db/locks";
import { eventDates, events } from "../db/schema";
import { recordAction } from "../journal/actions";
import { holdPayouts } from "../ledger/holds";
import { sellersOn } from "../listings/sellers";
import { notifyUsers } from "../notices/notify";
import { undoOrdersOf } from "../orders/closed-events";
import { isPaidOut, leaveToOperator } from "../orders/paid-out";

/** A whole event, or one of its dates. */
export interface Closable {
  eventId: string;
  dateId?: string;
}

const datesOf = ({ eventId, dateId }: Closable) => sql`
  (select * from events where id = ${eventId}) e join event_dates d on d.event_id = e.id
    ${dateId === undefined ? undefined : sql`and d.id = ${dateId}`}`;

export async function readClosingImpact({ database }: Context, target: Closable) {
  const count = (condition: SQL) => sql`count(*) filter (where ${condition})::int`;
  const sum = (cents: SQL, condition: SQL) =>
    sql`coalesce(sum(${cents}) filter (where ${condition}), 0)::float8`;
  const total = sql`o.total_cents`;
  const isFunded = sql`o.status in ${literals(FUNDED_STATUSES)}`;
  const isToRefund = sql`o.status <> 'reserved' and not o.is_paid_out`;
  const [impact] = await query<ClosingImpact>(
    database.db,
    sql`
      with live as materialized (
        select o.status, o.total_cents, o.fee_cents, ${isPaidOut} as is_paid_out
        from orders o where o.status in ${literals(["reserved", ...PURCHASED_STATUSES])}
          and o.listing_id = any (array(
            select l.id from ${datesOf(target)}
            join listings l on l.event_id = e.id and l.date_id = d.id)))
      select e.id as "eventId", ${target.dateId ?? null}::text as "dateId", e.name,
        ${target.dateId === undefined ? sql`e.status` : statusOfDate} as status, totals.*
      from ${datesOf(target)}, (select
        ${count(sql`o.status = 'reserved'`)} as holds,
        ${count(isFunded)} as "fundedOrders", ${sum(total, isFunded)} as "fundedCents",
        ${count(sql`o.status = 'completed'`)} as "completedOrders",
        ${count(isToRefund)} as "toRefundOrders", ${sum(total, isToRefund)} as "toRefundCents",
        ${count(sql`o.is_paid_out`)} as "paidOutOrders",
        ${sum(total, sql`o.is_paid_out`)} as "paidOutCents",
        ${sum(sql`o.total_cents - o.fee_cents`, sql`o.is_paid_out`)} as "lossCents"
        from live o) totals
      limit 1`,
  );
  return found(impact);
}

/** Holds the payouts of the dates that are about to be cancelled, and tells their sellers. */
async function beginCancellation(tx: Tx, target: Closable, now: Date) {
  const { eventId } = target;
  const dates = await query<{ dateId: string; isOnSale: boolean }>(
    tx,
    sql`select d.id as "dateId", ${dateIsOnSale(now)} as "isOnSale"
      from ${datesOf(target)} where not ${dateIsCancelled}`,
  );
  const dateIds = dates.map(({ dateId }) => dateId);
  await tx.execute(sql`
    update orders o set cancellation_pending = true from listings l
    where l.event_id = ${eventId} and l.date_id = any (${array(dateIds, "text")})
      and o.listing_id = l.id
      and (o.status = 'completed' or (o.status = 'disputed' and o.claimed_at is not null))`);
  const pending = sql`select id from orders where cancellation_pending and event_id = ${eventId}`;
  await holdPayouts(tx, pending, "date_cancelled", now);
  for (const { dateId } of dates.filter(({ isOnSale }) => isOnSale)) {
    const date = { eventId, dateId };
    await notifyUsers(tx, "listing_date_cancelled", sellersOn(date), now, date);
  }
}

/**
 * Ends or cancels an event, or cancels one date, and returns what that touched. If this stops
 * halfway, a sweep goes on.
 */
export async function closeEvent(
  context: Context,
  target: Closable,
  wanted: "ended" | "cancelled",
  operatorId: string | null,
): Promise<ClosingImpact> {
  const { eventId, dateId } = target;
  const impact = await readClosingImpact(context, target);
  const status = await context.database.bulk.transaction(async (tx) => {
    await takeTurnAtWideChange(tx);
    const isEvent = eq(events.id, eventId);
    const [event] = await tx.select().from(events).where(isEvent).for("no key update");
    const now = context.clock.now();
    const action = wanted === "ended" ? "end_event" : dateId ? "cancel_date" : "cancel_event";
    await recordAction(tx, { action, operatorId, subject: eventId, note: dateId, at: now });
    if (event?.status === "cancelled") return event.status;

    if (wanted === "cancelled") await beginCancellation(tx, target, now);
    if (dateId === undefined) await tx.update(events).set({ status: wanted }).where(isEvent);
    else {
      const isDate = and(eq(eventDates.eventId, eventId), eq(eventDates.id, dateId));
      await tx.update(eventDates).set({ status: "cancelled" }).where(isDate);
    }
    await leaveToOperator(tx, sql`o.event_id = ${eventId}`, now);
    return wanted;
  });
  await undoOrdersOf(context, eventId);
  return { ...impact, status };
}
