import type { EventDetail, Listing, Offer } from "@repasse/domain";
import { useMemo } from "react";
import { passesFilter, type ListingFilter } from "@/lib/reads/listing-queries";
import { queries } from "@/lib/reads/queries";
import { useCached, useRead, type ReadOptions } from "@/lib/reads/useRead";

function offersIn(listings: Listing[]): Offer[] {
  const bySector = new Map<string, Offer>();
  for (const { dateId, sectorId, quantityAvailable, unitPriceCents } of listings) {
    const { available = 0, lowestPriceCents = Infinity } = bySector.get(sectorId) ?? {};
    bySector.set(sectorId, {
      dateId,
      sectorId,
      available: available + quantityAvailable,
      lowestPriceCents: Math.min(lowestPriceCents, unitPriceCents),
    });
  }
  return [...bySector.values()];
}

/** Each sector's tickets of the date, type and quantity in view, for the map and the sector list. */
export function useOffers(
  eventId: string,
  event: EventDetail | undefined,
  { dateId, ticketType, minQty }: ListingFilter,
  options: ReadOptions,
) {
  const isNarrowed = Boolean(ticketType ?? minQty);
  const read = useRead(isNarrowed ? queries.event(eventId, { ticketType, minQty }) : null, options);
  const stored = useCached(queries.eventListings(eventId, { dateId }));
  const isStoredNewer = !read.fresh && (stored?.savedAt ?? 0) > (read.savedAt ?? 0);
  const counted = isNarrowed ? (isStoredNewer ? undefined : read.data) : event;
  const listings = stored?.data.items;

  const offers = useMemo(
    () =>
      counted?.offers.filter((offer) => offer.dateId === dateId) ??
      offersIn(listings?.filter((listing) => passesFilter(listing, { ticketType, minQty })) ?? []),
    [counted, listings, dateId, ticketType, minQty],
  );
  return { offers, read };
}
