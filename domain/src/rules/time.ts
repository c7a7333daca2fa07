// Durations are in milliseconds.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const HOLD_DURATION = 15 * MINUTE;
export const REPORT_WINDOW = 72 * HOUR;
/** How long after its date closes a completed order can be claimed. */
export const CLAIM_WINDOW = 72 * HOUR;
/** How long after its date closes an undelivered order waits before it is refunded. */
export const UNDELIVERED_GRACE = 72 * HOUR;
/** How long after its date closes an order stays under Upcoming. */
export const UPCOMING_GRACE = 12 * HOUR;

/** A moment, as the server holds it or as the API writes it. */
export type Instant = Date | string;

export const shift = (moment: Instant, milliseconds: number) =>
  new Date(new Date(moment).getTime() + milliseconds);

export const hasPassed = (moment: Instant, now: Date) => new Date(moment) <= now;

/** Negative if `to` comes first. */
export const timeBetween = (from: Instant, to: Instant) =>
  new Date(to).getTime() - new Date(from).getTime();

export const holdDeadline = (reservedAt: Instant) => shift(reservedAt, HOLD_DURATION);
export const reportDeadline = (deliveredAt: Instant) => shift(deliveredAt, REPORT_WINDOW);
