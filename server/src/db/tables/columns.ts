import { sql } from "drizzle-orm";
import { bigint, timestamp } from "drizzle-orm/pg-core";

export const moment = () => timestamp({ withTimezone: true, precision: 3 });
export const rowNumber = () => bigint({ mode: "number" }).generatedAlwaysAsIdentity();

/**
 * The predicate of a partial index that only look-ups by `column` can use. An index of the orders
 * in one status is empty on a quiet day, so the planner would read all of it rather than use a key,
 * and would go on doing so as a rush fills it. server/test/postgres/plans.test.ts checks for that.
 */
export const onlyForLookupsBy = (column: string, predicate: string) =>
  sql.raw(`${predicate} and ${column} is not null`);
