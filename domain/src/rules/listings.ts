import { invalid, Refusal } from "../errors/refusal";
import { salesAreOpen, type SalesWindow } from "./events";

export const MAX_QUANTITY = 10;

export const LISTING_STATUSES = ["active", "paused", "sold_out", "removed"] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

/**
 * What is stored. `sold_out` follows from the stock. A `suspended` listing reads as paused, and is
 * active again when its seller's suspension ends.
 */
export type ListingState = Exclude<ListingStatus, "sold_out"> | "suspended";

/** `past`: its date has closed, or is no longer on sale. */
export const LISTING_GROUPS = ["current", "past"] as const;
export type ListingGroup = (typeof LISTING_GROUPS)[number];

export interface Stock {
  quantityTotal: number;
  quantityReserved: number;
  quantitySold: number;
}

export const quantityCommitted = (stock: Stock) => stock.quantityReserved + stock.quantitySold;
export const quantityAvailable = (stock: Stock) => stock.quantityTotal - quantityCommitted(stock);

export function listingStatus(listing: Stock & { state: ListingState }): ListingStatus {
  if (listing.state === "suspended") return "paused";
  return listing.state === "active" && quantityAvailable(listing) === 0
    ? "sold_out"
    : listing.state;
}

export const canBeBought = (listing: Stock & SalesWindow & { state: ListingState }, now: Date) =>
  listingStatus(listing) === "active" && salesAreOpen(listing, now);

interface Edit {
  quantityTotal?: number;
  status?: "active" | "paused";
}

/** Refuses an edit that the listing's date, its stock or its seller's suspension rules out. */
export function checkListingEdit(
  listing: Stock & { show: SalesWindow },
  { quantityTotal = listing.quantityTotal, status }: Edit,
  seller: { isSuspended: boolean },
  now: Date,
): void {
  if (!salesAreOpen(listing.show, now)) throw new Refusal("sales_closed");
  if (seller.isSuspended && status === "active") throw new Refusal("account_suspended");
  if (quantityTotal < quantityCommitted(listing)) {
    throw invalid({ quantityTotal: "quantity_below_committed" });
  }
}

/** A listing whose tickets are all sold doesn't count towards its seller's limit. */
export const hasUnsoldTickets = (stock: Omit<Stock, "quantityReserved">) =>
  stock.quantitySold < stock.quantityTotal;

interface Catalogued {
  dates: readonly { id: string }[];
  ticketTypes: readonly string[];
  venue: { sectors: readonly { id: string }[] };
}

/** Refuses a new listing that names an event, date, sector or type that the catalogue lacks. */
export function checkPlacement<Event extends Catalogued>(
  event: Event | undefined,
  { dateId, sectorId, ticketType }: { dateId: string; sectorId: string; ticketType: string },
): asserts event is Event {
  if (!event) throw invalid({ eventId: "unknown_choice" });
  const known = {
    dateId: event.dates.some(({ id }) => id === dateId),
    sectorId: event.venue.sectors.some(({ id }) => id === sectorId),
    ticketType: event.ticketTypes.includes(ticketType),
  };
  const unknown = Object.entries(known).filter(([, isKnown]) => !isKnown);
  if (unknown.length > 0) {
    throw invalid(Object.fromEntries(unknown.map(([field]) => [field, "unknown_choice"])));
  }
}
