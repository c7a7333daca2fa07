import { OPEN_STATUSES } from "@repasse/domain";
import type { Audit } from "@repasse/domain/operator";
import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { only, query } from "../db/database";
import { literals } from "../db/fragments";
import { readReconciledUntil } from "../payments/reconcile";

const MAX_PROBLEMS_PER_CHECK = 100;

/** Each query finds the `id` of every record that breaks its rule. */
const CHECKS: Record<string, { message: string; offenders: SQL }> = {
  stock: {
    message: "The listing's reserved and sold counts differ from its orders.",
    offenders: sql`
      select l.id from listings l left join (
        select listing_id, sum(qty) filter (where status = 'reserved') as reserved,
          sum(qty) filter (where status not in ('reserved', 'cancelled')) as sold
        from orders group by listing_id) o on o.listing_id = l.id
      where l.quantity_reserved <> coalesce(o.reserved, 0) or l.quantity_sold <> coalesce(o.sold, 0)
        or l.quantity_reserved + l.quantity_sold > l.quantity_total`,
  },
  offers: {
    message: "The tickets that the map shows for this sector differ from its listings.",
    offenders: sql`
      select concat_ws('/', event_id, date_id, sector_id) as id from (
        select event_id, date_id, sector_id, tickets from offer_counts
        union all select event_id, date_id, sector_id, -tickets_on_offer(l) from listings l) sides
      group by event_id, date_id, sector_id having sum(tickets) <> 0`,
  },
  payment: {
    message: "The order's status or total differs from the Pix that paid it.",
    offenders: sql`
      select o.id from orders o left join payments p on p.order_id = o.id and p.accepted
      where p.amount_cents is distinct from
        case when o.status not in ('reserved', 'cancelled') then o.total_cents end`,
  },
  transfer: {
    message: "This Pix lacks the payout or refund that its order calls for, or has a wrong one.",
    offenders: sql`
      select p.end_to_end_id as id
      from payments p join orders o on o.id = p.order_id
      left join transfers t on t.payment_id = p.end_to_end_id and t.status <> 'void'
      where not coalesce(case
        when not p.accepted or o.status = 'refunded' then t.kind = 'refund'
          and t.recipient_id = o.buyer_id and t.amount_cents + p.returned_cents >= p.amount_cents
          and t.amount_cents <= p.amount_cents
        when o.status = 'completed' then t.kind = 'payout'
          and t.recipient_id = o.seller_id and t.amount_cents = o.total_cents - o.fee_cents
        else t.id is null end, false)`,
  },
  refunded_twice: {
    message: "More of this Pix went back than came in, and the operator has not closed the case.",
    offenders: sql`
      select p.end_to_end_id as id
      from payments p join transfers t on t.payment_id = p.end_to_end_id
      where p.returned_cents > 0 and t.kind = 'refund' and t.status = 'paid'
        and t.amount_cents + p.returned_cents > p.amount_cents
        and not exists (select from flags
          where order_id = p.order_id and kind = 'forced_return' and closed_at is not null)`,
  },
  settlement: {
    message:
      "The transfer's status or amount differs from what the bank or the operator confirmed.",
    offenders: sql`
      select t.id from transfers t
      left join transfer_attempts a on a.transfer_id = t.id and a.state = 'done'
      where case
        when a.id is not null then t.status <> 'paid' or t.amount_cents <> a.amount_cents
        else t.status = 'paid' and t.amount_cents > 0
          and (t.taken_at is null or t.provider_ref is null) end`,
  },
  deleted_account: {
    message: "A deleted account still has an open order, a listing, a pending payout or a session.",
    offenders: sql`
      select u.id from users u where u.deleted_at is not null and (
        exists (select from orders where buyer_id = u.id
          and (status in ${literals(OPEN_STATUSES)} or delivery_email is not null))
        or exists (select from orders where seller_id = u.id and status in ${literals(OPEN_STATUSES)})
        or exists (select from listings where seller_id = u.id and state <> 'removed')
        or exists (select from transfers
          where recipient_id = u.id and kind = 'payout' and status = 'pending')
        or exists (select from sessions where user_id = u.id))`,
  },
};

const totals = sql`
  select coalesce(sum(p.amount_cents), 0)::float8 as "receivedCents",
    (coalesce(sum(p.returned_cents), 0) + coalesce(sum(t.amount_cents)
      filter (where t.kind = 'refund' and t.status = 'paid'), 0))::float8 as "refundedCents",
    coalesce(sum(t.amount_cents) filter (where t.kind = 'payout' and t.status = 'paid'), 0)::float8
      as "paidOutCents",
    coalesce(sum(p.amount_cents - t.amount_cents) filter (where t.kind = 'payout'), 0)::float8
      as "feeCents"
  from payments p left join transfers t on t.payment_id = p.end_to_end_id and t.status <> 'void'`;

/** Checks the stock and the money, all as of one moment. */
export function audit({ database }: Context): Promise<Audit> {
  return database.bulk.transaction(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    const problems: Audit["problems"] = [];
    for (const [check, { message, offenders }] of Object.entries(CHECKS)) {
      const rows = await query<{ id: string }>(
        tx,
        // Materialized, or the planner would expect the limit to end the scan early.
        sql`with found as materialized (${offenders}) select id from found limit ${MAX_PROBLEMS_PER_CHECK}`,
      );
      problems.push(...rows.map(({ id }) => ({ check, subject: id, message })));
    }
    const sums = only(await query<Omit<Audit["totals"], "heldCents">>(tx, totals));
    const heldCents = sums.receivedCents - sums.refundedCents - sums.paidOutCents - sums.feeCents;
    const reconciledUntil = (await readReconciledUntil(tx)).toISOString();
    return { problems, reconciledUntil, totals: { ...sums, heldCents } };
  });
}
