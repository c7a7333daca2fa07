import type { Language } from "../language";
import type { NoticeKind } from "../rules/notice-kinds";
import type { UserNotice } from "../schemas/notices";
import { writeFacts, type NoticeWording } from "./facts";
import { orderNoticesEn } from "./orders-en";
import { orderNoticesPt } from "./orders-pt";
import { transferNoticesIn } from "./transfers";
import { USER_NOTICES } from "./users";

const WORDING: Record<Language, Partial<NoticeWording<NoticeKind>>> = {
  en: { ...orderNoticesEn, ...transferNoticesIn("en"), ...USER_NOTICES.en },
  "pt-BR": { ...orderNoticesPt, ...transferNoticesIn("pt-BR"), ...USER_NOTICES["pt-BR"] },
};

/** For a kind that a newer server knows. */
const UNKNOWN = {
  en: ["There is news for you", "Open it to see what changed."],
  "pt-BR": ["Há uma novidade para você", "Abra para ver o que mudou."],
} as const;

/** The words of a notice, for the app and the mail alike. */
export function wordNotice(notice: UserNotice, language: Language) {
  const word = WORDING[language][notice.kind];
  const [title, body] = word?.(writeFacts(notice, language)) ?? UNKNOWN[language];
  return { title, body };
}

export type NoticeTarget =
  | { screen: "ticket" | "sale"; orderId: string }
  | { screen: "event"; eventId: string; dateId: string | null }
  | { screen: "listings" | "help" };

const LEADS_TO_LISTINGS: NoticeKind[] = [
  "listing_removed",
  "listing_date_moved",
  "listing_date_cancelled",
  "account_restored",
];

/** The screen to which a notice leads. */
export function targetOfNotice({
  kind,
  orderId,
  order,
  eventId,
  dateId,
}: UserNotice): NoticeTarget {
  if (orderId) return { screen: order?.role === "seller" ? "sale" : "ticket", orderId };
  if (LEADS_TO_LISTINGS.includes(kind)) return { screen: "listings" };
  return eventId ? { screen: "event", eventId, dateId } : { screen: "help" };
}
