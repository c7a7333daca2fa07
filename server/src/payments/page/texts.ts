import type { Language } from "@repasse/domain";

const en = {
  title: "Pay by Pix · Repasse",
  secure: "Secure payment page",
  plain: "Payment page",
  total: "Total to pay",
  timeLeft: "Time left",
  copy: "Copy Pix code",
  copied: "Code copied",
  copyByHand: "We couldn't copy it. Touch and hold the code below to copy it yourself.",
  howToPay: "Then open your bank app, choose Pix and paste the code.",
  orScan: "or scan from another phone",
  qrCode: "Pix QR code",
  pixCode: "Pix code",
  demo: "Demo: the money is not real.",
  sandboxBank: "Pay at the sandbox bank",
  tryAgain: "Try again",
  toWallet: "Open my Wallet",
  errors: {
    notFound: {
      title: "We can't find this payment",
      detail: "The link may be incomplete. Open the order from your Wallet.",
    },
    tooOften: {
      title: "This page was opened too many times",
      detail: "It will load again by itself within a minute. A code that you copied still works.",
    },
    unavailable: {
      title: "We can't load the payment right now",
      detail:
        "We'll try again in a few seconds. A code that you copied works until the time is up.",
    },
  },
  notices: {
    waiting: { title: "Waiting for your payment", detail: "This page updates by itself." },
    offline: {
      title: "No connection",
      detail: "The code works until the time is up. We'll check again by ourselves.",
    },
    bankDown: {
      title: "We can't reach the bank right now",
      detail: "Your tickets are still held. We'll keep trying, and the Pix code will appear here.",
    },
    timeUp: {
      title: "Time is up",
      detail: "Don't pay this code now. If you already have, we're checking with the bank.",
    },
    wrongAmount: {
      title: "That Pix wasn't the right amount",
      detail:
        "It goes back to you in full, and this code can't be paid again. Open the order in your Wallet to order again.",
    },
  },
};

export type PageTexts = typeof en;

const ptBR: PageTexts = {
  title: "Pagar com Pix · Repasse",
  secure: "Página de pagamento segura",
  plain: "Página de pagamento",
  total: "Total a pagar",
  timeLeft: "Expira em",
  copy: "Copiar código Pix",
  copied: "Código copiado",
  copyByHand: "Não foi possível copiar. Toque e segure o código abaixo para copiá-lo.",
  howToPay: "Depois abra o app do seu banco, escolha Pix Copia e Cola e cole o código.",
  orScan: "ou escaneie com outro celular",
  qrCode: "QR code do Pix",
  pixCode: "Código Pix",
  demo: "Demonstração: o dinheiro não é real.",
  sandboxBank: "Pagar no banco de testes",
  tryAgain: "Tentar de novo",
  toWallet: "Abrir minha Carteira",
  errors: {
    notFound: {
      title: "Não encontramos este pagamento",
      detail: "O link pode estar incompleto. Abra o pedido pela sua Carteira.",
    },
    tooOften: {
      title: "Esta página foi aberta vezes demais",
      detail: "Ela recarrega sozinha em até um minuto. O código que você copiou continua valendo.",
    },
    unavailable: {
      title: "Não conseguimos carregar o pagamento agora",
      detail:
        "Vamos tentar de novo em instantes. O código que você copiou vale até o tempo acabar.",
    },
  },
  notices: {
    waiting: { title: "Aguardando seu pagamento", detail: "Esta página se atualiza sozinha." },
    offline: {
      title: "Sem conexão",
      detail: "O código vale até o tempo acabar. Vamos verificar de novo automaticamente.",
    },
    bankDown: {
      title: "Não conseguimos falar com o banco agora",
      detail: "Seus ingressos seguem reservados. Vamos tentar de novo, e o código aparecerá aqui.",
    },
    timeUp: {
      title: "O tempo acabou",
      detail: "Não pague mais este código. Se você já pagou, estamos conferindo com o banco.",
    },
    wrongAmount: {
      title: "O valor desse Pix não confere",
      detail:
        "Ele volta inteiro para você, e este código não pode ser pago de novo. Abra o pedido na sua Carteira para pedir de novo.",
    },
  },
};

export const TEXTS: Record<Language, PageTexts> = { en, "pt-BR": ptBR };
