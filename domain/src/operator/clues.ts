import { parseEmail, parseInstagram, parseMobile } from "../input/contact";
import { cleanCode } from "../input/text";

/** What a search may be about. One text is often several things at once, such as a name and a handle. */
export interface Clues {
  emails: string[];
  phones: string[];
  handles: string[];
  /** Of an order, user, listing or transfer. A txid is its order's id. */
  ids: string[];
  /** The last 8 characters of an order's id, as screens show it. */
  shortIds: string[];
  /** In upper case. */
  endToEndIds: string[];
  claimReferences: string[];
  paymentTokens: string[];
  eventIds: string[];
  /** Without accents, in lower case. Each begins a word of a name. */
  nameWords: string[];
}

const MAX_NAME_WORDS = 6;

const PATTERNS = {
  email: /[\w.+'-]+@[a-z\d.-]+[a-z]/gi,
  phone: /(?<![\w-])\+?\(?\d[\d ().-]{8,20}\d(?!\w)/g,
  handle: /(?<!\S)(?:@[\w.]*\w|\S*instagram\.com\/\S+)/gi,
  id: /(?<![a-z\d])[a-f\d]{8}(?:-?[a-f\d]{4}){3}-?[a-f\d]{12}(?![a-z\d])/gi,
  shortId: /(?<![\w-])[a-f\d]{8}(?![\w-])/gi,
  endToEndId: /(?<![a-z\d])[a-z\d]{32}(?![a-z\d])/gi,
  // A receipt may break it over lines, or write it in groups.
  brokenEndToEndId: /[ED]\d{20}[a-z\d]{11}/gi,
  claimReference: /(?<![\w-])[a-f\d]{4}(?:[ -]?[a-f\d]{4}){2}(?![\w-])/gi,
  paymentToken: /(?<=\/pay\/)[\w-]+/g,
  eventId: /(?<=\/e\/)[\w.-]*\w|^[a-z\d][\w.-]*$/gi,
};

const asUuid = (id: string) =>
  id
    .replaceAll("-", "")
    .toLowerCase()
    .replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");

function nameWordsIn(text: string) {
  const plain = text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
  const words = plain.match(/[\p{L}\p{N}]+/gu) ?? [];
  return /[@/]/.test(text) || words.length > MAX_NAME_WORDS ? [] : words;
}

/** Reads whatever a fan quotes: one value as it was typed, or a whole receipt or message. */
export function cluesIn(pasted: string): Clues {
  const text = cleanCode(pasted);
  const all = (pattern: RegExp, within = text): string[] => within.match(pattern) ?? [];
  const parsed = (pattern: RegExp, parse: (typed: string) => string | null) =>
    [text, ...all(pattern)].flatMap((typed) => parse(typed) ?? []);
  const unbroken = text.replace(/[ .-]/g, "");
  return {
    emails: parsed(PATTERNS.email, parseEmail),
    phones: parsed(PATTERNS.phone, parseMobile),
    handles: parsed(PATTERNS.handle, parseInstagram),
    ids: [...all(PATTERNS.id), ...all(PATTERNS.id, unbroken)].map(asUuid),
    shortIds: all(PATTERNS.shortId).map((id) => id.toLowerCase()),
    endToEndIds: [
      ...all(PATTERNS.endToEndId),
      ...all(PATTERNS.endToEndId, unbroken),
      ...all(PATTERNS.brokenEndToEndId, unbroken),
    ].map((id) => id.toUpperCase()),
    claimReferences: all(PATTERNS.claimReference).map((typed) =>
      typed.replace(/[ -]/g, "").toUpperCase(),
    ),
    paymentTokens: all(PATTERNS.paymentToken),
    eventIds: all(PATTERNS.eventId),
    nameWords: nameWordsIn(text),
  };
}
