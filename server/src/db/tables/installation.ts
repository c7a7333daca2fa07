import type { Mode } from "@repasse/domain";
import { boolean, pgTable, text } from "drizzle-orm/pg-core";

/** One row: what this database is for. */
export const installation = pgTable("installation", {
  id: boolean().primaryKey().default(true),
  mode: text().$type<Mode>().notNull(),
  callbackSecret: text().notNull(),
});
