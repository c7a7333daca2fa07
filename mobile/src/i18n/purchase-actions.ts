import { defineTexts } from "./language";

/** A ticket's buttons, and the questions that they ask. */
export const purchaseActionTexts = defineTexts({
  en: {
    findOthers: "See other tickets",
    orderAgain: "Order again",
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
      message: "The seller isn't paid while our team looks into it. They can read what you write.",
      yes: "Send report",
    },
    claim: "Ticket didn't work",
    claimQuestion: {
      title: "Claim for this ticket",
      message:
        "Our team will hear both sides and decide. You can claim once before the show starts and once after. The seller can read what you write.",
      yes: "Send claim",
    },
    reason: "What went wrong?",
    cancel: "Cancel for a full refund",
    cancelLateQuestion: {
      title: "Did nothing come?",
      message:
        "Look in your inbox, your spam folder and the issuer's app first. Cancelling refunds you in full and can't be undone.",
      yes: "Nothing came, cancel",
      no: "Keep waiting",
    },
    cancelQuestion: {
      title: "Cancel this order?",
      message: "You give up the tickets and are refunded in full. This can't be undone.",
      yes: "Cancel the order",
      no: "Keep it",
    },
    correctEmail: "Correct the e-mail",
    correctEmailMessage:
      "You can change the address once. The seller is told, and has at least 12 h more to send.",
    editNote: "Edit name or CPF",
    email: "Delivery e-mail",
    note: "Name or CPF for the transfer (optional)",
    password: "Current password",
    corrected: "Saved. The seller sees it now.",
  },
  "pt-BR": {
    findOthers: "Ver outros ingressos",
    orderAgain: "Pedir de novo",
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
      message:
        "O vendedor não recebe enquanto nossa equipe analisa o caso. Ele pode ler o que você escrever.",
      yes: "Enviar relato",
    },
    claim: "O ingresso não funcionou",
    claimQuestion: {
      title: "Reclamar deste ingresso",
      message:
        "Nossa equipe ouve os dois lados e decide. Você pode reclamar uma vez antes do início do show e uma vez depois. O vendedor pode ler o que você escrever.",
      yes: "Enviar reclamação",
    },
    reason: "O que deu errado?",
    cancel: "Cancelar e receber de volta",
    cancelLateQuestion: {
      title: "Não chegou nada?",
      message:
        "Olhe antes a caixa de entrada, o spam e o app da ticketeira. Cancelar devolve todo o valor e não pode ser desfeito.",
      yes: "Nada chegou, cancelar",
      no: "Continuar esperando",
    },
    cancelQuestion: {
      title: "Cancelar este pedido?",
      message: "Você abre mão dos ingressos e recebe tudo de volta. Isso não pode ser desfeito.",
      yes: "Cancelar o pedido",
      no: "Manter",
    },
    correctEmail: "Corrigir o e-mail",
    correctEmailMessage:
      "Você pode trocar o endereço uma vez. O vendedor é avisado e tem pelo menos mais 12 h para enviar.",
    editNote: "Editar nome ou CPF",
    email: "E-mail de entrega",
    note: "Nome ou CPF para a transferência (opcional)",
    password: "Senha atual",
    corrected: "Salvo. O vendedor já pode ver.",
  },
});
