import { SECOND, shift } from "@repasse/domain";
import { eq, sql } from "drizzle-orm";
import { BankUnavailable, nullIfUnavailable, type Bank, type SendResult } from "../bank/bank";
import type { Context } from "../context";
import { only } from "../db/database";
import { transfers, users } from "../db/schema";
import { checkReturns } from "../payments/returns";
import { CLAIM_DURATION, type Sweep } from "../sweeps/sweep";
import {
  blockedReason,
  canBeSent,
  openAttempt,
  postpone,
  recordResult,
  renewAttempt,
  resumeAttempt,
  type Attempt,
  type TransferRow,
} from "./attempts";

const TRANSFERS_AT_ONCE = 4;
const WITHHELD: SendResult = {
  state: "blocked",
  reason: "not sent again: held, returned or unkeyed",
};

/** Refunds and payouts differ only in these two calls. */
function callsFor(
  bank: Bank,
  { paymentId }: TransferRow,
  { id, route, pixKey, amountCents }: Attempt,
) {
  if (route === "return") {
    const refund = { id, endToEndId: paymentId, amountCents };
    return { send: () => bank.sendRefund(refund), read: () => bank.readRefund(refund) };
  }
  return {
    // The key is erased with its account.
    send: async () => (pixKey ? bank.sendPayout({ id, pixKey, amountCents }) : WITHHELD),
    read: () => bank.readPayout(id),
  };
}

async function sendAndAsk({ send, read }: ReturnType<typeof callsFor>): Promise<SendResult> {
  const answer = await send();
  if (answer.state !== "processing") return answer;
  return (await read().catch(nullIfUnavailable)) ?? answer;
}

async function beginAttempt(context: Context, transfer: TransferRow) {
  const { pixKey } = only(
    await context.database.db
      .select({ pixKey: users.pixKey })
      .from(users)
      .where(eq(users.id, transfer.recipientId)),
  );
  if (canBeSent(context, transfer, pixKey) && (await checkReturns(context, transfer)).isUnderWay) {
    await postpone(context, transfer.id);
    return null;
  }
  return openAttempt(context, transfer);
}

/** An attempt of unknown outcome is looked up, and sent again, with the same id, only if absent. */
async function settleUnknown(
  context: Context,
  transfer: TransferRow,
  attempt: Attempt,
): Promise<SendResult> {
  const calls = callsFor(context.bank, transfer, attempt);
  const known = await calls.read();
  if (known) return known;
  if (attempt.acknowledged) return { state: "processing" };
  const { isUnderWay } = await checkReturns(context, transfer);
  return !isUnderWay && (await renewAttempt(context, attempt)) ? sendAndAsk(calls) : WITHHELD;
}

async function advance(context: Context, transfer: TransferRow) {
  const resumed = await resumeAttempt(context.database.db, transfer.id);
  const attempt = resumed ?? (await beginAttempt(context, transfer));
  if (!attempt) return;
  const result = resumed
    ? await settleUnknown(context, transfer, attempt)
    : await sendAndAsk(callsFor(context.bank, transfer, attempt));
  const reason = blockedReason(result);
  if (reason) context.log.warn({ transferId: transfer.id, reason }, "transfer blocked");
  await recordResult(context, attempt, result);
}

export const sendTransfers: Sweep<TransferRow> = {
  name: "transfers",
  pause: SECOND,
  concurrency: TRANSFERS_AT_ONCE,

  claim({ database, clock }) {
    const now = clock.now();
    return database.db
      .update(transfers)
      .set({ dueAt: shift(now, CLAIM_DURATION) })
      .where(
        sql`id = any (array(
          select id from transfers where due_at <= ${now} and status = 'pending' order by due_at
          limit ${sql.raw(String(2 * TRANSFERS_AT_ONCE))} for no key update skip locked))`,
      )
      .returning();
  },

  async handle(context, transfer) {
    try {
      await advance(context, transfer);
    } catch (error) {
      if (!(error instanceof BankUnavailable)) throw error;
      context.log.warn({ err: error, transferId: transfer.id }, "transfer postponed");
      await postpone(context, transfer.id);
    }
  },
};
