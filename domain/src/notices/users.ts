import type { Language } from "../language";
import type { UserNoticeKind } from "../rules/notice-kinds";
import type { NoticeWording } from "./facts";

const NOT_YOU = {
  en: "If this wasn't you, contact support now.",
  "pt-BR": "Se não foi você, fale com o suporte agora.",
};

/** The address that the account had is told this too. */
export const EMAIL_CHANGED: Record<Language, [title: string, body: string]> = {
  en: ["Your account's e-mail was changed", NOT_YOU.en],
  "pt-BR": ["O e-mail da sua conta foi alterado", NOT_YOU["pt-BR"]],
};

export const USER_NOTICES: Record<Language, NoticeWording<UserNoticeKind | "tickets_on_offer">> = {
  en: {
    listing_removed: () => [
      "Our team removed one of your listings",
      "Contact support if you think this is a mistake.",
    ],
    listing_date_moved: ({ starts, venue }) => [
      "A show that you listed has moved",
      `${starts ? `It is now on ${starts},` : "It is now"} at ${venue}. Check that your tickets still hold.`,
    ],
    listing_date_cancelled: () => [
      "A show that you listed was cancelled",
      "Your listings for it are off sale. Ask the issuer for your refund.",
    ],
    account_suspended: () => [
      "Your account was suspended",
      "You can't buy or sell, and your payouts are on hold. Contact support.",
    ],
    account_restored: () => ["Your suspension has ended", "You can buy and sell again."],
    password_changed: () => ["Your password was changed", NOT_YOU.en],
    email_changed: () => EMAIL_CHANGED.en,
    pix_key_changed: () => ["A Pix key was saved on your account", NOT_YOU.en],
    tickets_on_offer: ({ amount, starts }) => [
      `Tickets are on offer from ${amount}`,
      `They are for ${starts}. The price is before the fee, and an alert doesn't hold them for you.`,
    ],
  },
  "pt-BR": {
    listing_removed: () => [
      "Nossa equipe removeu um anúncio seu",
      "Fale com o suporte se achar que foi um engano.",
    ],
    listing_date_moved: ({ starts, venue }) => [
      "Um show que você anunciou mudou",
      `${starts ? `Data: ${starts}. ` : ""}Local: ${venue}. Confira se seus ingressos ainda valem.`,
    ],
    listing_date_cancelled: () => [
      "Um show que você anunciou foi cancelado",
      "Seus anúncios para ele saíram de venda. Peça o reembolso a quem emitiu os ingressos.",
    ],
    account_suspended: () => [
      "Sua conta foi suspensa",
      "Você não pode comprar nem vender, e seus pagamentos estão retidos. Fale com o suporte.",
    ],
    account_restored: () => ["Sua suspensão terminou", "Você já pode comprar e vender de novo."],
    password_changed: () => ["Sua senha foi alterada", NOT_YOU["pt-BR"]],
    email_changed: () => EMAIL_CHANGED["pt-BR"],
    pix_key_changed: () => ["Uma chave Pix foi salva na sua conta", NOT_YOU["pt-BR"]],
    tickets_on_offer: ({ amount, starts }) => [
      `Há ingressos a partir de ${amount}`,
      `São para ${starts}. O preço é sem a taxa, e o alerta não reserva ingressos para você.`,
    ],
  },
};
