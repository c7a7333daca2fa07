import type { PagedQuery } from "./queries";
import { usePagedRead, type PagedRead } from "./usePagedRead";
import { useCached } from "./useRead";

/**
 * A filtered list that needn't wait for the server, or reach it at all: until its own reply is in,
 * it shows the matching rows of the whole list in the cache.
 */
export function useFilteredRead<Item extends { id: string }>(
  filtered: PagedQuery<Item> | null,
  whole: PagedQuery<Item> | null,
  matches: (item: Item) => boolean,
): PagedRead<Item> {
  const read = usePagedRead(filtered);
  const cached = useCached(whole);
  if (read.data || !cached) return read;

  const items = cached.data.items.filter(matches);
  // With pages missing, finding nothing proves nothing.
  if (items.length === 0 && cached.data.nextCursor !== null) return read;
  const data = { items, nextCursor: null };
  return { ...read, data, items, savedAt: cached.savedAt, loading: false };
}
