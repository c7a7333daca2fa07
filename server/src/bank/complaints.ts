import { z } from "zod";
import type { Failure } from "./bank";

/** The bank's account of what it turned down. */
export interface Complaint {
  /** Its code, such as `saldo_insuficiente`. Free text is left out, since it may quote a key. */
  name: string | null;
  /** All of its words, to tell the cause by. Never logged. */
  words: string;
}

const text = z.string().optional().catch(undefined);

const sentences = (field: string) =>
  z.array(z.object({ [field]: text }).transform((item) => item[field])).catch([]);

/** RFC 7807, `{nome, mensagem}`, `{erros: [{mensagem}]}` and OAuth2's error, all in one. */
const complaintSchema = z.object({
  type: text,
  title: text,
  detail: text,
  violacoes: sentences("razao"),
  erros: sentences("mensagem"),
  nome: text,
  mensagem: text,
  error: text,
  error_description: text,
});

/** A quoted e-mail key may spell anything, "saldo" included. */
const withoutEmails = (words: string) =>
  words
    .split(" ")
    .filter((word) => !word.includes("@"))
    .join(" ");

/** Null when the body is no error of the bank's, such as a proxy's page. */
export function readComplaint(body: unknown): Complaint | null {
  const { data } = complaintSchema.safeParse(body);
  if (!data) return null;
  const words = withoutEmails(Object.values(data).flat().join(" "));
  if (!words.trim()) return null;
  const name = data.nome ?? data.error ?? data.type?.split("/").at(-1) ?? "";
  return { name: /^[A-Za-z_]{1,60}$/.test(name) ? name : null, words };
}

// The standard has one error type for every bad refund, and none for payouts, so only the words
// tell the causes apart. The first that matches wins: "prazo limite" is a deadline, not a limit.
const CAUSES = [
  ["exceeds", /(exced|ultrapass)\w*.{0,20}valor.d[oa].(pix|transa)|devolucao.?atingid/i],
  ["id_reused", /duplicad|j[aá].?(foi.)?(utilizad|usad|exist)/i],
  ["too_old", /janela de tempo|prazo|data.?limite|90 dias/i],
  ["balance", /saldo|insuficiente|insufficient.?(funds|balance)/i],
  ["limit", /limit/i],
  ["recipient", /favorecido|destinat[aá]rio/i],
  ["account", /pagador|autenticad|documento.?bloqueado|webhook|e?scop[eo]/i],
  ["recipient", /chave/i],
] as const;

type Cause = (typeof CAUSES)[number][0];

export const causeOf = (words: string): Cause | undefined =>
  CAUSES.find(([, pattern]) => pattern.test(words))?.[0];

const OPERATOR_CAUSES: Partial<Record<Cause, string>> = {
  balance: "the account's balance is too low",
  limit: "a limit on the account was reached",
  account: "the account is not set up to send this",
};

/** Says what the operator has to fix, if the words put the fault on their side. */
export function operatorsCause(words: string): string | undefined {
  const cause = causeOf(words);
  return cause && OPERATOR_CAUSES[cause];
}

/** Whose doing a failed transfer was, by the reason that the bank gives, if it gives any. */
export function failureFrom(motive = ""): Failure {
  const words = withoutEmails(motive);
  const toFix = operatorsCause(words);
  if (toFix) return { blame: "operator", reason: toFix };
  if (causeOf(words) === "recipient" || /conta.{0,30}recebedor/i.test(words)) {
    return { blame: "recipient", reason: "the recipient's key or account was refused" };
  }
  const reason = words ? "the bank gave a reason that we can't place" : "the bank gave no reason";
  return { blame: "unknown", reason };
}

export const saysNotFound = (words: string) =>
  /n[aã]o.?(foi.)?encontrad|inexistente|not.?found/i.test(words);
