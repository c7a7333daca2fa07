import {
  addressDeliveredTo,
  causeOfAction,
  checkCorrection,
  deliveryDeadline,
  found,
  isRepeatedAction,
  Refusal,
  roleIn,
  type correctionSchema,
  type deliverySchema,
  type Order,
  type OrderAction,
  type Role,
} from "@repasse/domain";
import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { orders } from "../db/schema";
import { notifyOrders } from "../notices/notify";
import { checkCurrentPassword } from "../sign-in/current-password";
import { lockOrder, type LockedOrder } from "./lock";
import { applyMove, type MoveTexts } from "./move";
import { readOrder } from "./views";

/** Changes one of the user's orders under its locks, and returns it as they then see it. */
function changeOwnOrder(
  context: Context,
  userId: string,
  orderId: string,
  change: (tx: Tx, order: LockedOrder, role: Role, now: Date) => Promise<void>,
): Promise<Order> {
  return context.database.transaction(async (tx) => {
    const order = found(await lockOrder(tx, orderId));
    if (order.deletedParties.includes(userId)) throw new Refusal("unauthorized");
    await change(tx, order, found(roleIn(order, userId)), context.clock.now());
    return readOrder(context, tx, userId, orderId);
  });
}

/** A buyer's or seller's move. Repeating the one just made changes nothing. */
export const actOnOrder = (
  context: Context,
  userId: string,
  orderId: string,
  action: OrderAction,
  textsFor?: (order: LockedOrder) => MoveTexts,
) =>
  changeOwnOrder(context, userId, orderId, async (tx, order, role, now) => {
    if (isRepeatedAction(action, role, order.lastCause)) return;
    const cause = causeOfAction(action, role, order, now);
    if (!cause) throw new Refusal("move_not_allowed");
    await applyMove(context, tx, order, cause, textsFor?.(order), now);
  });

export const deliverOrder = (
  context: Context,
  userId: string,
  orderId: string,
  sent: z.output<typeof deliverySchema>,
) =>
  actOnOrder(context, userId, orderId, "deliver", (order) => {
    const address = addressDeliveredTo(order, sent);
    return {
      deliveryNote: sent.note,
      deliveredTo: address === order.deliveryEmail ? null : address,
    };
  });

/** The buyer's edit of where a paid order is to be sent. */
export async function correctOrder(
  context: Context,
  userId: string,
  orderId: string,
  { deliveryEmail, buyerNote, currentPassword }: z.output<typeof correctionSchema>,
): Promise<Order> {
  await checkCurrentPassword(context, userId, currentPassword);
  return changeOwnOrder(context, userId, orderId, async (tx, order, role, now) => {
    if (role !== "buyer") throw new Refusal("move_not_allowed");
    const changesEmail = checkCorrection(order, deliveryEmail);
    const update = (values: Partial<typeof orders.$inferInsert>) =>
      tx.update(orders).set(values).where(eq(orders.id, orderId));

    if (buyerNote !== undefined) await update({ buyerNote });
    if (!changesEmail) return;
    const terms = { delivery: order.delivery, paidAt: order.paidAt ?? now, emailCorrectedAt: now };
    await update({
      deliveryEmail,
      formerDeliveryEmail: order.deliveryEmail,
      emailCorrectedAt: now,
      deliverBy: deliveryDeadline(terms, order),
    });
    await notifyOrders(tx, "delivery_email_corrected", [orderId], now);
  });
}

/** The seller's side of a report or a claim. A new reply replaces the last. */
export const replyToOrder = (context: Context, userId: string, orderId: string, text: string) =>
  changeOwnOrder(context, userId, orderId, async (tx, order, role, now) => {
    if (role !== "seller" || order.status !== "disputed") throw new Refusal("move_not_allowed");
    const [changed] = await tx
      .update(orders)
      .set({ sellerReply: text })
      .where(and(eq(orders.id, orderId), sql`${orders.sellerReply} is distinct from ${text}`))
      .returning({ id: orders.id });
    if (changed) await notifyOrders(tx, "seller_replied", [orderId], now);
  });
