import { hasPassed, type Instant } from "./time";

export const EVENT_STATUSES = ["on_sale", "ended", "cancelled"] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

export interface SalesWindow {
  eventStatus: EventStatus;
  startsAt: Instant;
}

/** Listing and reserving close when the date starts, or when the event leaves sale. */
export const salesAreOpen = ({ eventStatus, startsAt }: SalesWindow, now: Date) =>
  eventStatus === "on_sale" && !hasPassed(startsAt, now);
