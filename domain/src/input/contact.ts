import { isValidMobilePhone } from "@brazilian-utils/brazilian-utils/is-valid-mobile-phone";
import { z } from "zod";
import { cleanCode } from "./text";

// After +55 or 0055 only a trunk 0 may come; without it, a 0 and a carrier's code may.
const MOBILE = /^(?:(?:\+|00)?550?|0(?:\d{2})?)?(\d{2}9\d{8})$/;

/** A Brazilian mobile number in E.164, or null. */
export function parseMobile(typed: string): string | null {
  const compact = cleanCode(typed).replace(/^tel:|[ ().-]/gi, "");
  const national = MOBILE.exec(compact)?.[1];
  return national && isValidMobilePhone(national) ? `+55${national}` : null;
}

/** Shows an E.164 mobile number as (11) 98765-4321. */
export const formatMobile = (e164: string) =>
  e164.replace(/^\+55(\d{2})(\d{5})(\d{4})$/, "($1) $2-$3");

const MAX_EMAIL_LENGTH = 254;

export function parseEmail(typed: string): string | null {
  const email = cleanCode(typed)
    .toLowerCase()
    .replace(/^mailto:|^[^<>@]*<(.*)>$/, "$1");
  return email.length <= MAX_EMAIL_LENGTH && z.regexes.email.test(email) ? email : null;
}

const HANDLE = /^@?([a-z0-9._]{1,30})$/;
const INSTAGRAM_HOST = /^(?:https?:\/\/)?(?:www\.|m\.)?instagram\.com(?=[/?#]|$)/;
const PROFILE_PATH = /^\/([^/?#]+)(?:\/profilecard)?\/?(?:[?#].*)?$/;
const NOT_PROFILES = ["p", "reel", "reels", "stories", "explore", "accounts", "direct", "tv"];

/** The handle in a handle, an @handle or a profile link, or null. */
export function parseInstagram(typed: string): string | null {
  const text = cleanCode(typed).toLowerCase();
  if (!INSTAGRAM_HOST.test(text)) return HANDLE.exec(text)?.[1] ?? null;
  const profile = PROFILE_PATH.exec(text.replace(INSTAGRAM_HOST, ""))?.[1] ?? "";
  return NOT_PROFILES.includes(profile) ? null : (HANDLE.exec(profile)?.[1] ?? null);
}
