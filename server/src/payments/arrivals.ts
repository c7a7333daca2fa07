import { canMove, type StrayReason } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { ReceivedPix } from "../bank/bank";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { grouped } from "../db/grouped";
import { hotStatement } from "../db/hot";
import { bookPayments } from "../ledger/movements";
import { oweForStrayPix } from "../ledger/owed";
import { lockOrders, type LockedOrder } from "../orders/lock";
import { applyMove } from "../orders/move";
import { trueSettlementTime } from "./settlement-time";
import { txidOf } from "./txid";

interface Arrival {
  orderId: string;
  /** False in a database restored from before the charge was made. */
  wasOpened: boolean;
  pix: ReceivedPix;
}

/** Returns those that were not on our books already. */
const insertPayments = hotStatement<{ payments: string }, { orderId: string }>(
  "insert payments",
  ({ payments }) => sql`
    insert into payments (end_to_end_id, order_id, amount_cents, accepted, settled_at)
    select * from json_to_recordset(${payments}) as pix (
      "endToEndId" text, "orderId" uuid, "amountCents" bigint, accepted boolean, "settledAt" timestamptz)
    on conflict (end_to_end_id) do nothing returning order_id as "orderId"`,
);

/** Null if the Pix pays the order. */
function whyRefunded(order: LockedOrder, pix: ReceivedPix, now: Date): StrayReason | null {
  if (pix.returns.some(({ state }) => state !== "failed")) return "forced_return";
  if (order.status !== "reserved" && order.status !== "cancelled") return "duplicate_payment";
  if (pix.amountCents !== order.totalCents) return "wrong_amount";
  const isInTime = pix.settledAt <= new Date(order.reservedUntil);
  return isInTime && canMove(order, "payment", now) ? null : "late_payment";
}

function judge({ pix, ...arrival }: Arrival, order: LockedOrder, now: Date) {
  const settledAt = trueSettlementTime(pix.settledAt, new Date(order.createdAt), now);
  const reason = whyRefunded(order, { ...pix, settledAt }, now);
  const { endToEndId, amountCents } = pix;
  const payment = { endToEndId, orderId: order.id, amountCents, accepted: !reason, settledAt };
  return { ...arrival, order, reason, payment };
}

async function recordAll(context: Context, tx: Tx, arrivals: Arrival[]) {
  const orders = await lockOrders(
    tx,
    arrivals.map(({ orderId }) => orderId),
  );
  const now = context.clock.now();
  const judged = arrivals.flatMap((arrival) => {
    const order = orders.find(({ id }) => id === arrival.orderId);
    return order ? [judge(arrival, order, now)] : [];
  });
  const payments = JSON.stringify(judged.map(({ payment }) => payment));
  const inserted = await insertPayments(tx, { payments });
  const fresh = judged.filter(({ orderId }) => inserted.some((row) => row.orderId === orderId));

  for (const { orderId, wasOpened, reason, payment } of fresh) {
    if (reason || !wasOpened) {
      await tx.execute(sql`
        update orders set payment_ref = ${txidOf(orderId)}, unpaid_confirmed = false
        where id = ${orderId}`);
    }
    if (reason) await oweForStrayPix(tx, payment.endToEndId, reason, now);
  }
  const paying = fresh.filter(({ reason }) => !reason);
  if (paying.length === 0) return;
  const paidOrders = paying.map(({ order }) => order);
  await applyMove(context, tx, paidOrders, "payment", {}, now);
  await bookPayments(
    tx,
    paying.map(({ payment }) => payment.endToEndId),
    now,
  );
}

/** A Pix pays its order or is refunded, in the transaction that first records it. */
export const recordArrival = grouped<Context, Arrival, void>({
  keyOf: ({ orderId }) => orderId,
  run: (context, arrivals) =>
    context.database.transaction((tx) => recordAll(context, tx, arrivals)).then(() => []),
});
