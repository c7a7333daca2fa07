import { isRefusal } from "@/lib/api/failures";
import { sellQueries } from "@/lib/orders/sell-queries";
import { pageOf } from "@/lib/reads/pages";
import { useCachedUnder, useRead, type Read } from "@/lib/reads/useRead";
import { SECOND, type OwnListing } from "@repasse/domain";

/** One of the seller's listings. Until its own reply is in, it is drawn from a stored list. */
export function useOwnListing(listingId: string): Read<OwnListing> {
  const read = useRead(sellQueries.listing(listingId), { pollMs: 10 * SECOND });
  const [listed] = useCachedUnder(
    "own-listings/",
    pageOf((all) => all.ownListingSchema),
  )
    .flatMap(({ data: { items }, savedAt }) =>
      items.filter(({ id }) => id === listingId).map((data) => ({ data, savedAt })),
    )
    .sort((a, b) => b.savedAt - a.savedAt);

  const isNewer = listed && !read.fresh && listed.savedAt > (read.savedAt ?? 0);
  return isNewer && !isRefusal(read.error, "not_found")
    ? { ...read, ...listed, loading: false }
    : read;
}
