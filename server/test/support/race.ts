import { setTimeout } from "node:timers/promises";

const HEAD_STARTS = [0, 2, -2, 6, -6, 15, -15, 1, -1, 4, -4, 40, -40];

/** Starts two calls together, giving each in turn a head start that varies with the round. */
export function race(round: number, first, second) {
  const lead = HEAD_STARTS[round % HEAD_STARTS.length];
  return Promise.all([
    setTimeout(Math.max(0, -lead)).then(first),
    setTimeout(Math.max(0, lead)).then(second),
  ]);
}
