import {
  found,
  holdDeadline,
  isSameReservation,
  priceOrder,
  quantityAvailable,
  Refusal,
  reservationRefusal,
  type Order,
  type reservationSchema,
  type Show,
} from "@repasse/domain";
import { sql } from "drizzle-orm";
import { v7 as newId } from "uuid";
import type { z } from "zod";
import { joinShow, showColumn } from "../catalogue/show";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { query, type Db } from "../db/database";
import { violatedUniqueIndex } from "../db/errors";
import { listingColumns, type ListingRow } from "../listings/views";
import { newSecret } from "../base/secrets";
import { holdsUnderWay, trackHold } from "./holds-under-way";
import { readOrder, toOrder, type OrderRow } from "./views";

type Wanted = z.output<typeof reservationSchema> & {
  buyerId: string;
  idempotencyKey: string | null;
};

/** The listing, and how the buyer stands. */
interface Situation extends ListingRow {
  show: Show;
  buyerIsLive: boolean;
  /** The order that this idempotency key has already made. */
  earlierOrderId: string | null;
  usedSlots: number[];
}

/** A lost race changes the situation for good, so a few looks settle it. */
const MAX_LOOKS = 10;

const readSituation = batched<Pick<Wanted, "buyerId" | "listingId" | "idempotencyKey">, Situation>({
  params: { buyerId: "uuid", listingId: "uuid", idempotencyKey: "text" },
  maxBatchSize: 16,
  statement: sql`
    select ${listingColumns}, ${showColumn},
      (select deleted_at is null from users where id = params."buyerId") as "buyerIsLive",
      (select id from orders
        where buyer_id = params."buyerId" and idempotency_key = params."idempotencyKey")
        as "earlierOrderId",
      array(select hold_slot from orders where buyer_id = params."buyerId" and status = 'reserved')
        as "usedSlots"
    from listings l ${joinShow} where l.id = params."listingId"`,
});

function draftOrder(wanted: Wanted, listing: Situation, now: Date): OrderRow {
  const { feeCents, totalCents } = priceOrder(wanted.qty, wanted.unitPriceCents);
  const createdAt = now.toISOString();
  return {
    id: newId(),
    buyerId: wanted.buyerId,
    sellerId: listing.sellerId,
    listingId: listing.id,
    eventId: listing.eventId,
    dateId: listing.dateId,
    sectorId: listing.sectorId,
    ticketType: listing.ticketType,
    show: listing.show,
    qty: wanted.qty,
    unitPriceCents: wanted.unitPriceCents,
    feeCents,
    totalCents,
    deliveryEmail: wanted.deliveryEmail,
    status: "reserved",
    timeline: [{ status: "reserved", at: createdAt, cause: "reservation" }],
    paymentRef: null,
    paymentToken: newSecret(),
    reservedUntil: holdDeadline(now).toISOString(),
    deliveredAt: null,
    deliveryNote: null,
    reportReason: null,
    transfers: null,
    createdAt,
  };
}

/** One statement, which rechecks under lock all that was read without one. False if it lost a race. */
async function holdTickets(
  db: Db,
  order: OrderRow,
  holdSlot: number,
  idempotencyKey: string | null,
) {
  const statement = sql`
    with parties as materialized (
      select from users where id in (${order.buyerId}, ${order.sellerId}) and deleted_at is null
      order by id for share),
    open_date as materialized (
      select from events e join event_dates d on d.event_id = e.id
      where (select count(*) from parties) = 2 and e.id = ${order.eventId} and d.id = ${order.dateId}
        and e.status = 'on_sale' and d.starts_at > ${order.createdAt}
      for share of e, d),
    held as (
      update listings
      set quantity_reserved = quantity_reserved + ${order.qty}, updated_at = ${order.createdAt}
      where exists (select from open_date) and id = ${order.listingId}
        and state = 'active' and unit_price_cents = ${order.unitPriceCents}
        and quantity_reserved + quantity_sold + ${order.qty} <= quantity_total
      returning *),
    created as (
      insert into orders (id, buyer_id, seller_id, listing_id, event_id, date_id, qty,
        unit_price_cents, fee_cents, total_cents, status, last_cause, hold_slot, idempotency_key,
        delivery_email, payment_token, reserved_until, created_at)
      select ${order.id}, ${order.buyerId}, seller_id, id, event_id, date_id, ${order.qty},
        unit_price_cents, ${order.feeCents}, ${order.totalCents}, 'reserved', 'reservation',
        ${holdSlot}, ${idempotencyKey}, ${order.deliveryEmail}, ${order.paymentToken},
        ${order.reservedUntil}, updated_at
      from held returning id, status, last_cause, created_at)
    insert into order_history (order_id, status, cause, at) select * from created returning order_id`;
  try {
    return (await query(db, statement)).length > 0;
  } catch (error) {
    // Another request of this buyer's took the slot or the key.
    if (violatedUniqueIndex(error)) return false;
    throw error;
  }
}

function firstFreeSlot(used: number[]) {
  let slot = 1;
  while (used.includes(slot)) slot++;
  return slot;
}

export async function reserve(context: Context, wanted: Wanted): Promise<Order> {
  const { db } = context.database;
  for (let look = 0; look < MAX_LOOKS; look++) {
    const listing = found((await readSituation(db, wanted))[0]);
    const { buyerIsLive, earlierOrderId, usedSlots, show } = listing;
    if (!buyerIsLive) throw new Refusal("unauthorized");
    if (earlierOrderId) {
      const earlier = await readOrder(context, db, wanted.buyerId, earlierOrderId);
      if (!isSameReservation(earlier, wanted)) throw new Refusal("key_reused");
      return earlier;
    }

    const now = context.clock.now();
    const buyer = { id: wanted.buyerId, openHolds: usedSlots.length };
    const refusal = reservationRefusal({ ...listing, ...show }, wanted, buyer, now);
    if (refusal) throw new Refusal(refusal);

    // In a rush, those who will almost surely lose wait here, and not on a connection each.
    const ahead = holdsUnderWay(listing.id);
    if (look === 0 && ahead.qty + wanted.qty > quantityAvailable(listing)) {
      await ahead.settled();
      continue;
    }

    const order = draftOrder(wanted, listing, now);
    const outcome = holdTickets(db, order, firstFreeSlot(usedSlots), wanted.idempotencyKey);
    if (await trackHold(listing.id, { qty: order.qty, outcome })) return toOrder(context, order);
  }
  throw new Refusal("quantity_gone");
}
