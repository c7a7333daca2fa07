import type { EventDate, EventDetail, Listing } from "@repasse/domain";
import { eventTexts } from "@/i18n/browsing";
import { serverUrl } from "@/lib/device/server-url";
import type { ListingFilter } from "@/lib/reads/listing-queries";
import { showToast } from "@/stores/toast";
import { dateName, showDayTime } from "../show-day";
import { choicePath, type LinkedChoice } from "./link";
import { shareLink } from "./share-link";

const share = (message: string, eventId: string, choice: LinkedChoice) =>
  shareLink(message, serverUrl + choicePath(eventId, choice)).catch(() =>
    showToast(eventTexts().shareFailed),
  );

export function shareShow(event: EventDetail, date: EventDate, filter: ListingFilter) {
  const { sectorId, ticketType } = filter;
  const message = eventTexts().eventMessage(event.name, dateName(date, event.venue.timeZone));
  return share(message, event.id, { dateId: date.id, sectorId, ticketType });
}

export function shareListing(event: EventDetail, date: EventDate, listing: Listing, title: string) {
  const { id: listingId, dateId, sectorId, ticketType } = listing;
  const tickets = `${dateName(date, event.venue.timeZone, showDayTime)}, ${title}`;
  const message = eventTexts().listingMessage(event.name, tickets);
  return share(message, event.id, { listingId, dateId, sectorId, ticketType });
}
