import type { HistoryCause } from "@repasse/domain";
import { defineTexts } from "./language";

/** What a buyer is told about an order: why it stands as it does, and what happens next. */
export const purchaseTexts = defineTexts({
  en: {
    causes: {
      reservation: "These tickets are held for you. If time runs out, they go back on sale.",
      payment: "Payment confirmed. The seller will send the ticket before the show, to",
      delivery: "The ticket itself comes by e-mail, to",
      confirmation: "You confirmed that the ticket arrived at",
      no_report: "No problem was reported within 72 h. The ticket was sent to",
      operator_completed: "Our team reviewed this order and completed it. Its delivery e-mail is",
      report:
        "Our team is looking into your report. Your money stays held until they complete the order or refund you.",
      hold_lapsed: "The payment didn't arrive in time, so the tickets went back on sale.",
      hold_given_up: "You gave up these tickets before paying.",
      account_deleted: "The seller left Repasse before you paid.",
      event_closed: "Sales for this show closed before you paid.",
      seller_cancelled: "The seller couldn't deliver the ticket.",
      never_delivered: "The seller never delivered the ticket.",
      operator_refunded: "Our team reviewed this order and refunded it.",
      held_payout_refunded: "The show was cancelled, and our team refunded this order.",
      event_cancelled: "The show was cancelled.",
    } satisfies Record<HistoryCause, string>,
    notCharged: "You weren't charged, and a Pix that arrives late is sent back.",
    checkBack:
      "We send no notices, so check back here: once it's delivered, you have 72 h to report a problem.",
    overdue: "The show has started with no delivery, so our team is reviewing this order.",
    refundIfUndelivered: ["Not delivered by", "? You get a full refund."],
    reportBy: ["Report a problem by", ". After that, the order completes by itself."],
    reportClosed: "The 72 h to report a problem are over, so the order is being completed.",
    showCancelled: "This show was cancelled. Our team is reviewing your order.",
    sellersNote: "The seller's note",
    yourReport: "Your report",
    getHelp: "Contact support",
    findOthers: "See other tickets",

    refundOf: (amount: string) => `Refund of ${amount}`,
    strayPayment: "A Pix arrived that this order couldn't take.",
    refund: {
      pending: "It's on its way back to you by Pix. There's nothing you need to do.",
      paid: "It was sent back to you by Pix.",
      key: "The bank can't return it the way it came. Add your Pix key and we'll send it there.",
      failed: "We couldn't send it. Check your Pix key; our team has been told too.",
      operator: "Our team is sending it to you by hand.",
    },
  },
  "pt-BR": {
    causes: {
      reservation: "Os ingressos estão reservados para você. Se o prazo acabar, voltam à venda.",
      payment: "Pagamento confirmado. Antes do show, o vendedor envia o ingresso para",
      delivery: "O ingresso em si chega por e-mail, em",
      confirmation: "Você confirmou o recebimento em",
      no_report: "Nenhum problema foi relatado em 72 h. O ingresso foi enviado para",
      operator_completed: "Nossa equipe analisou e concluiu este pedido. O e-mail de entrega é",
      report:
        "Nossa equipe está analisando seu relato. Seu dinheiro fica retido até o pedido ser concluído ou reembolsado.",
      hold_lapsed: "O pagamento não chegou a tempo, e os ingressos voltaram à venda.",
      hold_given_up: "Você desistiu dos ingressos antes de pagar.",
      account_deleted: "O vendedor saiu do Repasse antes do seu pagamento.",
      event_closed: "As vendas deste show foram encerradas antes do seu pagamento.",
      seller_cancelled: "O vendedor não conseguiu entregar o ingresso.",
      never_delivered: "O vendedor não entregou o ingresso.",
      operator_refunded: "Nossa equipe analisou e reembolsou este pedido.",
      held_payout_refunded: "O show foi cancelado, e nossa equipe reembolsou este pedido.",
      event_cancelled: "O show foi cancelado.",
    },
    notCharged: "Nada foi cobrado, e um Pix que chegar atrasado é devolvido.",
    checkBack:
      "Não enviamos avisos, então volte aqui: após a entrega, você tem 72 h para relatar um problema.",
    overdue: "O show começou sem a entrega, e nossa equipe está analisando este pedido.",
    refundIfUndelivered: ["Sem entrega até", "? Você recebe tudo de volta."],
    reportBy: ["Relate um problema até", ". Depois disso, o pedido é concluído sozinho."],
    reportClosed: "As 72 h para relatar um problema acabaram, e o pedido está sendo concluído.",
    showCancelled: "Este show foi cancelado. Nossa equipe está analisando seu pedido.",
    sellersNote: "Recado do vendedor",
    yourReport: "Seu relato",
    getHelp: "Falar com o suporte",
    findOthers: "Ver outros ingressos",

    refundOf: (amount) => `Reembolso de ${amount}`,
    strayPayment: "Chegou um Pix que este pedido não pôde aceitar.",
    refund: {
      pending: "Está voltando para você por Pix. Você não precisa fazer nada.",
      paid: "Foi devolvido para você por Pix.",
      key: "O banco não consegue devolver pelo mesmo caminho. Cadastre sua chave Pix e enviamos para ela.",
      failed: "Não conseguimos enviar. Confira sua chave Pix; nossa equipe também foi avisada.",
      operator: "Nossa equipe vai enviar o valor manualmente.",
    },
  },
});
