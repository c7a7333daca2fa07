import { z } from "zod";
import { cleanText } from "../input/text";
import { LANGUAGES } from "../language";
import { emailField, problem, requiredLine, typedText } from "./fields";

export const LEGAL_PAGE_IDS = ["terms", "privacy"] as const;
export type LegalPageId = (typeof LEGAL_PAGE_IDS)[number];

export const MAX_LEGAL_PAGE_LENGTH = 100_000;

/** Who runs the marketplace. */
export const companySchema = z.object({
  name: requiredLine(200),
  taxId: requiredLine(40),
  address: requiredLine(300),
  email: emailField,
});
export type Company = z.output<typeof companySchema>;

/** A line that starts with "# " is a heading. An empty text brings back the product's own page. */
export const legalPageSchema = z.object({
  id: z.enum(LEGAL_PAGE_IDS, problem("unknown_choice")),
  language: z.enum(LANGUAGES, problem("unknown_choice")),
  text: typedText(MAX_LEGAL_PAGE_LENGTH).transform(cleanText),
});
export type LegalPage = z.output<typeof legalPageSchema>;

export const legalSchema = z.object({
  /** Null until the operator gives their details. */
  operator: z
    .object({ name: z.string(), taxId: z.string(), address: z.string(), email: z.string() })
    .nullable(),
  terms: z.string(),
  privacy: z.string(),
});
export type Legal = z.infer<typeof legalSchema>;
