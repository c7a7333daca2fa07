import { found, type Order } from "@repasse/domain";
import { and, eq, getTableColumns, isNotNull, sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import {
  listings,
  operatorActions,
  orders,
  payments,
  sessions,
  transferAttempts,
  transfers,
  users,
} from "../db/schema";
import { exportNotices } from "../notices/personal-data";
import { seenBy, selectOrders } from "../orders/views";

// Each side of an order leaves out who the other party is, and what they typed.

function asPurchase(order: Order) {
  const { sellerId, sellerSuspended, deliveryNote, sellerReply, paymentUrl, ...shared } = seenBy(
    "buyer",
    order,
  );
  const { payoutStatus, payoutWaitsFor, payoutDueAt, ...own } = shared;
  return own;
}

function asSale(order: Order) {
  const { buyerId, reportReason, paymentUrl, paymentRef, ...shared } = seenBy("seller", order);
  const { deliveryEmail, formerDeliveryEmail, deliveredTo, buyerNote, ...own } = shared;
  return own;
}

async function exportMoney(db: Db, userId: string) {
  const { endToEndId, orderId, amountCents, returnedCents, settledAt } = payments;
  const { pixKey, state, startedAt } = transferAttempts;
  return {
    payments: await db
      .select({ endToEndId, orderId, amountCents, returnedCents, settledAt })
      .from(payments)
      .innerJoin(orders, eq(orders.id, orderId))
      .where(eq(orders.buyerId, userId))
      .orderBy(settledAt),
    pixKeysUsed: await db
      .select({ orderId: transfers.orderId, pixKey, state, startedAt })
      .from(orders)
      .innerJoin(transfers, eq(transfers.orderId, orders.id))
      .innerJoin(transferAttempts, eq(transferAttempts.transferId, transfers.id))
      .where(
        and(
          sql`${userId} in (${orders.buyerId}, ${orders.sellerId})`,
          eq(transfers.recipientId, userId),
          isNotNull(pixKey),
        ),
      )
      .orderBy(startedAt),
  };
}

/** All that is stored about the user, less secrets and other people's data. */
export async function exportUser(context: Context, userId: string) {
  const { db } = context.database.bulk;
  const { passwordHash, ...profileColumns } = getTableColumns(users);
  const { sellerId, onOffer, ...listingColumns } = getTableColumns(listings);
  const profile = found(
    (await db.select(profileColumns).from(users).where(eq(users.id, userId)))[0],
  );
  const ordersAs = (party: "buyer_id" | "seller_id") =>
    selectOrders(
      context,
      db,
      sql`where o.${sql.raw(party)} = ${userId} order by o.created_at, o.id`,
    );

  return {
    exportedAt: context.clock.now(),
    profile,
    signIns: await db
      .select({ expiresAt: sessions.expiresAt })
      .from(sessions)
      .where(eq(sessions.userId, userId)),
    listings: await db
      .select(listingColumns)
      .from(listings)
      .where(eq(sellerId, userId))
      .orderBy(listings.createdAt),
    purchases: (await ordersAs("buyer_id")).map(asPurchase),
    sales: (await ordersAs("seller_id")).map(asSale),
    ...(await exportMoney(db, userId)),
    ...(await exportNotices(db, userId)),
    // Without the operator's notes, which may name other people.
    operatorActions: await db
      .select({ action: operatorActions.action, at: operatorActions.at })
      .from(operatorActions)
      .where(eq(operatorActions.subject, userId))
      .orderBy(operatorActions.position),
  };
}
