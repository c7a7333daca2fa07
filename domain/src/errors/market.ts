import type { ErrorTable, FieldTable } from "./wording";

export const errors = {
  sales_closed: [
    409,
    "Sales for this date have closed.",
    "As vendas para esta data foram encerradas.",
  ],
  quantity_gone: [
    409,
    "Those tickets are no longer available.",
    "Esses ingressos não estão mais disponíveis.",
  ],
  price_changed: [409, "The seller has changed the price.", "O vendedor mudou o preço."],
  delivery_changed: [
    409,
    "The seller has changed when the tickets will be sent.",
    "O vendedor mudou o prazo de envio dos ingressos.",
  ],
  hold_cooldown: [
    409,
    "Several of your holds for this show ended unpaid. You can hold again an hour after the last.",
    "Várias reservas suas para este show terminaram sem pagamento. Você pode reservar de novo uma hora depois da última.",
  ],
  account_suspended: [
    409,
    "Your account is suspended, so you can't buy or sell. Contact support.",
    "Sua conta está suspensa, e você não pode comprar nem vender. Fale com o suporte.",
  ],
  too_many_listings: [
    409,
    "You already have 300 listings. Delete one first, or ask support to lift the limit.",
    "Você já tem 300 anúncios. Exclua um antes, ou peça ao suporte para tirar o limite.",
  ],
  email_changed: [
    409,
    "The buyer has corrected the delivery e-mail. Check the new address.",
    "O comprador corrigiu o e-mail de entrega. Confira o novo endereço.",
  ],
  email_already_corrected: [
    409,
    "The delivery e-mail can be corrected only once. Contact support.",
    "O e-mail de entrega só pode ser corrigido uma vez. Fale com o suporte.",
  ],
  own_listing: [
    409,
    "You can't buy your own tickets.",
    "Você não pode comprar seus próprios ingressos.",
  ],
  too_many_holds: [
    409,
    "You already have 3 unpaid orders. Pay or give up one first.",
    "Você já tem 3 pedidos sem pagar. Pague ou desista de um deles antes.",
  ],
  key_reused: [
    409,
    "This request's key was already used for a different order.",
    "A chave desta solicitação já foi usada em outro pedido.",
  ],
  move_not_allowed: [
    409,
    "This order has changed, and that can't be done now.",
    "Este pedido mudou, e não dá mais para fazer isso.",
  ],
  orders_pending: [
    409,
    "This listing has orders under way. Pause it instead.",
    "Este anúncio tem pedidos em andamento. Você pode pausá-lo.",
  ],
  catalogue_in_use: [
    409,
    "The catalogue would drop or move something that is in use.",
    "O catálogo removeria ou mudaria algo que está em uso.",
  ],
} as const satisfies ErrorTable;

export const fields = {
  price_invalid: ["Enter a price like 150 or 150.50.", "Digite um preço como 150 ou 150,50."],
  price_ambiguous: [
    "Leave out the thousands separator, like 1500 or 1500.50.",
    "Não use separador de milhar: digite 1500 ou 1500,50.",
  ],
  price_range: [
    "The price must be between R$10.00 and R$20,000.00.",
    "O preço deve ficar entre R$\u00a010,00 e R$\u00a020.000,00.",
  ],
  details_contact: [
    "Leave out links, handles, e-mails and phone numbers: deals made elsewhere aren't protected.",
    "Não inclua links, perfis, e-mails nem telefones: negócios feitos por fora não têm proteção.",
  ],
  quantity_range: [
    "The quantity must be between 1 and 10.",
    "A quantidade deve ficar entre 1 e 10.",
  ],
  quantity_below_committed: [
    "The quantity can't be less than the tickets sold or reserved.",
    "A quantidade não pode ser menor que a de ingressos vendidos ou reservados.",
  ],
} as const satisfies FieldTable;
