import {
  blockersAmong,
  CLAIM_WINDOW,
  FUNDED_STATUSES,
  MAX_LISTED_BLOCKERS,
  shift,
  type DeletionPreview,
} from "@repasse/domain";
import { sql } from "drizzle-orm";
import { dateIsCancelled } from "../catalogue/on-sale";
import type { Context } from "../context";
import { only, query, type Db } from "../db/database";
import { literals } from "../db/fragments";
import { openDebtCentsOf } from "../ledger/payee";
import { isUnfinished } from "../ledger/state";
import { selectOrders } from "../orders/views";

/** A user's unpaid holds, on both sides. A union, so that each half walks its own index. */
export const holdsOf = (userId: string) => sql`(
  select id, buyer_id, seller_id from orders where buyer_id = ${userId} and status = 'reserved'
  union all
  select id, buyer_id, seller_id from orders where seller_id = ${userId} and status = 'reserved')`;

async function findBlockers(context: Context, db: Db, userId: string) {
  const isFunded = sql`status in ${literals(FUNDED_STATUSES)}`;
  const enough = sql.raw(`limit ${MAX_LISTED_BLOCKERS + 1}`);
  const unsettled = await selectOrders(
    context,
    db,
    sql`where o.id = any (array(
        (select id from orders where buyer_id = ${userId} and ${isFunded} ${enough})
        union all
        (select id from orders where seller_id = ${userId} and ${isFunded}
          order by status, deliver_by, id ${enough})
        union all
        (select order_id from transfers
          where recipient_id = ${userId} and status = 'pending' and kind = 'payout' ${enough})))
      order by o.created_at, o.id ${enough}`,
  );
  return blockersAmong(unsettled, userId);
}

/** What stands in the way of a deletion, what it would do, and what would outlast it. */
export async function previewDeletion(
  context: Context,
  db: Db,
  userId: string,
): Promise<DeletionPreview> {
  const claimsOpenSince = shift(context.clock.now(), -CLAIM_WINDOW);
  const counts = await query<Omit<DeletionPreview, "blockers" | "hasMoreBlockers">>(
    db,
    sql`
      select (select claim_reference from users where id = ${userId}) as "claimReference",
        (select count(*)::int from listings where seller_id = ${userId} and state <> 'removed')
          as listings,
        (select count(*)::int from ${holdsOf(userId)} held) as holds,
        ${openDebtCentsOf(sql`${userId}`)} as "debtCents", unpaid.*, bought.*
      from (
        select coalesce(sum(amount_cents - sent_cents), 0)::float8 as "unpaidCents",
          coalesce(sum(amount_cents - sent_cents) filter (
            where t.status = 'failed' or t.route = 'key'), 0)::float8 as "mustClaimCents"
        from transfers t
        where t.recipient_id = ${userId} and ${isUnfinished}
          and (t.status = 'failed' or t.kind = 'refund')) unpaid,
      (select coalesce(sum(o.total_cents) filter (where ${dateIsCancelled}), 0)::float8
          as "mayBeOwedCents",
        coalesce(sum(o.qty) filter (
          where not ${dateIsCancelled} and d.closes_at > ${claimsOpenSince}), 0)::int as "ticketsAhead"
        from orders o join events e on e.id = o.event_id
        join event_dates d on d.event_id = o.event_id and d.id = o.date_id
        where o.buyer_id = ${userId} and o.status = 'completed') bought`,
  );
  return { ...only(counts), ...(await findBlockers(context, db, userId)) };
}
