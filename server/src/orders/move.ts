import {
  canMove,
  hasPassed,
  MOVES,
  Refusal,
  stockChange,
  type HistoryCause,
  type Movable,
  type MoveCause,
} from "@repasse/domain";
import { sql } from "drizzle-orm";
import { only, query, type Tx } from "../db/database";
import { iso } from "../db/fragments";
import { raiseFlag } from "../journal/flags";
import { oweForOrder } from "../ledger/owed";

export interface LockedOrder extends Movable {
  id: string;
  buyerId: string;
  sellerId: string;
  qty: number;
  totalCents: number;
  lastCause: HistoryCause;
}

/** Takes, in the one agreed order, every lock that a move may need. Each step waits on the last. */
export async function lockOrder(tx: Tx, orderId: string): Promise<LockedOrder | undefined> {
  const [order] = await query<LockedOrder>(
    tx,
    sql`
      with target as materialized (
        select buyer_id, seller_id, event_id, date_id, listing_id, status
        from orders where id = ${orderId}),
      parties as materialized (
        select from users
        where id in ((select buyer_id from target), (select seller_id from target))
        order by id for share),
      show as materialized (
        select e.status, d.starts_at from events e join event_dates d on d.event_id = e.id
        where (select count(*) from parties) > 0
          and e.id = (select event_id from target) and d.id = (select date_id from target)
        for share of e, d),
      stock as materialized (
        select from listings
        where exists (select from show)
          and id = (select listing_id from target where status in ('reserved', 'paid'))
        for no key update)
      select o.id, o.buyer_id as "buyerId", o.seller_id as "sellerId", o.qty,
        o.total_cents as "totalCents", o.status, o.last_cause as "lastCause",
        ${iso("o.reserved_until")} as "reservedUntil", ${iso("o.delivered_at")} as "deliveredAt",
        show.status as "eventStatus", ${iso("show.starts_at")} as "startsAt"
      from orders o, show
      where (select count(*) from stock) >= 0 and o.id = ${orderId}
      for no key update of o`,
  );
  return order;
}

export interface MoveTexts {
  deliveryNote?: string | null;
  reportReason?: string;
}

/** The only place where an order's status changes. The caller holds `lockOrder`'s locks. */
export async function applyMove(
  tx: Tx,
  order: LockedOrder,
  cause: MoveCause,
  now: Date,
  texts: MoveTexts = {},
) {
  if (!canMove(order, cause, now)) throw new Refusal("move_not_allowed");
  const { to } = MOVES[cause];
  const stock = stockChange(order.status, to, order.qty);
  const endsHoldEarly = to === "cancelled" && !hasPassed(order.reservedUntil, now);

  only(
    await query(
      tx,
      sql`
        with moved as (
          update orders set status = ${to}, last_cause = ${cause}, claimed_until = null,
            charge_to_remove = ${endsHoldEarly} and payment_ref is not null, pix_code = null,
            delivered_at = coalesce(${to === "delivered" ? now : null}, delivered_at),
            delivery_note = coalesce(${texts.deliveryNote ?? null}, delivery_note),
            report_reason = coalesce(${texts.reportReason ?? null}, report_reason)
          where id = ${order.id} and status = ${order.status}
          returning id, listing_id, status, last_cause)
        ${
          stock
            ? sql`, restocked as (
                update listings set updated_at = ${now},
                  quantity_reserved = quantity_reserved + ${stock.reserved},
                  quantity_sold = quantity_sold + ${stock.sold}
                where id = (select listing_id from moved))`
            : undefined
        }
        insert into order_history (order_id, status, cause, at)
        select id, status, last_cause, ${now} from moved returning order_id`,
    ),
  );

  if (to === "completed") await oweForOrder(tx, order.id, "payout", now);
  if (to === "refunded") await oweForOrder(tx, order.id, "refund", now);
  if (cause === "seller_cancelled") {
    await tx.execute(sql`
      update listings set state = 'paused', updated_at = ${now}
      where id = (select listing_id from orders where id = ${order.id}) and state = 'active'`);
    await raiseFlag(tx, "seller_cancelled", order.id, now);
  }
  if (cause === "delivery" && hasPassed(order.startsAt, now))
    await raiseFlag(tx, "delivered_late", order.id, now);
}

/** For deadlines: the order may have moved on since it was found due. */
export async function moveIfAllowed(
  tx: Tx,
  orderId: string,
  causes: MoveCause | MoveCause[],
  now: Date,
) {
  const order = await lockOrder(tx, orderId);
  const cause = order && [causes].flat().find((candidate) => canMove(order, candidate, now));
  if (cause) await applyMove(tx, order, cause, now);
}
