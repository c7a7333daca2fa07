import type { AttentionGroup, AttentionKind } from "@repasse/domain/operator";
import { pickNames } from "./language";

export const groupNames = pickNames<AttentionGroup>({
  disputes: ["Disputes", "Disputas"],
  transfers: ["Transfers", "Transferências"],
  cancelled: ["Cancelled dates", "Datas canceladas"],
  debts: ["Debts", "Dívidas"],
  bank: ["Bank", "Banco"],
  holds: ["Unpaid holds", "Reservas não pagas"],
  sellers: ["Sellers", "Vendedores"],
});

export const kindNames = pickNames<AttentionKind>({
  dispute: ["The buyer reported a problem", "O comprador relatou um problema"],
  undelivered: ["The date began with no delivery", "A data começou sem a entrega"],
  payout_held: ["Payout held", "Repasse retido"],
  refund_held: ["Refund held", "Reembolso retido"],
  payout_failed: ["Payout failed", "O repasse falhou"],
  refund_failed: ["Refund failed", "O reembolso falhou"],
  refund_needs_key: ["A refund has no Pix key to go to", "Um reembolso está sem chave Pix"],
  transfer_by_hand: ["A transfer can't be sent by itself", "Uma transferência não sai sozinha"],
  transfer_taken: ["Taken to be paid by hand", "Assumida para pagamento manual"],
  transfer_stalled: ["A transfer is stalled", "Uma transferência está parada"],
  paid_out_on_cancelled_event: [
    "Orders were paid out before the cancellation",
    "Pedidos foram repassados antes do cancelamento",
  ],
  completed_on_cancelled_event: [
    "Completed before the cancellation",
    "Concluído antes do cancelamento",
  ],
  debt: [
    "A seller was paid for a Pix that went back to the buyer",
    "Um vendedor recebeu por um Pix que voltou ao comprador",
  ],
  forced_return: ["The bank took a payment back", "O banco devolveu um pagamento"],
  partial_return: [
    "The bank took back part of a payment",
    "O banco devolveu parte de um pagamento",
  ],
  payout_returned: ["A payout came back", "Um repasse voltou"],
  found_at_bank: [
    "The bank has a transfer that the books lacked",
    "O banco tem uma transferência que faltava nas contas",
  ],
  unknown_pix: [
    "A Pix has our kind of txid, but no order",
    "Um Pix tem txid como os nossos, mas nenhum pedido",
  ],
  unreadable_pix: ["The bank lists a Pix that can't be read", "O banco lista um Pix ilegível"],
  unpaid_holds: ["Most holds ended unpaid", "A maioria das reservas não foi paga"],
  seller_cancelled: ["The seller could not deliver", "O vendedor não conseguiu entregar"],
  seller_late: [
    "The seller was late, and the buyer cancelled",
    "O vendedor atrasou, e o comprador cancelou",
  ],
  delivered_late: [
    "Marked as delivered after the date began",
    "Marcado como entregue depois do início",
  ],
});

const RULE = ["Read and rule", "Ler e decidir"] as const;
const BY_HAND = ["Pay by hand", "Pagar à mão"] as const;
const SEE_HOLD = ["Review the hold", "Ver a retenção"] as const;
const STATEMENT = ["Check the statement", "Conferir o extrato"] as const;
const REVIEW = ["Review, then close", "Analisar e fechar"] as const;
const RETRY = ["Retry or pay by hand", "Reenviar ou pagar à mão"] as const;

export const nextStepNames = pickNames<AttentionKind>({
  dispute: RULE,
  undelivered: RULE,
  payout_held: SEE_HOLD,
  refund_held: SEE_HOLD,
  payout_failed: RETRY,
  refund_failed: RETRY,
  refund_needs_key: BY_HAND,
  transfer_by_hand: BY_HAND,
  transfer_taken: ["Record the payment", "Registrar o pagamento"],
  transfer_stalled: ["Check the bank", "Conferir o banco"],
  paid_out_on_cancelled_event: ["Refund them all", "Reembolsar todos"],
  completed_on_cancelled_event: RULE,
  debt: ["Settle or write off", "Quitar ou dar baixa"],
  forced_return: REVIEW,
  partial_return: RULE,
  payout_returned: REVIEW,
  found_at_bank: STATEMENT,
  unknown_pix: ["Return it in the bank's app, then close", "Devolva no app do banco e feche"],
  unreadable_pix: STATEMENT,
  unpaid_holds: ["Review the accounts, then close", "Analise as contas e feche"],
  seller_cancelled: REVIEW,
  seller_late: REVIEW,
  delivered_late: ["Ask the buyer", "Consultar o comprador"],
});
