import type { FlagKind } from "@repasse/domain/operator";
import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { moment, rowNumber } from "./columns";
import { orderId, orders } from "./market";

export const flags = pgTable(
  "flags",
  {
    orderId: orderId(),
    kind: text().$type<FlagKind>().notNull(),
    raisedAt: moment().notNull(),
    closedAt: moment(),
  },
  (table) => [primaryKey({ columns: [table.orderId, table.kind] })],
);

export const operatorActions = pgTable(
  "operator_actions",
  {
    position: rowNumber().primaryKey(),
    /** Null for the command line's token. */
    operatorId: uuid(),
    action: text().notNull(),
    subject: text(),
    orderId: uuid().references(() => orders.id),
    note: text(),
    at: moment().notNull(),
  },
  (table) => [index().on(table.orderId)],
);
