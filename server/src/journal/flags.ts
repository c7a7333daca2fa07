import { found } from "@repasse/domain";
import type { FlagKind } from "@repasse/domain/operator";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { flags } from "../db/schema";
import { recordAction } from "./actions";

/** Puts on the operator's list the orders that the query `orderIds` finds. */
export async function raiseFlags(tx: Tx, kind: FlagKind, orderIds: SQL, now: Date) {
  await tx.execute(sql`
    insert into flags (order_id, kind, raised_at)
    select id, ${kind}, ${now} from (${orderIds}) flagged (id)
    on conflict (order_id, kind) do update set raised_at = excluded.raised_at, closed_at = null`);
}

export const raiseFlag = (tx: Tx, kind: FlagKind, orderId: string, now: Date) =>
  raiseFlags(tx, kind, sql`select ${orderId}::uuid`, now);

export const lowerFlag = (tx: Tx, kind: FlagKind, orderId: string, now: Date) =>
  tx
    .update(flags)
    .set({ closedAt: now })
    .where(and(eq(flags.orderId, orderId), eq(flags.kind, kind)))
    .returning();

export async function closeFlag(
  { database, clock }: Context,
  orderId: string,
  { kind, note }: { kind: FlagKind; note: string },
) {
  await database.transaction(async (tx) => {
    const now = clock.now();
    found((await lowerFlag(tx, kind, orderId, now))[0]);
    await recordAction(tx, { action: `close_${kind}`, subject: orderId, orderId, note, at: now });
  });
}
