import type { Page } from "@repasse/domain";
import {
  ATTENTION_GROUPS,
  ATTENTION_KINDS,
  type AttentionCount,
  type AttentionItem,
  type attentionQuerySchema,
} from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { query, queryPage } from "../db/database";
import { array, iso, literals } from "../db/fragments";
import { cursorTime, limitFor, readCursor, toPage } from "../http/paging";
import { waitingMoney } from "../ledger/waiting";

/** Everything that waits for a person. Only what orders the list is read here, for all its rows. */
const waitingItems = (now: Date) => sql`(
  select kind, transfer_id::text as subject, since, order_id, transfer_id, user_id, amount_cents, reasons
  from (${waitingMoney(now)}) money
  union all
  select 'dispute', order_id::text, max(at), order_id, null, null, null, null
  from order_history h where status = 'disputed' group by order_id
  having (select status from orders where id = h.order_id) = 'disputed'
  union all
  select 'undelivered', o.id::text, d.starts_at, o.id, null, null, null, null
  from orders o join event_dates d on d.event_id = o.event_id and d.id = o.date_id
  where o.status = 'paid' and d.starts_at <= ${now} and coalesce(o.deliver_by, d.starts_at) <= ${now}
  union all
  select kind, subject, raised_at, order_id, null, user_id, amount_cents, null
  from flags where closed_at is null)`;

export async function countAttention({ database, clock }: Context): Promise<AttentionCount> {
  const rows = await query<{ kind: string; items: number }>(
    database.db,
    sql`select kind, count(*)::int as items from ${waitingItems(clock.now())} item group by kind`,
  );
  return {
    total: rows.reduce((sum, { items }) => sum + items, 0),
    byKind: Object.fromEntries(rows.map(({ kind, items }) => [kind, items])),
  };
}

const itemKey = z.tuple([cursorTime, z.enum(ATTENTION_KINDS), z.string().regex(/^[ -~]+$/)]);
const KINDS_BY_URGENCY = array(ATTENTION_KINDS, "text");

/** Oldest first, either over all kinds or within each. */
export async function listAttention(
  { database, clock }: Context,
  { cursor, limit, group, orderBy }: z.output<typeof attentionQuerySchema>,
): Promise<Page<AttentionItem>> {
  const after = readCursor(cursor, itemKey);
  const sortKey = (since = sql`i.since`, kind = sql`i.kind`, subject = sql`i.subject`) =>
    orderBy === "kind"
      ? sql`array_position(${KINDS_BY_URGENCY}, ${kind}), ${since}, ${subject}`
      : sql`${since}, ${kind}, ${subject}`;
  const afterKey =
    after && sortKey(sql`${after[0]}::timestamptz`, sql`${after[1]}::text`, sql`${after[2]}::text`);

  const rows = await queryPage<AttentionItem>(
    database.db,
    sql`
      select i.kind, i.subject, ${iso("i.since")} as since, i.order_id as "orderId",
        i.transfer_id as "transferId", i.user_id as "userId", e.id as "eventId", e.name as "eventName",
        coalesce(i.amount_cents, o.total_cents) as "amountCents", f.details,
        case i.kind when 'dispute' then array_remove(array[
            case o.last_cause when 'claim' then 'claim' else 'report' end,
            case when o.seller_reply is not null then 'replied' end], null)
          else coalesce(i.reasons, '{}') end as reasons,
        case i.kind when 'dispute' then o.report_reason end as quote,
        case when u.deleted_at is not null then u.claim_reference end as "claimReference"
      from (
        select * from ${waitingItems(clock.now())} i
        where i.kind in ${literals(group ? ATTENTION_GROUPS[group] : ATTENTION_KINDS)}
          ${afterKey && sql`and (${sortKey()}) > (${afterKey})`}
        order by ${sortKey()} ${limitFor(limit)}) i
      left join orders o on o.id = i.order_id
      left join flags f on f.subject = i.subject and f.kind = i.kind
      left join events e on e.id = coalesce(o.event_id, f.event_id)
      left join users u on u.id = i.user_id
      order by ${sortKey()}`,
  );
  return toPage(rows, limit, ({ since, kind, subject }) => [since, kind, subject]);
}
