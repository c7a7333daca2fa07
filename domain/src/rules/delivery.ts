import { closesAt, type DateTimes } from "./events";
import { DAY, hasPassed, HOUR, shift, timeBetween, type Instant } from "./time";

export const DELIVERY_PROMISES = ["within_24h", "before_show"] as const;
export type DeliveryPromise = (typeof DELIVERY_PROMISES)[number];

/** What a listing promises if it doesn't say. */
export const DEFAULT_DELIVERY = "before_show" satisfies DeliveryPromise;

const TIME_TO_SEND = DAY;
const LEAD_BEFORE_SHOW = DAY;
const LEAST_LEAD = 2 * HOUR;
const LEAST_TIME_TO_SEND = HOUR;
/** For a date that has started and has more than a day to run, such as a festival. */
const LEAST_TIME_MID_RUN = 12 * HOUR;
const LEAST_TIME_AFTER_CORRECTION = 12 * HOUR;

export interface DeliveryTerms {
  /** Null on an order stored by 0.1.0, which has until the start. */
  delivery: DeliveryPromise | null;
  paidAt: Instant;
  emailCorrectedAt?: Instant | null;
}

const later = (a: Date, b: Date) => (a > b ? a : b);
const sooner = (a: Date, b: Date) => (a < b ? a : b);

function promisedDeadline({ delivery, paidAt }: DeliveryTerms, date: DateTimes): Date {
  if (!delivery) return new Date(date.startsAt);
  const afterPayment = shift(paidAt, TIME_TO_SEND);
  const promised =
    delivery === "within_24h"
      ? afterPayment
      : later(afterPayment, shift(date.startsAt, -LEAD_BEFORE_SHOW));
  const isMidRun =
    hasPassed(date.startsAt, new Date(paidAt)) && timeBetween(paidAt, closesAt(date)) > DAY;
  return later(
    sooner(promised, shift(date.startsAt, -LEAST_LEAD)),
    shift(paidAt, isMidRun ? LEAST_TIME_MID_RUN : LEAST_TIME_TO_SEND),
  );
}

/** An order's `deliverBy`. */
export function deliveryDeadline(terms: DeliveryTerms, date: DateTimes): Date {
  const promised = promisedDeadline(terms, date);
  return terms.emailCorrectedAt
    ? later(promised, shift(terms.emailCorrectedAt, LEAST_TIME_AFTER_CORRECTION))
    : promised;
}
