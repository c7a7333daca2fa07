import { HOUR, MINUTE, shift } from "@repasse/domain";
import {
  AUDIT_PROBLEMS,
  isBalanced,
  type Audit,
  type BooksCheck,
  type Totals,
} from "@repasse/domain/operator";
import { lte, sql } from "drizzle-orm";
import type { Context } from "../context";
import { only, query } from "../db/database";
import { lastAudit } from "../db/schema";
import { positions } from "../ledger/movements";
import { readPausedAt } from "../ledger/pause";
import { readBankHealth } from "../payments/health";
import { chore } from "../sweeps/sweep";
import { CHECKS } from "./checks";
import { flowTotals, heldTotal } from "./totals";

const MAX_PROBLEMS_PER_CHECK = 100;
const AUDIT_EVERY = HOUR;

// What is held comes from the orders and transfers, and the rest from the movements.
const totals = sql`
  select * from (select ${flowTotals} from daily_totals) flows,
    (select ${heldTotal} from (${positions}) present) held`;

const problem = (check: BooksCheck, subject: string) => ({
  check,
  subject,
  message: AUDIT_PROBLEMS[check].en,
});

/** Checks the stock and the money, all as of one moment. */
const checkBooks = ({ database }: Context) =>
  database.bulk.transaction(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    const problems: Audit["problems"] = [];
    for (const check of Object.keys(CHECKS) as (keyof typeof CHECKS)[]) {
      const rows = await query<{ id: string }>(
        tx,
        // Materialized, or the planner would expect the limit to end the scan early.
        sql`with found as materialized (${CHECKS[check]}) select id from found limit ${MAX_PROBLEMS_PER_CHECK}`,
      );
      problems.push(...rows.map(({ id }) => problem(check, id)));
    }
    const sums = only(await query<Totals>(tx, totals));
    if (!isBalanced(sums)) problems.push(problem("balance", "totals"));
    return { problems, totals: sums };
  });

export async function audit(context: Context): Promise<Audit> {
  const { db } = context.database;
  const { problems, totals } = await checkBooks(context);
  const at = context.clock.now();
  const result = { at, problems: problems.length, dueAt: shift(at, AUDIT_EVERY) };
  await db
    .insert(lastAudit)
    .values(result)
    .onConflictDoUpdate({ target: lastAudit.id, set: result });

  const bank = await readBankHealth(context);
  return {
    problems: [
      ...problems,
      ...bank.problems.map((message) => ({ check: "bank", subject: "bank", message })),
    ],
    reconciledUntil: bank.reconciledUntil.toISOString(),
    pausedAt: await readPausedAt(db),
    totals,
  };
}

/** One process runs the audit each hour. The first comes an hour after the first start. */
export const auditRegularly = chore("audit", MINUTE, async (context) => {
  const now = context.clock.now();
  const next = { dueAt: shift(now, AUDIT_EVERY) };
  const [claimed] = await context.database.db
    .update(lastAudit)
    .set(next)
    .where(lte(lastAudit.dueAt, now))
    .returning();
  if (claimed) await audit(context);
  else await context.database.db.insert(lastAudit).values(next).onConflictDoNothing();
});
