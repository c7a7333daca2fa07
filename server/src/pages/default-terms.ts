import type { Language } from "@repasse/domain";

/** The product's own rules, shown until the operator writes terms. `limit` is the early limit. */
export const DEFAULT_TERMS: Record<Language, (limit: string) => string> = {
  en: (limit) => `This page describes how Repasse works.

# Buying
Fans sell tickets to other fans here. Repasse doesn't issue or check tickets: it takes the buyer's Pix, and pays the seller later.

The buyer pays the price plus a 10% fee, and sees the total first. Tickets are held for 15 minutes. A Pix that comes late, twice or in the wrong amount is returned in full. After 5 unpaid holds on one show in 24 hours, a buyer waits an hour before holding there again.

# Delivery
The seller sends the tickets to the e-mail that the buyer chose, by the time shown on the order. Past that time, a buyer who got nothing may cancel for a full refund. An order still undelivered 72 hours after the show is refunded.

# Reports and claims
After delivery, the buyer has 72 hours to report a problem. Confirming, or saying nothing, completes the order.

Until 72 hours after the show, the buyer of a completed order may claim that the ticket was no good: once before the show starts, and once after. Our team hears both sides and decides. A claim earns a review, not a certain refund.

# Cancelled and moved shows
Orders for a cancelled date are refunded, fee included. If the seller had already been paid, our team handles the refund. If a date moves by more than 24 hours or changes venue, a buyer may cancel an order that hasn't been delivered.

# Selling
A listing has 1 to 10 tickets, at R$10.00 to R$20,000.00 each. The seller receives the full price, at their Pix key, once the order is completed.

While buyers can still claim, an account is paid at most ${limit} in all. A payout that would pass that waits until the time for claims is over. If an order is refunded after its payout, the seller owes that amount, and later payouts are held to cover it.

# Accounts
Our team may remove a listing or suspend an account. A suspended account can't list or buy, and its payouts are held.

You can delete your account once it has no paid, delivered or disputed order and no pending payout. You can then no longer claim on your tickets.`,

  "pt-BR": (limit) => `Esta página descreve como o Repasse funciona.

# Compra
Aqui, fãs vendem ingressos a outros fãs. O Repasse não emite nem confere ingressos: ele recebe o Pix do comprador e paga o vendedor depois.

O comprador paga o preço mais uma taxa de 10%, e vê o total antes. Os ingressos ficam reservados por 15 minutos. Um Pix atrasado, repetido ou com o valor errado é devolvido por inteiro. Após 5 reservas não pagas de um mesmo show em 24 horas, o comprador espera uma hora para reservar nele de novo.

# Entrega
O vendedor envia os ingressos para o e-mail que o comprador escolheu, até o prazo mostrado no pedido. Passado o prazo, quem não recebeu nada pode cancelar e ter tudo de volta. Um pedido ainda sem entrega 72 horas após o show é reembolsado.

# Relatos e reclamações
Após a entrega, o comprador tem 72 horas para relatar um problema. Confirmar, ou não dizer nada, conclui o pedido.

Até 72 horas após o show, o comprador de um pedido concluído pode reclamar do ingresso: uma vez antes do início do show e uma vez depois. A nossa equipe ouve os dois lados e decide. A reclamação garante a análise, não o reembolso.

# Shows cancelados ou adiados
Os pedidos de uma data cancelada são reembolsados, com a taxa. Se o vendedor já tiver recebido, a nossa equipe cuida do reembolso. Se a data mudar mais de 24 horas ou trocar de local, o comprador pode cancelar um pedido ainda não entregue.

# Venda
Um anúncio tem de 1 a 10 ingressos, de R$ 10,00 a R$ 20.000,00 cada. O vendedor recebe o preço inteiro, na sua chave Pix, quando o pedido é concluído.

Enquanto os compradores ainda podem reclamar, uma conta recebe no máximo ${limit} ao todo. Um pagamento que passaria disso espera o fim do prazo de reclamação. Se um pedido for reembolsado depois do pagamento, o vendedor deve esse valor, e os pagamentos seguintes ficam retidos para cobri-lo.

# Contas
A nossa equipe pode remover um anúncio ou suspender uma conta. Uma conta suspensa não anuncia nem compra, e os seus pagamentos ficam retidos.

Você pode excluir a sua conta quando ela não tiver pedido pago, entregue ou em disputa, nem pagamento pendente. Depois disso, não é mais possível reclamar dos seus ingressos.`,
};
