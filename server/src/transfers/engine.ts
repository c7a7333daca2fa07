import { SECOND, shift } from "@repasse/domain";
import type { TransferTrouble } from "@repasse/domain/operator";
import { eq, sql } from "drizzle-orm";
import { BankUnavailable, nullIfUnavailable, type SendResult } from "../bank/bank";
import type { Context } from "../context";
import { transferAttempts, transfers, type TransferRoute } from "../db/schema";
import { transfersArePaused } from "../ledger/pause";
import type { Attempt, TransferRow } from "../ledger/rows";
import { hasOpenAttempt } from "../ledger/state";
import { checkReturns } from "../payments/returns";
import { CLAIM_DURATION, type Sweep } from "../sweeps/sweep";
import {
  markUnanswered,
  openAttempt,
  postpone,
  readReadiness,
  renewAttempt,
  resumeAttempt,
} from "./attempts";
import { callsFor, WITHHELD } from "./bank-calls";
import { nextReturnId } from "./bank-ids";
import { askBank, attemptsOf } from "./bank-records";
import { mayYetLand, recordOutcome } from "./results";
import { inSendSlot } from "./send-slots";

/** A cancelled show refunds thousands of orders at once. Keys are limited by the bank as well. */
const AT_ONCE = { return: 32, key: 8 };

const putOff = (
  { database, clock }: Context,
  { id }: TransferRow,
  trouble: TransferTrouble,
  detail?: string,
) => postpone(database.db, id, clock.now(), trouble, detail);

async function record(
  context: Context,
  transfer: TransferRow,
  attempt: Attempt,
  result: SendResult,
) {
  if (result.state === "blocked")
    context.log.warn({ transferId: transfer.id, reason: result.reason }, "transfer blocked");
  if (result.state !== "processing") return recordOutcome(context, transfer, attempt, result);
  await context.database.db
    .update(transferAttempts)
    .set({ acknowledged: true })
    .where(eq(transferAttempts.id, attempt.id));
  await putOff(context, transfer, "bank_processing");
}

async function sendAndAsk({ bank }: Context, transfer: TransferRow, attempt: Attempt) {
  const { send, read } = callsFor(bank, transfer, attempt);
  const answer = await send();
  if (answer.state !== "processing") return answer;
  return (await read().catch(nullIfUnavailable)) ?? answer;
}

/** The bank's limit on sends at once is for those to keys. */
async function inTurn(context: Context, transfer: TransferRow, send: () => Promise<void>) {
  if (transfer.route === "return") return send();
  if (!(await inSendSlot(context, send))) await putOff(context, transfer, "bank_processing");
}

async function begin(context: Context, transfer: TransferRow, attempts: Attempt[]) {
  const { mustWait, isOldOrder } = await readReadiness(context, context.database.db, transfer);
  if (mustWait) return void (await openAttempt(context, transfer, undefined));

  const history = { ...transfer, attempts, isOldOrder };
  const bank = await askBank(context, history);
  if (bank.underWay) return putOff(context, transfer, bank.underWay);
  const id = transfer.route === "key" ? bank.nextKeyId(transfer.kind) : nextReturnId(history);
  await inTurn(context, transfer, async () => {
    const attempt = await openAttempt(context, transfer, id);
    if (attempt)
      await record(context, transfer, attempt, await sendAndAsk(context, transfer, attempt));
  });
}

/** An answer speaks for its own request alone. An earlier one with this id may yet land. */
async function sendAgain(context: Context, transfer: TransferRow, attempt: Attempt) {
  const { database, clock } = context;
  const forgetRequest = () => markUnanswered(database.db, attempt, attempt.unansweredAt);
  const { isUnderWay } = await checkReturns(context, transfer);
  const result =
    !isUnderWay && (await renewAttempt(context, transfer, attempt))
      ? await sendAndAsk(context, transfer, attempt).catch(async (error: unknown) => {
          if (error instanceof BankUnavailable && error.wasAnswered) await forgetRequest();
          throw error;
        })
      : WITHHELD;

  const isTurnedDown = ["refused", "blocked", "exceeds"].includes(result.state);
  if (!isTurnedDown || !mayYetLand(attempt, clock.now()))
    return record(context, transfer, attempt, result);
  await forgetRequest();
  await putOff(context, transfer, "bank_unavailable");
}

/** An attempt of unknown outcome is looked up, and sent again, with the same id, only if absent. */
async function resume(context: Context, transfer: TransferRow) {
  const attempt = await resumeAttempt(context.database.db, transfer.id);
  if (!attempt) return;
  const known = await callsFor(context.bank, transfer, attempt).read();
  if (known) return record(context, transfer, attempt, known);
  if (attempt.acknowledged) return putOff(context, transfer, "lost_by_bank");
  await inTurn(context, transfer, () => sendAgain(context, transfer, attempt));
}

async function advance(context: Context, transfer: TransferRow) {
  const attempts = await attemptsOf(context.database.db, transfer);
  const isOpen = attempts.some(
    ({ transferId, state }) => transferId === transfer.id && state === "open",
  );
  await (isOpen ? resume(context, transfer) : begin(context, transfer, attempts));
}

/** Each route has its own queue, so that payouts waiting for their turn hold up no refund. */
export const sendTransfers = (route: TransferRoute): Sweep<TransferRow> => ({
  name: `transfers by ${route}`,
  pause: SECOND,
  concurrency: AT_ONCE[route],

  claim({ database, clock }) {
    const now = clock.now();
    return database.db
      .update(transfers)
      .set({ dueAt: shift(now, CLAIM_DURATION) })
      .where(
        sql`id = any (array(
          select id from transfers t
          where route = ${route} and due_at <= ${now} and status = 'pending'
            and (not ${transfersArePaused} or ${hasOpenAttempt})
          order by due_at limit ${sql.raw(String(AT_ONCE[route]))} for no key update skip locked))`,
      )
      .returning();
  },

  async handle(context, transfer) {
    try {
      await advance(context, transfer);
    } catch (error) {
      if (!(error instanceof BankUnavailable)) throw error;
      context.log.warn({ err: error, transferId: transfer.id }, "transfer postponed");
      await putOff(context, transfer, "bank_unavailable", error.message);
    }
  },
});
