import {
  deletionPreviewSchema,
  eventDetailSchema,
  eventSummarySchema,
  faqItemSchema,
  MAX_PAGE_SIZE,
  orderSchema,
  payoutSettingsSchema,
  supportSchema,
  userSchema,
  type Language,
  type OrdersQuery,
} from "@repasse/domain";
import type { ZodType } from "zod";
import { api } from "@/lib/client";
import type { Query } from "@/lib/cache/store";
import { eventListings, listing, type ListingFilter } from "./listing-queries";
import { paged } from "./pages";

export { paged, type PagedQuery } from "./pages";

export const single = <Data>(
  key: unknown[],
  schema: ZodType<Data>,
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
  return { ...kept(paged(key, orderSchema, loadPage, atLeast)), essential: atLeast !== undefined };
}

/** What the screens read. */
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
  /** The filter narrows its offers. */
  event: (id: string, filter?: Pick<ListingFilter, "ticketType" | "minQty">) =>
    single(
      ["event", id, ...(filter ? [filter.ticketType, filter.minQty] : [])],
      eventDetailSchema,
      () => api.getEvent(id, filter),
    ),
  eventListings,
  listing,

  orders,
  order: (id: string) => kept(single(["order", id], orderSchema, () => api.getOrder(id))),
};
