import {
  deliveryDeadline,
  hasMovedFar,
  PURCHASED_STATUSES,
  type DeliveryTerms,
} from "@repasse/domain";
import type { DateMove } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import type { DateChange } from "../catalogue/plan";
import { query, queryPage, type Db, type Tx } from "../db/database";
import { iso, literals } from "../db/fragments";
import { sellersOn } from "../listings/sellers";
import { notifyOrders, notifyUsers } from "../notices/notify";
import { scheduleReminders } from "../notices/reminder-times";

const ordersOn = ({ eventId, dateId }: DateChange, statuses: readonly string[]) => sql`
  select o.id from listings l join orders o on o.listing_id = l.id
  where l.event_id = ${eventId} and l.date_id = ${dateId} and o.status in ${literals(statuses)}`;

/** A change of the end alone moves deadlines, but is no news. */
export const isMove = ({ from, to }: DateChange) =>
  from.startsAt.getTime() !== to.startsAt.getTime() || from.venueId !== to.venueId;

async function resetDeadlines(tx: Tx, { eventId, dateId, to }: DateChange) {
  const paid = await queryPage<DeliveryTerms & { id: string }>(
    tx,
    sql`select id, delivery, ${iso("paid_at")} as "paidAt",
        ${iso("email_corrected_at")} as "emailCorrectedAt"
      from orders where event_id = ${eventId} and date_id = ${dateId} and status = 'paid'`,
  );
  const deadlines = paid.map((order) => ({ id: order.id, at: deliveryDeadline(order, to) }));
  await tx.execute(sql`
    update orders o set deliver_by = deadline.at
    from json_to_recordset(${JSON.stringify(deadlines)}) as deadline (id uuid, at timestamptz)
    where o.id = deadline.id`);
}

/** Brings a date's listings and orders in line with its change. The caller holds its event. */
export async function followDateChange(tx: Tx, change: DateChange, now: Date): Promise<void> {
  const { eventId, dateId, from, to } = change;
  await resetDeadlines(tx, change);
  const purchases = ordersOn(change, PURCHASED_STATUSES);
  if (!isMove(change)) {
    await tx.execute(scheduleReminders(sql`o.id in (${purchases})`, now));
    return;
  }

  // Each keeps the first value that it knew, and drops it if the date comes back to that.
  const formerStart = sql`nullif(coalesce(former_starts_at, ${from.startsAt}), ${to.startsAt})`;
  await tx.execute(sql`
    update listings set former_starts_at = ${formerStart}
    where event_id = ${eventId} and date_id = ${dateId} and state <> 'removed'`);
  await tx.execute(sql`
    update orders set former_starts_at = ${formerStart},
      former_venue_id = nullif(coalesce(former_venue_id, ${from.venueId}), ${to.venueId})
    where id in (${ordersOn(change, ["reserved", ...PURCHASED_STATUSES])})`);
  await notifyOrders(tx, "date_moved", purchases, now);
  await notifyUsers(tx, "listing_date_moved", sellersOn(change), now, { eventId, dateId });
}

/** What a move would touch. */
export async function previewMove(db: Db, change: DateChange): Promise<DateMove> {
  const { eventId, eventName, dateId, from, to } = change;
  const groups = await query<{
    isPaid: boolean;
    formerStartsAt: string | null;
    formerVenueId: string | null;
    orders: number;
    cents: number;
  }>(
    db,
    sql`select status = 'paid' as "isPaid", ${iso("former_starts_at")} as "formerStartsAt",
        former_venue_id as "formerVenueId", count(*)::int as orders, sum(total_cents)::float8 as cents
      from orders where id in (${ordersOn(change, PURCHASED_STATUSES)}) group by 1, 2, 3`,
  );
  const mayCancel = groups.filter(
    (group) =>
      group.isPaid &&
      ((group.formerVenueId ?? from.venueId) !== to.venueId ||
        hasMovedFar(group.formerStartsAt ?? from.startsAt, to.startsAt)),
  );
  const total = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
  return {
    eventId,
    eventName,
    dateId,
    formerStartsAt: from.startsAt.toISOString(),
    startsAt: to.startsAt.toISOString(),
    changesVenue: from.venueId !== to.venueId,
    orders: total(groups.map(({ orders }) => orders)),
    mayCancel: total(mayCancel.map(({ orders }) => orders)),
    mayCancelCents: total(mayCancel.map(({ cents }) => cents)),
  };
}
