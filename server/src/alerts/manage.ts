import { invalid, MAX_ALERTS, Refusal, type AlertInput, type TicketAlert } from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { dateIsOnSale } from "../catalogue/on-sale";
import type { Context } from "../context";
import { only, query, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { lockUser } from "../sign-in/sessions";
import { alertIsOpen } from "./offers";
import { nextTurnOfAlert } from "./sweeps";

const selectAlerts = (db: Db, where: SQL, now: Date) =>
  query<TicketAlert>(
    db,
    sql`
      select a.event_id as "eventId", a.date_id as "dateId", a.max_price_cents as "maxPriceCents",
        e.name as "eventName", v.time_zone as "timeZone", ${iso("d.starts_at")} as "startsAt",
        d.label as "dateLabel", ${iso("a.created_at")} as "createdAt"
      from alerts a join events e on e.id = a.event_id join venues v on v.id = e.venue_id
      left join event_dates d on d.event_id = a.event_id and d.id = a.date_id
      where ${where} and ${alertIsOpen(now)} order by a.created_at desc, a.event_id`,
  );

export const listAlerts = ({ database, clock }: Context, userId: string) =>
  selectAlerts(database.db, sql`a.user_id = ${userId}`, clock.now());

async function checkDate(db: Db, eventId: string, dateId: string | null, now: Date) {
  const dates = await query<{ id: string; isOnSale: boolean }>(
    db,
    sql`select d.id, ${dateIsOnSale(now)} as "isOnSale"
      from events e join event_dates d on d.event_id = e.id where e.id = ${eventId}`,
  );
  if (dates.length === 0) throw new Refusal("not_found");
  const chosen = dates.filter(({ id }) => id === (dateId ?? id));
  if (chosen.length === 0) throw invalid({ dateId: "unknown_choice" });
  if (!chosen.some(({ isOnSale }) => isOnSale)) throw new Refusal("sales_closed");
}

/** Sets the user's one alert for this event. Tickets that are on offer already count too. */
export function saveAlert(context: Context, userId: string, eventId: string, wish: AlertInput) {
  const { dateId = null, maxPriceCents = null } = wish;
  const now = context.clock.now();
  return context.database.transaction(async (tx) => {
    await lockUser(tx, userId, "update");
    await checkDate(tx, eventId, dateId, now);
    const others = await selectAlerts(
      tx,
      sql`a.user_id = ${userId} and a.event_id <> ${eventId}`,
      now,
    );
    if (others.length >= MAX_ALERTS) throw new Refusal("too_many_alerts");
    await tx.execute(sql`
      insert into alerts as a (user_id, event_id, date_id, max_price_cents, due_at, created_at)
      values (${userId}, ${eventId}, ${dateId}, ${maxPriceCents}, ${now}, ${now})
      on conflict (user_id, event_id) do update set date_id = excluded.date_id,
        max_price_cents = excluded.max_price_cents, due_at = ${nextTurnOfAlert(now)}`);
    return only(
      await selectAlerts(tx, sql`a.user_id = ${userId} and a.event_id = ${eventId}`, now),
    );
  });
}

export async function removeAlert(db: Db, userId: string, eventId: string) {
  await db.execute(sql`delete from alerts where user_id = ${userId} and event_id = ${eventId}`);
}
