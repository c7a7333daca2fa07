import { found } from "@repasse/domain";
import pLimit from "p-limit";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { grouped } from "../db/grouped";
import { lockTransfersOf, type TransferRow } from "../ledger/rows";
import { lockOrder, type LockedOrder } from "../orders/lock";

export interface Locked {
  tx: Tx;
  /** All the order's transfers, as they were when locked. */
  rows: TransferRow[];
  now: Date;
}

export interface LockedWithOrder extends Locked {
  order: LockedOrder;
}

type Work<Result> = (locked: Locked, transfer: TransferRow) => Promise<Result>;

export const rowOf = ({ rows }: Locked, transferId: string) =>
  found(rows.find(({ id }) => id === transferId));

/** For work that leaves the order's status alone. It keeps no buyer of the listing waiting. */
export const withTransferLocked = <Result>(
  { database, clock }: Context,
  { id, orderId }: TransferRow,
  work: Work<Result>,
) =>
  database.transaction(async (tx) => {
    const locked = { tx, rows: await lockTransfersOf(tx, orderId), now: clock.now() };
    return work(locked, rowOf(locked, id));
  });

/** Work on an order with no other transfer touches that order alone, so it can run side by side. */
const workInGroup = grouped<Context, { claimed: TransferRow; work: Work<unknown> }, unknown>({
  keyOf: ({ claimed }) => claimed.orderId,
  run: ({ database, clock }, jobs) =>
    database.transaction(async (tx) => {
      const all = await lockTransfersOf(tx, ...jobs.map(({ claimed }) => claimed.orderId));
      const now = clock.now();
      const inTurn = pLimit(1);
      const results = jobs.map(async ({ claimed, work }) => {
        const locked = { tx, now, rows: all.filter(({ orderId }) => orderId === claimed.orderId) };
        const start = () => work(locked, rowOf(locked, claimed.id));
        return locked.rows.length > 1 ? inTurn(start) : start();
      });
      // None may outlive the transaction, even if one fails.
      await Promise.allSettled(results);
      return Promise.all(results);
    }),
});

/**
 * As `withTransferLocked`, for the two steps that every transfer takes. A cancelled show's refunds
 * come by the thousand, so those that are ready at once share a transaction.
 */
export const withUsualStepLocked = <Result>(
  context: Context,
  claimed: TransferRow,
  work: Work<Result>,
) =>
  claimed.route === "return"
    ? (workInGroup(context, { claimed, work }) as Promise<Result>)
    : withTransferLocked(context, claimed, work);

/** For work that may also move the order. */
export const withOrderLocked = <Result>(
  { database, clock }: Context,
  orderId: string,
  work: (locked: LockedWithOrder) => Promise<Result>,
) =>
  database.transaction(async (tx) => {
    const order = found(await lockOrder(tx, orderId));
    return work({ tx, order, rows: await lockTransfersOf(tx, orderId), now: clock.now() });
  });
