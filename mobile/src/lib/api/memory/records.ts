import {
  found,
  listingStatus,
  quantityAvailable,
  refusalFrom,
  type EventDetail,
  type FaqItem,
  type ListingState,
  type NewListingInput,
  type Order,
  type OwnListing,
  type Page,
  type Show,
  type Stock,
} from "@repasse/domain";
import type { z } from "zod";
import type { UserRecord } from "./users";

export type EventRecord = Omit<EventDetail, "offers">;

export type ListingRecord = NewListingInput &
  Stock &
  Pick<OwnListing, "id" | "sellerId" | "createdAt" | "updatedAt"> & { state: ListingState };

export type OrderRecord = Omit<Order, "show" | "paymentUrl"> & { idempotencyKey: string };

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw refusalFrom(result.error);
  return result.data;
}

export function paged<Item>(all: Item[], query: { cursor?: string; limit: number }): Page<Item> {
  const start = Number(query.cursor ?? 0);
  const end = start + query.limit;
  return { items: all.slice(start, end), nextCursor: end < all.length ? String(end) : null };
}

/** What the in-memory backend knows. Lists are oldest first. */
export class Records {
  readonly users: UserRecord[] = [];
  readonly sessions = new Map<string, UserRecord>();
  readonly events = new Map<string, EventRecord>();
  readonly listings: ListingRecord[] = [];
  readonly listingsByKey = new Map<string, ListingRecord>();
  readonly orders: OrderRecord[] = [];
  faq: FaqItem[] = [];
  private lastId = 0;

  constructor(readonly now: () => Date) {}

  newId() {
    return `00000000-0000-4000-8000-${String(++this.lastId).padStart(12, "0")}`;
  }

  user(id: string) {
    return found(this.users.find((user) => user.id === id));
  }

  listing(id: string) {
    return found(this.listings.find((listing) => listing.id === id));
  }

  order(id: string) {
    return found(this.orders.find((order) => order.id === id));
  }

  showOf(place: { eventId: string; dateId: string; sectorId: string }): Show {
    const { name, status, imageUrl, dates, venue } = found(this.events.get(place.eventId));
    return {
      eventName: name,
      eventStatus: status,
      imageUrl,
      venueName: venue.name,
      city: venue.city,
      timeZone: venue.timeZone,
      startsAt: found(dates.find(({ id }) => id === place.dateId)).startsAt,
      sectorName: found(venue.sectors.find(({ id }) => id === place.sectorId)).name,
    };
  }

  /** A listing or an order with its show's status and time, as the domain's rules take it. */
  withShow<Placed extends ListingRecord | OrderRecord>(record: Placed) {
    return { ...record, ...this.showOf(record) };
  }

  ownListing(listing: ListingRecord): OwnListing {
    const { state, ...fields } = listing;
    return {
      ...fields,
      status: listingStatus(listing),
      quantityAvailable: quantityAvailable(listing),
      show: this.showOf(listing),
    };
  }
}
