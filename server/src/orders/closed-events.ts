import { OPEN_STATUSES, SECOND } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { dateIsCancelled, statusOfDate } from "../catalogue/on-sale";
import { joinDate } from "../catalogue/show";
import type { Context } from "../context";
import { query } from "../db/database";
import { literals } from "../db/fragments";
import { inBatches, orderSweep, type BatchWork } from "./batches";
import { moveIfAllowed, selectIds } from "./move";
import { leaveToOperator } from "./paid-out";

/** An order that was claimed has a payout, and is found by `cancellation_pending`. */
const mustBeUndone = sql`o.status in ${literals(OPEN_STATUSES)} and o.claimed_at is null
  and (${dateIsCancelled} or (o.status = 'reserved' and ${statusOfDate} <> 'on_sale'))`;

/** An order whose payout is under way stays pending, and is looked at again. */
const undo: BatchWork = async (context, tx, orderIds) => {
  const stayed = await moveIfAllowed(context, tx, orderIds, ["event_closed", "event_cancelled"]);
  const gone = stayed.filter(({ payout }) => payout === "gone");
  if (gone.length > 0)
    await leaveToOperator(tx, sql`o.id in (${selectIds(gone)})`, context.clock.now());
};

// These two finish what `undoOrdersOf` began, if its process stopped or a payout was under way.

export const undoOpenOrders = orderSweep(
  "closed events",
  30 * SECOND,
  () => ({ join: joinDate("o"), where: mustBeUndone }),
  undo,
);

export const undoCompletedOrders = orderSweep(
  "completed on cancelled dates",
  10 * SECOND,
  () => ({ where: sql`o.cancellation_pending` }),
  undo,
);

/** Cancels the holds of an event's dates that have left sale, and refunds the cancelled ones. */
export async function undoOrdersOf(context: Context, eventId: string): Promise<void> {
  const due = await query<{ id: string }>(
    context.database.db,
    sql`select o.id, o.listing_id from orders o ${joinDate("o")}
        where e.id = ${eventId} and ${mustBeUndone}
      union select id, listing_id from orders where cancellation_pending and event_id = ${eventId}
      order by listing_id`,
  );
  await inBatches(context, due, undo);
}
