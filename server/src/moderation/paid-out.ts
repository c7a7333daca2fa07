import { found } from "@repasse/domain";
import type { PaidOutRefund } from "@repasse/domain/operator";
import { eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { query } from "../db/database";
import { events } from "../db/schema";
import { recordAction } from "../journal/actions";
import { inBatches, moveBy } from "../orders/batches";
import { paidOutOnCancelledDates, reportPaidOut } from "../orders/paid-out";

async function findPaidOut({ database: { db } }: Context, eventId: string) {
  found((await db.select().from(events).where(eq(events.id, eventId)))[0]);
  return query<{ id: string; refundCents: number; lossCents: number }>(
    db,
    sql`select o.id, (o.total_cents - o.fee_cents)::float8 as "lossCents",
        (o.total_cents - (select returned_cents from payments where order_id = o.id and accepted))::float8
          as "refundCents"
      ${paidOutOnCancelledDates(eventId)} order by o.seller_id`,
  );
}

const totalsOf = (orders: Awaited<ReturnType<typeof findPaidOut>>): PaidOutRefund => ({
  orders: orders.length,
  refundCents: orders.reduce((sum, order) => sum + order.refundCents, 0),
  lossCents: orders.reduce((sum, order) => sum + order.lossCents, 0),
});

export const previewPaidOutRefund = async (context: Context, eventId: string) =>
  totalsOf(await findPaidOut(context, eventId));

/** Refunds, at the operator's own cost, the orders of cancelled dates whose payouts had gone. */
export async function refundPaidOut(context: Context, eventId: string, operatorId: string | null) {
  const { database, clock } = context;
  const paidOut = await findPaidOut(context, eventId);
  await database.transaction((tx) =>
    recordAction(tx, { action: "refund_paid_out", operatorId, subject: eventId, at: clock.now() }),
  );
  await inBatches(context, paidOut, moveBy("cancelled_after_payout", "event_cancelled"));
  await database.transaction((tx) => reportPaidOut(tx, eventId, clock.now()));
  return totalsOf(paidOut);
}
