import { passesEarlyLimit, type StrayReason } from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { v7 as newId } from "uuid";
import { query, type Tx } from "../db/database";
import { array } from "../db/fragments";
import { hotStatement } from "../db/hot";
import { transfers } from "../db/schema";
import { earlyCentsOf, joinDate, takesClaims } from "./early-limit";
import { addHold, liftHolds, payoutsOf } from "./holds";
import { bookPayments, postMovements } from "./movements";
import { hasAccountHolds, reviewPayee } from "./payee";
import { settlePayoutAgainstRefund } from "./refunded-payouts";
import { lockPayees } from "./rows";

// What is owed, and to whom. These run in the transaction of the cause, with the orders locked.

interface Sale {
  orderId: string;
  paymentId: string;
  sellerId: string;
  amountCents: number;
  /** It has completed before, and a claim reopened it. */
  hasPayout: boolean;
  wasPartlyReturned: boolean;
  hasAccountHolds: boolean;
  /** Orders stored by 0.1.0 have no delivery promise, and are free of the limit. */
  isEarly: boolean;
  /** Null for a trusted seller. */
  earlyCents: number | null;
}

const readSales = hotStatement<{ orderIds: string[]; now: Date }, Sale>(
  "completed sales",
  ({ orderIds, now }) => sql`
      select o.id as "orderId", p.end_to_end_id as "paymentId", o.seller_id as "sellerId",
        o.total_cents - o.fee_cents as "amountCents",
        exists (select from transfers t where t.payment_id = p.end_to_end_id and t.kind = 'payout'
          and t.status <> 'void') as "hasPayout",
        p.returned_cents > 0 as "wasPartlyReturned", ${hasAccountHolds(now)} as "hasAccountHolds",
        o.delivery is not null and ${takesClaims(now)} as "isEarly",
        case when u.trusted_at is null then ${earlyCentsOf(sql`u.id`, now)} end as "earlyCents"
      from orders o ${joinDate} join users u on u.id = o.seller_id
      join payments p on p.order_id = o.id and p.accepted
      where o.id = any (${orderIds}::uuid[]) order by o.id`,
);

/** The sales whose payouts would pass their sellers' limits, taking each in turn. */
function pastTheLimit(sales: Sale[], limitCents: number): Sale[] {
  const totals = new Map<string, number>();
  return sales.filter(({ sellerId, amountCents, isEarly, earlyCents }) => {
    if (!isEarly || earlyCents === null) return false;
    const total = totals.get(sellerId) ?? earlyCents;
    if (passesEarlyLimit(total, amountCents, limitCents)) return true;
    totals.set(sellerId, total + amountCents);
    return false;
  });
}

function payoutsOfSales(sales: Sale[]) {
  const orderIds = sales.map(({ orderId }) => orderId);
  return payoutsOf(sql`select unnest(${array(orderIds, "uuid")})`);
}

/** For orders that have just completed. */
export async function owePayouts(tx: Tx, orderIds: string[], now: Date, earlyLimitCents: number) {
  const ids = array(orderIds, "uuid");
  await lockPayees(tx, sql`select seller_id from orders where id = any (${ids})`);
  const sales = await readSales(tx, { orderIds, now });
  const ruledOn = sales.filter(({ hasPayout }) => hasPayout);
  if (ruledOn.length > 0) await liftHolds(tx, payoutsOfSales(ruledOn), ["claim"], now);

  const fresh = sales.filter(({ hasPayout }) => !hasPayout);
  if (fresh.length === 0) return;
  const waiting = pastTheLimit(fresh, earlyLimitCents);
  await tx.insert(transfers).values(
    fresh.map((sale) => ({
      id: newId(),
      kind: "payout" as const,
      route: "key" as const,
      orderId: sale.orderId,
      paymentId: sale.paymentId,
      recipientId: sale.sellerId,
      amountCents: sale.amountCents,
      countsAsEarly: sale.isEarly && !waiting.includes(sale),
      dueAt: now,
      createdAt: now,
    })),
  );
  const returned = fresh.filter(({ wasPartlyReturned }) => wasPartlyReturned);
  if (waiting.length > 0) await addHold(tx, payoutsOfSales(waiting), "show", now);
  if (returned.length > 0) await addHold(tx, payoutsOfSales(returned), "forced_return", now);
  const toReview = fresh.flatMap((sale) => (sale.hasAccountHolds ? sale.sellerId : []));
  for (const sellerId of new Set(toReview)) await reviewPayee(tx, sellerId, now);
  const paymentIds = fresh.map(({ paymentId }) => paymentId);
  await postMovements(tx, paymentIds, "payout_owed", now);
}

/** A refund of what is left of each Pix. With nothing left, it is paid from the start. */
const insertRefunds = (payments: SQL, reason: SQL, now: Date) => sql`
  insert into transfers (id, kind, reason, route, order_id, payment_id, recipient_id, amount_cents,
    status, due_at, paid_at, check_at, created_at)
  select gen_random_uuid(), 'refund', ${reason}, 'return', o.id, p.end_to_end_id, o.buyer_id,
    rest.cents, case when rest.cents = 0 then 'paid' else 'pending' end,
    case when rest.cents > 0 then ${now}::timestamptz end,
    case when rest.cents = 0 then ${now}::timestamptz end,
    case when rest.cents = 0 then ${now}::timestamptz end, ${now}
  from payments p join orders o on o.id = p.order_id,
    lateral (select greatest(p.amount_cents - p.returned_cents, 0) as cents) rest
  where ${payments} on conflict do nothing`;

const payoutOfPix = sql`select from transfers t
  where t.payment_id = p.end_to_end_id and t.kind = 'payout' and t.status <> 'void'`;

/** For orders that have just been refunded. */
export async function oweRefunds(tx: Tx, orderIds: string[], now: Date) {
  const accepted = sql`p.order_id = any (${array(orderIds, "uuid")}) and p.accepted`;
  // Once the payout has gone, only the operator refunds an order.
  const reason = sql`case when rest.cents = 0 and not exists (${payoutOfPix} and t.status = 'paid')
    then 'forced_return' else 'order_refunded' end`;
  const refunded = await query<{ orderId: string; paymentId: string; hasPayout: boolean }>(
    tx,
    sql`
      with owed as (${insertRefunds(accepted, reason, now)})
      select p.order_id as "orderId", p.end_to_end_id as "paymentId",
        exists (${payoutOfPix}) as "hasPayout"
      from payments p where ${accepted}`,
  );
  const paidOut = refunded.filter(({ hasPayout }) => hasPayout);
  if (paidOut.length > 1) {
    const ids = paidOut.map(({ orderId }) => orderId);
    await lockPayees(tx, sql`select seller_id from orders where id = any (${array(ids, "uuid")})`);
  }
  await settlePayoutAgainstRefund(tx, paidOut, now);
  const paymentIds = refunded.map(({ paymentId }) => paymentId);
  await postMovements(tx, paymentIds, "refund_owed", now);
}

/** For a Pix that has just been recorded, and does not pay its order. */
export async function oweForStrayPix(tx: Tx, endToEndId: string, reason: StrayReason, now: Date) {
  await tx.execute(insertRefunds(sql`p.end_to_end_id = ${endToEndId}`, sql`${reason}`, now));
  await bookPayments(tx, [endToEndId], now);
}
