import { CLAIM_WINDOW } from "@repasse/domain";
import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { only, query, type Db, type Tx } from "../db/database";
import { array } from "../db/fragments";
import { liftHolds } from "./holds";

/** Joins its date, as `d`, to an order named `o`. */
export const joinDate = sql`join event_dates d on d.event_id = o.event_id and d.id = o.date_id`;

/** The time, or a hot statement's place for it. */
export type Now = Date | SQLWrapper;

export const takesClaims = (now: Now) =>
  sql`d.closes_at > ${now}::timestamptz - ${sql.raw(`interval '${CLAIM_WINDOW} milliseconds'`)}`;

/** A payout is early until its order's time for claims has passed and no claim is open. */
export const isEarly = (now: Now) => sql`(${takesClaims(now)} or o.status = 'disputed')`;

/** A seller's early payouts that have gone or are free to go. */
export const earlyCentsOf = (sellerId: SQL, now: Now) => sql`(
  select coalesce(sum(case t.status when 'void' then t.sent_cents else t.amount_cents end), 0)::float8
  from transfers t join orders o on o.id = t.order_id ${joinDate}
  where t.recipient_id = ${sellerId} and t.counts_as_early and ${isEarly(now)})`;

/** A trusted seller has no limit, and so nothing that counts against one. */
export async function readEarlyPayouts(db: Db, userId: string, now: Date, limitCents: number) {
  const { earlyCents } = only(
    await query<{ earlyCents: number | null }>(
      db,
      sql`select case when u.trusted_at is null then ${earlyCentsOf(sql`u.id`, now)} end as "earlyCents"
        from users u where u.id = ${userId}`,
    ),
  );
  return {
    earlyLimitCents: earlyCents === null ? null : limitCents,
    earlyPaidCents: earlyCents ?? 0,
  };
}

/** Lets payouts that wait for the show go before it. They count against the limit from now on. */
export async function releaseEarly(tx: Tx, condition: SQL, now: Date) {
  const released = await liftHolds(tx, condition, ["show"], now);
  if (released.length > 0) {
    await tx.execute(
      sql`update transfers set counts_as_early = true where id = any (${array(released, "uuid")})`,
    );
  }
  return released;
}
