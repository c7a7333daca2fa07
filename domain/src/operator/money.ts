import { z } from "zod";
import { cleanCode } from "../input/text";
import { LANGUAGES } from "../language";
import {
  HOLD_REASONS,
  TRANSFER_KINDS,
  TRANSFER_REASONS,
  TRANSFER_STATES,
} from "../rules/transfers";
import { cents, optionalText, problem, timestamp, typedText } from "../schemas/fields";
import { MAX_NOTE_LENGTH } from "../schemas/orders";

/** These leave the operator's list by themselves, when the money moves. */
export const MONEY_ATTENTION_KINDS = [
  "payout_held",
  "refund_held",
  "payout_failed",
  "refund_failed",
  "refund_needs_key",
  "transfer_by_hand",
  "transfer_taken",
  "transfer_stalled",
  "debt",
] as const;

/** What went wrong on a transfer's last try. */
export const TRANSFER_TROUBLES = [
  /** No usable answer came. */
  "bank_unavailable",
  /** The balance, a limit or the credentials. */
  "bank_blocked",
  "bank_processing",
  /** The bank acknowledged it, and its lookup can't find it. */
  "lost_by_bank",
  /** The bank is sending the Pix back by itself. */
  "return_under_way",
  /** The bank says that some of the Pix has gone back, and doesn't show it. */
  "already_returned",
  "refused",
  /** The bank failed it, and gave no reason. */
  "unexplained",
  "came_back",
] as const;
export type TransferTrouble = (typeof TRANSFER_TROUBLES)[number];

/** Each is a route under `/transfers/:id`. */
export const TRANSFER_ACTIONS = [
  "retry",
  "release",
  "withdraw",
  "take",
  "hand-back",
  "settle",
] as const;
export type TransferAction = (typeof TRANSFER_ACTIONS)[number];

export const transferSchema = z.object({
  id: z.string(),
  kind: z.enum(TRANSFER_KINDS),
  reason: z.enum(TRANSFER_REASONS),
  orderId: z.string(),
  recipientId: z.string(),
  amountCents: cents,
  /** What has gone and stayed. Less than the amount if part of it came back. */
  sentCents: cents,
  /** `void`: it will never be sent. */
  status: z.enum(["pending", "paid", "failed", "void"]),
  state: z.enum(TRANSFER_STATES),
  holdReasons: z.array(z.enum(HOLD_REASONS)),
  trouble: z.enum(TRANSFER_TROUBLES).nullable(),
  /** The bank's own account of the trouble. */
  troubleDetail: z.string().nullable(),
  /** The bank's refusals since the key was last saved. */
  attempts: z.int(),
  /** A request was sent whose outcome nobody knows. Check the statement before paying by hand. */
  mayHaveGone: z.boolean(),
  /** The recipient's present key. */
  pixKey: z.string().nullable(),
  providerRef: z.string().nullable(),
  takenAt: timestamp.nullable(),
  paidAt: timestamp.nullable(),
  /** What the operator may do with it now. */
  actions: z.array(z.enum(TRANSFER_ACTIONS)),
  /** A payout whose Pix was forced back, and which could be made the seller's debt. */
  chargeableCents: cents,
});
export type Transfer = z.infer<typeof transferSchema>;

export const settlementSchema = z.object({
  endToEndId: typedText()
    .transform(cleanCode)
    .pipe(z.string().regex(/^[A-Za-z0-9]{32}$/, "An end-to-end id has 32 letters and digits.")),
});

export const moneyNoteSchema = z.object({ note: optionalText(MAX_NOTE_LENGTH) });

export const pauseSchema = z.object({ pausedAt: timestamp.nullable() });

/** `cleared`: the payout came back. */
export const DEBT_STATUSES = ["open", "repaid", "written_off", "cleared"] as const;
export type DebtStatus = (typeof DEBT_STATUSES)[number];

export const debtSchema = z.object({
  orderId: z.string(),
  sellerId: z.string(),
  amountCents: cents,
  status: z.enum(DEBT_STATUSES),
  since: timestamp,
});
export type Debt = z.infer<typeof debtSchema>;

export const debtSettlementSchema = moneyNoteSchema.extend({
  outcome: z.enum(["repaid", "written_off"], problem("unknown_choice")),
});

/** received = refunded + paid out + fees + held − losses. */
export const totalsSchema = z.object({
  receivedCents: cents,
  refundedCents: cents,
  paidOutCents: cents,
  feeCents: cents,
  heldCents: cents,
  lossCents: cents,
});
export type Totals = z.infer<typeof totalsSchema>;

export const isBalanced = (totals: Totals) =>
  totals.receivedCents ===
  totals.refundedCents +
    totals.paidOutCents +
    totals.feeCents +
    totals.heldCents -
    totals.lossCents;

export const MOVEMENT_KINDS = [
  "payment",
  "payout_owed",
  "refund_owed",
  "payout",
  "refund",
  "bank_return",
  "payout_returned",
  "payout_dropped",
  "refund_withdrawn",
  "debt_repaid",
] as const;
export type MovementKind = (typeof MOVEMENT_KINDS)[number];

/** The books' days are Brasília's. */
export const BOOKS_TIME_ZONE = "America/Sao_Paulo";

const day = z.iso
  .date("Give a day as YYYY-MM-DD.")
  .regex(/^2/, "Give a day between the years 2000 and 2999.");

/** Both days are included. By default, it ends today and begins with that month. */
export const periodSchema = z.object({ from: day.optional(), to: day.optional() });
export type Period = z.infer<typeof periodSchema>;

export const booksFileQuerySchema = periodSchema.extend({
  language: z.enum(LANGUAGES, problem("unknown_choice")).default("pt-BR"),
});

const heldPartsSchema = z.object({
  openOrdersCents: cents,
  unsentPayoutsCents: cents,
  unsentRefundsCents: cents,
});

export const booksSchema = z.object({
  from: z.string(),
  to: z.string(),
  /** The period has ended, so nothing in it can change. */
  isClosed: z.boolean(),
  /** `heldCents` is the change over the period. */
  totals: totalsSchema,
  counts: z.object({ payments: z.int(), refunds: z.int(), payouts: z.int() }),
  heldAtStart: heldPartsSchema,
  heldAtEnd: heldPartsSchema,
  /** Only days on which money moved. */
  days: z.array(totalsSchema.extend({ day: z.string() })),
  /** The latest 100. One that was made good is negative. */
  losses: z.array(
    z.object({
      at: timestamp,
      orderId: z.string(),
      amountCents: cents,
      debtStatus: z.enum(DEBT_STATUSES).nullable(),
    }),
  ),
});
export type Books = z.infer<typeof booksSchema>;
