import { hash } from "node:crypto";
import { hasPassed, HOUR, MINUTE, nextTryAt, SECOND, shift } from "@repasse/domain";
import { and, eq, sql } from "drizzle-orm";
import type { SendResult } from "../bank/bank";
import type { Context } from "../context";
import { only, type Db, type Tx } from "../db/database";
import { payments, transferAttempts, transfers, users } from "../db/schema";
import { trimRefund } from "../ledger/owed";

export type TransferRow = typeof transfers.$inferSelect;
export type Attempt = typeof transferAttempts.$inferSelect;

const OUTAGE_PAUSE = 5 * MINUTE;
const PROCESSING_PAUSE = 30 * SECOND;
/** How long a request that got no answer is assumed to be able to reach the bank still. */
const IN_FLIGHT_LIMIT = HOUR;

export const lockTransfer = async (tx: Tx, id: string): Promise<TransferRow | undefined> =>
  (await tx.select().from(transfers).where(eq(transfers.id, id)).for("no key update"))[0];

export const changeTransfer = (db: Db, id: string, changes: Partial<TransferRow>) =>
  db.update(transfers).set(changes).where(eq(transfers.id, id));

export const isOpenAttemptOf = (transferId: string) =>
  and(eq(transferAttempts.transferId, transferId), eq(transferAttempts.state, "open"));

/** Whether it can go out now, or must wait for a key or for the operator. */
export const canBeSent = ({ bank }: Context, transfer: TransferRow, pixKey: string | null) =>
  !transfer.heldAt &&
  !transfer.takenAt &&
  (transfer.route === "return" || (bank.sendsPayouts && pixKey !== null));

/** Not random, so that the bank knows a repeat made by a database restored from a backup. */
async function nextAttemptId(tx: Tx, { id, paymentId, kind, route }: TransferRow) {
  const earlier = await tx.$count(transferAttempts, eq(transferAttempts.transferId, id));
  return hash("sha256", [paymentId, kind, route, earlier].join(" ")).slice(0, 32);
}

/** Commits the intent to send. Null if the transfer must wait, or is no longer this worker's. */
export function openAttempt(context: Context, claimed: TransferRow): Promise<Attempt | null> {
  const now = context.clock.now();
  return context.database.transaction(async (tx) => {
    // The lock keeps the key from being copied out of an account that is being deleted.
    const { pixKey } = only(
      await tx
        .select({ pixKey: users.pixKey })
        .from(users)
        .where(eq(users.id, claimed.recipientId))
        .for("share"),
    );
    let transfer = await lockTransfer(tx, claimed.id);
    if (transfer && (await isOvertaken(tx, transfer))) {
      await trimRefund(tx, transfer.paymentId);
      transfer = await lockTransfer(tx, claimed.id);
    }
    if (transfer?.status !== "pending" || transfer.dueAt?.getTime() !== claimed.dueAt?.getTime())
      return null;
    if (!canBeSent(context, transfer, pixKey)) {
      await changeTransfer(tx, transfer.id, { dueAt: null, stalledSince: null });
      return null;
    }
    const [attempt] = await tx
      .insert(transferAttempts)
      .values({
        id: await nextAttemptId(tx, transfer),
        transferId: transfer.id,
        route: transfer.route,
        pixKey: transfer.route === "key" ? pixKey : null,
        amountCents: transfer.amountCents,
        unansweredAt: now,
        startedAt: now,
      })
      .onConflictDoNothing()
      .returning();
    return attempt ?? null;
  });
}

/** A refund of which some, or all, has already gone back by other means. */
async function isOvertaken(db: Db, { kind, paymentId, amountCents }: TransferRow) {
  if (kind !== "refund") return false;
  const pix = only(await db.select().from(payments).where(eq(payments.endToEndId, paymentId)));
  return amountCents === 0 || amountCents > pix.amountCents - pix.returnedCents;
}

/** Takes over an attempt whose outcome nobody has yet learnt. */
export async function resumeAttempt(db: Db, transferId: string): Promise<Attempt | undefined> {
  const workerNumber = sql`${transferAttempts.workerNumber} + 1`;
  return (
    await db
      .update(transferAttempts)
      .set({ workerNumber })
      .where(isOpenAttemptOf(transferId))
      .returning()
  )[0];
}

