import { MemoryBackend, type MemoryClient } from "@/lib/api/memory";
import type { ApiHost } from "@/lib/api/api";

/** Tuesday 2 March 2027, 14:00 in São Paulo. Every test starts then. */
export const START = new Date("2027-03-02T17:00:00Z");

class Signal<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  listen(listener: (value: Value) => void) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  send(value: Value) {
    for (const listener of [...this.listeners]) listener(value);
  }
}

const newPhone = () => ({
  languageTag: "en-US",
  isConnected: true,
  appState: "active",
  initialUrl: null as string | null,
  keychain: new Map<string, string>(),
  clipboard: "",
  /** What went to the share sheet, oldest first: a file's address, or a message. */
  shared: [] as string[],
  openedUrls: [] as string[],
  connectionChanges: new Signal<{ isConnected: boolean; isInternetReachable: boolean }>(),
  appStateChanges: new Signal<string>(),
  links: new Signal<{ url: string }>(),
  backHandlers: [] as (() => boolean | null | undefined)[],
});

/** What the phone's system holds. The native modules' mocks read and write it. */
export const phone = newPhone();

/** The server. */
export let backend: MemoryBackend;

/** The app's own connection to it, with the slow, refuse and lost-reply switches. */
export let line: MemoryClient;

let appHost: ApiHost | undefined;

export function resetWorld() {
  Object.assign(phone, newPhone());
  backend = new MemoryBackend(START);
  line = backend.connect({
    token: () => appHost?.token() ?? null,
    onReply: (reply) => appHost?.onReply(reply),
  });
}

export function connectApp(host: ApiHost) {
  appHost = host;
  return line.api;
}
