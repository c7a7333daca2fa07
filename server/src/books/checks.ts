import { OPEN_STATUSES, type TransferKind } from "@repasse/domain";
import type { BooksCheck } from "@repasse/domain/operator";
import { sql, type SQL } from "drizzle-orm";
import { literals } from "../db/fragments";
import { dayOf, eachAccount, positions } from "../ledger/movements";

/** Joins to a Pix named `p` its transfer of this kind, under the kind's name. */
const joinLive = (kind: TransferKind) =>
  sql.raw(`left join transfers ${kind} on ${kind}.payment_id = p.end_to_end_id
    and ${kind}.kind = '${kind}' and ${kind}.status <> 'void'`);

/** The ids whose amounts don't cancel out. */
const differences = (side: SQL, negatedSide: SQL) => sql`
  select id from (${side} union all ${negatedSide}) sides group by id
  having (${eachAccount((name) => `sum(${name})`)}) <> (${eachAccount(() => "0")})`;

/** Each query finds the `id` of every record that breaks its rule. */
export const CHECKS = {
  stock: sql`
    select l.id from listings l left join (
      select listing_id, sum(qty) filter (where status = 'reserved') as reserved,
        sum(qty) filter (where status not in ('reserved', 'cancelled')) as sold,
        sum(qty) filter (where status = 'refunded') as refunded
      from orders group by listing_id) o on o.listing_id = l.id
    where l.quantity_reserved <> coalesce(o.reserved, 0) or l.quantity_sold <> coalesce(o.sold, 0)
      or l.quantity_refunded <> coalesce(o.refunded, 0)
      or l.quantity_reserved + l.quantity_sold > l.quantity_total`,
  offers: sql`
    select concat_ws('/', event_id, date_id, sector_id) as id from (
      select event_id, date_id, sector_id, ticket_type, tickets, held from offer_counts
      union all
      select event_id, date_id, sector_id, ticket_type, -tickets_on_offer(l), -quantity_reserved
      from listings l) sides
    group by event_id, date_id, sector_id, ticket_type having sum(tickets) <> 0 or sum(held) <> 0`,
  payment: sql`
    select o.id from orders o left join payments p on p.order_id = o.id and p.accepted
    where p.amount_cents is distinct from
      case when o.status not in ('reserved', 'cancelled') then o.total_cents end`,
  transfer: sql`
    select p.end_to_end_id as id
    from payments p join orders o on o.id = p.order_id ${joinLive("payout")} ${joinLive("refund")}
    where payout.recipient_id <> o.seller_id or payout.amount_cents <> o.total_cents - o.fee_cents
      or refund.recipient_id <> o.buyer_id or refund.amount_cents > p.amount_cents
      or refund.amount_cents + p.returned_cents < p.amount_cents
      or not coalesce(case
        when not p.accepted then refund.id is not null or payout.status = 'paid'
        when o.status = 'refunded' then refund.id is not null
          and (payout.id is null or payout.status = 'paid' or 'order_refunded' = any (payout.holds))
        when o.status = 'completed' then payout.id is not null and coalesce(refund.status = 'paid', true)
        when o.status = 'disputed' then coalesce(refund.status = 'paid', true)
          and (payout.id is null or payout.status = 'paid' or 'claim' = any (payout.holds))
        else payout.id is null and refund.id is null end, false)`,
  refunded_twice: sql`
    select p.end_to_end_id as id from payments p ${joinLive("refund")}
    where refund.sent_cents + p.returned_cents > p.amount_cents
      and exists (select from flags where order_id = p.order_id and closed_at is null
        and kind in ('forced_return', 'partial_return', 'found_at_bank'))`,
  settlement: sql`
    select t.id from transfers t left join (
      select transfer_id, sum(amount_cents - returned_cents) as cents from transfer_attempts
      where state = 'done' group by transfer_id) sent on sent.transfer_id = t.id
    where (t.status = 'paid') <> (t.sent_cents >= t.amount_cents)
      or case when t.taken_at is not null and t.provider_ref is not null
        then t.sent_cents < coalesce(sent.cents, 0) else t.sent_cents <> coalesce(sent.cents, 0) end`,
  movements: differences(
    sql`select payment_id as id, ${eachAccount()} from (${positions}) present`,
    sql`select payment_id, ${eachAccount((name) => `-${name}`)} from movements`,
  ),
  daily_totals: differences(
    sql`select day::text as id, ${eachAccount()} from daily_totals`,
    sql`select ${dayOf(sql`at`)}::text, ${eachAccount((name) => `-${name}`)} from movements`,
  ),
  deleted_account: sql`
    select u.id from users u where u.deleted_at is not null and (
      exists (select from orders where buyer_id = u.id
        and (status in ${literals(OPEN_STATUSES)} or delivery_email is not null))
      or exists (select from orders where seller_id = u.id and status in ${literals(OPEN_STATUSES)}
        and last_cause <> 'claim')
      or exists (select from listings where seller_id = u.id and state <> 'removed')
      or exists (select from transfers
        where recipient_id = u.id and kind = 'payout' and status = 'pending')
      or exists (select from sessions where user_id = u.id))`,
} satisfies Record<Exclude<BooksCheck, "balance">, SQL>;
