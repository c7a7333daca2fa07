import { found } from "@repasse/domain";
import type { Context } from "../context";
import type { Tx } from "../db/database";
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

export const rowOf = ({ rows }: Locked, transferId: string) =>
  found(rows.find(({ id }) => id === transferId));

/** For work that leaves the order's status alone. It keeps no buyer of the listing waiting. */
export const withTransferLocked = <Result>(
  { database, clock }: Context,
  { id, orderId }: TransferRow,
  work: (locked: Locked, transfer: TransferRow) => Promise<Result>,
) =>
  database.transaction(async (tx) => {
    const locked = { tx, rows: await lockTransfersOf(tx, orderId), now: clock.now() };
    return work(locked, rowOf(locked, id));
  });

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
