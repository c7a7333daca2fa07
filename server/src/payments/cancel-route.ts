import { setTimeout as sleep } from "node:timers/promises";
import { orderSchema, Refusal, SECOND } from "@repasse/domain";
import { and, eq, isNotNull } from "drizzle-orm";
import { nullIfUnavailable } from "../bank/bank";
import type { Context } from "../context";
import { orders } from "../db/schema";
import { recordParams, replies, type Routes } from "../http/routes";
import { actOnOrder } from "../orders/actions";
import { closeLiveCharge } from "./close-charge";

/** Well inside the 15 s that the app waits for a reply. */
const BANK_PATIENCE = 8 * SECOND;

/** The buyer may have paid with the callback lost. With no answer, the hold is given up unasked. */
async function askBankBeforeGivingUp(context: Context, buyerId: string, orderId: string) {
  const { db } = context.database;
  const isOwn = and(eq(orders.id, orderId), eq(orders.buyerId, buyerId));
  const isChargedHold = and(isOwn, eq(orders.status, "reserved"), isNotNull(orders.paymentRef));
  if ((await db.$count(orders, isChargedHold)) === 0) return;

  await Promise.race([
    closeLiveCharge(context, orderId).catch(nullIfUnavailable),
    sleep(BANK_PATIENCE, null, { ref: false }),
  ]);
  // They meant to give up a hold, which is not to cancel a purchase, even where they could.
  const isPaid = (await db.$count(orders, and(isOwn, eq(orders.status, "paid")))) > 0;
  if (isPaid) throw new Refusal("move_not_allowed");
}

export const cancelRoute: Routes = async (app, { context }) => {
  const schema = { params: recordParams, response: replies(orderSchema) };
  app.post("/orders/:id/cancel", { schema }, async ({ session, params }) => {
    await askBankBeforeGivingUp(context, session.userId, params.id);
    return actOnOrder(context, session.userId, params.id, "cancel");
  });
};
