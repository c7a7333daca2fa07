// The rules as the docs describe them, written apart from the code that they check.

const HOUR = 3_600_000;
const after = (moment, hours = 0) => new Date(moment).getTime() + hours * HOUR;

const FUNDED = ["paid", "delivered", "disputed"];
export const isFunded = ({ status }) => FUNDED.includes(status);

const NEXT_STATUSES = {
  reserved: ["paid", "cancelled"],
  paid: ["delivered", "completed", "refunded"],
  delivered: ["completed", "disputed", "refunded"],
  disputed: ["completed", "refunded"],
  completed: ["disputed", "refunded"],
  refunded: ["completed"],
  cancelled: [],
};

export const isPossibleTimeline = (timeline) =>
  timeline
    .slice(1)
    .every(({ status }, index) => NEXT_STATUSES[timeline[index].status].includes(status));

const closeOf = ({ show }) => show.endsAt ?? show.startsAt;
export const takesClaims = (order, now) => now < after(closeOf(order), 72);

function mayClaim(order, now) {
  const start = after(order.show.startsAt);
  const isFirstOfItsKind = !order.claimedAt || (after(order.claimedAt) < start && now >= start);
  return takesClaims(order, now) && isFirstOfItsKind;
}

const mayGiveUp = (order, now) =>
  now >= after(order.deliverBy) ||
  order.sellerSuspended ||
  (order.formerStartsAt &&
    Math.abs(after(order.formerStartsAt) - after(order.show.startsAt)) > 24 * HOUR);

const FAN_MOVES = {
  "seller deliver": ["paid", "delivered"],
  "seller cancel": ["paid", "refunded"],
  "buyer cancel": ["paid", "refunded", mayGiveUp],
  "buyer confirm": ["delivered", "completed"],
  "buyer report": ["delivered", "disputed"],
  "buyer claim": ["completed", "disputed", mayClaim],
};

/** The status that a party's action leaves a paid-for order in. */
export function statusAfter(order, move, now) {
  const [from, to, isAllowed = () => true] = FAN_MOVES[move] ?? [];
  const isFrozen = order.show.eventStatus === "cancelled";
  return order.status === from && !isFrozen && isAllowed(order, now) ? to : order.status;
}

/** Whether the clock should have moved the order on by now. */
export function isOverdue(order, now) {
  const deadlines = {
    reserved: () => after(order.reservedUntil, 3 / 60),
    paid: () => Math.max(after(closeOf(order), 72), after(order.deliverBy)),
    delivered: () => after(order.deliveredAt, 72),
  };
  const isUndone =
    order.show.eventStatus === "cancelled" &&
    ["reserved", "paid", "delivered"].includes(order.status);
  return isUndone || now > (deadlines[order.status]?.() ?? Infinity) + 60_000;
}

/** What an order finally gives back to its buyer, of all that they paid for it. */
export const buyersDue = (order, paidCents) =>
  paidCents - (order.status === "completed" ? order.totalCents - order.returnedCents : 0);
