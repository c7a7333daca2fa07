import { DEFAULT_PAGE_SIZE, invalid, MAX_PAGE_SIZE, type Page } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { z } from "zod";

export interface PageRequest {
  cursor?: string;
  limit: number;
}

/** A time in a cursor, within the years and decimals that the database accepts. */
export const cursorTime = z.iso.datetime().max(27).regex(/^[12]/);

/** A cursor holds the sort key of the last row sent, so that paging never skips or repeats. */
export function readCursor<Key>(cursor: string | undefined, key: z.ZodType<Key>): Key | undefined {
  if (!cursor) return undefined;
  try {
    return key.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw invalid({ cursor: "invalid" });
  }
}

/**
 * Reads past the page, to learn whether another follows. It is written into the SQL, in one of two
 * sizes, because the planner can keep a plan only when it knows how few rows are wanted.
 */
export const limitFor = (limit: number) =>
  sql.raw(`limit ${(limit <= DEFAULT_PAGE_SIZE ? DEFAULT_PAGE_SIZE : MAX_PAGE_SIZE) + 1}`);

/** `rows` holds more than `limit` if another page follows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown[]): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString("base64url") : null,
  };
}
