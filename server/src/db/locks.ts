import { sql } from "drizzle-orm";
import type { Tx } from "./database";

export const ADVISORY_LOCKS = { migration: 7301, wideChange: 7302 } as const;

/**
 * Rows are locked in one order: users by id, event, listing, order, transfer. An import locks many
 * rows that it finds as it goes, so it runs alone. Deletions share this lock, and wait only for it.
 */
export async function takeTurnAtWideChange(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.wideChange})`);
}
