import type { Order, TransferStatus, TransferWait } from "@repasse/domain";
import { sql } from "drizzle-orm";

export interface TransferFacts {
  kind: "payout" | "refund";
  status: Exclude<TransferStatus, "none">;
  /** The whole Pix, for a refund: what the bank sent back itself reaches the buyer too. */
  paymentCents: number;
  waitsFor: TransferWait | null;
}

/** Why a transfer `t` to the user `u` is not on its way. */
export const waitsFor = sql`case
  when t.status = 'paid' then null
  when t.held_at is not null or t.taken_at is not null then 'operator'
  when t.status = 'failed' or (t.route = 'key' and u.pix_key is null) then 'key'
  when t.due_at is null then 'operator' end`;

/** The transfers of an order named `o`. */
export const transfersColumn = sql`(
  select json_agg(json_build_object(
    'kind', t.kind, 'status', t.status, 'paymentCents', p.amount_cents, 'waitsFor', ${waitsFor}))
  from transfers t join users u on u.id = t.recipient_id
  join payments p on p.end_to_end_id = t.payment_id
  where t.order_id = o.id and t.status <> 'void') as transfers`;

export type TransferSummary = Pick<
  Order,
  "payoutStatus" | "payoutWaitsFor" | "refundStatus" | "refundWaitsFor" | "refundCents"
>;

const WORST_FIRST = ["failed", "pending", "paid"] as const;

/** An order may have several refunds, one for each stray Pix. It shows the least advanced. */
export function summariseTransfers(transfers: TransferFacts[]): TransferSummary {
  const payout = transfers.find(({ kind }) => kind === "payout");
  const refunds = transfers.filter(({ kind }) => kind === "refund");
  return {
    payoutStatus: payout?.status ?? "none",
    payoutWaitsFor: payout?.waitsFor ?? null,
    refundStatus:
      WORST_FIRST.find((worst) => refunds.some(({ status }) => status === worst)) ?? "none",
    refundWaitsFor: refunds.find((refund) => refund.waitsFor)?.waitsFor ?? null,
    refundCents: refunds.reduce((sum, { paymentCents }) => sum + paymentCents, 0),
  };
}
