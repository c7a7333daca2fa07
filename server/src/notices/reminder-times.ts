import { DAY, HOUR, REPORT_WINDOW, type ReminderKind } from "@repasse/domain";
import { sql, type Placeholder, type SQL } from "drizzle-orm";

const interval = (milliseconds: number) => `interval '${milliseconds} milliseconds'`;
const reportBy = `o.delivered_at + ${interval(REPORT_WINDOW)}`;

// A seller whose buyer's Pix went partly back has been told to wait.
const isToBeSent = `o.status = 'paid'
  and not exists (select from payments where order_id = o.id and accepted and returned_cents > 0)`;

/** Each reminder is true from `from` until `until`, while it `fits` the order. */
const REMINDERS: Record<ReminderKind, { from: string; until: string; fits: string }> = {
  send_soon: {
    from: `o.deliver_by - ${interval(3 * HOUR)}`,
    until: "o.deliver_by",
    fits: isToBeSent,
  },
  seller_late: { from: "o.deliver_by", until: "'infinity'", fits: "o.status = 'paid'" },
  report_soon: {
    from: `${reportBy} - ${interval(DAY)}`,
    until: reportBy,
    fits: "o.status = 'delivered'",
  },
  show_tomorrow: {
    from: `d.starts_at - ${interval(DAY)}`,
    until: "d.starts_at",
    fits: "o.status in ('delivered', 'completed')",
  },
};

const rows = Object.entries(REMINDERS).map(
  ([kind, { from, until, fits }]) => `('${kind}', ${from}, ${until}, ${fits})`,
);

/** Joins order `o` to the reminders that fit it, as `r (kind, true_from, true_until)`. */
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
