import { closesAt, found, hasPassed, isOneOf, UNDONE_STATUSES } from "@repasse/domain";
import { catalogueSchema, type CatalogueInput } from "@repasse/domain/operator";
import { toDate } from "date-fns-tz";
import { resetDeadline } from "./lifecycle";
import { tellOfOrder } from "./notices";
import type { EventRecord, Records } from "./records";

/** Keeps the first value that was known, unless things have come back to it. */
function former(known: string | null, from: string, to: string) {
  const first = known ?? from;
  return first === to ? null : first;
}

function followChanges(records: Records, before: EventRecord, event: EventRecord) {
  for (const from of before.dates) {
    const to = event.dates.find(({ id }) => id === from.id);
    if (!to || [from, to].every((date) => hasPassed(closesAt(date), records.now()))) continue;
    const isOnDate = (one: { eventId: string; dateId: string }) =>
      one.eventId === event.id && one.dateId === to.id;

    for (const listing of records.listings.filter(isOnDate)) {
      listing.formerStartsAt = former(listing.formerStartsAt, from.startsAt, to.startsAt);
    }
    for (const order of records.orders.filter(isOnDate)) {
      if (isOneOf(UNDONE_STATUSES, order.status)) continue;
      order.formerStartsAt = former(order.formerStartsAt, from.startsAt, to.startsAt);
      if (before.venueId !== event.venueId) {
        order.formerVenueName = former(order.formerVenueName, before.venue.name, event.venue.name);
      }
      resetDeadline(records, order);
      const hasMoved = from.startsAt !== to.startsAt || before.venueId !== event.venueId;
      if (hasMoved && order.status !== "reserved") tellOfOrder(records, order, "date_moved");
    }
  }
}

/** Adds or replaces by id. Each event's venue must come with it. */
export function addCatalogue(records: Records, input: CatalogueInput): void {
  const { venues, events, faq } = catalogueSchema.parse(input);
  for (const given of events) {
    const before = records.events.get(given.id);
    const venue = found(venues.find(({ id }) => id === given.venueId));
    const instant = (time: string) => toDate(time, { timeZone: venue.timeZone }).toISOString();
    const dates = given.dates
      .map(({ id, label, startsAt, endsAt }) => ({
        id,
        label,
        startsAt: instant(startsAt),
        endsAt: endsAt ? instant(endsAt) : null,
        status: before?.dates.find((date) => date.id === id)?.status ?? "on_sale",
      }))
      .sort((a, b) => a.startsAt.localeCompare(b.startsAt));
    const status = before?.status ?? "on_sale";
    const event = { ...given, venue, dates, status, imageUrl: given.imageUrl ?? null };
    records.events.set(event.id, event);
    if (before) followChanges(records, before, event);
  }
  const isReplaced = (old: { id: string; language: string }) =>
    faq.some(({ id, language }) => id === old.id && language === old.language);
  records.faq = [...records.faq.filter((old) => !isReplaced(old)), ...faq];
}
