import { SECOND } from "@repasse/domain";
import { useEffect, type ComponentType } from "react";
import { create } from "zustand";
import { Screen } from "@/components/Screen";
import { ErrorState, LoadingState } from "@/components/States";
import { Unreachable } from "@/lib/api/api";
import { useOffline } from "@/stores/connection";
import { useUserId } from "@/stores/session";
import type * as Pages from "./pages";

// A browser draws its first screen without the others, which follow in one more file.

const usePages = create<{ pages?: typeof Pages; error?: Error }>(() => ({}));

function loadPages() {
  usePages.setState({ error: undefined });
  import("./pages").then(
    (pages) => usePages.setState({ pages }),
    () => usePages.setState({ error: new Unreachable() }),
  );
}

function PageToCome() {
  const error = usePages((state) => state.error);
  const offline = useOffline();
  useEffect(loadPages, [offline]);
  return (
    <Screen>{error ? <ErrorState error={error} onRetry={loadPages} /> : <LoadingState />}</Screen>
  );
}

export function lazyPage(name: keyof typeof Pages) {
  return function LazyPage(props: object) {
    const Page = usePages(({ pages }) => pages?.[name]) as ComponentType | undefined;
    return Page ? <Page {...props} /> : <PageToCome />;
  };
}

/** Long enough for the first screen's data, pictures and fonts to have the line to themselves. */
const HEAD_START = 2 * SECOND;

/** Fetches the other screens ahead of need: at once for a user whose tickets must open offline. */
export function usePagesPreloaded() {
  const isSignedIn = useUserId() !== null;
  const offline = useOffline();
  useEffect(() => {
    if (offline) return;
    const timer = setTimeout(loadPages, isSignedIn ? 0 : HEAD_START);
    return () => clearTimeout(timer);
  }, [isSignedIn, offline]);
}
