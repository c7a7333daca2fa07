import { counted, defineTexts } from "./language";

export const deletionTexts = defineTexts({
  en: {
    toSettle: (count: number) => `${counted(count, "thing", "things")} to settle first`,
    moreToSettle: (count: number) => `More than ${count} things to settle first`,
    cancelFrom: (when: string) => `If nothing has come by ${when}, you can cancel for a refund.`,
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
        how: "Clears when our team decides your report or claim, and the order is completed or refunded.",
      },
    },
    seller: {
      order_paid: {
        title: "Sale to deliver",
        how: "Send the tickets and wait for your payout, or tell the buyer that you can't deliver.",
        by: (when: string) =>
          `If you are late, the buyer may cancel. With nothing sent by ${when}, the refund is automatic.`,
      },
      order_delivered: {
        title: "Sale awaiting confirmation",
        how: "Clears when the buyer confirms and your payout is sent.",
        by: (when: string) => `With no report, the order completes on ${when}.`,
      },
      order_disputed: {
        title: "Sale in dispute",
        how: "Clears when our team decides the buyer's report or claim, and you are paid or they are refunded.",
      },
    },
    payout: {
      title: (amount: string) => `Payout of ${amount}`,
      key: "Waiting for your Pix key. Clears once you add one and the money is sent.",
      operator:
        "This payout is held, or our team is handling it. Clears once they have settled it.",
      refused: "The bank refused it, and we will try again. Check your Pix key.",
      show: (when: string) => `It waits for the show. Clears when we send it, on ${when}.`,
      newKey: (when: string) =>
        `Your new Pix key can be paid from ${when}. Clears once it is sent.`,
      bank: "Queued for your Pix key. Clears once the bank has sent it.",
    },
    final: "This can't be undone",
    nothingOpen: "No order or payout stands in the way.",
    erasedTitle: "What is erased",
    erased: [
      "Your name, e-mail and mobile number",
      "Your Instagram handle and Pix key",
      "Your password and every sign-in",
      "Delivery e-mails, notes, reports and replies",
      "Your notices and ticket alerts",
    ],
    keptTitle: "What is kept",
    kept: "Amounts, dates and bank references of past orders, without your personal details, so that the other fan's records and our books still add up",
    listingsGo: (count: number) =>
      count === 1 ? "Your listing will be removed" : `Your ${count} listings will be removed`,
    holdsGo: (count: number) =>
      `${counted(count, "unpaid reservation", "unpaid reservations")} will be cancelled`,
    owed: (amount: string) => `We still owe you ${amount}`,
    willNotBeSent: (amount: string) =>
      `${amount} needs a working Pix key, so it won't be sent once your account is gone. Fix your key first, or claim it from support afterwards.`,
    refundUnderWay:
      "The refund is going back to the account that paid, and deleting doesn't stop it.",
    mayBeOwed: (amount: string) => `You may be owed ${amount}`,
    mayBeOwedWhy:
      "A show that you bought for was cancelled, and its refund isn't made yet. Without an account, you can't follow it or give us a Pix key for it.",
    protectionEnds: (count: number) =>
      `Your protection ends for ${counted(count, "ticket", "tickets")}`,
    protectionEndsHow:
      "You keep what the seller sent you. But you can't claim if you are refused at the gate, and we can't tell you if the show moves or is cancelled.",
    viewTickets: "View tickets",
    claimWith: "To claim money from support afterwards, you will need this reference:",
    debt: (amount: string) => `You owe ${amount}`,
    debtStays:
      "An order was refunded after you were paid for it. Deleting your account doesn't cancel that.",
    word: "DELETE",
    typeToConfirm: (word: string) => `Type ${word} to confirm`,
    keep: "Keep my account",
    deleted: "Your account is deleted",
    deletedDetail: "Your personal details are erased, and nothing of yours is left on this device.",
    unconfirmed: "We couldn't confirm the deletion",
    unconfirmedDetail:
      "You are signed out, and nothing of yours is left on this device. To check, try signing in later: if that still works, the account wasn't deleted, and you can delete it then.",
    keepReference: "Keep this reference",
    claimIt: (amount: string) =>
      `${amount} won't be sent by itself: to get it, give support this reference and a Pix key.`,
    claimIfMissing: (amount: string) =>
      `${amount} is going back to the account that paid. If it doesn't arrive, give support this reference.`,
    claimCancelled: (amount: string) =>
      `To ask about the ${amount} of your cancelled show, give support this reference.`,
    claimIfCancelled: "If your show is cancelled and no refund arrives, give it to support.",
    saveIt: "Save it now: this screen isn't shown again.",
    signedOut: {
      title: "Delete your Repasse account",
      how: "Sign in first, so that we know it is yours. You then see what is erased and what is kept, and confirm. An open order or a pending payout must be settled before.",
    },
    done: "Back to Home",
  },
  "pt-BR": {
    toSettle: (count) => `${counted(count, "pendência", "pendências")} a resolver`,
    moreToSettle: (count) => `Mais de ${count} pendências a resolver`,
    cancelFrom: (when) => `Se nada chegar até ${when}, você pode cancelar e ter o reembolso.`,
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
        how: "Resolve-se quando nossa equipe analisar seu relato ou reclamação e o pedido for concluído ou reembolsado.",
      },
    },
    seller: {
      order_paid: {
        title: "Venda a entregar",
        how: "Envie os ingressos e aguarde seu pagamento, ou avise que não consegue entregar.",
        by: (when) =>
          `Se você atrasar, o comprador pode cancelar. Sem envio até ${when}, o reembolso é automático.`,
      },
      order_delivered: {
        title: "Venda aguardando confirmação",
        how: "Resolve-se quando o comprador confirmar e seu pagamento for enviado.",
        by: (when) => `Sem relato de problema, o pedido se conclui sozinho: ${when}.`,
      },
      order_disputed: {
        title: "Venda em disputa",
        how: "Resolve-se quando nossa equipe analisar o relato ou a reclamação, e você receber ou o comprador for reembolsado.",
      },
    },
    payout: {
      title: (amount) => `${amount} a receber`,
      key: "Falta sua chave Pix. Resolve-se quando você cadastrar uma e o dinheiro for enviado.",
      operator: "Este pagamento está retido ou com a nossa equipe. Resolve-se quando ela concluir.",
      refused: "O banco recusou, e vamos tentar de novo. Confira sua chave Pix.",
      show: (when) => `Aguarda o show. Resolve-se quando enviarmos: ${when}.`,
      newKey: (when) => `Sua nova chave Pix só recebe a partir de ${when}. Resolve-se com o envio.`,
      bank: "Na fila para sua chave Pix. Resolve-se quando o banco enviar.",
    },
    final: "Não dá para desfazer",
    nothingOpen: "Nenhum pedido ou pagamento impede a exclusão.",
    erasedTitle: "O que é apagado",
    erased: [
      "Seu nome, e-mail e celular",
      "Seu Instagram e sua chave Pix",
      "Sua senha e todos os acessos",
      "E-mails de entrega, notas, relatos e respostas",
      "Seus avisos e alertas de ingressos",
    ],
    keptTitle: "O que fica guardado",
    kept: "Valores, datas e referências bancárias de pedidos antigos, sem seus dados pessoais, para que o histórico do outro fã e a nossa contabilidade continuem certos",
    listingsGo: (count) =>
      count === 1 ? "Seu anúncio será removido" : `Seus ${count} anúncios serão removidos`,
    holdsGo: (count) =>
      counted(count, "reserva não paga será cancelada", "reservas não pagas serão canceladas"),
    owed: (amount) => `Ainda devemos ${amount} a você`,
    willNotBeSent: (amount) =>
      `O valor de ${amount} depende de uma chave Pix válida, e não será enviado depois da exclusão. Corrija sua chave antes, ou peça-o ao suporte depois.`,
    refundUnderWay:
      "O reembolso está voltando para a conta que pagou, e a exclusão não o interrompe.",
    mayBeOwed: (amount) => `Você pode ter ${amount} a receber`,
    mayBeOwedWhy:
      "Um show que você comprou foi cancelado, e o reembolso ainda não saiu. Sem a conta, você não consegue acompanhá-lo nem informar uma chave Pix.",
    protectionEnds: (count) =>
      `Sua proteção termina para ${counted(count, "ingresso", "ingressos")}`,
    protectionEndsHow:
      "Você fica com o que o vendedor enviou. Mas não poderá reclamar se for barrado na entrada, e não poderemos avisar se o show mudar ou for cancelado.",
    viewTickets: "Ver ingressos",
    claimWith: "Para pedir um valor ao suporte depois, você vai precisar desta referência:",
    debt: (amount) => `Você deve ${amount}`,
    debtStays:
      "Um pedido foi reembolsado depois que você recebeu por ele. Excluir a conta não cancela essa dívida.",
    word: "EXCLUIR",
    typeToConfirm: (word) => `Digite ${word} para confirmar`,
    keep: "Manter minha conta",
    deleted: "Sua conta foi excluída",
    deletedDetail: "Seus dados pessoais foram apagados, e nada seu ficou neste aparelho.",
    unconfirmed: "Não conseguimos confirmar a exclusão",
    unconfirmedDetail:
      "Você saiu da conta, e nada seu ficou neste aparelho. Para conferir, tente entrar mais tarde: se ainda conseguir, a conta não foi excluída, e você pode excluí-la então.",
    keepReference: "Guarde esta referência",
    claimIt: (amount) =>
      `O valor de ${amount} não será enviado sozinho: para recebê-lo, informe ao suporte esta referência e uma chave Pix.`,
    claimIfMissing: (amount) =>
      `O valor de ${amount} está voltando para a conta que pagou. Se não chegar, informe esta referência ao suporte.`,
    claimCancelled: (amount) =>
      `Para perguntar sobre os ${amount} do show cancelado, informe esta referência ao suporte.`,
    claimIfCancelled: "Se o seu show for cancelado e o reembolso não chegar, informe-a ao suporte.",
    saveIt: "Anote agora: esta tela não aparece de novo.",
    signedOut: {
      title: "Excluir sua conta do Repasse",
      how: "Entre primeiro, para sabermos que a conta é sua. Depois você vê o que é apagado e o que fica guardado, e confirma. Pedidos em aberto e pagamentos pendentes precisam ser resolvidos antes.",
    },
    done: "Voltar ao início",
  },
});