const markUnanswered = (db: Db, attempt: Attempt, unansweredAt: Date) =>
  db
    .update(transferAttempts)
    .set({ unansweredAt })
    .where(
      and(
        eq(transferAttempts.id, attempt.id),
        eq(transferAttempts.workerNumber, attempt.workerNumber),
      ),
    )
    .returning();

/** Commits the intent to send an attempt again. False if it should no longer go out. */
export function renewAttempt({ database, clock }: Context, attempt: Attempt): Promise<boolean> {
  return database.transaction(async (tx) => {
    const transfer = await lockTransfer(tx, attempt.transferId);
    if (!transfer || transfer.heldAt || (await isOvertaken(tx, transfer))) return false;
    return (await markUnanswered(tx, attempt, clock.now())).length > 0;
  });
}

/** No try is used: the trouble is the bank's or the operator's, not the recipient's. */
export async function postpone(
  { database, clock }: Context,
  transferId: string,
  pause = OUTAGE_PAUSE,
) {
  const now = clock.now();
  await database.db
    .update(transfers)
    .set({
      dueAt: shift(now, pause),
      stalledSince: sql`coalesce(${transfers.stalledSince}, ${now})`,
    })
    .where(and(eq(transfers.id, transferId), eq(transfers.status, "pending")));
}

/** A refund that the bank won't make goes to the buyer's own key, with a fresh set of tries. */
function afterRefusal(transfer: TransferRow, isFinal: boolean, now: Date): Partial<TransferRow> {
  const refusals = transfer.refusals + 1;
  const dueAt = nextTryAt(refusals, now);
  if (transfer.route === "return" && (isFinal || !dueAt))
    return { route: "key", refusals: 0, dueAt: now };
  return { refusals, dueAt, status: dueAt ? "pending" : "failed" };
}

export function blockedReason(result: SendResult): string | undefined {
  if (result.state === "blocked") return result.reason;
  return result.state === "failed" ? result.blockedBy : undefined;
}

export async function recordResult(context: Context, attempt: Attempt, result: SendResult) {
  if (result.state === "processing") {
    await context.database.db
      .update(transferAttempts)
      .set({ acknowledged: true })
      .where(eq(transferAttempts.id, attempt.id));
    return postpone(context, attempt.transferId, PROCESSING_PAUSE);
  }
  // Being turned down speaks for that request alone. An earlier one with this id may yet land.
  const isTurnedDown = result.state === "refused" || result.state === "blocked";
  const mayYetLand =
    attempt.workerNumber > 1 &&
    !hasPassed(shift(attempt.unansweredAt, IN_FLIGHT_LIMIT), context.clock.now());
  if (isTurnedDown && mayYetLand) {
    await markUnanswered(context.database.db, attempt, attempt.unansweredAt);
    return postpone(context, attempt.transferId);
  }

  const isOperatorsFault = blockedReason(result) !== undefined;
  await context.database.transaction(async (tx) => {
    const transfer = await lockTransfer(tx, attempt.transferId);
    const isDone = result.state === "done";
    const [closed] = await tx
      .update(transferAttempts)
      .set({ state: isDone ? "done" : "failed" })
      .where(
        and(
          eq(transferAttempts.id, attempt.id),
          eq(transferAttempts.state, "open"),
          // If another worker has taken it over, that one's request may yet go through.
          isDone ? undefined : eq(transferAttempts.workerNumber, attempt.workerNumber),
        ),
      )
      .returning();
    if (!transfer || !closed || isOperatorsFault) return;
    const changes: Partial<TransferRow> = isDone
      ? { status: "paid", providerRef: result.reference, dueAt: null, heldAt: null }
      : afterRefusal(transfer, result.state === "refused", context.clock.now());
    await changeTransfer(tx, transfer.id, { ...changes, stalledSince: null });
  });
  if (isOperatorsFault) await postpone(context, attempt.transferId);
}
