import { CLAIM_WINDOW, reportDeadline, shift, type Page, type UserNotice } from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import { queryPage, type Db } from "../db/database";
import { iso } from "../db/fragments";
import { cursorTime, limitFor, readCursor, toPage, type PageRequest } from "../http/paging";

/** The bell shows "99+", so counting stops there. */
const MAX_UNREAD_COUNT = 100;

export const unreadNoticesOf = (userId: SQL) => sql`(
  select count(*)::int from (
    select from notices where user_id = ${userId} and not read
    limit ${sql.raw(String(MAX_UNREAD_COUNT))}) unread)`;

type OrderFacts = NonNullable<UserNotice["order"]>;
type Row = Omit<UserNotice, "order"> & {
  order:
    | (Omit<OrderFacts, "reportBy" | "claimUntil"> & {
        deliveredAt: string | null;
        closesAt: string;
      })
    | null;
};

function withDeadlines({ order, ...notice }: Row): UserNotice {
  if (!order) return { ...notice, order };
  const { deliveredAt, closesAt, ...facts } = order;
  const reportBy = deliveredAt && reportDeadline(deliveredAt).toISOString();
  const claimUntil = shift(closesAt, CLAIM_WINDOW).toISOString();
  return { ...notice, order: { ...facts, reportBy, claimUntil } };
}

/** `chosen` selects rows of `notices`. They come back newest first, with their facts. */
export async function selectNotices(db: Db, chosen: SQL): Promise<UserNotice[]> {
  const rows = await queryPage<Row>(
    db,
    sql`
      select n.id::text, n.kind, ${iso("n.at")} as at, n.read, n.order_id as "orderId",
        n.event_id as "eventId", n.date_id as "dateId", n.amount_cents as "amountCents",
        (select json_build_object('eventName', e.name, 'venueName', v.name,
            'timeZone', v.time_zone, 'startsAt', ${iso("d.starts_at")})
          from events e join venues v on v.id = e.venue_id
          left join event_dates d on d.event_id = e.id and d.id = n.date_id
          where e.id = n.event_id) as show,
        (select json_build_object(
            'role', case when o.buyer_id = n.user_id then 'buyer' else 'seller' end,
            'qty', o.qty, 'totalCents', o.total_cents,
            'deliverBy', ${iso("coalesce(o.deliver_by, d.starts_at)")},
            'deliveredAt', ${iso("o.delivered_at")},
            'closesAt', ${iso("d.closes_at")},
            'formerStartsAt', ${iso("o.former_starts_at")})
          from orders o join event_dates d on d.event_id = o.event_id and d.id = o.date_id
          where o.id = n.order_id) as "order"
      from (${chosen}) n order by n.at desc, n.id desc`,
  );
  return rows.map(withDeadlines);
}

const cursorKey = z.tuple([cursorTime, z.string().regex(/^\d{1,15}$/)]);

export async function listNotices(
  db: Db,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<UserNotice>> {
  const after = readCursor(cursor, cursorKey);
  const newest = sql`order by at desc, id desc ${limitFor(limit)}`;
  // One index serves both this and the unread count, so each half is read apart and then merged.
  const half = (isRead: SQL) => sql`(
    select * from notices where user_id = ${userId} and ${isRead}
      ${after && sql`and (at, id) < (${after[0]}, ${after[1]})`} ${newest})`;
  const page = sql`${half(sql`read`)} union all ${half(sql`not read`)} ${newest}`;
  return toPage(await selectNotices(db, page), limit, ({ at, id }) => [at, id]);
}

export async function markRead(db: Db, userId: string, noticeId?: string) {
  await db.execute(sql`
    update notices set read = true
    where user_id = ${userId} and not read ${noticeId ? sql`and id = ${noticeId}` : undefined}`);
}
