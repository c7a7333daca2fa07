import { claimDeadline, undeliveredDeadline } from "../rules/events";
import { canMove, movable, type HistoryCause } from "../rules/moves";
import { isOneOf, PURCHASED_STATUSES } from "../rules/orders";
import { hasPassed, reportDeadline, type Instant } from "../rules/time";
import type { Order } from "../schemas/orders";

/** The order's last move, or something since then that matters more. */
export type Happening =
  | HistoryCause
  | "hold_ran_out"
  | "wrong_amount"
  | "overdue"
  | "overdue_at_show"
  | "report_closed"
  | "show_cancelled"
  /** The bank took back some of the buyer's Pix while the tickets were still to be sent. */
  | "payment_returned";

/** `claim_later`: the claim allowed before the show is used, and the next opens as it starts. */
export type TimedStep =
  "pay" | "deliver" | "refund_if_undelivered" | "confirm" | "claim" | "claim_later";

/** `refund_decision`: the date is cancelled, and only the operator can refund this order. */
export type UntimedStep = "review" | "refund" | "refund_decision";

export type NextStep = { step: TimedStep; at: Date } | { step: UntimedStep; at: null };

export interface Situation {
  happened: Happening;
  next: NextStep | null;
}

const by = (step: TimedStep, at: Instant): NextStep => ({ step, at: new Date(at) });
const then = (step: UntimedStep): NextStep => ({ step, at: null });

const lastCause = ({ timeline }: Order) => timeline.at(-1)?.cause ?? "reservation";

/** The bank's code takes one Pix, so after one of the wrong amount the hold can't be paid. */
const wasMispaid = ({ transfers }: Order) =>
  transfers.some(({ reason }) => reason === "wrong_amount");

/** A copy that the app stored before 0.2.0 has no `deliverBy`. */
export const deliverByOf = ({ deliverBy, show }: Order) => new Date(deliverBy ?? show.startsAt);

function whileReserved(order: Order, now: Date): Situation {
  if (wasMispaid(order)) return { happened: "wrong_amount", next: null };
  if (order.show.eventStatus !== "on_sale") return { happened: "event_closed", next: null };
  if (hasPassed(order.reservedUntil, now)) return { happened: "hold_ran_out", next: null };
  return { happened: "reservation", next: by("pay", order.reservedUntil) };
}

function whilePaid(order: Order, now: Date): Situation {
  if (order.returnedCents > 0) return { happened: "payment_returned", next: then("review") };
  const deliverBy = deliverByOf(order);
  if (!hasPassed(deliverBy, now)) return { happened: "payment", next: by("deliver", deliverBy) };
  const refundAt = undeliveredDeadline(order.show);
  return {
    happened: hasPassed(order.show.startsAt, now) ? "overdue_at_show" : "overdue",
    next: hasPassed(refundAt, now) ? then("refund") : by("refund_if_undelivered", refundAt),
  };
}

function whileDelivered({ deliveredAt }: Order, now: Date): Situation {
  const deadline = deliveredAt && reportDeadline(deliveredAt);
  return deadline && !hasPassed(deadline, now)
    ? { happened: "delivery", next: by("confirm", deadline) }
    : { happened: "report_closed", next: null };
}

function claimStep(order: Order, now: Date): NextStep | null {
  if (order.returnedCents >= order.totalCents) return null;
  if (canMove(movable(order), "claim", now)) return by("claim", claimDeadline(order.show));
  return hasPassed(order.show.startsAt, now) ? null : by("claim_later", order.show.startsAt);
}

/** Release 0.1.0 left a cancelled show's completed orders to the operator, and they stay so. */
const isRefundAutomatic = ({ status, payoutStatus, delivery }: Order) =>
  payoutStatus !== "paid" && (status !== "completed" || delivery !== null);

/** Where an order stands at `now`, even if the server's sweeps, or this copy of it, are behind. */
export function situationOf(order: Order, now: Date): Situation {
  const happened = lastCause(order);
  if (order.show.eventStatus === "cancelled" && isOneOf(PURCHASED_STATUSES, order.status)) {
    const step = isRefundAutomatic(order) ? "refund" : "refund_decision";
    return { happened: "show_cancelled", next: then(step) };
  }
  switch (order.status) {
    case "reserved":
      return whileReserved(order, now);
    case "paid":
      return whilePaid(order, now);
    case "delivered":
      return whileDelivered(order, now);
    case "completed":
      return { happened, next: claimStep(order, now) };
    case "disputed":
      return { happened, next: then("review") };
    case "cancelled":
      return { happened: wasMispaid(order) ? "wrong_amount" : happened, next: null };
    default:
      return { happened, next: null };
  }
}
