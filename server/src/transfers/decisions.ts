import { Refusal } from "@repasse/domain";
import type { Context } from "../context";
import { transferAttempts } from "../db/schema";
import { recordAction } from "../journal/actions";
import { lowerFlag } from "../journal/flags";
import { releaseEarly } from "../ledger/early-limit";
import { liftHolds } from "../ledger/holds";
import { postMovements } from "../ledger/movements";
import { pauseTransfers, readPausedAt, resumeTransfers } from "../ledger/pause";
import { reviewPayee } from "../ledger/payee";
import { openDebt, settlePayoutAgainstRefund } from "../ledger/refunded-payouts";
import {
  changeTransfer,
  FINISHED,
  isOpenAttemptOf,
  NO_TROUBLE,
  withId,
  type TransferRow,
} from "../ledger/rows";
import { RELEASABLE_HOLDS } from "../ledger/views";
import { applyMove } from "../orders/move";
import { reportPaidOut } from "../orders/paid-out";
import { actOnTransfer, type Signature } from "./acting";

/** Gives a transfer a fresh set of tries, starting now. */
export const retryTransfer = (context: Context, target: TransferRow, signature: Signature) =>
  actOnTransfer(
    context,
    target,
    { ...signature, action: "retry_transfer" },
    async ({ tx, now }, transfer, shown) => {
      if (!shown.actions.includes("retry")) throw new Refusal("transfer_not_retryable");
      await tx
        .update(transferAttempts)
        .set({ restsUntil: null })
        .where(isOpenAttemptOf(transfer.id));
      await changeTransfer(tx, transfer.id, {
        ...(!transfer.stalledSince && NO_TROUBLE),
        status: "pending",
        refusals: 0,
        dueAt: now,
      });
    },
  );

/** Sends a payout that waits for the show, or a refund held after a restore. Repeating it changes nothing. */
export const releaseTransfer = (context: Context, target: TransferRow, signature: Signature) =>
  actOnTransfer(
    context,
    target,
    { ...signature, action: `release_${target.kind}` },
    async ({ tx, now }, transfer, shown) => {
      if (!shown.actions.includes("release")) {
        if (transfer.holds.length > 0 || transfer.status === "void")
          throw new Refusal("nothing_to_release");
        return;
      }
      await releaseEarly(tx, withId(transfer.id), now);
      await liftHolds(tx, withId(transfer.id), RELEASABLE_HOLDS, now);
      if (transfer.kind === "payout") return;
      await settlePayoutAgainstRefund(tx, transfer, now);
      await lowerFlag(tx, "found_at_bank", transfer.orderId, now);
    },
  );

/** The payout that the bank shows stands, so the refund that our books called for is dropped. */
export const withdrawRefund = (context: Context, target: TransferRow, signature: Signature) =>
  actOnTransfer(
    context,
    target,
    { ...signature, action: "withdraw_refund" },
    async ({ tx, order, rows, now }, transfer, shown) => {
      if (!shown.actions.includes("withdraw")) throw new Refusal("refund_not_withdrawable");
      await changeTransfer(tx, transfer.id, { ...FINISHED, status: "void" });
      // The payout was dropped if any of it came back. That much is now owed again.
      const payout = rows.findLast(
        ({ kind, paymentId }) => kind === "payout" && paymentId === transfer.paymentId,
      );
      if (payout?.status === "void")
        await changeTransfer(tx, payout.id, { status: "failed", trouble: "came_back" });
      if (transfer.reason === "order_refunded")
        await applyMove(context, tx, order, "payout_stands");
      if (order.eventStatus === "cancelled") await reportPaidOut(tx, order.eventId, now);
      await lowerFlag(tx, "found_at_bank", order.id, now);
      await postMovements(tx, [transfer.paymentId], "refund_withdrawn", now);
    },
  );

/** Makes the seller answer for a loss that the bank caused by taking their order's Pix back. */
export const chargeSeller = (context: Context, payout: TransferRow, signature: Signature) =>
  actOnTransfer(
    context,
    payout,
    { ...signature, action: "charge_seller" },
    async ({ tx, now }, transfer, shown) => {
      if (transfer.debtStatus === "open") return;
      if (shown.chargeableCents === 0) throw new Refusal("nothing_to_charge");
      await openDebt(tx, transfer.id, shown.chargeableCents, now);
      await reviewPayee(tx, transfer.recipientId, now);
    },
  );

const DEBT_ACTIONS = { repaid: "record_repayment", written_off: "write_off_debt" };

/** Either way, the payouts that were held to cover it go out. */
export const settleDebt = (
  context: Context,
  payout: TransferRow,
  signature: Signature,
  outcome: keyof typeof DEBT_ACTIONS,
) =>
  actOnTransfer(
    context,
    payout,
    { ...signature, action: DEBT_ACTIONS[outcome] },
    async ({ tx, now }, transfer) => {
      if (transfer.debtStatus === outcome) return;
      if (transfer.debtStatus !== "open") throw new Refusal("no_open_debt");
      await changeTransfer(tx, transfer.id, { debtStatus: outcome });
      await reviewPayee(tx, transfer.recipientId, now);
      await postMovements(tx, [transfer.paymentId], "debt_repaid", now);
    },
  );

export const setPause = (
  { database, clock }: Context,
  verb: "pause" | "resume",
  signature: Signature,
) =>
  database.transaction(async (tx) => {
    const now = clock.now();
    await (verb === "pause" ? pauseTransfers(tx, now) : resumeTransfers(tx));
    await recordAction(tx, { ...signature, action: `${verb}_transfers`, at: now });
    return { pausedAt: await readPausedAt(tx) };
  });
