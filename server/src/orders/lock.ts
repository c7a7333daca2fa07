import type { DeliveryPromise, HistoryCause, Movable, PayoutProgress } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { statusOfDate } from "../catalogue/on-sale";
import { query, type Tx } from "../db/database";
import { after, array, iso } from "../db/fragments";
import { hotStatement } from "../db/hot";
import { payoutStage } from "../ledger/state";

export interface LockedOrder extends Movable {
  id: string;
  buyerId: string;
  sellerId: string;
  listingId: string;
  eventId: string;
  qty: number;
  totalCents: number;
  lastCause: HistoryCause;
  delivery: DeliveryPromise | null;
  deliveryEmail: string | null;
  formerDeliveryEmail: string | null;
  paidAt: string | null;
  createdAt: string;
  /** Those of its buyer and seller whose accounts are deleted. */
  deletedParties: string[];
}

export const formerVenueName = sql`
  case when o.former_venue_id is not null
    then (select name from venues where id = o.former_venue_id) end`;

/** An order stored by 0.1.0 that was past delivery by the upgrade has no deadline of its own. */
export const deliverBy = (startsAt: string) =>
  iso(
    `coalesce(o.deliver_by, case when o.status not in ('reserved', 'cancelled') then ${startsAt} end)`,
  );

export const idsOf = (orders: { id: string }[]) =>
  array(
    orders.map(({ id }) => id),
    "uuid",
  );

const lock = hotStatement<{ ids: readonly string[] }, { order: LockedOrder }>(
  "lock orders",
  ({ ids }) => sql`
    with target as materialized (
      select id, buyer_id, seller_id, event_id, date_id, listing_id
      from orders where id = any (array(select unnest(${ids}::uuid[])))),
    parties as materialized (
      select id, suspended_at, deleted_at from users
      where id = any (array(select buyer_id from target union all select seller_id from target))
      order by id for share),
    shows as materialized (
      select d.event_id, d.id, ${statusOfDate} as status, d.starts_at, d.ends_at
      from events e join event_dates d on d.event_id = e.id
      where ${after("parties")} and (d.event_id, d.id) in (select event_id, date_id from target)
      order by d.event_id, d.id for share of e, d),
    stock as materialized (
      select from listings
      where ${after("shows")} and id = any (array(select listing_id from target))
      order by id for no key update),
    locked as materialized (
      select * from orders where ${after("stock")} and id = any (array(select id from target))
      order by id for no key update)
    select to_json(found) as "order" from (
      select o.id, o.buyer_id as "buyerId", o.seller_id as "sellerId", o.listing_id as "listingId",
        o.event_id as "eventId", o.qty, o.total_cents as "totalCents", o.status,
        o.last_cause as "lastCause", o.delivery, o.delivery_email as "deliveryEmail",
        o.former_delivery_email as "formerDeliveryEmail", ${iso("o.created_at")} as "createdAt",
        ${iso("o.reserved_until")} as "reservedUntil", ${iso("o.paid_at")} as "paidAt",
        ${deliverBy("s.starts_at")} as "deliverBy", ${iso("o.delivered_at")} as "deliveredAt",
        ${iso("o.claimed_at")} as "claimedAt", ${iso("o.former_starts_at")} as "formerStartsAt",
        ${formerVenueName} as "formerVenueName", s.status as "eventStatus",
        ${iso("s.starts_at")} as "startsAt", ${iso("s.ends_at")} as "endsAt",
        seller.suspended_at is not null as "sellerSuspended", 'none' as payout,
        array(select id from parties where deleted_at is not null and id in (o.buyer_id, o.seller_id))
          as "deletedParties"
      from locked o
      join shows s on s.event_id = o.event_id and s.id = o.date_id
      join parties seller on seller.id = o.seller_id) found`,
);

/** Takes every lock that a move may need, in the agreed order: users, event, listing, order. */
export async function lockOrders(tx: Tx, ids: readonly string[]): Promise<LockedOrder[]> {
  const orders = (await lock(tx, { ids })).map(({ order }) => order);
  const everCompleted = orders.filter(
    ({ status, claimedAt }) => status === "completed" || claimedAt !== null,
  );
  if (everCompleted.length === 0) return orders;

  // A statement of its own, which sees what was committed while the first waited for its locks.
  const payouts = await query<{ id: string; stage: PayoutProgress }>(
    tx,
    sql`select o.id, ${payoutStage} as stage from orders o where o.id = any (${idsOf(everCompleted)})`,
  );
  const stages = new Map(payouts.map(({ id, stage }) => [id, stage]));
  return orders.map((order) => ({ ...order, payout: stages.get(order.id) ?? "none" }));
}

export const lockOrder = async (tx: Tx, id: string): Promise<LockedOrder | undefined> =>
  (await lockOrders(tx, [id]))[0];
