import { defineTexts } from "./language";

export const ticketTexts = defineTexts({
  en: {
    flip: "Flip",
    flipToMap: "Flip to the venue map",
    flipToFront: "Flip to the front",
    share: "Share",
    shareFailed: "We couldn't make the image. Try again.",
    going: ["I’m", "going!"],
    date: "Date",
    sector: "Sector",
    type: "Type",
    quantity: "Quantity",
    total: (total: string, fee: string) => `Total ${total}, including a ${fee} fee`,
    reference: (id: string) => `Order ${id}`,
    notFound: "We couldn't find this order",
    notFoundMessage: "It may belong to another account.",
    open: { Wallet: "See my tickets", Sales: "See my sales" },

    decision: "Decision",
    by: (time: string) => `by ${time}`,
    awaited: {
      buyer: { delivered: "when the seller sends it", completed: "when you confirm" },
      seller: { delivered: "when you send it", completed: "when the buyer confirms" },
    },
    byOurTeam: "by our team",
    timesOf: (city: string) => `All times are local to ${city}.`,

    payout: "Payout",
    due: (time: string) => `due ${time}`,
    changed: "This order has changed.",
    unknownStatus: "Updated",

    showCancelled: "This show was cancelled",
    movedFrom: "Date moved from",
    venueWas: "Venue changed from",
    venueIs: " to",
    until: (time: string) => `until ${time}`,

    notes: {
      buyer: { delivery: "The seller's note", report: "Your report", reply: "The seller's reply" },
      seller: { delivery: "Your note", report: "The buyer's report", reply: "Your reply" },
    },
    buyerNote: "Name or CPF for the transfer",
    noteRemoved: {
      buyer: "The seller's note was removed when they deleted their account.",
      seller: "Your note was removed when the buyer deleted their account.",
    },
    ruling: "From our team",
    support: "Contact support",

    onOffer: "Bringing a friend? On offer now",
    nothingOnOffer: "No other tickets are on offer for this date right now.",
    salesClosed: "Sales for this date have closed.",
    from: "from",
  },
  "pt-BR": {
    flip: "Virar",
    flipToMap: "Virar para o mapa do local",
    flipToFront: "Virar para a frente",
    share: "Postar",
    shareFailed: "Não foi possível criar a imagem. Tente de novo.",
    going: ["Eu", "vou!"],
    date: "Data",
    sector: "Setor",
    type: "Tipo",
    quantity: "Quantidade",
    total: (total, fee) => `Total de ${total}, com taxa de ${fee}`,
    reference: (id) => `Pedido ${id}`,
    notFound: "Não encontramos este pedido",
    notFoundMessage: "Ele pode ser de outra conta.",
    open: { Wallet: "Ver meus ingressos", Sales: "Ver minhas vendas" },

    decision: "Decisão",
    by: (time) => `até ${time}`,
    awaited: {
      buyer: { delivered: "quando o vendedor enviar", completed: "quando você confirmar" },
      seller: { delivered: "quando você enviar", completed: "quando o comprador confirmar" },
    },
    byOurTeam: "da nossa equipe",
    timesOf: (city) => `Todos os horários são locais: ${city}.`,

    payout: "Pagamento",
    due: (time) => `previsto: ${time}`,
    changed: "Este pedido mudou.",
    unknownStatus: "Atualizado",

    showCancelled: "Este show foi cancelado",
    movedFrom: "A data mudou: era",
    venueWas: "O local mudou: era",
    venueIs: ", agora é",
    until: (time) => `até ${time}`,

    notes: {
      buyer: {
        delivery: "Recado do vendedor",
        report: "Seu relato",
        reply: "Resposta do vendedor",
      },
      seller: { delivery: "Seu recado", report: "Relato do comprador", reply: "Sua resposta" },
    },
    buyerNote: "Nome ou CPF para a transferência",
    noteRemoved: {
      buyer: "O recado do vendedor foi removido quando ele excluiu a conta.",
      seller: "Seu recado foi removido quando o comprador excluiu a conta.",
    },
    ruling: "Da nossa equipe",
    support: "Falar com o suporte",

    onOffer: "Vai levar alguém? À venda agora",
    nothingOnOffer: "Não há outros ingressos à venda para esta data agora.",
    salesClosed: "As vendas para esta data foram encerradas.",
    from: "a partir de",
  },
});
