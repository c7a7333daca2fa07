import type { PixKeyType } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { check, index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { moment } from "./columns";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey(),
    name: text(),
    email: text().unique(),
    phone: text(),
    instagram: text(),
    pixKeyType: text().$type<PixKeyType>(),
    pixKey: text(),
    passwordHash: text(),
    /** Known to the user alone, unlike the id: it claims money still owed after a deletion. */
    claimReference: text()
      .notNull()
      .default(sql`upper(right(gen_random_uuid()::text, 12))`),
    createdAt: moment().notNull(),
    deletedAt: moment(),
  },
  () => [
    check(
      "users_erased_when_deleted",
      sql`deleted_at is null or num_nonnulls(name, email, phone, instagram, pix_key_type, pix_key, password_hash) = 0`,
    ),
  ],
);

export const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  "sessions",
  { tokenHash: text().primaryKey(), userId: userId(), expiresAt: moment().notNull() },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

export const resetCodes = pgTable("reset_codes", {
  userId: userId().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: moment().notNull(),
});

export const throttles = pgTable(
  "throttles",
  {
    subjectHash: text().notNull(),
    kind: text().notNull(),
    addressHash: text().notNull(),
    tries: integer().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.subjectHash, table.kind, table.addressHash] }),
    index().on(table.expiresAt),
  ],
);
