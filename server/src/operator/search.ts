import { cleanLine } from "@repasse/domain";
import { cluesIn, SEARCH_RESULTS_PER_KIND, type SearchResult } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { query } from "../db/database";
import { array } from "../db/fragments";
import { listOrders } from "./order-lists";
import { listPeople } from "./people";
import { listShows } from "./shows";

export async function search(context: Context, q: string): Promise<SearchResult> {
  if (!cleanLine(q)) return { users: [], orders: [], events: [], unknownPix: [] };
  const firstPage = { q, limit: SEARCH_RESULTS_PER_KIND };
  const strays = await query<{ subject: string }>(
    context.database.db,
    sql`select subject from flags where kind = 'unknown_pix' and closed_at is null
      and upper(subject) = any (${array(cluesIn(q).endToEndIds, "text")})`,
  );
  return {
    users: (await listPeople(context, firstPage)).items,
    orders: (await listOrders(context, firstPage)).items,
    events: (await listShows(context, firstPage)).items,
    unknownPix: strays.map(({ subject }) => subject),
  };
}
