import {
  abandonsHold,
  canMove,
  deliveryDeadline,
  hasPassed,
  MOVES,
  pausesListing,
  Refusal,
  stockChange,
  type Movable,
  type MoveCause,
} from "@repasse/domain";
import { tellAlerts } from "./alerts";
import { owePayout, oweRefund, payoutProgress, sendTransfers } from "./money";
import { tellOfMove } from "./notices";
import type { OrderRecord, Records } from "./records";

export { restartTransfers } from "./money";

const AUTOMATIC_CAUSES = [
  "event_closed",
  "event_cancelled",
  "hold_lapsed",
  "never_delivered",
  "no_report",
] as const;

export const movableOf = (records: Records, order: OrderRecord): Movable => ({
  ...records.withShow(order),
  sellerSuspended: records.liveUser(order.sellerId)?.suspended ?? false,
  payout: payoutProgress(order),
});

/** Works out `deliverBy` again, for an order that is paid. */
export function resetDeadline(records: Records, order: OrderRecord): void {
  const paidAt = order.timeline.find(({ status }) => status === "paid")?.at;
  if (order.status !== "paid" || !paidAt) return;
  order.deliverBy = deliveryDeadline({ ...order, paidAt }, records.showOf(order)).toISOString();
}

export function move(records: Records, order: OrderRecord, cause: MoveCause): void {
  const now = records.now();
  if (!canMove(movableOf(records, order), cause, now)) throw new Refusal("move_not_allowed");
  const { to } = MOVES[cause];
  const at = now.toISOString();
  const listing = records.listing(order.listingId);
  const change = stockChange(order.status, to, order.qty);
  listing.quantityReserved += change.reserved;
  listing.quantitySold += change.sold;
  listing.quantityRefunded += change.refunded;
  if (pausesListing(cause) && listing.state !== "removed") listing.state = "paused";

  order.status = to;
  order.timeline.push({ status: to, at, cause });
  order.rulingMessage = null;
  resetDeadline(records, order);
  if (abandonsHold(cause)) {
    order.abandonedAt = hasPassed(order.reservedUntil, now) ? order.reservedUntil : at;
  }
  if (cause === "claim") order.claimedAt = at;
  if (to === "cancelled") order.nothingCharged = true;
  if (to === "delivered") order.deliveredAt = at;
  if (to === "disputed") order.sellerReply = null;
  if (to === "completed") owePayout(records, order);
  if (to === "refunded") {
    const refund = oweRefund(records, order);
    if (cause === "forced_return") {
      order.returnedCents = order.totalCents;
      Object.assign(refund, { reason: cause, status: "paid", paidAt: at });
    }
  }
  tellOfMove(records, order, cause);
  sendTransfers(records, order);
}

/** Does all that the clock has made due. */
export function sweep(records: Records): void {
  for (const order of records.orders) {
    const movable = movableOf(records, order);
    const due = AUTOMATIC_CAUSES.find((cause) => canMove(movable, cause, records.now()));
    if (due) move(records, order, due);
    sendTransfers(records, order);
  }
  tellAlerts(records);
}
