import { sql } from "drizzle-orm";
import { bigint, boolean, index, pgTable, text, uniqueIndex } from "drizzle-orm/pg-core";
import { moment } from "./columns";
import { orderId } from "./market";

/** One row for each Pix that arrived for one of our charges. */
export const payments = pgTable(
  "payments",
  {
    endToEndId: text().primaryKey(),
    orderId: orderId(),
    amountCents: bigint({ mode: "number" }).notNull(),
    /** Sent back by the bank or by hand, not by one of our refunds. */
    returnedCents: bigint({ mode: "number" }).notNull().default(0),
    /** Whether this is the Pix that paid the order. Any other is refunded. */
    accepted: boolean().notNull(),
    settledAt: moment().notNull(),
  },
  (table) => [
    index().on(table.orderId),
    uniqueIndex("payments_one_accepted")
      .on(table.orderId)
      .where(sql`accepted`),
  ],
);

/** How far each pass over the bank's list has read, and when it reads again. */
export const reconciliations = pgTable("reconciliations", {
  pass: text().$type<"live" | "recent" | "late" | "returns">().primaryKey(),
  readUntil: moment().notNull(),
  dueAt: moment().notNull(),
});

/** One row: whether the bank held our webhook when it last said. */
export const webhookState = pgTable("webhook_state", {
  id: boolean().primaryKey().default(true),
  isRegistered: boolean().notNull(),
  /** The bank's status and error code, if it refused the webhook. */
  refusal: text(),
});
