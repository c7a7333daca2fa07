import { z } from "zod";
import type { FieldCode } from "../errors/codes";
import { parseEmail, parseInstagram, parseMobile } from "../input/contact";
import { parsePrice } from "../input/price";
import { cleanLine, cleanText } from "../input/text";
import { MAX_QUANTITY } from "../rules/listings";
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from "../rules/money";

// Every message here is a field code, so that the app can word it in the user's language.

/** Says "required" for a missing value, and `code` for any other fault. */
export const problem = (code: FieldCode) => ({
  error: ({ input }: { input?: unknown }): FieldCode => (input == null ? "required" : code),
});

export function reject(context: z.RefinementCtx, code: FieldCode, path?: string[]): never {
  context.addIssue({ code: "custom", message: code, path });
  return z.NEVER;
}

/** Text as typed, before it is cleaned. */
export const typedText = (maxLength = 320) =>
  z.string(problem("invalid")).max(maxLength, "too_long");

const parsedBy = (parse: (typed: string) => string | null, code: FieldCode) =>
  typedText().transform(
    (typed, context) => parse(typed) ?? reject(context, cleanLine(typed) ? code : "required"),
  );

export const requiredLine = (maxLength: number) =>
  typedText(maxLength).transform(
    (typed, context) => cleanLine(typed) || reject(context, "required"),
  );

export const requiredText = (maxLength: number) =>
  typedText(maxLength).transform(
    (typed, context) => cleanText(typed) || reject(context, "required"),
  );

export const optionalText = (maxLength: number) =>
  typedText(maxLength)
    .nullish()
    .transform((typed) => cleanText(typed ?? "") || null);

export const emailField = parsedBy(parseEmail, "email_invalid");
export const phoneField = parsedBy(parseMobile, "phone_invalid");

/** An empty handle is no handle. */
export const instagramField = typedText()
  .nullable()
  .transform((typed, context) =>
    typed && cleanLine(typed)
      ? (parseInstagram(typed) ?? reject(context, "instagram_invalid"))
      : null,
  );

// Keyboards differ in how they compose accents, and the same password must work on all of them.
const composed = (password: string) => password.normalize("NFC");

export const newPasswordField = typedText(1024)
  .transform(composed)
  .refine(
    (password) => [...password].length >= 8 && [...password].length <= 128,
    "password_length",
  );

export const givenPasswordField = typedText(1024).min(1, "required").transform(composed);

export const quantityField = z
  .int(problem("quantity_range"))
  .min(1, "quantity_range")
  .max(MAX_QUANTITY, "quantity_range");

export const ticketTypeField = requiredLine(60);

/** In a query string, `?sectorId=` means no filter. */
export const filter = <Value extends z.ZodType<string, string>>(value: Value) =>
  z
    .string(problem("invalid"))
    .transform((text) => text || undefined)
    .pipe(value.optional())
    .optional();

export const minQuantityFilter = z
  .union([z.number(), z.string()], problem("quantity_range"))
  .transform((typed) => (typed === "" ? 1 : Number(typed)))
  .pipe(quantityField)
  .default(1);

export const priceCentsField = z
  .int(problem("price_range"))
  .min(MIN_PRICE_CENTS, "price_range")
  .max(MAX_PRICE_CENTS, "price_range");

/** A price as a person types it, in cents. */
export const typedPriceField = typedText()
  .transform((typed, context) => {
    const cents = cleanLine(typed) ? parsePrice(typed) : "required";
    return typeof cents === "number" ? cents : reject(context, cents);
  })
  .pipe(priceCentsField);

/** The id of a user, listing, order or transfer. */
export const recordId = z.guid(problem("unknown_choice")).toLowerCase();

/** The id that the operator gave a venue, sector, event, date or FAQ entry. */
export const CATALOGUE_ID = /^[A-Za-z0-9][\w.-]{0,63}$/;
export const catalogueId = z
  .string(problem("unknown_choice"))
  .regex(CATALOGUE_ID, "unknown_choice");

export const timestamp = z.iso.datetime();
export const cents = z.int();
