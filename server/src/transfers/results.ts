import { hasPassed, HOUR, nextTryAt, shift } from "@repasse/domain";
import { and, eq } from "drizzle-orm";
import type { SendResult } from "../bank/bank";
import type { Context } from "../context";
import { builtOnce } from "../db/hot";
import { transferAttempts } from "../db/schema";
import { postMovements } from "../ledger/movements";
import { readOpenDebtCents, reviewPayee } from "../ledger/payee";
import { settlePayoutAgainstRefund } from "../ledger/refunded-payouts";
import { trimRefund } from "../ledger/returns";
import {
  changeTransfer,
  findOpenAttempt,
  isOpenAttemptOf,
  NO_TROUBLE,
  type Attempt,
  type TransferRow,
} from "../ledger/rows";
import { notifyTransfers } from "../notices/notify";
import { isStillOurs, postpone, PROCESSING_PAUSE } from "./attempts";
import { withTransferLocked, withUsualStepLocked, type Locked } from "./locked";
import { firstCheckAt, recordSent } from "./sent";

/** How long a request that got no answer is assumed to be able to reach the bank still. */
export const IN_FLIGHT_LIMIT = HOUR;

export const mayYetLand = (attempt: Attempt, now: Date) =>
  !hasPassed(shift(attempt.unansweredAt, IN_FLIGHT_LIMIT), now);

export type Outcome = Exclude<SendResult, { state: "processing" }>;
type Setback = Exclude<Outcome, { state: "done" }>;

const closeAttempt = builtOnce<Pick<Attempt, "id" | "transferId">, Attempt[]>(
  (db, { id, transferId }) =>
    db
      .update(transferAttempts)
      .set({ state: "done" })
      .where(and(isOpenAttemptOf(transferId), eq(transferAttempts.id, id)))
      .returning(),
);

async function recordDone(
  { tx, rows, now }: Locked,
  transfer: TransferRow,
  attempt: Attempt,
  { reference, returnedCents }: Extract<Outcome, { state: "done" }>,
) {
  const [closed] = await closeAttempt(tx, { id: attempt.id, transferId: transfer.id });
  if (!closed) return;
  await recordSent(tx, transfer, { ...closed, reference }, now);
  if (returnedCents > 0) await changeTransfer(tx, transfer.id, { checkAt: now });
  if (rows.length > 1) await settlePayoutAgainstRefund(tx, transfer, now);
  await postMovements(tx, [transfer.paymentId], transfer.kind, now, reference);
}

/** For a transfer that is no longer under way, and was not paid. What waited for that goes on. */
export async function afterUnpaidEnd({ tx, now }: Locked, transfer: TransferRow) {
  if (transfer.kind === "refund") {
    await trimRefund(tx, transfer.paymentId, now);
  } else {
    await settlePayoutAgainstRefund(tx, transfer, now);
    if ((await readOpenDebtCents(tx, transfer.recipientId)) > 0)
      await reviewPayee(tx, transfer.recipientId, now);
  }
  const kind = transfer.kind === "refund" ? "bank_return" : "payout_dropped";
  await postMovements(tx, [transfer.paymentId], kind, now);
}

/** A refund that the bank won't make goes to the buyer's own key, with a fresh set of tries. */
async function useTry({ tx, now }: Locked, transfer: TransferRow, setback: Setback) {
  const refusals = transfer.refusals + 1;
  const dueAt = nextTryAt(refusals, now);
  if (transfer.route === "return" && (setback.state === "refused" || !dueAt)) {
    await changeTransfer(tx, transfer.id, { ...NO_TROUBLE, route: "key", refusals: 0, dueAt: now });
    return reviewPayee(tx, transfer.recipientId, now);
  }
  const failure = setback.state === "failed" ? setback : null;
  await changeTransfer(tx, transfer.id, {
    refusals,
    dueAt,
    status: dueAt ? "pending" : "failed",
    stalledSince: null,
    trouble: failure?.blame === "unknown" ? "unexplained" : "refused",
    troubleDetail: failure?.reason ?? null,
  });
  const isNews = refusals === 1 || !dueAt;
  if (isNews && transfer.route === "key" && !transfer.holds.includes("order_refunded"))
    await notifyTransfers(tx, dueAt ? "refused" : "failed", [transfer.id], now);
}

/** Some banks say why a payout failed only in a callback. Null while that may still come. */
async function explained({ tx, now }: Locked, attempt: Attempt, setback: Setback) {
  if (setback.state !== "failed" || setback.blame !== "unknown" || attempt.route !== "key")
    return setback;
  const { blame, failureReason } = (await findOpenAttempt(tx, attempt.transferId)) ?? attempt;
  if (blame && failureReason) return { ...setback, blame, reason: failureReason };
  return hasPassed(shift(attempt.startedAt, PROCESSING_PAUSE), now) ? setback : null;
}

async function recordSetback(
  locked: Locked,
  transfer: TransferRow,
  attempt: Attempt,
  told: Setback,
) {
  const { tx, now } = locked;
  const setback = await explained(locked, attempt, told);
  const failure = setback?.state === "failed" ? setback : null;
  // If another worker has taken it over, that one's request may yet go through.
  const [ours] = await tx
    .update(transferAttempts)
    .set(
      setback
        ? { state: "failed", isSpent: failure !== null, blame: failure?.blame }
        : { acknowledged: true },
    )
    .where(isStillOurs(attempt))
    .returning();
  if (!ours) return;
  if (!setback) return postpone(tx, transfer.id, now, "bank_processing");

  if (setback.state === "exceeds") {
    const toOperator = { status: "failed", trouble: "already_returned", dueAt: null } as const;
    await changeTransfer(tx, transfer.id, { ...NO_TROUBLE, ...toOperator });
  } else if (
    setback.state === "blocked" ||
    (setback.state === "failed" && setback.blame === "operator")
  ) {
    await postpone(tx, transfer.id, now, "bank_blocked", setback.reason);
  } else {
    await useTry(locked, transfer, setback);
  }
  // A request that was never answered is looked for again, in case it did arrive after all.
  if (!failure && attempt.startedAt < shift(now, -IN_FLIGHT_LIMIT))
    await changeTransfer(tx, transfer.id, { checkAt: firstCheckAt(now) });
  await afterUnpaidEnd(locked, transfer);
}

export const recordOutcome = (
  context: Context,
  claimed: TransferRow,
  attempt: Attempt,
  outcome: Outcome,
) =>
  outcome.state === "done"
    ? withUsualStepLocked(context, claimed, (locked, transfer) =>
        recordDone(locked, transfer, attempt, outcome),
      )
    : withTransferLocked(context, claimed, (locked, transfer) =>
        recordSetback(locked, transfer, attempt, outcome),
      );
