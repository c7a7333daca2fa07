import type { OrderFile } from "@repasse/domain/operator";
import { and, eq, isNull } from "drizzle-orm";
import type { Context } from "../context";
import { flags, operatorActions, payments, transfers } from "../db/schema";
import { selectDebts, selectTransfers } from "../ledger/views";
import { readRulings } from "../moderation/resolve";
import { readWholeOrder } from "../orders/views";
import { selectActions } from "./actions";
import { readPerson } from "./people";

/** All that an operator needs to judge one order. */
export async function readOrderFile(context: Context, orderId: string): Promise<OrderFile> {
  const { db } = context.database;
  // Read first, so that its version is never newer than what the operator is shown.
  const rulings = await readRulings(context, db, orderId);
  const order = await readWholeOrder(context, db, orderId);
  const received = await db
    .select()
    .from(payments)
    .where(eq(payments.orderId, orderId))
    .orderBy(payments.settledAt);
  const openFlags = await db
    .select({ kind: flags.kind })
    .from(flags)
    .where(and(eq(flags.orderId, orderId), isNull(flags.closedAt)));
  return {
    order,
    rulings,
    buyer: await readPerson(db, order.buyerId),
    seller: await readPerson(db, order.sellerId),
    payments: received.map((pix) => ({ ...pix, settledAt: pix.settledAt.toISOString() })),
    transfers: await selectTransfers(db, eq(transfers.orderId, orderId)),
    debts: await selectDebts(db, eq(transfers.orderId, orderId)),
    flags: openFlags.map(({ kind }) => kind),
    actions: (await selectActions(db, eq(operatorActions.orderId, orderId))).reverse(),
  };
}
