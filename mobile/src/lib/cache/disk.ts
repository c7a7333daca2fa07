import AsyncStorage from "@react-native-async-storage/async-storage";
import { z } from "zod";
import { parseStored, withoutStorage, writeStored } from "@/lib/device/stored";

const PREFIX = "repasse.cache:";

const entrySchema = z.object({
  /** Null for what was read signed out, which is public. */
  owner: z.string().nullable(),
  savedAt: z.number(),
  keep: z.boolean(),
  essential: z.boolean().default(false),
  size: z.number(),
  data: z.unknown(),
});
export type Entry = z.infer<typeof entrySchema>;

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
    const entry = parseStored(entrySchema, text);
    if (entry && [null, owner].includes(entry.owner)) entries[key.slice(PREFIX.length)] = entry;
  }
  return entries;
}
