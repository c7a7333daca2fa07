import { performance } from "node:perf_hooks";
import { setImmediate, setTimeout } from "node:timers/promises";

const SATURATED = 0.9;
const LONGEST_REST = 100;

/**
 * Runs background work, then gives requests a turn, since the embedded database never waits for
 * I/O. In a saturated process, that turn is as long as the work took.
 */
export async function givingWay(work: () => Promise<void>): Promise<void> {
  const before = performance.eventLoopUtilization();
  try {
    await work();
  } finally {
    const { utilization, active } = performance.eventLoopUtilization(before);
    await (utilization > SATURATED ? setTimeout(Math.min(active, LONGEST_REST)) : setImmediate());
  }
}
