import type { DateStatus, EventStatus, Language, Point } from "@repasse/domain";
import { sql } from "drizzle-orm";
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";
import { moment } from "./columns";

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
  note: text(),
  typeNotes: jsonb().$type<Record<string, string>>().notNull().default({}),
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
    endsAt: moment(),
    closesAt: moment()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(ends_at, starts_at)`),
    label: text(),
    status: text().$type<DateStatus>().notNull().default("on_sale"),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.id] }),
    index().on(table.startsAt, table.eventId),
    index()
      .on(table.endsAt)
      .where(sql`ends_at is not null`),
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
