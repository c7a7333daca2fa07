import { MINUTE } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { resetCodes, sessions, throttles } from "../db/schema";
import { chore } from "../sweeps/sweep";

export const dropExpiredSecrets = chore("expired secrets", MINUTE, async ({ database, clock }) => {
  for (const table of [sessions, resetCodes, throttles]) {
    await database.db.execute(sql`
      delete from ${table} where ctid = any (array(
        select ctid from ${table} where expires_at <= ${clock.now()} for update skip locked))`);
  }
});
