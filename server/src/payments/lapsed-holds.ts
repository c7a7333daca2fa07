import { SECOND, shift } from "@repasse/domain";
import { eq, sql } from "drizzle-orm";
import { BankUnavailable } from "../bank/bank";
import { orders } from "../db/schema";
import { moveBy } from "../orders/deadlines";
import { claimOrders, type Sweep } from "../sweeps/sweep";
import { checkCharges } from "./record";
import { txidOf } from "./txid";

const CALLS_AT_ONCE = 8;
/** After a full round of calls has failed, holds lapse unasked for this long. */
const BANK_REST = 30 * SECOND;

const lapse = moveBy("hold_lapsed");

/** Asks the bank first, since a payment's callback may be lost. Without an answer, it lapses anyway. */
export function lapseChargedHolds(): Sweep {
  let failuresInARow = 0;
  let askAgainAt = new Date(0);
  return {
    name: "charged holds",
    pause: SECOND,
    concurrency: CALLS_AT_ONCE,
    claim: (context) =>
      claimOrders(context, {
        where: sql`o.status = 'reserved' and o.reserved_until <= ${context.clock.now()}
          and o.payment_ref is not null`,
        orderBy: sql`o.reserved_until`,
        limit: 4 * CALLS_AT_ONCE,
      }),
    async handle(context, orderId) {
      try {
        if (context.clock.now() >= askAgainAt) {
          await checkCharges(context, [txidOf(orderId)]);
          failuresInARow = 0;
        }
      } catch (error) {
        if (!(error instanceof BankUnavailable)) throw error;
        if (++failuresInARow >= CALLS_AT_ONCE) askAgainAt = shift(context.clock.now(), BANK_REST);
      }
      await lapse(context, orderId);
    },
  };
}

/** Takes back the charge of a hold that ended early, so that its code can no longer be paid. */
export const removeCharges: Sweep = {
  name: "charge removal",
  pause: SECOND,
  concurrency: CALLS_AT_ONCE,
  claim: (context) =>
    claimOrders(context, { where: sql`o.charge_to_remove`, limit: 4 * CALLS_AT_ONCE }),
  async handle({ database: { db }, bank, clock }, orderId) {
    const byId = eq(orders.id, orderId);
    const [order] = await db
      .select({ reservedUntil: orders.reservedUntil })
      .from(orders)
      .where(byId);
    if (order && order.reservedUntil > clock.now()) await bank.removeCharge(txidOf(orderId));
    await db.update(orders).set({ chargeToRemove: false }).where(byId);
  },
};
