import { z } from "zod";
import type { Language } from "../language";
import { timestamp } from "../schemas/fields";
import { totalsSchema } from "./money";

/** What it means when each of the audit's checks fails. */
export const AUDIT_PROBLEMS = {
  stock: {
    en: "The listing's reserved, sold or refunded counts differ from its orders.",
    "pt-BR":
      "Os ingressos reservados, vendidos ou reembolsados do anúncio não batem com os pedidos.",
  },
  offers: {
    en: "The tickets that the map shows for this sector differ from its listings.",
    "pt-BR": "Os ingressos que o mapa mostra neste setor não batem com os anúncios.",
  },
  payment: {
    en: "The order's status or total differs from the Pix that paid it.",
    "pt-BR": "A situação ou o total do pedido não bate com o Pix que o pagou.",
  },
  transfer: {
    en: "This Pix lacks the payout or refund that its order calls for, or has a wrong one.",
    "pt-BR": "O repasse ou o reembolso que o pedido deste Pix exige está faltando ou está errado.",
  },
  refunded_twice: {
    en: "More of this Pix went back than came in, and the operator has not closed the case.",
    "pt-BR": "Voltou mais deste Pix do que entrou, e a pendência ainda não foi fechada.",
  },
  settlement: {
    en: "The transfer's status or amount differs from what the bank or the operator confirmed.",
    "pt-BR":
      "A situação ou o valor da transferência não bate com o que o banco ou o operador confirmou.",
  },
  movements: {
    en: "The movements on the books for this Pix differ from where its money stands.",
    "pt-BR": "Os lançamentos deste Pix não batem com a situação do dinheiro.",
  },
  daily_totals: {
    en: "This day's totals differ from its movements.",
    "pt-BR": "Os totais deste dia não batem com os lançamentos.",
  },
  deleted_account: {
    en: "A deleted account still has an open order, a listing, a pending payout or a session.",
    "pt-BR": "Uma conta excluída ainda tem pedido em aberto, anúncio, repasse pendente ou sessão.",
  },
  balance: {
    en: "What was received differs from refunded + paid out + fees + held − losses.",
    "pt-BR": "O recebido não bate com reembolsado + repassado + taxas + retido − perdas.",
  },
} satisfies Record<string, Record<Language, string>>;
export type BooksCheck = keyof typeof AUDIT_PROBLEMS;

export const isBooksCheck = (check: string): check is BooksCheck =>
  Object.hasOwn(AUDIT_PROBLEMS, check);

export const auditSchema = z.object({
  /** A `check` is one of the books', or `bank`. */
  problems: z.array(z.object({ check: z.string(), subject: z.string(), message: z.string() })),
  /** The bank's list has been read up to here. */
  reconciledUntil: timestamp,
  /** Since when no refund or payout is sent. */
  pausedAt: timestamp.nullable(),
  totals: totalsSchema,
});
export type Audit = z.infer<typeof auditSchema>;
