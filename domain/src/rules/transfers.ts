import { HOUR, MINUTE, shift } from "./time";

const RETRY_DELAYS = [10 * MINUTE, HOUR, 6 * HOUR];

/** When to try again after the bank's nth refusal, or null once the tries are used up. */
export function nextTryAt(refusals: number, now: Date): Date | null {
  const delay = RETRY_DELAYS[refusals - 1];
  return delay === undefined ? null : shift(now, delay);
}

/** Why money that is owed is not on its way: it needs the recipient's Pix key, or the operator. */
export const TRANSFER_WAITS = ["key", "operator"] as const;
export type TransferWait = (typeof TRANSFER_WAITS)[number];
