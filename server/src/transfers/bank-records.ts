import { TRANSFER_KINDS, type TransferKind } from "@repasse/domain";
import type { TransferTrouble } from "@repasse/domain/operator";
import { eq, getTableColumns, sql } from "drizzle-orm";
import { v7 as newId } from "uuid";
import type { Context } from "../context";
import { only } from "../db/database";
import { builtOnce } from "../db/hot";
import { transferAttempts, transfers } from "../db/schema";
import { raiseFlag } from "../journal/flags";
import { addHold } from "../ledger/holds";
import { postMovements } from "../ledger/movements";
import { settlePayoutAgainstRefund, type PixOfOrder } from "../ledger/refunded-payouts";
import { findLive, findPartlyKept, withId, type Attempt } from "../ledger/rows";
import { moveIfAllowed } from "../orders/move";
import { checkReturns } from "../payments/returns";
import { searchSeries, type BankRecord } from "./bank-ids";
import { withOrderLocked, type LockedWithOrder } from "./locked";
import { recordSent } from "./sent";

// The bank's records outrank ours, which a restore may have turned back.

export const attemptsOf = builtOnce<PixOfOrder, Attempt[]>((db, { orderId, paymentId }) =>
  db
    .select(getTableColumns(transferAttempts))
    .from(transfers)
    .innerJoin(transferAttempts, eq(transferAttempts.transferId, transfers.id))
    .where(sql`${transfers.orderId} = ${orderId} and ${transfers.paymentId} = ${paymentId}`),
);

export interface PixHistory extends PixOfOrder {
  attempts: Attempt[];
  /** Stored by release 0.1.0. */
  isOldOrder: boolean;
}

async function addTransfer(
  { tx, order, now }: LockedWithOrder,
  paymentId: string,
  kind: TransferKind,
  amountCents: number,
) {
  const isPayout = kind === "payout";
  const added = await tx
    .insert(transfers)
    .values({
      id: newId(),
      kind,
      reason: isPayout ? "sale" : "order_refunded",
      route: "key",
      orderId: order.id,
      paymentId,
      recipientId: isPayout ? order.sellerId : order.buyerId,
      amountCents,
      dueAt: now,
      createdAt: now,
    })
    .returning();
  return only(added);
}

async function adopt(
  context: Context,
  locked: LockedWithOrder,
  pix: PixOfOrder,
  { id, kind, record }: BankRecord,
) {
  const { tx, order, rows, now } = locked;
  // An open attempt may be this very record, and its own lookup will find it.
  const isKnown = (attempt: Attempt) =>
    attempt.state === "open" || (attempt.id === id && attempt.state === "done");
  if (record.state !== "done" || (await attemptsOf(tx, pix)).some(isKnown)) return;

  // What came back of a payout may have been sent again, and that is the same payout.
  const partlyKept = kind === "payout" ? findPartlyKept(rows, pix.paymentId) : undefined;
  const owed = findLive(rows, pix.paymentId, kind) ?? partlyKept;
  const { returnedCents, reference } = record;
  const amountCents = record.amountCents ?? owed?.amountCents ?? order.totalCents;
  const transfer = owed ?? (await addTransfer(locked, pix.paymentId, kind, amountCents));
  const outcome = { transferId: transfer.id, state: "done" as const, amountCents, returnedCents };
  await tx
    .insert(transferAttempts)
    .values({ id, route: "key", unansweredAt: now, startedAt: now, ...outcome })
    .onConflictDoUpdate({ target: transferAttempts.id, set: outcome });
  // The operator has already settled the transfer with this very Pix.
  if (reference && transfer.providerRef === reference) return;

  await recordSent(tx, transfer, { amountCents: amountCents - returnedCents, reference }, now);
  await raiseFlag(tx, "found_at_bank", { orderId: order.id, amountCents }, now);
  const refund = findLive(rows, pix.paymentId, "refund");
  if (kind === "payout" && refund && !owed)
    await addHold(tx, withId(refund.id), "found_at_bank", now);
  if (kind === "payout" && (owed || returnedCents > 0))
    await settlePayoutAgainstRefund(tx, pix, now);
  await postMovements(tx, [pix.paymentId], kind, now, reference);
  if (kind === "refund" && !refund) await moveIfAllowed(context, tx, order.id, "forced_return");
}

/** Records each transfer to a key that the bank made from this Pix, and that our books lack. */
export async function findUnrecorded(context: Context, history: PixHistory) {
  const { bank } = context;
  const searches = await Promise.all(
    (bank.sendsPayouts ? TRANSFER_KINDS : []).map(async (kind) => ({
      kind,
      ...(await searchSeries(bank, { ...history, kind }, history.isOldOrder)),
    })),
  );
  const unrecorded = searches.flatMap((search) => search.unrecorded);
  for (const found of unrecorded)
    await withOrderLocked(context, history.orderId, (locked) =>
      adopt(context, locked, history, found),
    );
  return {
    isProcessing: unrecorded.some(({ record }) => record.state === "processing"),
    hasNews: unrecorded.length > 0,
    nextKeyId: (kind: TransferKind) => searches.find((search) => search.kind === kind)?.nextId,
  };
}

/** Brings our books up to all that the bank has done with a Pix, before more is done with it. */
export async function askBank(context: Context, history: PixHistory) {
  // Both must have ended before this does, even if one fails.
  const asked = [findUnrecorded(context, history), checkReturns(context, history)] as const;
  await Promise.allSettled(asked);
  const [sent, returns] = await Promise.all(asked);
  const troubles: (TransferTrouble | false)[] = [
    sent.isProcessing && "bank_processing",
    returns.isUnderWay && "return_under_way",
  ];
  return { ...sent, underWay: troubles.find((trouble) => trouble !== false) };
}
