import type { HoldReason, TransferReason } from "@repasse/domain";
import type { DebtStatus, MovementKind, Transfer, TransferTrouble } from "@repasse/domain/operator";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { userId } from "./accounts";
import { moment, rowNumber } from "./columns";
import { orderId } from "./market";
import { payments } from "./payments";

const amount = () => bigint({ mode: "number" }).notNull().default(0);

/** `return` sends money back along the Pix that brought it; `key` sends it to a Pix key. */
export type TransferRoute = "return" | "key";

/** Money that we owe: a seller's payout or a buyer's refund. */
export const transfers = pgTable(
  "transfers",
  {
    id: uuid().primaryKey(),
    kind: text().$type<Transfer["kind"]>().notNull(),
    reason: text().$type<TransferReason>().notNull().default("sale"),
    orderId: orderId(),
    /** The Pix whose money this passes on. */
    paymentId: text()
      .notNull()
      .references(() => payments.endToEndId),
    recipientId: userId(),
    amountCents: bigint({ mode: "number" }).notNull(),
    /** What has gone and stayed. */
    sentCents: amount(),
    status: text().$type<Transfer["status"]>().notNull().default("pending"),
    route: text().$type<TransferRoute>().notNull(),
    refusals: smallint().notNull().default(0),
    /** Null while it waits for a key or for the operator. */
    dueAt: moment(),
    /** Since when the bank has been out of reach, or slow, for this transfer. */
    stalledSince: moment(),
    trouble: text().$type<TransferTrouble>(),
    troubleDetail: text(),
    takenAt: moment(),
    holds: text()
      .array()
      .$type<HoldReason[]>()
      .notNull()
      .default(sql`'{}'`),
    /** When its latest hold began. */
    heldAt: moment(),
    /** It counts against the seller's early limit. Cleared some time after it stops being early. */
    countsAsEarly: boolean().notNull().default(false),
    providerRef: text().unique(),
    paidAt: moment(),
    keyEnding: text(),
    /** When to ask the bank again about money that has gone, which may come back. */
    checkAt: moment(),
    /** A payout whose order's money also went back to the buyer is a debt of its seller. */
    debtStatus: text().$type<DebtStatus>(),
    debtCents: amount(),
    debtSince: moment(),
    createdAt: moment().notNull(),
  },
  (table) => [
    // A Pix has both a payout and a refund only when the operator bears the loss.
    uniqueIndex("transfers_one_of_each_kind")
      .on(table.paymentId, table.kind)
      .where(sql`status <> 'void'`),
    index().on(table.orderId),
    index("transfers_due_by_route")
      .on(table.route, table.dueAt)
      .where(sql`due_at is not null`),
    index("transfers_unfinished")
      .on(table.recipientId)
      .where(sql`status in ('pending', 'failed')`),
    index("transfers_early")
      .on(table.recipientId)
      .where(sql`counts_as_early`),
    index("transfers_to_check")
      .on(table.checkAt)
      .where(sql`check_at is not null`),
    index("transfers_debts")
      .on(table.recipientId)
      .where(sql`debt_status is not null`),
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
    /** Goes up each time that a worker takes it on. Only the latest worker may fail it. */
    workerNumber: integer("turns").notNull().default(1),
    /** When the last request went out that got no answer, and so may still reach the bank. */
    unansweredAt: moment().notNull(),
    /** The bank has said that it has this attempt, so it is not sent again. */
    acknowledged: boolean().notNull().default(false),
    /** The bank has finished with this id. Any other failed attempt's id is used again. */
    isSpent: boolean().notNull().default(false),
    /** The operator wants to take it, so it is not sent again before this. */
    restsUntil: moment(),
    /** Whose fault its failure was, and the bank's reason. A callback may be the only one to say. */
    blame: text().$type<"operator" | "recipient" | "unknown">(),
    failureReason: text(),
    /** Sent back by the recipient's bank. */
    returnedCents: amount(),
    startedAt: moment().notNull(),
  },
  (table) => [
    index().on(table.transferId),
    uniqueIndex("transfer_attempts_one_open")
      .on(table.transferId)
      .where(sql`state = 'open'`),
  ],
);

/** Has its one row while the operator has stopped every automatic refund and payout. */
export const transferPause = pgTable("transfer_pause", {
  id: boolean().primaryKey().default(true),
  pausedAt: moment().notNull(),
});

/** A row for each payout that some process is sending, since a bank may take only so many at once. */
export const sendSlots = pgTable("send_slots", {
  slot: integer().primaryKey(),
  /** Then it is free again, in case its process has died. */
  takenUntil: moment().notNull(),
});

/** The columns of the books. The three before the loss are what is held. */
const accounts = () => ({
  receivedCents: amount(),
  refundedCents: amount(),
  paidOutCents: amount(),
  feeCents: amount(),
  openOrdersCents: amount(),
  unsentPayoutsCents: amount(),
  unsentRefundsCents: amount(),
  lossCents: amount(),
});

/** What each change did to the books, and when we recorded it. Rows are only ever added. */
export const movements = pgTable(
  "movements",
  {
    paymentId: text().notNull(),
    position: rowNumber(),
    kind: text().$type<MovementKind>().notNull(),
    at: moment().notNull(),
    /** Of the Pix that left the account, if one did. */
    endToEndId: text(),
    ...accounts(),
  },
  (table) => [
    primaryKey({ columns: [table.paymentId, table.position] }),
    index("movements_by_time").on(table.at, table.position),
    index("movements_losses")
      .on(table.at)
      .where(sql`loss_cents <> 0`),
  ],
);

/** A day's movements, added up. Each connection adds to its own row, so that none waits. */
export const dailyTotals = pgTable(
  "daily_totals",
  {
    day: date().notNull(),
    /** The connection's process id, or 0 once the day's rows have been merged. */
    writer: integer().notNull(),
    payments: integer().notNull(),
    refunds: integer().notNull(),
    payouts: integer().notNull(),
    ...accounts(),
  },
  (table) => [primaryKey({ columns: [table.day, table.writer] })],
);

/** One row: how the latest audit ended, and when the next is due. */
export const lastAudit = pgTable("last_audit", {
  id: boolean().primaryKey().default(true),
  at: moment(),
  problems: integer().notNull().default(0),
  dueAt: moment().notNull(),
});
