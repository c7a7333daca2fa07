import {
  deletionPreviewSchema,
  eventDetailSchema,
  eventSummarySchema,
  faqItemSchema,
  listingSchema,
  orderSchema,
  ownListingSchema,
  pageOf,
  payoutSettingsSchema,
  supportSchema,
  userSchema,
  type Language,
  type ListingsQuery,
  type OrdersQuery,
  type Page,
} from "@repasse/domain";
import { z, type ZodType } from "zod";
import { api } from "@/lib/client";
import type { Query } from "@/lib/cache/store";

export interface PagedQuery<Item> extends Query<Page<Item>> {
  load(cursor?: string): Promise<Page<Item>>;
}

export const single = <Data>(
  key: unknown[],
  schema: ZodType<Data>,
  load: () => Promise<Data>,
): Query<Data> => ({ key: key.join("/"), schema, load });

export const paged = <Item>(
  key: unknown[],
  item: ZodType<Item>,
  load: (cursor?: string) => Promise<Page<Item>>,
): PagedQuery<Item> => ({ key: key.join("/"), schema: z.lazy(() => pageOf(item)), load });

export const kept = <Kept>(query: Kept) => ({ ...query, keep: true });

/** Everything that screens read. */
export const queries = {
  me: () => kept(single(["me"], userSchema, api.getMe)),
  deletion: () => single(["deletion"], deletionPreviewSchema, api.previewDeletion),
  payoutSettings: () => single(["payout-settings"], payoutSettingsSchema, api.getPayoutSettings),
  support: () => single(["support"], supportSchema, api.getSupport),
  faq: (language: Language) =>
    paged(["faq", language], faqItemSchema, (cursor) => api.listFaq(language, { cursor })),

  events: (q = "") =>
    paged(["events", q], eventSummarySchema, (cursor) =>
      api.listEvents({ q: q || undefined, cursor }),
    ),
  event: (id: string) => single(["event", id], eventDetailSchema, () => api.getEvent(id)),
  eventListings: (id: string, filter: ListingsQuery = {}) =>
    paged(
      ["event-listings", id, filter.dateId, filter.sectorId, filter.ticketType],
      listingSchema,
      (cursor) => api.listEventListings(id, { ...filter, cursor }),
    ),
  listing: (id: string) => single(["listing", id], listingSchema, () => api.getListing(id)),

  ownListings: () =>
    paged(["own-listings"], ownListingSchema, (cursor) => api.listOwnListings({ cursor })),
  orders: (filter: OrdersQuery = {}) =>
    kept(
      paged(["orders", filter.role ?? "buyer", filter.group], orderSchema, (cursor) =>
        api.listOrders({ ...filter, cursor }),
      ),
    ),
  order: (id: string) => kept(single(["order", id], orderSchema, () => api.getOrder(id))),
};
