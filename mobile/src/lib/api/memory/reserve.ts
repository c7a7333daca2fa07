import {
  checkReservation,
  holdDeadline,
  isSameReservation,
  orderMoney,
  priceOrder,
  Refusal,
  type reservationSchema,
} from "@repasse/domain";
import type { z } from "zod";
import type { OrderRecord, Records } from "./records";
import type { UserRecord } from "./users";

export function reserve(
  records: Records,
  { id: buyerId, suspended }: UserRecord,
  wanted: z.output<typeof reservationSchema>,
  idempotencyKey: string,
): OrderRecord {
  const purchases = records.orders.filter((order) => order.buyerId === buyerId);
  const first = purchases.find((order) => order.idempotencyKey === idempotencyKey);
  if (first && !isSameReservation(first, wanted)) throw new Refusal("key_reused");
  if (first) return first;

  const listing = records.listing(wanted.listingId);
  const { sellerId, eventId, dateId, sectorId, ticketType, delivery, details } = listing;
  const now = records.now();
  const buyer = {
    id: buyerId,
    isSuspended: suspended,
    openHolds: purchases.filter(({ status }) => status === "reserved").length,
    abandonedAt: purchases
      .flatMap((order) => (order.eventId === eventId && order.abandonedAt) || [])
      .sort()
      .reverse(),
  };
  checkReservation({ ...listing, show: records.showOf(listing) }, wanted, buyer, now);

  const { feeCents, totalCents } = priceOrder(wanted.qty, wanted.unitPriceCents);
  const order: OrderRecord = {
    ...wanted,
    ...orderMoney([]),
    id: records.newId(),
    idempotencyKey,
    buyerId,
    sellerId,
    eventId,
    dateId,
    sectorId,
    ticketType,
    delivery,
    details,
    feeCents,
    totalCents,
    status: "reserved",
    timeline: [{ status: "reserved", at: now.toISOString(), cause: "reservation" }],
    formerStartsAt: null,
    formerVenueName: null,
    formerDeliveryEmail: null,
    paymentRef: null,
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
    returnedCents: 0,
    owed: [],
    createdAt: now.toISOString(),
  };
  listing.quantityReserved += order.qty;
  records.orders.push(order);
  return order;
}
