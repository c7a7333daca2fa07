import { Refusal, reportDeadline, type User } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { query, type Db } from "../db/database";
import { iso } from "../db/fragments";

type Row = Omit<User, "nextToConfirm" | "mailEnabled"> & {
  nextToConfirm: {
    orderId: string;
    eventName: string;
    timeZone: string;
    deliveredAt: string;
  } | null;
};

export async function readMe(context: Context, db: Db, userId: string): Promise<User> {
  const [row] = await query<Row>(
    db,
    sql`
      select u.id, u.name, u.email, u.phone, u.instagram,
        u.pix_key_type as "pixKeyType", u.pix_key as "pixKey",
        case when u.pix_key_held_until > ${context.clock.now()}
          then ${iso("u.pix_key_held_until")} end as "pixKeyHeldUntil",
        u.language, u.email_confirmed_at is not null as "emailConfirmed",
        u.email_refused_at is not null as "emailRefused",
        u.suspended_at is not null as suspended, u.trusted_at is not null as trusted,
        0 as "unreadNotices", null as "nextToSend",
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
  const mailEnabled = context.settings.MAIL_URL !== "none";
  if (!row.nextToConfirm) return { ...row, mailEnabled, nextToConfirm: null };
  const { deliveredAt, ...next } = row.nextToConfirm;
  return {
    ...row,
    mailEnabled,
    nextToConfirm: { ...next, reportBy: reportDeadline(deliveredAt).toISOString() },
  };
}
