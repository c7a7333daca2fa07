import { matchesSearch, searchWords } from "@repasse/domain";
import { useEffect, useState } from "react";
import { queries } from "@/lib/reads/queries";
import { useFilteredRead } from "@/lib/reads/useFilteredRead";

const TYPING_PAUSE = 250;

/** The cache answers each keystroke; the server is asked once the typing pauses. */
export function useEventSearch(typed: string) {
  const wanted = searchWords(typed).join(" ");
  const [asked, setAsked] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(setAsked, TYPING_PAUSE, wanted);
    return () => clearTimeout(timer);
  }, [wanted]);

  const read = useFilteredRead(
    asked === wanted ? queries.events(asked) : null,
    queries.events(),
    (event) => matchesSearch(event, wanted),
  );
  return { read, isSearching: wanted !== "" };
}
