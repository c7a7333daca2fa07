import type { NoticeKind } from "@repasse/domain";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";

/** The first pattern that a kind matches gives its look. */
const LOOKS: [RegExp, IconName, Tone][] = [
  [/^order_paid|_sent$|restored/, "check", "success"],
  [/^sale_made/, "send", "info"],
  [/^order_delivered|^report_soon|_corrected$/, "mail", "purple"],
  [/^show_tomorrow/, "music", "purple"],
  [/^send_soon|^seller_late|_waits_|_held$/, "clock", "warning"],
  [/date_moved/, "calendar", "warning"],
  [/cancelled|refunded|returned|never_delivered/, "rotate-ccw", "teal"],
  [/reported|claim|refused|failed|came_back|suspended|removed/, "alert-triangle", "danger"],
  [/ruled|replied/, "message-circle", "info"],
  [/_changed$/, "lock", "neutral"],
];

export function lookOf(kind: NoticeKind): { icon: IconName; tone: Tone } {
  const [, icon = "bell", tone = "purple"] = LOOKS.find(([pattern]) => pattern.test(kind)) ?? [];
  return { icon, tone };
}
