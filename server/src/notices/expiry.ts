import { DAY, MINUTE, shift } from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import { query } from "../db/database";
import { inBatches } from "../sweeps/in-batches";

const NOTICE_LIFETIME = 180 * DAY;
const ROWS_AT_ONCE = 2000;

const dropSome = (table: SQL, isOld: SQL) => sql`
  delete from ${table} where ctid = any (array(
    select ctid from ${table} where ${isOld} limit ${ROWS_AT_ONCE} for update skip locked))
  returning 1`;

export const dropOldNotices = inBatches("old notices", MINUTE, async ({ database, clock }) => {
  const now = clock.now();
  const dropped = await query(
    database.db,
    sql`
      with old as (${dropSome(sql`notices`, sql`at <= ${shift(now, -NOTICE_LIFETIME)}`)}),
        codes as (${dropSome(sql`mailed_codes`, sql`expires_at <= ${now}`)}),
        requests as (${dropSome(sql`code_requests`, sql`expires_at <= ${now}`)})
      select from old union all select from codes union all select from requests`,
  );
  return dropped.length;
});
