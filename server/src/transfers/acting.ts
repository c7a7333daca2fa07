import { found } from "@repasse/domain";
import type { Transfer } from "@repasse/domain/operator";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { only } from "../db/database";
import { transfers } from "../db/schema";
import { recordAction } from "../journal/actions";
import type { TransferRow } from "../ledger/rows";
import { selectTransfers } from "../ledger/views";
import { rowOf, withOrderLocked, type LockedWithOrder } from "./locked";

/** Who acts, and what they wrote for the record. */
export interface Signature {
  operatorId: string | null;
  note?: string | null;
}

/** A live transfer before a void one. */
const findFirst = async ({ database }: Context, where: SQL): Promise<TransferRow> =>
  found(
    (
      await database.db
        .select()
        .from(transfers)
        .where(where)
        .orderBy(sql`status = 'void'`)
    )[0],
  );

export const findTransfer = (context: Context, id: string) =>
  findFirst(context, eq(transfers.id, id));

export const findPayoutOf = (context: Context, orderId: string) =>
  findFirst(context, sql`order_id = ${orderId} and kind = 'payout'`);

/** Runs an operator's action under the order's locks, records it, and answers with the transfer. */
export const actOnTransfer = (
  context: Context,
  target: TransferRow,
  record: Signature & { action: string },
  act: (locked: LockedWithOrder, transfer: TransferRow, shown: Transfer) => Promise<unknown>,
) =>
  withOrderLocked(context, target.orderId, async (locked) => {
    const transfer = rowOf(locked, target.id);
    const { tx, now } = locked;
    const show = async () => only(await selectTransfers(tx, eq(transfers.id, transfer.id)));
    await act(locked, transfer, await show());
    await recordAction(tx, { ...record, subject: transfer.id, orderId: transfer.orderId, at: now });
    return show();
  });
