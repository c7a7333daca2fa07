import { useIsFocused } from "@react-navigation/native";
import { Refusal, SECOND } from "@repasse/domain/core";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useShallow } from "zustand/react/shallow";
import { isOffline, useInForeground } from "@/stores/connection";
import {
  entryFor,
  fetchQuery,
  keysUnder,
  useCache,
  type Query,
  type SchemaOf,
} from "@/lib/cache/store";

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
  /** Fetches again whenever this changes, to keep in step with another read on the screen. */
  along?: string;
}

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 30 * SECOND;

/** When to ask again after a refusal that may pass. With no reply at all, reconnecting asks. */
function retryPause(error: Error | null, failures: number) {
  if (!(error instanceof Refusal) || (error.status < 500 && error.status !== 429)) return undefined;
  const backedOff = Math.min(FIRST_RETRY * 2 ** (failures - 1), LONGEST_RETRY);
  return Math.max(backedOff, (error.details.retryAfterSeconds ?? 0) * SECOND);
}

/** The cache's data for a query, with no fetching. */
export const useCached = <Data>(query: Query<Data> | null) =>
  useCache((cache) => (query ? entryFor(query, cache) : undefined));

/** Every stored entry whose key begins with this prefix, with no fetching. */
export const useCachedUnder = <Data>(prefix: string, schema: SchemaOf<Data>) =>
  useCache(
    useShallow((cache) =>
      keysUnder(prefix, cache).flatMap((key) => entryFor({ key, schema }, cache) ?? []),
    ),
  );

/**
 * Draws from the cache at once, and fetches whenever the screen comes to the front, the
 * connection returns or something is saved. A null query reads nothing.
 */
export function useRead<Data>(query: Query<Data> | null, options: ReadOptions = {}): Read<Data> {
  const { pollMs, along } = options;
  const key = query?.key;
  const entry = useCached(query);
  const revision = useCache((cache) => cache.revision);
  const isFocused = useIsFocused();
  const isWatched = useInForeground() && isFocused;
  const [outcome, setOutcome] = useState<{ key: string; error: Error | null; failures: number }>();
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
    if (turn !== fetches.current) return;
    setOutcome((last) => {
      const earlier = last?.key === query.key ? last.failures : 0;
      return { key: query.key, error, failures: error ? earlier + 1 : 0 };
    });
  }
  const fetchInEffect = useEffectEvent(fetchNow);

  useEffect(() => {
    if (key !== undefined && isWatched) void fetchInEffect();
  }, [key, isWatched, revision, along]);

  const error = current?.error ?? null;
  const pause = current && (retryPause(error, current.failures) ?? pollMs);
  // Counted from each reply, so that a slow or failing server is asked less often.
  useEffect(() => {
    if (!pause || !isWatched) return;
    const timer = setInterval(() => isOffline() || void fetchInEffect(), pause);
    return () => clearInterval(timer);
  }, [current, pause, isWatched]);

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
