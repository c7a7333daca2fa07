import type { Listing, Page } from "@repasse/domain";
import { isRefusal } from "@/lib/api/failures";
import { amend, keysUnder, type Query } from "@/lib/cache/store";
import { api } from "@/lib/client";
import { paged, pageOf } from "./pages";

// One listing stands in many stored lists, one for each filter. So every reply also corrects the
// others, or an older one would bring back an old price or a deleted listing.

const LISTS = "event-listings/";

export interface ListingFilter {
  dateId?: string;
  sectorId?: string;
  ticketType?: string;
  minQty?: number;
}

export const passesFilter = (listing: Listing, filter: ListingFilter) =>
  listing.dateId === (filter.dateId ?? listing.dateId) &&
  listing.sectorId === (filter.sectorId ?? listing.sectorId) &&
  listing.ticketType === (filter.ticketType ?? listing.ticketType) &&
  listing.quantityAvailable >= (filter.minQty ?? 1);

function correctLists(prefix: string, current: Listing[], isGone: (stored: Listing) => boolean) {
  const byId = new Map(current.map((listing) => [listing.id, listing]));
  for (const key of keysUnder(prefix)) {
    amend({ key, schema: pageOf((all) => all.listingSchema) }, (list) => ({
      ...list,
      items: list.items
        .flatMap((stored) => byId.get(stored.id) ?? (isGone(stored) ? [] : stored))
        .sort((a, b) => a.unitPriceCents - b.unitPriceCents),
    }));
  }
}

/** Pages run from the cheapest up, so a page has every listing priced between its two ends. */
function spans({ items, nextCursor }: Page<Listing>, isFirst: boolean, cents: number) {
  const lowest = isFirst ? 0 : (items[0]?.unitPriceCents ?? Infinity);
  const highest = nextCursor === null ? Infinity : (items.at(-1)?.unitPriceCents ?? 0);
  return cents > lowest && cents < highest;
}

export function eventListings(eventId: string, filter: ListingFilter = {}) {
  const { dateId, sectorId, ticketType, minQty } = filter;
  const prefix = LISTS + eventId;
  const key = [prefix, dateId, sectorId, ticketType, ...(minQty ? [minQty] : [])];
  return paged(
    key,
    (all) => all.listingSchema,
    async (cursor) => {
      const page = await api.listEventListings(eventId, { ...filter, cursor });
      correctLists(
        `${prefix}/`,
        page.items,
        (stored) => passesFilter(stored, filter) && spans(page, !cursor, stored.unitPriceCents),
      );
      return page;
    },
  );
}

export const listing = (id: string): Query<Listing> => ({
  key: `listing/${id}`,
  schema: (all) => all.listingSchema,
  async load() {
    try {
      const current = await api.getListing(id);
      correctLists(LISTS, [current], () => false);
      return current;
    } catch (error) {
      if (isRefusal(error, "not_found")) correctLists(LISTS, [], (stored) => stored.id === id);
      throw error;
    }
  },
});
