import { fetchAhead, type Query } from "@/lib/cache/store";
import { queries } from "@/lib/reads/queries";

// The server's page has the browser ask for the first screen's data while the script downloads.

/** Time enough to take replies that have come. A slower one is drawn when it arrives. */
const LONGEST_WAIT = 150;

function queryFor({ pathname, searchParams }: URL): Query<unknown> {
  const [subject, id, part] = pathname.split("/").slice(2);
  if (!id) return queries.events();
  if (subject === "listings") return queries.listing(id);
  return part ? queries.eventListings(id, Object.fromEntries(searchParams)) : queries.event(id);
}

/** Puts those replies in the cache, so that the screen is drawn once, and full. */
export async function takeFirstReads() {
  const links = document.querySelectorAll<HTMLLinkElement>("link[rel=preload][as=fetch]");
  await Promise.race([
    Promise.all([...links].map(({ href }) => fetchAhead(queryFor(new URL(href))))),
    new Promise((resolve) => setTimeout(resolve, LONGEST_WAIT)),
  ]);
}
