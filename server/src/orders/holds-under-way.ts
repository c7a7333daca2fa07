import pLimit, { type LimitFunction } from "p-limit";
import { DatabaseUnavailable, unwrap } from "../db/errors";

/** Holds of one listing wait for each other's lock, so more would only fill the pool. */
const AT_THE_DATABASE = 2;
const LOCK_TIMEOUT = "55P03";

interface Queue {
  limit: LimitFunction;
  /** Each hold's outcome, with its number of tickets. */
  holds: Map<Promise<unknown>, number>;
  /** Set when a hold timed out on the listing's lock. Those behind it give up at once. */
  timeout?: unknown;
}

/** By listing, the holds that this process has begun and not yet heard about. */
const queues = new Map<string, Queue>();

function isLockTimeout(error: unknown) {
  const failure = unwrap(error);
  return (
    failure instanceof DatabaseUnavailable &&
    (failure.cause as { code?: string } | undefined)?.code === LOCK_TIMEOUT
  );
}

export function queueHold<Result>(listingId: string, qty: number, hold: () => Promise<Result>) {
  const queue: Queue = queues.get(listingId) ?? {
    limit: pLimit(AT_THE_DATABASE),
    holds: new Map(),
  };
  queues.set(listingId, queue);
  const outcome = queue.limit(async () => {
    if (queue.timeout) throw queue.timeout;
    return hold().catch((error: unknown) => {
      if (isLockTimeout(error)) queue.timeout = error;
      throw error;
    });
  });
  queue.holds.set(outcome, qty);
  return outcome.finally(() => {
    queue.holds.delete(outcome);
    const isOver = queue.holds.size === 0 || queue.timeout;
    if (isOver && queues.get(listingId) === queue) queues.delete(listingId);
  });
}

export function holdsUnderWay(listingId: string) {
  const queue = queues.get(listingId);
  return {
    qty: [...(queue?.holds.values() ?? [])].reduce((sum, qty) => sum + qty, 0),
    async finished() {
      await Promise.allSettled(queue?.holds.keys() ?? []);
      if (queue?.timeout) throw queue.timeout;
    },
  };
}
