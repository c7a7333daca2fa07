import {
  Refusal,
  SECOND,
  type EventDate,
  type EventDetail,
  type Listing,
} from "@repasse/domain/core";
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import { errorText } from "@/i18n/errors";
import { isRefusal } from "@/lib/api/failures";
import { invalidate, peek, prefetch, put } from "@/lib/cache/store";
import type { StackRoutes } from "@/lib/navigation/screens";
import { passesFilter, type ListingFilter } from "@/lib/reads/listing-queries";
import { queries } from "@/lib/reads/queries";
import { useFilteredRead } from "@/lib/reads/useFilteredRead";
import { useRead } from "@/lib/reads/useRead";
import { useUserId } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { useOwnHolds } from "../useOwnHolds";
import { useOffers } from "./useOffers";
import { useShowFilter } from "./useShowFilter";

const DATES_STORED = 4;
const POLL_MS = 30 * SECOND;

/** The event, the filter, the listings that pass it, and the one that the buyer has chosen. */
export function useTicketChoice(link: StackRoutes["Event"]) {
  const { eventId, listingId: linkedId } = link;
  const userId = useUserId();
  // Everything is read again with the list, so that the map and the rows never disagree.
  const along = [link.dateId, link.sectorId, link.ticketType, link.minQty].join();
  const inStep = { along, pollMs: POLL_MS };

  const eventRead = useRead(queries.event(eventId), inStep);
  const linkRead = useRead(linkedId ? queries.listing(linkedId) : null, inStep);
  const { setFilter, ...view } = useShowFilter(link, eventRead.data, linkRead);
  const { filter, openDates } = view;
  const { offers, read: offersRead } = useOffers(eventId, eventRead.data, filter, inStep);
  const { holds, read: holdsRead } = useOwnHolds(eventId);

  const listingsBy = (by: ListingFilter) => (by.dateId ? queries.eventListings(eventId, by) : null);
  const { dateId, sectorId, ticketType, minQty } = filter;
  const passes = useCallback(
    (listing: Listing) => passesFilter(listing, { dateId, sectorId, ticketType, minQty }),
    [dateId, sectorId, ticketType, minQty],
  );
  const wholeDate = listingsBy({ dateId });
  const listings = useFilteredRead(listingsBy(filter), wholeDate, passes, inStep);

  // A show that was opened once should work offline, and that includes its nearest other dates.
  const storeDates = useEffectEvent(() => {
    for (const { id } of openDates.slice(0, DATES_STORED)) {
      const query = queries.eventListings(eventId, { dateId: id });
      if (!peek(query)) void prefetch(query);
    }
  });
  const isShown = listings.fresh && eventRead.fresh;
  useEffect(() => {
    if (isShown) storeDates();
  }, [isShown]);

  const [choice, setChoice] = useState(linkedId ? { listingId: linkedId, qty: 1 } : null);
  const chosenRead = useRead(choice && queries.listing(choice.listingId), inStep);
  const ofThisEvent = (listing?: Listing) => (listing?.eventId === eventId ? listing : undefined);
  const chosen = ofThisEvent(chosenRead.data);
  const linked = ofThisEvent(linkRead.data);

  // A linked listing stands first, so it is found at once however many cheaper ones there are.
  const rows = useMemo(
    () =>
      [...(linked ? [linked] : []), ...listings.items.filter(({ id }) => id !== linked?.id)]
        .map((listing) => (listing.id === chosen?.id ? chosen : listing))
        .filter((listing) => view.isDateOpen && passes(listing)),
    [linked, chosen, listings.items, passes, view.isDateOpen],
  );

  const [losses, setLosses] = useState(0);
  const isGone = chosenRead.data ? !chosen : isRefusal(chosenRead.error, "not_found");
  const areHoldsKnown = !userId || holdsRead.fresh || holdsRead.error;
  if (choice && isGone && view.date && areHoldsKnown) {
    setChoice(null);
    const isHeldByUser = holds.some(({ listingId }) => listingId === choice.listingId);
    if (view.isDateOpen && !isHeldByUser) setLosses(losses + 1);
  }
  useEffect(() => {
    if (losses === 0) return;
    showToast(errorText(new Refusal("quantity_gone")));
    invalidate();
  }, [losses]);

  const isBuyable = choice && chosen && chosen.sellerId !== userId && rows.includes(chosen);
  const reads = [eventRead, offersRead, listings, linkRead, chosenRead, holdsRead];
  return {
    ...view,
    eventRead,
    listings,
    rows,
    offers,
    holds,
    /** Why the linked listing is not shown, if it may yet come. */
    linkError: linkRead.data || isRefusal(linkRead.error, "not_found") ? null : linkRead.error,
    selection: isBuyable
      ? { listing: chosen, qty: Math.min(choice.qty, chosen.quantityAvailable) }
      : null,
    narrow(change: ListingFilter) {
      const next = { ...filter, ...change };
      setFilter(next);
      if (chosen && !passesFilter(chosen, next)) setChoice(null);
      else if (choice && change.minQty) setChoice({ ...choice, qty: change.minQty });
    },
    /** A quantity of 0 lets go of the listing. */
    choose(listing: Listing, qty: number) {
      if (listing.id !== chosen?.id) put(queries.listing(listing.id), listing);
      setChoice(qty > 0 ? { listingId: listing.id, qty } : null);
    },
    refresh: async () => void (await Promise.all(reads.map((read) => read.refresh()))),
  };
}

export type TicketChoice = ReturnType<typeof useTicketChoice>;

/** What each part of the screen is drawn from. */
export interface EventPart {
  event: EventDetail;
  date: EventDate;
  choice: TicketChoice;
}
