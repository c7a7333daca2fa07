import type { Language } from "../language";
import { writtenDate } from "../look/dates";
import { formatMoney } from "../rules/money";
import type { NoticeKind } from "../rules/notice-kinds";
import type { UserNotice } from "../schemas/notices";

/**
 * A notice's facts as text, in the reader's language and the venue's time. Writing a time is slow,
 * so each is written only when a wording reads it.
 */
export function writeFacts({ show, order, amountCents }: UserNotice, language: Language) {
  const time = (moment: string | null | undefined) =>
    moment && show ? writtenDate(moment, show.timeZone, language).dayTime : "";
  const wasMoved = Boolean(order?.formerStartsAt) && order?.formerStartsAt !== show?.startsAt;
  return {
    isBuyer: order?.role === "buyer",
    qty: order?.qty ?? 0,
    amount: formatMoney(amountCents ?? 0, language),
    total: formatMoney(order?.totalCents ?? 0, language),
    venue: show?.venueName ?? "",
    get starts() {
      return time(show?.startsAt);
    },
    get formerStart() {
      return wasMoved ? time(order?.formerStartsAt) : "";
    },
    get deliverBy() {
      return time(order?.deliverBy);
    },
    get reportBy() {
      return time(order?.reportBy);
    },
    get claimUntil() {
      return time(order?.claimUntil);
    },
  };
}
export type NoticeFacts = ReturnType<typeof writeFacts>;

/** For each kind, its title and the one thing to know or do next. */
export type NoticeWording<Kind extends NoticeKind> = Record<
  Kind,
  (facts: NoticeFacts) => [title: string, body: string]
>;
