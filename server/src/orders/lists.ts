import {
  DEFAULT_PAGE_SIZE,
  MAX_PAGE_SIZE,
  recordId,
  shift,
  UNDONE_STATUSES,
  UPCOMING_GRACE,
  type Order,
  type ordersQuerySchema,
  type Page,
  type SalesTotals,
  type SaleStage,
} from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { NIL } from "uuid";
import { z } from "zod";
import type { Context } from "../context";
import { batchedVariants } from "../db/batched";
import { only, query } from "../db/database";
import { literals } from "../db/fragments";
import { cursorTime, limitFor, readCursor, toPage } from "../http/paging";
import { isPaidOut } from "./paid-out";
import { ordersWithShow, seenBy, toOrder, type OrderRow } from "./views";

type Listed = z.output<typeof ordersQuerySchema>;

/** The SQL twin of the domain's `saleStage`, for the orders `o` of this seller. */
const inStage = (sellerId: SQL | string): Record<SaleStage, SQL> => ({
  to_send: sql`o.status = 'paid'`,
  on_the_way: sql`o.status <> 'refunded' and not ${isPaidOut} and o.id = any (array(
    select id from orders where seller_id = ${sellerId} and status = 'delivered'
    union all select id from orders where seller_id = ${sellerId} and status = 'disputed'
    union all select order_id from transfers
    where recipient_id = ${sellerId} and kind = 'payout' and status in ('pending', 'failed')))`,
  paid_out: isPaidOut,
});

const isUpcoming = sql`(o.status not in ${literals(UNDONE_STATUSES)} and d.closes_at > params."since")`;

const soonestFirst = (column: SQL) => sql`
  (${column}, o.id) > (coalesce(params."lastAt", '-infinity'), params."lastId")
  order by ${column}, o.id`;

/** Each sort's SQL, and the time that its cursor holds. */
const SORTS = {
  deadline: { sql: soonestFirst(sql`o.deliver_by`), timeOf: (order: Order) => order.deliverBy },
  show: { sql: soonestFirst(sql`d.starts_at`), timeOf: (order: Order) => order.show.startsAt },
  newest: {
    sql: sql`(o.created_at, o.id) < (coalesce(params."lastAt", 'infinity'), params."lastId")
      order by o.created_at desc, o.id desc`,
    timeOf: (order: Order) => order.createdAt,
  },
};

const sortFor = ({ stage, group }: Pick<Listed, "stage" | "group">) =>
  SORTS[stage === "to_send" ? "deadline" : group === "upcoming" ? "show" : "newest"];

const pageOfOrders = batchedVariants<
  Omit<Listed, "cursor" | "listingId"> & { byListing: boolean },
  { userId: string; listingId?: string; since: Date; lastAt?: string; lastId: string },
  OrderRow
>(({ role, group, status, stage, byListing, limit }) => {
  // That stage names the seller's few orders itself. Asked for the seller too, PostgreSQL reads all.
  const namesItsOrders = role === "seller" && stage === "on_the_way";
  const conditions = [
    !namesItsOrders &&
      sql`${role === "buyer" ? sql`o.buyer_id` : sql`o.seller_id`} = params."userId"`,
    group && (group === "upcoming" ? isUpcoming : sql`not ${isUpcoming}`),
    status && sql`o.status in ${literals([status])}`,
    stage && inStage(sql`params."userId"`)[stage],
    byListing && sql`o.listing_id = params."listingId"`,
    sortFor({ stage, group }).sql,
  ].filter((condition) => !!condition);
  return {
    params: {
      userId: "uuid",
      listingId: "uuid",
      since: "timestamptz",
      lastAt: "timestamptz",
      lastId: "uuid",
    },
    maxBatchSize: 8,
    statement: sql`${ordersWithShow} where ${sql.join(conditions, sql` and `)} ${limitFor(limit)}`,
  };
});

const orderKey = z.tuple([cursorTime, recordId]);

export async function listOrders(
  context: Context,
  userId: string,
  { role, group, status, stage, listingId, cursor, limit }: Listed,
): Promise<Page<Order>> {
  const [lastAt, lastId = NIL] = readCursor(cursor, orderKey) ?? [];
  const rows = await pageOfOrders(
    context.database.db,
    {
      role,
      group,
      status,
      stage,
      byListing: listingId !== undefined,
      limit: limit <= DEFAULT_PAGE_SIZE ? DEFAULT_PAGE_SIZE : MAX_PAGE_SIZE,
    },
    { userId, listingId, since: shift(context.clock.now(), -UPCOMING_GRACE), lastAt, lastId },
  );
  const { timeOf } = sortFor({ stage, group });
  return toPage(
    rows.map((row) => seenBy(role, toOrder(context, row))),
    limit,
    (order) => [timeOf(order), order.id],
  );
}

export async function readSalesTotals({ database }: Context, sellerId: string) {
  const totalOf = (stage: SaleStage) => sql`(
    select json_build_object('sales', count(*), 'cents', coalesce(sum(total_cents - fee_cents), 0))
    from orders o where o.seller_id = ${sellerId} and ${inStage(sellerId)[stage]})`;
  return only(
    await query<SalesTotals>(
      database.db,
      sql`select ${totalOf("to_send")} as to_send, ${totalOf("on_the_way")} as on_the_way, (
        select json_build_object('sales', coalesce(sum(sales), 0), 'cents', coalesce(sum(cents), 0))
        from payout_totals where seller_id = ${sellerId}) as paid_out`,
    ),
  );
}
