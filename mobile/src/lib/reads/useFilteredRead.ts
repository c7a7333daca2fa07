import { useMemo } from "react";
import type { PagedQuery, Row } from "./pages";
import { usePagedRead, type PagedRead } from "./usePagedRead";
import { useCached, type ReadOptions } from "./useRead";

/**
 * A filtered list that needn't wait for the server, or reach it at all: until its own reply is in,
 * it shows the matching rows of the whole list in the cache. `matches` must be memoised.
 */
export function useFilteredRead<Item extends Row>(
  filtered: PagedQuery<Item> | null,
  whole: PagedQuery<Item> | null,
  matches: (item: Item) => boolean,
  options?: ReadOptions,
): PagedRead<Item> {
  const read = usePagedRead(filtered, options);
  const stored = useCached(whole);
  const data = useMemo(
    () => stored && { ...stored.data, items: stored.data.items.filter(matches) },
    [stored, matches],
  );
  if (!stored || !data) return read;

  const hasMore = data.nextCursor !== null;
  const isBetter = !read.fresh && !hasMore && stored.savedAt > (read.savedAt ?? 0);
  if (read.data && !isBetter) return read;
  // With pages missing, finding nothing proves nothing.
  if (hasMore && data.items.length === 0) return read;

  // The rest of the matches can come only with the filtered list's own reply.
  const moreError = hasMore && !read.refreshing ? read.error : null;
  return {
    ...read,
    data,
    items: data.items,
    savedAt: stored.savedAt,
    loading: false,
    hasMore,
    loadingMore: hasMore && !moreError,
    moreError,
    retryMore: read.refresh,
  };
}
