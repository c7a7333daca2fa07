import type {
  EventStatus,
  HistoryCause,
  Language,
  ListingState,
  Mode,
  OrderStatus,
  PixKeyType,
  Point,
} from "@repasse/domain";
import type { FlagKind, Transfer } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

export const moment = () => timestamp({ withTimezone: true, precision: 3 });
const rowNumber = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();

/**
 * The predicate of a partial index that only queries on its first column may use. Such an index is
 * often empty when a plan is made, and the planner would pick a scan of all of it over a key.
 */
const keyedBy = (column: string, predicate: string) =>
  sql.raw(`${predicate} and ${column} is not null`);

/** One row: what this database is for. */
export const installation = pgTable("installation", {
  id: boolean().primaryKey().default(true),
  mode: text().$type<Mode>().notNull(),
  callbackSecret: text().notNull(),
});

/** How far each pass over the bank's list has read, and when it reads again. */
export const reconciliations = pgTable("reconciliations", {
  pass: text().$type<"recent" | "late" | "returns">().primaryKey(),
  readUntil: moment().notNull(),
  dueAt: moment().notNull(),
});

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey(),
    name: text(),
    email: text().unique(),
    phone: text(),
    instagram: text(),
    pixKeyType: text().$type<PixKeyType>(),
    pixKey: text(),
    passwordHash: text(),
    createdAt: moment().notNull(),
    deletedAt: moment(),
  },
  () => [
    check(
      "users_erased_when_deleted",
      sql`deleted_at is null or num_nonnulls(name, email, phone, instagram, pix_key_type, pix_key, password_hash) = 0`,
    ),
  ],
);

const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), userId: userId(), expiresAt: moment().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const resetCodes = pgTable("reset_codes", {
  userId: userId().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: moment().notNull(),
});

export const throttles = pgTable(
  "throttles",
  {
    subjectHash: text().notNull(),
    kind: text().notNull(),
    addressHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectHash, table.kind, table.addressHash] }),
    index().on(table.expiresAt),
  ],
);

export const venues = pgTable("venues", {
  id: text().primaryKey(),
  name: text().notNull(),
  city: text().notNull(),
  timeZone: text().notNull(),
  mapImageUrl: text().notNull(),
  mapWidth: doublePrecision().notNull(),
  mapHeight: doublePrecision().notNull(),
});

const venueId = () =>
  text()
    .notNull()
    .references(() => venues.id);

export const sectors = pgTable(
  "sectors",
  {
    venueId: venueId(),
    id: text().notNull(),
    name: text().notNull(),
    polygon: jsonb().$type<Point[]>().notNull(),
    position: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.venueId, table.id] })],
);

export const events = pgTable("events", {
  id: text().primaryKey(),
  name: text().notNull(),
  venueId: venueId(),
  imageUrl: text(),
  ticketTypes: text().array().notNull(),
  status: text().$type<EventStatus>().notNull().default("on_sale"),
  searchText: text().notNull(),
});

export const eventDates = pgTable(
  "event_dates",
  {
    eventId: text()
      .notNull()
      .references(() => events.id),
    id: text().notNull(),
    startsAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.id] }),
    index().on(table.startsAt, table.eventId),
  ],
);

export const faqItems = pgTable(
  "faq_items",
  {
    id: text().notNull(),
    language: text().$type<Language>().notNull(),
    question: text().notNull(),
    answer: text().notNull(),
    order: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.language, table.id] })],
);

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
    index("listings_by_seller").on(table.sellerId, table.createdAt, table.id),
  ],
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
      .where(keyedBy("buyer_id", "status = 'reserved'")),
    uniqueIndex("orders_idempotency")
      .on(table.buyerId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index("orders_by_buyer").on(table.buyerId, table.createdAt, table.id),
    index("orders_by_seller").on(table.sellerId, table.createdAt, table.id),
    index("orders_by_listing").on(table.listingId),
    index("orders_to_send").on(table.sellerId).where(keyedBy("seller_id", "status = 'paid'")),
    index("orders_holds")
      .on(table.reservedUntil)
      .where(keyedBy("reserved_until", "status = 'reserved'")),
    index("orders_delivered")
      .on(table.deliveredAt)
      .where(keyedBy("delivered_at", "status = 'delivered'")),
    index("orders_open")
      .on(table.eventId, table.status, table.dateId)
      .where(keyedBy("event_id", "status in ('reserved', 'paid', 'delivered', 'disputed')")),
    index("orders_charges_to_remove")
      .on(table.reservedUntil)
      .where(sql`charge_to_remove`),
  ],
);

