import { HOUR, MINUTE, Refusal, shift } from "@repasse/domain";
import { and, eq, gt, isNull, not, sql } from "drizzle-orm";
import { newSecret, sha256 } from "../base/secrets";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { operators, operatorSessions } from "../db/schema";
import { chore } from "../sweeps/sweep";

const IDLE_LIFETIME = 30 * MINUTE;
const LONGEST_LIFETIME = 12 * HOUR;

const isLive = (now: Date) => sql`(
  ${gt(operatorSessions.usedAt, shift(now, -IDLE_LIFETIME))}
  and ${gt(operatorSessions.startedAt, shift(now, -LONGEST_LIFETIME))})`;

export async function startOperatorSession(tx: Tx, operatorId: string, now: Date) {
  const token = newSecret();
  await tx
    .insert(operatorSessions)
    .values({ tokenHash: sha256(token), operatorId, startedAt: now, usedAt: now });
  return token;
}

/** Finds whose session this is, and counts the call as activity. */
export async function resumeOperatorSession({ database, clock }: Context, token: string) {
  const now = clock.now();
  const [operator] = await database.db
    .update(operatorSessions)
    .set({ usedAt: now })
    .from(operators)
    .where(
      and(
        eq(operatorSessions.tokenHash, sha256(token)),
        eq(operators.id, operatorSessions.operatorId),
        isNull(operators.removedAt),
        isLive(now),
      ),
    )
    .returning({ id: operatorSessions.operatorId });
  if (!operator) throw new Refusal("unauthorized");
  return operator;
}

export async function endOperatorSession({ database }: Context, token: string) {
  await database.db.delete(operatorSessions).where(eq(operatorSessions.tokenHash, sha256(token)));
}

export const dropEndedSessions = chore("operator sessions", HOUR, async ({ database, clock }) => {
  await database.db.delete(operatorSessions).where(not(isLive(clock.now())));
});
