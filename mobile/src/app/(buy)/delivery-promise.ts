import {
  deliveryDeadline,
  HOUR,
  MINUTE,
  shift,
  timeBetween,
  type DeliveryPromise,
  type EventDate,
} from "@repasse/domain/core";
import { eventTexts } from "@/i18n/browsing";
import { now } from "@/stores/clock";
import { showDayTime } from "./show-day";

/** When a ticket that is paid for now must be sent: "within 24 h of payment", or by a set time. */
export function promisedSending(delivery: DeliveryPromise, date: EventDate, timeZone: string) {
  const t = eventTexts();
  const paidAt = now();
  const deadline = deliveryDeadline({ delivery, paidAt }, date);
  const ifPaidLater = deliveryDeadline({ delivery, paidAt: shift(paidAt, MINUTE) }, date);
  const countsFromPayment = timeBetween(deadline, ifPaidLater) === MINUTE;
  return {
    countsFromPayment,
    text: countsFromPayment
      ? t.within(timeBetween(paidAt, deadline) / HOUR)
      : t.by(showDayTime(deadline.toISOString(), timeZone)),
  };
}
