import { hasPassed, MINUTE, shift } from "@repasse/domain";
import type { Health } from "@repasse/domain/operator";
import { readLastAudit } from "../books/last-audit";
import type { Context } from "../context";
import { isPaused } from "../ledger/pause";
import { readMailQueue } from "../notices/outbox";
import { readBankHealth } from "../payments/health";

const LONGEST_NORMAL_MAIL_WAIT = 15 * MINUTE;

/** From what the sweeps last saw. It calls neither the bank nor the mail server. */
export async function readHealth(context: Context): Promise<Health> {
  const { db } = context.database;
  const bank = await readBankHealth(context);
  const { enabled, waiting, oldestAt } = await readMailQueue(context);
  const isLate =
    !!oldestAt && hasPassed(shift(oldestAt, LONGEST_NORMAL_MAIL_WAIT), context.clock.now());
  return {
    bank: { ...bank, reconciledUntil: bank.reconciledUntil.toISOString() },
    mail: { enabled, waiting, oldestAt, isWell: !isLate },
    audit: await readLastAudit(db),
    transfersPaused: await isPaused(db),
  };
}
