import { formatPlainAmount } from "@repasse/domain";
import { z } from "zod";

export const writeAmount = (cents: number) => formatPlainAmount(cents, "en");

/** Reais, as text or as a number, into cents. A fraction of a cent is refused, not rounded. */
export const amountInCents = z
  .union([z.string(), z.number().transform(String)])
  .pipe(z.string().regex(/^\d{1,10}(\.\d\d?0*)?$/))
  .transform((reais) => Math.round(Number(reais) * 100));
