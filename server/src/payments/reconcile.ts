import { DAY, HOUR, MINUTE, SECOND, shift } from "@repasse/domain";
import { and, eq, lte, sql } from "drizzle-orm";
import type { ReceivedPix } from "../bank/bank";
import type { Context } from "../context";
import { only, type Db } from "../db/database";
import { reconciliations } from "../db/schema";
import type { Sweep } from "../sweeps/sweep";
import { findCharges, recordCharge } from "./record";

type Progress = typeof reconciliations.$inferSelect;

/** Each pass reads on from where it last ended, less its overlap. */
const PASSES: Record<Progress["pass"], { every: number; overlap: number; withReturns: boolean }> = {
  recent: { every: 2 * MINUTE, overlap: 10 * MINUTE, withReturns: false },
  // A bank can list a Pix long after it settled.
  late: { every: HOUR, overlap: 6 * HOUR, withReturns: false },
  // The list goes by the time of the Pix, which can be taken back for 90 days.
  returns: { every: DAY, overlap: 90 * DAY, withReturns: true },
};

export async function beginReconciling(db: Db, now: Date) {
  const passes = Object.keys(PASSES) as Progress["pass"][];
  await db
    .insert(reconciliations)
    .values(passes.map((pass) => ({ pass, readUntil: now, dueAt: shift(now, PASSES[pass].every) })))
    .onConflictDoNothing();
}

export const readReconciledUntil = async (db: Db) =>
  only(await db.select().from(reconciliations).where(eq(reconciliations.pass, "recent"))).readUntil;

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

/** Finds each payment or return whose callback never came, however long anything was down. */
export const reconcile: Sweep<Progress> = {
  name: "reconciliation",
  pause: 10 * SECOND,
  concurrency: Object.keys(PASSES).length,

  async claim({ database: { db }, clock }) {
    const now = clock.now();
    const isDue = lte(reconciliations.dueAt, now);
    const claims = (await db.select().from(reconciliations).where(isDue)).map(({ pass }) =>
      db
        .update(reconciliations)
        .set({ dueAt: shift(now, PASSES[pass].every) })
        .where(and(eq(reconciliations.pass, pass), isDue))
        .returning(),
    );
    return (await Promise.all(claims)).flat();
  },

  async handle(context, { pass, readUntil }) {
    const { overlap, withReturns } = PASSES[pass];
    const end = context.clock.now();
    let isWhole = true;
    for await (const page of context.bank.listPix(shift(readUntil, -overlap), end, {
      withReturns,
    })) {
      isWhole = (await recordPage(context, page)) && isWhole;
    }
    if (!isWhole) return;
    await context.database.db
      .update(reconciliations)
      .set({ readUntil: sql`greatest(${reconciliations.readUntil}, ${end})` })
      .where(eq(reconciliations.pass, pass));
  },
};
