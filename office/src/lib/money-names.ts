import type { HoldReason, TransferKind, TransferReason, TransferState } from "@repasse/domain";
import type { DebtStatus, TransferTrouble } from "@repasse/domain/operator";
import { pickNames } from "./language";

export const transferKindNames = pickNames<TransferKind>({
  payout: ["Payout", "Repasse"],
  refund: ["Refund", "Reembolso"],
});

export const transferReasonNames = pickNames<TransferReason>({
  sale: ["For the sale", "Pela venda"],
  order_refunded: ["The order was refunded", "O pedido foi reembolsado"],
  duplicate_payment: ["The order was paid twice", "O pedido foi pago duas vezes"],
  wrong_amount: ["The Pix had the wrong amount", "O Pix veio com o valor errado"],
  late_payment: ["The Pix came too late", "O Pix chegou tarde demais"],
  forced_return: ["The bank took the Pix back", "O banco devolveu o Pix"],
});

export const transferStateNames = pickNames<TransferState>({
  paid: ["Paid", "Pago"],
  void: ["Dropped", "Anulado"],
  taken: ["Being paid by hand", "Em pagamento manual"],
  stalled: ["Stalled at the bank", "Parado no banco"],
  held: ["Held", "Retido"],
  failed: ["Failed", "Falhou"],
  needs_key: ["Waits for a Pix key", "Aguarda chave Pix"],
  by_hand: ["Must be paid by hand", "Precisa de pagamento manual"],
  queued: ["Queued", "Na fila"],
});

/** Why a transfer waits: its holds, and what went wrong on its last try. */
export const waitReasonNames = pickNames<HoldReason | TransferTrouble>({
  show: [
    "over the early limit, until after the show",
    "acima do limite antecipado, até depois do show",
  ],
  new_key: [
    "the key was saved just after a password reset",
    "a chave foi salva logo após uma troca de senha",
  ],
  claim: ["the buyer made a claim", "o comprador contestou"],
  suspension: ["the seller is suspended", "o vendedor está suspenso"],
  debt: ["it covers the seller's debt", "cobre uma dívida do vendedor"],
  date_cancelled: ["the date was cancelled", "a data foi cancelada"],
  forced_return: ["the bank took back some of the Pix", "o banco devolveu parte do Pix"],
  review: [
    "held for your review before the upgrade",
    "retido para sua análise antes da atualização",
  ],
  order_refunded: [
    "the order was refunded while it was being sent",
    "o pedido foi reembolsado durante o envio",
  ],
  payout_under_way: ["it waits for the payout's outcome", "aguarda o resultado do repasse"],
  found_at_bank: [
    "the bank shows the order as paid out",
    "o banco mostra o pedido como já repassado",
  ],
  bank_unavailable: ["the bank does not answer", "o banco não responde"],
  bank_blocked: [
    "our balance, limit or credentials stop it",
    "nosso saldo, limite ou credenciais impedem o envio",
  ],
  bank_processing: ["the bank is still processing it", "o banco ainda está processando"],
  lost_by_bank: ["the bank took it, and can't find it", "o banco aceitou, mas não o encontra"],
  return_under_way: [
    "the bank is returning the Pix by itself",
    "o banco está devolvendo o Pix por conta própria",
  ],
  already_returned: [
    "the bank says some of the Pix went back",
    "o banco diz que parte do Pix já voltou",
  ],
  refused: ["the bank refused it", "o banco recusou"],
  unexplained: ["the bank failed it, with no reason", "o banco falhou sem dar motivo"],
  came_back: ["the recipient's bank sent it back", "o banco do destinatário devolveu"],
});

export const debtStatusNames = pickNames<DebtStatus>({
  open: ["Open", "Em aberto"],
  repaid: ["Repaid", "Quitada"],
  written_off: ["Written off", "Baixada como perda"],
  cleared: ["The payout came back", "O repasse voltou"],
});
