import type { MoveCause } from "./moves";
import { DAY, hasPassed, HOUR, shift, timeBetween, type Instant } from "./time";

export const MAX_OPEN_HOLDS = 3;
/** On sale or paused, on dates still open, for a seller who is not trusted. */
export const MAX_OPEN_LISTINGS = 300;

export const ABANDONED_HOLDS_WINDOW = DAY;
export const HOLD_COOLDOWN = HOUR;
export const ABANDONED_HOLDS_BEFORE_COOLDOWN = 5;

/** An event with this many abandoned holds in the window, and this share of all, is reported. */
export const ABANDONED_HOLDS_TO_REPORT = 20;
export const ABANDONED_SHARE_TO_REPORT = 0.75;

export const abandonsHold = (cause: MoveCause) =>
  cause === "hold_lapsed" || cause === "hold_given_up";

/** Until when a buyer must wait, given their abandoned holds on one event, latest first. */
export function cooldownEnd(abandonedAt: readonly Instant[], now: Date): Date | null {
  const [latest] = abandonedAt;
  const earliest = abandonedAt[ABANDONED_HOLDS_BEFORE_COOLDOWN - 1];
  if (!latest || !earliest || timeBetween(earliest, latest) > ABANDONED_HOLDS_WINDOW) return null;
  const end = shift(latest, HOLD_COOLDOWN);
  return hasPassed(end, now) ? null : end;
}
