import { MAX_PAGE_SIZE, type Page } from "@repasse/domain/core";
import { useRef, useState } from "react";
import { fetchQuery, peek, useCache } from "@/lib/cache/store";
import type { PagedQuery, Row } from "./pages";
import { useCached, useRead, type Read, type ReadOptions } from "./useRead";

export interface PagedRead<Item> extends Read<Page<Item>> {
  items: Item[];
  hasMore: boolean;
  loadingMore: boolean;
  /** Why the next page did not come. */
  moreError: Error | null;
  /** Safe to call at any rate: each page is asked for once, whether it comes or fails. */
  loadMore(): Promise<void>;
  /** Asks again for a page that failed. */
  retryMore(): Promise<void>;
}

const NO_ITEMS: never[] = [];

/** `useRead` for a list. A refetch reads as far as the user has scrolled, so no row jumps. */
export function usePagedRead<Item extends Row>(
  query: PagedQuery<Item> | null,
  { pollMs, ...options }: ReadOptions = {},
): PagedRead<Item> {
  const reached = useRef<Record<string, number>>({});
  const list = useCached(query)?.data;
  // A longer list takes more requests, so it is polled that much less often.
  const pages = Math.ceil((list?.items.length || 1) / MAX_PAGE_SIZE);
  const read = useRead(query && { ...query, load: () => query.load(reached.current[query.key]) }, {
    ...options,
    pollMs: pollMs && pollMs * pages,
  });

  const nextPage = list?.nextCursor ? `${query?.key} ${list.nextCursor}` : undefined;
  const requestedPage = useRef<string>(undefined);
  const [request, setRequest] = useState<{ page: string; error?: Error }>();

  async function retryMore() {
    if (!query || !list || !nextPage) return;
    const length = list.items.length + 1;
    reached.current[query.key] = length;
    requestedPage.current = nextPage;
    setRequest({ page: nextPage });
    try {
      await useCache.getState().loads.get(query.key)?.done;
      const start = peek(query);
      if (start && start.items.length < length) {
        await fetchQuery({ ...query, load: () => query.extend(start) });
      }
      if (requestedPage.current !== nextPage) return;
      requestedPage.current = undefined;
      setRequest(undefined);
    } catch (error) {
      if (requestedPage.current === nextPage) setRequest({ page: nextPage, error: error as Error });
    }
  }

  const pending = request?.page === nextPage ? request : undefined;
  return {
    ...read,
    items: list?.items ?? NO_ITEMS,
    hasMore: nextPage !== undefined,
    loadingMore: pending !== undefined && !pending.error,
    moreError: pending?.error ?? null,
    loadMore: async () => (requestedPage.current === nextPage ? undefined : retryMore()),
    retryMore,
  };
}
