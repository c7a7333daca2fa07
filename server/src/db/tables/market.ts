import type { HistoryCause, ListingState, OrderStatus } from "@repasse/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  foreignKey,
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
import { eventDates } from "./catalogue";
import { moment, rowNumber } from "./columns";

export const listings = pgTable(
  "listings",
  {
    id: uuid().primaryKey(),
    sellerId: userId(),
    eventId: text().notNull(),
    dateId: text().notNull(),
    sectorId: text().notNull(),
    ticketType: text().notNull(),
    quantityTotal: smallint().notNull(),
    quantityReserved: smallint().notNull().default(0),
    quantitySold: smallint().notNull().default(0),
    unitPriceCents: integer().notNull(),
    state: text().$type<ListingState>().notNull().default("active"),
    // Indexes name this, not the counts, so that most reservations touch no listing index.
    onOffer: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`state = 'active' and quantity_reserved + quantity_sold < quantity_total`,
      ),
    createdAt: moment().notNull(),
    updatedAt: moment().notNull(),
  },
  (table) => [
    foreignKey({
      name: "listings_date_fk",
      columns: [table.eventId, table.dateId],
      foreignColumns: [eventDates.eventId, eventDates.id],
    }),
    check(
      "listings_never_oversold",
      sql`quantity_reserved >= 0 and quantity_sold >= 0 and quantity_reserved + quantity_sold <= quantity_total`,
    ),
    index("listings_on_offer")
      .on(table.eventId, table.dateId, table.unitPriceCents, table.id)
      .where(sql`on_offer`),
    index("listings_on_offer_by_sector")
      .on(table.eventId, table.dateId, table.sectorId, table.unitPriceCents, table.id)
      .where(sql`on_offer`),
    index("listings_by_seller").on(table.sellerId, table.createdAt, table.id),
  ],
);

/**
 * The tickets on offer in a sector are the sum of its parts. A trigger on `listings` adds each
 * change to a part that nobody has locked, or to a new one, so that no write waits for another.
 */
export const offerCounts = pgTable(
  "offer_counts",
  {
    eventId: text().notNull(),
    dateId: text().notNull(),
    sectorId: text().notNull(),
    part: rowNumber(),
    tickets: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.dateId, table.sectorId, table.part] })],
);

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
    deliveryEmail: text(),
    deliveryNote: text(),
    reportReason: text(),
    paymentToken: text().notNull().unique(),
    paymentRef: text(),
    pixCode: text(),
    /** The hold ended early, so its charge can still be paid until the bank removes it. */
    chargeToRemove: boolean().notNull().default(false),
    /** A sweep has claimed the order until then. */
    claimedUntil: moment(),
    reservedUntil: moment().notNull(),
    deliveredAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    check("orders_total", sql`qty > 0 and total_cents = qty * unit_price_cents + fee_cents`),
    uniqueIndex("orders_hold_slot")
      .on(table.buyerId, table.holdSlot)
      .where(sql`status = 'reserved'`),
    uniqueIndex("orders_idempotency")
      .on(table.buyerId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index("orders_by_buyer").on(table.buyerId, table.createdAt, table.id),
    index("orders_by_seller").on(table.sellerId, table.createdAt, table.id),
    index("orders_by_listing").on(table.listingId),
    index("orders_to_send")
      .on(table.sellerId)
      .where(sql`status = 'paid'`),
    index("orders_holds")
      .on(table.reservedUntil)
      .where(sql`status = 'reserved'`),
    index("orders_delivered")
      .on(table.deliveredAt)
      .where(sql`status = 'delivered'`),
    index("orders_open")
      .on(table.eventId, table.status, table.dateId)
      .where(sql`status in ('reserved', 'paid', 'delivered', 'disputed')`),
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
