import type { DeliveryPromise, HistoryCause, OrderStatus } from "@repasse/domain";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { userId } from "./accounts";
import { moment, onlyForLookupsBy, rowNumber } from "./columns";
import { listings } from "./listings";

const IS_OPEN = "status in ('reserved', 'paid', 'delivered', 'disputed')";

export const orders = pgTable(
  "orders",
  {
    id: uuid().primaryKey(),
    buyerId: userId(),
    sellerId: userId(),
    listingId: uuid()
      .notNull()
      .references(() => listings.id),
    eventId: text().notNull(),
    dateId: text().notNull(),
    qty: smallint().notNull(),
    unitPriceCents: integer().notNull(),
    feeCents: integer().notNull(),
    totalCents: integer().notNull(),
    status: text().$type<OrderStatus>().notNull(),
    lastCause: text().$type<HistoryCause>().notNull(),
    /** Which of the buyer's few open holds this is. Its unique index is what limits them. */
    holdSlot: smallint().notNull(),
    idempotencyKey: text(),
    /** Null marks an order stored by 0.1.0, which keeps that release's terms. */
    delivery: text().$type<DeliveryPromise>(),
    details: text(),
    deliveryEmail: text(),
    formerDeliveryEmail: text(),
    buyerNote: text(),
    /** Set only if the tickets went to the former address. */
    deliveredTo: text(),
    deliveryNote: text(),
    deliveryNoteRemoved: boolean().notNull().default(false),
    reportReason: text(),
    sellerReply: text(),
    rulingMessage: text(),
    /** The date's start and venue as they were bought, each only if it has changed since. */
    formerStartsAt: moment(),
    formerVenueId: text(),
    paymentToken: text().notNull().unique(),
    paymentRef: text(),
    pixCode: text(),
    /** The page was opened, and the bank gave no code. */
    codeMissed: boolean().notNull().default(false),
    /** The bank has said that the charge was not paid. */
    unpaidConfirmed: boolean().notNull().default(false),
    /** The hold has ended, and its charge is yet to be settled with the bank. */
    chargeToRemove: boolean().notNull().default(false),
    /** Its date was cancelled after it completed, and the outcome turns on its payout. */
    cancellationPending: boolean().notNull().default(false),
    /** A sweep is working on the order until then. Nothing to do with a buyer's claim. */
    claimedUntil: moment(),
    reservedUntil: moment().notNull(),
    /** When the hold ended unpaid, if that counts against its buyer. */
    abandonedAt: moment(),
    paidAt: moment(),
    emailCorrectedAt: moment(),
    deliverBy: moment(),
    deliveredAt: moment(),
    /** The buyer's latest claim. */
    claimedAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("orders_total", sql`qty > 0 and total_cents = qty * unit_price_cents + fee_cents`),
    uniqueIndex("orders_hold_slot")
      .on(table.buyerId, table.holdSlot)
      .where(onlyForLookupsBy("buyer_id", "status = 'reserved'")),
    uniqueIndex("orders_idempotency")
      .on(table.buyerId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index("orders_by_buyer").on(table.buyerId, table.createdAt, table.id),
    index("orders_by_seller").on(table.sellerId, table.createdAt, table.id),
    index("orders_by_listing").on(table.listingId),
    index("orders_open_by_seller")
      .on(table.sellerId, table.status, table.deliverBy, table.id)
      .where(onlyForLookupsBy("seller_id", IS_OPEN)),
    index("orders_funded_by_buyer")
      .on(table.buyerId)
      .where(onlyForLookupsBy("buyer_id", "status in ('paid', 'delivered', 'disputed')")),
    index("orders_abandoned_by_buyer")
      .on(table.buyerId, table.eventId, table.abandonedAt)
      .where(sql`abandoned_at is not null`),
    index("orders_abandoned")
      .on(table.abandonedAt)
      .where(sql`abandoned_at is not null`),
    index("orders_holds")
      .on(table.reservedUntil)
      .where(onlyForLookupsBy("reserved_until", "status = 'reserved'")),
    index("orders_delivered")
      .on(table.deliveredAt)
      .where(onlyForLookupsBy("delivered_at", "status = 'delivered'")),
    index("orders_open_by_date")
      .on(table.eventId, table.dateId, table.status, table.reservedUntil)
      .where(onlyForLookupsBy("event_id", IS_OPEN)),
    index("orders_cancellation_pending")
      .on(table.eventId)
      .where(sql`cancellation_pending`),
    index("orders_charges_to_remove")
      .on(table.reservedUntil)
      .where(sql`charge_to_remove`),
  ],
);

export const orderId = () =>
  uuid()
    .notNull()
    .references(() => orders.id);

export const orderHistory = pgTable(
  "order_history",
  {
    orderId: orderId(),
    position: rowNumber(),
    status: text().$type<OrderStatus>().notNull(),
    cause: text().$type<HistoryCause>().notNull(),
    at: moment().notNull(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.position] })],
);

/** The payouts that each seller has been sent, kept by a trigger on `transfers`. */
export const payoutTotals = pgTable("payout_totals", {
  sellerId: userId().primaryKey(),
  sales: integer().notNull(),
  cents: bigint({ mode: "number" }).notNull(),
});
