import { z } from "zod";
import { hasContactDetails } from "../input/off-platform";
import { cleanLine } from "../input/text";
import { DEFAULT_DELIVERY, DELIVERY_PROMISES } from "../rules/delivery";
import { LISTING_GROUPS, LISTING_STATUSES } from "../rules/listings";
import { showSchema } from "./catalogue";
import { pageQuerySchema } from "./envelopes";
import {
  catalogueId,
  cents,
  filter,
  minQuantityFilter,
  priceCentsField,
  problem,
  quantityField,
  ticketTypeField,
  timestamp,
  typedText,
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
  /** Part of those sold. They never go back on sale. */
  quantityRefunded: z.int().default(0),
  unitPriceCents: cents,
  delivery: z.enum(DELIVERY_PROMISES).default(DEFAULT_DELIVERY),
  details: z.string().nullable(),
  status: z.enum(LISTING_STATUSES),
  updatedAt: timestamp,
});
export type Listing = z.infer<typeof listingSchema>;

/** A listing as its seller sees it. */
export const ownListingSchema = listingSchema.extend({
  quantitySold: z.int(),
  quantityReserved: z.int(),
  show: showSchema,
  /** When its date started as it was listed, if the date has moved since. */
  formerStartsAt: timestamp.nullable(),
  createdAt: timestamp,
});
export type OwnListing = z.infer<typeof ownListingSchema>;

export const MAX_DETAILS_LENGTH = 120;

/** Row, seats and the like. Empty text is none. */
export const detailsField = typedText(MAX_DETAILS_LENGTH)
  .nullable()
  .transform((typed) => cleanLine(typed ?? "") || null)
  .refine((details) => !details || !hasContactDetails(details), "details_contact");

export const deliveryField = z.enum(DELIVERY_PROMISES, problem("unknown_choice"));

export const newListingSchema = z.object({
  eventId: catalogueId,
  dateId: catalogueId,
  sectorId: catalogueId,
  ticketType: ticketTypeField,
  quantityTotal: quantityField,
  unitPriceCents: priceCentsField,
  delivery: deliveryField.default(DEFAULT_DELIVERY),
  details: detailsField.default(null),
});
export type NewListingInput = z.input<typeof newListingSchema>;

export const listingEditSchema = z.object({
  quantityTotal: quantityField.optional(),
  unitPriceCents: priceCentsField.optional(),
  delivery: deliveryField.optional(),
  details: detailsField.optional(),
  status: z.enum(["active", "paused"], problem("unknown_choice")).optional(),
});
export type ListingEditInput = z.input<typeof listingEditSchema>;

export const listingsQuerySchema = pageQuerySchema.extend({
  dateId: filter(catalogueId),
  sectorId: filter(catalogueId),
  ticketType: filter(ticketTypeField),
  minQty: minQuantityFilter,
});
export type ListingsQuery = z.input<typeof listingsQuerySchema>;

export const ownListingsQuerySchema = pageQuerySchema.extend({
  /** Searches the shows, as `GET /events` does. */
  q: typedText(200).optional(),
  group: z.enum(LISTING_GROUPS, problem("unknown_choice")).optional(),
});
export type OwnListingsQuery = z.input<typeof ownListingsQuerySchema>;
