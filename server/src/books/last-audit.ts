import type { Db } from "../db/database";
import { lastAudit } from "../db/schema";

/** The count is of problems in the books. The link with the bank has its own `readBankHealth`. */
export async function readLastAudit(db: Db) {
  const [last] = await db.select().from(lastAudit);
  return last?.at ? { at: last.at.toISOString(), problems: last.problems } : null;
}
