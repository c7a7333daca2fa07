import { z } from "zod";
import { LANGUAGES } from "../language";
import { EVENT_STATUSES } from "../rules/events";
import { pageQuerySchema } from "./envelopes";
import { cents, timestamp, typedText } from "./fields";

const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

const sectorSchema = z.object({ id: z.string(), name: z.string(), polygon: z.array(pointSchema) });
export type Sector = z.infer<typeof sectorSchema>;

const venueSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  timeZone: z.string(),
  mapImageUrl: z.string(),
  mapWidth: z.number(),
  mapHeight: z.number(),
  sectors: z.array(sectorSchema),
});
export type Venue = z.infer<typeof venueSchema>;

const offerSchema = z.object({
  dateId: z.string(),
  sectorId: z.string(),
  available: z.int(),
  lowestPriceCents: cents,
});
export type Offer = z.infer<typeof offerSchema>;

export const eventSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  venueName: z.string(),
  timeZone: z.string(),
  imageUrl: z.string().nullable(),
  firstDate: timestamp,
  /** The dates still to come. */
  dateCount: z.int(),
  lowestPriceCents: cents.nullable(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

export const eventDetailSchema = z.object({
  id: z.string(),
  name: z.string(),
  venueId: z.string(),
  imageUrl: z.string().nullable(),
  /** Earliest first, past ones included. */
  dates: z.array(z.object({ id: z.string(), startsAt: timestamp })),
  ticketTypes: z.array(z.string()),
  status: z.enum(EVENT_STATUSES),
  venue: venueSchema,
  offers: z.array(offerSchema),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

/** Enough of the catalogue to draw a listing or an order with no other request. */
export const showSchema = z.object({
  eventName: z.string(),
  eventStatus: z.enum(EVENT_STATUSES),
  imageUrl: z.string().nullable(),
  venueName: z.string(),
  city: z.string(),
  timeZone: z.string(),
  startsAt: timestamp,
  sectorName: z.string(),
});
export type Show = z.infer<typeof showSchema>;

export const eventsQuerySchema = pageQuerySchema.extend({ q: typedText(200).optional() });
export type EventsQuery = z.input<typeof eventsQuerySchema>;

export const faqItemSchema = z.object({
  id: z.string(),
  language: z.enum(LANGUAGES),
  question: z.string(),
  answer: z.string(),
  order: z.int(),
});
export type FaqItem = z.infer<typeof faqItemSchema>;

export const faqQuerySchema = pageQuerySchema.extend({ language: typedText(35).optional() });

export const supportSchema = z.object({ profileUrl: z.string() });
export type Support = z.infer<typeof supportSchema>;
