import {
  errorMessage,
  fieldMessage,
  isFieldCode,
  refusalFrom,
  type FieldCodes,
} from "@repasse/domain";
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
  fieldCodes?: Record<string, string> | FieldCodes;
  fields?: Record<string, string>;
}

/** Messages by form path: `events[0].dates[1].label` under `events[0]` is `dates.1.label`. */
function byFormPath({ fieldCodes = {}, fields = {} }: FieldProblems, root: string) {
  const worded = Object.keys({ ...fields, ...fieldCodes }).map((field) => {
    const code = fieldCodes[field] ?? "invalid";
    const translated = fieldMessage(isFieldCode(code) ? code : "invalid", language);
    // The server's own sentence says more than "invalid", but only in English.
    const prefersSentence = language === "en" || code === "invalid";
    const path = field.startsWith(root) ? field.slice(root.length) : field;
    const formPath = path.replace(/\[(\d+)\]/g, ".$1").replace(/^\./, "");
    return [formPath, (prefersSentence && fields[field]) || translated] as const;
  });
  return Object.fromEntries(worded);
}

export const refusedFields = (error: unknown, root = "") =>
  error instanceof Refused ? byFormPath(error.body, root) : {};

/** Checks a body with the server's own schema. */
export function checkFields(schema: z.ZodType, body: unknown, root = "") {
  const { error } = schema.safeParse(body);
  return error ? byFormPath(refusalFrom(error).details, root) : {};
}
