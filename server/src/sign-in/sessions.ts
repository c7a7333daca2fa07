import { DAY, hasPassed, HOUR, Refusal, shift } from "@repasse/domain";
import { and, eq, isNull, sql } from "drizzle-orm";
import type { Context } from "../context";
import { batched } from "../db/batched";
import type { Db, Tx } from "../db/database";
import { sessions, users } from "../db/schema";
import { newSecret, sha256 } from "../base/secrets";

const IDLE_LIFETIME = 180 * DAY;
/** A session in use is written at most this often. */
const RENEWAL_STEP = HOUR;

export async function startSession(db: Db, userId: string, now: Date): Promise<string> {
  const token = newSecret();
  await db
    .insert(sessions)
    .values({ tokenHash: sha256(token), userId, expiresAt: shift(now, IDLE_LIFETIME) });
  return token;
}

const sessionByHash = batched<{ tokenHash: string }, { userId: string; expiresAt: string }>({
  params: { tokenHash: "text" },
  maxBatchSize: 100,
  statement: sql`
    select user_id as "userId", expires_at as "expiresAt"
    from sessions where token_hash = params."tokenHash"`,
});

export async function findSession({ database: { db }, clock }: Context, token: string) {
  const tokenHash = sha256(token);
  const now = clock.now();
  const [session] = await sessionByHash(db, { tokenHash });
  if (!session || hasPassed(session.expiresAt, now)) throw new Refusal("unauthorized");
  const expiresAt = shift(now, IDLE_LIFETIME);
  if (shift(session.expiresAt, RENEWAL_STEP) < expiresAt) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
  }
  return { userId: session.userId, tokenHash };
}

export async function endSession({ database }: Context, tokenHash: string) {
  await database.db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export const isLiveUser = (userId: string) => and(eq(users.id, userId), isNull(users.deletedAt));

/** Keeps the account from being deleted until the transaction ends, or finds that it has been. */
export async function lockUser(tx: Tx, userId: string, strength: "share" | "update") {
  const [user] = await tx.select().from(users).where(isLiveUser(userId)).for(strength);
  if (!user) throw new Refusal("unauthorized");
  return user;
}
