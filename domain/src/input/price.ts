import { cleanCode } from "./text";

const PLAIN = /^(\d+)(?:[.,](\d{0,2}))?$/;
const GROUPED = /^([1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d{0,2}))?$/;
// To a Brazilian "1,500" is one and a half; to an English reader, fifteen hundred.
const COMMA_GROUPED = /^\d{1,3}(?:,\d{3})+(?:\.\d{1,2})?$/;

/** The cents in a typed price, or why it can't be read. The price limits are not applied. */
export function parsePrice(typed: string): number | "price_ambiguous" | "price_invalid" {
  const amount = cleanCode(typed).replace(/^r\$ ?| ?reais$/gi, "");
  const [, whole, fraction = ""] = PLAIN.exec(amount) ?? GROUPED.exec(amount) ?? [];
  if (whole === undefined) return COMMA_GROUPED.test(amount) ? "price_ambiguous" : "price_invalid";
  return Number(whole.replace(/\D/g, "")) * 100 + Number(fraction.padEnd(2, "0"));
}
