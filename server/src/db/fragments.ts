import { sql } from "drizzle-orm";

/** A time as the API writes it. `column` is SQL of our own, never input. */
export const iso = (column: string) =>
  sql.raw(`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`);

/** Our own constants, written out so that the planner can match them to a partial index. */
export const literals = (values: readonly string[]) => sql.raw(`('${values.join("', '")}')`);

/** One array parameter. Left bare, drizzle would spread the array into a list. */
export const array = (values: readonly string[], type: "text" | "uuid") =>
  sql`${sql.param(values)}::${sql.raw(type)}[]`;

/** Always true. Counting a step's rows makes PostgreSQL take all its locks before going on. */
export const after = (step: string) => sql.raw(`(select count(*) from ${step}) >= 0`);
