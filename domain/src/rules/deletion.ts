import type { Blocker } from "../schemas/accounts";
import type { Order } from "../schemas/orders";
import { priceOrder } from "./money";
import { FUNDED_STATUSES, isOneOf, roleIn, type Role } from "./orders";
import { reportDeadline, undeliveredDeadline } from "./time";

export const BLOCKER_CODES = [
  "order_paid",
  "order_delivered",
  "order_disputed",
  "payout_pending",
] as const;
type BlockerCode = (typeof BLOCKER_CODES)[number];

function blockerCode({ status, payoutStatus }: Order, role: Role): BlockerCode | null {
  if (isOneOf(FUNDED_STATUSES, status)) return `order_${status}`;
  return role === "seller" && payoutStatus === "pending" ? "payout_pending" : null;
}

/** When the order moves on by itself; null if it waits for a person or a bank. */
function automaticMoveAt({ status, show, deliveredAt }: Order): Date | null {
  if (status === "paid") return undeliveredDeadline(show.startsAt);
  return status === "delivered" && deliveredAt ? reportDeadline(deliveredAt) : null;
}

/** What, among these orders, keeps the user from deleting their account. */
export const blockersAmong = (orders: Order[], userId: string) =>
  orders.flatMap((order): Blocker | [] => {
    const role = roleIn(order, userId);
    const code = role && blockerCode(order, role);
    if (!role || !code) return [];
    const { subtotalCents, totalCents } = priceOrder(order.qty, order.unitPriceCents);
    return {
      code,
      orderId: order.id,
      role,
      eventName: order.show.eventName,
      sectorName: order.show.sectorName,
      timeZone: order.show.timeZone,
      qty: order.qty,
      amountCents: role === "buyer" ? totalCents : subtotalCents,
      clearsAt: automaticMoveAt(order)?.toISOString() ?? null,
      payoutWaitsFor: order.payoutWaitsFor,
    };
  });
