import { sql } from "drizzle-orm";
import { nullIfUnavailable, type ListOptions } from "../bank/bank";
import type { Context } from "../context";
import { query } from "../db/database";
import { raiseFlagOnce } from "../journal/flags";
import { recordPix } from "./record";
import { orderIdOf } from "./txid";

/** The charge may show the same Pix in a better form. If not, a person has to look. */
async function recordUnreadable(context: Context, txid: string) {
  const orderId = orderIdOf(txid);
  if (!orderId) return;
  const charge = await context.bank.readCharge(txid).catch(nullIfUnavailable);
  if (charge?.pix.length) return recordPix(context, charge.pix);
  await context.database.transaction(async (tx) => {
    const [order] = await query(tx, sql`select from orders where id = ${orderId}`);
    const now = context.clock.now();
    if (order) await raiseFlagOnce(tx, "unreadable_pix", orderId, now);
    else await raiseFlagOnce(tx, "unknown_pix", { pixId: txid }, now);
  });
}

/** Records every Pix that the bank lists for the period, and says whether all of them were. */
export async function readPeriod(context: Context, from: Date, to: Date, options: ListOptions) {
  let isWhole = true;
  const goOnAfter = (error: unknown) => {
    context.log.error({ err: error }, "a Pix was not recorded");
    isWhole = false;
  };

  const unreadable = new Set<string>();
  const onUnreadable = (txid: string) => unreadable.add(txid);
  for await (const page of context.bank.listPix(from, to, { ...options, onUnreadable })) {
    await recordPix(context, page).catch(goOnAfter);
  }
  for (const txid of unreadable) await recordUnreadable(context, txid).catch(goOnAfter);
  return isWhole;
}
