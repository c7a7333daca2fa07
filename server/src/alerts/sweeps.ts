import { MINUTE, SECOND } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { only, query, type Tx } from "../db/database";
import { inBatches } from "../sweeps/in-batches";
import { writeNotices } from "../notices/notify";
import { chore } from "../sweeps/sweep";
import { alertIsOpen, cheapestOffer } from "./offers";

const OFFERS_AT_ONCE = 1000;
const ALERTS_AT_ONCE = 500;

/** Alert `a` tells its user at most once an hour. */
export const nextTurnOfAlert = (now: Date) => sql`greatest(${now}, a.told_at + interval '1 hour')`;

// A locked alert is being edited, which makes it due anyway, or removed. So it is never waited for.

/** Makes due the alerts that the latest offers may suit. Says how many offers it took. */
async function wakeAlerts(tx: Tx, now: Date) {
  const taken = await query<{ count: number }>(
    tx,
    sql`
      with taken as (
        delete from fresh_offers
        where ctid = any (array(select ctid from fresh_offers limit ${OFFERS_AT_ONCE}))
        returning listing_id),
      offers as (
        select event_id, date_id, min(unit_price_cents) as price from listings
        where id = any (array(select listing_id from taken)) and on_offer group by 1, 2),
      woken as (
        update alerts a set due_at = ${nextTurnOfAlert(now)} where ctid = any (array(
          select a.ctid from offers f join alerts a using (event_id)
          where a.due_at is null and f.date_id = coalesce(a.date_id, f.date_id)
            and f.price <= coalesce(a.max_price_cents, f.price)
          for no key update of a skip locked)))
      select count(*)::int from taken`,
  );
  return only(taken).count;
}

/** Tells the users of some due alerts, if their tickets are on offer now. Says how many it took. */
async function tellDueAlerts(tx: Tx, now: Date) {
  const due = await query<{ user_id: string; event_id: string }>(
    tx,
    sql`
      with due as (
        select a.* from alerts a join users u on u.id = a.user_id
        where a.due_at <= ${now} order by a.due_at limit ${ALERTS_AT_ONCE}
        for no key update of a skip locked for key share of u skip locked),
      found as (
        select a.user_id, a.event_id, offer.date_id, offer.unit_price_cents
        from due a left join lateral (${cheapestOffer(sql`a.date_id`, now)}) offer on true)
      update alerts a set due_at = null,
        told_at = case when f.date_id is null then a.told_at else ${now} end
      from found f where a.user_id = f.user_id and a.event_id = f.event_id
      returning f.*`,
  );
  if (due.length === 0) return 0;
  await writeNotices(
    tx,
    sql`
      select user_id, 'tickets_on_offer', null::uuid, event_id, date_id, unit_price_cents
      from json_to_recordset(${JSON.stringify(due)})
        as found (user_id uuid, event_id text, date_id text, unit_price_cents bigint)
      where date_id is not null`,
    now,
  );
  return due.length;
}

export const tellAlerts = inBatches("alerts", SECOND, ({ database, clock }) =>
  database.transaction(async (tx) => {
    // One process at a time, or an offer could come just as another process finds none.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('alerts'))`);
    const now = clock.now();
    return (await wakeAlerts(tx, now)) + (await tellDueAlerts(tx, now));
  }),
);

/** Reads leave these out already. */
export const dropClosedAlerts = chore("closed alerts", 60 * MINUTE, async ({ database, clock }) => {
  await database.bulk.db.execute(sql`
    delete from alerts where ctid = any (array(
      select ctid from alerts a where not ${alertIsOpen(clock.now())} for update skip locked))`);
});
