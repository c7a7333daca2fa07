import { canMove } from "@repasse/domain";
import { sql } from "drizzle-orm";
import pMap from "p-map";
import type { ReceivedPix } from "../bank/bank";
import type { Context } from "../context";
import { query } from "../db/database";
import { array } from "../db/fragments";
import { applyMove, lockOrder } from "../orders/move";
import { oweForStrayPix } from "../ledger/owed";
import { recordReturns } from "./returns";
import { orderIdOf } from "./txid";

/** The Pix pays the order or is refunded, in the transaction that first records it. */
async function recordArrival({ database, clock }: Context, orderId: string, pix: ReceivedPix) {
  await database.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!order) return;
    const now = clock.now();
    const accepted =
      canMove(order, "payment", now) &&
      pix.amountCents === order.totalCents &&
      pix.settledAt <= new Date(order.reservedUntil) &&
      pix.returns.every(({ state }) => state === "failed");

    const [isNew] = await query(
      tx,
      sql`
        insert into payments (end_to_end_id, order_id, amount_cents, accepted, settled_at)
        values (${pix.endToEndId}, ${orderId}, ${pix.amountCents}, ${accepted}, ${pix.settledAt})
        on conflict (end_to_end_id) do nothing returning 1`,
    );
    if (!isNew) return;
    if (accepted) await applyMove(tx, order, "payment", now);
    else await oweForStrayPix(tx, pix.endToEndId, now);
  });
}

/** For each of these txids that is one of our charges, the Pix already on our books. */
export async function findCharges({ database }: Context, txids: (string | null)[]) {
  const orderIds = txids.flatMap((txid) => orderIdOf(txid) ?? []);
  return query<{ txid: string; orderId: string; recorded: string[] }>(
    database.db,
    sql`
      select o.payment_ref as txid, o.id as "orderId",
        array(select end_to_end_id from payments where order_id = o.id) as recorded
      from orders o where o.id = any (${array(orderIds, "uuid")}) and o.payment_ref is not null`,
  );
}

export type KnownCharge = Awaited<ReturnType<typeof findCharges>>[number];

/** Brings our books up to the bank's own record of one charge. Safe to repeat, in any process. */
export async function recordCharge(
  context: Context,
  charge: Omit<KnownCharge, "txid">,
  received: ReceivedPix[],
) {
  const oldestFirst = received.toSorted((a, b) => a.settledAt.getTime() - b.settledAt.getTime());
  for (const pix of oldestFirst) {
    if (!charge.recorded.includes(pix.endToEndId))
      await recordArrival(context, charge.orderId, pix);
    await recordReturns(context, charge.orderId, pix);
  }
}

const LOOKS_AT_ONCE = 8;

/** Asks the bank about these charges. Whoever names them proves nothing; only its answer counts. */
export async function checkCharges(context: Context, txids: string[]): Promise<void> {
  const look = async (charge: KnownCharge) =>
    recordCharge(context, charge, (await context.bank.readCharge(charge.txid))?.pix ?? []);
  await pMap(await findCharges(context, txids), look, { concurrency: LOOKS_AT_ONCE });
}
