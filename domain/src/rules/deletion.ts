import { priceOrder } from "./money";
import {
  FUNDED_STATUSES,
  isOneOf,
  roleIn,
  type OrderStatus,
  type Role,
  type TransferStatus,
} from "./orders";
import { reportDeadline } from "./time";
import type { TransferKind, TransferWait } from "./transfers";
import { undeliveredDeadline } from "./events";

export const BLOCKER_CODES = [
  "order_paid",
  "order_delivered",
  "order_disputed",
  "payout_pending",
] as const;
type BlockerCode = (typeof BLOCKER_CODES)[number];

// A preview lists this many at most, so that it costs a large seller no more than a small one.
export const MAX_LISTED_BLOCKERS = 30;

/** The facts of an order on which a deletion turns. */
interface Dealing {
  id: string;
  buyerId: string;
  sellerId: string;
  status: OrderStatus;
  qty: number;
  unitPriceCents: number;
  show: {
    eventName: string;
    sectorName: string;
    timeZone: string;
    startsAt: string;
    endsAt: string | null;
  };
  deliverBy: string | null;
  deliveredAt: string | null;
  payoutStatus: TransferStatus;
  payoutWaitsFor: TransferWait | null;
  payoutDueAt: string | null;
  transfers: { kind: TransferKind; refusals: number }[];
}

function blockerCode({ status, payoutStatus }: Dealing, role: Role): BlockerCode | null {
  if (isOneOf(FUNDED_STATUSES, status)) return `order_${status}`;
  return role === "seller" && payoutStatus === "pending" ? "payout_pending" : null;
}

/** When the blocker moves on by itself; null if it waits for a person or a bank. */
function automaticMoveAt(order: Dealing, code: BlockerCode): string | null {
  if (code === "payout_pending") return order.payoutDueAt;
  if (code === "order_paid") return undeliveredDeadline(order.show).toISOString();
  if (code === "order_disputed" || !order.deliveredAt) return null;
  return reportDeadline(order.deliveredAt).toISOString();
}

function blockerOf(order: Dealing, userId: string) {
  const role = roleIn(order, userId);
  const code = role && blockerCode(order, role);
  if (!role || !code) return [];
  const { subtotalCents, totalCents } = priceOrder(order.qty, order.unitPriceCents);
  const isPayout = code === "payout_pending";
  return {
    code,
    orderId: order.id,
    role,
    eventName: order.show.eventName,
    sectorName: order.show.sectorName,
    timeZone: order.show.timeZone,
    qty: order.qty,
    amountCents: role === "buyer" ? totalCents : subtotalCents,
    clearsAt: automaticMoveAt(order, code),
    cancelFrom: role === "buyer" && code === "order_paid" ? order.deliverBy : null,
    payoutWaitsFor: role === "seller" ? order.payoutWaitsFor : null,
    payoutRefused:
      isPayout && order.transfers.some(({ kind, refusals }) => kind === "payout" && refusals > 0),
  };
}

/** What, among these orders, keeps the user from deleting their account. */
export function blockersAmong(orders: Dealing[], userId: string) {
  const blockers = orders.flatMap((order) => blockerOf(order, userId));
  return {
    blockers: blockers.slice(0, MAX_LISTED_BLOCKERS),
    hasMoreBlockers: blockers.length > MAX_LISTED_BLOCKERS,
  };
}

/** Whether money may still come to be owed to someone who deletes their account now. */
export const needsClaimReference = (
  outstanding: Record<"unpaidCents" | "mayBeOwedCents" | "ticketsAhead", number>,
) => outstanding.unpaidCents > 0 || outstanding.mayBeOwedCents > 0 || outstanding.ticketsAhead > 0;
