import type { Transfer } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { userId } from "./accounts";
import { moment } from "./columns";
import { orderId } from "./market";
import { payments } from "./payments";

/** `return` sends money back along the Pix that brought it; `key` sends it to a Pix key. */
export type TransferRoute = "return" | "key";

/** Money that we owe: a seller's payout or a buyer's refund. */
export const transfers = pgTable(
  "transfers",
  {
    id: uuid().primaryKey(),
    kind: text().$type<Transfer["kind"]>().notNull(),
    orderId: orderId(),
    /** The Pix whose money this passes on. */
    paymentId: text()
      .notNull()
      .references(() => payments.endToEndId),
    recipientId: userId(),
    amountCents: bigint({ mode: "number" }).notNull(),
    status: text().$type<Transfer["status"]>().notNull().default("pending"),
    route: text().$type<TransferRoute>().notNull(),
    refusals: smallint().notNull().default(0),
    /** Null while it waits for a key or for the operator. */
    dueAt: moment(),
    /** Since when the bank has been out of reach, or slow, for this transfer. */
    stalledSince: moment(),
    takenAt: moment(),
    /** A payout waits for the operator once its event is cancelled or its Pix is taken back. */
    heldAt: moment(),
    providerRef: text().unique(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex("transfers_one_payout")
      .on(table.orderId)
      .where(sql`kind = 'payout'`),
    // A Pix is paid out or refunded, never both and never twice.
    uniqueIndex("transfers_one_per_payment")
      .on(table.paymentId)
      .where(sql`status <> 'void'`),
    index().on(table.orderId),
    index("transfers_due")
      .on(table.dueAt)
      .where(sql`due_at is not null`),
    index("transfers_unfinished")
      .on(table.recipientId)
      .where(sql`status in ('pending', 'failed')`),
  ],
);

/** Committed before the bank is called. Its id is the one that the bank knows the transfer by. */
export const transferAttempts = pgTable(
  "transfer_attempts",
  {
    id: text().primaryKey(),
    transferId: uuid()
      .notNull()
      .references(() => transfers.id),
    route: text().$type<TransferRoute>().notNull(),
    pixKey: text(),
    amountCents: bigint({ mode: "number" }).notNull(),
    state: text().$type<"open" | "done" | "failed">().notNull().default("open"),
    /** Counts the workers that have held it. Only the latest may close it as failed. */
    turns: integer().notNull().default(1),
    /** When the last request went out that got no answer, and so may still reach the bank. */
    unansweredAt: moment().notNull(),
    /** The bank has said that it has this attempt, so only its own verdict can close it. */
    acknowledged: boolean().notNull().default(false),
    startedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.transferId),
    uniqueIndex("transfer_attempts_one_live")
      .on(table.transferId)
      .where(sql`state <> 'failed'`),
  ],
);
