import { DAY, HOUR, MINUTE, SECOND, shift } from "@repasse/domain";
import { and, eq, gt, lte, or, sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { reconciliations } from "../db/schema";
import { chore, type Sweep } from "../sweeps/sweep";
import { readPeriod } from "./read-period";

type Progress = typeof reconciliations.$inferSelect;
type Pass = Progress["pass"];

/** How long a Pix can be taken back, and so the furthest back that we ever need to read. */
const RETURN_WINDOW = 90 * DAY;

/** A pass that does not finish is due again after this, however seldom it runs. */
const RETRY_PAUSE = 10 * MINUTE;

/** Each pass reads on from where it last ended, less its overlap. */
const PASSES: Record<Pass, { every: number; overlap: number }> = {
  live: { every: 5 * SECOND, overlap: 10 * SECOND },
  recent: { every: 2 * MINUTE, overlap: 10 * MINUTE },
  // A bank can list a Pix long after it settled.
  late: { every: HOUR, overlap: 6 * HOUR },
  // The list goes by the time of the Pix, not of its return.
  returns: { every: DAY, overlap: RETURN_WINDOW },
};
const STEADY_PASSES: Pass[] = ["recent", "late", "returns"];

/** A start may follow a restore or an outage, so the recent pass is due at once. */
export async function beginReconciling(db: Db, now: Date) {
  const passes = Object.keys(PASSES) as Pass[];
  await db
    .insert(reconciliations)
    .values(passes.map((pass) => ({ pass, readUntil: now, dueAt: shift(now, PASSES[pass].every) })))
    .onConflictDoUpdate({
      target: reconciliations.pass,
      set: { dueAt: now },
      setWhere: eq(reconciliations.pass, "recent"),
    });
}

/** A time further ahead than a pass ever waits was written by a wrong clock, and counts as due. */
const isDue = (pass: Pass, now: Date) =>
  or(
    lte(reconciliations.dueAt, now),
    gt(reconciliations.dueAt, shift(now, PASSES[pass].every + MINUTE)),
  );

function claimPass({ database, clock }: Context, pass: Pass, onlyIf?: SQL) {
  const now = clock.now();
  return database.db
    .update(reconciliations)
    .set({ dueAt: shift(now, Math.min(PASSES[pass].every, RETRY_PAUSE)) })
    .where(and(eq(reconciliations.pass, pass), isDue(pass, now), onlyIf))
    .returning();
}

function startOf({ pass, readUntil }: Progress, now: Date) {
  const start = shift(readUntil, -PASSES[pass].overlap);
  if (pass === "live") {
    // It rests while nothing can be paid, and leaves older Pix to the recent pass.
    const earliest = shift(now, -PASSES.recent.every);
    return start > earliest && start < now ? start : earliest;
  }
  // A mark in the future has lost the point that was really reached.
  return readUntil > shift(now, MINUTE) ? shift(now, -RETURN_WINDOW) : start;
}

async function runPass(context: Context, progress: Progress) {
  const { database, clock } = context;
  const end = clock.now();
  const withReturns = progress.pass === "returns";
  if (!(await readPeriod(context, startOf(progress, end), end, { withReturns }))) return;
  await database.db
    .update(reconciliations)
    .set({
      readUntil: sql`least(greatest(${reconciliations.readUntil}, ${end}), ${clock.now()})`,
      dueAt: shift(end, PASSES[progress.pass].every),
    })
    .where(eq(reconciliations.pass, progress.pass));
}

/** Finds each payment or return whose callback never came, however long anything was down. */
export const reconcile: Sweep<Progress> = {
  name: "reconciliation",
  pause: 10 * SECOND,
  concurrency: STEADY_PASSES.length,
  async claim(context) {
    const now = context.clock.now();
    const anyDue = STEADY_PASSES.map((pass) =>
      and(eq(reconciliations.pass, pass), isDue(pass, now)),
    );
    const due = await context.database.db
      .select()
      .from(reconciliations)
      .where(or(...anyDue));
    return (await Promise.all(due.map(({ pass }) => claimPass(context, pass)))).flat();
  },
  handle: runPass,
};

/** A hold whose time is up is asked about by the sweep that lapses it. */
const someHoldHasACharge = (now: Date) => sql`(
  select true from orders
  where status = 'reserved' and reserved_until > ${now} and payment_ref is not null
  order by reserved_until limit 1)`;

/** Finds a lost callback's Pix in seconds. One listing serves every open page, in every process. */
export const watchOpenCharges = chore("open charges", 2 * SECOND, async (context) => {
  const [progress] = await claimPass(context, "live", someHoldHasACharge(context.clock.now()));
  if (progress) await runPass(context, progress);
});
