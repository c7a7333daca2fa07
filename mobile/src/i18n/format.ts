import { formatMoney, type Instant } from "@repasse/domain";
import { toZonedTime } from "date-fns-tz/toZonedTime";
import { lightFormat } from "date-fns/lightFormat";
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

const inZone = (pattern: string) => (moment: Instant, timeZone: string) => {
  const { weekdays, months } = names();
  const local = toZonedTime(new Date(moment), timeZone);
  return lightFormat(
    local,
    pattern
      .replace("EEE", `'${weekdays[local.getDay()]}'`)
      .replace("MMM", `'${months[local.getMonth()]}'`),
  );
};

/** Fri 12 Mar */
export const formatDay = inZone("EEE d MMM");
/** Fri 12 Mar 2027 */
export const formatFullDay = inZone("EEE d MMM yyyy");
/** 21:00 */
export const formatTime = inZone("HH:mm");
/** Fri 12 Mar, 21:00 */
export const formatDayTime = inZone("EEE d MMM, HH:mm");
/** Fri 12 Mar 2027, 21:00 */
export const formatFullDayTime = inZone("EEE d MMM yyyy, HH:mm");
