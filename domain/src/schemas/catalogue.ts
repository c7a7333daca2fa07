import { z } from "zod";
import { LANGUAGES } from "../language";
import { DATE_STATUSES, EVENT_STATUSES } from "../rules/events";
import { pageQuerySchema } from "./envelopes";
import { cents, filter, minQuantityFilter, ticketTypeField, timestamp, typedText } from "./fields";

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
  /** The dates still on sale. */
  dateCount: z.int(),
  lowestPriceCents: cents.nullable(),
});
export type EventSummary = z.infer<typeof eventSummarySchema>;

const eventDateSchema = z.object({
  id: z.string(),
  startsAt: timestamp,
  endsAt: timestamp.nullable(),
  label: z.string().nullable(),
  status: z.enum(DATE_STATUSES).default("on_sale"),
});
export type EventDate = z.infer<typeof eventDateSchema>;

/** A date's tickets that are in unpaid holds, and when the first of those holds ends. */
const heldSchema = z.object({ dateId: z.string(), tickets: z.int(), firstBackAt: timestamp });
export type HeldTickets = z.infer<typeof heldSchema>;

export const eventDetailSchema = z.object({
  id: z.string(),
  name: z.string(),
  venueId: z.string(),
  imageUrl: z.string().nullable(),
  /** Earliest first, past ones included. */
  dates: z.array(eventDateSchema),
  ticketTypes: z.array(z.string()),
  /** How its tickets are transferred. */
  note: z.string().nullable(),
  /** By ticket type: what it needs at the gate. */
  typeNotes: z.record(z.string(), z.string()).default({}),
  status: z.enum(EVENT_STATUSES),
  venue: venueSchema,
  offers: z.array(offerSchema),
  held: z.array(heldSchema),
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

/** Enough of the catalogue to draw a listing or an order with no other request. */
export const showSchema = z.object({
  eventName: z.string(),
  /** "cancelled" too when only this date is. */
  eventStatus: z.enum(EVENT_STATUSES),
  imageUrl: z.string().nullable(),
  venueName: z.string(),
  city: z.string(),
  timeZone: z.string(),
  startsAt: timestamp,
  endsAt: timestamp.nullable(),
  dateLabel: z.string().nullable(),
  sectorName: z.string(),
});
export type Show = z.infer<typeof showSchema>;

export const eventsQuerySchema = pageQuerySchema.extend({ q: typedText(200).optional() });
export type EventsQuery = z.input<typeof eventsQuerySchema>;

/** Narrows `offers`. `minQty` leaves out sectors and prices, but doesn't lower `available`. */
export const eventQuerySchema = z.object({
  ticketType: filter(ticketTypeField),
  minQty: minQuantityFilter,
});
export type EventQuery = z.input<typeof eventQuerySchema>;

export const faqItemSchema = z.object({
  id: z.string(),
  language: z.enum(LANGUAGES),
  question: z.string(),
  answer: z.string(),
  order: z.int(),
});
export type FaqItem = z.infer<typeof faqItemSchema>;

export const faqQuerySchema = pageQuerySchema.extend({ language: typedText(35).optional() });

export const supportSchema = z.object({ profileUrl: z.string(), mailEnabled: z.boolean() });
export type Support = z.infer<typeof supportSchema>;
