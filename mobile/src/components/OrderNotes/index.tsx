import { Notice } from "@/components/Notice";
import { ticketTexts } from "@/i18n/ticket";
import type { Order, Role } from "@repasse/domain";

/** What the two parties and the operator have written about an order. */
export function OrderNotes({ order, party }: { order: Order; party: Role }) {
  const t = ticketTexts();
  const titles = t.notes[party];
  const notes = [
    { text: order.buyerNote, title: t.buyerNote, tone: "neutral", icon: "user" },
    { text: order.deliveryNote, title: titles.delivery, tone: "purple", icon: "message-circle" },
    { text: order.reportReason, title: titles.report, tone: "neutral", icon: "flag" },
    { text: order.sellerReply, title: titles.reply, tone: "neutral", icon: "corner-up-left" },
    { text: order.rulingMessage, title: t.ruling, tone: "info", icon: "shield" },
  ] as const;

  return (
    <>
      {order.deliveryNoteRemoved && (
        <Notice tone="neutral" icon="message-circle">
          {t.noteRemoved[party]}
        </Notice>
      )}
      {notes.map(({ text, ...look }) =>
        text ? (
          <Notice key={look.icon} {...look}>
            {text}
          </Notice>
        ) : null,
      )}
    </>
  );
}
