import {
  causeOfAction,
  found,
  Refusal,
  roleIn,
  type Order,
  type OrderAction,
} from "@repasse/domain";
import type { Context } from "../context";
import { applyMove, lockOrder, type MoveTexts } from "./move";
import { readOrder } from "./views";

/** A buyer's or seller's move. Repeating the one just made changes nothing. */
export function actOnOrder(
  context: Context,
  userId: string,
  orderId: string,
  action: OrderAction,
  texts?: MoveTexts,
): Promise<Order> {
  return context.database.transaction(async (tx) => {
    const order = found(await lockOrder(tx, orderId));
    const cause = causeOfAction(action, found(roleIn(order, userId)));
    if (!cause) throw new Refusal("move_not_allowed");
    if (order.lastCause !== cause) await applyMove(tx, order, cause, context.clock.now(), texts);
    return readOrder(context, tx, userId, orderId);
  });
}
