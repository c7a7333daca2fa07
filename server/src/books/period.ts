import { HOUR, invalid } from "@repasse/domain";
import { BOOKS_TIME_ZONE, type Books, type Period } from "@repasse/domain/operator";
import { formatInTimeZone } from "date-fns-tz/formatInTimeZone";
import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { only, query } from "../db/database";
import { iso } from "../db/fragments";
import { addToDailyTotals, DAILY_COLUMNS } from "../ledger/movements";
import { chore } from "../sweeps/sweep";
import { flowTotals, heldTotal, sumAs } from "./totals";

const LOSSES_SHOWN = sql.raw("100");

const todayOf = ({ clock }: Context) =>
  formatInTimeZone(clock.now(), BOOKS_TIME_ZONE, "yyyy-MM-dd");

/** The period's days, and SQL that says whether a movement named `m` falls on one of them. */
export function readPeriod(context: Context, period: Period) {
  const to = period.to ?? todayOf(context);
  const from = period.from ?? `${to.slice(0, "yyyy-MM".length)}-01`;
  if (from > to)
    throw invalid({ from: "invalid" }, { from: "The first day comes after the last." });
  const startOf = (day: SQL) => sql`((${day})::timestamp at time zone ${BOOKS_TIME_ZONE})`;
  const holdsMovement = sql`m.at >= ${startOf(sql`${from}::date`)} and m.at < ${startOf(sql`${to}::date + 1`)}`;
  return { from, to, holdsMovement };
}

const asObject = (select: SQL) => sql`(select to_json(found) from (${select}) found)`;
const asList = (select: SQL) =>
  sql`(select coalesce(json_agg(found), '[]') from (${select}) found)`;

const heldOn = (days: SQL) =>
  asObject(sql`
    select ${sumAs("open_orders_cents", "openOrdersCents")},
      ${sumAs("unsent_payouts_cents", "unsentPayoutsCents")},
      ${sumAs("unsent_refunds_cents", "unsentRefundsCents")}
    from daily_totals where ${days}`);

/** One statement, so that all its parts are of one moment. It reads days, not movements. */
export async function readBooks(context: Context, period: Period): Promise<Books> {
  const { from, to, holdsMovement } = readPeriod(context, period);
  const ofPeriod = sql`from daily_totals where day between ${from} and ${to}`;
  const counts = ["payments", "refunds", "payouts"].map((name) => sumAs(name, name));
  const losses = sql`
    select ${iso("lost.at")} as at, p.order_id as "orderId", lost.cents as "amountCents",
      (select max(debt_status) from transfers where order_id = p.order_id) as "debtStatus"
    from (
      select payment_id, max(at) as at, sum(loss_cents) as cents from movements m
      where loss_cents <> 0 and ${holdsMovement} group by payment_id having sum(loss_cents) <> 0
      order by 2 desc limit ${LOSSES_SHOWN}) lost
    join payments p on p.end_to_end_id = lost.payment_id order by lost.at desc`;

  const parts = await query<Omit<Books, "from" | "to" | "isClosed">>(
    context.database.db,
    sql`
      select ${asObject(sql`select ${flowTotals}, ${heldTotal} ${ofPeriod}`)} as totals,
        ${asObject(sql`select ${sql.join(counts, sql`, `)} ${ofPeriod}`)} as counts,
        ${heldOn(sql`day < ${from}`)} as "heldAtStart", ${heldOn(sql`day <= ${to}`)} as "heldAtEnd",
        ${asList(sql`select day, ${flowTotals}, ${heldTotal} ${ofPeriod} group by day order by day`)} as days,
        ${asList(losses)} as losses`,
  );
  return { from, to, isClosed: to < todayOf(context), ...only(parts) };
}

/** Leaves one row for each past day. */
export const mergePastDays = chore("merging the days' totals", HOUR, async (context) => {
  const sums = sql.raw(DAILY_COLUMNS.map((name) => `sum(${name})`).join(", "));
  await context.database.db.execute(sql`
    with merged as (
      delete from daily_totals where (day, writer) in (
        select day, writer from daily_totals where writer <> 0 and day < ${todayOf(context)}
        for update skip locked) returning *)
    ${addToDailyTotals(sql`select day, 0, ${sums} from merged group by day order by day`)}`);
});
