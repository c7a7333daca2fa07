import type { Language } from "@repasse/domain";

// What only the mail says. Notices are worded in `domain`, since the app shows them too.

const en = {
  open: {
    ticket: "Open your ticket",
    sale: "Open the sale",
    event: "See the tickets",
    listings: "Open your listings",
    help: "Get help",
  },
  contactSupport: "Contact support",
  footer:
    "About your Repasse account. We never ask for your password or a code. Times are the venue's.",
  accountFooter: "About your Repasse account. We never ask for your password or a code.",
  alertFooter: "You asked Repasse for this alert. It comes at most once an hour.",
  stopAlert: "Stop this alert",
  reset_code: {
    title: "Choose a new password",
    body: "Use this code, or the link below, within an hour. If you didn't ask for it, ignore this message: your password stays as it is.",
    action: "Choose a new password",
  },
  confirm_email: {
    title: "Confirm your e-mail",
    body: "Confirm that this address is yours, so that news of your tickets reaches you and you can recover your password. If you have no Repasse account, ignore this message.",
    action: "Confirm my e-mail",
  },
  noReset: {
    title: "Support can get you back in",
    body: "This address was never confirmed, and its account has an order or a Pix key. To keep them safe, our team must check that it is yours. If you didn't ask, ignore this message.",
  },
  farewell: {
    title: "Your account was deleted",
    body: "We have erased your personal data. This is our last message.",
    mustClaim: (amount: string) =>
      `We still owe you ${amount}, which won't be sent by itself. To get it, give support the reference below and a Pix key.`,
    goingBack: (amount: string) =>
      `${amount} is going back to the account that paid. If it doesn't arrive, ask support.`,
    mayBeOwed: (amount: string) =>
      `You may yet be owed ${amount}, which you must claim from support.`,
    reference: "Keep this claim reference. It is the only way to show that the money is yours:",
  },
  operator: {
    digest: (count: number) => ({
      title: count === 1 ? "1 item waits for you" : `${count} items wait for you`,
      body: "Fans may be waiting for a ruling or for their money.",
    }),
    bank_unread: () => ({
      title: "The bank has gone unread for 10 minutes",
      body: "Payments may be going unrecorded. Run repasse check-bank.",
    }),
    audit_failed: (count: number) => ({
      title: "The audit failed",
      body: `It found ${count === 1 ? "1 problem" : `${count} problems`}. Run repasse operator audit.`,
    }),
    action: "Open the back office",
    footer: "You get this as an operator of Repasse.",
  },
};

const pt: typeof en = {
  open: {
    ticket: "Abrir seu ingresso",
    sale: "Abrir a venda",
    event: "Ver os ingressos",
    listings: "Abrir seus anúncios",
    help: "Pedir ajuda",
  },
  contactSupport: "Falar com o suporte",
  footer:
    "Sobre a sua conta no Repasse. Nunca pedimos sua senha nem códigos. Horários do local do show.",
  accountFooter: "Sobre a sua conta no Repasse. Nunca pedimos sua senha nem códigos.",
  alertFooter: "Você pediu este alerta ao Repasse. Ele chega no máximo uma vez por hora.",
  stopAlert: "Parar este alerta",
  reset_code: {
    title: "Escolha uma nova senha",
    body: "Use este código, ou o link abaixo, em até uma hora. Se você não pediu, ignore esta mensagem: sua senha continua a mesma.",
    action: "Escolher nova senha",
  },
  confirm_email: {
    title: "Confirme seu e-mail",
    body: "Confirme que este endereço é seu, para receber os avisos dos seus ingressos e poder recuperar sua senha. Se você não tem conta no Repasse, ignore esta mensagem.",
    action: "Confirmar meu e-mail",
  },
  noReset: {
    title: "O suporte ajuda você a entrar",
    body: "Este endereço nunca foi confirmado, e a conta tem um pedido ou uma chave Pix. Por segurança, nossa equipe precisa conferir que ela é sua. Se você não pediu, ignore esta mensagem.",
  },
  farewell: {
    title: "Sua conta foi excluída",
    body: "Apagamos seus dados pessoais. Esta é a nossa última mensagem.",
    mustClaim: (amount) =>
      `Ainda devemos ${amount} a você, e esse valor não será enviado sozinho. Para recebê-lo, informe ao suporte a referência abaixo e uma chave Pix.`,
    goingBack: (amount) =>
      `O valor de ${amount} está voltando para a conta que pagou. Se não chegar, fale com o suporte.`,
    mayBeOwed: (amount) => `Você ainda pode ter ${amount} a receber, que precisa pedir ao suporte.`,
    reference: "Guarde esta referência. É o único jeito de mostrar que o dinheiro é seu:",
  },
  operator: {
    digest: (count) => ({
      title: count === 1 ? "1 item espera por você" : `${count} itens esperam por você`,
      body: "Pode haver fãs esperando uma decisão ou o dinheiro.",
    }),
    bank_unread: () => ({
      title: "O banco não é lido há 10 minutos",
      body: "Pode haver pagamentos sem registro. Rode repasse check-bank.",
    }),
    audit_failed: (count) => ({
      title: "A auditoria falhou",
      body: `Ela encontrou ${count === 1 ? "1 problema" : `${count} problemas`}. Rode repasse operator audit.`,
    }),
    action: "Abrir o painel",
    footer: "Você recebe isto por ser da equipe do Repasse.",
  },
};

export const MAIL_TEXTS: Record<Language, typeof en> = { en, "pt-BR": pt };
