import { cleanCode } from "./text";

const LINK = /:\/\/|\bwww\.|[a-z0-9]\.(?:com|net|org|br|me|io|app|ly|gg|co|link|site|shop|ee)\b/;
const EMAIL_OR_HANDLE = /@\s?[\w.]|\b(?:whats(?:app)?|wpp|zap|insta(?:gram)?|telegram)\b/;
/** A mobile number, with or without its area code. A run of seats is far shorter. */
const PHONE =
  /(?<!\d)(?:\d{10,13}|(?:\d\d[ ).-]*)?9[ .-]?\d{4}[ .-]?\d{4}|\d\d\)? ?9(?:[ .-]\d){8})(?!\d)|\(\d\d\) ?\d{4}/;

/** Whether a text has a link, handle, e-mail or phone number, by which a deal could leave Repasse. */
export function hasContactDetails(typed: string): boolean {
  const text = cleanCode(typed).toLowerCase();
  return [LINK, EMAIL_OR_HANDLE, PHONE].some((pattern) => pattern.test(text));
}
