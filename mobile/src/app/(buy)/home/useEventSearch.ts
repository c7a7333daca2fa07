import { matchesSearch, searchWords, type EventSummary } from "@repasse/domain/core";
import { useCallback } from "react";
import { queries } from "@/lib/reads/queries";
import { useFilteredRead } from "@/lib/reads/useFilteredRead";
import { useSettled } from "@/lib/reads/useSettled";

/** The cache answers each keystroke; the server is asked once the typing pauses. */
export function useEventSearch(typed: string) {
  // Punctuation alone has no words, and is passed on to find nothing.
  const wanted = searchWords(typed)?.join(" ") ?? typed.trim();
  const settled = useSettled(wanted);

  const matches = useCallback((event: EventSummary) => matchesSearch(event, wanted), [wanted]);
  const query = settled === wanted ? queries.events(wanted) : null;
  return { read: useFilteredRead(query, queries.events(), matches), isSearching: wanted !== "" };
}
