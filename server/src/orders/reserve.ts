import {
  ABANDONED_HOLDS_BEFORE_COOLDOWN,
  checkReservation,
  found,
  holdDeadline,
  isSameReservation,
  priceOrder,
  quantityAvailable,
  Refusal,
  type Order,
  type reservationSchema,
  type Show,
} from "@repasse/domain";
import { sql } from "drizzle-orm";
import { v7 as newId } from "uuid";
import type { z } from "zod";
import { newSecret } from "../base/secrets";
import { joinShow, showColumn } from "../catalogue/show";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { iso } from "../db/fragments";
import { listingColumns, type ListingRow } from "../listings/views";
import { holdTickets } from "./hold";
import { holdsUnderWay, queueHold } from "./holds-under-way";
import { PAYMENT_PATH, readOrder, toOrder, type OrderRow } from "./views";

type Wanted = z.output<typeof reservationSchema> & {
  buyerId: string;
  idempotencyKey: string | null;
};

/** The listing, and how the buyer stands. */
interface Situation extends ListingRow {
  show: Show;
  buyerIsLive: boolean;
  buyerIsSuspended: boolean;
  /** The order that this idempotency key has already made. */
  earlierOrderId: string | null;
  usedSlots: number[];
  abandonedAt: string[];
}

/** A hold fails only if something changed since it was read, and the next try reads that change. */
const MAX_TRIES = 10;

const readSituation = batched<Pick<Wanted, "buyerId" | "listingId" | "idempotencyKey">, Situation>({
  params: { buyerId: "uuid", listingId: "uuid", idempotencyKey: "text" },
  maxBatchSize: 16,
  statement: sql`
    select ${listingColumns}, ${showColumn},
      u.deleted_at is null as "buyerIsLive", u.suspended_at is not null as "buyerIsSuspended",
      (select id from orders where buyer_id = u.id and idempotency_key = params."idempotencyKey")
        as "earlierOrderId",
      array(select hold_slot from orders where buyer_id = u.id and status = 'reserved')
        as "usedSlots",
      array(select ${iso("abandoned_at")} from orders
        where buyer_id = u.id and event_id = l.event_id and abandoned_at is not null
        order by abandoned_at desc limit ${sql.raw(String(ABANDONED_HOLDS_BEFORE_COOLDOWN))})
        as "abandonedAt"
    from users u, listings l ${joinShow}
    where u.id = params."buyerId" and l.id = params."listingId"`,
});

function draftOrder(wanted: Wanted, listing: Situation, token: string, now: Date): OrderRow {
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
    formerStartsAt: null,
    formerVenueName: null,
    details: listing.details,
    qty: wanted.qty,
    unitPriceCents: wanted.unitPriceCents,
    feeCents,
    totalCents,
    delivery: listing.delivery,
    deliveryEmail: wanted.deliveryEmail,
    formerDeliveryEmail: null,
    buyerNote: wanted.buyerNote,
    status: "reserved",
    timeline: [{ status: "reserved", at: createdAt, cause: "reservation" }],
    paymentRef: null,
    paymentUrl: PAYMENT_PATH + token,
    reservedUntil: holdDeadline(now).toISOString(),
    nothingCharged: false,
    deliverBy: null,
    deliveredAt: null,
    deliveredTo: null,
    deliveryNote: null,
    deliveryNoteRemoved: false,
    claimedAt: null,
    reportReason: null,
    sellerReply: null,
    rulingMessage: null,
    sellerSuspended: false,
    sellerLeft: false,
    returnedCents: 0,
    transfers: null,
    createdAt,
  };
}

function firstFreeSlot(used: number[]) {
  let slot = 1;
  while (used.includes(slot)) slot++;
  return slot;
}

async function tryToHold(context: Context, wanted: Wanted, listing: Situation) {
  const paymentToken = newSecret();
  const order = draftOrder(wanted, listing, paymentToken, context.clock.now());
  const isHeld = await holdTickets(context.database.db, {
    ...order,
    startsAt: listing.show.startsAt,
    holdSlot: firstFreeSlot(listing.usedSlots),
    idempotencyKey: wanted.idempotencyKey,
    paymentToken,
  });
  return isHeld ? toOrder(context, order) : null;
}

export async function reserve(context: Context, wanted: Wanted): Promise<Order> {
  const { db } = context.database;
  const { buyerId, listingId, idempotencyKey } = wanted;
  for (let tries = 0; tries < MAX_TRIES; tries++) {
    const listing = found((await readSituation(db, { buyerId, listingId, idempotencyKey }))[0]);
    if (!listing.buyerIsLive) throw new Refusal("unauthorized");
    if (listing.earlierOrderId) {
      const earlier = await readOrder(context, db, buyerId, listing.earlierOrderId);
      if (!isSameReservation(earlier, wanted)) throw new Refusal("key_reused");
      return earlier;
    }

    const { buyerIsSuspended: isSuspended, usedSlots, abandonedAt } = listing;
    const buyer = { id: buyerId, isSuspended, openHolds: usedSlots.length, abandonedAt };
    checkReservation(listing, wanted, buyer, context.clock.now());

    // In a rush, those who will almost surely lose wait for the outcome, and then read again.
    const ahead = holdsUnderWay(listingId);
    if (tries === 0 && ahead.qty + wanted.qty > quantityAvailable(listing)) {
      await ahead.finished();
      continue;
    }

    const order = await queueHold(listingId, wanted.qty, () => tryToHold(context, wanted, listing));
    if (order) return order;
  }
  throw new Refusal("quantity_gone");
}
