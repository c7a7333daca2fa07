import { sql } from "drizzle-orm";
import { bigint, timestamp } from "drizzle-orm/pg-core";

export const moment = () => timestamp({ withTimezone: true, precision: 3 });
export const rowNumber = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();

/**
 * The predicate of a partial index that only queries on this column may use. Such an index is
 * often empty when a plan is made, and the planner would pick a scan of all of it over a key.
 */
export const keyedBy = (column: string, predicate: string) =>
  sql.raw(`${predicate} and ${column} is not null`);
