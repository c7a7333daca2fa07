import type { Context } from "../context";
import type { Sweep } from "./sweep";

/**
 * A sweep whose claim is the work itself: `runBatch` takes some due rows, finishes them, and says
 * how many there were. It is called until there are none.
 */
export const inBatches = (
  name: string,
  pause: number,
  runBatch: (context: Context) => Promise<number>,
): Sweep<number> => ({
  name,
  pause,
  concurrency: 1,
  claim: (context) => runBatch(context).then((rows) => (rows > 0 ? [rows] : [])),
  handle: async () => {},
});