const orderId = () =>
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

/** One row for each Pix that arrived for one of our charges. */
export const payments = pgTable(
  "payments",
  {
    endToEndId: text().primaryKey(),
    orderId: orderId(),
    amountCents: bigint({ mode: "number" }).notNull(),
    /** Sent back by the bank or by hand, not by one of our refunds. */
    returnedCents: bigint({ mode: "number" }).notNull().default(0),
    /** Whether this is the Pix that paid the order. Any other is refunded. */
    accepted: boolean().notNull(),
    settledAt: moment().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    uniqueIndex("payments_one_accepted").on(table.orderId).where(keyedBy("order_id", "accepted")),
  ],
);

/** `return` sends money back along the Pix that brought it; `key` sends it to a Pix key. */
export type TransferRoute = "return" | "key";

/** Money that we owe: a seller's payout or a buyer's refund. */
export const transfers = pgTable(
  "transfers",
  {
    id: uuid().primaryKey(),
    kind: text().$type<Transfer["kind"]>().notNull(),
    orderId: orderId(),
    /** The Pix whose money this passes on. */
    paymentId: text()
      .notNull()
      .references(() => payments.endToEndId),
    recipientId: userId(),
    amountCents: bigint({ mode: "number" }).notNull(),
    status: text().$type<Transfer["status"]>().notNull().default("pending"),
    route: text().$type<TransferRoute>().notNull(),
    refusals: smallint().notNull().default(0),
    /** Null while it waits for a key or for the operator. */
    dueAt: moment(),
    /** Since when the bank has been out of reach, or slow, for this transfer. */
    stalledSince: moment(),
    takenAt: moment(),
    /** A payout waits for the operator once its event is cancelled or its Pix is taken back. */
    heldAt: moment(),
    providerRef: text().unique(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex("transfers_one_payout")
      .on(table.orderId)
      .where(keyedBy("order_id", "kind = 'payout'")),
    // A Pix is paid out or refunded, never both and never twice.
    uniqueIndex("transfers_one_per_payment")
      .on(table.paymentId)
      .where(keyedBy("payment_id", "status <> 'void'")),
    index().on(table.orderId),
    index("transfers_due")
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index("transfers_unfinished")
      .on(table.recipientId)
      .where(keyedBy("recipient_id", "status in ('pending', 'failed')")),
  ],
);

/** Committed before the bank is called. Its id is the one that the bank knows the transfer by. */
export const transferAttempts = pgTable(
  "transfer_attempts",
  {
    id: text().primaryKey(),
    transferId: uuid()
      .notNull()
      .references(() => transfers.id),
    route: text().$type<TransferRoute>().notNull(),
    pixKey: text(),
    amountCents: bigint({ mode: "number" }).notNull(),
    state: text().$type<"open" | "done" | "failed">().notNull().default("open"),
    /** Counts the workers that have held it. Only the latest may close it as failed. */
    turns: integer().notNull().default(1),
    /** When the last request went out that got no answer, and so may still reach the bank. */
    unansweredAt: moment().notNull(),
    /** The bank has said that it has this attempt, so only its own verdict can close it. */
    acknowledged: boolean().notNull().default(false),
    startedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.transferId),
    uniqueIndex("transfer_attempts_one_live")
      .on(table.transferId)
      .where(keyedBy("transfer_id", "state <> 'failed'")),
  ],
);

export const flags = pgTable(
  "flags",
  {
    orderId: orderId(),
    kind: text().$type<FlagKind>().notNull(),
    raisedAt: moment().notNull(),
    closedAt: moment(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.kind] })],
);

export const operatorActions = pgTable(
  "operator_actions",
  {
    position: rowNumber().primaryKey(),
    action: text().notNull(),
    subject: text(),
    orderId: uuid().references(() => orders.id),
    note: text(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.orderId)],
);
