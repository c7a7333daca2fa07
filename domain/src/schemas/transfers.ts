import { z } from "zod";
import { TRANSFER_STATUSES } from "../rules/orders";
import { HOLD_REASONS, TRANSFER_KINDS, TRANSFER_REASONS, TRANSFER_WAITS } from "../rules/transfers";
import { cents, timestamp } from "./fields";

/** A payout or a refund, as its recipient sees it. */
export const orderTransferSchema = z.object({
  kind: z.enum(TRANSFER_KINDS),
  reason: z.enum(TRANSFER_REASONS),
  /** For a refund, the whole Pix: what the bank sent back by itself reaches the buyer too. */
  amountCents: cents,
  status: z.enum(["pending", "paid", "failed"]),
  paidAt: timestamp.nullable(),
  endToEndId: z.string().nullable(),
  waitsFor: z.enum(TRANSFER_WAITS).nullable(),
  holdReasons: z.array(z.enum(HOLD_REASONS)),
  /** When its waits for the show and for a new key end. */
  dueAt: timestamp.nullable(),
  /** How often the bank has refused the present key. */
  refusals: z.int(),
  nextTryAt: timestamp.nullable(),
  /** The end of the key that was paid. Null for a refund to the account that paid. */
  keyEnding: z.string().nullable(),
  /** It was sent, and the recipient's bank sent it back. */
  cameBack: z.boolean(),
  /** What the seller still owes, because the order was refunded after this payout. */
  debtCents: cents,
});
export type OrderTransfer = z.infer<typeof orderTransferSchema>;

export const orderMoneySchema = z.object({
  payoutStatus: z.enum(TRANSFER_STATUSES),
  payoutWaitsFor: z.enum(TRANSFER_WAITS).nullable(),
  payoutDueAt: timestamp.nullable(),
  refundStatus: z.enum(TRANSFER_STATUSES),
  refundWaitsFor: z.enum(TRANSFER_WAITS).nullable(),
  /** All that is being or has been given back, stray payments included. */
  refundCents: cents,
  /** The reader's own, oldest first. */
  transfers: z.array(orderTransferSchema),
});
export type OrderMoney = z.infer<typeof orderMoneySchema>;
