import { HOUR, shift } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { sha256 } from "../base/secrets";
import { only, query, type Tx } from "../db/database";
import { iso } from "../db/fragments";
import type { CodePurpose } from "../db/schema";

export const CODES_PER_MAILBOX_HOUR = 5;

export const mailboxHash = (purpose: CodePurpose, email: string) => sha256(`${purpose} ${email}`);

/** Counts a request, unless the last hour holds `limit` already: then it says when to come back. */
export async function countCodeRequest(tx: Tx, askerHash: string, limit: number, now: Date) {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${askerHash}, 0))`);
  const { retryAt } = only(
    await query<{ retryAt: string | null }>(
      tx,
      sql`
        with recent as (
          select count(*) >= ${limit} as is_full, min(expires_at) as first_end from code_requests
          where asker_hash = ${askerHash} and expires_at > ${now}),
        counted as (
          insert into code_requests select ${askerHash}, ${shift(now, HOUR)}
          from recent where not is_full)
        select case when is_full then ${iso("first_end")} end as "retryAt" from recent`,
    ),
  );
  return retryAt;
}
