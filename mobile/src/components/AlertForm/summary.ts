import type { TicketAlert, User } from "@repasse/domain";
import { formatDay, money } from "@/i18n/format";
import { alertTexts } from "@/i18n/notices";

/** Sun 24 Jan · up to R$200.00 */
export function summariseAlert({ dateLabel, startsAt, timeZone, maxPriceCents }: TicketAlert) {
  const t = alertTexts();
  const date = dateLabel ?? (startsAt ? formatDay(startsAt, timeZone) : t.anyDate);
  return `${date} · ${maxPriceCents ? t.upTo(money(maxPriceCents)) : t.anyPrice}`;
}

/** How this user will be told. */
export function alertTerms(user: User | undefined) {
  const t = alertTexts();
  const byMail = user?.emailConfirmed && !user.emailRefused ? t.byMail : t.confirmFirst;
  return `${user?.mailEnabled ? byMail : t.hereOnly} ${t.holdsNothing}`;
}
