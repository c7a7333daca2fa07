import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import type { Language } from "../language";
import { shift, type Instant } from "../rules/time";

// Not Intl's names, which differ between Hermes on iOS, Hermes on Android and browsers.
const NAMES = {
  en: {
    weekdays: "Sun Mon Tue Wed Thu Fri Sat".split(" "),
    months: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" "),
  },
  "pt-BR": {
    weekdays: "Dom Seg Ter Qua Qui Sex Sáb".split(" "),
    months: "jan fev mar abr mai jun jul ago set out nov dez".split(" "),
  },
};

/** How far a zone's clocks are ahead of UTC at this moment, in milliseconds. */
export const zoneOffsetAt = (moment: Instant, timeZone: string) =>
  getTimezoneOffset(timeZone, toZonedTime(new Date(moment), timeZone));

/** Each way that a moment is written, as the clocks of this zone show it. */
export function writtenDate(moment: Instant, timeZone: string, language: Language) {
  const { weekdays, months } = NAMES[language];
  // Read in UTC, since the device's own zone may skip this hour for daylight saving.
  const local = shift(moment, zoneOffsetAt(moment, timeZone));
  const day = `${weekdays[local.getUTCDay()]} ${local.getUTCDate()} ${months[local.getUTCMonth()]}`;
  const fullDay = `${day} ${local.getUTCFullYear()}`;
  const time = local.toISOString().slice(11, 16);
  return { day, fullDay, time, dayTime: `${day}, ${time}`, fullDayTime: `${fullDay}, ${time}` };
}
