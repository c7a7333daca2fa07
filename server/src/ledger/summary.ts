import {
  orderMoney,
  transferWait,
  type Instant,
  type OrderMoney,
  type OrderTransfer,
  type TransferState,
} from "@repasse/domain";
import { max } from "date-fns/max";
import { sql } from "drizzle-orm";
import { iso } from "../db/fragments";
import { isUnfinished, transferState } from "./state";

export interface TransferFacts extends Omit<OrderTransfer, "waitsFor" | "dueAt"> {
  state: TransferState;
  newKeyUntil: string | null;
}

export type TransferSummary = OrderMoney;

/**
 * The transfers of an order named `o`. A dropped one shows only as much as had been paid. Other
 * tables are read only in the cases that need them.
 */
export const transfersColumn = sql`(
  select json_agg(facts) from (
    select t.kind, t.reason, ${transferState} as state,
      case t.status when 'void' then 'paid' else t.status end as status,
      case when t.status = 'void' then t.sent_cents when t.kind = 'payout' then t.amount_cents
        else (select amount_cents from payments where end_to_end_id = t.payment_id) end
        as "amountCents",
      ${iso("t.paid_at")} as "paidAt", t.provider_ref as "endToEndId", t.holds as "holdReasons",
      case when t.route = 'key' and ${isUnfinished} then t.refusals else 0 end as refusals,
      case when t.refusals > 0 and t.holds = '{}' then ${iso("t.due_at")} end as "nextTryAt",
      t.key_ending as "keyEnding", coalesce(t.trouble = 'came_back', false) as "cameBack",
      case when t.debt_status = 'open' then t.debt_cents else 0 end as "debtCents",
      case when 'new_key' = any (t.holds)
        then (select ${iso("pix_key_held_until")} from users where id = t.recipient_id) end
        as "newKeyUntil"
    from transfers t where t.order_id = o.id and (t.status <> 'void' or t.sent_cents > 0)
    order by t.created_at, t.id) facts) as transfers`;

/** An order's money fields, from its `transfersColumn` and the end of its time for claims. */
export function summariseTransfers(rows: TransferFacts[] | null, claimUntil: Instant): OrderMoney {
  return orderMoney(
    (rows ?? []).map(({ state, newKeyUntil, ...transfer }) => {
      const ends = [
        transfer.holdReasons.includes("show") ? claimUntil : [],
        newKeyUntil ?? [],
      ].flat();
      return Object.assign(transfer, {
        waitsFor: transferWait(state, transfer.holdReasons),
        dueAt: ends.length > 0 ? max(ends).toISOString() : null,
      });
    }),
  );
}
