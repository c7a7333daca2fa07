-- What 0.1.0 held stays with the operator.
update transfers t set holds = case when p.returned_cents > 0
    then '{review,forced_return}'::text[] else '{review}' end
from payments p
where p.end_to_end_id = t.payment_id and t.held_at is not null and t.status in ('pending', 'failed');
--> statement-breakpoint
update transfers t set reason = case
    when p.accepted then 'order_refunded'
    when p.amount_cents <> o.total_cents then 'wrong_amount'
    when o.status = 'cancelled' then 'late_payment'
    else 'duplicate_payment' end
from payments p join orders o on o.id = p.order_id
where p.end_to_end_id = t.payment_id and t.kind = 'refund';
--> statement-breakpoint
update transfers set trouble = 'refused' where status in ('pending', 'failed') and refusals > 0;
--> statement-breakpoint
-- 0.1.0 never used an id twice.
update transfer_attempts set is_spent = true where state = 'failed';
--> statement-breakpoint
-- Payouts that could still come back are looked up once more, spread over a day.
update transfers t set sent_cents = t.amount_cents, paid_at = sent.at,
  key_ending = substring(sent.pix_key from '[^@]{1,4}(?:@.*)?$'),
  check_at = case when sent.route = 'key' and sent.at > now() - interval '90 days'
    then now() + random() * interval '1 day' end
from (
  select t.id, a.route, a.pix_key, coalesce(a.started_at, settled.at, t.created_at) as at
  from transfers t
  left join transfer_attempts a on a.transfer_id = t.id and a.state = 'done'
  left join (
    select subject, min(at) as at from operator_actions where action = 'settle_transfer'
    group by subject) settled on settled.subject = t.id::text
  where t.status = 'paid') sent
where sent.id = t.id;
--> statement-breakpoint
-- Each Pix's history: it came, it was owed onward, it went, and some of it was taken back.
insert into movements (payment_id, kind, at, end_to_end_id, received_cents, refunded_cents,
  paid_out_cents, fee_cents, open_orders_cents, unsent_payouts_cents, unsent_refunds_cents, loss_cents)
select p.end_to_end_id, m.*
from payments p
left join transfers t on t.payment_id = p.end_to_end_id and t.status <> 'void'
left join flags f on f.order_id = p.order_id and f.kind = 'forced_return',
lateral (
  select 'payment' as kind, p.settled_at as at, null::text, p.amount_cents, 0, 0, 0,
    case when p.accepted then p.amount_cents else 0 end, 0,
    case when p.accepted then 0 else p.amount_cents end, 0
  union all
  select 'payout_owed', t.created_at, null, 0, 0, 0, p.amount_cents - t.amount_cents,
    -p.amount_cents, t.amount_cents, 0, 0
  where t.kind = 'payout'
  union all
  select 'refund_owed', t.created_at, null, 0, 0, 0, 0, -p.amount_cents, 0, p.amount_cents, 0
  where t.kind = 'refund' and p.accepted
  union all
  select 'payout', t.paid_at, t.provider_ref, 0, 0, t.sent_cents, 0, 0, -t.sent_cents, 0, 0
  where t.kind = 'payout' and t.sent_cents > 0
  union all
  select 'refund', t.paid_at, t.provider_ref, 0, t.sent_cents, 0, 0, 0, 0, -t.sent_cents, 0
  where t.kind = 'refund' and t.sent_cents > 0
  union all
  select 'bank_return', coalesce(f.raised_at, p.settled_at), null, 0, p.returned_cents, 0,
    case when t.kind = 'payout' then -least(p.returned_cents, p.amount_cents - t.amount_cents) else 0 end,
    case when t.id is null then -p.returned_cents else 0 end, 0,
    case when t.kind = 'refund' then t.amount_cents - p.amount_cents else 0 end,
    greatest(p.returned_cents + coalesce(t.amount_cents, 0) - p.amount_cents, 0)
  where p.returned_cents > 0) m;
--> statement-breakpoint
insert into daily_totals (day, writer, payments, refunds, payouts, received_cents, refunded_cents,
  paid_out_cents, fee_cents, open_orders_cents, unsent_payouts_cents, unsent_refunds_cents, loss_cents)
select (at at time zone 'America/Sao_Paulo')::date, 0, count(*) filter (where kind = 'payment'),
  count(*) filter (where refunded_cents > 0), count(*) filter (where paid_out_cents > 0),
  sum(received_cents), sum(refunded_cents), sum(paid_out_cents), sum(fee_cents),
  sum(open_orders_cents), sum(unsent_payouts_cents), sum(unsent_refunds_cents), sum(loss_cents)
from movements group by 1;
