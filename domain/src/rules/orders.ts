import { closesAt, type DateTimes } from "./events";
import { hasPassed, shift, UPCOMING_GRACE } from "./time";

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

/** Paid for, and not yet settled between its buyer and its seller. */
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

/** The buyer's note is shown by the same rule. */
export const seesDeliveryEmail = (role: Role, status: OrderStatus) =>
  role === "buyer" || isOneOf(PURCHASED_STATUSES, status);

export const ORDER_GROUPS = ["upcoming", "past"] as const;
export type OrderGroup = (typeof ORDER_GROUPS)[number];

export function orderGroup(status: OrderStatus, date: DateTimes, now: Date): OrderGroup {
  const isOver = hasPassed(shift(closesAt(date), UPCOMING_GRACE), now);
  return isOver || isOneOf(UNDONE_STATUSES, status) ? "past" : "upcoming";
}

export const SALE_STAGES = ["to_send", "on_the_way", "paid_out"] as const;
export type SaleStage = (typeof SALE_STAGES)[number];

/** Where a sale's money stands for its seller. Null if none is coming. */
export function saleStage(sale: { status: OrderStatus; payoutStatus: TransferStatus }) {
  if (sale.payoutStatus === "paid") return "paid_out";
  if (sale.status === "paid") return "to_send";
  return isOneOf(PURCHASED_STATUSES, sale.status) ? "on_the_way" : null;
}
