import type { Language } from "@repasse/domain";

type Entry = Record<Language, [question: string, answer: string]>;

/** The questions with which an installation starts, in their order. */
export const FAQ_ENTRIES: Record<string, Entry> = {
  buying: {
    en: [
      "How does buying work?",
      "Choose your tickets and tap Pay. We hold them for 15 minutes while you pay by Pix. The seller then sends them to the e-mail that you chose. You follow the order in your Wallet, and we tell you of each step.",
    ],
    "pt-BR": [
      "Como funciona a compra?",
      "Escolha os ingressos e toque em Pagar. Eles ficam reservados por 15 minutos enquanto você paga por Pix. Depois, o vendedor os envia para o e-mail que você escolheu. Você acompanha o pedido na Carteira, e avisamos a cada etapa.",
    ],
  },
  fee: {
    en: [
      "What is the service fee?",
      "The buyer pays 10% on top of the tickets' price, and sees the total before paying. The seller receives the full price that they asked.",
    ],
    "pt-BR": [
      "Qual é a taxa de serviço?",
      "O comprador paga 10% sobre o preço dos ingressos e vê o total antes de pagar. O vendedor recebe todo o valor que pediu.",
    ],
  },
  delivery: {
    en: [
      "When will my ticket come?",
      "Each listing says: within 24 hours of payment, or by 24 hours before the show. Your ticket shows the exact time. If it passes and nothing came, you can cancel for a full refund. Mistyped the e-mail? Until delivery, you can correct it once on the ticket.",
    ],
    "pt-BR": [
      "Quando o meu ingresso chega?",
      "Cada anúncio informa: em até 24 horas após o pagamento, ou até 24 horas antes do show. O seu ingresso mostra o prazo exato. Se ele passar e nada chegar, você pode cancelar e receber tudo de volta. Errou o e-mail? Até a entrega, dá para corrigi-lo uma vez no ingresso.",
    ],
  },
  problem: {
    en: [
      "What if the ticket is wrong, or isn't in my inbox?",
      "Once the seller marks it as delivered, you have 72 hours to report a problem on the ticket. We then hold the money until our team decides. If you confirm, or say nothing for 72 hours, the order is completed.",
    ],
    "pt-BR": [
      "E se o ingresso estiver errado ou não chegar ao meu e-mail?",
      "Depois que o vendedor marca a entrega, você tem 72 horas para relatar um problema no ingresso. Nesse caso, seguramos o dinheiro até a nossa equipe decidir. Se você confirmar, ou não disser nada em 72 horas, o pedido é concluído.",
    ],
  },
  gate: {
    en: [
      "What if I'm refused at the gate?",
      "Even on a completed order, you can claim until 72 hours after the show: once before it starts, and once after. Our team hears both sides and decides. A claim earns a review, not a certain refund. Bring any proof that your ticket's type needs, such as for half-price.",
    ],
    "pt-BR": [
      "E se eu for barrado na entrada?",
      "Mesmo com o pedido concluído, você pode reclamar até 72 horas após o show: uma vez antes do início e uma vez depois. A nossa equipe ouve os dois lados e decide. A reclamação garante a análise, não o reembolso. Leve o comprovante que o tipo de ingresso exigir, como o da meia-entrada.",
    ],
  },
  refunds: {
    en: [
      "What if the show is cancelled or moved?",
      "If your date is cancelled, you get the total back by Pix, fee included. If the seller had already been paid, our team handles that refund, so it takes longer. If the date moves by more than 24 hours or changes venue, you can cancel an order that hasn't been delivered yet.",
    ],
    "pt-BR": [
      "E se o show for cancelado ou adiado?",
      "Se a sua data for cancelada, você recebe o total de volta por Pix, com a taxa. Se o vendedor já tiver recebido, a nossa equipe cuida desse reembolso, e ele demora mais. Se a data mudar mais de 24 horas ou trocar de local, você pode cancelar um pedido que ainda não foi entregue.",
    ],
  },
  "late-payment": {
    en: [
      "I paid late, twice or the wrong amount. What now?",
      "Any Pix that doesn't pay for an order is returned in full. The order in your Wallet shows each refund and its reason.",
    ],
    "pt-BR": [
      "Paguei atrasado, duas vezes ou o valor errado. E agora?",
      "Todo Pix que não paga um pedido é devolvido por inteiro. O pedido na Carteira mostra cada reembolso e o motivo.",
    ],
  },
  "sold-out": {
    en: [
      "There are no tickets for my show. Can you tell me when there are?",
      "Yes. Set an alert on the show's page, for one date or any, and with a top price if you like. An alert doesn't hold tickets for you. Your alerts are under Account.",
    ],
    "pt-BR": [
      "Não há ingressos para o meu show. Vocês avisam quando houver?",
      "Sim. Crie um alerta na página do show, para uma data ou qualquer uma, e com um preço máximo se quiser. O alerta não reserva ingressos. Os seus alertas ficam em Conta.",
    ],
  },
  selling: {
    en: [
      "How do I sell tickets?",
      "List up to 10 tickets at a time, from R$10.00 to R$20,000.00 each, and say when you will send them. When one sells, send it to the e-mail shown under Sales, then mark it as delivered. If you are late, the buyer can cancel.",
    ],
    "pt-BR": [
      "Como vendo ingressos?",
      "Anuncie até 10 ingressos por vez, de R$ 10,00 a R$ 20.000,00 cada, e informe quando vai enviá-los. Quando vender, envie o ingresso para o e-mail que aparece em Vendas e marque como entregue. Se você atrasar, o comprador pode cancelar.",
    ],
  },
  payout: {
    en: [
      "When does the seller get paid?",
      "When the buyer confirms, or 72 hours after delivery with no report, to your Pix key. While buyers can still claim, we pay each account only up to a limit, which you see before you list. A payout that would pass it waits, whole, until 72 hours after the show. If a buyer is refunded after you were paid, you owe that payout back.",
    ],
    "pt-BR": [
      "Quando o vendedor recebe?",
      "Quando o comprador confirma, ou 72 horas após a entrega sem relato de problema, na sua chave Pix. Enquanto os compradores ainda podem reclamar, pagamos a cada conta só até um limite, que você vê antes de anunciar. Um pagamento que passaria dele espera, inteiro, até 72 horas após o show. Se um comprador for reembolsado depois de você receber, você deve devolver esse valor.",
    ],
  },
  deletion: {
    en: [
      "Can I delete my account?",
      "Yes, under Account, once you have no paid, delivered or disputed order and no pending payout. We erase your personal details and remove your listings. You can no longer claim on tickets for shows still to come. If we may owe you money, you get a reference with which to ask support for it.",
    ],
    "pt-BR": [
      "Posso excluir a minha conta?",
      "Sim, em Conta, desde que não haja pedido pago, entregue ou em disputa, nem pagamento pendente para você. Apagamos os seus dados pessoais e removemos os seus anúncios. Você deixa de poder reclamar de ingressos de shows que ainda vão acontecer. Se pudermos lhe dever algum valor, você recebe uma referência para pedi-lo ao suporte.",
    ],
  },
};
