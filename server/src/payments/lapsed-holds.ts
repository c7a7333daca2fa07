import { canMove, hasPassed, MINUTE, SECOND, shift } from "@repasse/domain";
import { and, eq, sql } from "drizzle-orm";
import { BankUnavailable } from "../bank/bank";
import { NoReply } from "../bank/http";
import type { Context } from "../context";
import { only } from "../db/database";
import { orders } from "../db/schema";
import { lockOrder } from "../orders/lock";
import { applyMove } from "../orders/move";
import { claimOrders, type Sweep } from "../sweeps/sweep";
import { BANK_CALLS_AT_ONCE, confirmUnpaid } from "./close-charge";
import { checkCharges } from "./record";
import { txidOf } from "./txid";

/** How long past its deadline a hold keeps its tickets while the bank can't be reached. */
const BANK_GRACE = 2 * MINUTE;
const ASK_AGAIN_AFTER = 15 * SECOND;
/** How long a round of timeouts is taken to speak for the next call too. */
const SILENCE_LASTS = 10 * SECOND;

/** Asks the bank about charges, and knows when it has stopped answering altogether. */
function createAsker() {
  let timeoutsInARow = 0;
  let silentUntil = new Date(0);
  return {
    isSilent: (now: Date) => timeoutsInARow >= BANK_CALLS_AT_ONCE && now < silentUntil,
    /** Whether the bank answered. A Pix that it showed has then been recorded. */
    async ask(context: Context, orderId: string) {
      try {
        await checkCharges(context, [txidOf(orderId)]);
        timeoutsInARow = 0;
        return true;
      } catch (error) {
        if (!(error instanceof BankUnavailable)) throw error;
        const timedOut = error instanceof NoReply && error.code === "TIMEOUT";
        timeoutsInARow = timedOut ? timeoutsInARow + 1 : 0;
        silentUntil = shift(context.clock.now(), SILENCE_LASTS);
        return false;
      }
    },
  };
}

const lapse = (context: Context, orderId: string, bankAnswered: boolean) =>
  context.database.transaction(async (tx) => {
    const order = await lockOrder(tx, orderId);
    if (!order || !canMove(order, "hold_lapsed", context.clock.now())) return;
    if (bankAnswered) await confirmUnpaid(tx, orderId);
    await applyMove(context, tx, order, "hold_lapsed");
  });

/** Asks the bank first, since a payment's callback may have been lost. */
export function lapseChargedHolds(): Sweep {
  const bank = createAsker();
  return {
    name: "charged holds",
    pause: SECOND,
    concurrency: BANK_CALLS_AT_ONCE,
    claim: (context) =>
      claimOrders(context, {
        where: sql`o.status = 'reserved' and o.reserved_until <= ${context.clock.now()}
          and o.payment_ref is not null`,
        orderBy: sql`o.reserved_until`,
        limit: 4 * BANK_CALLS_AT_ONCE,
      }),

    async handle(context, orderId) {
      const { database, clock } = context;
      const byId = eq(orders.id, orderId);
      const { reservedUntil } = only(
        await database.db.select({ reservedUntil: orders.reservedUntil }).from(orders).where(byId),
      );
      const graceEnd = shift(reservedUntil, BANK_GRACE);
      // Waiting out a timeout for each of a crowd's holds would keep their tickets for hours.
      const isHopeless = hasPassed(graceEnd, clock.now()) && bank.isSilent(clock.now());
      const answered = !isHopeless && (await bank.ask(context, orderId));
      if (answered || hasPassed(graceEnd, clock.now())) return lapse(context, orderId, answered);

      const askAgainAt = shift(clock.now(), ASK_AGAIN_AFTER);
      await database.db
        .update(orders)
        .set({ claimedUntil: askAgainAt < graceEnd ? askAgainAt : graceEnd })
        .where(and(byId, eq(orders.status, "reserved")));
    },
  };
}
