import { api } from "@/lib/client";
import { kept, paged, single } from "@/lib/reads/queries";
import type { ListingGroup } from "@repasse/domain";

/** What a seller's screens read, besides orders. */
export const sellQueries = {
  totals: () => kept(single(["sales-totals"], (all) => all.salesTotalsSchema, api.getSalesTotals)),
  listings: (group: ListingGroup, q = "") =>
    paged(
      ["own-listings", group, q],
      (all) => all.ownListingSchema,
      (cursor) => api.listOwnListings({ group, q: q || undefined, cursor }),
    ),
  listing: (id: string) =>
    single(
      ["own-listing", id],
      (all) => all.ownListingSchema,
      () => api.getOwnListing(id),
    ),
};
