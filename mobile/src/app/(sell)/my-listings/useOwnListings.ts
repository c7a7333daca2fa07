import { sellQueries } from "@/lib/orders/sell-queries";
import { useFilteredRead } from "@/lib/reads/useFilteredRead";
import { useCached } from "@/lib/reads/useRead";
import { useSettled } from "@/lib/reads/useSettled";
import { matchesSearch, SECOND, type ListingGroup, type OwnListing } from "@repasse/domain";
import { useCallback } from "react";

/** One group of the seller's listings, narrowed by a search. It keeps looking for new sales. */
export function useOwnListings(group: ListingGroup, typed: string) {
  const search = typed.trim();
  const whole = sellQueries.listings(group);
  const matches = useCallback(
    ({ show }: OwnListing) => matchesSearch({ ...show, name: show.eventName }, search),
    [search],
  );
  const read = useFilteredRead(
    useSettled(search) === search ? sellQueries.listings(group, search) : null,
    whole,
    matches,
    { pollMs: 10 * SECOND },
  );
  return { read, groupSize: useCached(whole)?.data.items.length ?? 0 };
}
