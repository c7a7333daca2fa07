import { REPORT_WINDOW, SECOND, shift, UNDELIVERED_GRACE, type MoveCause } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { claimOrders, type Sweep } from "../sweeps/sweep";
import { moveIfAllowed } from "./move";

/** Few at a time, which leaves most of the connections to requests. */
export const MOVES_AT_ONCE = 2;
export const MOVES_PER_CLAIM = 100;

export const moveBy =
  (causes: MoveCause | MoveCause[]) =>
  ({ database, clock }: Context, orderId: string) =>
    database.transaction((tx) => moveIfAllowed(tx, orderId, causes, clock.now()));

/** With no charge there can be no payment, so these never wait for the bank. */
export const lapseUnopenedHolds: Sweep = {
  name: "unopened holds",
  pause: SECOND,
  concurrency: MOVES_AT_ONCE,
  claim: (context) =>
    claimOrders(context, {
      where: sql`o.status = 'reserved' and o.reserved_until <= ${context.clock.now()}
        and o.payment_ref is null`,
      orderBy: sql`o.reserved_until`,
      limit: MOVES_PER_CLAIM,
    }),
  handle: moveBy("hold_lapsed"),
};

export const completeUnreported: Sweep = {
  name: "auto-complete",
  pause: 5 * SECOND,
  concurrency: MOVES_AT_ONCE,
  claim: (context) =>
    claimOrders(context, {
      where: sql`o.status = 'delivered'
        and o.delivered_at <= ${shift(context.clock.now(), -REPORT_WINDOW)}`,
      orderBy: sql`o.delivered_at`,
      limit: MOVES_PER_CLAIM,
    }),
  handle: moveBy(["event_cancelled", "no_report"]),
};

export const refundUndelivered: Sweep = {
  name: "undelivered orders",
  pause: 30 * SECOND,
  concurrency: MOVES_AT_ONCE,
  claim: (context) =>
    claimOrders(context, {
      join: sql`join event_dates d on d.event_id = o.event_id and d.id = o.date_id`,
      where: sql`o.status = 'paid'
        and d.starts_at <= ${shift(context.clock.now(), -UNDELIVERED_GRACE)}`,
      limit: MOVES_PER_CLAIM,
    }),
  handle: moveBy(["event_cancelled", "never_delivered"]),
};
