import { SECOND } from "@repasse/domain";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { only, type Tx } from "../db/database";
import { orders } from "../db/schema";
import { claimOrders, type Sweep } from "../sweeps/sweep";
import { recordPix } from "./record";
import { txidOf } from "./txid";

export const BANK_CALLS_AT_ONCE = 8;

/** The bank has shown a charge that nobody paid or can pay. The caller holds the order's lock. */
export async function confirmUnpaid(tx: Tx, orderId: string) {
  await tx.execute(sql`
    update orders set unpaid_confirmed = true
    where id = ${orderId} and not exists (select from payments where order_id = ${orderId})`);
}

const lockAndConfirmUnpaid = ({ database }: Context, orderId: string) =>
  database.transaction(async (tx) => {
    await tx.execute(sql`select from orders where id = ${orderId} for no key update`);
    await confirmUnpaid(tx, orderId);
  });

/** Makes a live hold's code unpayable, and records whether it was paid before that. */
export async function closeLiveCharge(context: Context, orderId: string) {
  const charge = await context.bank.removeCharge(txidOf(orderId));
  // With no charge yet, one may still be on its way to the bank.
  if (!charge) return;
  await recordPix(context, charge.pix);
  await lockAndConfirmUnpaid(context, orderId);
}

/** Does the same for each hold that ended without the bank's word, until the bank gives it. */
export const closeChargesOfEndedHolds: Sweep = {
  name: "charge removal",
  pause: SECOND,
  concurrency: BANK_CALLS_AT_ONCE,
  claim: (context) =>
    claimOrders(context, { where: sql`o.charge_to_remove`, limit: 4 * BANK_CALLS_AT_ONCE }),
  async handle(context, orderId) {
    const { database, bank, clock } = context;
    const byId = eq(orders.id, orderId);
    const { reservedUntil } = only(
      await database.db.select({ reservedUntil: orders.reservedUntil }).from(orders).where(byId),
    );
    const txid = txidOf(orderId);
    const canBePaid = reservedUntil > clock.now();
    const charge = await (canBePaid ? bank.removeCharge(txid) : bank.readCharge(txid));
    await recordPix(context, charge?.pix ?? []);
    await lockAndConfirmUnpaid(context, orderId);
    await database.db.update(orders).set({ chargeToRemove: false }).where(byId);
  },
};
