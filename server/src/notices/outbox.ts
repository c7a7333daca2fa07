import { sql } from "drizzle-orm";
import type { Context } from "../context";
import { only, query } from "../db/database";
import { iso } from "../db/fragments";

/** Someone is watching their inbox for urgent mail: a code, or an operator's alarm. */
export const MAIL_PRIORITY = { urgent: 0, ordinary: 1, alert: 2 } as const;

export async function readMailQueue({ database, settings }: Context) {
  const queue = await query<{ waiting: number; failing: number; oldestAt: string | null }>(
    database.db,
    sql`select count(*)::int as waiting, count(*) filter (where failures > 0)::int as failing,
        ${iso("min(created_at)")} as "oldestAt"
      from outgoing_mail`,
  );
  return { enabled: settings.MAIL_URL !== "none", ...only(queue) };
}
