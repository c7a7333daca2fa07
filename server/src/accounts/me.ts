import { Refusal, reportDeadline, type User } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { query, type Db } from "../db/database";
import { iso } from "../db/fragments";

type Row = Omit<User, "nextToConfirm"> & {
  nextToConfirm: {
    orderId: string;
    eventName: string;
    timeZone: string;
    deliveredAt: string;
  } | null;
};

export async function readMe(db: Db, userId: string): Promise<User> {
  const [row] = await query<Row>(
    db,
    sql`
      select u.id, u.name, u.email, u.phone, u.instagram,
        u.pix_key_type as "pixKeyType", u.pix_key as "pixKey",
        ${iso("u.created_at")} as "createdAt", null as "deletedAt",
        (select count(*)::int from orders where seller_id = u.id and status = 'paid')
          as "salesToSend",
        (select count(*)::int from orders where buyer_id = u.id and status = 'delivered')
          as "ordersToConfirm",
        (select json_build_object(
            'orderId', o.id, 'eventName', e.name, 'timeZone', v.time_zone,
            'deliveredAt', o.delivered_at)
          from (select * from orders where buyer_id = u.id and status = 'delivered' offset 0) o
          join events e on e.id = o.event_id join venues v on v.id = e.venue_id
          order by o.delivered_at, o.id limit 1) as "nextToConfirm",
        exists (select from transfers
          where recipient_id = u.id and status = 'failed' and taken_at is null)
          as "hasFailedTransfer"
      from users u where u.id = ${userId} and u.deleted_at is null`,
  );
  if (!row) throw new Refusal("unauthorized");
  if (!row.nextToConfirm) return { ...row, nextToConfirm: null };
  const { deliveredAt, ...next } = row.nextToConfirm;
  return {
    ...row,
    nextToConfirm: { ...next, reportBy: reportDeadline(deliveredAt).toISOString() },
  };
}
