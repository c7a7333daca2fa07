import { eq, sql } from "drizzle-orm";
import type { Tx } from "../db/database";
import { resetCodes, sessions, users } from "../db/schema";
import { eraseMoneyData } from "../ledger/payee";
import { eraseNotices } from "../notices/personal-data";
import { eraseTries } from "../sign-in/throttle";

const orderIdsOf = (userId: string) => sql`
  select id from orders where buyer_id = ${userId}
  union all select id from orders where seller_id = ${userId}`;

/** What one party wrote to the other may name either, so it goes with either. */
async function eraseOrderTexts(tx: Tx, userId: string) {
  // Locked by id, since the other party may be deleting their account at this moment.
  await tx.execute(sql`
    with written as materialized (
      select id from orders
      where id = any (array(${orderIdsOf(userId)}))
        and (buyer_id = ${userId}
          or num_nonnulls(details, delivery_note, report_reason, seller_reply, ruling_message) > 0)
      order by id for no key update)
    update orders set
      delivery_note_removed = delivery_note_removed or delivery_note is not null,
      delivery_note = null, report_reason = null, seller_reply = null, ruling_message = null,
      details = case when seller_id <> ${userId} then details end,
      delivery_email = case when buyer_id <> ${userId} then delivery_email end,
      former_delivery_email = case when buyer_id <> ${userId} then former_delivery_email end,
      delivered_to = case when buyer_id <> ${userId} then delivered_to end,
      buyer_note = case when buyer_id <> ${userId} then buyer_note end,
      idempotency_key = case when buyer_id <> ${userId} then idempotency_key end
    where id = any (array(select id from written))`);
}

/** The operator's notes on the user, on their listings and on their orders. */
async function eraseOperatorNotes(tx: Tx, userId: string) {
  await tx.execute(sql`
    update operator_actions set note = null
    where position = any (array(
      select position from operator_actions
      where note is not null and (order_id = any (array(${orderIdsOf(userId)}))
        or subject = any (array(
          select ${userId}::text
          union all select id::text from listings where seller_id = ${userId})))
      order by position for no key update))`);
}

/** Leaves the user's row with no more than an id, a claim reference and dates. */
export async function erasePersonalData(
  tx: Tx,
  user: { id: string; email: string | null },
  now: Date,
) {
  await tx.execute(
    sql`update listings set details = null where seller_id = ${user.id} and details is not null`,
  );
  await eraseOrderTexts(tx, user.id);
  await eraseOperatorNotes(tx, user.id);
  await eraseMoneyData(tx, user.id);
  await eraseNotices(tx, user.id);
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
      pixKeyHeldUntil: null,
      passwordHash: null,
      passwordResetAt: null,
      language: sql`default`,
      emailConfirmedAt: null,
      emailRefusedAt: null,
      deletedAt: now,
    })
    .where(eq(users.id, user.id));
}
