import { queries } from "@/lib/reads/queries";
import { usePagedRead } from "@/lib/reads/usePagedRead";
import { useEffect, useEffectEvent } from "react";

/** Only the seller's list has a listing's counts, so this reads on through it until it's found. */
export function useOwnListing(listingId: string) {
  const read = usePagedRead(queries.ownListings());
  const listing = read.items.find(({ id }) => id === listingId);
  const isMissing = !listing && read.fresh;

  const loadMore = useEffectEvent(read.loadMore);
  useEffect(() => {
    if (isMissing) void loadMore();
  }, [isMissing, read.savedAt, read.items]);

  return { read, listing, isGone: isMissing && !read.hasMore, error: read.error ?? read.moreError };
}
