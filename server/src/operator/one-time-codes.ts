import { SECOND } from "@repasse/domain";
import { Secret, TOTP } from "otpauth";

// RFC 6238 with its defaults, which every authenticator app knows. Codes follow the real time and
// not `context.clock`, since the app that shows them can't follow the demo's clock.
export const CODE_PERIOD = 30 * SECOND;

export const newCodeSecret = () => new Secret().base32;

export const codesOf = (secret: string, email = "") =>
  new TOTP({ issuer: "Repasse", label: email, secret });

/** The 30-second step that a code belongs to, if that is this step or a neighbour. */
export function stepOf(secret: string, code: string): number | null {
  const timestamp = Date.now();
  const codes = codesOf(secret);
  const drift = codes.validate({ token: code, timestamp, window: 1 });
  return drift === null ? null : codes.counter({ timestamp }) + drift;
}
