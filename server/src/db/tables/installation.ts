import type { Mode } from "@repasse/domain";
import { boolean, pgTable, text } from "drizzle-orm/pg-core";
import { moment } from "./columns";

/** One row: what this database is for. */
export const installation = pgTable("installation", {
  id: boolean().primaryKey().default(true),
  mode: text().$type<Mode>().notNull(),
  callbackSecret: text().notNull(),
});

/** How far each pass over the bank's list has read, and when it reads again. */
export const reconciliations = pgTable("reconciliations", {
  pass: text().$type<"recent" | "late" | "returns">().primaryKey(),
  readUntil: moment().notNull(),
  dueAt: moment().notNull(),
});
