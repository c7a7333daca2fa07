import { MINUTE, shift, type Instant, type UserNotice } from "@repasse/domain";
import { formatDay, formatFullDay, formatTime } from "@/i18n/format";
import { noticeTexts } from "@/i18n/notices";

export interface Row {
  id: string;
  notice: UserNotice;
  when: string;
  /** Set on the first row of a group. */
  heading?: string;
  isLast: boolean;
}

/** When a notice came is told by the phone's own clock. The times in its words are the venue's. */
const onPhone = (format: typeof formatDay, moment: Instant) =>
  format(shift(moment, -new Date(moment).getTimezoneOffset() * MINUTE), "UTC");

export const dayOnPhone = (moment: Instant) => onPhone(formatFullDay, moment);

export function toRows(notices: UserNotice[], today: string): Row[] {
  const t = noticeTexts();
  const groups = notices.map(({ at }) => (dayOnPhone(at) === today ? t.today : t.earlier));
  return notices.map((notice, index) => ({
    id: notice.id,
    notice,
    when: onPhone(groups[index] === t.today ? formatTime : formatDay, notice.at),
    heading: groups[index] === groups[index - 1] ? undefined : groups[index],
    isLast: groups[index] !== groups[index + 1],
  }));
}
