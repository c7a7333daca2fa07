import { found, Refusal, type ErrorCode } from "@repasse/domain";
import type { Transfer } from "@repasse/domain/operator";
import { and, eq } from "drizzle-orm";
import type { Context } from "../context";
import { only } from "../db/database";
import { orders, transfers } from "../db/schema";
import { recordAction } from "../journal/actions";
import type { TransferRow } from "../ledger/rows";
import { selectTransfers } from "../ledger/views";
import { rowOf, withOrderLocked, type LockedWithOrder } from "./locked";

/** Who acts, and what they wrote for the record. */
export interface Signature {
  operatorId: string | null;
  note?: string | null;
}

export const findTransfer = async ({ database }: Context, id: string) =>
  found((await database.db.select().from(transfers).where(eq(transfers.id, id)))[0]);

/** Finds an order's payout, a live one before a void one. An order with none gets this refusal. */
export const findPayoutOr =
  (refusal: ErrorCode) =>
  async ({ database: { db } }: Context, orderId: string): Promise<TransferRow> => {
    const { payout } = found(
      (
        await db
          .select({ id: orders.id, payout: transfers })
          .from(orders)
          .leftJoin(transfers, and(eq(transfers.orderId, orders.id), eq(transfers.kind, "payout")))
          .where(eq(orders.id, orderId))
          .orderBy(eq(transfers.status, "void"))
      )[0],
    );
    if (!payout) throw new Refusal(refusal);
    return payout;
  };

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
