// Direction marks and zero-width spaces ride along with text copied from contacts and chats.
// Joiners (U+200C, U+200D) stay, since emoji and some scripts need them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// Control characters, line breaks and tabs aside, and halves of surrogate pairs.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

/** Free text that may have several lines. */
export const cleanText = (typed: string) =>
  typed.replace(INVISIBLE, "").replace(UNPRINTABLE, "").normalize("NFC").trim();

export const cleanLine = (typed: string) => cleanText(typed).replace(/\s+/g, " ");

/** A phone, key, address or amount: no joiners, and plain forms of digits and hyphens. */
export const cleanCode = (typed: string) =>
  cleanLine(typed.replace(/[\u200c\u200d]/g, ""))
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize("NFKC"))
    .replace(/[\u2010-\u2015\u2212]/g, "-");
