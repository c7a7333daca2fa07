import {
  causeOfAction,
  deliverySchema,
  found,
  holdDeadline,
  isSameReservation,
  orderGroup,
  ordersQuerySchema,
  priceOrder,
  Refusal,
  reportSchema,
  reservationRefusal,
  reservationSchema,
  roleIn,
  seesDeliveryEmail,
  type Order,
  type OrderAction,
  type Role,
} from "@repasse/domain";
import type { Caller, Calls } from "./calls";
import { move } from "./lifecycle";
import { paged, parse, type OrderRecord, type Records } from "./records";

/** Where the in-memory backend claims to be served from. Nothing answers there. */
export const MEMORY_ORIGIN = "https://repasse.invalid";

export function orderAs(records: Records, role: Role, record: OrderRecord): Order {
  const { idempotencyKey, ...order } = record;
  const isPayable = role === "buyer" && order.status === "reserved";
  return {
    ...order,
    show: records.showOf(order),
    deliveryEmail: seesDeliveryEmail(role, order.status) ? order.deliveryEmail : null,
    paymentUrl: isPayable ? `${MEMORY_ORIGIN}/pay/${order.id}` : null,
  };
}

export function orderCalls(records: Records, caller: Caller) {
  function ownOrder(orderId: string) {
    const user = caller.user();
    const order = records.order(orderId);
    return { order, role: found(roleIn(order, user.id)) };
  }

  function act(action: OrderAction, orderId: string, texts?: () => Partial<OrderRecord>) {
    const { order, role } = ownOrder(orderId);
    const written = texts?.();
    const cause = causeOfAction(action, role);
    if (!cause) throw new Refusal("move_not_allowed");
    if (order.timeline.at(-1)?.cause !== cause) {
      move(records, order, cause);
      Object.assign(order, written);
    }
    return orderAs(records, role, order);
  }

  return {
    reserve(input, idempotencyKey) {
      const { id: buyerId } = caller.user();
      const wanted = parse(reservationSchema, input);
      const purchases = records.orders.filter((order) => order.buyerId === buyerId);
      const first = purchases.find((order) => order.idempotencyKey === idempotencyKey);
      if (first && !isSameReservation(first, wanted)) throw new Refusal("key_reused");
      if (first) return orderAs(records, "buyer", first);

      const listing = records.listing(wanted.listingId);
      const openHolds = purchases.filter(({ status }) => status === "reserved").length;
      const now = records.now();
      const buyer = { id: buyerId, openHolds };
      const refused = reservationRefusal(records.withShow(listing), wanted, buyer, now);
      if (refused) throw new Refusal(refused);

      const { sellerId, eventId, dateId, sectorId, ticketType } = listing;
      const { feeCents, totalCents } = priceOrder(wanted.qty, wanted.unitPriceCents);
      const order: OrderRecord = {
        ...wanted,
        id: records.newId(),
        idempotencyKey,
        buyerId,
        sellerId,
        eventId,
        dateId,
        sectorId,
        ticketType,
        feeCents,
        totalCents,
        status: "reserved",
        timeline: [{ status: "reserved", at: now.toISOString(), cause: "reservation" }],
        paymentRef: null,
        reservedUntil: holdDeadline(now).toISOString(),
        deliveredAt: null,
        deliveryNote: null,
        reportReason: null,
        payoutStatus: "none",
        payoutWaitsFor: null,
        refundStatus: "none",
        refundWaitsFor: null,
        refundCents: 0,
        createdAt: now.toISOString(),
      };
      listing.quantityReserved += order.qty;
      records.orders.push(order);
      return orderAs(records, "buyer", order);
    },

    listOrders(input = {}) {
      const user = caller.user();
      const { role, group, ...page } = parse(ordersQuerySchema, input);
      const orders = records.orders
        .filter((order) => roleIn(order, user.id) === role)
        .map((order) => orderAs(records, role, order))
        .filter(({ status, show }) => {
          return !group || orderGroup(status, show.startsAt, records.now()) === group;
        });
      if (group !== "upcoming") orders.reverse();
      else orders.sort((a, b) => a.show.startsAt.localeCompare(b.show.startsAt));
      return paged(orders, page);
    },

    getOrder(orderId) {
      const { order, role } = ownOrder(orderId);
      return orderAs(records, role, order);
    },

    deliverOrder: (orderId, input) =>
      act("deliver", orderId, () => ({ deliveryNote: parse(deliverySchema, input).note })),
    confirmOrder: (orderId) => act("confirm", orderId),
    reportOrder: (orderId, input) =>
      act("report", orderId, () => ({ reportReason: parse(reportSchema, input).reason })),
    cancelOrder: (orderId) => act("cancel", orderId),
  } satisfies Partial<Calls>;
}
