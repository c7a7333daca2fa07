import { found } from "@repasse/domain";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { lockTransfersOf, type TransferRow } from "../ledger/rows";
import { lockOrder, type LockedOrder } from "../orders/lock";

export interface Locked {
  tx: Tx;
  order: LockedOrder;
  /** All the order's transfers, as they were when locked. */
  rows: TransferRow[];
  now: Date;
}

/** Every change to an order's money takes the order's locks, so that it can't cross a move. */
export const withOrderLocked = <Result>(
  { database, clock }: Context,
  orderId: string,
  work: (locked: Locked) => Promise<Result>,
) =>
  database.transaction(async (tx) => {
    const order = found(await lockOrder(tx, orderId));
    return work({ tx, order, rows: await lockTransfersOf(tx, orderId), now: clock.now() });
  });

export const withTransferLocked = <Result>(
  context: Context,
  { id, orderId }: Pick<TransferRow, "id" | "orderId">,
  work: (locked: Locked, transfer: TransferRow) => Promise<Result>,
) =>
  withOrderLocked(context, orderId, (locked) =>
    work(locked, found(locked.rows.find((row) => row.id === id))),
  );
