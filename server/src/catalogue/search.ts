import { searchWords } from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { array } from "../db/fragments";

/** For an event `e`. A word has only letters and digits, so it needs no escaping. */
export function eventMatches(query: string): SQL {
  const patterns = searchWords(query)?.map((word) => `%${word}%`);
  if (!patterns) return sql`false`;
  return patterns.length > 0 ? sql`e.search_text like all (${array(patterns, "text")})` : sql`true`;
}
