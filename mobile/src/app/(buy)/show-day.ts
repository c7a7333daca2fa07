import { DAY, hasPassed, shift } from "@repasse/domain";
import { formatDay, formatFullDay, formatTime } from "@/i18n/format";
import { now } from "@/stores/clock";

/** From this far ahead, a day with no year could be taken for the wrong one. */
const FAR_AHEAD = 300 * DAY;

export const showDay = (startsAt: string, timeZone: string) =>
  (hasPassed(startsAt, shift(now(), FAR_AHEAD)) ? formatDay : formatFullDay)(startsAt, timeZone);

export const showDayTime = (startsAt: string, timeZone: string) =>
  `${showDay(startsAt, timeZone)}, ${formatTime(startsAt, timeZone)}`;
