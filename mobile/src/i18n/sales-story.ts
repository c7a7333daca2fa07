import type { Happening } from "@repasse/domain";
import { defineTexts } from "./language";

/** What a seller is told about an order: what has happened, and what comes next. */
export const saleStoryTexts = defineTexts({
  en: {
    happened: {
      reservation:
        "A buyer is paying. Don't send anything yet: their e-mail shows once they have paid.",
      hold_ran_out: "The buyer's time to pay has run out. Don't send anything.",
      wrong_amount: "The buyer's Pix wasn't for the total. Don't send anything.",
      hold_lapsed: "The buyer didn't pay in time.",
      hold_given_up: "The buyer gave up before paying.",
      account_deleted: "The buyer left Repasse before paying.",
      account_suspended: "This hold ended because one of its two accounts was suspended.",
      listing_removed: "Our team removed your listing before the buyer paid.",
      event_closed: "Sales for this date closed before the buyer paid.",
      payment: "The buyer has paid. Send the ticket to their e-mail, then mark it as delivered.",
      overdue: "You're late, so the buyer may cancel at any moment. Send the ticket now.",
      overdue_at_show:
        "The show has started, and the buyer may cancel. If you sent the ticket, mark it as delivered.",
      payment_returned: "The bank took back part of the buyer's Pix. Wait: don't send the ticket.",
      delivery: "We're waiting for the buyer to confirm.",
      report_closed: "The buyer's 72 h to report are over. With no report, the order completes.",
      confirmation: "The buyer confirmed that the ticket arrived.",
      no_report: "The buyer reported no problem within 72 h.",
      report: "The buyer reported a problem.",
      claim: "The buyer claims that the ticket didn't work.",
      operator_completed: "Our team reviewed this order and completed it.",
      payout_stands: "You had already been paid, so our team completed this order.",
      show_cancelled: "With no show, there is nothing more to send.",
      seller_cancelled: "You couldn't deliver, so the buyer gets a refund. We paused the listing.",
      seller_late: "The ticket was late, so the buyer cancelled. We paused the listing.",
      date_moved: "The show changed, so the buyer cancelled for a refund.",
      seller_suspended: "Your account was suspended, so the buyer cancelled for a refund.",
      never_delivered: "The ticket was never marked as delivered, so the buyer gets a refund.",
      forced_return:
        "The bank took the buyer's Pix back, so the order was undone. Don't send anything.",
      operator_refunded: "Our team reviewed this order and refunded the buyer.",
      held_payout_refunded: "The show was cancelled, and our team refunded the buyer.",
      cancelled_after_payout: "The show was cancelled, and our team refunded the buyer.",
      event_cancelled: "The show was cancelled, so the buyer gets a refund.",
    } satisfies Record<Happening, string>,
    review: "Our team will complete the order or refund it.",
    refund: "The buyer gets a refund, and there is no payout.",
    refundDecision:
      "Our team decides whether to refund the buyer. If they do, this sale's money isn't yours to keep.",
    refundIfUndelivered: ["The buyer is refunded on", " if this is still undelivered."],
    confirm: ["With no report, the order completes on", "."],
    claim: ["If the ticket is refused at the gate, the buyer can claim until", "."],
    mayCancel: {
      date_moved: "The show has moved, so the buyer may cancel before delivery.",
      seller_suspended:
        "Your account is suspended, so the buyer may cancel before delivery, and your payout will be held.",
    },
    returned: (amount: string) => `The bank has taken back ${amount} of the buyer's Pix.`,
  },
  "pt-BR": {
    happened: {
      reservation: "Alguém está pagando. Não envie nada ainda: o e-mail aparece após o pagamento.",
      hold_ran_out: "O prazo do comprador para pagar acabou. Não envie nada.",
      wrong_amount: "O Pix do comprador não tinha o valor do pedido. Não envie nada.",
      hold_lapsed: "O comprador não pagou a tempo.",
      hold_given_up: "O comprador desistiu antes de pagar.",
      account_deleted: "O comprador saiu do Repasse antes de pagar.",
      account_suspended: "A reserva terminou porque uma das duas contas foi suspensa.",
      listing_removed: "Nossa equipe removeu seu anúncio antes do pagamento.",
      event_closed: "As vendas desta data foram encerradas antes do pagamento.",
      payment: "O comprador pagou. Envie o ingresso para o e-mail dele e marque como entregue.",
      overdue: "O prazo passou, e o comprador pode cancelar a qualquer hora. Envie o ingresso já.",
      overdue_at_show:
        "O show começou, e o comprador pode cancelar. Se você enviou o ingresso, marque como entregue.",
      payment_returned:
        "O banco estornou parte do Pix do comprador. Aguarde: não envie o ingresso.",
      delivery: "Estamos aguardando a confirmação do comprador.",
      report_closed: "As 72 h do comprador acabaram. Sem relato de problema, o pedido é concluído.",
      confirmation: "O comprador confirmou que o ingresso chegou.",
      no_report: "O comprador não relatou problemas em 72 h.",
      report: "O comprador relatou um problema.",
      claim: "O comprador reclama que o ingresso não funcionou.",
      operator_completed: "Nossa equipe analisou e concluiu este pedido.",
      payout_stands: "Você já tinha recebido, e nossa equipe concluiu este pedido.",
      show_cancelled: "Sem show, não há mais nada a enviar.",
      seller_cancelled:
        "Você não conseguiu entregar, e o comprador recebe o reembolso. Pausamos o anúncio.",
      seller_late: "O ingresso atrasou, e o comprador cancelou. Pausamos o anúncio.",
      date_moved: "A data ou o local mudou, e o comprador cancelou com reembolso.",
      seller_suspended: "Sua conta foi suspensa, e o comprador cancelou com reembolso.",
      never_delivered:
        "O ingresso não foi marcado como entregue, e o comprador recebe o reembolso.",
      forced_return:
        "O banco estornou o Pix do comprador, e o pedido foi desfeito. Não envie nada.",
      operator_refunded: "Nossa equipe analisou este pedido e reembolsou o comprador.",
      held_payout_refunded: "O show foi cancelado, e nossa equipe reembolsou o comprador.",
      cancelled_after_payout: "O show foi cancelado, e nossa equipe reembolsou o comprador.",
      event_cancelled: "O show foi cancelado, e o comprador recebe o reembolso.",
    },
    review: "Nossa equipe vai concluir ou reembolsar o pedido.",
    refund: "O comprador recebe o reembolso, e não há pagamento.",
    refundDecision:
      "Nossa equipe decide se reembolsa o comprador. Nesse caso, o valor desta venda não fica com você.",
    refundIfUndelivered: ["Sem entrega até", ", o comprador é reembolsado."],
    confirm: ["Sem relato de problema até", ", o pedido é concluído."],
    claim: ["Se o ingresso for barrado na entrada, o comprador pode reclamar até", "."],
    mayCancel: {
      date_moved: "A data ou o local mudou, então o comprador pode cancelar antes da entrega.",
      seller_suspended:
        "Sua conta está suspensa: o comprador pode cancelar antes da entrega, e seu pagamento ficará retido.",
    },
    returned: (amount) => `O banco estornou ${amount} do Pix do comprador.`,
  },
});
