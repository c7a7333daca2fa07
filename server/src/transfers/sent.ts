import { HOUR, keyEnding, shift } from "@repasse/domain";
import type { Tx } from "../db/database";
import { reviewPayee } from "../ledger/payee";
import { changeTransfer, FINISHED, type TransferRow } from "../ledger/rows";
import { notifyOfSending } from "../notices/notify";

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
  if (isWhole) await notifyOfSending(tx, { transferId: transfer.id, now });
  // Another payout must now cover the debt.
  if (transfer.holds.includes("debt")) await reviewPayee(tx, transfer.recipientId, now);
}
