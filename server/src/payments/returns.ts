import { canMove } from "@repasse/domain";
import { and, eq, lt, sql } from "drizzle-orm";
import { sumOfFinished, type PixReturn, type ReceivedPix } from "../bank/bank";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { payments } from "../db/schema";
import { raiseFlag } from "../journal/flags";
import { applyReturn } from "../ledger/returns";
import { notifyOrders } from "../notices/notify";
import { lockOrder } from "../orders/lock";
import { applyMove } from "../orders/move";

/** An attempt that we closed as failed is on no account of ours, whatever the bank did with it. */
const ourRefundsOf = batched<{ endToEndId: string }, { id: string; amountCents: number }>({
  params: { endToEndId: "text" },
  maxBatchSize: 100,
  statement: sql`
    select a.id, a.amount_cents as "amountCents"
    from transfers t join transfer_attempts a on a.transfer_id = t.id
    where t.payment_id = params."endToEndId" and t.status <> 'void'
      and a.route = 'return' and a.state <> 'failed'`,
});

async function returnsNotOurs(context: Context, pix: ReceivedPix): Promise<PixReturn[]> {
  let others = pix.returns.filter(({ state }) => state !== "failed");
  if (others.length === 0) return [];
  for (const refund of await ourRefundsOf(context.database.db, { endToEndId: pix.endToEndId })) {
    // Some banks leave a return's id out, and then only its amount tells which is ours.
    const ours =
      others.find(({ id }) => id === refund.id) ??
      others.find((one) => !one.id && !one.isForced && one.amountCents === refund.amountCents);
    others = others.filter((one) => one !== ours);
  }
  return others;
}

function flagFor(done: PixReturn[], isWhole: boolean) {
  if (!done.some(({ isForced }) => isForced)) return "found_at_bank";
  return isWhole ? "forced_return" : "partial_return";
}

function bookReturns(context: Context, orderId: string, paymentId: string, done: PixReturn[]) {
  const returnedCents = sumOfFinished(done);
  return context.database.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    const [payment] = await tx
      .update(payments)
      .set({ returnedCents })
      .where(and(eq(payments.endToEndId, paymentId), lt(payments.returnedCents, returnedCents)))
      .returning();
    if (!order || !payment) return;

    const now = context.clock.now();
    const isWhole = returnedCents >= payment.amountCents;
    await raiseFlag(tx, flagFor(done, isWhole), { orderId, amountCents: returnedCents }, now);
    await applyReturn(tx, { orderId, paymentId, reference: done.at(-1)?.reference }, now);
    if (!payment.accepted || !canMove(order, "forced_return", now)) return;
    if (isWhole) await applyMove(context, tx, order, "forced_return");
    else await notifyOrders(tx, "pix_partly_returned", [orderId], now);
  });
}

/**
 * Records money that went back without a refund on our books: forced by the bank, sent by hand, or
 * lost in a restore. It is never refunded again.
 */
export async function recordReturns(context: Context, orderId: string, pix: ReceivedPix) {
  const returns = await returnsNotOurs(context, pix);
  const done = returns.filter(({ state }) => state === "done");
  if (done.length > 0) await bookReturns(context, orderId, pix.endToEndId, done);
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
