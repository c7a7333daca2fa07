import { claimDeadline, hasMovedFar, undeliveredDeadline, type SalesWindow } from "./events";
import {
  isOneOf,
  PURCHASED_STATUSES,
  type OrderStatus,
  type Role,
  type TransferStatus,
} from "./orders";
import { hasPassed, reportDeadline, type Instant } from "./time";

/** `under_way`: the bank or the operator may be paying it at this moment. */
export type PayoutProgress = "none" | "unsent" | "under_way" | "gone";

export interface Movable extends SalesWindow {
  status: OrderStatus;
  reservedUntil: Instant;
  deliverBy: Instant | null;
  deliveredAt: Instant | null;
  claimedAt: Instant | null;
  formerStartsAt: Instant | null;
  formerVenueName: string | null;
  sellerSuspended: boolean;
  payout: PayoutProgress;
}

/** An order as the API gives it, in the form that the moves take. */
export const movable = (
  order: Omit<Movable, keyof SalesWindow | "payout"> & {
    show: SalesWindow;
    payoutStatus: TransferStatus;
  },
): Movable => ({
  ...order,
  ...order.show,
  payout: order.payoutStatus === "paid" ? "gone" : "unsent",
});

interface Move {
  from: readonly OrderStatus[];
  to: OrderStatus;
  when?: (order: Movable, now: Date) => boolean;
}

const reportWindowClosed = ({ deliveredAt }: Movable, now: Date) =>
  deliveredAt !== null && hasPassed(reportDeadline(deliveredAt), now);

const isLate = ({ deliverBy }: Movable, now: Date) =>
  deliverBy !== null && hasPassed(deliverBy, now);

const hasMoved = ({ formerStartsAt, formerVenueName, startsAt }: Movable) =>
  formerVenueName !== null || (formerStartsAt !== null && hasMovedFar(formerStartsAt, startsAt));

const isPayoutOutOfReach = ({ payout }: Movable) => payout === "under_way" || payout === "gone";

/** Once before the date starts, and once after. */
function hasClaimLeft(order: Movable, now: Date) {
  if (hasPassed(claimDeadline(order), now)) return false;
  if (order.claimedAt === null) return true;
  return hasPassed(order.startsAt, now) && !hasPassed(order.startsAt, new Date(order.claimedAt));
}

/** Every way in which an order's status changes, by its cause. */
export const MOVES = {
  payment: { from: ["reserved"], to: "paid", when: (order) => order.eventStatus === "on_sale" },
  hold_lapsed: {
    from: ["reserved"],
    to: "cancelled",
    when: (order, now) => hasPassed(order.reservedUntil, now),
  },
  hold_given_up: { from: ["reserved"], to: "cancelled" },
  account_deleted: { from: ["reserved"], to: "cancelled" },
  account_suspended: { from: ["reserved"], to: "cancelled" },
  listing_removed: { from: ["reserved"], to: "cancelled" },
  event_closed: {
    from: ["reserved"],
    to: "cancelled",
    when: (order) => order.eventStatus !== "on_sale",
  },
  delivery: { from: ["paid"], to: "delivered" },
  seller_cancelled: { from: ["paid"], to: "refunded" },
  seller_late: { from: ["paid"], to: "refunded", when: isLate },
  date_moved: { from: ["paid"], to: "refunded", when: hasMoved },
  seller_suspended: { from: ["paid"], to: "refunded", when: (order) => order.sellerSuspended },
  never_delivered: {
    from: ["paid"],
    to: "refunded",
    when: (order, now) => hasPassed(undeliveredDeadline(order), now) && isLate(order, now),
  },
  confirmation: { from: ["delivered"], to: "completed" },
  report: {
    from: ["delivered"],
    to: "disputed",
    when: (order, now) => !reportWindowClosed(order, now),
  },
  no_report: { from: ["delivered"], to: "completed", when: reportWindowClosed },
  claim: { from: ["completed"], to: "disputed", when: hasClaimLeft },
  operator_completed: { from: ["paid", "disputed"], to: "completed" },
  operator_refunded: { from: PURCHASED_STATUSES, to: "refunded" },
  forced_return: {
    from: PURCHASED_STATUSES,
    to: "refunded",
    when: (order) => order.payout !== "gone",
  },
  event_cancelled: {
    from: PURCHASED_STATUSES,
    to: "refunded",
    when: (order) => order.eventStatus === "cancelled" && !isPayoutOutOfReach(order),
  },
  cancelled_after_payout: {
    from: ["completed", "disputed"],
    to: "refunded",
    when: (order) => order.eventStatus === "cancelled" && order.payout === "gone",
  },
  /** After a restore, the bank shows that the seller of a refunded order had been paid. */
  payout_stands: { from: ["refunded"], to: "completed" },
} as const satisfies Record<string, Move>;

export type MoveCause = keyof typeof MOVES;

/** What put an order in a status. `held_payout_refunded` is found only in what 0.1.0 stored. */
export const HISTORY_CAUSES = [
  "reservation",
  "held_payout_refunded",
  ...(Object.keys(MOVES) as MoveCause[]),
] as const;
export type HistoryCause = (typeof HISTORY_CAUSES)[number];

export function canMove(order: Movable, cause: MoveCause, now: Date): boolean {
  const { from, to, when }: Move = MOVES[cause];
  // A cancelled date's orders can only be undone, even before the sweep reaches them.
  const isUndoing = to === "cancelled" || to === "refunded";
  const keepsSentPayout =
    cause === "payout_stands" || (cause === "operator_completed" && order.payout === "gone");
  if (order.eventStatus === "cancelled" && !isUndoing && !keepsSentPayout) return false;
  return isOneOf(from, order.status) && (when?.(order, now) ?? true);
}

/** The moves that each party's action may stand for. The first that is allowed is made. */
const ACTION_CAUSES = {
  deliver: { seller: ["delivery"] },
  confirm: { buyer: ["confirmation"] },
  report: { buyer: ["report"] },
  claim: { buyer: ["claim"] },
  cancel: {
    buyer: ["hold_given_up", "seller_suspended", "date_moved", "seller_late"],
    seller: ["seller_cancelled"],
  },
} as const;

export type OrderAction = keyof typeof ACTION_CAUSES;

function causesOf(action: OrderAction, role: Role): readonly MoveCause[] {
  const byRole: Partial<Record<Role, readonly MoveCause[]>> = ACTION_CAUSES[action];
  return byRole[role] ?? [];
}

/** The move that this party's action makes, if they may take it now. */
export const causeOfAction = (action: OrderAction, role: Role, order: Movable, now: Date) =>
  causesOf(action, role).find((cause) => canMove(order, cause, now));

/** Whether the order's last move was this very action, whose reply may have been lost. */
export const isRepeatedAction = (action: OrderAction, role: Role, lastCause: HistoryCause) =>
  causesOf(action, role).some((cause) => cause === lastCause);

/** A seller who gave up or was late may have no tickets at all. */
export const pausesListing = (cause: MoveCause) =>
  cause === "seller_cancelled" || cause === "seller_late";

/** What a move does to the listing's counts. Refunded tickets stay sold. */
export const stockChange = (from: OrderStatus, to: OrderStatus, qty: number) => ({
  reserved: from === "reserved" ? -qty : 0,
  sold: to === "paid" ? qty : 0,
  refunded: (to === "refunded" ? qty : 0) - (from === "refunded" ? qty : 0),
});
