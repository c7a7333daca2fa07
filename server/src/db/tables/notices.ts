import type { NoticeKind } from "@repasse/domain";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { userId } from "./accounts";
import { events } from "./catalogue";
import { moment, rowNumber } from "./columns";

// Notices, mail and reminders are written with every purchase, so they have no foreign keys. The
// statement that writes them reads its order, and locks its recipient against deletion.

export const notices = pgTable(
  "notices",
  {
    id: rowNumber().primaryKey(),
    userId: uuid().notNull(),
    kind: text().$type<NoticeKind>().notNull(),
    orderId: uuid(),
    eventId: text(),
    dateId: text(),
    amountCents: bigint({ mode: "number" }),
    read: boolean().notNull().default(false),
    at: moment().notNull(),
  },
  (table) => [
    index("notices_by_user").on(table.userId, table.read, table.at, table.id),
    index().on(table.at),
  ],
);

export type CodePurpose = "reset_code" | "confirm_email";
export type OperatorMailKind = "digest" | "bank_unread" | "audit_failed";
export type MailKind = "notice" | "former_email" | CodePurpose | OperatorMailKind;

/** Mail that is still to go. It is worded at its turn, and its row is deleted once it has gone. */
export const outgoingMail = pgTable(
  "outgoing_mail",
  {
    id: rowNumber().primaryKey(),
    kind: text().$type<MailKind>().notNull(),
    /** The lowest goes first. */
    priority: smallint().notNull(),
    userId: uuid(),
    operatorId: uuid(),
    noticeId: bigint({ mode: "number" }),
    /** Set only for mail to an address that the account no longer has. */
    address: text(),
    /** How many items or problems an operator is told of. */
    count: integer(),
    /** When a process took it, by the database's own clock. */
    claimedAt: moment(),
    failures: integer().notNull().default(0),
    dueAt: moment().notNull(),
    createdAt: moment().notNull(),
  },
  (table) => [
    index("outgoing_mail_due").on(table.priority, table.dueAt, table.id),
    index().on(table.userId),
  ],
);

/** When each order next needs a look for reminders. Null for one that an upgrade found open. */
export const reminders = pgTable(
  "reminders",
  { orderId: uuid().primaryKey(), dueAt: moment() },
  (table) => [index().on(table.dueAt)],
);

/** A message that is sent twice holds two codes, and either works. */
export const mailedCodes = pgTable(
  "mailed_codes",
  {
    codeHash: text().primaryKey(),
    userId: userId(),
    purpose: text().$type<CodePurpose>().notNull(),
    mailId: bigint({ mode: "number" }).notNull(),
    /** A code works only while the account has the address that it went to. */
    addressHash: text().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);

/** The codes asked for in the last hour, for each mailbox. */
export const codeRequests = pgTable(
  "code_requests",
  { askerHash: text().notNull(), expiresAt: moment().notNull() },
  (table) => [index().on(table.askerHash, table.expiresAt), index().on(table.expiresAt)],
);

export const operatorMailings = pgTable("operator_mailings", {
  kind: text().$type<OperatorMailKind>().primaryKey(),
  queuedAt: moment().notNull(),
});

export const alerts = pgTable(
  "alerts",
  {
    userId: userId(),
    eventId: text()
      .notNull()
      .references(() => events.id),
    dateId: text(),
    maxPriceCents: integer(),
    /** Ends the alert from its mail, with no sign-in. */
    stopToken: uuid().notNull().unique().defaultRandom(),
    /** When to look for its tickets. Null until some come on offer. */
    dueAt: moment(),
    toldAt: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index().on(table.eventId),
    index("alerts_due")
      .on(table.dueAt)
      .where(sql`due_at is not null`),
  ],
);

/** A trigger adds a row when a listing comes on offer or falls in price. The alerts' sweep takes it. */
export const freshOffers = pgTable("fresh_offers", { listingId: uuid().notNull() });
