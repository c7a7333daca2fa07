import { counted, defineTexts } from "./language";

export const deletionTexts = defineTexts({
  en: {
    toSettle: (count: number) => `${counted(count, "thing", "things")} to settle first`,
    thenDelete: "Then you can delete your account.",
    sale: "Sale",
    pending: "Pending",
    viewOrder: "View order",
    addPixKey: "Add Pix key",
    checkPixKey: "Check Pix key",
    buyer: {
      order_paid: {
        title: "Purchase awaiting delivery",
        how: "Clears when the seller sends your tickets and you confirm them.",
        by: (when: string) => `If they aren't sent by ${when}, you are refunded.`,
      },
      order_delivered: {
        title: "Purchase to confirm",
        how: "Clears when you confirm that the tickets arrived.",
        by: (when: string) => `With no report, it clears by itself on ${when}.`,
      },
      order_disputed: {
        title: "Purchase in dispute",
        how: "Clears when our team decides your report and the order is completed or refunded.",
      },
    },
    seller: {
      order_paid: {
        title: "Sale to deliver",
        how: "Send the tickets and wait for your payout, or tell the buyer that you can't deliver.",
        by: (when: string) => `If they aren't sent by ${when}, the buyer is refunded.`,
      },
      order_delivered: {
        title: "Sale awaiting confirmation",
        how: "Clears when the buyer confirms and your payout is sent.",
        by: (when: string) => `With no report, the order completes on ${when}.`,
      },
      order_disputed: {
        title: "Sale in dispute",
        how: "Clears when our team decides the buyer's report, and you are paid or they are refunded.",
      },
    },
    payout: {
      title: (amount: string) => `Payout of ${amount}`,
      key: "Waiting for your Pix key. Clears once you add one and the money is sent.",
      operator: "Our team is handling this payout. Clears once they have settled it.",
      bank: "On its way to your Pix key. Clears once the bank has sent it.",
    },
    final: "This can't be undone",
    nothingOpen: "No order or payout stands in the way.",
    erasedTitle: "What is erased",
    erased: [
      "Your name, e-mail and mobile number",
      "Your Instagram handle and Pix key",
      "Your password and every sign-in",
      "Delivery e-mails, notes and reports",
    ],
    keptTitle: "What is kept",
    kept: "Amounts, dates and bank references of past orders, without your personal details, so that the other fan's records and our books still add up",
    listingsGo: (count: number) =>
      count === 1 ? "Your listing will be removed" : `Your ${count} listings will be removed`,
    holdsGo: (count: number) =>
      `${counted(count, "unpaid reservation", "unpaid reservations")} will be cancelled`,
    owed: (amount: string) => `We still owe you ${amount}`,
    owedWhy:
      "A payout failed, or a refund isn't finished. Check your Pix key first to get it sooner. If you go on, claim it from support with this reference:",
    word: "DELETE",
    typeToConfirm: (word: string) => `Type ${word} to confirm`,
    keep: "Keep my account",
    deleted: "Your account is deleted",
    deletedDetail: "Your personal details are erased, and nothing of yours is left on this device.",
    unconfirmed: "We couldn't confirm the deletion",
    unconfirmedDetail:
      "You are signed out, and nothing of yours is left on this device. To check, try signing in later: if that still works, the account wasn't deleted, and you can delete it then.",
    claimHow:
      "If it doesn't reach you, claim it from support with this reference. Save it now: it isn't shown again.",
    copyReference: "Copy reference",
    copied: "Reference copied.",
    done: "Back to Home",
  },
  "pt-BR": {
    toSettle: (count) => `${counted(count, "pendência", "pendências")} a resolver`,
    thenDelete: "Depois você pode excluir sua conta.",
    sale: "Venda",
    pending: "Pendente",
    viewOrder: "Ver pedido",
    addPixKey: "Cadastrar chave Pix",
    checkPixKey: "Conferir chave Pix",
    buyer: {
      order_paid: {
        title: "Compra aguardando entrega",
        how: "Resolve-se quando o vendedor enviar os ingressos e você confirmar.",
        by: (when) => `Sem envio até ${when}, você recebe o reembolso.`,
      },
      order_delivered: {
        title: "Compra a confirmar",
        how: "Resolve-se quando você confirmar que os ingressos chegaram.",
        by: (when) => `Sem relato de problema, isso acontece sozinho: ${when}.`,
      },
      order_disputed: {
        title: "Compra em disputa",
        how: "Resolve-se quando nossa equipe analisar seu relato e o pedido for concluído ou reembolsado.",
      },
    },
    seller: {
      order_paid: {
        title: "Venda a entregar",
        how: "Envie os ingressos e aguarde seu pagamento, ou avise que não consegue entregar.",
        by: (when) => `Sem envio até ${when}, o comprador recebe o reembolso.`,
      },
      order_delivered: {
        title: "Venda aguardando confirmação",
        how: "Resolve-se quando o comprador confirmar e seu pagamento for enviado.",
        by: (when) => `Sem relato de problema, o pedido se conclui sozinho: ${when}.`,
      },
      order_disputed: {
        title: "Venda em disputa",
        how: "Resolve-se quando nossa equipe analisar o relato, e você receber ou o comprador for reembolsado.",
      },
    },
    payout: {
      title: (amount) => `${amount} a receber`,
      key: "Falta sua chave Pix. Resolve-se quando você cadastrar uma e o dinheiro for enviado.",
      operator: "Nossa equipe está cuidando deste pagamento. Resolve-se quando ela concluir.",
      bank: "A caminho da sua chave Pix. Resolve-se quando o banco enviar.",
    },
    final: "Não dá para desfazer",
    nothingOpen: "Nenhum pedido ou pagamento impede a exclusão.",
    erasedTitle: "O que é apagado",
    erased: [
      "Seu nome, e-mail e celular",
      "Seu Instagram e sua chave Pix",
      "Sua senha e todos os acessos",
      "E-mails de entrega, notas e relatos",
    ],
    keptTitle: "O que fica guardado",
    kept: "Valores, datas e referências bancárias de pedidos antigos, sem seus dados pessoais, para que o histórico do outro fã e a nossa contabilidade continuem certos",
    listingsGo: (count) =>
      count === 1 ? "Seu anúncio será removido" : `Seus ${count} anúncios serão removidos`,
    holdsGo: (count) =>
      counted(count, "reserva não paga será cancelada", "reservas não pagas serão canceladas"),
    owed: (amount) => `Ainda devemos ${amount} a você`,
    owedWhy:
      "Um pagamento falhou ou um reembolso não terminou. Confira antes sua chave Pix para receber mais rápido. Se continuar, peça o valor ao suporte com esta referência:",
    word: "EXCLUIR",
    typeToConfirm: (word) => `Digite ${word} para confirmar`,
    keep: "Manter minha conta",
    deleted: "Sua conta foi excluída",
    deletedDetail: "Seus dados pessoais foram apagados, e nada seu ficou neste aparelho.",
    unconfirmed: "Não conseguimos confirmar a exclusão",
    unconfirmedDetail:
      "Você saiu da conta, e nada seu ficou neste aparelho. Para conferir, tente entrar mais tarde: se ainda conseguir, a conta não foi excluída, e você pode excluí-la então.",
    claimHow:
      "Se o valor não chegar, peça ao suporte com esta referência. Guarde-a agora: ela não aparece de novo.",
    copyReference: "Copiar referência",
    copied: "Referência copiada.",
    done: "Voltar ao início",
  },
});
