import { z } from "zod";
import { LANGUAGES } from "../language";
import { EVENT_STATUSES } from "../rules/events";
import { pageQuerySchema } from "../schemas/envelopes";
import { problem, timestamp, typedText } from "../schemas/fields";
import { companySchema, legalPageSchema, legalSchema } from "../schemas/legal";
import { catalogueEventSchema, catalogueSchema, catalogueVenueSchema } from "./catalogue";

// What the back office's forms read and save. Each reads a `version` and gives it back with its
// change, which is refused if someone else's came in between. A new record's version is null.

export const searchableQuerySchema = pageQuerySchema.extend({ q: typedText(2000).default("") });

export const showsQuerySchema = searchableQuerySchema.extend({
  status: z.enum(EVENT_STATUSES, problem("unknown_choice")).optional(),
});

export const showRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z.enum(EVENT_STATUSES),
  venueName: z.string(),
  city: z.string(),
  timeZone: z.string(),
  firstDate: timestamp,
  dateCount: z.int(),
});
export type ShowRow = z.infer<typeof showRowSchema>;

export const showFormSchema = z.object({
  id: z.string(),
  version: z.string(),
  name: z.string(),
  status: z.enum(EVENT_STATUSES),
  venueId: z.string(),
  imageUrl: z.string().nullable(),
  note: z.string().nullable(),
  ticketTypes: z.array(z.string()),
  typeNotes: z.record(z.string(), z.string()),
  /** Earliest first. */
  dates: z.array(
    z.object({
      id: z.string(),
      label: z.string().nullable(),
      startsAt: timestamp,
      endsAt: timestamp.nullable(),
      status: z.enum(["on_sale", "cancelled"]),
    }),
  ),
  venue: z.object({ name: z.string(), city: z.string(), timeZone: z.string() }),
});
export type ShowForm = z.infer<typeof showFormSchema>;

export const showChangeSchema = z.object({
  version: typedText().nullable(),
  show: catalogueEventSchema,
});

export const venueRowSchema = z.object({
  id: z.string(),
  name: z.string(),
  city: z.string(),
  timeZone: z.string(),
  sectorCount: z.int(),
});
export type VenueRow = z.infer<typeof venueRowSchema>;

export const venueFormSchema = venueRowSchema.omit({ sectorCount: true }).extend({
  version: z.string(),
  mapImageUrl: z.string(),
  mapWidth: z.number(),
  mapHeight: z.number(),
  sectors: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      polygon: z.array(z.object({ x: z.number(), y: z.number() })),
    }),
  ),
  /** Tickets on offer for dates still on sale, by sector id. */
  ticketsOnOffer: z.record(z.string(), z.int()),
});
export type VenueForm = z.infer<typeof venueFormSchema>;

export const venueChangeSchema = z.object({
  version: typedText().nullable(),
  venue: catalogueVenueSchema,
});

export const contentSchema = z.object({
  version: z.string(),
  operator: legalSchema.shape.operator,
  /** Only the pages that an operator has written. */
  pages: z.array(z.object({ id: z.string(), language: z.enum(LANGUAGES), text: z.string() })),
  faq: z.array(
    z.object({
      id: z.string(),
      language: z.enum(LANGUAGES),
      question: z.string(),
      answer: z.string(),
      order: z.int(),
    }),
  ),
});
export type Content = z.infer<typeof contentSchema>;

/** Unlike an import, this replaces the whole FAQ, and so can remove a question. */
export const contentChangeSchema = z.object({
  version: typedText().optional(),
  operator: companySchema.nullish(),
  pages: z.array(legalPageSchema).max(4).optional(),
  faq: catalogueSchema.shape.faq.unwrap().optional(),
});
export type ContentChange = z.output<typeof contentChangeSchema>;
