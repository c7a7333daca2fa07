import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { isOffline, useInForeground } from "@/stores/connection";
import { entryFor, fetchQuery, useCache, type Query } from "@/lib/cache/store";

export interface Read<Data> {
  data: Data | undefined;
  /** Why the last fetch failed. Cached data may be there all the same. */
  error: Error | null;
  /** There is nothing to show yet, and no failure either. */
  loading: boolean;
  /** When the data came from the server, in milliseconds of its clock. */
  savedAt: number | undefined;
  /** The data has been fetched since this screen asked for it. */
  fresh: boolean;
  refreshing: boolean;
  refresh(): Promise<void>;
}

export interface ReadOptions {
  pollMs?: number;
}

/** The cache's data for a query, with no fetching. */
export const useCached = <Data>(query: Query<Data> | null) =>
  useCache((cache) => (query ? entryFor(query, cache) : undefined));

/**
 * Draws from the cache at once, and fetches whenever the screen comes to the front, the
 * connection returns or something is saved. A null query reads nothing.
 */
export function useRead<Data>(query: Query<Data> | null, { pollMs }: ReadOptions = {}): Read<Data> {
  const key = query?.key;
  const entry = useCached(query);
  const revision = useCache((cache) => cache.revision);
  const isFocused = useIsFocused();
  const isWatched = useInForeground() && isFocused;
  const [outcome, setOutcome] = useState<{ key: string; error: Error | null }>();
  const [refreshing, setRefreshing] = useState(false);
  const current = outcome?.key === key ? outcome : undefined;

  // Only the latest fetch reports: an earlier one may be for another key.
  const fetches = useRef(0);
  async function fetchNow() {
    if (!query) return;
    const turn = ++fetches.current;
    const error = await fetchQuery(query).then(
      () => null,
      (failure: Error) => failure,
    );
    if (turn === fetches.current) setOutcome({ key: query.key, error });
  }
  const fetchInEffect = useEffectEvent(fetchNow);

  useEffect(() => {
    if (key === undefined || !isWatched) return;
    void fetchInEffect();
    if (!pollMs) return;
    const timer = setInterval(() => isOffline() || void fetchInEffect(), pollMs);
    return () => clearInterval(timer);
  }, [key, isWatched, revision, pollMs]);

  const error = current?.error ?? null;
  return {
    data: entry?.data,
    error,
    loading: query !== null && !entry && !error,
    savedAt: entry?.savedAt,
    fresh: entry !== undefined && current?.error === null,
    refreshing,
    async refresh() {
      setRefreshing(true);
      await fetchNow();
      setRefreshing(false);
    },
  };
}
