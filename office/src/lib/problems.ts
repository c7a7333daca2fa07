import { errorMessage, fieldMessage, isFieldCode, refusalFrom } from "@repasse/domain";
import type { z } from "zod";
import { Refused } from "./api";
import { language, pickTexts } from "./language";

const noAnswer = pickTexts({
  en: "The server did not answer. Check the connection, and try again.",
  "pt-BR": "O servidor não respondeu. Confira a conexão e tente de novo.",
});

export const describeError = (error: unknown) =>
  error instanceof Refused ? errorMessage(error.body.code, language) : noAnswer;

interface FieldProblems {
  fieldCodes?: Record<string, string>;
  fields?: Record<string, string>;
}

/** A form's record, as a refusal names it. */
const RECORD = /^(?:show|venue|(?:events|venues)\[0\])\./;

/** Messages by form path: `events[0].dates[1].label` becomes `dates.1.label`. */
function byFormPath({ fieldCodes = {}, fields = {} }: FieldProblems, fallback: string) {
  const worded = Object.keys({ ...fields, ...fieldCodes }).map((field) => {
    const code = fieldCodes[field] ?? "";
    // The server's own sentence may say more than its code, but only in English.
    const sentence = language === "en" && fields[field];
    const message = sentence || (isFieldCode(code) ? fieldMessage(code, language) : fallback);
    return [field.replace(RECORD, "").replace(/\[(\d+)\]/g, ".$1"), message] as const;
  });
  return Object.fromEntries(worded);
}

export const refusedFields = (error: unknown) =>
  error instanceof Refused ? byFormPath(error.body, describeError(error)) : {};

/** Checks a body with the server's own schema. */
export function checkFields(schema: z.ZodType, body: unknown) {
  const { error } = schema.safeParse(body);
  return error ? byFormPath(refusalFrom(error).details, fieldMessage("invalid", language)) : {};
}
