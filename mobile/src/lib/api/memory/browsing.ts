import {
  canBeBought,
  eventQuerySchema,
  eventsQuerySchema,
  found,
  listingSchema,
  listingsQuerySchema,
  matchesSearch,
  pageQuerySchema,
  quantityAvailable,
  salesAreOpen,
  salesWindow,
  type EventSummary,
  type HeldTickets,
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

  function offersOf(eventId: string, ticketType: string | undefined, minQty: number): Offer[] {
    const ofType = cheapestFirst(eventId).filter(
      (one) => !ticketType || one.ticketType === ticketType,
    );
    const offers = new Map<string, Offer>();
    for (const { dateId, sectorId, unitPriceCents: lowestPriceCents, ...stock } of ofType) {
      const key = `${dateId} ${sectorId}`;
      if (offers.has(key) || quantityAvailable(stock) < minQty) continue;
      const available = ofType
        .filter((one) => one.dateId === dateId && one.sectorId === sectorId)
        .reduce((sum, one) => sum + quantityAvailable(one), 0);
      offers.set(key, { dateId, sectorId, available, lowestPriceCents });
    }
    return [...offers.values()];
  }

  const openDates = (event: EventRecord) =>
    event.dates.filter((date) => salesAreOpen(salesWindow(event, date), records.now()));

  const heldOf = (event: EventRecord) =>
    openDates(event).flatMap(({ id: dateId }): HeldTickets | [] => {
      const holds = records.orders.filter(
        (order) =>
          order.eventId === event.id && order.dateId === dateId && order.status === "reserved",
      );
      const tickets = holds.reduce((sum, { qty }) => sum + qty, 0);
      return holds[0] ? { dateId, tickets, firstBackAt: holds[0].reservedUntil } : [];
    });

  function summaryOf(event: EventRecord): EventSummary | [] {
    const { id, name, imageUrl, venue } = event;
    const toCome = openDates(event);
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

    getEvent(eventId, input = {}) {
      const { ticketType, minQty } = parse(eventQuerySchema, input);
      const event = found(records.events.get(eventId));
      return { ...event, offers: offersOf(eventId, ticketType, minQty), held: heldOf(event) };
    },

    listEventListings(eventId, input = {}) {
      const query = parse(listingsQuerySchema, input);
      const wanted = cheapestFirst(found(records.events.get(eventId)).id).filter(
        (listing) =>
          quantityAvailable(listing) >= query.minQty &&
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

    getSupport: () => ({ profileUrl: SUPPORT_PROFILE_URL, mailEnabled: true }),
  } satisfies Partial<Calls>;
}
