import { hasPassed, shift, UPCOMING_GRACE, type Instant } from "./time";

export const ORDER_STATUSES = [
  "reserved",
  "paid",
  "delivered",
  "completed",
  "disputed",
  "cancelled",
  "refunded",
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ROLES = ["buyer", "seller"] as const;
export type Role = (typeof ROLES)[number];

export const roleIn = (order: Record<`${Role}Id`, string>, userId: string) =>
  ROLES.find((role) => order[`${role}Id`] === userId);

/** Of an order's payout, or of its refunds taken together. */
export const TRANSFER_STATUSES = ["none", "pending", "paid", "failed"] as const;
export type TransferStatus = (typeof TRANSFER_STATUSES)[number];

/** The buyer's money is held, and nobody has yet been given it. */
export const FUNDED_STATUSES = ["paid", "delivered", "disputed"] as const;
/** An order in one of these keeps its listing from being deleted. */
export const OPEN_STATUSES = ["reserved", ...FUNDED_STATUSES] as const;
/** The buyer has the tickets or is owed them. */
export const PURCHASED_STATUSES = [...FUNDED_STATUSES, "completed"] as const;
export const UNDONE_STATUSES = ["cancelled", "refunded"] as const;

export const isOneOf = <Status extends OrderStatus>(
  statuses: readonly Status[],
  status: OrderStatus,
): status is Status => (statuses as readonly OrderStatus[]).includes(status);

export const seesDeliveryEmail = (role: Role, status: OrderStatus) =>
  role === "buyer" || isOneOf(PURCHASED_STATUSES, status);

export const ORDER_GROUPS = ["upcoming", "past"] as const;
export type OrderGroup = (typeof ORDER_GROUPS)[number];

export function orderGroup(status: OrderStatus, startsAt: Instant, now: Date): OrderGroup {
  const isOver = hasPassed(shift(startsAt, UPCOMING_GRACE), now);
  return isOver || isOneOf(UNDONE_STATUSES, status) ? "past" : "upcoming";
}
