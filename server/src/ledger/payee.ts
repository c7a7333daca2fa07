import { sql, type SQL } from "drizzle-orm";
import { only, query, type Db, type Tx } from "../db/database";
import { array } from "../db/fragments";
import { releaseEarly, type Now } from "./early-limit";
import { addHold, isHeldFor, liftHolds } from "./holds";
import { lockedIds, lockPayees } from "./rows";
import { isUnderWay, isUnfinished } from "./state";

export const openDebtCentsOf = (userId: SQL) => sql`(
  select coalesce(sum(debt_cents), 0)::float8 from transfers
  where recipient_id = ${userId} and debt_status = 'open')`;

export async function readOpenDebtCents(db: Db, userId: string): Promise<number> {
  const statement = sql`select ${openDebtCentsOf(sql`${userId}`)} as cents`;
  return only(await query<{ cents: number }>(db, statement)).cents;
}

/** True from the bank's first refusal of the user's present key. */
export const hasRefusedTransfer = (userId: SQL) => sql`exists (
  select from transfers t where t.recipient_id = ${userId} and ${isUnfinished}
    and t.route = 'key' and (t.status = 'failed' or t.refusals > 0))`;

/** Whether the account of a user named `u` gives a reason to hold their transfers. */
export const hasAccountHolds = (now: Now) => sql`(
  u.suspended_at is not null or coalesce(u.pix_key_held_until > ${now}, false)
  or ${openDebtCentsOf(sql`u.id`)} > 0)`;

/** Enough payouts to cover the debt: those already held for it, then the oldest. */
async function findDebtCover(tx: Tx, userId: string, debtCents: number) {
  const cover = await query<{ id: string }>(
    tx,
    sql`
      select id from (
        select t.id, sum(t.amount_cents - t.sent_cents) over (
          order by ${isHeldFor("debt")} desc, t.created_at, t.id
          rows between unbounded preceding and 1 preceding) as covered
        from transfers t
        where t.recipient_id = ${userId} and t.kind = 'payout' and ${isUnfinished}
          and not ${isUnderWay}) payouts
      where coalesce(covered, 0) < ${debtCents}`,
  );
  return cover.map(({ id }) => id);
}

interface Standing {
  isSuspended: boolean;
  isTrusted: boolean;
  hasNewKey: boolean;
  debtCents: number;
}

/** Brings the holds on a user's transfers in line with their suspension, trust, key and debts. */
export async function reviewPayee(tx: Tx, userId: string, now: Date) {
  await lockPayees(tx, sql`select ${userId}::uuid`);
  const standing = only(
    await query<Standing>(
      tx,
      sql`
        select u.suspended_at is not null as "isSuspended", u.trusted_at is not null as "isTrusted",
          coalesce(u.pix_key_held_until > ${now}, false) as "hasNewKey",
          ${openDebtCentsOf(sql`u.id`)} as "debtCents"
        from users u where u.id = ${userId}`,
    ),
  );
  const own = sql`t.recipient_id = ${userId}`;
  const cover = standing.debtCents > 0 ? await findDebtCover(tx, userId, standing.debtCents) : [];
  const holds = [
    ["suspension", standing.isSuspended, sql`t.kind = 'payout'`],
    ["new_key", standing.hasNewKey, sql`t.route = 'key'`],
    ["debt", cover.length > 0, sql`t.id = any (${array(cover, "uuid")})`],
  ] as const;
  for (const [reason, applies, touched] of holds) {
    if (applies) await addHold(tx, sql`${own} and ${touched}`, reason, now);
    await liftHolds(tx, applies ? sql`${own} and not (${touched})` : own, [reason], now);
  }
  if (standing.isTrusted) await releaseEarly(tx, own, now);
}

/** A newly saved key gets a fresh set of tries, except where the operator has taken over. */
export async function keySaved(tx: Tx, userId: string, now: Date) {
  const toKey = sql`t.recipient_id = ${userId} and t.route = 'key' and t.taken_at is null`;
  await tx.execute(sql`
    update transfers set status = 'pending', refusals = 0, due_at = ${now},
      trouble = case when stalled_since is not null then trouble end,
      trouble_detail = case when stalled_since is not null then trouble_detail end
    where id = ${lockedIds(sql`${isUnfinished} and ${toKey}`)}`);
  await reviewPayee(tx, userId, now);
}

/** Erases the copies of a user's Pix key. The amounts stay on the books. */
export async function eraseMoneyData(tx: Tx, userId: string) {
  await tx.execute(sql`
    with own as (
      select t.id from transfers t where t.recipient_id = ${userId} and t.order_id in (
        select id from orders where buyer_id = ${userId}
        union all select id from orders where seller_id = ${userId})),
    endings as (
      update transfers set key_ending = null
      where id in (select id from own) and key_ending is not null)
    update transfer_attempts set pix_key = null
    where transfer_id in (select id from own) and pix_key is not null`);
}
