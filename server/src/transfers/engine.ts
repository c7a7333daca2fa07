import { SECOND, shift } from "@repasse/domain";
import { eq, sql } from "drizzle-orm";
import { BankUnavailable, type Bank, type SendResult } from "../bank/bank";
import type { Context } from "../context";
import { only, query } from "../db/database";
import { transfers, users } from "../db/schema";
import { recordReturns } from "../payments/returns";
import { CLAIM_DURATION, type Sweep } from "../sweeps/sweep";
import {
  blockedReason,
  canBeSent,
  openAttempt,
  postpone,
  recordResult,
  resumeAttempt,
  type Attempt,
  type TransferRow,
} from "./attempts";

const TRANSFERS_AT_ONCE = 4;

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
    // The key is erased with its account. The bank has no such attempt, so it ends unsent.
    send: async (): Promise<SendResult> =>
      pixKey ? bank.sendPayout({ id, pixKey, amountCents }) : { state: "failed" },
    read: () => bank.readPayout(id),
  };
}

/** Reads the Pix afresh before passing its money on, in case the bank has taken it back. */
async function beginAttempt(context: Context, transfer: TransferRow, pixKey: string | null) {
  const pix =
    canBeSent(context, transfer, pixKey) && (await context.bank.readPix(transfer.paymentId));
  if (pix && (await recordReturns(context, transfer.orderId, pix)).isReturnUnderWay) {
    await postpone(context, transfer.id);
    return null;
  }
  return openAttempt(context, transfer);
}

async function advance(context: Context, transferId: string) {
  const { db } = context.database;
  const { transfer, pixKey } = only(
    await db
      .select({ transfer: transfers, pixKey: users.pixKey })
      .from(transfers)
      .innerJoin(users, eq(users.id, transfers.recipientId))
      .where(eq(transfers.id, transferId)),
  );
  const resumed = await resumeAttempt(db, transferId);
  const attempt = resumed ?? (await beginAttempt(context, transfer, pixKey));
  if (!attempt) return;

  // An attempt of unknown outcome is looked up, and sent again, with the same id, only if absent.
  const { send, read } = callsFor(context.bank, transfer, attempt);
  const known = resumed && (await read());
  const answer = known ?? (await send());
  const result = (!known && answer.state === "processing" && (await read())) || answer;
  const reason = blockedReason(result);
  if (reason) context.log.warn({ transferId, reason }, "transfer blocked");
  await recordResult(context, attempt, result);
}

export const sendTransfers: Sweep = {
  name: "transfers",
  pause: SECOND,
  concurrency: TRANSFERS_AT_ONCE,

  async claim({ database, clock }) {
    const now = clock.now();
    const claimed = await query<{ id: string }>(
      database.db,
      sql`
        update transfers set due_at = ${shift(now, CLAIM_DURATION)}
        where id = any (array(
          select id from transfers where due_at <= ${now} and status = 'pending'
          order by due_at limit ${sql.raw(String(2 * TRANSFERS_AT_ONCE))} for no key update skip locked))
        returning id`,
    );
    return claimed.map(({ id }) => id);
  },

  async handle(context, transferId) {
    try {
      await advance(context, transferId);
    } catch (error) {
      if (!(error instanceof BankUnavailable)) throw error;
      context.log.warn({ err: error, transferId }, "transfer postponed");
      await postpone(context, transferId);
    }
  },
};
