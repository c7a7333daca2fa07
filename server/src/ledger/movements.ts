import { FUNDED_STATUSES } from "@repasse/domain";
import { BOOKS_TIME_ZONE, type MovementKind } from "@repasse/domain/operator";
import { sql, type SQL } from "drizzle-orm";
import type { Tx } from "../db/database";
import { literals } from "../db/fragments";
import { hotCommand } from "../db/hot";
import { isUnfinished } from "./state";

export const ACCOUNTS = [
  "received_cents",
  "refunded_cents",
  "paid_out_cents",
  "fee_cents",
  "open_orders_cents",
  "unsent_payouts_cents",
  "unsent_refunds_cents",
  "loss_cents",
] as const;

/** Writes the same SQL for each column of the books. */
export const eachAccount = (write = (column: string) => column) =>
  sql.raw(ACCOUNTS.map(write).join(", "));

/** The day in the books on which a moment falls. */
export const dayOf = (moment: SQL) =>
  sql`(${moment} at time zone ${sql.raw(`'${BOOKS_TIME_ZONE}'`)})::date`;

const sumOf = (value: string, condition: SQL) =>
  sql`coalesce(sum(${sql.raw(value)}) filter (where ${condition}), 0)`;

/**
 * Where the money of each Pix, named `p`, stands now. What is held comes from its order and its
 * unsent transfers. The fee is what a payout leaves of the Pix, and a loss is what it lacks.
 */
export const positions = sql`
  select p.end_to_end_id as payment_id,
    p.amount_cents + t.repaid as received_cents,
    p.returned_cents + t.refunded as refunded_cents,
    t.paid_out as paid_out_cents,
    case when t.payouts > 0 and t.refunds = 0 then greatest(rest.cents, 0) else 0 end as fee_cents,
    case when p.accepted and o.status in ${literals(FUNDED_STATUSES)} and t.payouts + t.refunds = 0
      then p.amount_cents - p.returned_cents else 0 end as open_orders_cents,
    t.unsent_payouts as unsent_payouts_cents,
    t.unsent_refunds as unsent_refunds_cents,
    greatest(-rest.cents, 0) - t.repaid as loss_cents
  from payments p join orders o on o.id = p.order_id,
    lateral (
      select count(*) filter (where t.kind = 'payout' and t.status <> 'void') as payouts,
        count(*) filter (where t.kind = 'refund' and t.status <> 'void') as refunds,
        ${sumOf("t.sent_cents", sql`t.kind = 'payout'`)} as paid_out,
        ${sumOf("t.sent_cents", sql`t.kind = 'refund'`)} as refunded,
        ${sumOf("t.amount_cents - t.sent_cents", sql`t.kind = 'payout' and ${isUnfinished}`)} as unsent_payouts,
        ${sumOf("t.amount_cents - t.sent_cents", sql`t.kind = 'refund' and ${isUnfinished}`)} as unsent_refunds,
        ${sumOf("t.debt_cents", sql`t.debt_status = 'repaid'`)} as repaid
      from transfers t where t.order_id = p.order_id and t.payment_id = p.end_to_end_id) t,
    lateral (
      select p.amount_cents - p.returned_cents - t.paid_out - t.refunded - t.unsent_payouts
        - t.unsent_refunds as cents) rest`;

export const DAILY_COLUMNS = ["payments", "refunds", "payouts", ...ACCOUNTS];

/** Adds rows of (day, writer, ...DAILY_COLUMNS) to the days' totals. */
export const addToDailyTotals = (rows: SQL) => sql`
  insert into daily_totals as d (day, writer, ${sql.raw(DAILY_COLUMNS.join(", "))}) ${rows}
  on conflict (day, writer) do update
  set ${sql.raw(DAILY_COLUMNS.map((name) => `${name} = d.${name} + excluded.${name}`).join(", "))}`;

interface Posting {
  paymentIds: string[];
  kind: MovementKind;
  now: Date;
  endToEndId: string | null;
}

const post = hotCommand<Posting>(
  "post movements",
  ({ paymentIds, kind, now, endToEndId }) => sql`
    with changes as (
      select present.payment_id, ${eachAccount((name) => `present.${name} - booked.${name} as ${name}`)}
      from (${positions} where p.end_to_end_id = any (${paymentIds}::text[])) present,
        lateral (
          select ${eachAccount((name) => `coalesce(sum(${name}), 0) as ${name}`)}
          from movements m where m.payment_id = present.payment_id) booked),
    posted as (
      insert into movements (payment_id, kind, at, end_to_end_id, ${eachAccount()})
      select payment_id, ${kind}, ${now}, ${endToEndId}, ${eachAccount()} from changes
      where (${eachAccount()}) <> (${eachAccount(() => "0")}) returning *)
    ${addToDailyTotals(sql`
      select ${dayOf(sql`at`)}, pg_backend_pid(), count(*) filter (where kind = 'payment'),
        count(*) filter (where refunded_cents > 0), count(*) filter (where paid_out_cents > 0),
        ${eachAccount((name) => `sum(${name})`)}
      from posted group by 1`)}`,
);

/**
 * Records, for each Pix, the difference between where its money stands and what the books say so
 * far. Call it after any change to a Pix or its transfers, with the order locked.
 */
export async function postMovements(
  tx: Tx,
  paymentIds: string[],
  kind: MovementKind,
  now: Date,
  endToEndId: string | null = null,
) {
  await post(tx, { paymentIds, kind, now, endToEndId });
}

/** For Pix that have just been recorded, once their orders are paid or their refunds are owed. */
export const bookPayments = (tx: Tx, endToEndIds: string[], now: Date) =>
  postMovements(tx, endToEndIds, "payment", now);
