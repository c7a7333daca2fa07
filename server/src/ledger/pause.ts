import { sql } from "drizzle-orm";
import type { Db } from "../db/database";
import { transferPause } from "../db/schema";

export const transfersArePaused = sql`exists (select from transfer_pause)`;

export const readPausedAt = async (db: Db) =>
  (await db.select().from(transferPause))[0]?.pausedAt.toISOString() ?? null;

export const isPaused = async (db: Db) => (await readPausedAt(db)) !== null;

/** No refund or payout is sent until `resumeTransfers`. Those already sent are still looked up. */
export async function pauseTransfers(db: Db, now: Date) {
  await db.insert(transferPause).values({ pausedAt: now }).onConflictDoNothing();
}

export async function resumeTransfers(db: Db) {
  await db.delete(transferPause);
}
