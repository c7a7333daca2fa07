import { and, eq, inArray, lt, sql } from "drizzle-orm";
import type { PixReturn, ReceivedPix } from "../bank/bank";
import type { Context } from "../context";
import { payments, transferAttempts } from "../db/schema";
import { raiseFlag } from "../journal/flags";
import { lockOrder } from "../orders/move";
import { holdPayouts, trimRefund } from "../ledger/owed";

async function returnsNotOurs({ database }: Context, pix: ReceivedPix): Promise<PixReturn[]> {
  const live = pix.returns.filter(({ state }) => state !== "failed");
  if (live.length === 0) return [];
  // An attempt that we closed as failed is on no account of ours, whatever the bank did with it.
  const ours = await database.db
    .select({ id: transferAttempts.id })
    .from(transferAttempts)
    .where(
      and(
        inArray(
          transferAttempts.id,
          live.flatMap(({ id }) => id ?? []),
        ),
        sql`${transferAttempts.state} <> 'failed'`,
      ),
    );
  return live.filter(({ id }) => !ours.some((attempt) => attempt.id === id));
}

/**
 * Records money that went back without a refund of ours: forced by the bank, or sent by hand.
 * It is never refunded again, and the payout waits for the operator.
 */
export async function recordReturns(context: Context, orderId: string, pix: ReceivedPix) {
  const returns = await returnsNotOurs(context, pix);
  const done = returns.filter(({ state }) => state === "done");
  const returnedCents = done.reduce((sum, { amountCents }) => sum + amountCents, 0);

  if (returnedCents > 0) {
    await context.database.transaction(async (tx) => {
      await lockOrder(tx, orderId);
      const [grown] = await tx
        .update(payments)
        .set({ returnedCents })
        .where(
          and(eq(payments.endToEndId, pix.endToEndId), lt(payments.returnedCents, returnedCents)),
        )
        .returning();
      if (!grown) return;
      const now = context.clock.now();
      await raiseFlag(tx, "forced_return", orderId, now);
      if (grown.accepted) await holdPayouts(tx, sql`select ${orderId}::uuid`, now);
      await trimRefund(tx, pix.endToEndId);
    });
  }
  return { isUnderWay: returns.length > done.length, done };
}

/** Reads a Pix afresh before its money is passed on, in case the bank has taken it back. */
export async function checkReturns(
  context: Context,
  { orderId, paymentId }: { orderId: string; paymentId: string },
) {
  const pix = await context.bank.readPix(paymentId);
  return pix ? recordReturns(context, orderId, pix) : { isUnderWay: false, done: [] };
}
