import { isValidCpf } from "@brazilian-utils/brazilian-utils/is-valid-cpf";
import type { FieldCode } from "../errors/codes";
import { parseEmail, parseMobile } from "./contact";
import { cleanCode } from "./text";

export const PIX_KEY_TYPES = ["cpf", "email", "phone", "random"] as const;
export type PixKeyType = (typeof PIX_KEY_TYPES)[number];

const MAX_EMAIL_KEY_LENGTH = 77;
const HEX_GROUPS = /^([\da-f]{8})(-?)([\da-f]{4})\2([\da-f]{4})\2([\da-f]{4})\2([\da-f]{12})$/;

function parseCpf(typed: string) {
  const digits = cleanCode(typed).replace(/[ ./-]/g, "");
  return /^\d{11}$/.test(digits) && isValidCpf(digits) ? digits : null;
}

function parseEmailKey(typed: string) {
  const email = parseEmail(typed);
  return email && email.length <= MAX_EMAIL_KEY_LENGTH ? email : null;
}

function parseRandomKey(typed: string) {
  const key = cleanCode(typed).replaceAll(" ", "").toLowerCase();
  return HEX_GROUPS.test(key) ? key.replace(HEX_GROUPS, "$1-$3-$4-$5-$6") : null;
}

/** Eleven digits can be both a CPF and a mobile number, so the type is never guessed. */
export const PIX_KEY_RULES: Record<
  PixKeyType,
  { parse: (typed: string) => string | null; problem: FieldCode }
> = {
  cpf: { parse: parseCpf, problem: "cpf_invalid" },
  email: { parse: parseEmailKey, problem: "pix_email_invalid" },
  phone: { parse: parseMobile, problem: "phone_invalid" },
  random: { parse: parseRandomKey, problem: "random_key_invalid" },
};
