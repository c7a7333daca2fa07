import { defineTexts } from "./language";

export const checkoutTexts = defineTexts({
  en: {
    title: "Check your order",
    sector: "Sector",
    ticketType: "Ticket type",
    fee: (percent: number) => `Service fee (${percent}%)`,
    total: "Total",
    email: "Delivery e-mail",
    emailHint: "The seller sends your tickets to this address.",
    guarantee: "We hold your money until you confirm receipt, or for 72 h after delivery.",
    pay: "Pay",
    accept: "Accept change",
    changed: "This listing has changed",
    newPrice: (before: string, now: string) =>
      `The seller changed the price from ${before} to ${now} each.`,
    fewerLeft: (left: number, wanted: number) =>
      `Only ${left} of the ${wanted} tickets you chose ${left === 1 ? "is" : "are"} left.`,
    notCharged: "You haven't been charged.",
    otherTickets: "See other tickets",
    noReply: "We didn't hear back",
    noReplyHint: "Tap Pay again. If your order went through, you'll get that one, not a second.",
    alreadyHeld: (tickets: string) => `You're already holding ${tickets} from this listing`,
    openWallet: "Open wallet",
    paymentPage: "Payment page",
    pageFailed: "The payment page didn't load",
    pageFailedHint: "Your tickets stay held until their time is up. We'll keep trying.",
  },
  "pt-BR": {
    title: "Confira seu pedido",
    sector: "Setor",
    ticketType: "Tipo de ingresso",
    fee: (percent) => `Taxa de serviço (${percent}%)`,
    total: "Total",
    email: "E-mail de entrega",
    emailHint: "O vendedor envia seus ingressos para este endereço.",
    guarantee:
      "Guardamos seu dinheiro até você confirmar o recebimento, ou por 72 h após a entrega.",
    pay: "Pagar",
    accept: "Aceitar mudança",
    changed: "Este anúncio mudou",
    newPrice: (before, now) => `O vendedor mudou o preço de ${before} para ${now} cada.`,
    fewerLeft: (left, wanted) =>
      `Só ${left === 1 ? "resta" : "restam"} ${left} dos ${wanted} ingressos que você escolheu.`,
    notCharged: "Nada foi cobrado.",
    otherTickets: "Ver outros ingressos",
    noReply: "Não recebemos resposta",
    noReplyHint:
      "Toque em Pagar de novo. Se o pedido já foi feito, você volta a ele, sem duplicar.",
    alreadyHeld: (tickets) => `Você já tem uma reserva de ${tickets} deste anúncio`,
    openWallet: "Abrir carteira",
    paymentPage: "Página de pagamento",
    pageFailed: "A página de pagamento não carregou",
    pageFailedHint:
      "Seus ingressos seguem reservados até o fim do prazo. Vamos continuar tentando.",
  },
});
