import type { Page } from "@repasse/domain";
import type { OperatorAction } from "@repasse/domain/operator";
import { and, desc, eq, getTableColumns, lt, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { operatorActions, operators } from "../db/schema";
import { readCursor, toPage, type PageRequest } from "../http/paging";

/** Newest first. */
export async function selectActions(db: Db, where: SQL | undefined, limit = -1) {
  const rows = await db
    .select({ ...getTableColumns(operatorActions), operatorName: operators.name })
    .from(operatorActions)
    .leftJoin(operators, eq(operators.id, operatorActions.operatorId))
    .where(where)
    .orderBy(desc(operatorActions.position))
    .limit(limit);
  return rows.map((row) => ({ ...row, at: row.at.toISOString() }));
}

export async function listActions(
  { database }: Context,
  { cursor, limit, operatorId, subject }: PageRequest & { operatorId?: string; subject?: string },
): Promise<Page<OperatorAction>> {
  const before = readCursor(cursor, z.tuple([z.int()]));
  const where = and(
    before && lt(operatorActions.position, before[0]),
    operatorId ? eq(operatorActions.operatorId, operatorId) : undefined,
    subject ? eq(operatorActions.subject, subject) : undefined,
  );
  const rows = await selectActions(database.db, where, limit + 1);
  return toPage(rows, limit, ({ position }) => [position]);
}
