import { found, recordId, type Language, type Page } from "@repasse/domain";
import type { Operator } from "@repasse/domain/operator";
import { and, eq, gt, isNull } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { operators, operatorSessions } from "../db/schema";
import { readCursor, toPage, type PageRequest } from "../http/paging";
import { recordAction } from "../journal/actions";

export const toOperator = (row: typeof operators.$inferSelect): Operator => ({
  id: row.id,
  name: row.name,
  email: row.email,
  language: row.language,
  invitedAt: row.invitedAt.toISOString(),
  joinedAt: row.joinedAt?.toISOString() ?? null,
});

export async function listOperators(
  { database }: Context,
  { cursor, limit }: PageRequest,
): Promise<Page<Operator>> {
  const after = readCursor(cursor, z.tuple([recordId]));
  const rows = await database.db
    .select()
    .from(operators)
    .where(and(isNull(operators.removedAt), after && gt(operators.id, after[0])))
    .orderBy(operators.id)
    .limit(limit + 1);
  return toPage(rows.map(toOperator), limit, ({ id }) => [id]);
}

export async function readOperator({ database }: Context, id: string) {
  const [row] = await database.db.select().from(operators).where(eq(operators.id, id));
  return toOperator(found(row));
}

export async function setOperatorLanguage({ database }: Context, id: string, language: Language) {
  const [row] = await database.db
    .update(operators)
    .set({ language })
    .where(eq(operators.id, id))
    .returning();
  return toOperator(found(row));
}

/** Ends their sign-ins and any open invitation. Their name stays on what they did. */
export async function removeOperator(
  { database, clock }: Context,
  id: string,
  operatorId: string | null,
) {
  await database.transaction(async (tx) => {
    const now = clock.now();
    const [removed] = await tx
      .update(operators)
      .set({ removedAt: now, passwordHash: null, codeSecret: null, invitationHash: null })
      .where(and(eq(operators.id, id), isNull(operators.removedAt)))
      .returning();
    const note = found(removed).email;
    await tx.delete(operatorSessions).where(eq(operatorSessions.operatorId, id));
    await recordAction(tx, { action: "remove_operator", operatorId, subject: id, note, at: now });
  });
}
