import { HOUR, recordId, shift, type Page } from "@repasse/domain";
import { ATTENTION_KINDS, type AttentionItem } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { query } from "../db/database";
import { iso } from "../db/fragments";
import { cursorTime, limitFor, readCursor, toPage, type PageRequest } from "../http/paging";

const STALLED_AFTER = HOUR;
const itemKey = z.tuple([cursorTime, z.enum(ATTENTION_KINDS), recordId]);

/** Everything that waits for a person, oldest first. */
export async function listAttention(
  { database, clock }: Context,
  { cursor, limit }: PageRequest,
): Promise<Page<AttentionItem>> {
  const now = clock.now();
  const after = readCursor(cursor, itemKey);
  const rows = await query<AttentionItem>(
    database.bulk.db,
    sql`
      with item (kind, order_id, since, transfer_id, amount_cents, claim_reference) as (
        select 'dispute', o.id, (select max(at) from order_history where order_id = o.id),
          null::uuid, null::bigint, null::text
        from orders o where o.status = 'disputed'
        union all
        select 'undelivered', o.id, d.starts_at, null, null, null
        from orders o join event_dates d on d.event_id = o.event_id and d.id = o.date_id
        where o.status = 'paid' and d.starts_at <= ${now}
        union all
        select kind, order_id, raised_at, null, null, null from flags where closed_at is null
        union all
        select case
            when t.taken_at is not null then 'transfer_taken'
            when t.held_at is not null then 'payout_held'
            when t.status = 'failed' then t.kind || '_failed'
            when t.stalled_since <= ${shift(now, -STALLED_AFTER)} then 'transfer_stalled'
            when t.route = 'key' and u.pix_key is null
              then case when t.kind = 'refund' then 'refund_needs_key' end
            when t.due_at is null then 'transfer_by_hand' end,
          t.order_id, coalesce(t.taken_at, t.held_at, t.created_at), t.id, t.amount_cents,
          case when u.deleted_at is not null then u.claim_reference end
        from transfers t join users u on u.id = t.recipient_id
        where t.status in ('pending', 'failed'))
      select i.kind, i.order_id as "orderId", e.name as "eventName",
        coalesce(i.amount_cents, o.total_cents)::float8 as "amountCents", ${iso("i.since")} as since,
        i.transfer_id as "transferId", i.claim_reference as "claimReference"
      from item i join orders o on o.id = i.order_id join events e on e.id = o.event_id
      where i.kind is not null
        ${after && sql`and (i.since, i.kind, coalesce(i.transfer_id, i.order_id)) > (${after[0]}::timestamptz, ${after[1]}, ${after[2]}::uuid)`}
      order by i.since, i.kind, coalesce(i.transfer_id, i.order_id) ${limitFor(limit)}`,
  );
  return toPage(rows, limit, (item) => [item.since, item.kind, item.transferId ?? item.orderId]);
}
