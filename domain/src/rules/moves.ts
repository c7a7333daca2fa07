import type { EventStatus } from "./events";
import { FUNDED_STATUSES, isOneOf, type OrderStatus, type Role } from "./orders";
import { hasPassed, reportDeadline, undeliveredDeadline, type Instant } from "./time";

export interface Movable {
  status: OrderStatus;
  reservedUntil: Instant;
  deliveredAt: Instant | null;
  startsAt: Instant;
  eventStatus: EventStatus;
}

interface Move {
  from: readonly OrderStatus[];
  to: OrderStatus;
  when?: (order: Movable, now: Date) => boolean;
}

const reportWindowClosed = ({ deliveredAt }: Movable, now: Date) =>
  deliveredAt !== null && hasPassed(reportDeadline(deliveredAt), now);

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
  event_closed: {
    from: ["reserved"],
    to: "cancelled",
    when: (order) => order.eventStatus !== "on_sale",
  },
  delivery: { from: ["paid"], to: "delivered" },
  seller_cancelled: { from: ["paid"], to: "refunded" },
  never_delivered: {
    from: ["paid"],
    to: "refunded",
    when: (order, now) => hasPassed(undeliveredDeadline(order.startsAt), now),
  },
  confirmation: { from: ["delivered"], to: "completed" },
  report: {
    from: ["delivered"],
    to: "disputed",
    when: (order, now) => !reportWindowClosed(order, now),
  },
  no_report: { from: ["delivered"], to: "completed", when: reportWindowClosed },
  operator_completed: { from: ["paid", "disputed"], to: "completed" },
  operator_refunded: { from: ["paid", "disputed"], to: "refunded" },
  held_payout_refunded: { from: ["completed"], to: "refunded" },
  event_cancelled: {
    from: FUNDED_STATUSES,
    to: "refunded",
    when: (order) => order.eventStatus === "cancelled",
  },
} as const satisfies Record<string, Move>;

export type MoveCause = keyof typeof MOVES;

/** What put an order in a status: its reservation, or a move. */
export type HistoryCause = "reservation" | MoveCause;
export const HISTORY_CAUSES = ["reservation", ...(Object.keys(MOVES) as MoveCause[])] as const;

export function canMove(order: Movable, cause: MoveCause, now: Date): boolean {
  const { from, to, when }: Move = MOVES[cause];
  // A cancelled event's orders can only be undone, even before the sweep reaches them.
  if (order.eventStatus === "cancelled" && to !== "cancelled" && to !== "refunded") return false;
  return isOneOf(from, order.status) && (when?.(order, now) ?? true);
}

const ACTION_CAUSES = {
  deliver: { seller: "delivery" },
  confirm: { buyer: "confirmation" },
  report: { buyer: "report" },
  cancel: { buyer: "hold_given_up", seller: "seller_cancelled" },
} as const;

export type OrderAction = keyof typeof ACTION_CAUSES;

/** The move that this party's action asks for, if the action is theirs to take. */
export function causeOfAction(action: OrderAction, role: Role): MoveCause | undefined {
  const causes: Partial<Record<Role, MoveCause>> = ACTION_CAUSES[action];
  return causes[role];
}

/** What a move does to the listing's counts. Refunded tickets stay sold. */
export function stockChange(from: OrderStatus, to: OrderStatus, qty: number) {
  if (from !== "reserved") return null;
  return { reserved: -qty, sold: to === "paid" ? qty : 0 };
}
