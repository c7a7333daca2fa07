import { OPEN_STATUSES, SECOND } from "@repasse/domain";
import { sql } from "drizzle-orm";
import pMap from "p-map";
import type { Context } from "../context";
import { query } from "../db/database";
import { literals } from "../db/fragments";
import { givingWay } from "../sweeps/give-way";
import { claimOrders, type Sweep } from "../sweeps/sweep";
import { moveBy, MOVES_AT_ONCE, MOVES_PER_CLAIM } from "./deadlines";

const join = sql`join events e on e.id = o.event_id`;
const mustBeUndone = sql`o.status in ${literals(OPEN_STATUSES)} and e.status <> 'on_sale'
  and (o.status = 'reserved' or e.status = 'cancelled')`;
const undo = moveBy(["event_closed", "event_cancelled"]);

/** Finishes what `undoOrdersOf` began, if its process stopped. */
export const undoOrdersOfClosedEvents: Sweep = {
  name: "closed events",
  pause: 30 * SECOND,
  concurrency: MOVES_AT_ONCE,
  claim: (context) => claimOrders(context, { join, where: mustBeUndone, limit: MOVES_PER_CLAIM }),
  handle: undo,
};

/** Cancels an ended event's holds; for a cancelled event, also refunds its open orders. */
export async function undoOrdersOf(context: Context, eventId: string): Promise<void> {
  const open = await query<{ id: string }>(
    context.database.db,
    sql`select o.id from orders o ${join} where e.id = ${eventId} and ${mustBeUndone}`,
  );
  await pMap(open, ({ id }) => givingWay(() => undo(context, id)), {
    concurrency: MOVES_AT_ONCE,
  });
}
