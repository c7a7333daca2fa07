import { formatMoney, MINUTE, writtenDate, zoneOffsetAt, type Instant } from "@repasse/domain/core";
import { currentLanguage } from "./language";

export const money = (cents: number) => formatMoney(cents, currentLanguage());

/** Whether the phone's own clock reads as one in this zone does. */
export const isPhonesTime = (moment: Instant, timeZone: string) =>
  zoneOffsetAt(moment, timeZone) === -new Date(moment).getTimezoneOffset() * MINUTE;

const writtenAs =
  (form: keyof ReturnType<typeof writtenDate>) => (moment: Instant, timeZone: string) =>
    writtenDate(moment, timeZone, currentLanguage())[form];

/** Fri 12 Mar */
export const formatDay = writtenAs("day");
/** Fri 12 Mar 2027 */
export const formatFullDay = writtenAs("fullDay");
/** 21:00 */
export const formatTime = writtenAs("time");
/** Fri 12 Mar, 21:00 */
export const formatDayTime = writtenAs("dayTime");
/** Fri 12 Mar 2027, 21:00 */
export const formatFullDayTime = writtenAs("fullDayTime");
