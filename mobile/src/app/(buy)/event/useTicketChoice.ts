import { MINUTE, Refusal, salesAreOpen, type Listing } from "@repasse/domain";
import { useEffect, useEffectEvent, useState } from "react";
import type { StackRoutes } from "@/lib/navigation/screens";
import { errorText } from "@/i18n/errors";
import { queries } from "@/lib/reads/queries";
import { invalidate, peek, prefetch, put } from "@/lib/cache/store";
import { useFilteredRead } from "@/lib/reads/useFilteredRead";
import { useCached, useRead } from "@/lib/reads/useRead";
import { isRefusal } from "@/lib/api/failures";
import { useNow } from "@/stores/clock";
import { useUserId } from "@/stores/session";
import { showToast } from "@/stores/toast";

export interface Filter {
  dateId?: string;
  sectorId?: string;
  ticketType?: string;
}

const passes = (listing: Listing, { dateId, sectorId, ticketType }: Filter) =>
  listing.dateId === dateId &&
  listing.sectorId === (sectorId ?? listing.sectorId) &&
  listing.ticketType === (ticketType ?? listing.ticketType);

const DATES_STORED = 4;

/** The event, the filter, the listings that pass it, and the one that the buyer has chosen. */
export function useTicketChoice(link: StackRoutes["Event"]) {
  const { eventId, listingId: linkedId } = link;
  const userId = useUserId();
  const now = useNow(MINUTE / 4);
  const eventRead = useRead(queries.event(eventId));
  const event = eventRead.data;

  const [choice, setChoice] = useState(linkedId ? { listingId: linkedId, qty: 1 } : null);
  const chosenRead = useRead(choice && queries.listing(choice.listingId));
  const ofThisEvent = (listing?: Listing) => (listing?.eventId === eventId ? listing : undefined);
  const chosen = ofThisEvent(chosenRead.data);
  const linked = ofThisEvent(useCached(linkedId ? queries.listing(linkedId) : null)?.data);

  const [wanted, setWanted] = useState<Filter | null>(linkedId ? null : link);
  if (!wanted && linked) setWanted({ dateId: linked.dateId, sectorId: linked.sectorId });
  const awaitsLink = !wanted && chosenRead.loading;

  const dates =
    event?.dates.filter(({ startsAt }) =>
      salesAreOpen({ eventStatus: event.status, startsAt }, now),
    ) ?? [];
  const date = dates.find(({ id }) => id === wanted?.dateId) ?? dates[0];
  const filter: Filter = {
    dateId: date?.id,
    sectorId: event?.venue.sectors.find(({ id }) => id === wanted?.sectorId)?.id,
    ticketType: event?.ticketTypes.find((type) => type === wanted?.ticketType),
  };

  const listingsBy = (by: Filter) =>
    date && !awaitsLink ? queries.eventListings(eventId, by) : null;
  const listings = useFilteredRead(
    listingsBy(filter),
    listingsBy({ dateId: date?.id }),
    (listing) => passes(listing, filter),
  );

  // A show that was opened once should work offline, and that includes its nearest other dates.
  const storeDates = useEffectEvent(() => {
    for (const { id } of dates.slice(0, DATES_STORED)) {
      const query = queries.eventListings(eventId, { dateId: id });
      if (!peek(query)) void prefetch(query);
    }
  });
  useEffect(() => {
    if (listings.fresh) storeDates();
  }, [listings.fresh]);

  // A linked listing stands first, so it is found at once however many cheaper ones there are.
  const rows = [
    ...(linked && passes(linked, filter) ? [linked] : []),
    ...listings.items.filter(({ id }) => id !== linked?.id),
  ].map((listing) => (listing.id === chosen?.id ? chosen : listing));

  const [losses, setLosses] = useState(0);
  const isGone = chosenRead.data ? !chosen : isRefusal(chosenRead.error, "not_found");
  if (choice && isGone && date) {
    setChoice(null);
    setLosses(losses + 1);
  }
  useEffect(() => {
    if (losses === 0) return;
    showToast(errorText(new Refusal("quantity_gone")));
    invalidate();
  }, [losses]);

  const buyable = choice && chosen && chosen.sellerId !== userId && passes(chosen, filter);
  return {
    eventRead,
    listings,
    rows,
    dates,
    date,
    filter,
    offers: event?.offers.filter(({ dateId }) => dateId === date?.id) ?? [],
    selection: buyable
      ? { listing: chosen, qty: Math.min(choice.qty, chosen.quantityAvailable) }
      : null,
    narrow(change: Filter) {
      const next = { ...filter, ...change };
      setWanted(next);
      if (chosen && !passes(chosen, next)) setChoice(null);
    },
    /** A quantity of 0 lets go of the listing. */
    choose(listing: Listing, qty: number) {
      if (listing.id !== chosen?.id) put(queries.listing(listing.id), listing);
      setChoice(qty > 0 ? { listingId: listing.id, qty } : null);
    },
    refresh: () => Promise.all([eventRead, listings, chosenRead].map((read) => read.refresh())),
  };
}

export type TicketChoice = ReturnType<typeof useTicketChoice>;
