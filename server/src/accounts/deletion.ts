import {
  blockersAmong,
  FUNDED_STATUSES,
  Refusal,
  type Blocker,
  type DeletionPreview,
} from "@repasse/domain";
import { and, eq, ne, sql } from "drizzle-orm";
import type { Context } from "../context";
import { only, query, type Db, type Tx } from "../db/database";
import { literals } from "../db/fragments";
import { takeTurnAtWideChange } from "../db/locks";
import { listings, resetCodes, sessions, users } from "../db/schema";
import { moveIfAllowed } from "../orders/move";
import { selectOrders } from "../orders/views";
import { lockUser } from "../sign-in/sessions";
import { eraseTries } from "../sign-in/throttle";

// A union, so that each half walks its own index.
const ordersOf = (userId: string) => sql`(
  select * from orders where buyer_id = ${userId}
  union all select * from orders where seller_id = ${userId})`;

async function findBlockers(context: Context, db: Db, userId: string): Promise<Blocker[]> {
  const unsettled = await selectOrders(
    context,
    db,
    sql`where o.id in (
        select id from ${ordersOf(userId)} o where status in ${literals(FUNDED_STATUSES)}
        union select order_id from transfers where recipient_id = ${userId} and status = 'pending')
      order by o.created_at, o.id`,
  );
  return blockersAmong(unsettled, userId);
}

export async function previewDeletion(context: Context, userId: string): Promise<DeletionPreview> {
  const { db } = context.database;
  const counts = await query<Omit<DeletionPreview, "blockers">>(
    db,
    sql`select (select claim_reference from users where id = ${userId}) as "claimReference",
      (select count(*)::int from listings where seller_id = ${userId} and state <> 'removed')
        as listings,
      (select count(*)::int from ${ordersOf(userId)} o where status = 'reserved') as holds,
      (select coalesce(sum(amount_cents), 0)::float8 from transfers
        where recipient_id = ${userId} and status in ('pending', 'failed')
          and (status = 'failed' or kind = 'refund')) as "unpaidCents"`,
  );
  const blockers = await findBlockers(context, db, userId);
  return { ...only(counts), blockers };
}

async function erasePersonalData(tx: Tx, user: { id: string; email: string | null }, now: Date) {
  await tx.execute(sql`
    update orders o set delivery_note = null, report_reason = null,
      delivery_email = case when buyer_id <> ${user.id} then delivery_email end,
      idempotency_key = case when buyer_id <> ${user.id} then idempotency_key end
    where id = any (array(
      select id from ${ordersOf(user.id)} own
      where buyer_id = ${user.id} or num_nonnulls(delivery_note, report_reason) > 0))`);
  await tx.execute(sql`
    update operator_actions set note = null
    where note is not null and order_id in (select id from ${ordersOf(user.id)} o)`);
  await tx.execute(sql`
    update transfer_attempts a set pix_key = null
    from ${ordersOf(user.id)} o join transfers t on t.order_id = o.id
    where t.recipient_id = ${user.id}
      and a.transfer_id = t.id and a.pix_key is not null`);
  await tx.delete(sessions).where(eq(sessions.userId, user.id));
  await tx.delete(resetCodes).where(eq(resetCodes.userId, user.id));
  await eraseTries(tx, user.email ? [user.id, user.email] : [user.id]);
  await tx
    .update(users)
    .set({
      name: null,
      email: null,
      phone: null,
      instagram: null,
      pixKeyType: null,
      pixKey: null,
      passwordHash: null,
      deletedAt: now,
    })
    .where(eq(users.id, user.id));
}

/** Every write that could add a blocker first locks the user, so none can slip past the check. */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  await context.database.transaction(async (tx) => {
    await takeTurnAtWideChange(tx);
    const user = await lockUser(tx, userId, "update");
    const blockers = await findBlockers(context, tx, userId);
    if (blockers[0]) throw new Refusal(blockers[0].code, { blockers });

    const now = context.clock.now();
    const holds = await query<{ id: string }>(
      tx,
      sql`select id from ${ordersOf(userId)} o where status = 'reserved'`,
    );
    for (const hold of holds) await moveIfAllowed(tx, hold.id, "account_deleted", now);
    await tx
      .update(listings)
      .set({ state: "removed", updatedAt: now })
      .where(and(eq(listings.sellerId, userId), ne(listings.state, "removed")));
    await erasePersonalData(tx, user, now);
  });
}
