import { MAX_PAGE_SIZE, type Language, type OrdersQuery } from "@repasse/domain/core";
import { api } from "@/lib/client";
import type { Query, SchemaOf } from "@/lib/cache/store";
import { eventListings, listing, type ListingFilter } from "./listing-queries";
import { paged } from "./pages";

export { paged, type PagedQuery } from "./pages";

export const single = <Data>(
  key: unknown[],
  schema: SchemaOf<Data>,
  load: () => Promise<Data>,
): Query<Data> => ({ key: key.join("/"), schema, load });

export const kept = <Kept>(query: Kept) => ({ ...query, keep: true });

/** How many orders of each group the Wallet always loads, so that they are there offline. */
const WALLET_LENGTHS: Partial<Record<string, number>> = { upcoming: Infinity, past: 200 };

function orders(filter: OrdersQuery = {}) {
  const { role = "buyer", group, ...others } = filter;
  const key = ["orders", role, group, ...Object.values(others).filter(Boolean)];
  const atLeast = role === "buyer" && group ? WALLET_LENGTHS[group] : undefined;
  const limit = atLeast && MAX_PAGE_SIZE;
  const loadPage = (cursor?: string) => api.listOrders({ limit, ...filter, cursor });
  return {
    ...kept(paged(key, (all) => all.orderSchema, loadPage, atLeast)),
    essential: atLeast !== undefined,
  };
}

/** What the screens read. */
export const queries = {
  me: () => kept(single(["me"], (all) => all.userSchema, api.getMe)),
  deletion: () => single(["deletion"], (all) => all.deletionPreviewSchema, api.previewDeletion),
  payoutSettings: () =>
    single(["payout-settings"], (all) => all.payoutSettingsSchema, api.getPayoutSettings),
  support: () => single(["support"], (all) => all.supportSchema, api.getSupport),
  faq: (language: Language) =>
    paged(
      ["faq", language],
      (all) => all.faqItemSchema,
      (cursor) => api.listFaq(language, { cursor }),
    ),

  events: (q = "") =>
    paged(
      ["events", q],
      (all) => all.eventSummarySchema,
      (cursor) => api.listEvents({ q: q || undefined, cursor }),
    ),
  /** The filter narrows its offers. */
  event: (id: string, filter?: Pick<ListingFilter, "ticketType" | "minQty">) =>
    single(
      ["event", id, ...(filter ? [filter.ticketType, filter.minQty] : [])],
      (all) => all.eventDetailSchema,
      () => api.getEvent(id, filter),
    ),
  eventListings,
  listing,

  orders,
  order: (id: string) =>
    kept(
      single(
        ["order", id],
        (all) => all.orderSchema,
        () => api.getOrder(id),
      ),
    ),
};
