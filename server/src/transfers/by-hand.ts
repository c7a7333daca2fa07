import { DAY, hasPassed, invalid, Refusal, shift } from "@repasse/domain";
import { nullIfUnavailable } from "../bank/bank";
import type { Context } from "../context";
import { violatedUniqueIndex } from "../db/errors";
import { transferAttempts } from "../db/schema";
import { lowerFlag } from "../journal/flags";
import { postMovements } from "../ledger/movements";
import { reviewPayee } from "../ledger/payee";
import { settlePayoutAgainstRefund } from "../ledger/refunded-payouts";
import { trimRefund } from "../ledger/returns";
import {
  changeTransfer,
  findOpenAttempt,
  FINISHED,
  isOpenAttemptOf,
  isStillOwed,
  type Attempt,
  type TransferRow,
} from "../ledger/rows";
import { checkReturns } from "../payments/returns";
import { actOnTransfer, type Signature } from "./acting";
import { readReadiness } from "./attempts";
import { callsFor } from "./bank-calls";
import { askBank, attemptsOf } from "./bank-records";
import { afterUnpaidEnd, IN_FLIGHT_LIMIT, mayYetLand, recordOutcome } from "./results";
import { firstCheckAt, recordSent } from "./sent";

/** A Pix takes seconds. One that the bank has called "processing" for this long is stuck. */
const PROCESSING_LIMIT = DAY;

/** Learns what became of an open attempt. Says whether the bank is still working on it. */
async function lookUp(context: Context, transfer: TransferRow, attempt: Attempt) {
  const { database, clock } = context;
  const record = await callsFor(context.bank, transfer, attempt).read().catch(nullIfUnavailable);
  const now = clock.now();
  if (record?.state === "processing")
    return !hasPassed(shift(attempt.startedAt, PROCESSING_LIMIT), now);
  if (record) {
    await recordOutcome(context, transfer, attempt, record);
  } else if (hasPassed(shift(attempt.startedAt, IN_FLIGHT_LIMIT), now)) {
    // Each repeat that gets no answer would put off the taking by another hour.
    const restsUntil = shift(now, DAY);
    await database.db
      .update(transferAttempts)
      .set({ restsUntil })
      .where(isOpenAttemptOf(transfer.id));
  }
  return false;
}

/** A bank that is out of reach stops nothing, since that is one reason to work by hand. */
async function isMovingAtBank(context: Context, transfer: TransferRow) {
  const { db } = context.database;
  const open = await findOpenAttempt(db, transfer.id);
  if (open && (await lookUp(context, transfer, open))) return true;
  const { isOldOrder } = await readReadiness(context, db, transfer);
  const history = { ...transfer, attempts: await attemptsOf(db, transfer), isOldOrder };
  return (await askBank(context, history).catch(nullIfUnavailable))?.underWay !== undefined;
}

/**
 * Stops the automatic tries. Only one operator can take it, so that only one pays it. A stuck
 * attempt is closed, and its id is used again if the transfer is handed back.
 */
export async function takeTransfer(context: Context, target: TransferRow, signature: Signature) {
  const isMoving = await isMovingAtBank(context, target);
  const record = { ...signature, action: "take_transfer" };
  return actOnTransfer(context, target, record, async ({ tx, now }, transfer) => {
    const open = await findOpenAttempt(tx, transfer.id);
    const isBusy = open ? mayYetLand(open, now) : transfer.holds.length > 0;
    if (!isStillOwed(transfer) || transfer.takenAt || isBusy || isMoving)
      throw new Refusal("transfer_not_free");
    await tx.update(transferAttempts).set({ state: "failed" }).where(isOpenAttemptOf(transfer.id));
    await trimRefund(tx, transfer.paymentId, now);
    await changeTransfer(tx, transfer.id, {
      takenAt: now,
      dueAt: null,
      stalledSince: null,
      ...(open && { checkAt: firstCheckAt(now) }),
    });
    if (transfer.holds.includes("debt")) await reviewPayee(tx, transfer.recipientId, now);
    await postMovements(tx, [transfer.paymentId], "bank_return", now);
  });
}

function checkTaken(transfer: TransferRow) {
  if (!isStillOwed(transfer)) throw new Refusal("transfer_not_free");
  if (!transfer.takenAt) throw new Refusal("transfer_not_taken");
}

/** For a transfer that was taken, and that the statement shows was not paid after all. */
export const handBackTransfer = (context: Context, target: TransferRow, signature: Signature) =>
  actOnTransfer(
    context,
    target,
    { ...signature, action: "hand_back_transfer" },
    async (locked, transfer) => {
      checkTaken(transfer);
      const dueAt = transfer.status === "pending" ? locked.now : null;
      await changeTransfer(locked.tx, transfer.id, { takenAt: null, dueAt });
      await afterUnpaidEnd(locked, transfer);
    },
  );

const badReference = (message: string) =>
  invalid({ endToEndId: "invalid" }, { endToEndId: message });

/**
 * Records a payment that the statement shows. An id that starts with D is a return of the Pix
 * itself, which is on the books as such, so the refund shrinks by it in place of being paid.
 */
export async function settleTransfer(
  context: Context,
  target: TransferRow,
  signature: Signature,
  endToEndId: string,
) {
  const isReturn = endToEndId.startsWith("D");
  const returns = isReturn ? await checkReturns(context, target).catch(nullIfUnavailable) : null;
  const record = { ...signature, action: "settle_transfer" };

  return actOnTransfer(context, target, record, async ({ tx, now }, transfer, { pixKey }) => {
    if (transfer.providerRef === endToEndId) return;
    checkTaken(transfer);
    const amountCents = transfer.amountCents - transfer.sentCents;
    if (isReturn) {
      const returned = returns?.done.find(({ reference }) => reference === endToEndId);
      if (transfer.kind !== "refund" || returned?.amountCents !== amountCents)
        throw badReference("The bank shows no finished return with this id and this amount.");
      await changeTransfer(tx, transfer.id, {
        ...FINISHED,
        status: "paid",
        paidAt: now,
        providerRef: endToEndId,
        amountCents: transfer.sentCents,
      });
      for (const kind of ["forced_return", "partial_return", "found_at_bank"] as const)
        await lowerFlag(tx, kind, transfer.orderId, now);
    } else {
      await recordSent(tx, transfer, { amountCents, reference: endToEndId, pixKey }, now);
    }
    await settlePayoutAgainstRefund(tx, transfer, now);
    await postMovements(tx, [transfer.paymentId], transfer.kind, now, endToEndId);
  }).catch((error: unknown) => {
    throw violatedUniqueIndex(error)
      ? badReference("Another transfer was settled with this id.")
      : error;
  });
}
