import type { Order, TransferStatus, TransferWait } from "@repasse/domain";
import { sql } from "drizzle-orm";

export interface TransferFacts {
  kind: "payout" | "refund";
  status: Exclude<TransferStatus, "none">;
  /** The whole Pix, since what the bank sent back itself reaches the buyer too. */
  refundCents: number;
  waitsFor: TransferWait | null;
}

/** The transfers of an order named `o`. Other tables are read only in the cases that need them. */
export const transfersColumn = sql`(
  select json_agg(facts) from (
    select t.kind, t.status,
      case when t.kind = 'payout' then 0
        else (select amount_cents from payments where end_to_end_id = t.payment_id) end
        as "refundCents",
      case
        when t.status = 'paid' then null
        when t.held_at is not null or t.taken_at is not null then 'operator'
        when t.status = 'failed' then 'key'
        when t.route = 'key' and (select pix_key from users where id = t.recipient_id) is null
          then 'key'
        when t.due_at is null then 'operator' end as "waitsFor"
    from transfers t where t.order_id = o.id and t.status <> 'void') facts) as transfers`;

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
    refundCents: refunds.reduce((sum, { refundCents }) => sum + refundCents, 0),
  };
}
