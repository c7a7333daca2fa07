import { DAY, MINUTE, shift } from "@repasse/domain";
import { eq, sql } from "drizzle-orm";
import { readLastAudit } from "../books/last-audit";
import type { Context } from "../context";
import { query } from "../db/database";
import { operatorMailings, type OperatorMailKind } from "../db/schema";
import { inBatches } from "../sweeps/in-batches";
import { MAIL_PRIORITY } from "../notices/outbox";
import { readBankHealth } from "../payments/health";
import { countAttention } from "./attention";

/** Mails every operator, unless this kind went in the last day. Says how many were mailed. */
async function mailDaily({ database, clock }: Context, kind: OperatorMailKind, count: number) {
  const now = clock.now();
  const queued = await query(
    database.db,
    sql`
    with team as (select id from operators where joined_at is not null and removed_at is null),
    turn as (
      insert into operator_mailings as m (kind, queued_at)
      select ${kind}, ${now} where exists (select from team)
      on conflict (kind) do update set queued_at = ${now} where m.queued_at <= ${shift(now, -DAY)}
      returning kind)
    insert into outgoing_mail (kind, priority, operator_id, count, due_at, created_at)
    select turn.kind, ${MAIL_PRIORITY.urgent}, team.id, ${count}, ${now}, ${now} from turn, team
    returning 1`,
  );
  return queued.length;
}

/** An alarm goes at once, again each day that it lasts, and at once if it ends and comes back. */
async function soundAlarm(context: Context, kind: OperatorMailKind, problems: number) {
  if (problems > 0) return mailDaily(context, kind, problems);
  await context.database.db.delete(operatorMailings).where(eq(operatorMailings.kind, kind));
  return 0;
}

async function checkAll(context: Context) {
  const { isUnread } = await readBankHealth(context);
  const audit = await readLastAudit(context.database.db);
  const { total } = await countAttention(context);
  return (
    (await soundAlarm(context, "bank_unread", Number(isUnread))) +
    (await soundAlarm(context, "audit_failed", audit?.problems ?? 0)) +
    (total > 0 ? await mailDaily(context, "digest", total) : 0)
  );
}

export function mailOperators() {
  // The first pass is skipped: after a restart, the bank is unread until its own sweep has run.
  let passes = 0;
  return inBatches("operators' mail", MINUTE, async (context) =>
    passes++ > 0 && context.mailer ? checkAll(context) : 0,
  );
}
