import { formatMoney, MINUTE, shift, type Instant } from "@repasse/domain";
import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { currentLanguage, defineTexts } from "./language";

export const money = (cents: number) => formatMoney(cents, currentLanguage());

// Not Intl's names, which differ between Hermes on iOS, Hermes on Android and browsers.
const names = defineTexts({
  en: {
    weekdays: "Sun Mon Tue Wed Thu Fri Sat".split(" "),
    months: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" "),
  },
  "pt-BR": {
    weekdays: "Dom Seg Ter Qua Qui Sex Sáb".split(" "),
    months: "jan fev mar abr mai jun jul ago set out nov dez".split(" "),
  },
});

const offsetAt = (moment: Instant, timeZone: string) =>
  getTimezoneOffset(timeZone, toZonedTime(new Date(moment), timeZone));

/** Whether the phone's own clock reads as one in this zone does. */
export const isPhonesTime = (moment: Instant, timeZone: string) =>
  offsetAt(moment, timeZone) === -new Date(moment).getTimezoneOffset() * MINUTE;

function partsOf(moment: Instant, timeZone: string) {
  const { weekdays, months } = names();
  // Read in UTC, since the phone's own zone may skip this hour for daylight saving.
  const local = shift(moment, offsetAt(moment, timeZone));
  return {
    day: `${weekdays[local.getUTCDay()]} ${local.getUTCDate()} ${months[local.getUTCMonth()]}`,
    year: local.getUTCFullYear(),
    time: local.toISOString().slice(11, 16),
  };
}

const inZone =
  (write: (parts: ReturnType<typeof partsOf>) => string) => (moment: Instant, timeZone: string) =>
    write(partsOf(moment, timeZone));

/** Fri 12 Mar */
export const formatDay = inZone(({ day }) => day);
/** Fri 12 Mar 2027 */
export const formatFullDay = inZone(({ day, year }) => `${day} ${year}`);
/** 21:00 */
export const formatTime = inZone(({ time }) => time);
/** Fri 12 Mar, 21:00 */
export const formatDayTime = inZone(({ day, time }) => `${day}, ${time}`);
/** Fri 12 Mar 2027, 21:00 */
export const formatFullDayTime = inZone(({ day, year, time }) => `${day} ${year}, ${time}`);
