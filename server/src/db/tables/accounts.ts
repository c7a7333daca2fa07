import type { Language, LegalPageId, PixKeyType } from "@repasse/domain";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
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
    /** A key saved soon after a password reset gets no money before this time. */
    pixKeyHeldUntil: moment(),
    passwordHash: text(),
    passwordResetAt: moment(),
    /** Of the mail that the user gets. */
    language: text().$type<Language>().notNull().default("pt-BR"),
    emailConfirmedAt: moment(),
    /** When the mail server last refused the address for good. */
    emailRefusedAt: moment(),
    suspendedAt: moment(),
    /** A trusted seller has no limit on listings or on early payouts. */
    trustedAt: moment(),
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

/** Who runs this installation: one row at most. */
export const company = pgTable("company", {
  id: boolean().primaryKey().default(true),
  name: text().notNull(),
  taxId: text().notNull(),
  address: text().notNull(),
  email: text().notNull(),
});

/** The pages that the operator has written. The others are the product's own. */
export const legalPages = pgTable(
  "legal_pages",
  {
    id: text().$type<LegalPageId>().notNull(),
    language: text().$type<Language>().notNull(),
    text: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.language] })],
);

/** Content that an installation gets once, so that what the operator removes stays removed. */
export const starterContent = pgTable("starter_content", {
  id: text().$type<"faq">().primaryKey(),
});
