import AsyncStorage from "@react-native-async-storage/async-storage";
import { parseStored, withoutStorage, writeStored, type Reader } from "@/lib/device/stored";

const PREFIX = "repasse.cache:";

export interface Entry {
  /** Null for what was read signed out, which is public. */
  owner: string | null;
  savedAt: number;
  keep: boolean;
  essential: boolean;
  size: number;
  data: unknown;
}

const asEntry: Reader<Entry> = ({ owner, savedAt, keep, essential, size, data }) =>
  (owner === null || typeof owner === "string") &&
  typeof savedAt === "number" &&
  typeof size === "number"
    ? { owner, savedAt, keep: keep === true, essential: essential === true, size, data }
    : undefined;

export const writeEntry = (key: string, entry: Entry) => writeStored(PREFIX + key, entry);

export function removeEntries(keys: string[]) {
  if (keys.length === 0) return;
  AsyncStorage.multiRemove(keys.map((key) => PREFIX + key)).catch(withoutStorage);
}

async function storedKeys() {
  const keys = (await AsyncStorage.getAllKeys().catch(withoutStorage)) ?? [];
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}

/** Removes from storage whatever is stored and not in use, such as another browser tab's entries. */
export async function removeEntriesExcept(isInUse: (key: string) => boolean) {
  removeEntries((await storedKeys()).filter((key) => !isInUse(key)));
}

/** The readable entries that this user may see. */
export async function readEntries(owner: string | null): Promise<Record<string, Entry>> {
  const keys = (await storedKeys()).map((key) => PREFIX + key);
  const entries: Record<string, Entry> = {};
  for (const [key, text] of (await AsyncStorage.multiGet(keys).catch(withoutStorage)) ?? []) {
    const entry = parseStored(asEntry, text);
    if (entry && [null, owner].includes(entry.owner)) entries[key.slice(PREFIX.length)] = entry;
  }
  return entries;
}
