import { z } from "zod";
import { cleanLine } from "../input/text";
import { languageFor } from "../language";
import {
  CATALOGUE_ID,
  optionalText,
  requiredLine,
  requiredText,
  ticketTypeField,
  typedText,
} from "../schemas/fields";
import { companySchema, legalPageSchema } from "../schemas/legal";

// Only the operator reads these messages, so they are sentences, not field codes.

const id = z
  .string()
  .regex(CATALOGUE_ID, "An id has up to 64 letters, digits, dots, hyphens or underscores.");

const imageAddress = z
  .string()
  .trim()
  .max(2000)
  .regex(
    /^(?:https:\/\/[^/\s]|\/media\/(?!.*\.\.))[^\p{Cc}\p{Cs}]+$/u,
    "An image is an https URL or a path under /media.",
  );

// Hermes lacks alias zone names such as Brazil/East, so the canonical name is stored.
const timeZone = z.string().transform((name, context) => {
  try {
    const zone = new Intl.DateTimeFormat("en", { timeZone: name.trim() }).resolvedOptions()
      .timeZone;
    if (!/^[+-]/.test(zone)) return zone;
  } catch {
    // Intl throws for a name that it doesn't know.
  }
  context.addIssue("Use an IANA time zone, like America/Sao_Paulo.");
  return z.NEVER;
});

const TIME_HELP =
  "Write the time like 2027-05-01T21:00 (the venue's own) or 2027-05-01T21:00:00-03:00.";

const time = z
  .string(TIME_HELP)
  .max(64, TIME_HELP)
  .transform((text) =>
    text
      .trim()
      .replace(" ", "T")
      .replace(/T\d\d:\d\d(?!:)/, "$&:00")
      .replace(/(\.\d{3})\d+/, "$1"),
  )
  .pipe(z.iso.datetime({ offset: true, local: true, error: TIME_HELP }))
  .refine((text) => text.startsWith("2"), "The year must be between 2000 and 2999.");

const MAX_FAULTY_ITEMS = 10;

/** A list that is read no further than its limit or its first few faults, however long it is. */
function listOf<Item extends z.ZodType>(item: Item, min: number, max: number, tooFew?: string) {
  return z.preprocess(
    (list: z.input<Item>[], context) => {
      if (!Array.isArray(list)) return list;
      if (list.length > max) {
        context.addIssue(`There can be at most ${max} of these, and there are ${list.length}.`);
        return z.NEVER;
      }
      let faults = 0;
      const last = list.findIndex((one) => !z.validate(item, one) && ++faults === MAX_FAULTY_ITEMS);
      return last < 0 ? list : list.slice(0, last + 1);
    },
    z.array(item).min(min, tooFew),
  );
}

function distinct<Item extends z.ZodType>(
  items: ReturnType<typeof listOf<Item>>,
  keyOf: (item: z.output<Item>) => string,
) {
  return items.superRefine((list, context) => {
    const seen = new Set<string>();
    list.forEach((item, index) => {
      const key = keyOf(item);
      const message = `"${key}" is given twice.`;
      if (seen.has(key)) context.addIssue({ code: "custom", path: [index], message });
      seen.add(key);
    });
  });
}

const byId = (item: { id: string }) => item.id;

const point = z.strictObject({ x: z.number(), y: z.number() });

const sector = z.strictObject({
  id,
  name: requiredLine(80),
  polygon: listOf(point, 3, 500, "A polygon needs at least 3 points."),
});

export const catalogueVenueSchema = z
  .strictObject({
    id,
    name: requiredLine(160),
    city: requiredLine(80),
    timeZone,
    mapImageUrl: imageAddress,
    mapWidth: z.number().positive(),
    mapHeight: z.number().positive(),
    sectors: distinct(listOf(sector, 1, 300), byId),
  })
  .superRefine(({ sectors, mapWidth, mapHeight }, context) => {
    sectors.forEach(({ polygon }, index) => {
      const stray = polygon.findIndex(
        ({ x, y }) => x < 0 || y < 0 || x > mapWidth || y > mapHeight,
      );
      if (stray < 0) return;
      context.addIssue({
        code: "custom",
        path: ["sectors", index, "polygon", stray],
        message: `This point is outside the map, which is ${mapWidth} by ${mapHeight}.`,
      });
    });
  });

const ignoredStatus = z.string().optional().describe("Ignored: an import never changes a status.");

const date = z.strictObject({
  id,
  startsAt: time,
  endsAt: time.nullish(),
  label: typedText(60)
    .nullish()
    .transform((typed) => cleanLine(typed ?? "") || null),
  status: ignoredStatus,
});

export const catalogueEventSchema = z
  .strictObject({
    id,
    name: requiredLine(200),
    venueId: id,
    imageUrl: imageAddress.nullish(),
    dates: distinct(listOf(date, 1, 200), byId),
    ticketTypes: distinct(listOf(ticketTypeField, 1, 30), (type) => type),
    note: optionalText(500),
    typeNotes: z.record(ticketTypeField, requiredText(300)).default({}),
    status: ignoredStatus,
  })
  .superRefine(({ ticketTypes, typeNotes }, context) => {
    const stray = Object.keys(typeNotes).find((type) => !ticketTypes.includes(type));
    if (stray === undefined) return;
    const message = `"${stray}" is not one of this event's ticket types.`;
    context.addIssue({ code: "custom", path: ["typeNotes", stray], message });
  });

export const catalogueFaqSchema = z.strictObject({
  id,
  language: z
    .string()
    .regex(/^(en|pt)([-_][a-z]{2})?$/i, 'The language is "en" or "pt-BR".')
    .transform(languageFor),
  question: requiredLine(300),
  answer: requiredText(4000),
  order: z.int32(),
});

export const catalogueSchema = z.strictObject({
  venues: distinct(listOf(catalogueVenueSchema, 0, 10_000), byId).default([]),
  events: distinct(listOf(catalogueEventSchema, 0, 50_000), byId).default([]),
  faq: distinct(
    listOf(catalogueFaqSchema, 0, 2_000),
    (entry) => `${entry.id} (${entry.language})`,
  ).default([]),
  operator: companySchema.optional(),
  pages: listOf(legalPageSchema, 0, 4).optional(),
});
export type Catalogue = z.output<typeof catalogueSchema>;

export const importResultSchema = z.object({ venues: z.int(), events: z.int(), faq: z.int() });
export type ImportResult = z.infer<typeof importResultSchema>;
export type CatalogueInput = z.input<typeof catalogueSchema>;

/** A date whose time or venue an import changes, and the orders that this touches. */
const dateMoveSchema = z.object({
  eventId: z.string(),
  eventName: z.string(),
  dateId: z.string(),
  formerStartsAt: z.string(),
  startsAt: z.string(),
  changesVenue: z.boolean(),
  /** Paid, delivered, disputed or completed. Both parties of each are told. */
  orders: z.int(),
  /** Those still paid whose buyers may then cancel, and their totals. */
  mayCancel: z.int(),
  mayCancelCents: z.int(),
});
export type DateMove = z.infer<typeof dateMoveSchema>;

export const importPreviewSchema = z.object({ moves: z.array(dateMoveSchema) });
export type ImportPreview = z.infer<typeof importPreviewSchema>;
