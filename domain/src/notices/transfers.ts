import type { Language } from "../language";
import type { TransferNews } from "../rules/notice-kinds";
import type { NoticeFacts } from "./facts";

/** `money` names the transfer and its amount, as the subject of a sentence. */
type Wording = Record<TransferNews, (money: string, facts: NoticeFacts) => [string, string]>;

const WORDING: Record<Language, Wording> = {
  en: {
    sent: (money) => [`${money} was sent`, "Look for it at your bank."],
    refused: (money) => [`${money} was refused`, "Check your Pix key. We will try again."],
    failed: (money) => [`${money} couldn't be sent`, "Check your Pix key and save it again."],
    came_back: (money) => [`${money} came back to us`, "Check your Pix key and save it again."],
    held: (money) => [`${money} is on hold`, "See why, and what happens next."],
    waits_for_key: (money) => [`${money} needs a Pix key`, "Add yours, and we will send it."],
    waits_for_new_key: (money) => [
      `${money} waits a little`,
      "For your safety, a new Pix key gets no money until 24 h after a password reset.",
    ],
    waits_for_show: (money, { claimUntil }) => [
      `${money} waits for the show`,
      `We send it on ${claimUntil}, if no claim is open.`,
    ],
  },
  "pt-BR": {
    sent: (money) => [`${money} foi enviado`, "Confira no seu banco."],
    refused: (money) => [`${money} foi recusado`, "Confira sua chave Pix. Vamos tentar de novo."],
    failed: (money) => [`${money} não pôde ser enviado`, "Confira sua chave Pix e salve de novo."],
    came_back: (money) => [`${money} voltou para nós`, "Confira sua chave Pix e salve de novo."],
    held: (money) => [`${money} está retido`, "Veja o motivo e o que acontece agora."],
    waits_for_key: (money) => [`${money} precisa de uma chave Pix`, "Cadastre a sua para receber."],
    waits_for_new_key: (money) => [
      `${money} vai esperar um pouco`,
      "Por segurança, uma chave Pix nova só recebe 24 h depois de uma redefinição de senha.",
    ],
    waits_for_show: (money, { claimUntil }) => [
      `${money} espera o show`,
      `Enviamos em ${claimUntil}, se não houver reclamação aberta.`,
    ],
  },
};

const NAMES = {
  en: { payout: "Your payout of", refund: "Your refund of" },
  "pt-BR": { payout: "Seu pagamento de", refund: "Seu reembolso de" },
};

/** The wording of each payout and refund notice, by its kind. */
export const transferNoticesIn = (language: Language) =>
  Object.fromEntries(
    Object.entries(NAMES[language]).flatMap(([transfer, name]) =>
      Object.entries(WORDING[language]).map(([news, word]) => [
        `${transfer}_${news}`,
        (facts: NoticeFacts) => word(`${name} ${facts.amount}`, facts),
      ]),
    ),
  );
