import { DAY, MINUTE, SECOND, shift, type Language } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { query, type Db } from "../db/database";
import { array, iso } from "../db/fragments";
import type { MailKind } from "../db/schema";
import { CLAIM_DURATION } from "../sweeps/sweep";

const RETRY_FOR = 3 * DAY;
const SHORTEST_WAIT = 2 * SECOND;
const LONGEST_WAIT = 5 * MINUTE;

export interface QueuedMail {
  id: string;
  kind: MailKind;
  userId: string | null;
  noticeId: string | null;
  count: number | null;
  createdAt: string;
  /** Null if there is nobody to send it to. */
  address: string | null;
  language: Language;
  isConfirmed: boolean;
}

/**
 * Takes the mail of one priority that has waited longest, for this process alone. A claim also
 * lasts one real second, so that a jump of the demo's clock doesn't send a message in flight twice.
 */
export function claimMail({ database, clock }: Context, priority: number, limit: number) {
  const now = clock.now();
  return query<QueuedMail>(
    database.db,
    sql`
      with claimed as (
        update outgoing_mail set due_at = ${shift(now, CLAIM_DURATION)}, claimed_at = now()
        where id = any (array(
          select id from outgoing_mail where priority = ${priority} and due_at <= ${now}
            and (claimed_at is null or claimed_at < now() - interval '1 second')
          order by due_at, id limit ${limit} for no key update skip locked))
        returning *)
      select m.id::text, m.kind, m.user_id as "userId", m.notice_id::text as "noticeId", m.count,
        ${iso("m.created_at")} as "createdAt", coalesce(m.address, u.email, p.email) as address,
        coalesce(u.language, p.language) as language,
        u.email_confirmed_at is not null as "isConfirmed"
      from claimed m left join users u on u.id = m.user_id
      left join operators p on p.id = m.operator_id and p.removed_at is null
      order by m.id`,
  );
}

// A deletion may hold these rows, in another order. It removes them itself, so they are skipped.
const unlocked = (mails: QueuedMail[]) => sql`id = any (array(
  select id from outgoing_mail
  where id = any (${array(
    mails.map(({ id }) => id),
    "text",
  )}::bigint[]) for update skip locked))`;

export async function finishMail(db: Db, mails: QueuedMail[]) {
  if (mails.length > 0) await db.execute(sql`delete from outgoing_mail where ${unlocked(mails)}`);
}

/** Each is tried again after a quarter of its age, within bounds. Says how many were given up. */
export async function postponeMail(db: Db, mails: QueuedMail[], now: Date) {
  const tooOld = mails.filter(({ createdAt }) => shift(createdAt, RETRY_FOR) <= now);
  await finishMail(db, tooOld);
  if (tooOld.length < mails.length) {
    await db.execute(sql`
      update outgoing_mail set failures = failures + 1, claimed_at = null,
        due_at = least(${shift(now, LONGEST_WAIT)}::timestamptz,
          ${shift(now, SHORTEST_WAIT)}::timestamptz + (${now}::timestamptz - created_at) / 4)
      where ${unlocked(mails)}`);
  }
  return tooOld.length;
}

/** For mail that was claimed but never tried. */
export async function releaseMail(db: Db, mails: QueuedMail[], now: Date) {
  if (mails.length === 0) return;
  await db.execute(
    sql`update outgoing_mail set due_at = ${now}, claimed_at = null where ${unlocked(mails)}`,
  );
}

export async function markAddressRefused(db: Db, { userId, address }: QueuedMail, now: Date) {
  await db.execute(sql`
    update users set email_refused_at = ${now} where id = ${userId} and email = ${address}`);
}
