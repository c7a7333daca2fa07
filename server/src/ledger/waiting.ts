import { HOUR, shift, TIMED_HOLDS } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { array } from "../db/fragments";
import { isUnfinished, transferState } from "./state";

const STALLED_AFTER = HOUR;

/** These need nothing from the operator, or stand on the list already as a dispute or a payout. */
const UNLISTED_HOLDS = array([...TIMED_HOLDS, "claim", "payout_under_way"], "text");

/**
 * Every transfer and debt that waits for the operator: kind, reasons, since, order_id, transfer_id,
 * user_id and amount_cents. The reasons are the holds, then the last trouble.
 */
export const waitingMoney = (now: Date) => sql`
  select * from (
    select case ${transferState}
        when 'taken' then 'transfer_taken'
        when 'stalled' then
          case when t.stalled_since <= ${shift(now, -STALLED_AFTER)} then 'transfer_stalled' end
        when 'held' then case when not t.holds <@ ${UNLISTED_HOLDS} then t.kind || '_held' end
        when 'failed' then t.kind || '_failed'
        when 'needs_key' then case when t.kind = 'refund' then 'refund_needs_key' end
        when 'by_hand' then
          case when t.status = 'failed' then t.kind || '_failed' else 'transfer_by_hand' end
        when 'queued' then case when t.trouble = 'unexplained' then 'transfer_stalled' end
      end as kind,
      array_remove(t.holds || t.trouble, null) as reasons,
      coalesce(t.taken_at, t.held_at, t.created_at) as since, t.order_id, t.id as transfer_id,
      t.recipient_id as user_id, t.amount_cents - t.sent_cents as amount_cents
    from transfers t where ${isUnfinished}) owed
  where kind is not null
  union all
  select 'debt', '{}', debt_since, order_id, id, recipient_id, debt_cents
  from transfers where debt_status = 'open'`;
