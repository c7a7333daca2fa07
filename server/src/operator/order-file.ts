import type { OrderFile } from "@repasse/domain/operator";
import { eq } from "drizzle-orm";
import type { Context } from "../context";
import { only } from "../db/database";
import { operatorActions, payments, transfers, users } from "../db/schema";
import { readWholeOrder } from "../orders/views";
import { selectTransfers } from "../transfers/by-hand";
import { selectActions } from "./actions";

/** All that the operator needs to judge one order. */
export async function readOrderFile(context: Context, orderId: string): Promise<OrderFile> {
  const { db } = context.database;
  const order = await readWholeOrder(context, db, orderId);
  const party = async (id: string) =>
    only(
      await db
        .select({ name: users.name, email: users.email, phone: users.phone })
        .from(users)
        .where(eq(users.id, id)),
    );
  const received = await db
    .select()
    .from(payments)
    .where(eq(payments.orderId, orderId))
    .orderBy(payments.settledAt);
  return {
    order,
    buyer: await party(order.buyerId),
    seller: await party(order.sellerId),
    payments: received.map((pix) => ({ ...pix, settledAt: pix.settledAt.toISOString() })),
    transfers: await selectTransfers(db, eq(transfers.orderId, orderId)),
    actions: (await selectActions(db, eq(operatorActions.orderId, orderId))).reverse(),
  };
}
