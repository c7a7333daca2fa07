import { cleanCode } from "./text";

const LINK =
  /:\/\/|\bwww\.|\w\.[a-z]{2,}\/|\w\.(?:com|net|org|br|me|io|app|ly|gg|co|link|site|shop|ee|xyz|info|store|online)(?![\wà-ú])/;
const EMAIL_OR_HANDLE = /@\s?[\w.]|\b(?:whats(?:app)?|wpp|zap|insta(?:gram)?|telegram)\b/;

// Each of these is a shape that a list of seats doesn't take.
const PHONES = [
  /\d{9}/,
  /(?<!\d)9[ .-]?\d{4}[ .-]?\d{4}(?!\d)/,
  /(?<!\d)\d\d9\d{4}[ .-]\d{4}(?!\d)/,
  /(?<![\d-])(?:\(\d\d\) ?|\d\d )([2-5]\d)\d\d-(?!\1)\d{4}(?![\d-])/,
  /(?<!\d)(?:\d[ .-]){2}9(?:[ .-]\d){8}(?!\d)/,
];

/** Whether a text has a link, handle, e-mail or phone number, by which a deal could leave Repasse. */
export function hasContactDetails(typed: string): boolean {
  const text = cleanCode(typed).toLowerCase();
  return [LINK, EMAIL_OR_HANDLE, ...PHONES].some((pattern) => pattern.test(text));
}
