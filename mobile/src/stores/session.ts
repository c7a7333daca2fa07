import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Session } from "@repasse/domain";
import { Image } from "expo-image";
import { create } from "zustand";
import { handCacheTo, wipeCache } from "@/lib/cache/store";
import { removeDataFile } from "@/lib/device/data-file";
import { removeSecret, readSecret, writeSecret } from "@/lib/device/secrets";
import { removeShareImage } from "@/lib/device/share-image";
import { parseStored, withoutStorage, type Reader } from "@/lib/device/stored";

const STORAGE_KEY = "repasse.session";

interface Credentials {
  token: string;
  userId: string;
}

// On iOS the keychain outlives an uninstall, and the app's own storage doesn't. So a token counts
// only beside this mark in the storage. Release 0.1.0 wrote tokens with no mark.
const MARK_KEY = "repasse.installed";

const asCredentials: Reader<Credentials & { isMarked: boolean }> = ({ token, userId, isMarked }) =>
  typeof token === "string" && typeof userId === "string"
    ? { token, userId, isMarked: isMarked === true }
    : undefined;

async function storeCredentials(credentials: Credentials) {
  const isMarked = await AsyncStorage.setItem(MARK_KEY, "true").then(
    () => true,
    () => false,
  );
  if (credentials.token !== currentToken()) return;
  await writeSecret(STORAGE_KEY, JSON.stringify({ ...credentials, isMarked })).catch(
    withoutStorage,
  );
}

async function readCredentials() {
  const [text, mark] = await Promise.all([
    readSecret(STORAGE_KEY).catch(withoutStorage),
    AsyncStorage.getItem(MARK_KEY).catch(() => "unknown"),
  ]);
  const stored = parseStored(asCredentials, text);
  if (stored?.isMarked && mark === null) await removeSecret(STORAGE_KEY).catch(withoutStorage);
  else return stored;
}

export type Ending = "signed_out" | "expired" | "deleted";

interface SessionState {
  credentials: Credentials | null;
  /** Why the last session ended, until the next one begins. */
  ending: Ending | null;
}

const useSession = create<SessionState>(() => ({ credentials: null, ending: null }));

export const useUserId = () => useSession((session) => session.credentials?.userId ?? null);
export const useEnding = () => useSession((session) => session.ending);
export const currentToken = () => useSession.getState().credentials?.token ?? null;

/** Resolves to the id of the user who is signed in, if any. */
export async function restoreSession() {
  const credentials = (await readCredentials()) ?? null;
  useSession.setState({ credentials, ending: null });
  if (credentials && !credentials.isMarked) void storeCredentials(credentials);
  return credentials?.userId ?? null;
}

export function beginSession({ token, user }: Session) {
  const credentials = { token, userId: user.id };
  handCacheTo(user.id);
  useSession.setState({ credentials, ending: null });
  void storeCredentials(credentials);
}

/** Leaves nothing of the user on the device. */
export function endSession(ending: Ending) {
  useSession.setState({ credentials: null, ending });
  removeSecret(STORAGE_KEY).catch(withoutStorage);
  wipeCache();
  removeShareImage();
  removeDataFile();
  // Stored covers and maps would tell which shows the user looked at.
  Image.clearDiskCache().catch(withoutStorage);
}
