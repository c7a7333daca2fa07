import { errorMessage, fieldMessage, Refusal, type FieldCode } from "@repasse/domain";
import { Unreachable } from "@/lib/api/api";
import { currentLanguage, defineTexts } from "./language";

const unreachable = defineTexts({
  en: "We couldn't reach Repasse. Check your connection and try again.",
  "pt-BR": "Não conseguimos falar com o Repasse. Confira sua conexão e tente de novo.",
});

export function errorText(error: unknown): string {
  if (error instanceof Unreachable) return unreachable();
  return errorMessage(error instanceof Refusal ? error.code : "internal_error", currentLanguage());
}

export const fieldText = (code: FieldCode) => fieldMessage(code, currentLanguage());
