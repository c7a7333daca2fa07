import type { DeliveryPromise, ListingState } from "@repasse/domain";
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
    quantityRefunded: smallint().notNull().default(0),
    unitPriceCents: integer().notNull(),
    delivery: text().$type<DeliveryPromise>().notNull().default("before_show"),
    details: text(),
    /** When its date started as it was listed, if the date has moved since. */
    formerStartsAt: moment(),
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
    index("listings_on_offer_by_kind")
      .on(
        table.eventId,
        table.dateId,
        table.sectorId,
        table.ticketType,
        table.unitPriceCents,
        table.id,
      )
      .where(sql`on_offer`),
    index("listings_by_date").on(table.eventId, table.dateId),
    index("listings_by_seller").on(table.sellerId, table.createdAt, table.id),
  ],
);

/**
 * The tickets of one type in a sector are the sum of its parts. A trigger on `listings` adds each
 * change to a part that nobody has locked, or to a new one, so that no write waits for another.
 */
export const offerCounts = pgTable(
  "offer_counts",
  {
    eventId: text().notNull(),
    dateId: text().notNull(),
    sectorId: text().notNull(),
    ticketType: text().notNull().default(""),
    part: rowNumber(),
    /** On offer. */
    tickets: integer().notNull(),
    /** In unpaid holds. */
    held: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.dateId, table.sectorId, table.part] })],
);
