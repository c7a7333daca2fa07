import type { Page } from "@repasse/domain";
import { useRef, useState } from "react";
import type { PagedQuery } from "./queries";
import { fetchQuery, peek, useCache } from "@/lib/cache/store";
import { useRead, type Read, type ReadOptions } from "./useRead";

export interface PagedRead<Item> extends Read<Page<Item>> {
  items: Item[];
  hasMore: boolean;
  loadingMore: boolean;
  /** Why the next page did not come. */
  moreError: Error | null;
  loadMore(): Promise<void>;
}

const NO_ITEMS: never[] = [];

/** Loads pages after `start` until the list has `length` items, or ends. */
async function extend<Item extends { id: string }>(
  query: PagedQuery<Item>,
  start: Page<Item>,
  length: number,
): Promise<Page<Item>> {
  if (start.nextCursor === null || start.items.length >= length) return start;
  const { items, nextCursor } = await query.load(start.nextCursor);
  // A row that moved between two requests comes twice.
  const known = new Set(start.items.map(({ id }) => id));
  const added = items.filter(({ id }) => !known.has(id));
  return extend(query, { items: [...start.items, ...added], nextCursor }, length);
}

/** `useRead` for a list. A refetch reads as far as the user has scrolled, so no row jumps. */
export function usePagedRead<Item extends { id: string }>(
  query: PagedQuery<Item> | null,
  options?: ReadOptions,
): PagedRead<Item> {
  const reached = useRef<Record<string, number>>({});
  const [more, setMore] = useState<{ key: string; error?: Error }>();
  const read = useRead(
    query && {
      ...query,
      load: async () => extend(query, await query.load(), reached.current[query.key] ?? 0),
    },
    options,
  );

  async function loadMore() {
    if (!query || !read.data?.nextCursor) return;
    const { key } = query;
    const length = read.data.items.length + 1;
    reached.current[key] = length;
    setMore({ key });
    try {
      await useCache.getState().loads.get(key)?.done;
      const start = peek(query);
      if (start && start.items.length < length) {
        await fetchQuery({ ...query, load: () => extend(query, start, length) });
      }
      setMore(undefined);
    } catch (error) {
      setMore({ key, error: error as Error });
    }
  }

  const hasMore = Boolean(read.data?.nextCursor);
  const pending = hasMore && more?.key === query?.key ? more : undefined;
  return {
    ...read,
    items: read.data?.items ?? NO_ITEMS,
    hasMore,
    loadingMore: pending !== undefined && !pending.error,
    moreError: pending?.error ?? null,
    loadMore,
  };
}
