import { HOUR, keyEnding, shift } from "@repasse/domain";
import { eq } from "drizzle-orm";
import type { Tx } from "../db/database";
import { builtOnce } from "../db/hot";
import { transfers } from "../db/schema";
import { reviewPayee } from "../ledger/payee";
import { changeTransfer, FINISHED, type TransferRow } from "../ledger/rows";
import { notifyOfSending } from "../notices/notify";

export const firstCheckAt = (now: Date) => shift(now, HOUR);

interface Sent {
  amountCents: number;
  reference: string | null;
  pixKey?: string | null;
}

const markPaid = builtOnce<
  Pick<TransferRow, "id" | "sentCents" | "checkAt" | "paidAt" | "providerRef" | "keyEnding">,
  unknown
>((db, { id, sentCents, checkAt, paidAt, providerRef, keyEnding }) =>
  db
    .update(transfers)
    .set({ ...FINISHED, status: "paid", sentCents, checkAt, paidAt, providerRef, keyEnding })
    .where(eq(transfers.id, id)),
);

/** Money has left for this transfer's recipient. The caller posts the movement. */
export async function recordSent(tx: Tx, transfer: TransferRow, sent: Sent, now: Date) {
  const sentCents = transfer.sentCents + sent.amountCents;
  const checkAt = transfer.route === "key" ? firstCheckAt(now) : transfer.checkAt;
  const isWhole = transfer.status !== "paid" && sentCents >= transfer.amountCents;
  if (isWhole) {
    const ending = sent.pixKey ? keyEnding(sent.pixKey) : null;
    await markPaid(tx, {
      id: transfer.id,
      sentCents,
      checkAt,
      paidAt: now,
      providerRef: sent.reference,
      keyEnding: ending,
    });
    await notifyOfSending(tx, { transferId: transfer.id, now });
  } else {
    await changeTransfer(tx, transfer.id, { sentCents, checkAt });
  }
  // Another payout must now cover the debt.
  if (transfer.holds.includes("debt")) await reviewPayee(tx, transfer.recipientId, now);
}
