import {
  abandonsHold,
  canMove,
  closesAt,
  deliveryDeadline,
  hasPassed,
  MOVES,
  pausesListing,
  Refusal,
  stockChange,
  type MoveCause,
  type OrderStatus,
} from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { hotCommand } from "../db/hot";
import { raiseFlags } from "../journal/flags";
import { holdPayouts } from "../ledger/holds";
import { owePayouts, oweRefunds } from "../ledger/owed";
import { notifyOfMoves } from "../notices/notify";
import { idsOf, lockOrders, type LockedOrder } from "./lock";

export interface MoveTexts {
  deliveryNote?: string | null;
  deliveredTo?: string | null;
  reportReason?: string | null;
  rulingMessage?: string | null;
}

interface Written extends Required<MoveTexts> {
  /** JSON: each order's new deadline, and its change to its listing's counts. */
  changes: string;
  to: OrderStatus;
  cause: MoveCause;
  now: Date;
  abandons: boolean;
  pauses: boolean;
}

const NO_TEXTS = { deliveryNote: null, deliveredTo: null, reportReason: null, rulingMessage: null };

const writeMoves = hotCommand<Written>(
  "move orders",
  (move) => sql`
    with change as (
      select * from json_to_recordset(${move.changes}) as change (
        id uuid, "listingId" uuid, "deliverBy" timestamptz, reserved int, sold int, refunded int)),
    moved as (
      update orders o set status = ${move.to}, last_cause = ${move.cause},
        claimed_until = null, cancellation_pending = false, pix_code = null,
        charge_to_remove = ${move.to} = 'cancelled' and payment_ref is not null and not unpaid_confirmed,
        abandoned_at = case when ${move.abandons} and not code_missed
          then least(${move.now}, reserved_until) end,
        paid_at = case when ${move.to} = 'paid' then ${move.now} else paid_at end,
        deliver_by = coalesce(change."deliverBy", deliver_by),
        delivered_at = case when ${move.to} = 'delivered' then ${move.now} else delivered_at end,
        claimed_at = case when ${move.cause} = 'claim' then ${move.now} else claimed_at end,
        delivery_note = coalesce(${move.deliveryNote}, delivery_note),
        delivered_to = coalesce(${move.deliveredTo}, delivered_to),
        report_reason = coalesce(${move.reportReason}, report_reason),
        seller_reply = case when ${move.to} <> 'disputed' then seller_reply end,
        ruling_message = ${move.rulingMessage}
      from change where o.id = any (array(select id from change)) and o.id = change.id
      returning o.id, o.status, o.last_cause),
    restocked as (
      update listings l set updated_at = ${move.now},
        quantity_reserved = quantity_reserved + total.reserved,
        quantity_sold = quantity_sold + total.sold,
        quantity_refunded = quantity_refunded + total.refunded,
        state = case when ${move.pauses} and state <> 'removed' then 'paused' else state end
      from (
        select "listingId", sum(reserved) as reserved, sum(sold) as sold, sum(refunded) as refunded
        from change where (reserved, sold, refunded) <> (0, 0, 0) group by "listingId") total
      where l.id = any (array(select "listingId" from change)) and l.id = total."listingId")
    insert into order_history (order_id, status, cause, at)
    select id, status, last_cause, ${move.now} from moved`,
);

const changeOf = (order: LockedOrder, to: OrderStatus, now: Date) => ({
  id: order.id,
  listingId: order.listingId,
  deliverBy: to === "paid" ? deliveryDeadline({ ...order, paidAt: now }, order) : null,
  ...stockChange(order.status, to, order.qty),
});

export const selectIds = (orders: { id: string }[]) => sql`select unnest(${idsOf(orders)})`;

async function flagForOperator(tx: Tx, orders: LockedOrder[], cause: MoveCause, now: Date) {
  if (cause === "seller_cancelled" || cause === "seller_late") {
    await raiseFlags(tx, cause, selectIds(orders), now);
  }
  const late = orders.filter((order) => cause === "delivery" && hasPassed(closesAt(order), now));
  if (late.length > 0) await raiseFlags(tx, "delivered_late", selectIds(late), now);
}

/**
 * The only place where an order's status changes. It also writes the history, the stock, what is
 * now owed and the notices. The caller holds the locks of `lockOrders`.
 */
export async function applyMove(
  { clock, settings }: Context,
  tx: Tx,
  locked: LockedOrder | LockedOrder[],
  cause: MoveCause,
  texts: MoveTexts = {},
  now = clock.now(),
): Promise<void> {
  const orders = [locked].flat();
  if (orders.length === 0) return;
  if (!orders.every((order) => canMove(order, cause, now))) throw new Refusal("move_not_allowed");
  const { to } = MOVES[cause];
  const ids = orders.map(({ id }) => id);
  await writeMoves(tx, {
    ...NO_TEXTS,
    ...texts,
    changes: JSON.stringify(orders.map((order) => changeOf(order, to, now))),
    to,
    cause,
    now,
    abandons: abandonsHold(cause),
    pauses: pausesListing(cause),
  });

  await notifyOfMoves(tx, ids, cause, now);
  if (to === "completed") await owePayouts(tx, ids, now, settings.EARLY_PAYOUT_LIMIT_CENTS);
  if (to === "refunded") await oweRefunds(tx, ids, now);
  if (cause === "claim") await holdPayouts(tx, selectIds(orders), "claim", now);
  await flagForOperator(tx, orders, cause, now);
}

/**
 * Moves each order by the first of the causes that allows it, since it may have changed after it
 * was found. Returns the orders that stayed, still locked.
 */
export async function moveIfAllowed(
  context: Context,
  tx: Tx,
  orderIds: string | string[],
  causes: MoveCause | MoveCause[],
): Promise<LockedOrder[]> {
  let waiting = await lockOrders(tx, [orderIds].flat());
  const now = context.clock.now();
  for (const cause of [causes].flat()) {
    const allowed = waiting.filter((order) => canMove(order, cause, now));
    await applyMove(context, tx, allowed, cause, {}, now);
    waiting = waiting.filter((order) => !allowed.includes(order));
  }
  return waiting;
}
