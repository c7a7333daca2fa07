import type { MoveCause } from "@repasse/domain";
import type { SQL } from "drizzle-orm";
import pMap from "p-map";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { givingWay } from "../sweeps/give-way";
import { claimOrders, type Sweep } from "../sweeps/sweep";
import { moveIfAllowed } from "./move";

const ORDERS_PER_TRANSACTION = 100;
/** Few, which leaves most of the connections to requests. */
const TRANSACTIONS_AT_ONCE = 2;

export type BatchWork = (context: Context, tx: Tx, orderIds: string[]) => Promise<unknown>;

export const moveBy =
  (...causes: MoveCause[]): BatchWork =>
  (context, tx, orderIds) =>
    moveIfAllowed(context, tx, orderIds, causes);

/** A batch that fails is tried again in halves, so that one order can't hold back the others. */
async function runBatch(context: Context, orderIds: string[], work: BatchWork): Promise<void> {
  try {
    await context.database.transaction((tx) => work(context, tx, orderIds));
  } catch (error) {
    if (orderIds.length === 1) throw error;
    const middle = Math.ceil(orderIds.length / 2);
    await pMap(
      [orderIds.slice(0, middle), orderIds.slice(middle)],
      (half) => runBatch(context, half, work),
      { concurrency: 1, stopOnError: false },
    );
  }
}

/** Works through any number of orders, a batch to a transaction. */
export async function inBatches(context: Context, orders: { id: string }[], work: BatchWork) {
  const ids = orders.map(({ id }) => id);
  const batches = Array.from({ length: Math.ceil(ids.length / ORDERS_PER_TRANSACTION) }, (_, n) =>
    ids.slice(n * ORDERS_PER_TRANSACTION, (n + 1) * ORDERS_PER_TRANSACTION),
  );
  await pMap(batches, (batch) => givingWay(() => runBatch(context, batch, work)), {
    concurrency: TRANSACTIONS_AT_ONCE,
  });
}

/** A sweep whose every item is a batch of due orders, named `o` in `due`. */
export const orderSweep = (
  name: string,
  pause: number,
  due: (now: Date) => { join?: SQL; where: SQL; orderBy?: SQL },
  work: BatchWork,
): Sweep<string[]> => ({
  name,
  pause,
  concurrency: TRANSACTIONS_AT_ONCE,
  async claim(context) {
    const limit = ORDERS_PER_TRANSACTION;
    const batch = await claimOrders(context, { ...due(context.clock.now()), limit });
    return batch.length > 0 ? [batch] : [];
  },
  handle: (context, orderIds) => runBatch(context, orderIds, work),
});
