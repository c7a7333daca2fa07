import { sql } from "drizzle-orm";
import type { PayoutHint } from "../bank/callback";
import { query, type Db } from "../db/database";
import { isUnfinished } from "./state";

/** Returns whether the attempt had already used a try for want of this reason. */
async function keepReason(
  db: Db,
  id: string,
  { blame, reason }: NonNullable<PayoutHint["failure"]>,
) {
  const [attempt] = await query<{ usedATry: boolean }>(
    db,
    sql`
      update transfer_attempts set blame = ${blame}, failure_reason = ${reason}
      where id = ${id} and (state = 'open' or blame = 'unknown')
      returning state = 'failed' as "usedATry"`,
  );
  return attempt?.usedATry ?? false;
}

/**
 * A callback about a payout proves nothing, so it only brings the next lookup forward. But it may
 * be the only place in which the bank says why a payout failed, and that reason is kept.
 */
export async function notePayoutHints(db: Db, hints: PayoutHint[], now: Date) {
  for (const { id, endToEndId, failure } of hints) {
    const hinted = sql`t.id in (
      select transfer_id from transfer_attempts where id = ${id}
      union all select id from transfers where provider_ref = ${endToEndId})`;

    if (id && failure && failure.blame !== "unknown" && (await keepReason(db, id, failure))) {
      const isOperators = failure.blame === "operator";
      await db.execute(sql`
        update transfers t set trouble_detail = ${failure.reason},
          ${
            isOperators
              ? sql`trouble = 'bank_blocked', stalled_since = ${now}, status = 'pending',
                  refusals = greatest(refusals - 1, 0), due_at = coalesce(due_at, ${now})`
              : sql`trouble = 'refused'`
          }
        where ${hinted} and ${isUnfinished} and t.trouble = 'unexplained' and t.taken_at is null
          and (select pix_key from users where id = t.recipient_id) is not null`);
    }
    await db.execute(sql`
      update transfers t set check_at = case when t.status = 'paid' then ${now} else check_at end,
        due_at = case when t.trouble = 'bank_processing' and due_at is not null then ${now} else due_at end
      where ${hinted} and (t.status = 'paid' or t.trouble = 'bank_processing')`);
  }
}
