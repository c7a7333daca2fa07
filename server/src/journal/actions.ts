import type { Page } from "@repasse/domain";
import type { OperatorAction } from "@repasse/domain/operator";
import { desc, lt, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import type { Db, Tx } from "../db/database";
import { operatorActions } from "../db/schema";
import { readCursor, toPage, type PageRequest } from "../http/paging";

/** Written in the transaction of the action itself, so that none goes unrecorded. */
export async function recordAction(tx: Tx, action: typeof operatorActions.$inferInsert) {
  await tx.insert(operatorActions).values(action);
}

/** Newest first. */
export async function selectActions(db: Db, where: SQL | undefined, limit = -1) {
  const rows = await db
    .select()
    .from(operatorActions)
    .where(where)
    .orderBy(desc(operatorActions.position))
    .limit(limit);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

export async function listActions(
  { database }: Context,
  { cursor, limit }: PageRequest,
): Promise<Page<OperatorAction>> {
  const before = readCursor(cursor, z.tuple([z.int()]));
  const rows = await selectActions(
    database.db,
    before && lt(operatorActions.position, before[0]),
    limit + 1,
  );
  return toPage(rows, limit, ({ position }) => [position]);
}
