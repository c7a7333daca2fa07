import type { Tone } from "@/constants/theme";
import { formatDayTime, money } from "@/i18n/format";
import { purchaseTexts } from "@/i18n/purchase";
import { walletTexts } from "@/i18n/wallet";
import { wantsPixKey, type OrderStory, type StagedTransfer } from "@repasse/domain";

interface Reminder {
  text: string;
  tone: Tone;
}

function aboutOrder({ happened, next, actions }: OrderStory, timeZone: string): Reminder | [] {
  const t = walletTexts();
  if (happened === "wrong_amount") return { text: t.wrongAmount, tone: "danger" };
  if (happened === "hold_ran_out") return { text: t.timeIsUp, tone: "warning" };
  switch (next?.step) {
    case "deliver":
      return actions.includes("cancel")
        ? { text: t.mayCancel, tone: "warning" }
        : { text: t.dueBy(formatDayTime(next.at, timeZone)), tone: "info" };
    case "refund_if_undelivered":
      return { text: t.late, tone: "danger" };
    case "confirm":
      return { text: t.confirmBy(formatDayTime(next.at, timeZone)), tone: "purple" };
    case "claim":
      return {
        text: purchaseTexts().protectedUntil(formatDayTime(next.at, timeZone)),
        tone: "success",
      };
    case "review":
      return { text: t.inReview, tone: "danger" };
    case "refund":
      return { text: t.refundComing, tone: "teal" };
    case "refund_decision":
      return { text: t.refundUndecided, tone: "warning" };
    default:
      return [];
  }
}

function aboutRefund({ stage, amountCents }: StagedTransfer): Reminder {
  const t = walletTexts();
  const amount = money(amountCents);
  if (wantsPixKey(stage)) return { text: t.refundNeedsKey(amount), tone: "danger" };
  if (stage === "paid") return { text: t.refundSent(amount), tone: "teal" };
  if (stage === "sending") return { text: t.refundUnderWay(amount), tone: "teal" };
  return { text: t.refundWaiting(amount), tone: "warning" };
}

/** What the buyer should know without opening the order. */
export const reminders = (story: OrderStory, timeZone: string): Reminder[] =>
  [aboutOrder(story, timeZone), story.transfers.map(aboutRefund)].flat();
