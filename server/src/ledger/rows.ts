import type { TransferKind } from "@repasse/domain";
import { and, eq, sql, type SQL } from "drizzle-orm";
import type { Db, Tx } from "../db/database";
import { after } from "../db/fragments";
import { builtOnce, hotCommand } from "../db/hot";
import { transferAttempts, transfers } from "../db/schema";

export type TransferRow = typeof transfers.$inferSelect;
export type Attempt = typeof transferAttempts.$inferSelect;

const PAYEE_LOCKS = 7310;

const payeeLocks = (userIds: SQL) => sql`
  select pg_advisory_xact_lock(${sql.raw(String(PAYEE_LOCKS))}, key) from (
    select distinct hashtext(id::text) as key from (${userIds}) payees (id) order by key) keys`;

/**
 * A seller's early limit and debts span all their payouts, so changes to those take turns. This
 * comes after the order's lock and before any transfer's. `userIds` is a query.
 */
export async function lockPayees(tx: Tx, userIds: SQL) {
  await tx.execute(payeeLocks(userIds));
}

const lockOrdersAndPayees = hotCommand<{ orderIds: string[] }>(
  "lock orders' money",
  ({ orderIds }) => sql`
    with parties as materialized (
      select from users where id = any (array(
        select unnest(array[buyer_id, seller_id]) from orders where id = any (${orderIds}::uuid[])))
      order by id for share),
    locked as materialized (
      select from orders where ${after("parties")} and id = any (${orderIds}::uuid[])
      order by id for no key update)
    ${payeeLocks(sql`
      select recipient_id from transfers
      where ${after("locked")} and order_id = any (${orderIds}::uuid[]) and kind = 'payout'`)}`,
);

const lockRows = builtOnce<{ orderIds: string[] }, TransferRow[]>((db, { orderIds }) =>
  db
    .select()
    .from(transfers)
    .where(sql`${transfers.orderId} = any (${orderIds}::uuid[])`)
    .orderBy(transfers.id)
    .for("no key update"),
);

/**
 * Locks the orders, their parties and their transfers, which keeps any move out. To make a move as
 * well, call `lockOrder` first.
 */
export async function lockTransfersOf(tx: Tx, ...orderIds: string[]): Promise<TransferRow[]> {
  await lockOrdersAndPayees(tx, { orderIds });
  return lockRows(tx, { orderIds });
}

/** The transfers, named `t`, that meet a condition. Locked by id, since two changes may overlap. */
export const lockedIds = (condition: SQL) => sql`any (array(
  select t.id from transfers t where ${condition} order by t.id for no key update))`;

export const withId = (transferId: string) => sql`t.id = ${transferId}`;

export const changeTransfer = (db: Db, id: string, changes: Partial<TransferRow>) =>
  db.update(transfers).set(changes).where(eq(transfers.id, id));

export const isOpenAttemptOf = (transferId: string | SQL) =>
  and(eq(transferAttempts.transferId, transferId), sql`${transferAttempts.state} = 'open'`);

export const findOpenAttempt = async (db: Db, transferId: string): Promise<Attempt | undefined> =>
  (await db.select().from(transferAttempts).where(isOpenAttemptOf(transferId)))[0];

export const findLive = (rows: TransferRow[], paymentId: string, kind: TransferKind) =>
  rows.find((row) => row.paymentId === paymentId && row.kind === kind && row.status !== "void");

/** A payout that was dropped after only part of it had come back. The rest is with the seller. */
export const findPartlyKept = (rows: TransferRow[], paymentId: string) =>
  rows.find(
    (row) =>
      row.paymentId === paymentId &&
      row.kind === "payout" &&
      row.status === "void" &&
      row.sentCents > 0,
  );

export const isStillOwed = ({ status }: Pick<TransferRow, "status">) =>
  status === "pending" || status === "failed";

export const NO_TROUBLE = { stalledSince: null, trouble: null, troubleDetail: null };

/** What is cleared when a transfer becomes paid or void. */
export const FINISHED: Partial<TransferRow> = {
  ...NO_TROUBLE,
  dueAt: null,
  holds: [],
  heldAt: null,
};
