import type { Tx } from "../db/database";
import { addHold, liftHolds } from "./holds";
import { reviewPayee } from "./payee";
import {
  changeTransfer,
  findLive,
  findOpenAttempt,
  findPartlyKept,
  FINISHED,
  isStillOwed,
  lockTransfersOf,
  withId,
  type TransferRow,
} from "./rows";

export type PixOfOrder = Pick<TransferRow, "orderId" | "paymentId">;

export const openDebt = (tx: Tx, payoutId: string, debtCents: number, now: Date) =>
  changeTransfer(tx, payoutId, { debtStatus: "open", debtCents, debtSince: now });

/** Returns the seller, if the holds that cover their debts may have to change. */
async function settle(tx: Tx, pix: PixOfOrder, now: Date): Promise<string | undefined> {
  const rows = await lockTransfersOf(tx, pix.orderId);
  const payout = findLive(rows, pix.paymentId, "payout") ?? findPartlyKept(rows, pix.paymentId);
  const refund = findLive(rows, pix.paymentId, "refund");
  if (!payout || !refund) return;

  if (isStillOwed(payout)) {
    if (payout.takenAt || (await findOpenAttempt(tx, payout.id))) {
      await addHold(tx, withId(payout.id), "order_refunded", now);
      await addHold(tx, withId(refund.id), "payout_under_way", now);
      return;
    }
    await changeTransfer(tx, payout.id, { ...FINISHED, status: "void" });
  }
  await liftHolds(tx, withId(refund.id), ["payout_under_way"], now);

  // What the bank did by itself is a debt only if the operator says so.
  const isOperatorsCall =
    refund.reason === "forced_return" || refund.holds.includes("found_at_bank");
  const { sentCents, debtStatus, debtCents } = payout;
  const isSettled = debtStatus === "repaid" || debtStatus === "written_off";
  const isNewDebt =
    !isOperatorsCall && !isSettled && sentCents > (debtStatus === "open" ? debtCents : 0);
  if (isNewDebt) await openDebt(tx, payout.id, sentCents, now);
  return isNewDebt || payout.holds.includes("debt") ? payout.recipientId : undefined;
}

/**
 * Decides what becomes of a payout whose Pix is also being refunded. One that is under way keeps
 * the refund waiting, one that is unsent is dropped, and one that has gone is the seller's debt.
 * Call it whenever either may have changed, and post the movement after.
 */
export async function settlePayoutAgainstRefund(tx: Tx, pix: PixOfOrder | PixOfOrder[], now: Date) {
  const sellers = new Set<string | undefined>();
  for (const one of [pix].flat()) sellers.add(await settle(tx, one, now));
  for (const sellerId of sellers) if (sellerId) await reviewPayee(tx, sellerId, now);
}
