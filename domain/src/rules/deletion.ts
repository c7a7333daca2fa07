import {
  FUNDED_STATUSES,
  isOneOf,
  type OrderStatus,
  type Role,
  type TransferStatus,
} from "./orders";
import { reportDeadline, undeliveredDeadline, type Instant } from "./time";

export const BLOCKER_CODES = [
  "order_paid",
  "order_delivered",
  "order_disputed",
  "payout_pending",
] as const;
export type BlockerCode = (typeof BLOCKER_CODES)[number];

/** Why this order keeps its buyer or seller from deleting their account, or null. */
export function blockerCode(
  { status, payoutStatus }: { status: OrderStatus; payoutStatus: TransferStatus },
  role: Role,
): BlockerCode | null {
  if (isOneOf(FUNDED_STATUSES, status)) return `order_${status}`;
  return role === "seller" && payoutStatus === "pending" ? "payout_pending" : null;
}

/** When the order moves on by itself; null if it waits for a person or a bank. */
export function automaticMoveAt(order: {
  status: OrderStatus;
  startsAt: Instant;
  deliveredAt: Instant | null;
}): Date | null {
  if (order.status === "paid") return undeliveredDeadline(order.startsAt);
  if (order.status === "delivered" && order.deliveredAt) return reportDeadline(order.deliveredAt);
  return null;
}
