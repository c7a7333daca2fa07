import type { FlagKind } from "@repasse/domain/operator";
import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { Tx } from "../db/database";
import { flags } from "../db/schema";

/** An order's id, or more. The flag's subject is the first given of order, user, event and Pix. */
export type FlagAbout = string | Omit<typeof flags.$inferInsert, "kind" | "raisedAt" | "closedAt">;

const oneFlag = [flags.subject, flags.kind];

const toRow = (kind: FlagKind, about: FlagAbout, raisedAt: Date) => ({
  ...(typeof about === "string" ? { orderId: about } : about),
  kind,
  raisedAt,
});

/** Puts something on the operators' list, or back on it. An item that is open keeps its age. */
export async function raiseFlag(tx: Tx, kind: FlagKind, about: FlagAbout, now: Date) {
  const row = toRow(kind, about, now);
  const raisedAt = sql`case when ${flags.closedAt} is null then ${flags.raisedAt} else excluded.raised_at end`;
  await tx
    .insert(flags)
    .values(row)
    .onConflictDoUpdate({ target: oneFlag, set: { ...row, raisedAt, closedAt: null } });
}

/** For what the bank reports on every reading: once an operator has closed it, it stays closed. */
export async function raiseFlagOnce(tx: Tx, kind: FlagKind, about: FlagAbout, now: Date) {
  await tx
    .insert(flags)
    .values(toRow(kind, about, now))
    .onConflictDoNothing();
}

/** Flags every order that the query `orderIds` finds. */
export async function raiseFlags(tx: Tx, kind: FlagKind, orderIds: SQL, now: Date) {
  await tx.execute(sql`
    insert into flags (order_id, kind, raised_at)
    select id, ${kind}, ${now} from (${orderIds}) flagged (id)
    on conflict (subject, kind) do update set raised_at = excluded.raised_at, closed_at = null`);
}

export const lowerFlag = (tx: Tx, kind: FlagKind, subject: string, now: Date) =>
  tx
    .update(flags)
    .set({ closedAt: now })
    .where(and(eq(flags.subject, subject), eq(flags.kind, kind), isNull(flags.closedAt)))
    .returning();
