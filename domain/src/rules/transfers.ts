import type { Role, TransferStatus } from "./orders";
import { HOUR, MINUTE, shift } from "./time";

const RETRY_DELAYS = [10 * MINUTE, HOUR, 6 * HOUR];

/** When to try again after the bank's nth refusal, or null once the tries are used up. */
export function nextTryAt(refusals: number, now: Date): Date | null {
  const delay = RETRY_DELAYS[refusals - 1];
  return delay === undefined ? null : shift(now, delay);
}

export const TRANSFER_KINDS = ["payout", "refund"] as const;
export type TransferKind = (typeof TRANSFER_KINDS)[number];

/** Why a Pix that did not pay its order goes back. */
export const STRAY_REASONS = [
  "duplicate_payment",
  "wrong_amount",
  "late_payment",
  "forced_return",
] as const;
export type StrayReason = (typeof STRAY_REASONS)[number];

export const TRANSFER_REASONS = ["sale", "order_refunded", ...STRAY_REASONS] as const;
export type TransferReason = (typeof TRANSFER_REASONS)[number];

/** A transfer may have several of these, and is sent only once it has none. */
export const HOLD_REASONS = [
  /** It would pass the seller's limit on early payouts. */
  "show",
  /** The key was saved just after a password reset. */
  "new_key",
  "claim",
  "suspension",
  /** It covers what the seller owes from another order. */
  "debt",
  "date_cancelled",
  /** The bank took back some of the order's Pix. */
  "forced_return",
  /** Release 0.1.0 held it for the operator. */
  "review",
  /** A payout that was already under way when its order was refunded. */
  "order_refunded",
  /** The refund that waits for that payout's outcome. */
  "payout_under_way",
  /** A refund whose order the bank shows as paid out. */
  "found_at_bank",
] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

/** These end by the clock. The others end with someone's decision. */
export const TIMED_HOLDS: readonly HoldReason[] = ["show", "new_key"];

/** What money that is owed waits for: the recipient's Pix key, the operator, or the show. */
export const TRANSFER_WAITS = ["key", "operator", "show"] as const;
export type TransferWait = (typeof TRANSFER_WAITS)[number];

/** Where a transfer stands. The server works it out in one place, `ledger/state.ts`. */
export const TRANSFER_STATES = [
  "paid",
  "void",
  /** The operator is paying it by hand. */
  "taken",
  /** The bank is out of reach, slow, or turning us away. It is tried again by itself. */
  "stalled",
  "held",
  /** The key was refused on every try, or the money came back. */
  "failed",
  "needs_key",
  /** Only the operator can move it on. */
  "by_hand",
  "queued",
] as const;
export type TransferState = (typeof TRANSFER_STATES)[number];

export function transferWait(state: TransferState, holds: HoldReason[]): TransferWait | null {
  if (state === "taken" || state === "by_hand") return "operator";
  if (holds.some((reason) => !TIMED_HOLDS.includes(reason))) return "operator";
  if (holds.includes("show")) return "show";
  return state === "failed" || state === "needs_key" ? "key" : null;
}

export const passesEarlyLimit = (earlyCents: number, amountCents: number, limitCents: number) =>
  earlyCents + amountCents > limitCents;

/** A seller sees the payout, and a buyer the refunds. */
export const ownTransfers = <Item extends { kind: TransferKind }>(role: Role, transfers: Item[]) =>
  transfers.filter(({ kind }) => kind === (role === "seller" ? "payout" : "refund"));

const KEY_ENDING_LENGTH = 4;

/** Enough of a Pix key to recognise it. An e-mail's last letters would say only ".com". */
export function keyEnding(pixKey: string): string {
  const end = pixKey.includes("@") ? pixKey.indexOf("@") : pixKey.length;
  return pixKey.slice(Math.max(end - KEY_ENDING_LENGTH, 0));
}

interface Summarised {
  kind: TransferKind;
  status: Exclude<TransferStatus, "none">;
  amountCents: number;
  waitsFor: TransferWait | null;
  dueAt: string | null;
}

interface OrderMoneyOf<Item> {
  payoutStatus: TransferStatus;
  payoutWaitsFor: TransferWait | null;
  payoutDueAt: string | null;
  refundStatus: TransferStatus;
  refundWaitsFor: TransferWait | null;
  refundCents: number;
  transfers: Item[];
}

const WORST_FIRST = ["failed", "pending", "paid"] as const;

/** An order's money fields. With several refunds, one for each Pix, it shows the least advanced. */
export function orderMoney<Item extends Summarised>(transfers: Item[]): OrderMoneyOf<Item> {
  const [payout] = ownTransfers("seller", transfers);
  const refunds = ownTransfers("buyer", transfers);
  return {
    payoutStatus: payout?.status ?? "none",
    payoutWaitsFor: payout?.waitsFor ?? null,
    payoutDueAt: payout?.dueAt ?? null,
    refundStatus:
      WORST_FIRST.find((worst) => refunds.some(({ status }) => status === worst)) ?? "none",
    refundWaitsFor: refunds.find((refund) => refund.waitsFor)?.waitsFor ?? null,
    refundCents: refunds.reduce((sum, { amountCents }) => sum + amountCents, 0),
    transfers,
  };
}
