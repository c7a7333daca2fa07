import { DAY, HOUR, REPORT_WINDOW, type ReminderKind } from "@repasse/domain";
import { sql, type Placeholder, type SQL } from "drizzle-orm";

const interval = (milliseconds: number) => `interval '${milliseconds} milliseconds'`;
const deliverBy = "o.deliver_by";
const reportBy = `o.delivered_at + ${interval(REPORT_WINDOW)}`;

/** Each reminder is true from `from` until `until`, while the order has one of its statuses. */
const REMINDERS: Record<ReminderKind, { from: string; until: string; statuses: string }> = {
  send_soon: { from: `${deliverBy} - ${interval(3 * HOUR)}`, until: deliverBy, statuses: "'paid'" },
  seller_late: { from: deliverBy, until: "'infinity'", statuses: "'paid'" },
  report_soon: { from: `${reportBy} - ${interval(DAY)}`, until: reportBy, statuses: "'delivered'" },
  show_tomorrow: {
    from: `d.starts_at - ${interval(DAY)}`,
    until: "d.starts_at",
    statuses: "'delivered', 'completed'",
  },
};

const rows = Object.entries(REMINDERS).map(
  ([kind, { from, until, statuses }]) =>
    `('${kind}', ${from}, ${until}, o.status in (${statuses}))`,
);

/** Joins order `o` to the reminders that fit its status, as `r (kind, true_from, true_until)`. */
export const joinReminders = sql.raw(`
  join event_dates d on d.event_id = o.event_id and d.id = o.date_id and d.status = 'on_sale'
  join events e on e.id = o.event_id and e.status <> 'cancelled'
  join lateral (values ${rows.join(", ")}) r (kind, true_from, true_until, fits) on r.fits`);

/** Books a look at each of these orders for when its next reminder comes. */
export const scheduleReminders = (areTheOrders: SQL, now: Date | Placeholder) => sql`
  insert into reminders (order_id, due_at)
  select o.id, min(r.true_from) from orders o ${joinReminders}
  where ${areTheOrders} and r.true_from > ${now} group by o.id order by o.id
  on conflict (order_id) do update set due_at = excluded.due_at
    where excluded.due_at < reminders.due_at`;
