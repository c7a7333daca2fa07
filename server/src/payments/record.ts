import { canMove } from "@repasse/domain";
import { sql } from "drizzle-orm";
import pMap from "p-map";
import type { ReceivedPix } from "../bank/bank";
import type { Context } from "../context";
import { hotStatement } from "../db/hot";
import { raiseFlagOnce } from "../journal/flags";
import { bookPayment } from "../ledger/movements";
import { oweForStrayPix } from "../ledger/owed";
import { lockOrder, type LockedOrder } from "../orders/lock";
import { applyMove } from "../orders/move";
import { recordReturns } from "./returns";
import { trueSettlementTime } from "./settlement-time";
import { orderIdOf, txidOf } from "./txid";

const CHARGES_AT_ONCE = 8;
/** Few, which leaves most of the connections to requests. */
const RECORDS_AT_ONCE = 2;

/** Returns no row if the Pix is on our books already. */
const insertPayment = hotStatement<
  { orderId: string; accepted: boolean } & Pick<
    ReceivedPix,
    "endToEndId" | "amountCents" | "settledAt"
  >,
  unknown
>(
  "insert payment",
  (p) => sql`
    insert into payments (end_to_end_id, order_id, amount_cents, accepted, settled_at)
    values (${p.endToEndId}, ${p.orderId}, ${p.amountCents}, ${p.accepted}, ${p.settledAt})
    on conflict (end_to_end_id) do nothing returning 1`,
);

/** Null if the Pix pays the order. */
function whyRefunded(order: LockedOrder, pix: ReceivedPix, now: Date) {
  if (pix.returns.some(({ state }) => state !== "failed")) return "forced_return";
  if (order.status !== "reserved" && order.status !== "cancelled") return "duplicate_payment";
  if (pix.amountCents !== order.totalCents) return "wrong_amount";
  const isInTime = pix.settledAt <= new Date(order.reservedUntil);
  return isInTime && canMove(order, "payment", now) ? null : "late_payment";
}

/** The Pix pays the order or is refunded, in the transaction that first records it. */
function recordArrival(context: Context, charge: KnownCharge, reported: ReceivedPix) {
  const { orderId } = charge;
  return context.database.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!order) return;
    const now = context.clock.now();
    const settledAt = trueSettlementTime(reported.settledAt, new Date(order.createdAt), now);
    const pix = { ...reported, settledAt };
    const reason = whyRefunded(order, pix, now);

    const [isNew] = await insertPayment(tx, { ...pix, orderId, accepted: !reason });
    if (!isNew) return;
    // A database restored from a backup may not know that the charge was ever made.
    if (reason || !charge.wasOpened) {
      await tx.execute(sql`
        update orders set payment_ref = ${txidOf(orderId)}, unpaid_confirmed = false
        where id = ${orderId}`);
    }
    if (reason) return oweForStrayPix(tx, pix.endToEndId, reason, now);
    await applyMove(context, tx, order, "payment", {}, now);
    await bookPayment(tx, pix.endToEndId, now);
  });
}

interface KnownCharge {
  orderId: string;
  wasOpened: boolean;
  /** The end-to-end ids already on our books. */
  recorded: string[];
}

const findCharges = hotStatement<{ orderIds: string[] }, KnownCharge>(
  "find charges",
  ({ orderIds }) => sql`
    select o.id as "orderId", o.payment_ref is not null as "wasOpened",
      array(select end_to_end_id from payments where order_id = o.id) as recorded
    from orders o where o.id = any (${orderIds}::uuid[])`,
);

/** Its order may have been lost in a restore, so only a person can say whose money it is. */
function flagUnknown({ database, clock }: Context, { endToEndId, amountCents }: ReceivedPix) {
  const about = { pixId: endToEndId, amountCents };
  return database.transaction((tx) => raiseFlagOnce(tx, "unknown_pix", about, clock.now()));
}

async function recordCharge(context: Context, charge: KnownCharge | undefined, all: ReceivedPix[]) {
  for (const pix of all.toSorted((a, b) => a.settledAt.getTime() - b.settledAt.getTime())) {
    if (!charge) {
      await flagUnknown(context, pix);
      continue;
    }
    if (!charge.recorded.includes(pix.endToEndId)) await recordArrival(context, charge, pix);
    await recordReturns(context, charge.orderId, pix);
  }
}

/**
 * Brings our books up to these records of the bank's. Safe to repeat, in any process. If one charge
 * fails, the others are still recorded before its error is thrown.
 */
export async function recordPix(context: Context, received: ReceivedPix[]) {
  const byOrder = new Map<string, ReceivedPix[]>();
  for (const pix of received) {
    const orderId = orderIdOf(pix.txid);
    if (orderId) byOrder.set(orderId, [...(byOrder.get(orderId) ?? []), pix]);
  }
  if (byOrder.size === 0) return;

  const charges = await findCharges(context.database.db, { orderIds: [...byOrder.keys()] });
  const known = new Map(charges.map((charge) => [charge.orderId, charge]));
  await pMap(byOrder, ([orderId, pix]) => recordCharge(context, known.get(orderId), pix), {
    concurrency: RECORDS_AT_ONCE,
    stopOnError: false,
  }).catch(({ errors }: AggregateError) => {
    throw errors[0];
  });
}

/** Asks the bank about these charges. Whoever names them proves nothing; only its answer counts. */
export async function checkCharges(context: Context, txids: string[]) {
  const check = async (txid: string) =>
    recordPix(context, (await context.bank.readCharge(txid))?.pix ?? []);
  await pMap(txids.filter(orderIdOf), check, { concurrency: CHARGES_AT_ONCE });
}
