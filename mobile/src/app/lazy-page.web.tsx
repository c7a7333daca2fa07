import { SECOND } from "@repasse/domain/core";
import { useEffect, type ComponentProps, type ComponentType } from "react";
import { create } from "zustand";
import { Screen } from "@/components/Screen";
import { ErrorState, LoadingState } from "@/components/States";
import { Unreachable } from "@/lib/api/api";
import { isCacheEmpty, readStorageWith } from "@/lib/cache/store";
import { useOffline } from "@/stores/connection";
import { currentToken, useUserId } from "@/stores/session";
import type * as Later from "./later";

// A browser draws its first screen without the others, which follow in one more file.

const useLater = create<{ later?: typeof Later; error?: Error }>(() => ({}));

function loadLater() {
  useLater.setState({ error: undefined });
  return import("./later").then(
    (later) => {
      readStorageWith(later.schemas);
      useLater.setState({ later });
    },
    () => useLater.setState({ error: new Unreachable() }),
  );
}

function ToCome() {
  const error = useLater((state) => state.error);
  const offline = useOffline();
  useEffect(() => void loadLater(), [offline]);
  return error ? <ErrorState error={error} onRetry={loadLater} /> : <LoadingState />;
}

export function lazyPage(name: keyof typeof Later.pages) {
  return function LazyPage(props: object) {
    const Page = useLater(({ later }) => later?.pages[name]) as ComponentType | undefined;
    return Page ? (
      <Page {...props} />
    ) : (
      <Screen>
        <ToCome />
      </Screen>
    );
  };
}

export function AlertForm(props: ComponentProps<typeof Later.AlertForm>) {
  const later = useLater((state) => state.later);
  return later ? <later.AlertForm {...props} /> : <ToCome />;
}

/** Fetches the schemas that read the cache. Only a user's own data is worth waiting for. */
export async function prepareStoredData() {
  if (isCacheEmpty()) return;
  const loading = loadLater();
  if (currentToken()) await loading;
}

/** Long enough for the first screen's data, pictures and fonts to have the line to themselves. */
const HEAD_START = 2 * SECOND;

/** Fetches the other screens ahead of need: at once for a user whose tickets must open offline. */
export function usePagesPreloaded() {
  const isSignedIn = useUserId() !== null;
  const offline = useOffline();
  useEffect(() => {
    if (offline) return;
    const timer = setTimeout(loadLater, isSignedIn ? 0 : HEAD_START);
    return () => clearTimeout(timer);
  }, [isSignedIn, offline]);
}
