import { sql } from "drizzle-orm";
import type { Tx } from "./database";

export const ADVISORY_LOCKS = { migration: 7301, wideChange: 7302 } as const;

/**
 * Rows are locked in one order: users by id, event, listing, order, transfer. Deleting an account
 * and importing the catalogue lock many rows that they find as they go, so they take turns.
 */
export async function takeTurnAtWideChange(tx: Tx): Promise<void> {
  await tx.execute(sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.wideChange})`);
}
