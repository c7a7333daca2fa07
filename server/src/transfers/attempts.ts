import { hasPassed, MINUTE, SECOND, shift, type TransferState } from "@repasse/domain";
import type { TransferTrouble } from "@repasse/domain/operator";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { only, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { builtOnce } from "../db/hot";
import { transferAttempts, transfers } from "../db/schema";
import { postMovements } from "../ledger/movements";
import { transfersArePaused } from "../ledger/pause";
import { trimRefund } from "../ledger/returns";
import {
  changeTransfer,
  isOpenAttemptOf,
  NO_TROUBLE,
  type Attempt,
  type TransferRow,
} from "../ledger/rows";
import { obstacle } from "../ledger/state";
import { notifyTransfers } from "../notices/notify";
import { withTransferLocked, withUsualStepLocked } from "./locked";

const OUTAGE_PAUSE = 5 * MINUTE;
export const PROCESSING_PAUSE = 30 * SECOND;

interface Readiness {
  obstacle: TransferState | null;
  isPaused: boolean;
  /** A refund of which some has already gone back by other means. */
  isOvertaken: boolean;
  isOldOrder: boolean;
  pixSettledAt: string;
  pixKey: string | null;
}

const readFacts = batched<{ id: string }, Readiness>({
  params: { id: "uuid" },
  maxBatchSize: 100,
  statement: sql`
    select ${obstacle} as obstacle, ${transfersArePaused} as "isPaused",
      t.kind = 'refund' and t.amount_cents > p.amount_cents - p.returned_cents as "isOvertaken",
      o.delivery is null as "isOldOrder", ${iso("p.settled_at")} as "pixSettledAt",
      u.pix_key as "pixKey"
    from transfers t join payments p on p.end_to_end_id = t.payment_id
    join orders o on o.id = t.order_id join users u on u.id = t.recipient_id
    where t.id = params."id"`,
});

export async function readReadiness({ bank }: Context, db: Db, transfer: TransferRow) {
  const facts = only(await readFacts(db, { id: transfer.id }));
  const mustWait = facts.obstacle !== null || (transfer.route === "key" && !bank.sendsPayouts);
  return { ...facts, mustWait };
}

const nextWorker = sql`${transferAttempts.workerNumber} + 1`;

/** An id that the bank refused without keeping it is used again. */
const insertAttempt = builtOnce<
  Pick<Attempt, "id" | "transferId" | "route" | "pixKey" | "amountCents" | "startedAt">,
  Attempt[]
>((db, { id, route, transferId, pixKey, amountCents, startedAt }) => {
  const intent = {
    transferId,
    state: "open" as const,
    pixKey,
    amountCents,
    acknowledged: false,
    blame: null,
    failureReason: null,
    restsUntil: null,
    unansweredAt: startedAt,
    startedAt,
  };
  return db
    .insert(transferAttempts)
    .values({ id, route, ...intent })
    .onConflictDoUpdate({
      target: transferAttempts.id,
      set: { ...intent, workerNumber: nextWorker },
      setWhere: sql`${transferAttempts.state} = 'failed' and not ${transferAttempts.isSpent}`,
    })
    .returning();
});

/**
 * Commits the intent to send under this id. Null if the transfer must wait, which takes it off the
 * queue, or is no longer this worker's.
 */
export const openAttempt = (context: Context, claimed: TransferRow, id: string | undefined) =>
  withUsualStepLocked(context, claimed, async ({ tx, now }, transfer): Promise<Attempt | null> => {
    if (transfer.status !== "pending" || transfer.dueAt?.getTime() !== claimed.dueAt?.getTime())
      return null;
    const ready = await readReadiness(context, tx, transfer);
    if (ready.mustWait) {
      await changeTransfer(tx, transfer.id, {
        ...(transfer.stalledSince && NO_TROUBLE),
        dueAt: null,
      });
      if (ready.obstacle === "needs_key")
        await notifyTransfers(tx, "waits_for_key", [transfer.id], now);
      return null;
    }
    if (!id || ready.isPaused || ready.isOvertaken) {
      await changeTransfer(tx, transfer.id, { dueAt: now });
      if (!ready.isOvertaken) return null;
      await trimRefund(tx, transfer.paymentId, now);
      await postMovements(tx, [transfer.paymentId], "bank_return", now);
      return null;
    }

    const [attempt] = await insertAttempt(tx, {
      id,
      transferId: transfer.id,
      route: transfer.route,
      pixKey: transfer.route === "key" ? ready.pixKey : null,
      amountCents: transfer.amountCents - transfer.sentCents,
      startedAt: now,
    });
    return attempt ?? null;
  });

/** Takes over an attempt whose outcome nobody has yet learnt. */
export async function resumeAttempt(db: Db, transferId: string): Promise<Attempt | undefined> {
  const taken = db.update(transferAttempts).set({ workerNumber: nextWorker });
  return (await taken.where(isOpenAttemptOf(transferId)).returning())[0];
}

/** The attempt, while it is open and no other worker has taken it over. */
export const isStillOurs = (attempt: Attempt) =>
  and(
    isOpenAttemptOf(attempt.transferId),
    eq(transferAttempts.id, attempt.id),
    eq(transferAttempts.workerNumber, attempt.workerNumber),
  );

export const markUnanswered = (db: Db, attempt: Attempt, unansweredAt: Date) =>
  db.update(transferAttempts).set({ unansweredAt }).where(isStillOurs(attempt)).returning();

/** Commits the intent to send an attempt again. False if it should not go out now. */
export const renewAttempt = (context: Context, claimed: TransferRow, attempt: Attempt) =>
  withTransferLocked(context, claimed, async ({ tx, now }, transfer) => {
    const { mustWait, isPaused, isOvertaken } = await readReadiness(context, tx, transfer);
    const isResting = attempt.restsUntil && !hasPassed(attempt.restsUntil, now);
    if (mustWait || isPaused || isOvertaken || isResting) return false;
    return (await markUnanswered(tx, attempt, now)).length > 0;
  });

/** No try is used: the trouble is the bank's or the operator's, not the recipient's. */
export async function postpone(
  db: Db,
  transferId: string,
  now: Date,
  trouble: TransferTrouble,
  troubleDetail: string | null = null,
) {
  await db
    .update(transfers)
    .set({
      dueAt: shift(now, trouble === "bank_processing" ? PROCESSING_PAUSE : OUTAGE_PAUSE),
      stalledSince: sql`coalesce(${transfers.stalledSince}, ${now})`,
      trouble,
      troubleDetail,
    })
    .where(sql`id = ${transferId} and status = 'pending' and taken_at is null`);
}
