import { eventPath } from "@repasse/domain/core";
import type { ListingFilter } from "@/lib/reads/listing-queries";

export type LinkedChoice = ListingFilter & { listingId?: string };

/** A link names its date, sector and type, so it opens on them even when its listing is gone. */
export function choicePath(eventId: string, choice: LinkedChoice) {
  const { ticketType: type, sectorId: sector, dateId: date, listingId: listing } = choice;
  // An id goes last, where punctuation that a chat sticks to the link can be told apart from it.
  const named = Object.entries({ type, sector, date, listing }).flatMap(([name, value]) =>
    value ? [[name, value]] : [],
  );
  return `${eventPath(eventId)}?${new URLSearchParams(named)}`;
}
