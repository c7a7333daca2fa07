import type { ZodType } from "zod";
import { create } from "zustand";
import { now } from "@/stores/clock";
import { isRefusal } from "@/lib/api/failures";
import { readEntries, removeEntries, removeEntriesExcept, writeEntry, type Entry } from "./disk";

export interface Query<Data> {
  key: string;
  /** Checks what comes from storage, which an older version of the app may have written. */
  schema: ZodType<Data>;
  load(): Promise<Data>;
  /** Wallet data: evicted only after all browsing data. */
  keep?: boolean;
}

// Well inside Android's 6 MB for AsyncStorage and 2 MB a row, and a browser's 5 MB.
export const MAX_CACHE_CHARACTERS = 1_500_000;
const ENTRY_OVERHEAD = 200;

interface Load {
  revision: number;
  done: Promise<void>;
}

const emptyCache = () => ({
  owner: null as string | null,
  entries: {} as Record<string, Entry>,
  /** Whether an entry's data has the shape that its query expects. */
  readable: new WeakMap<Entry, boolean>(),
  /** The one load for each key whose reply still counts. */
  loads: new Map<string, Load>(),
});

/** `revision` rises whenever the screen in front should read again. */
export const useCache = create(() => ({ ...emptyCache(), revision: 0 }));

export const invalidate = () => useCache.setState(({ revision }) => ({ revision: revision + 1 }));

const dropUnusedFromDisk = () => removeEntriesExcept((key) => key in useCache.getState().entries);

export async function restoreCache(owner: string | null) {
  useCache.setState({ ...emptyCache(), owner, entries: await readEntries(owner) });
  await dropUnusedFromDisk();
}

export function wipeCache() {
  removeEntries(Object.keys(useCache.getState().entries));
  useCache.setState(emptyCache());
  invalidate();
  void dropUnusedFromDisk();
}

/** What was read signed out is public, so it stays for whoever signs in. */
export function handCacheTo(owner: string) {
  if (useCache.getState().owner !== null) wipeCache();
  useCache.setState({ owner });
}

export function entryFor<Data>(query: Query<Data>, { entries, readable } = useCache.getState()) {
  const entry = entries[query.key];
  if (!entry) return undefined;
  if (!readable.has(entry)) readable.set(entry, query.schema.safeParse(entry.data).success);
  return readable.get(entry) ? (entry as Entry & { data: Data }) : undefined;
}

export const peek = <Data>(query: Query<Data>): Data | undefined => entryFor(query)?.data;

function remove(keys: string[]) {
  if (keys.length === 0) return;
  const entries = { ...useCache.getState().entries };
  for (const key of keys) delete entries[key];
  useCache.setState({ entries });
  removeEntries(keys);
}

/** The keys that don't fit: browsing data before the wallet's, and the oldest first. */
function overflow(entries: Record<string, Entry>, newest: string): string[] {
  let total = 0;
  return Object.entries(entries)
    .sort(([, a], [, b]) => Number(b.keep) - Number(a.keep) || b.savedAt - a.savedAt)
    .filter(([key, { size }]) => (total += size) > MAX_CACHE_CHARACTERS && key !== newest)
    .map(([key]) => key);
}

/** Stores data that is known to be current, in place of any reply still on its way. */
export function put<Data>(query: Query<Data>, data: Data) {
  const { owner, entries, readable, loads } = useCache.getState();
  const previous = entryFor(query);
  const text = JSON.stringify(data);
  const entry = {
    owner,
    savedAt: now().getTime(),
    keep: Boolean(query.keep || previous?.keep),
    size: text.length + ENTRY_OVERHEAD,
    // An unchanged reply keeps its identity, so that a poll redraws no rows.
    data: previous && JSON.stringify(previous.data) === text ? previous.data : data,
  };
  loads.delete(query.key);
  readable.set(entry, true);
  useCache.setState({ entries: { ...entries, [query.key]: entry } });
  remove(overflow(useCache.getState().entries, query.key));
  if (entry.size <= MAX_CACHE_CHARACTERS) writeEntry(query.key, entry);
}

/** Loads the query into the cache. Callers at the same time share one request. */
export function fetchQuery<Data>(query: Query<Data>): Promise<void> {
  const { loads, revision } = useCache.getState();
  const running = loads.get(query.key);
  if (running?.revision === revision) return running.done;

  const latest = () => useCache.getState().loads.get(query.key);
  const load: Load = {
    revision,
    done: query.load().then(
      (data) => (latest() === load ? put(query, data) : latest()?.done),
      (error: unknown) => {
        if (latest() !== load) return latest()?.done;
        loads.delete(query.key);
        if (isRefusal(error, "not_found")) remove([query.key]);
        throw error;
      },
    ),
  };
  loads.set(query.key, load);
  return load.done;
}

export const prefetch = <Data>(query: Query<Data>) => fetchQuery(query).catch(() => {});
