import { Refusal, reportDeadline, type User } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { iso } from "../db/fragments";
import { hotStatement } from "../db/hot";
import { unreadNoticesOf } from "../notices/list";

type NextToConfirm = NonNullable<User["nextToConfirm"]>;
type Row = Omit<User, "nextToConfirm" | "mailEnabled"> & {
  nextToConfirm: (Omit<NextToConfirm, "reportBy"> & { deliveredAt: string }) | null;
};

const orderFacts = sql`'orderId', o.id, 'eventName', e.name, 'timeZone', v.time_zone`;
const joinVenue = sql`join events e on e.id = o.event_id join venues v on v.id = e.venue_id`;

const selectMe = hotStatement<{ userId: string; now: Date }, Row>(
  "read me",
  ({ userId, now }) => sql`
    select u.id, u.name, u.email, u.phone, u.instagram, u.language,
      u.pix_key_type as "pixKeyType", u.pix_key as "pixKey",
      case when u.pix_key_held_until > ${now} then ${iso("u.pix_key_held_until")} end
        as "pixKeyHeldUntil",
      u.email_confirmed_at is not null as "emailConfirmed",
      u.email_refused_at is not null as "emailRefused",
      u.suspended_at is not null as suspended, u.trusted_at is not null as trusted,
      ${iso("u.created_at")} as "createdAt", null as "deletedAt",
      ${unreadNoticesOf(sql`u.id`)} as "unreadNotices",
      (select count(*)::int from orders where seller_id = u.id and status = 'paid') as "salesToSend",
      (select json_build_object(${orderFacts}, 'qty', o.qty, 'deliverBy', ${iso("o.deliver_by")})
        from (
          select id, event_id, qty, deliver_by from orders
          where seller_id = u.id and status = 'paid' order by deliver_by, id limit 1) o
        ${joinVenue}) as "nextToSend",
      cardinality(to_confirm.ids) as "ordersToConfirm",
      (select json_build_object(${orderFacts}, 'deliveredAt', ${iso("o.delivered_at")})
        from orders o ${joinVenue} where o.id = to_confirm.ids[1]) as "nextToConfirm",
      exists (select from transfers
        where recipient_id = u.id and status = 'failed' and taken_at is null) as "hasFailedTransfer"
    from users u, lateral (
      select coalesce(array_agg(id order by delivered_at, id), '{}') as ids
      from orders where buyer_id = u.id and status = 'delivered') to_confirm
    where u.id = ${userId} and u.deleted_at is null`,
);

function withDeadline({ deliveredAt, ...order }: NonNullable<Row["nextToConfirm"]>) {
  return { ...order, reportBy: reportDeadline(deliveredAt).toISOString() };
}

export async function readMe({ clock, mailer }: Context, db: Db, userId: string): Promise<User> {
  const [row] = await selectMe(db, { userId, now: clock.now() });
  if (!row) throw new Refusal("unauthorized");
  return {
    ...row,
    mailEnabled: mailer !== null,
    nextToConfirm: row.nextToConfirm && withDeadline(row.nextToConfirm),
  };
}
