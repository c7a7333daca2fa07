import { DAY, hasPassed, shift, timeBetween, type EventDate } from "@repasse/domain/core";
import { formatDay, formatFullDay, formatTime } from "@/i18n/format";
import { now } from "@/stores/clock";

/** From this far ahead, a day with no year could be taken for the wrong one. */
const FAR_AHEAD = 300 * DAY;

export const showDay = (startsAt: string, timeZone: string) =>
  (hasPassed(startsAt, shift(now(), FAR_AHEAD)) ? formatDay : formatFullDay)(startsAt, timeZone);

export const showDayTime = (startsAt: string, timeZone: string) =>
  `${showDay(startsAt, timeZone)}, ${formatTime(startsAt, timeZone)}`;

/** "3-day pass · Fri 29 Jan – Sun 31 Jan". A night that ends after midnight is still one day. */
export function dateName(date: EventDate, timeZone: string, writeStart = showDay) {
  const { startsAt, endsAt, label } = date;
  const lastDay = endsAt && timeBetween(startsAt, endsAt) > DAY && showDay(endsAt, timeZone);
  const days = [writeStart(startsAt, timeZone), lastDay].filter(Boolean).join(" – ");
  return label ? `${label} · ${days}` : days;
}
