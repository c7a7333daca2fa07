import { recordId, type Page } from "@repasse/domain";
import type {
  OrderRow,
  orderRowsQuerySchema,
  personOrdersQuerySchema,
} from "@repasse/domain/operator";
import { sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { Context } from "../context";
import { queryPage } from "../db/database";
import { iso, literals } from "../db/fragments";
import { cursorTime, limitFor, readCursor, toPage } from "../http/paging";
import { orderMatches } from "./matching";

/** The page is chosen from the orders alone, and only its rows are joined. */
const selectRows = ({ database }: Context, where: SQL, orderBy: SQL, limit: number) =>
  queryPage<OrderRow>(
    database.db,
    sql`
      select o.id, o.status, e.name as "eventName", o.qty, o.total_cents as "totalCents",
        o.buyer_id as "buyerId", buyer.name as "buyerName", o.seller_id as "sellerId",
        seller.name as "sellerName", ${iso("o.created_at")} as "createdAt"
      from (select * from orders o where ${where} order by ${orderBy} ${limitFor(limit)}) o
      join events e on e.id = o.event_id
      join users buyer on buyer.id = o.buyer_id join users seller on seller.id = o.seller_id
      order by ${orderBy}`,
  );

/** Newest first, since an id begins with its time of creation. */
export async function listOrders(
  context: Context,
  { q, status, cursor, limit }: z.output<typeof orderRowsQuerySchema>,
): Promise<Page<OrderRow>> {
  const before = readCursor(cursor, z.tuple([recordId]));
  const where = sql`${orderMatches(q)}
    ${status && sql`and o.status in ${literals([status])}`} ${before && sql`and o.id < ${before[0]}`}`;
  return toPage(await selectRows(context, where, sql`o.id desc`, limit), limit, ({ id }) => [id]);
}

/** For an order `o`. */
export const wasDisputed = sql`o.id in (select order_id from order_history where status = 'disputed')`;

export async function listOrdersOf(
  context: Context,
  userId: string,
  { only, cursor, limit }: z.output<typeof personOrdersQuerySchema>,
): Promise<Page<OrderRow>> {
  const before = readCursor(cursor, z.tuple([cursorTime, recordId]));
  const sides = { buyer: sql`o.buyer_id = ${userId}`, seller: sql`o.seller_id = ${userId}` };
  const either = sql`(${sides.buyer} or ${sides.seller})`;
  const chosen = only ? { ...sides, disputes: sql`${either} and ${wasDisputed}` }[only] : either;
  const where = sql`${chosen}
    ${before && sql`and (o.created_at, o.id) < (${before[0]}::timestamptz, ${before[1]}::uuid)`}`;
  const rows = await selectRows(context, where, sql`o.created_at desc, o.id desc`, limit);
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
