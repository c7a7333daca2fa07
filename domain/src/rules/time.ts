export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const HOLD_DURATION = 15 * MINUTE;
export const REPORT_WINDOW = 72 * HOUR;
/** How long after its date starts an undelivered order waits before it is refunded. */
export const UNDELIVERED_GRACE = 72 * HOUR;
/** How long after its date starts an order stays under Upcoming. */
export const UPCOMING_GRACE = 12 * HOUR;

/** A moment, as the server holds it or as the API writes it. */
export type Instant = Date | string;

export const shift = (moment: Instant, milliseconds: number) =>
  new Date(new Date(moment).getTime() + milliseconds);

export const hasPassed = (moment: Instant, now: Date) => new Date(moment) <= now;

export const holdDeadline = (reservedAt: Instant) => shift(reservedAt, HOLD_DURATION);
export const reportDeadline = (deliveredAt: Instant) => shift(deliveredAt, REPORT_WINDOW);
export const undeliveredDeadline = (startsAt: Instant) => shift(startsAt, UNDELIVERED_GRACE);
