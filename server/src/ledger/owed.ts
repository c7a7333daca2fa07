import { sql, type SQL } from "drizzle-orm";
import { v7 as newId } from "uuid";
import { only, query, type Tx } from "../db/database";

// What is owed, and to whom. These run in the transaction of whatever caused the debt.

async function owe(tx: Tx, kind: "payout" | "refund", payment: SQL, now: Date) {
  const terms =
    kind === "payout"
      ? sql`o.seller_id, o.total_cents - o.fee_cents, 'key',
          case when p.returned_cents > 0 then ${now}::timestamptz end`
      : sql`o.buyer_id, greatest(p.amount_cents - p.returned_cents, 0), 'return', null`;
  only(
    await query(
      tx,
      sql`
        insert into transfers (id, kind, order_id, payment_id, due_at, created_at,
          recipient_id, amount_cents, route, held_at)
        select ${newId()}, ${kind}, o.id, p.end_to_end_id, ${now}, ${now}, ${terms}
        from payments p join orders o on o.id = p.order_id where ${payment} returning id`,
    ),
  );
}

/** The Pix that paid this order now goes to its seller, or back to its buyer. */
export const oweForOrder = (tx: Tx, orderId: string, kind: "payout" | "refund", now: Date) =>
  owe(tx, kind, sql`p.order_id = ${orderId} and p.accepted`, now);

export const oweForStrayPix = (tx: Tx, endToEndId: string, now: Date) =>
  owe(tx, "refund", sql`p.end_to_end_id = ${endToEndId}`, now);

/** Locks by id, since two of these updates may share rows. */
const unfinished = (condition: SQL) => sql`id = any (array(
  select id from transfers where status in ('pending', 'failed') and ${condition}
  order by id for no key update))`;

/** `orderIds` is a query. An attempt already under way still runs to its end. */
export async function holdPayouts(tx: Tx, orderIds: SQL, now: Date) {
  await tx.execute(sql`
    update transfers set held_at = ${now}
    where ${unfinished(sql`kind = 'payout' and held_at is null and order_id in (${orderIds})`)}`);
}

/** A newly saved key gets a fresh set of tries, except where the operator has taken over. */
export async function restartTransfers(tx: Tx, userId: string, now: Date) {
  await tx.execute(sql`
    update transfers set status = 'pending', refusals = 0, due_at = ${now}
    where ${unfinished(sql`recipient_id = ${userId} and route = 'key' and taken_at is null`)}`);
}

const hasOpenAttempt = sql`exists (
  select from transfer_attempts a where a.transfer_id = t.id and a.state = 'open')`;

/**
 * Takes off a refund what has gone back by other means. With nothing left, it is paid. One that the
 * bank or the operator may be paying at this moment is left as it is.
 */
export async function trimRefund(tx: Tx, paymentId: string) {
  // Locked first, so that the next statement sees any attempt that was being opened.
  await tx.execute(
    sql`select from transfers where payment_id = ${paymentId} and status <> 'void' for no key update`,
  );
  await tx.execute(sql`
    update transfers t set amount_cents = greatest(p.amount_cents - p.returned_cents, 0),
      status = case when p.returned_cents >= p.amount_cents then 'paid' else t.status end,
      due_at = case when p.returned_cents < p.amount_cents then t.due_at end
    from payments p
    where t.payment_id = ${paymentId} and p.end_to_end_id = t.payment_id and t.kind = 'refund'
      and t.status in ('pending', 'failed') and t.taken_at is null and not ${hasOpenAttempt}`);
}
