import type { OrderGroup } from "@repasse/domain";
import { defineTexts } from "./language";

export const walletTexts = defineTexts({
  en: {
    groups: { upcoming: "Upcoming", past: "Past" } satisfies Record<OrderGroup, string>,
    emptyTitle: "No tickets yet",
    emptyMessage: "The tickets that you buy are kept here, even offline.",
    findShow: "Find a show",
    leftToPay: "left to pay",
    timeIsUp: "The time to pay has run out.",
    resume: "Resume payment",
    giveUp: "Give up these tickets",
    giveUpQuestion: {
      title: "Give up these tickets?",
      message:
        "They go back on sale at once. If you have just paid, wait instead: the payment may still be on its way.",
      yes: "Give up",
      no: "Keep them",
    },
    refundNeedsKey: "Your refund needs your Pix key",
    refundUnderWay: "Refund on its way",
    confirmBy: (time: string) => `Confirm or report by ${time}`,
  },
  "pt-BR": {
    groups: { upcoming: "Próximos", past: "Anteriores" },
    emptyTitle: "Nenhum ingresso ainda",
    emptyMessage: "Os ingressos que você comprar ficam aqui, mesmo sem internet.",
    findShow: "Encontrar um show",
    leftToPay: "para pagar",
    timeIsUp: "O prazo para pagar acabou.",
    resume: "Retomar pagamento",
    giveUp: "Desistir dos ingressos",
    giveUpQuestion: {
      title: "Desistir dos ingressos?",
      message:
        "Eles voltam à venda na hora. Se você acabou de pagar, aguarde: o pagamento pode estar a caminho.",
      yes: "Desistir",
      no: "Manter reserva",
    },
    refundNeedsKey: "Seu reembolso precisa da sua chave Pix",
    refundUnderWay: "Reembolso a caminho",
    confirmBy: (time: string) => `Confirme ou relate um problema até ${time}`,
  },
});
