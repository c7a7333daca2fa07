import { sql } from "drizzle-orm";
import type { Tx } from "../db/database";
import { addHold } from "./holds";
import { postMovements } from "./movements";
import type { PixOfOrder } from "./refunded-payouts";
import { lockTransfersOf } from "./rows";
import { isUnderWay, isUnfinished } from "./state";

/**
 * Takes off a refund what has gone back by other means. With nothing left, it is paid. One that is
 * under way is left as it is. The caller has locked the order's transfers, and posts the movement.
 */
export async function trimRefund(tx: Tx, paymentId: string, now: Date) {
  await tx.execute(sql`
    update transfers t set amount_cents = greatest(p.amount_cents - p.returned_cents, t.sent_cents)
    from payments p
    where p.end_to_end_id = ${paymentId} and t.payment_id = p.end_to_end_id and t.kind = 'refund'
      and ${isUnfinished} and not ${isUnderWay} and p.returned_cents > 0`);
  await tx.execute(sql`
    update transfers t set status = 'paid', paid_at = ${now}, check_at = ${now}, due_at = null,
      holds = '{}', held_at = null, stalled_since = null, trouble = null, trouble_detail = null
    where t.payment_id = ${paymentId} and t.kind = 'refund' and ${isUnfinished}
      and t.amount_cents = t.sent_cents`);
}

/** For a Pix of which more has just been found to have gone back without a refund of ours. */
export async function applyReturn(
  tx: Tx,
  { orderId, paymentId, reference }: PixOfOrder & { reference?: string | null },
  now: Date,
) {
  await lockTransfersOf(tx, orderId);
  // A whole return refunds the order, which drops an unsent payout with no need for a review.
  const isPartial = sql`exists (select from payments p
    where p.end_to_end_id = t.payment_id and p.returned_cents < p.amount_cents)`;
  const payout = sql`t.payment_id = ${paymentId} and t.kind = 'payout'`;
  await addHold(tx, sql`${payout} and ${isPartial}`, "forced_return", now);
  await trimRefund(tx, paymentId, now);
  await postMovements(tx, [paymentId], "bank_return", now, reference);
}
