import { z } from "zod";
import { languageFor } from "../language";
import { CATALOGUE_ID, requiredLine, requiredText } from "../schemas/fields";
import { ticketTypeField } from "../schemas/listings";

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

const startsAt = z
  .string(TIME_HELP)
  .transform((text) =>
    text
      .trim()
      .replace(" ", "T")
      .replace(/T\d\d:\d\d(?!:)/, "$&:00"),
  )
  .pipe(z.iso.datetime({ offset: true, local: true, error: TIME_HELP }))
  .refine((time) => time.startsWith("2"), "The year must be between 2000 and 2999.");

function distinct<Item extends z.ZodType>(
  items: z.ZodArray<Item>,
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

const sector = z.strictObject({
  id,
  name: requiredLine(80),
  polygon: z
    .array(z.strictObject({ x: z.number(), y: z.number() }))
    .min(3, "A polygon needs at least 3 points.")
    .max(500),
});

const venue = z
  .strictObject({
    id,
    name: requiredLine(160),
    city: requiredLine(80),
    timeZone,
    mapImageUrl: imageAddress,
    mapWidth: z.number().positive(),
    mapHeight: z.number().positive(),
    sectors: distinct(z.array(sector).min(1).max(300), byId),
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

const event = z.strictObject({
  id,
  name: requiredLine(200),
  venueId: id,
  imageUrl: imageAddress.nullish(),
  dates: distinct(z.array(z.strictObject({ id, startsAt })).min(1).max(200), byId),
  ticketTypes: distinct(z.array(ticketTypeField).min(1).max(30), (type) => type),
  status: z.string().optional().describe("Ignored: an import never changes an event's status."),
});

const faqEntry = z.strictObject({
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
  venues: distinct(z.array(venue), byId).default([]),
  events: distinct(z.array(event), byId).default([]),
  faq: distinct(z.array(faqEntry), (entry) => `${entry.id} (${entry.language})`).default([]),
});
export type Catalogue = z.output<typeof catalogueSchema>;

export const importResultSchema = z.object({ venues: z.int(), events: z.int(), faq: z.int() });
export type ImportResult = z.infer<typeof importResultSchema>;
export type CatalogueInput = z.input<typeof catalogueSchema>;
