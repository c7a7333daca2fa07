import { readSecret, removeSecret, writeSecret } from "@/lib/device/secrets";
import { parseStored, withoutStorage } from "@/lib/device/stored";
import { currentToken, endSession } from "@/stores/session";
import { api } from ".";

/** The tokens of sign-outs that the server has not heard of yet. */
const STORAGE_KEY = "repasse.signed-out";

const asTokens = (stored: unknown) =>
  Array.isArray(stored) ? stored.filter((token) => typeof token === "string") : undefined;

const readUnsent = async () =>
  parseStored(asTokens, await readSecret(STORAGE_KEY).catch(withoutStorage)) ?? [];

const storeUnsent = (tokens: string[]) =>
  (tokens.length > 0
    ? writeSecret(STORAGE_KEY, JSON.stringify(tokens))
    : removeSecret(STORAGE_KEY)
  ).catch(withoutStorage);

/** Ends on the server the sessions that ended here. What fails is kept for the next time. */
export async function sendSignOuts(newest?: string) {
  const tokens = await readUnsent();
  if (newest) await storeUnsent([...tokens, newest]);
  for (const token of newest ? [newest, ...tokens] : tokens) {
    await api.signOut(token).then(
      async () => storeUnsent((await readUnsent()).filter((other) => other !== token)),
      () => {},
    );
  }
}

/** Works offline too: the device forgets the user at once, and the server hears of it later. */
export function signOut() {
  const token = currentToken();
  endSession("signed_out");
  if (token) void sendSignOuts(token);
}
