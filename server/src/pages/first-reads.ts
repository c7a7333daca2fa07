import { html } from "hono/html";
import type { LinkedTickets } from "./event-preview";

// The requests that a page's first screen will make. The browser makes them while the script
// downloads, and mobile/src/app/first-reads.web.ts takes the replies.

export const HOME_READS = ["/api/events"];

export function eventReads(
  { eventId, sectorId, ticketType, listingId }: LinkedTickets,
  dateId: string,
) {
  const filter = new URLSearchParams({
    dateId,
    ...(sectorId && { sectorId }),
    ...(ticketType && { ticketType }),
  });
  return [
    `/api/events/${eventId}`,
    `/api/events/${eventId}/listings?${filter}`,
    ...(listingId ? [`/api/listings/${listingId}`] : []),
  ];
}

export function withPreloads(page: string, paths: string[]) {
  const links = paths.map(
    (path) => html`<link rel="preload" as="fetch" href="${path}" crossorigin />`,
  );
  return page.replace("</head>", () => `${links.join("")}</head>`);
}
