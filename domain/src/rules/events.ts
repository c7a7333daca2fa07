import {
  CLAIM_WINDOW,
  DAY,
  hasPassed,
  shift,
  timeBetween,
  UNDELIVERED_GRACE,
  type Instant,
} from "./time";

export const EVENT_STATUSES = ["on_sale", "ended", "cancelled"] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export const DATE_STATUSES = ["on_sale", "cancelled"] as const;
export type DateStatus = (typeof DATE_STATUSES)[number];

export interface DateTimes {
  startsAt: Instant;
  endsAt: Instant | null;
}

export interface SalesWindow extends DateTimes {
  /** "cancelled" too when only this date is. */
  eventStatus: EventStatus;
}

export const closesAt = ({ startsAt, endsAt }: DateTimes) => new Date(endsAt ?? startsAt);
export const claimDeadline = (date: DateTimes) => shift(closesAt(date), CLAIM_WINDOW);
export const undeliveredDeadline = (date: DateTimes) => shift(closesAt(date), UNDELIVERED_GRACE);

/** One date of an event, as its listings and orders see it. */
export const salesWindow = (
  event: { status: EventStatus },
  { startsAt, endsAt, status }: DateTimes & { status: DateStatus },
): SalesWindow => ({
  startsAt,
  endsAt,
  eventStatus: status === "cancelled" ? status : event.status,
});

/** Listing and reserving stop when the date closes, or when it or its event leaves sale. */
export const salesAreOpen = (window: SalesWindow, now: Date) =>
  window.eventStatus === "on_sale" && !hasPassed(closesAt(window), now);

/** A move this far lets a buyer cancel an order that is still paid. */
export const hasMovedFar = (from: Instant, to: Instant) => Math.abs(timeBetween(from, to)) > DAY;
