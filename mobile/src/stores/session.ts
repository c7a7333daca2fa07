import type { Session } from "@repasse/domain";
import { Image } from "expo-image";
import { z } from "zod";
import { create } from "zustand";
import { handCacheTo, wipeCache } from "@/lib/cache/store";
import { removeSecret, readSecret, writeSecret } from "@/lib/device/secrets";
import { removeShareImage } from "@/lib/device/share-image";
import { parseStored, withoutStorage } from "@/lib/device/stored";

const STORAGE_KEY = "repasse.session";
const credentialsSchema = z.object({ token: z.string(), userId: z.string() });

export type Ending = "signed_out" | "expired" | "deleted";

interface SessionState {
  credentials: z.infer<typeof credentialsSchema> | null;
  /** Why the last session ended, until the next one begins. */
  ending: Ending | null;
}

const useSession = create<SessionState>(() => ({ credentials: null, ending: null }));

export const useUserId = () => useSession((session) => session.credentials?.userId ?? null);
export const useEnding = () => useSession((session) => session.ending);
export const currentToken = () => useSession.getState().credentials?.token ?? null;

/** Resolves to the id of the user who is signed in, if any. */
export async function restoreSession() {
  const stored = await readSecret(STORAGE_KEY).catch(withoutStorage);
  const credentials = parseStored(credentialsSchema, stored) ?? null;
  useSession.setState({ credentials, ending: null });
  return credentials?.userId ?? null;
}

export function beginSession({ token, user }: Session) {
  const credentials = { token, userId: user.id };
  handCacheTo(user.id);
  useSession.setState({ credentials, ending: null });
  writeSecret(STORAGE_KEY, JSON.stringify(credentials)).catch(withoutStorage);
}

/** Leaves nothing of the user on the device. */
export function endSession(ending: Ending) {
  useSession.setState({ credentials: null, ending });
  removeSecret(STORAGE_KEY).catch(withoutStorage);
  wipeCache();
  removeShareImage();
  // Stored covers and maps would tell which shows the user looked at.
  Image.clearDiskCache().catch(withoutStorage);
}
