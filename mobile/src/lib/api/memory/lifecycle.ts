import {
  canMove,
  hasPassed,
  MINUTE,
  MOVES,
  Refusal,
  shift,
  stockChange,
  type MoveCause,
} from "@repasse/domain";
import type { OrderRecord, Records } from "./records";

/** With no bank here, a payout or refund is simply paid this long after its order ended. */
export const TRANSFER_DELAY = MINUTE;

const AUTOMATIC_CAUSES = [
  "event_closed",
  "event_cancelled",
  "hold_lapsed",
  "never_delivered",
  "no_report",
] as const;

export function move(records: Records, order: OrderRecord, cause: MoveCause): void {
  if (!canMove(records.withShow(order), cause, records.now())) {
    throw new Refusal("move_not_allowed");
  }
  const { to } = MOVES[cause];
  const at = records.now().toISOString();
  const listing = records.listing(order.listingId);
  const change = stockChange(order.status, to, order.qty);
  listing.quantityReserved += change?.reserved ?? 0;
  listing.quantitySold += change?.sold ?? 0;
  if (cause === "seller_cancelled" && listing.state === "active") listing.state = "paused";

  order.status = to;
  order.timeline.push({ status: to, at, cause });
  if (to === "delivered") order.deliveredAt = at;
  if (to === "completed") {
    order.payoutStatus = "pending";
    order.payoutWaitsFor = records.user(order.sellerId).pixKey ? null : "key";
  }
  if (to === "refunded") {
    order.refundStatus = "pending";
    order.refundCents = order.totalCents;
  }
}

/** Does all that the clock has made due. */
export function sweep(records: Records): void {
  const now = records.now();
  for (const order of records.orders) {
    const movable = records.withShow(order);
    const due = AUTOMATIC_CAUSES.find((cause) => canMove(movable, cause, now));
    if (due) move(records, order, due);

    if (order.timeline.every(({ at }) => hasPassed(shift(at, TRANSFER_DELAY), now))) {
      if (order.payoutStatus === "pending" && !order.payoutWaitsFor) order.payoutStatus = "paid";
      if (order.refundStatus === "pending" && !order.refundWaitsFor) order.refundStatus = "paid";
    }
  }
}

/** A new Pix key restarts the user's failed transfers, and those that waited for one. */
export function restartTransfers(records: Records, userId: string): void {
  for (const order of records.orders) {
    if (order.sellerId === userId && order.payoutWaitsFor !== "operator") {
      order.payoutWaitsFor = null;
      if (order.payoutStatus === "failed") order.payoutStatus = "pending";
    }
    if (order.buyerId === userId && order.refundWaitsFor !== "operator") {
      order.refundWaitsFor = null;
      if (order.refundStatus === "failed") order.refundStatus = "pending";
    }
  }
}
