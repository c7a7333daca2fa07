import type { ErrorTable, FieldTable } from "./wording";

export const errors = {
  transfer_not_free: [
    409,
    "This transfer is finished, held, taken or being sent. One that is stuck can be taken an hour after its last unanswered request.",
    "Esta transferência foi concluída, retida, assumida ou está em envio. Se travar, pode ser assumida uma hora após o último envio sem resposta.",
  ],
  transfer_not_taken: [409, "Take this transfer first.", "Assuma esta transferência antes."],
  transfer_not_retryable: [
    409,
    "Only a failed, refused or stalled transfer can be retried, and its recipient needs a Pix key.",
    "Só dá para repetir uma transferência que falhou, foi recusada ou travou, e o destinatário precisa de uma chave Pix.",
  ],
  nothing_to_release: [
    409,
    "Nothing here waits for the show. Any other hold ends with its cause, or with a ruling on the order.",
    "Nada aqui espera pelo show. Qualquer outra retenção termina com a sua causa, ou com uma decisão sobre o pedido.",
  ],
  refund_not_withdrawable: [
    409,
    "A refund can be withdrawn only while it is held because the bank shows a payout.",
    "Um reembolso só pode ser retirado enquanto está retido porque o banco mostra um repasse.",
  ],
  nothing_to_charge: [
    409,
    "This order has no loss that could become the seller's debt.",
    "Este pedido não tem perda que possa virar dívida de quem vendeu.",
  ],
  no_open_debt: [409, "This order has no open debt.", "Este pedido não tem dívida em aberto."],
} as const satisfies ErrorTable;

export const fields = {} as const satisfies FieldTable;
