import pLimit, { type LimitFunction } from "p-limit";
import { DatabaseUnavailable, unwrap } from "../db/errors";

/** Holds of one listing wait for each other's lock, so more would only fill the pool. */
const AT_THE_DATABASE = 2;

interface Queue {
  limit: LimitFunction;
  holds: Map<Promise<unknown>, number>;
  /** Set when a hold found the listing out of reach. Those behind it give up at once. */
  outage?: DatabaseUnavailable;
}

/** By listing, the holds that this process has begun and not yet heard about, with their tickets. */
const queues = new Map<string, Queue>();

export function queueHold<Result>(listingId: string, qty: number, hold: () => Promise<Result>) {
  const queue: Queue = queues.get(listingId) ?? {
    limit: pLimit(AT_THE_DATABASE),
    holds: new Map(),
  };
  queues.set(listingId, queue);
  const outcome = queue.limit(async () => {
    if (queue.outage) throw queue.outage;
    return hold().catch((error: unknown) => {
      const cause = unwrap(error);
      if (cause instanceof DatabaseUnavailable) queue.outage = cause;
      throw error;
    });
  });
  queue.holds.set(outcome, qty);
  return outcome.finally(() => {
    queue.holds.delete(outcome);
    const isOver = queue.holds.size === 0 || queue.outage;
    if (isOver && queues.get(listingId) === queue) queues.delete(listingId);
  });
}

export function holdsUnderWay(listingId: string) {
  const holds = [...(queues.get(listingId)?.holds ?? [])];
  return {
    qty: holds.reduce((sum, [, qty]) => sum + qty, 0),
    /** Rejects if one of them fails, since the next would fail the same way. */
    finished: () => Promise.all(holds.map(([outcome]) => outcome)),
  };
}
