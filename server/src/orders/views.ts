import {
  claimDeadline,
  found,
  isOneOf,
  ownTransfers,
  PURCHASED_STATUSES,
  roleIn,
  seesDeliveryEmail,
  type Order,
  type OrderMoney,
  type Role,
} from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { absoluteUrl, joinShow, showColumn, withAbsoluteImage } from "../catalogue/show";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { queryPage, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { summariseTransfers, transfersColumn, type TransferFacts } from "../ledger/summary";
import { deliverBy, formerVenueName } from "./lock";

export const PAYMENT_PATH = "/pay/";

/** An order as it is read: its addresses are paths, and its transfers are not yet summed up. */
export type OrderRow = Omit<Order, "claimUntil" | keyof OrderMoney> & {
  transfers: TransferFacts[] | null;
};

/** Selects from orders `o`, with their listings `l`, events `e` and dates `d`. */
export const ordersWithShow = sql`
  select o.id, o.buyer_id as "buyerId", o.seller_id as "sellerId", o.listing_id as "listingId",
    o.event_id as "eventId", o.date_id as "dateId", l.sector_id as "sectorId",
    l.ticket_type as "ticketType", ${showColumn},
    ${iso("o.former_starts_at")} as "formerStartsAt", ${formerVenueName} as "formerVenueName",
    o.details, o.qty, o.unit_price_cents as "unitPriceCents", o.fee_cents as "feeCents",
    o.total_cents as "totalCents", o.delivery, o.delivery_email as "deliveryEmail",
    o.former_delivery_email as "formerDeliveryEmail", o.buyer_note as "buyerNote", o.status,
    (select json_agg(step) from (
      select status, ${iso("at")} as at, cause from order_history
      where order_id = o.id order by position) step) as timeline,
    o.payment_ref as "paymentRef",
    case when o.status = 'reserved' then ${sql.raw(`'${PAYMENT_PATH}'`)} || o.payment_token end
      as "paymentUrl",
    ${iso("o.reserved_until")} as "reservedUntil",
    o.status = 'cancelled' and (o.payment_ref is null or o.unpaid_confirmed) as "nothingCharged",
    ${deliverBy("d.starts_at")} as "deliverBy", ${iso("o.delivered_at")} as "deliveredAt",
    o.delivered_to as "deliveredTo", o.delivery_note as "deliveryNote",
    o.delivery_note_removed as "deliveryNoteRemoved", ${iso("o.claimed_at")} as "claimedAt",
    o.report_reason as "reportReason", o.seller_reply as "sellerReply",
    o.ruling_message as "rulingMessage", seller.suspended_at is not null as "sellerSuspended",
    seller.deleted_at is not null as "sellerLeft",
    coalesce((select returned_cents from payments where order_id = o.id and accepted), 0)
      as "returnedCents",
    ${transfersColumn}, ${iso("o.created_at")} as "createdAt"
  from orders o join users seller on seller.id = o.seller_id
  join listings l on l.id = o.listing_id ${joinShow}`;

/** Finishes the row in place, since copying one this wide costs more than the rest of a request. */
export function toOrder(context: Context, row: OrderRow): Order {
  const claimUntil = claimDeadline(row.show).toISOString();
  return Object.assign(row, summariseTransfers(row.transfers, claimUntil), {
    show: withAbsoluteImage(context, row.show),
    paymentUrl: row.paymentUrl && absoluteUrl(context, row.paymentUrl),
    claimUntil: isOneOf(PURCHASED_STATUSES, row.status) ? claimUntil : null,
  });
}

/** Orders in full. Pass each through `seenBy` before one of its parties gets it. */
export async function selectOrders(context: Context, db: Db, rest: SQL): Promise<Order[]> {
  const rows = await queryPage<OrderRow>(db, sql`${ordersWithShow} ${rest}`);
  return rows.map((row) => toOrder(context, row));
}

/** Removes from the order, in place, what this party may not see. */
export function seenBy(role: Role, order: Order): Order {
  order.transfers = ownTransfers(role, order.transfers);
  if (role === "seller") order.paymentUrl = null;
  if (!seesDeliveryEmail(role, order.status)) {
    order.deliveryEmail = order.formerDeliveryEmail = order.deliveredTo = order.buyerNote = null;
  }
  return order;
}

const orderById = batched<{ id: string }, OrderRow>({
  params: { id: "uuid" },
  maxBatchSize: 16,
  statement: sql`${ordersWithShow} where o.id = params."id"`,
});

export const readWholeOrder = async (context: Context, db: Db, id: string) =>
  toOrder(context, found((await orderById(db, { id }))[0]));

export async function readOrder(
  context: Context,
  db: Db,
  userId: string,
  orderId: string,
): Promise<Order> {
  const order = await readWholeOrder(context, db, orderId);
  return seenBy(found(roleIn(order, userId)), order);
}
