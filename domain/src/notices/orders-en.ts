import type { OrderNoticeKind } from "../rules/notice-kinds";
import type { NoticeWording } from "./facts";

const tickets = (qty: number) => (qty === 1 ? "1 ticket" : `${qty} tickets`);
const them = (qty: number) => (qty === 1 ? "it" : "them");
const refund = (total: string) => `You get your ${total} back.`;
const DONT_SEND = "The buyer is refunded. Don't send the tickets.";

export const orderNoticesEn: NoticeWording<OrderNoticeKind> = {
  order_paid: ({ qty, total, deliverBy }) => [
    `You paid ${total} for ${tickets(qty)}`,
    `The seller has until ${deliverBy} to send ${them(qty)} to your delivery e-mail.`,
  ],
  sale_made: ({ qty, deliverBy }) => [
    `You sold ${tickets(qty)}`,
    `Send ${them(qty)} by ${deliverBy}, then mark the sale as delivered.`,
  ],
  send_soon: ({ qty, deliverBy }) => [
    `Time is running out to send ${tickets(qty)}`,
    `Send ${them(qty)} by ${deliverBy}, or the buyer may cancel.`,
  ],
  seller_late: ({ total }) => [
    "The seller is late",
    `If nothing has arrived, you can cancel and get your ${total} back, or keep waiting.`,
  ],
  delivery_email_corrected: ({ deliverBy }) => [
    "The buyer corrected the delivery details",
    `Check them on the sale, and send the tickets by ${deliverBy}.`,
  ],
  order_delivered: ({ reportBy }) => [
    "Your ticket was sent",
    `Check your delivery e-mail, then confirm or report a problem by ${reportBy}.`,
  ],
  report_soon: ({ reportBy }) => [
    "Did your ticket arrive?",
    `Confirm or report a problem by ${reportBy}. After that, the order completes by itself.`,
  ],
  show_tomorrow: ({ starts, claimUntil }) => [
    `Your show is on ${starts}`,
    `If the ticket is refused at the gate, open it in your wallet and claim by ${claimUntil}.`,
  ],
  problem_reported: () => [
    "The buyer reported a problem",
    "Read the report and reply with your side. Our team will review it.",
  ],
  claim_opened: () => [
    "The buyer says the ticket didn't work",
    "Read the claim and reply with your side. Our team will review it.",
  ],
  seller_replied: () => ["The seller replied", "Read the reply on your ticket."],
  ruled_completed: ({ isBuyer }) =>
    isBuyer
      ? ["Our team decided that the sale stands", "There is no refund. Read the ruling."]
      : ["Our team decided that your sale stands", "Read the ruling, and follow your payout."],
  ruled_refunded: ({ isBuyer, total }) =>
    isBuyer
      ? ["Our team decided to refund you", `${refund(total)} Read the ruling.`]
      : ["Our team decided to refund the buyer", "Read the ruling, and what it means for you."],
  seller_cancelled: ({ isBuyer, total }) =>
    isBuyer
      ? ["The seller can't deliver", refund(total)]
      : ["You cancelled a sale", "The buyer is refunded. Check your listing before selling again."],
  buyer_cancelled: ({ isBuyer, total }) =>
    isBuyer ? ["You cancelled your order", refund(total)] : ["The buyer cancelled", DONT_SEND],
  never_delivered: ({ isBuyer, total }) =>
    isBuyer
      ? ["Your ticket was never sent", refund(total)]
      : ["A sale was refunded", "It was never marked as delivered, so there is no payout."],
  pix_returned: ({ isBuyer }) =>
    isBuyer
      ? ["The bank returned your Pix", "The order is undone. Look for the money at your bank."]
      : ["The bank took back the buyer's Pix", "The sale is undone. Don't send the tickets."],
  pix_partly_returned: () => [
    "The bank took back part of the buyer's Pix",
    "Wait for our team's review before you send any tickets.",
  ],
  seller_suspended: ({ total }) => [
    "Your seller's account was suspended",
    `If the ticket hasn't arrived, you can cancel now and get your ${total} back.`,
  ],
  date_moved: ({ isBuyer, starts, formerStart, venue }) => [
    formerStart ? `Your show moved to ${starts}` : `Your show moved to ${venue}`,
    `${formerStart ? `It was ${formerStart}. The venue is ${venue}.` : `It is on ${starts}.`} ${
      isBuyer ? "Check your ticket." : "Check your sale's deadlines."
    }`,
  ],
  date_cancelled: ({ isBuyer, starts, total }) => [
    `The show on ${starts} was cancelled`,
    isBuyer ? refund(total) : DONT_SEND,
  ],
  date_cancelled_after_payout: ({ isBuyer, starts }) => [
    `The show on ${starts} was cancelled`,
    isBuyer
      ? "The seller's payout had already left, so a refund takes longer. Follow it on your ticket."
      : "Your payout had already left. If the buyer is refunded, you will owe it back.",
  ],
  refunded_after_payout: ({ isBuyer, total }) =>
    isBuyer
      ? ["Your order for the cancelled show is refunded", refund(total)]
      : ["The buyer of the cancelled show is refunded", "See what you owe, and contact support."],
};
