import { performance } from "node:perf_hooks";
import { setTimeout } from "node:timers/promises";
import { SECOND } from "@repasse/domain";

const GLANCE = 25;
const BUSY = 0.7;
const RESTS_PER_WORK = 6;
const LONGEST_REST = 8 * SECOND;

/**
 * A message costs about as much to send as a purchase to make. So between two batches the sweep
 * pauses, and goes on pausing while requests keep the process busy, but never for good.
 */
export async function restIfBusy(workTime: number) {
  const until = performance.now() + Math.min(workTime * RESTS_PER_WORK, LONGEST_REST);
  for (let isBusy = true; isBusy && performance.now() < until;) {
    const before = performance.eventLoopUtilization();
    await setTimeout(GLANCE);
    isBusy = performance.eventLoopUtilization(before).utilization > BUSY;
  }
}
