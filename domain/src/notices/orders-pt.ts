import type { OrderNoticeKind } from "../rules/notice-kinds";
import type { NoticeWording } from "./facts";

const tickets = (qty: number) => (qty === 1 ? "1 ingresso" : `${qty} ingressos`);
const refund = (total: string) => `Você recebe seus ${total} de volta.`;
const DONT_SEND = "Quem comprou será reembolsado. Não envie os ingressos.";

export const orderNoticesPt: NoticeWording<OrderNoticeKind> = {
  order_paid: ({ qty, total, deliverBy }) => [
    `Você pagou ${total} por ${tickets(qty)}`,
    `O vendedor tem até ${deliverBy} para enviar ao seu e-mail de entrega.`,
  ],
  sale_made: ({ qty, deliverBy }) => [
    `Você vendeu ${tickets(qty)}`,
    `Envie até ${deliverBy} e marque a venda como entregue.`,
  ],
  send_soon: ({ qty, deliverBy }) => [
    `Falta pouco tempo para enviar ${tickets(qty)}`,
    `Envie até ${deliverBy}, ou quem comprou poderá cancelar.`,
  ],
  seller_late: ({ total }) => [
    "O vendedor está atrasado",
    `Se nada chegou, você pode cancelar e receber seus ${total} de volta, ou continuar esperando.`,
  ],
  delivery_email_corrected: ({ deliverBy }) => [
    "Quem comprou corrigiu os dados de entrega",
    `Confira na venda e envie os ingressos até ${deliverBy}.`,
  ],
  order_delivered: ({ reportBy }) => [
    "Seu ingresso foi enviado",
    `Confira seu e-mail de entrega e confirme ou relate um problema até ${reportBy}.`,
  ],
  report_soon: ({ reportBy }) => [
    "Seu ingresso chegou?",
    `Confirme ou relate um problema até ${reportBy}. Depois disso, o pedido é concluído sozinho.`,
  ],
  show_tomorrow: ({ starts, claimUntil }) => [
    `Seu show está chegando: ${starts}`,
    `Se o ingresso for recusado na entrada, abra-o na carteira e reclame até ${claimUntil}.`,
  ],
  problem_reported: () => [
    "Quem comprou relatou um problema",
    "Leia o relato e responda com a sua versão. Nossa equipe vai analisar.",
  ],
  claim_opened: () => [
    "Quem comprou diz que o ingresso não funcionou",
    "Leia a reclamação e responda com a sua versão. Nossa equipe vai analisar.",
  ],
  seller_replied: () => ["O vendedor respondeu", "Leia a resposta no seu ingresso."],
  ruled_completed: ({ isBuyer }) =>
    isBuyer
      ? ["Nossa equipe manteve a venda", "Não haverá reembolso. Leia a decisão."]
      : ["Nossa equipe manteve a sua venda", "Leia a decisão e acompanhe seu pagamento."],
  ruled_refunded: ({ isBuyer, total }) =>
    isBuyer
      ? ["Nossa equipe decidiu reembolsar você", `${refund(total)} Leia a decisão.`]
      : ["Nossa equipe decidiu reembolsar quem comprou", "Leia a decisão e o que muda para você."],
  seller_cancelled: ({ isBuyer, total }) =>
    isBuyer
      ? ["O vendedor não pode entregar", refund(total)]
      : [
          "Você cancelou uma venda",
          "Quem comprou será reembolsado. Confira seu anúncio antes de voltar a vender.",
        ],
  buyer_cancelled: ({ isBuyer, total }) =>
    isBuyer ? ["Você cancelou seu pedido", refund(total)] : ["Quem comprou cancelou", DONT_SEND],
  never_delivered: ({ isBuyer, total }) =>
    isBuyer
      ? ["Seu ingresso não foi enviado", refund(total)]
      : ["Uma venda foi reembolsada", "Ela não foi marcada como entregue, então não há pagamento."],
  pix_returned: ({ isBuyer }) =>
    isBuyer
      ? ["O banco devolveu seu Pix", "O pedido foi desfeito. Confira o valor no seu banco."]
      : ["O banco devolveu o Pix de quem comprou", "A venda foi desfeita. Não envie os ingressos."],
  pix_partly_returned: () => [
    "O banco devolveu parte do Pix de quem comprou",
    "Aguarde a análise da nossa equipe antes de enviar qualquer ingresso.",
  ],
  seller_suspended: ({ total }) => [
    "A conta do vendedor foi suspensa",
    `Se o ingresso não chegou, você pode cancelar agora e receber seus ${total} de volta.`,
  ],
  date_moved: ({ isBuyer, starts, formerStart, venue }) => [
    formerStart ? `Seu show mudou para ${starts}` : `Seu show mudou de local: ${venue}`,
    `${formerStart ? `Era ${formerStart}. Local: ${venue}.` : `Data: ${starts}.`} ${
      isBuyer ? "Confira seu ingresso." : "Confira os prazos da sua venda."
    }`,
  ],
  date_cancelled: ({ isBuyer, starts, total }) => [
    `O show de ${starts} foi cancelado`,
    isBuyer ? refund(total) : DONT_SEND,
  ],
  date_cancelled_after_payout: ({ isBuyer, starts }) => [
    `O show de ${starts} foi cancelado`,
    isBuyer
      ? "O pagamento ao vendedor já tinha saído, então o reembolso demora mais. Acompanhe no ingresso."
      : "Seu pagamento já tinha saído. Se quem comprou for reembolsado, você deverá devolvê-lo.",
  ],
  refunded_after_payout: ({ isBuyer, total }) =>
    isBuyer
      ? ["Seu pedido do show cancelado será reembolsado", refund(total)]
      : [
          "Quem comprou o show cancelado será reembolsado",
          "Veja o que você deve e fale com o suporte.",
        ],
};
