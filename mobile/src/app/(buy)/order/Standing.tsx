import { Notice } from "@/components/Notice";
import { storyLook } from "@/components/StatusChip";
import { Strong } from "@/components/Text";
import { money } from "@/i18n/format";
import { purchaseTexts } from "@/i18n/purchase";
import { ticketTexts } from "@/i18n/ticket";
import { lookUp } from "@/lib/orders/look-up";
import type { Happening, Order, OrderStory } from "@repasse/domain";

const LATE: readonly Happening[] = ["overdue", "overdue_at_show"];

/** The sentences that end in the address where the ticket goes. */
const ADDRESSED: readonly Happening[] = [
  ...LATE,
  "payment",
  "delivery",
  "report_closed",
  "confirmation",
  "no_report",
];

function sequel({ status, returnedCents }: Order, story: OrderStory): (string | false)[] {
  const t = purchaseTexts();
  const step = story.next?.step;
  const isUnpaid = status === "cancelled" && story.transfers.length === 0;
  return [
    returnedCents > 0 && status !== "refunded" && t.returned(money(returnedCents)),
    step === "review" && t.review,
    step === "review" && story.isMoneyHeld && t.moneyHeld,
    step === "refund" && t.refund,
    step === "refund_decision" && t.refundDecision,
    isUnpaid && (story.nothingCharged ? t.notCharged : t.latePixReturns),
  ];
}

function correction({ deliveryEmail, formerDeliveryEmail, deliveredTo }: Order) {
  if (deliveredTo && deliveredTo !== deliveryEmail) return purchaseTexts().sentToFormer;
  return formerDeliveryEmail !== null && purchaseTexts().formerEmail(formerDeliveryEmail);
}

/** What has happened to the order, and whatever follows from it with no deadline. */
export function Standing({ order, story }: { order: Order; story: OrderStory }) {
  const happened = lookUp(purchaseTexts().happened, story.happened, ticketTexts().changed);
  const address = ADDRESSED.includes(story.happened) && (order.deliveredTo ?? order.deliveryEmail);
  const rest = [address && correction(order), ...sequel(order, story)].filter(Boolean).join(" ");
  const isLate = LATE.includes(story.happened);

  return (
    <Notice
      tone={isLate ? "warning" : "note"}
      icon={isLate ? "clock" : address ? "mail" : storyLook(order.status, story).icon}
    >
      {happened}
      {address && <Strong>{`\n${address}`}</Strong>}
      {rest && `${address ? "\n" : " "}${rest}`}
    </Notice>
  );
}
