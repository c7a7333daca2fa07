import { pickTexts } from "@/lib/language";

export const texts = pickTexts({
  en: {
    joined: "Joined",
    invited: "Invited",
    removal: (email: string) =>
      `${email} is signed out at once, and can't sign in again. Their name stays on what they did.`,
    log: "Who did what",
    whose: "Operator",
    inviteTitle: "Invite an operator",
    invite: "Invite",
    link: (name: string, until: string) =>
      `Give this link only to ${name}. It works once, until ${until}, and is not shown again.`,
  },
  "pt-BR": {
    joined: "Entrou em",
    invited: "Convidado",
    removal: (email) =>
      `${email} perde a sessão na hora e não entra mais. O nome continua no que a pessoa fez.`,
    log: "Quem fez o quê",
    whose: "Operador",
    inviteTitle: "Convidar um operador",
    invite: "Convidar",
    link: (name, until) =>
      `Entregue este link só a ${name}. Ele vale uma vez, até ${until}, e não aparece de novo.`,
  },
});
