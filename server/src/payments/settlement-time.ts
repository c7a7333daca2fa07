import { HOUR, MINUTE, shift } from "@repasse/domain";

/** How far the bank's clock may be from ours. */
const CLOCK_TOLERANCE = 5 * MINUTE;
const BRASILIA_BEHIND_UTC = 3 * HOUR;

/**
 * No Pix settles before its order exists. One dated so was most likely given in Brasília's time
 * and marked as UTC. Failing that, it counts from now, when we first saw it.
 */
export function trueSettlementTime(reported: Date, orderedAt: Date, now: Date): Date {
  const earliest = shift(orderedAt, -CLOCK_TOLERANCE);
  const likely = [reported, shift(reported, BRASILIA_BEHIND_UTC)].find((time) => time >= earliest);
  if (!likely || likely > now) return now;
  return likely < orderedAt ? orderedAt : likely;
}
