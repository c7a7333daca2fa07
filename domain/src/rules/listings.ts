import { invalid } from "../errors/refusal";
import { salesAreOpen, type SalesWindow } from "./events";

export const MAX_QUANTITY = 10;

export const LISTING_STATUSES = ["active", "paused", "sold_out", "removed"] as const;
export type ListingStatus = (typeof LISTING_STATUSES)[number];

/** What the seller chose. `sold_out` is never chosen: it follows from the stock. */
export type ListingState = Exclude<ListingStatus, "sold_out">;

export interface Stock {
  quantityTotal: number;
  quantityReserved: number;
  quantitySold: number;
}

export const quantityCommitted = (stock: Stock) => stock.quantityReserved + stock.quantitySold;
export const quantityAvailable = (stock: Stock) => stock.quantityTotal - quantityCommitted(stock);

export function listingStatus(listing: Stock & { state: ListingState }): ListingStatus {
  return listing.state === "active" && quantityAvailable(listing) === 0
    ? "sold_out"
    : listing.state;
}

export const canBeBought = (listing: Stock & SalesWindow & { state: ListingState }, now: Date) =>
  listingStatus(listing) === "active" && salesAreOpen(listing, now);

export function checkNewTotal(stock: Stock, quantityTotal: number): void {
  if (quantityTotal < quantityCommitted(stock)) {
    throw invalid({ quantityTotal: "quantity_below_committed" });
  }
}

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
