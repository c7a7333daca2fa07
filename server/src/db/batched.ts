import DataLoader from "dataloader";
import type { Db } from "./database";

const MAX_BATCH = 200;

/**
 * Turns the look-ups of one turn of the event loop into one query, since round trips are what
 * cost. Nothing is kept, and the query is sent after the last of them was asked: none is stale.
 */
export function batched<Key, Row>(
  readInOrder: (db: Db, keys: readonly Key[]) => Promise<(Row | undefined)[]>,
) {
  const loaders = new WeakMap<Db, DataLoader<Key, Row | undefined>>();
  return (db: Db, key: Key) => {
    const loader =
      loaders.get(db) ??
      new DataLoader((keys) => readInOrder(db, keys), {
        cache: false,
        maxBatchSize: MAX_BATCH,
        batchScheduleFn: setImmediate,
      });
    loaders.set(db, loader);
    return loader.load(key);
  };
}
