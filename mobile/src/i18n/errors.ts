import { errorMessage, fieldMessage, Refusal, type FieldCode } from "@repasse/domain/core";
import { Unreachable } from "@/lib/api/api";
import { currentLanguage, defineTexts } from "./language";

const texts = defineTexts({
  en: {
    unreachable: "We couldn't reach Repasse. Check your connection and try again.",
    lockedOut: (minutes: number) => `Too many tries. Try again in ${minutes} min.`,
    tooLong: (limit: number) => `Use up to ${limit} characters.`,
  },
  "pt-BR": {
    unreachable: "Não conseguimos falar com o Repasse. Confira sua conexão e tente de novo.",
    lockedOut: (minutes) => `Muitas tentativas. Tente de novo em ${minutes} min.`,
    tooLong: (limit) => `Use até ${limit} caracteres.`,
  },
});

const SHORT_WAIT_SECONDS = 20;

export function errorText(error: unknown): string {
  if (error instanceof Unreachable) return texts().unreachable;
  if (!(error instanceof Refusal)) return errorMessage("internal_error", currentLanguage());
  const seconds = error.details.retryAfterSeconds ?? 0;
  return error.code === "too_many_requests" && seconds > SHORT_WAIT_SECONDS
    ? texts().lockedOut(Math.ceil(seconds / 60))
    : errorMessage(error.code, currentLanguage());
}

export const fieldText = (code: FieldCode, limit?: number) =>
  code === "too_long" && limit ? texts().tooLong(limit) : fieldMessage(code, currentLanguage());
