import {
  canBeBought,
  eventsQuerySchema,
  found,
  listingSchema,
  listingsQuerySchema,
  matchesSearch,
  pageQuerySchema,
  quantityAvailable,
  salesAreOpen,
  type EventSummary,
  type Offer,
} from "@repasse/domain";
import type { Calls } from "./calls";
import { paged, parse, type EventRecord, type ListingRecord, type Records } from "./records";

const SUPPORT_PROFILE_URL = "https://example.com/repasse";

export function browsingCalls(records: Records) {
  const isOnOffer = (listing: ListingRecord) =>
    canBeBought(records.withShow(listing), records.now());
  const publicListing = (listing: ListingRecord) =>
    listingSchema.parse(records.ownListing(listing));

  const cheapestFirst = (eventId: string) =>
    records.listings
      .filter((listing) => listing.eventId === eventId && isOnOffer(listing))
      .sort((a, b) => a.unitPriceCents - b.unitPriceCents);

  function offersOf(eventId: string): Offer[] {
    const offers = new Map<string, Offer>();
    for (const listing of cheapestFirst(eventId)) {
      const { dateId, sectorId, unitPriceCents: lowestPriceCents } = listing;
      const key = `${dateId} ${sectorId}`;
      const offer = offers.get(key) ?? { dateId, sectorId, available: 0, lowestPriceCents };
      offer.available += quantityAvailable(listing);
      offers.set(key, offer);
    }
    return [...offers.values()];
  }

  function summaryOf({ id, name, imageUrl, status, dates, venue }: EventRecord): EventSummary | [] {
    const toCome = dates.filter(({ startsAt }) =>
      salesAreOpen({ eventStatus: status, startsAt }, records.now()),
    );
    if (!toCome[0]) return [];
    return {
      id,
      name,
      imageUrl,
      city: venue.city,
      venueName: venue.name,
      timeZone: venue.timeZone,
      firstDate: toCome[0].startsAt,
      dateCount: toCome.length,
      lowestPriceCents: cheapestFirst(id)[0]?.unitPriceCents ?? null,
    };
  }

  return {
    listEvents(input = {}) {
      const query = parse(eventsQuerySchema, input);
      const events = [...records.events.values()]
        .flatMap(summaryOf)
        .filter((event) => matchesSearch(event, query.q ?? ""))
        .sort((a, b) => a.firstDate.localeCompare(b.firstDate));
      return paged(events, query);
    },

    getEvent: (eventId) => ({ ...found(records.events.get(eventId)), offers: offersOf(eventId) }),

    listEventListings(eventId, input = {}) {
      const query = parse(listingsQuerySchema, input);
      const wanted = cheapestFirst(found(records.events.get(eventId)).id).filter((listing) =>
        (["dateId", "sectorId", "ticketType"] as const).every(
          (filter) => !query[filter] || query[filter] === listing[filter],
        ),
      );
      return paged(wanted.map(publicListing), query);
    },

    getListing: (listingId) => publicListing(found([records.listing(listingId)].find(isOnOffer))),

    listFaq(language, input = {}) {
      const items = records.faq
        .filter((item) => item.language === language)
        .sort((a, b) => a.order - b.order);
      return paged(items, parse(pageQuerySchema, input));
    },

    getSupport: () => ({ profileUrl: SUPPORT_PROFILE_URL }),
  } satisfies Partial<Calls>;
}
