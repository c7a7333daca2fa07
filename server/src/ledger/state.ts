import type { PayoutProgress } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { only, query, type Db } from "../db/database";

// SQL about a transfer named `t`.

export const isUnfinished = sql`t.status in ('pending', 'failed')`;

export const hasOpenAttempt = sql`exists (
  select from transfer_attempts a where a.transfer_id = t.id and a.state = 'open')`;

/** The bank or the operator may be paying it at this moment. */
export const isUnderWay = sql`(t.taken_at is not null or ${hasOpenAttempt})`;

/** The state that keeps it from being sent, or null if none does. */
export const obstacle = sql`case
  when t.status in ('paid', 'void') then t.status
  when t.taken_at is not null then 'taken'
  when t.holds <> '{}' then 'held'
  when t.status = 'failed' then case t.route when 'key' then 'failed' else 'by_hand' end
  when t.route = 'key' and (select pix_key from users where id = t.recipient_id) is null
    then 'needs_key' end`;

/** The one definition of a `TransferState`. A stall comes first, since its attempt may be open. */
export const transferState = sql`case when t.stalled_since is not null then 'stalled'
  else coalesce(${obstacle}, case when t.due_at is null then 'by_hand' else 'queued' end) end`;

/**
 * The `PayoutProgress` of an order named `o`. It changes only under the order's lock, so it can be
 * relied on in any statement after the one that took that lock.
 */
export const payoutStage = sql`coalesce((
  select case when t.status = 'paid' then 'gone' when ${isUnderWay} then 'under_way' else 'unsent' end
  from transfers t where t.order_id = o.id and t.kind = 'payout' and t.status <> 'void'
  order by t.created_at limit 1), 'none')`;

export async function readPayoutStage(db: Db, orderId: string) {
  const statement = sql`select ${payoutStage} as stage from orders o where o.id = ${orderId}`;
  return only(await query<{ stage: PayoutProgress }>(db, statement)).stage;
}
