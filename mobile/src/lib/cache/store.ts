import { SECOND } from "@repasse/domain/core";
import type { ZodType } from "zod";
import { create } from "zustand";
import { now } from "@/stores/clock";
import { isRefusal } from "@/lib/api/failures";
import { readEntries, removeEntries, removeEntriesExcept, writeEntry, type Entry } from "./disk";
import type * as Schemas from "./schemas";

/** Picks a schema, so that a query can be made before the schemas have loaded. */
export type SchemaOf<Data> = (schemas: typeof Schemas) => ZodType<Data>;

export interface Query<Data> {
  key: string;
  /** Reads what comes from storage, which another version of the app may have written. */
  schema: SchemaOf<Data>;
  load(): Promise<Data>;
  /** The user's own data: evicted only after all browsing data. */
  keep?: boolean;
  /** The Wallet's tickets: never evicted. */
  essential?: boolean;
}

export type EntryOf<Data> = Entry & { data: Data };

// Inside Android's 6 MB for AsyncStorage, and a browser's 5 MB at two bytes a character.
export const MAX_CACHE_CHARACTERS = 2_400_000;
// Android can't read back a row of more than 2 MB.
const MAX_ENTRY_CHARACTERS = 1_900_000;
const ENTRY_OVERHEAD = 200;

interface Load {
  revision: number;
  done: Promise<void>;
}

const emptyCache = () => ({
  owner: null as string | null,
  entries: {} as Record<string, Entry>,
  /** Each entry as its query's schema reads it, or null if it can't be read. */
  readable: new WeakMap<Entry, Entry | null>(),
  /** The one load for each key whose reply still counts. */
  loads: new Map<string, Load>(),
  /** Loads that were made for a screen yet to be drawn, each to stand for its first fetch. */
  ahead: new Map<string, Load>(),
});

/** `revision` rises whenever the screen in front should read again. */
export const useCache = create(() => ({
  ...emptyCache(),
  revision: 0,
  schemas: null as typeof Schemas | null,
}));

/** Until this is called, nothing that came from storage is shown. */
export const readStorageWith = (schemas: typeof Schemas) => useCache.setState({ schemas });

export const isCacheEmpty = () => Object.keys(useCache.getState().entries).length === 0;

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

type Place<Data> = Pick<Query<Data>, "key" | "schema">;

export function entryFor<Data>(
  query: Place<Data>,
  { entries, readable, schemas } = useCache.getState(),
) {
  const entry = entries[query.key];
  if (!entry) return undefined;
  if (schemas && !readable.has(entry)) {
    const { success, data } = schemas.lenient(query.schema(schemas)).safeParse(entry.data);
    readable.set(entry, success ? { ...entry, data } : null);
  }
  return (readable.get(entry) ?? undefined) as EntryOf<Data> | undefined;
}

/** The keys that begin with this one, such as every filter of one list. */
export const keysUnder = (prefix: string, { entries } = useCache.getState()) =>
  Object.keys(entries).filter((key) => key.startsWith(prefix));

export const peek = <Data>(query: Query<Data>): Data | undefined => entryFor(query)?.data;

function remove(keys: string[]) {
  if (keys.length === 0) return;
  const entries = { ...useCache.getState().entries };
  for (const key of keys) delete entries[key];
  useCache.setState({ entries });
  removeEntries(keys);
}

/** After a crash, in case stored data caused it. The user's own data stays, for use offline. */
export function dropBrowsingData() {
  const { entries } = useCache.getState();
  remove(Object.keys(entries).filter((key) => !entries[key]?.keep));
}

const worthOf = ({ keep, essential }: Entry) => Number(keep) + Number(essential);

/** The keys that don't fit: browsing data before the user's own, and the oldest first. */
function overflow(entries: Record<string, Entry>, newest: string): string[] {
  let total = 0;
  return Object.entries(entries)
    .sort(([, a], [, b]) => worthOf(b) - worthOf(a) || b.savedAt - a.savedAt)
    .filter(([, { size }]) => (total += size) > MAX_CACHE_CHARACTERS)
    .filter(([key, { essential }]) => key !== newest && !essential)
    .map(([key]) => key);
}

function store(key: string, entry: Entry) {
  const { entries, readable } = useCache.getState();
  readable.set(entry, entry);
  useCache.setState({ entries: { ...entries, [key]: entry } });
  remove(overflow(useCache.getState().entries, key));
  if (entry.size <= MAX_ENTRY_CHARACTERS) writeEntry(key, entry);
}

/** Corrects stored data by what another reply has shown. Its age stays as it was. */
export function amend<Data>(place: Place<Data>, correct: (data: Data) => Data) {
  const entry = entryFor(place);
  if (!entry) return;
  const data = correct(entry.data);
  if (JSON.stringify(data) !== JSON.stringify(entry.data)) store(place.key, { ...entry, data });
}

/** Stores data that is known to be current, in place of any reply still on its way. */
export function put<Data>(query: Query<Data>, data: Data) {
  const { owner, loads, entries } = useCache.getState();
  const previous = entryFor(query);
  const text = JSON.stringify(data);
  loads.delete(query.key);
  store(query.key, {
    owner,
    savedAt: now().getTime(),
    keep: Boolean(query.keep || entries[query.key]?.keep),
    essential: Boolean(query.essential),
    size: text.length + ENTRY_OVERHEAD,
    // An unchanged reply keeps its identity, so that a poll redraws no rows.
    data: previous && JSON.stringify(previous.data) === text ? previous.data : data,
  });
}

/** Loads the query into the cache. Callers at the same time share one request. */
export function fetchQuery<Data>(query: Query<Data>): Promise<void> {
  const { loads, ahead, revision } = useCache.getState();
  const running = loads.get(query.key) ?? ahead.get(query.key);
  ahead.delete(query.key);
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

const AHEAD_LASTS = 5 * SECOND;

/** Loads what a screen is about to ask for. If that fails, the screen asks for itself. */
export function fetchAhead<Data>(query: Query<Data>) {
  const { ahead, revision } = useCache.getState();
  const done = fetchQuery(query);
  const forget = () => void ahead.delete(query.key);
  ahead.set(query.key, { revision, done });
  setTimeout(forget, AHEAD_LASTS);
  return done.catch(forget);
}
