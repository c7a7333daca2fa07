import { and, eq, lt, sql } from "drizzle-orm";
import type { Context } from "../context";
import { transferAttempts } from "../db/schema";
import { raiseFlag } from "../journal/flags";
import { addHold } from "../ledger/holds";
import { postMovements } from "../ledger/movements";
import { reviewPayee } from "../ledger/payee";
import { settlePayoutAgainstRefund } from "../ledger/refunded-payouts";
import { changeTransfer, NO_TROUBLE, withId, type Attempt, type TransferRow } from "../ledger/rows";
import { notifyTransfers } from "../notices/notify";
import { moveIfAllowed } from "../orders/move";
import { reportPaidOut } from "../orders/paid-out";
import { rowOf, type LockedWithOrder } from "./locked";

/** A payout that is unsent again gets the holds, or the refund, that it had escaped by going. */
async function catchUpWithOrder(
  context: Context,
  { tx, order, now }: LockedWithOrder,
  payout: TransferRow,
) {
  const pixWasReturned = sql`exists (
    select from payments p where p.end_to_end_id = t.payment_id and p.returned_cents > 0)`;
  if (order.eventStatus === "cancelled") {
    await moveIfAllowed(context, tx, order.id, "event_cancelled");
    await reportPaidOut(tx, order.eventId, now);
  }
  await addHold(tx, sql`${withId(payout.id)} and ${pixWasReturned}`, "forced_return", now);
  if (order.status === "disputed") await addHold(tx, withId(payout.id), "claim", now);
}

function debtAfter(
  { debtStatus, debtCents }: TransferRow,
  backCents: number,
): Partial<TransferRow> {
  if (debtStatus !== "open") return {};
  return backCents >= debtCents ? { debtStatus: "cleared" } : { debtCents: debtCents - backCents };
}

/**
 * The recipient's bank has sent back some or all of an attempt. It is owed again, but the same key
 * would return it again, so it waits for a new key or for the operator.
 */
export async function recordCameBack(
  context: Context,
  locked: LockedWithOrder,
  attempt: Attempt,
  returnedCents: number,
) {
  const { tx, now } = locked;
  const transfer = rowOf(locked, attempt.transferId);
  const before = transferAttempts.returnedCents;
  const isNews = and(eq(transferAttempts.id, attempt.id), lt(before, returnedCents));
  const [known] = await tx.select({ cents: before }).from(transferAttempts).where(isNews);
  if (!known) return;
  await tx.update(transferAttempts).set({ returnedCents }).where(isNews);

  const backCents = returnedCents - known.cents;
  const sentCents = transfer.sentCents - backCents;
  const isOwedAgain = transfer.status === "paid" && sentCents < transfer.amountCents;
  await changeTransfer(tx, transfer.id, {
    sentCents,
    ...debtAfter(transfer, backCents),
    ...(isOwedAgain && {
      ...NO_TROUBLE,
      status: "failed",
      trouble: "came_back",
      takenAt: null,
      paidAt: null,
      providerRef: null,
      keyEnding: null,
    }),
  });
  await raiseFlag(tx, "payout_returned", transfer.orderId, now);
  await settlePayoutAgainstRefund(tx, transfer, now);
  await postMovements(tx, [transfer.paymentId], "payout_returned", now);
  if (transfer.kind === "payout") await catchUpWithOrder(context, locked, transfer);
  await reviewPayee(tx, transfer.recipientId, now);
  if (isOwedAgain) {
    const stillOwed = sql`select id from transfers where id = ${transfer.id} and status = 'failed'`;
    await notifyTransfers(tx, "came_back", stillOwed, now);
  }
}
