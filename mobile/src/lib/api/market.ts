import {
  IDEMPOTENCY_HEADER,
  type CorrectionInput,
  type DeliveryInput,
  type EventDetail,
  type EventQuery,
  type EventsQuery,
  type EventSummary,
  type Listing,
  type ListingEditInput,
  type ListingsQuery,
  type NewListingInput,
  type Order,
  type OrdersQuery,
  type OwnListing,
  type OwnListingsQuery,
  type Page,
  type ReplyInput,
  type ReportInput,
  type ReservationInput,
  type SalesTotals,
} from "@repasse/domain/core";
import { path, type Send } from "./send";

export interface MarketApi {
  listEvents(query?: EventsQuery): Promise<Page<EventSummary>>;
  getEvent(eventId: string, query?: EventQuery): Promise<EventDetail>;
  listEventListings(eventId: string, query?: ListingsQuery): Promise<Page<Listing>>;
  getListing(listingId: string): Promise<Listing>;
  listOwnListings(query?: OwnListingsQuery): Promise<Page<OwnListing>>;
  getOwnListing(listingId: string): Promise<OwnListing>;
  createListing(input: NewListingInput, idempotencyKey: string): Promise<OwnListing>;
  editListing(listingId: string, input: ListingEditInput): Promise<OwnListing>;
  deleteListing(listingId: string): Promise<void>;
  reserve(input: ReservationInput, idempotencyKey: string): Promise<Order>;
  listOrders(query?: OrdersQuery): Promise<Page<Order>>;
  getSalesTotals(): Promise<SalesTotals>;
  getOrder(orderId: string): Promise<Order>;
  correctOrder(orderId: string, input: CorrectionInput): Promise<Order>;
  deliverOrder(orderId: string, input: DeliveryInput): Promise<Order>;
  confirmOrder(orderId: string): Promise<Order>;
  reportOrder(orderId: string, input: ReportInput): Promise<Order>;
  claimOrder(orderId: string, input: ReportInput): Promise<Order>;
  replyToOrder(orderId: string, input: ReplyInput): Promise<Order>;
  cancelOrder(orderId: string): Promise<Order>;
}

export const marketRequests = (send: Send): MarketApi => ({
  listEvents: (params) => send("GET", "/events", { params }),
  getEvent: (id, params) => send("GET", path`/events/${id}`, { params }),
  listEventListings: (id, params) => send("GET", path`/events/${id}/listings`, { params }),
  getListing: (id) => send("GET", path`/listings/${id}`),
  listOwnListings: (params) => send("GET", "/listings", { params }),
  getOwnListing: (id) => send("GET", path`/me/listings/${id}`),
  createListing: (data, key) =>
    send("POST", "/listings", { data, headers: { [IDEMPOTENCY_HEADER]: key } }),
  editListing: (id, data) => send("PATCH", path`/listings/${id}`, { data }),
  deleteListing: (id) => send("DELETE", path`/listings/${id}`),
  reserve: (data, key) => send("POST", "/orders", { data, headers: { [IDEMPOTENCY_HEADER]: key } }),
  listOrders: (params) => send("GET", "/orders", { params }),
  getSalesTotals: () => send("GET", "/sales/totals"),
  getOrder: (id) => send("GET", path`/orders/${id}`),
  correctOrder: (id, data) => send("PATCH", path`/orders/${id}`, { data }),
  deliverOrder: (id, data) => send("POST", path`/orders/${id}/deliver`, { data }),
  confirmOrder: (id) => send("POST", path`/orders/${id}/confirm`),
  reportOrder: (id, data) => send("POST", path`/orders/${id}/report`, { data }),
  claimOrder: (id, data) => send("POST", path`/orders/${id}/claim`, { data }),
  replyToOrder: (id, data) => send("POST", path`/orders/${id}/reply`, { data }),
  cancelOrder: (id) => send("POST", path`/orders/${id}/cancel`),
});
