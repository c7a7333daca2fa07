import { formatDayTime, money } from "@/i18n/format";
import { transferTexts } from "@/i18n/ticket-money";
import { lookUp } from "@/lib/orders/look-up";
import type { StagedTransfer } from "@repasse/domain";

function standing(transfer: StagedTransfer, timeZone: string): (string | null | false)[] {
  const t = transferTexts();
  const { stage, kind, holdReasons, paidAt, nextTryAt } = transfer;
  const when = (moment: string) => formatDayTime(moment, timeZone);
  const holds = holdReasons.map((reason) => lookUp(t.holds, reason, t.held));
  switch (stage) {
    case "paid":
      return [t.sent(paidAt && when(paidAt), transfer.keyEnding)];
    case "held":
    case "new_key":
      return holds.length > 0 ? holds : [t.held];
    case "show":
      return [holdReasons.includes("new_key") ? t.holds.new_key : t.dueAfterShow];
    case "needs_key":
      return [kind === "refund" && t.needsKeyForRefund, t.stages.needs_key];
    case "refused":
      return [t.stages.refused, nextTryAt && t.nextTry(when(nextTryAt))];
    default:
      return [t.stages[stage]];
  }
}

/** Why a transfer exists, where it stands, and what is owed back for it. */
export function transferSentences(transfer: StagedTransfer, timeZone: string): string {
  const t = transferTexts();
  const reason = lookUp<StagedTransfer["reason"], string>(t.reasons, transfer.reason, "");
  const debt = transfer.debtCents > 0 && t.debt(money(transfer.debtCents));
  return [reason, ...standing(transfer, timeZone), debt].filter(Boolean).join(" ");
}
