import { HOUR, keyEnding, shift } from "@repasse/domain";
import { and, eq, lt, sql } from "drizzle-orm";
import type { Tx } from "../db/database";
import { transferAttempts } from "../db/schema";
import { raiseFlag } from "../journal/flags";
import { addHold } from "../ledger/holds";
import { postMovements } from "../ledger/movements";
import { reviewPayee } from "../ledger/payee";
import { settlePayoutAgainstRefund } from "../ledger/refunded-payouts";
import {
  changeTransfer,
  FINISHED,
  NO_TROUBLE,
  withId,
  type Attempt,
  type TransferRow,
} from "../ledger/rows";
import { notifyTransfers } from "../notices/notify";
import type { Locked } from "./locked";

export const firstCheckAt = (now: Date) => shift(now, HOUR);

interface Sent {
  amountCents: number;
  reference: string | null;
  pixKey?: string | null;
}

/** Money has left for this transfer's recipient. The caller posts the movement. */
export async function recordSent(tx: Tx, transfer: TransferRow, sent: Sent, now: Date) {
  const sentCents = transfer.sentCents + sent.amountCents;
  const checkAt = transfer.route === "key" ? firstCheckAt(now) : transfer.checkAt;
  const isWhole = transfer.status !== "paid" && sentCents >= transfer.amountCents;
  await changeTransfer(tx, transfer.id, {
    sentCents,
    checkAt,
    ...(isWhole && {
      ...FINISHED,
      status: "paid",
      paidAt: now,
      providerRef: sent.reference,
      keyEnding: sent.pixKey ? keyEnding(sent.pixKey) : null,
    }),
  });
  if (isWhole) await notifyTransfers(tx, "sent", [transfer.id], now);
  // Another payout must now cover the debt.
  if (transfer.holds.includes("debt")) await reviewPayee(tx, transfer.recipientId, now);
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
  { tx, now }: Locked,
  transfer: TransferRow,
  attempt: Attempt,
  returnedCents: number,
) {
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

  const pixWasReturned = sql`t.kind = 'payout' and exists (
    select from payments p where p.end_to_end_id = t.payment_id and p.returned_cents > 0)`;
  await addHold(tx, sql`${withId(transfer.id)} and ${pixWasReturned}`, "forced_return", now);
  const isClaimed = sql`t.kind = 'payout' and exists (
    select from orders o where o.id = t.order_id and o.status = 'disputed')`;
  await addHold(tx, sql`${withId(transfer.id)} and ${isClaimed}`, "claim", now);
  await reviewPayee(tx, transfer.recipientId, now);
  if (isOwedAgain) {
    const stillOwed = sql`select id from transfers where id = ${transfer.id} and status = 'failed'`;
    await notifyTransfers(tx, "came_back", stillOwed, now);
  }
  await postMovements(tx, [transfer.paymentId], "payout_returned", now);
}
