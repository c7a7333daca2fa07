import { found, FUNDED_STATUSES } from "@repasse/domain";
import type { EventImpact } from "@repasse/domain/operator";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { query } from "../db/database";
import { literals } from "../db/fragments";
import { events } from "../db/schema";
import { recordAction } from "../journal/actions";
import { raiseFlags } from "../journal/flags";
import { undoOrdersOf } from "../orders/closed-events";
import { holdPayouts } from "../ledger/owed";

export async function readEventImpact(
  { database }: Context,
  eventId: string,
): Promise<EventImpact> {
  const isFunded = sql`o.status in ${literals(FUNDED_STATUSES)}`;
  const [impact] = await query<EventImpact>(
    database.bulk.db,
    sql`
      select e.id as "eventId", e.name, e.status,
        count(*) filter (where o.status = 'reserved')::int as holds,
        count(*) filter (where ${isFunded})::int as "fundedOrders",
        coalesce(sum(o.total_cents) filter (where ${isFunded}), 0)::float8 as "fundedCents",
        count(*) filter (where o.status = 'completed')::int as "completedOrders"
      from events e
      left join listings l on l.event_id = e.id
      left join orders o on o.listing_id = l.id
      where e.id = ${eventId} group by e.id`,
  );
  return found(impact);
}

/** Ends or cancels an event, and returns what it touched. If this stops halfway, a sweep goes on. */
export async function closeEvent(
  context: Context,
  eventId: string,
  wanted: "ended" | "cancelled",
): Promise<EventImpact> {
  const impact = await readEventImpact(context, eventId);
  const status = await context.database.bulk.transaction(async (tx) => {
    const [event] = await tx
      .select()
      .from(events)
      .where(eq(events.id, eventId))
      .for("no key update");
    const now = context.clock.now();
    const action = wanted === "ended" ? "end_event" : "cancel_event";
    await recordAction(tx, { action, subject: eventId, at: now });
    if (event?.status === "cancelled") return event.status;

    await tx.update(events).set({ status: wanted }).where(eq(events.id, eventId));
    if (wanted === "cancelled") {
      const completed = sql`
        select o.id from listings l join orders o on o.listing_id = l.id
        where l.event_id = ${eventId} and o.status = 'completed'`;
      await raiseFlags(tx, "completed_on_cancelled_event", completed, now);
      await holdPayouts(tx, completed, now);
    }
    return wanted;
  });
  await undoOrdersOf(context, eventId);
  return { ...impact, status };
}
