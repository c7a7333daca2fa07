import { api } from "@/lib/client";
import { kept, paged, single } from "@/lib/reads/queries";
import { ownListingSchema, salesTotalsSchema, type ListingGroup } from "@repasse/domain";

/** What a seller's screens read, besides orders. */
export const sellQueries = {
  totals: () => kept(single(["sales-totals"], salesTotalsSchema, api.getSalesTotals)),
  listings: (group: ListingGroup, q = "") =>
    paged(["own-listings", group, q], ownListingSchema, (cursor) =>
      api.listOwnListings({ group, q: q || undefined, cursor }),
    ),
  listing: (id: string) =>
    single(["own-listing", id], ownListingSchema, () => api.getOwnListing(id)),
};
