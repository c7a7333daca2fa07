import {
  addressDeliveredTo,
  causeOfAction,
  checkCorrection,
  claimDeadline,
  correctionSchema,
  deliverySchema,
  found,
  invalid,
  isOneOf,
  isRepeatedAction,
  orderGroup,
  ordersQuerySchema,
  ownTransfers,
  PURCHASED_STATUSES,
  Refusal,
  replySchema,
  reportSchema,
  reservationSchema,
  roleIn,
  saleStage,
  seesDeliveryEmail,
  type Order,
  type OrderAction,
  type Role,
  type SaleStage,
} from "@repasse/domain";
import type { Caller, Calls } from "./calls";
import { movableOf, move, resetDeadline } from "./lifecycle";
import { tellOfOrder } from "./notices";
import { paged, parse, type OrderRecord, type Records } from "./records";
import { reserve } from "./reserve";

/** Where the in-memory backend claims to be served from. Nothing answers there. */
export const MEMORY_ORIGIN = "https://repasse.invalid";

const HIDDEN = {
  deliveryEmail: null,
  formerDeliveryEmail: null,
  deliveredTo: null,
  buyerNote: null,
};

export function orderAs(records: Records, role: Role, record: OrderRecord): Order {
  const { idempotencyKey, owed, abandonedAt, emailCorrectedAt, ...order } = record;
  const isPayable = role === "buyer" && order.status === "reserved";
  const show = records.showOf(order);
  const seller = records.liveUser(order.sellerId);
  return {
    ...order,
    ...(seesDeliveryEmail(role, order.status) ? {} : HIDDEN),
    show,
    paymentUrl: isPayable ? `${MEMORY_ORIGIN}/pay/${order.id}` : null,
    claimUntil: isOneOf(PURCHASED_STATUSES, order.status)
      ? claimDeadline(show).toISOString()
      : null,
    sellerSuspended: seller?.suspended ?? false,
    sellerLeft: !seller,
    transfers: ownTransfers(role, order.transfers),
  };
}

export function orderCalls(records: Records, caller: Caller) {
  function change(orderId: string, edit: (order: OrderRecord, role: Role) => void) {
    const user = caller.user();
    const order = records.order(orderId);
    const role = found(roleIn(order, user.id));
    edit(order, role);
    return orderAs(records, role, order);
  }

  const act = (
    action: OrderAction,
    orderId: string,
    textsFor?: (order: OrderRecord) => Partial<OrderRecord>,
  ) =>
    change(orderId, (order, role) => {
      if (isRepeatedAction(action, role, found(order.timeline.at(-1)).cause)) return;
      const cause = causeOfAction(action, role, movableOf(records, order), records.now());
      if (!cause) throw new Refusal("move_not_allowed");
      const texts = textsFor?.(order);
      move(records, order, cause);
      Object.assign(order, texts);
    });

  const dispute =
    (action: "report" | "claim"): Calls["reportOrder"] =>
    (orderId, input) => {
      const { reason } = parse(reportSchema, input);
      return act(action, orderId, () => ({ reportReason: reason }));
    };

  function ordersAs(role: Role) {
    const user = caller.user();
    return records.orders
      .filter((order) => roleIn(order, user.id) === role)
      .map((order) => orderAs(records, role, order));
  }

  function totalOf(stage: SaleStage) {
    const sales = ordersAs("seller").filter((sale) => saleStage(sale) === stage);
    const cents = sales.reduce((sum, sale) => sum + sale.totalCents - sale.feeCents, 0);
    return { sales: sales.length, cents };
  }

  return {
    reserve(input, idempotencyKey) {
      const buyer = caller.user();
      const order = reserve(records, buyer, parse(reservationSchema, input), idempotencyKey);
      return orderAs(records, "buyer", order);
    },

    listOrders(input = {}) {
      const { role, group, status, stage, listingId, ...page } = parse(ordersQuerySchema, input);
      const orders = ordersAs(role)
        .filter((order) => !group || orderGroup(order.status, order.show, records.now()) === group)
        .filter((order) => !status || order.status === status)
        .filter((order) => !stage || saleStage(order) === stage)
        .filter((order) => !listingId || order.listingId === listingId);
      const soonestFirst = (timeOf: (order: Order) => string | null) =>
        orders.sort((a, b) => String(timeOf(a)).localeCompare(String(timeOf(b))));
      if (stage === "to_send") soonestFirst((order) => order.deliverBy);
      else if (group === "upcoming") soonestFirst((order) => order.show.startsAt);
      else orders.reverse();
      return paged(orders, page);
    },

    getSalesTotals: () => ({
      to_send: totalOf("to_send"),
      on_the_way: totalOf("on_the_way"),
      paid_out: totalOf("paid_out"),
    }),

    getOrder: (orderId) => change(orderId, () => {}),

    correctOrder(orderId, input) {
      const { password } = caller.user();
      const { deliveryEmail, buyerNote, currentPassword } = parse(correctionSchema, input);
      if (currentPassword !== password) throw invalid({ currentPassword: "password_wrong" });
      return change(orderId, (order, role) => {
        if (role !== "buyer") throw new Refusal("move_not_allowed");
        const changesEmail = checkCorrection(order, deliveryEmail);
        if (buyerNote !== undefined) order.buyerNote = buyerNote;
        if (!changesEmail) return;
        const corrected = { formerDeliveryEmail: order.deliveryEmail, deliveryEmail };
        Object.assign(order, corrected, { emailCorrectedAt: records.now() });
        resetDeadline(records, order);
        tellOfOrder(records, order, "delivery_email_corrected");
      });
    },

    deliverOrder(orderId, input) {
      const sent = parse(deliverySchema, input);
      return act("deliver", orderId, (order) => {
        const address = addressDeliveredTo(order, sent);
        const deliveredTo = address === order.deliveryEmail ? null : address;
        return { deliveryNote: sent.note, deliveredTo };
      });
    },

    replyToOrder(orderId, input) {
      const { text } = parse(replySchema, input);
      return change(orderId, (order, role) => {
        if (role !== "seller" || order.status !== "disputed") throw new Refusal("move_not_allowed");
        if (order.sellerReply !== text) tellOfOrder(records, order, "seller_replied");
        order.sellerReply = text;
      });
    },

    confirmOrder: (orderId) => act("confirm", orderId),
    reportOrder: dispute("report"),
    claimOrder: dispute("claim"),
    cancelOrder: (orderId) => act("cancel", orderId),
  } satisfies Partial<Calls>;
}
