import { REPORT_WINDOW, SECOND, shift, UNDELIVERED_GRACE } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { moveBy, orderSweep } from "./batches";

/** With no charge there can be no payment, so these never wait for the bank. */
export const lapseUnopenedHolds = orderSweep(
  "unopened holds",
  SECOND,
  (now) => ({
    where: sql`o.status = 'reserved' and o.reserved_until <= ${now} and o.payment_ref is null`,
    orderBy: sql`o.reserved_until`,
  }),
  moveBy("hold_lapsed"),
);

export const completeUnreported = orderSweep(
  "auto-complete",
  5 * SECOND,
  (now) => ({
    where: sql`o.status = 'delivered' and o.delivered_at <= ${shift(now, -REPORT_WINDOW)}`,
    orderBy: sql`o.delivered_at`,
  }),
  moveBy("event_cancelled", "no_report"),
);

export const refundUndelivered = orderSweep(
  "undelivered orders",
  30 * SECOND,
  (now) => ({
    join: sql`join event_dates d on d.event_id = o.event_id and d.id = o.date_id`,
    where: sql`o.status = 'paid' and d.closes_at <= ${shift(now, -UNDELIVERED_GRACE)}
      and o.deliver_by <= ${now}`,
  }),
  moveBy("event_cancelled", "never_delivered"),
);
