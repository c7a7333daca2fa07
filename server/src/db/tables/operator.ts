import type { Language } from "@repasse/domain";
import type { FlagDetails, FlagKind } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import {
  bigint,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { moment, rowNumber } from "./columns";
import { orders } from "./market";

/** Something that happened to an order, a user, an event or a bare Pix, for an operator to see. */
export const flags = pgTable(
  "flags",
  {
    orderId: uuid().references(() => orders.id),
    userId: uuid().references(() => users.id),
    eventId: text(),
    pixId: text(),
    subject: text()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(order_id::text, user_id::text, event_id, pix_id)`),
    kind: text().$type<FlagKind>().notNull(),
    amountCents: bigint({ mode: "number" }),
    details: jsonb().$type<FlagDetails>(),
    raisedAt: moment().notNull(),
    closedAt: moment(),
  },
  (table) => [
    uniqueIndex("flags_one_per_subject").on(table.subject, table.kind),
    uniqueIndex("flags_by_order").on(table.orderId, table.kind),
    index("flags_open")
      .on(table.kind, table.raisedAt)
      .where(sql`closed_at is null`),
  ],
);

/** A removed operator's row stays, since their actions name them. */
export const operators = pgTable(
  "operators",
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    email: text().notNull(),
    language: text().$type<Language>().notNull().default("pt-BR"),
    passwordHash: text(),
    codeSecret: text(),
    /** The 30-second step of the last code that was used. Only a later one is accepted. */
    lastCodeStep: integer().notNull().default(0),
    invitationHash: text().unique(),
    invitedAt: moment().notNull(),
    joinedAt: moment(),
    removedAt: moment(),
  },
  (table) => [
    uniqueIndex("operators_email")
      .on(table.email)
      .where(sql`removed_at is null`),
  ],
);

export const operatorSessions = pgTable("operator_sessions", {
  tokenHash: text().primaryKey(),
  operatorId: uuid()
    .notNull()
    .references(() => operators.id),
  startedAt: moment().notNull(),
  usedAt: moment().notNull(),
});

export const operatorActions = pgTable(
  "operator_actions",
  {
    position: rowNumber().primaryKey(),
    operatorId: uuid().references(() => operators.id),
    action: text().notNull(),
    subject: text(),
    orderId: uuid().references(() => orders.id),
    note: text(),
    at: moment().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    index().on(table.subject, table.position),
    index().on(table.operatorId, table.position),
  ],
);

const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });

/** Maps and covers, as WebP. The id is a hash of the content. */
export const uploads = pgTable("uploads", {
  id: text().primaryKey(),
  content: bytes().notNull(),
  createdAt: moment().notNull(),
});
