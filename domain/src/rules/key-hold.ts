import { DAY, hasPassed, shift } from "./time";

/** Whoever took an account over by a reset must not be able to redirect its money at once. */
const KEY_HOLD_AFTER_RESET = DAY;

/** Until when a Pix key that is saved now gets no money, or null if it may be paid at once. */
export function keyHoldEnd(passwordResetAt: Date | null | undefined, now: Date): Date | null {
  const end = passwordResetAt && shift(passwordResetAt, KEY_HOLD_AFTER_RESET);
  return end && !hasPassed(end, now) ? end : null;
}
