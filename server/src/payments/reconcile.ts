import { DAY, MINUTE, SECOND, shift } from "@repasse/domain";
import { lte, sql } from "drizzle-orm";
import type { ReceivedPix } from "../bank/bank";
import type { Context } from "../context";
import { installation } from "../db/schema";
import type { Sweep } from "../sweeps/sweep";
import { findCharges, recordCharge } from "./record";

const INTERVAL = 2 * MINUTE;
/** A Pix can enter the bank's list late, and the bank's clock is not ours. */
const OVERLAP = 10 * MINUTE;
/** Some banks refuse a window of five days or more. */
const MAX_WINDOW = 4 * DAY;

/** Returns whether every Pix was recorded. One that fails doesn't hold up the others. */
async function recordPage(context: Context, page: ReceivedPix[]): Promise<boolean> {
  let isWhole = true;
  for (const charge of await findCharges(
    context,
    page.map(({ txid }) => txid),
  )) {
    try {
      await recordCharge(
        context,
        charge,
        page.filter(({ txid }) => txid === charge.txid),
      );
    } catch (error) {
      context.log.error({ err: error, orderId: charge.orderId }, "a Pix was not recorded");
      isWhole = false;
    }
  }
  return isWhole;
}

/** Reads the bank's list on from where it last ended, to find each Pix whose callback never came. */
export const reconcile: Sweep = {
  name: "reconciliation",
  pause: 10 * SECOND,
  concurrency: 1,

  async claim({ database, clock }) {
    const now = clock.now();
    const due = await database.db
      .update(installation)
      .set({ reconcileAt: shift(now, INTERVAL) })
      .where(lte(installation.reconcileAt, now))
      .returning();
    return due.map(({ reconciledUntil }) => reconciledUntil.toISOString());
  },

  async handle(context, reconciledUntil) {
    const end = context.clock.now();
    let isWhole = true;
    for (let from = new Date(reconciledUntil); from < end; from = shift(from, MAX_WINDOW)) {
      const to = new Date(Math.min(from.getTime() + MAX_WINDOW, end.getTime()));
      for await (const page of context.bank.listPix(shift(from, -OVERLAP), to)) {
        isWhole = (await recordPage(context, page)) && isWhole;
      }
      if (!isWhole) continue;
      await context.database.db
        .update(installation)
        .set({ reconciledUntil: sql`greatest(${installation.reconciledUntil}, ${to})` });
    }
  },
};
