import {
  found,
  recordId,
  roleIn,
  seesDeliveryEmail,
  shift,
  UNDONE_STATUSES,
  UPCOMING_GRACE,
  type Order,
  type ordersQuerySchema,
  type Page,
  type Role,
} from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { NIL } from "uuid";
import { z } from "zod";
import { joinShow, showColumn, withAbsoluteImage } from "../catalogue/show";
import type { Context } from "../context";
import { batched, batchedVariants } from "../db/batched";
import { query, type Db } from "../db/database";
import { iso, literals } from "../db/fragments";
import { cursorTime, limitFor, readCursor, toPage } from "../http/paging";
import {
  summariseTransfers,
  transfersColumn,
  type TransferSummary,
  type TransferFacts,
} from "../ledger/summary";

export type OrderRow = Omit<Order, "paymentUrl" | keyof TransferSummary> & {
  paymentToken: string;
  transfers: TransferFacts[] | null;
};

const ordersWithShow = sql`
  select o.id, o.buyer_id as "buyerId", o.seller_id as "sellerId", o.listing_id as "listingId",
    o.event_id as "eventId", o.date_id as "dateId", l.sector_id as "sectorId",
    l.ticket_type as "ticketType", ${showColumn},
    o.qty, o.unit_price_cents as "unitPriceCents", o.fee_cents as "feeCents",
    o.total_cents as "totalCents", o.delivery_email as "deliveryEmail", o.status,
    (select json_agg(step) from (
      select status, ${iso("at")} as at, cause from order_history
      where order_id = o.id order by position) step) as timeline,
    o.payment_ref as "paymentRef", o.payment_token as "paymentToken",
    ${iso("o.reserved_until")} as "reservedUntil", ${iso("o.delivered_at")} as "deliveredAt",
    o.delivery_note as "deliveryNote", o.report_reason as "reportReason",
    ${transfersColumn}, ${iso("o.created_at")} as "createdAt"
  from orders o join listings l on l.id = o.listing_id ${joinShow}`;

// Field by field: spreading a row this wide costs more than the rest of the request.
export function toOrder(context: Context, row: OrderRow): Order {
  const transfers = summariseTransfers(row.transfers ?? []);
  return {
    id: row.id,
    buyerId: row.buyerId,
    sellerId: row.sellerId,
    listingId: row.listingId,
    eventId: row.eventId,
    dateId: row.dateId,
    sectorId: row.sectorId,
    ticketType: row.ticketType,
    show: withAbsoluteImage(context, row.show),
    qty: row.qty,
    unitPriceCents: row.unitPriceCents,
    feeCents: row.feeCents,
    totalCents: row.totalCents,
    deliveryEmail: row.deliveryEmail,
    status: row.status,
    timeline: row.timeline,
    paymentRef: row.paymentRef,
    paymentUrl:
      row.status === "reserved" ? `${context.settings.PUBLIC_URL}/pay/${row.paymentToken}` : null,
    reservedUntil: row.reservedUntil,
    deliveredAt: row.deliveredAt,
    deliveryNote: row.deliveryNote,
    reportReason: row.reportReason,
    payoutStatus: transfers.payoutStatus,
    payoutWaitsFor: transfers.payoutWaitsFor,
    refundStatus: transfers.refundStatus,
    refundWaitsFor: transfers.refundWaitsFor,
    refundCents: transfers.refundCents,
    createdAt: row.createdAt,
  };
}

/** Orders in full. Pass each through `seenBy` before a seller gets it. */
export async function selectOrders(context: Context, db: Db, rest: SQL): Promise<Order[]> {
  const rows = await query<OrderRow>(db, sql`${ordersWithShow} ${rest}`);
  return rows.map((row) => toOrder(context, row));
}

function seenBy(role: Role, order: Order): Order {
  if (role === "buyer") return order;
  const deliveryEmail = seesDeliveryEmail(role, order.status) ? order.deliveryEmail : null;
  return { ...order, deliveryEmail, paymentUrl: null };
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

const orderKey = z.tuple([cursorTime, recordId]);
type Listed = z.output<typeof ordersQuerySchema>;

const isUpcoming = sql`(o.status not in ${literals(UNDONE_STATUSES)} and d.starts_at > params."since")`;
const newestFirst = sql`(o.created_at, o.id) < (coalesce(params."lastAt", 'infinity'), params."lastId")
  order by o.created_at desc, o.id desc`;
const NARROWED = {
  all: newestFirst,
  past: sql`not ${isUpcoming} and ${newestFirst}`,
  upcoming: sql`${isUpcoming}
    and (d.starts_at, o.id) > (coalesce(params."lastAt", '-infinity'), params."lastId")
    order by d.starts_at, o.id`,
};

const pageOfOrders = batchedVariants<
  Omit<Listed, "cursor">,
  { userId: string; since: Date; lastAt?: string; lastId: string },
  OrderRow
>(({ role, group, limit }) => ({
  params: { userId: "uuid", since: "timestamptz", lastAt: "timestamptz", lastId: "uuid" },
  maxBatchSize: 8,
  statement: sql`${ordersWithShow}
    where ${role === "buyer" ? sql`o.buyer_id` : sql`o.seller_id`} = params."userId"
      and ${NARROWED[group ?? "all"]} ${limitFor(limit)}`,
}));

export async function listOrders(
  context: Context,
  userId: string,
  { role, group, cursor, limit }: Listed,
): Promise<Page<Order>> {
  const [lastAt, lastId = NIL] = readCursor(cursor, orderKey) ?? [];
  const since = shift(context.clock.now(), -UPCOMING_GRACE);
  const rows = await pageOfOrders(
    context.database.db,
    { role, group, limit },
    { userId, since, lastAt, lastId },
  );
  return toPage(
    rows.map((row) => seenBy(role, toOrder(context, row))),
    limit,
    (order) => [group === "upcoming" ? order.show.startsAt : order.createdAt, order.id],
  );
}
