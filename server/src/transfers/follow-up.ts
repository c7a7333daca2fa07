import { DAY, hasPassed, HOUR, SECOND, shift } from "@repasse/domain";
import { and, eq, sql } from "drizzle-orm";
import { nullIfUnavailable } from "../bank/bank";
import type { Context } from "../context";
import { transfers } from "../db/schema";
import type { TransferRow } from "../ledger/rows";
import type { Sweep } from "../sweeps/sweep";
import { readReadiness } from "./attempts";
import { attemptsOf, findUnrecorded } from "./bank-records";
import { withOrderLocked } from "./locked";
import { recordCameBack } from "./came-back";

const AT_ONCE = 4;
/** A Pix can be sent back for this long. */
const RETURN_WINDOW = 90 * DAY;
/** A look-up that finds nothing proves nothing, but a bank may also purge its records. */
const LONGEST_SEARCH = 365 * DAY;

/** Daily for a week, then weekly. */
function nextCheckAt({ paidAt, createdAt }: TransferRow, wasSeen: boolean, now: Date): Date | null {
  const age = now.getTime() - (paidAt ?? createdAt).getTime();
  if (age > (wasSeen ? RETURN_WINDOW : LONGEST_SEARCH)) return null;
  return shift(now, age < 7 * DAY ? DAY : 7 * DAY);
}

async function check(context: Context, transfer: TransferRow) {
  const { db } = context.database;
  const attempts = await attemptsOf(db, transfer);
  const own = attempts.filter(
    ({ transferId, route }) => transferId === transfer.id && route === "key",
  );
  const sent = own.filter(({ state }) => state === "done");
  let wasSeen = true;
  for (const attempt of sent) {
    const record = await context.bank.readPayout(attempt.id);
    wasSeen &&= record !== null;
    if (record?.state !== "done" || record.returnedCents <= attempt.returnedCents) continue;
    await withOrderLocked(context, transfer.orderId, (locked) =>
      recordCameBack(context, locked, attempt, record.returnedCents),
    );
  }
  // The bank may have a transfer to a key that we lack: if this one ended without the bank's word,
  // or if the Pix is too old for a refund to show among its returns.
  const { isOldOrder, pixSettledAt } = await readReadiness(context, db, transfer);
  if (sent.length === 0 || hasPassed(shift(pixSettledAt, RETURN_WINDOW), context.clock.now()))
    await findUnrecorded(context, { ...transfer, attempts, isOldOrder });
  return { isOver: own.length === 0, wasSeen };
}

/** Asks about money that has gone, since the callback that says it came back may be lost. */
export const followUpTransfers: Sweep<TransferRow> = {
  name: "sent transfers",
  pause: 5 * SECOND,
  concurrency: AT_ONCE,

  async claim({ database, clock, bank }) {
    if (!bank.sendsPayouts) return [];
    const now = clock.now();
    return database.db
      .update(transfers)
      .set({ checkAt: shift(now, HOUR) })
      .where(
        sql`id = any (array(select id from transfers where check_at <= ${now}
          order by check_at limit ${sql.raw(String(4 * AT_ONCE))} for no key update skip locked))`,
      )
      .returning();
  },

  async handle(context, transfer) {
    const checked = await check(context, transfer).catch(nullIfUnavailable);
    if (!checked || !transfer.checkAt) return;
    const { isOver, wasSeen } = checked;
    await context.database.db
      .update(transfers)
      .set({ checkAt: isOver ? null : nextCheckAt(transfer, wasSeen, context.clock.now()) })
      .where(and(eq(transfers.id, transfer.id), eq(transfers.checkAt, transfer.checkAt)));
  },
};
