import { z } from "zod";
import { LISTING_STATUSES } from "../rules/listings";
import { showSchema } from "./catalogue";
import { pageQuerySchema } from "./envelopes";
import {
  catalogueId,
  cents,
  priceCentsField,
  problem,
  quantityField,
  requiredLine,
  timestamp,
} from "./fields";

export const listingSchema = z.object({
  id: z.string(),
  sellerId: z.string(),
  eventId: z.string(),
  dateId: z.string(),
  sectorId: z.string(),
  ticketType: z.string(),
  quantityTotal: z.int(),
  quantityAvailable: z.int(),
  unitPriceCents: cents,
  status: z.enum(LISTING_STATUSES),
  updatedAt: timestamp,
});
export type Listing = z.infer<typeof listingSchema>;

/** A listing as its seller sees it. */
export const ownListingSchema = listingSchema.extend({
  quantitySold: z.int(),
  quantityReserved: z.int(),
  show: showSchema,
  createdAt: timestamp,
});
export type OwnListing = z.infer<typeof ownListingSchema>;

export const ticketTypeField = requiredLine(60);

export const newListingSchema = z.object({
  eventId: catalogueId,
  dateId: catalogueId,
  sectorId: catalogueId,
  ticketType: ticketTypeField,
  quantityTotal: quantityField,
  unitPriceCents: priceCentsField,
});
export type NewListingInput = z.input<typeof newListingSchema>;

export const listingEditSchema = z.object({
  quantityTotal: quantityField.optional(),
  unitPriceCents: priceCentsField.optional(),
  status: z.enum(["active", "paused"], problem("unknown_choice")).optional(),
});
export type ListingEditInput = z.input<typeof listingEditSchema>;

/** In a query string, `?sectorId=` means no filter. */
const filter = <Value extends z.ZodType<string, string>>(value: Value) =>
  z
    .string(problem("invalid"))
    .transform((text) => text || undefined)
    .pipe(value.optional())
    .optional();

export const listingsQuerySchema = pageQuerySchema.extend({
  dateId: filter(catalogueId),
  sectorId: filter(catalogueId),
  ticketType: filter(ticketTypeField),
});
export type ListingsQuery = z.input<typeof listingsQuerySchema>;
