import { TIMED_HOLDS } from "../rules/transfers";
import type { OrderTransfer } from "../schemas/transfers";

/** Where a payout or a refund stands, for the person who is owed it. */
export type TransferStage =
  | "paid"
  | "sending"
  /** Until someone decides. Its `holdReasons` say why. */
  | "held"
  | "by_hand"
  | "show"
  | "new_key"
  | "needs_key"
  /** The bank refused the key, and it will be tried again. */
  | "refused"
  | "failed"
  | "came_back";

export function transferStage(transfer: OrderTransfer): TransferStage {
  const { status, waitsFor, holdReasons } = transfer;
  if (status === "paid") return "paid";
  if (holdReasons.some((reason) => !TIMED_HOLDS.includes(reason))) return "held";
  if (waitsFor === "operator") return "by_hand";
  if (status === "failed") return transfer.cameBack ? "came_back" : "failed";
  if (waitsFor === "show") return "show";
  if (waitsFor === "key") return "needs_key";
  if (holdReasons.includes("new_key")) return "new_key";
  // A status or a wait that a newer server added must not read as money on its way.
  if (status !== "pending" || waitsFor !== null) return "held";
  return transfer.refusals > 0 ? "refused" : "sending";
}

const KEY_STAGES: readonly TransferStage[] = ["needs_key", "refused", "failed", "came_back"];

/** Saving a Pix key is what moves it on. */
export const wantsPixKey = (stage: TransferStage) => KEY_STAGES.includes(stage);
