import { setImmediate, setTimeout } from "node:timers/promises";
import DataLoader from "dataloader";

const MAX_GROUP_SIZE = 32;
/** A group that is slower than this is waiting for a lock, and the next one goes ahead. */
const LONGEST_WAIT = 100;

interface Job<Owner, Item, Result> {
  /** Items with one key never share a group. */
  keyOf(item: Item): string;
  /** One transaction, which is safe to repeat. It returns a result for each item, in order. */
  run(owner: Owner, items: Item[]): Promise<Result[]>;
}

function groupingFor<Owner, Item, Result>(owner: Owner, { keyOf, run }: Job<Owner, Item, Result>) {
  let lastGroup: Promise<unknown> | undefined;
  const alone = async (item: Item) => (await run(owner, [item]))[0] as Result;

  function runGroup(items: readonly Item[]) {
    const members = [...new Map(items.map((item) => [keyOf(item), item])).values()];
    const results = run(owner, members);
    const ended = results
      .catch(() => {})
      .finally(() => lastGroup === ended && (lastGroup = undefined));
    lastGroup = ended;

    return items.map((item) => {
      const place = members.indexOf(item);
      if (place < 0) return ended.then(() => alone(item));
      const own = results.then((all) => all[place] as Result);
      return members.length > 1 ? own.catch(() => alone(item)) : own;
    });
  }

  async function nextTurn() {
    if (lastGroup) await Promise.race([lastGroup, setTimeout(LONGEST_WAIT)]);
    await setImmediate();
  }

  return new DataLoader<Item, Promise<Result>>(async (items) => runGroup(items), {
    cache: false,
    maxBatchSize: MAX_GROUP_SIZE,
    batchScheduleFn: (dispatch) => void nextTurn().then(dispatch),
  });
}

/**
 * Lets the writes that arrive while one transaction runs share the next, with its locks and its
 * commit. If a group fails, each of its items is tried alone, so that one can't fail the others.
 */
export function grouped<Owner extends object, Item, Result>(job: Job<Owner, Item, Result>) {
  const groupings = new WeakMap<Owner, DataLoader<Item, Promise<Result>>>();
  return async (owner: Owner, item: Item): Promise<Result> => {
    const grouping = groupings.get(owner) ?? groupingFor(owner, job);
    groupings.set(owner, grouping);
    return grouping.load(item);
  };
}
