import { Notice } from "@/components/Notice";
import { money } from "@/i18n/format";
import { sellTexts } from "@/i18n/sell";
import { queries } from "@/lib/reads/queries";
import { useRead } from "@/lib/reads/useRead";
import { passesEarlyLimit } from "@repasse/domain";

/** When a listing worth this much would be paid for, given the seller's early limit. */
export function WhenPaid({ proceedsCents }: { proceedsCents: number }) {
  const t = sellTexts();
  const settings = useRead(queries.payoutSettings()).data;
  if (!settings) return null;

  const { earlyLimitCents: limit, earlyPaidCents: paid } = settings;
  const mayWait = limit !== null && passesEarlyLimit(paid, proceedsCents, limit);
  const bound = limit ? ` ${t.earlyLimit(money(limit), money(Math.max(limit - paid, 0)))}` : "";
  return (
    <Notice tone={mayWait ? "warning" : "neutral"} icon="clock">
      {limit === 0 ? t.paidAfterShow : t.paidWhen + bound}
    </Notice>
  );
}
