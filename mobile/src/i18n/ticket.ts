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

    confirm: "Confirm received",
    confirmQuestion: {
      title: "Did you get the ticket?",
      message:
        "Confirming releases the money to the seller and can't be undone. Check the ticket first.",
      yes: "Yes, release the money",
      no: "Not yet",
    },
    report: "Report problem",
    reportQuestion: {
      title: "Report a problem",
      message: "We keep holding your money while our team looks into it.",
      yes: "Send report",
    },
    reportReason: "What went wrong?",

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

    confirm: "Confirmar recebimento",
    confirmQuestion: {
      title: "Você recebeu o ingresso?",
      message:
        "Confirmar libera o dinheiro para o vendedor e não pode ser desfeito. Confira o ingresso antes.",
      yes: "Sim, liberar o dinheiro",
      no: "Ainda não",
    },
    report: "Relatar problema",
    reportQuestion: {
      title: "Relatar um problema",
      message: "Seu dinheiro continua retido enquanto nossa equipe analisa o caso.",
      yes: "Enviar relato",
    },
    reportReason: "O que deu errado?",

    onOffer: "Vai levar alguém? À venda agora",
    nothingOnOffer: "Não há outros ingressos à venda para esta data agora.",
    salesClosed: "As vendas para esta data foram encerradas.",
    from: "a partir de",
  },
});
