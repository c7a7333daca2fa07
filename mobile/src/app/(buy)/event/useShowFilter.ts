import { useNavigation } from "@react-navigation/native";
import {
  closesAt,
  hasPassed,
  MAX_QUANTITY,
  MINUTE,
  salesAreOpen,
  salesWindow,
  type EventDetail,
  type Listing,
} from "@repasse/domain/core";
import { useState } from "react";
import type { ScreenProps, StackRoutes } from "@/lib/navigation/screens";
import type { ListingFilter } from "@/lib/reads/listing-queries";
import type { Read } from "@/lib/reads/useRead";
import { isRefusal } from "@/lib/api/failures";
import { useNow } from "@/stores/clock";

/** The least quantities that narrow anything. */
export const MIN_QUANTITIES = Array.from({ length: MAX_QUANTITY - 1 }, (_, index) => index + 2);

/**
 * The date, sector, type and quantity in view. They live in the route, so a link, a reload and a
 * sign-in all keep them. Once a date is shown, only the user changes it.
 */
export function useShowFilter(
  link: StackRoutes["Event"],
  event: EventDetail | undefined,
  linkRead: Read<Listing>,
) {
  const navigation = useNavigation<ScreenProps<"Event">["navigation"]>();
  const now = useNow(MINUTE / 4);
  const dates = event?.dates ?? [];
  const openDates = dates.filter((date) => event && salesAreOpen(salesWindow(event, date), now));

  // A link that names no date opens on its listing's, or else on the first that is on sale.
  const [opening, setOpening] = useState<ListingFilter & { isGuess?: boolean }>();
  const linked = linkRead.data?.eventId === link.eventId ? linkRead.data : undefined;
  const isLinkSettled = !link.listingId || linkRead.data || isRefusal(linkRead.error, "not_found");
  if (!opening && linked) setOpening({ dateId: linked.dateId, sectorId: linked.sectorId });
  else if (!opening && isLinkSettled && openDates[0]) {
    setOpening({ dateId: openDates[0].id, isGuess: link.listingId !== undefined });
  }

  const wanted = link.dateId ? link : { ...opening, ...link, dateId: opening?.dateId };
  const date = dates.find(({ id }) => id === wanted.dateId) ?? openDates[0];
  const awaitsLink = !wanted.dateId && linkRead.loading;

  // Until the show arrives the link is taken at its word, so that its listings load alongside.
  const dateId = event ? date?.id : wanted.dateId;
  const sectorId = event
    ? event.venue.sectors.find(({ id }) => id === wanted.sectorId)?.id
    : wanted.sectorId;
  const ticketType = event
    ? event.ticketTypes.find((type) => type === wanted.ticketType)
    : wanted.ticketType;
  const minQty = MIN_QUANTITIES.find((quantity) => quantity === wanted.minQty);
  const filter: ListingFilter = {
    dateId: awaitsLink ? undefined : dateId,
    sectorId,
    ticketType,
    minQty,
  };

  return {
    filter,
    date,
    openDates,
    /** Those still to come, cancelled ones too, and the one in view. */
    dates: dates.filter((other) => other === date || !hasPassed(closesAt(other), now)),
    awaitsLink,
    isDateOpen: openDates.some((open) => open === date),
    /** The link was for a date that can't be told, and another may be in view. */
    isDateGuessed: link.dateId
      ? link.dateId !== date?.id
      : dates.length > 1 && (opening?.isGuess ?? !opening),
    setFilter: (next: ListingFilter) => navigation.setParams(next),
  };
}
