import { invalid, Refusal, shift, type passwordResetSchema, type Session } from "@repasse/domain";
import type { ResetCode } from "@repasse/domain/operator";
import { and, eq, sql } from "drizzle-orm";
import type { z } from "zod";
import { sha256 } from "../base/secrets";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { resetCodes, sessions, users } from "../db/schema";
import { recordAction } from "../journal/actions";
import { notifyPasswordChanged, queueCode } from "../notices/account-mail";
import { CODE_LIFETIMES, findMailedCode, mayResetByMail, newCode } from "../notices/codes";
import { hashNewPassword } from "../sign-in/passwords";
import { countTry, eraseTries } from "../sign-in/throttle";
import { confirmAddress } from "./confirm-email";
import { openSession } from "./sign-in";

async function lockByEmail(tx: Tx, email: string) {
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email))
    .for("update");
  return user?.id;
}

/** For an operator to pass on. It replaces the one that they issued before. */
export async function issueResetCode(
  { database, clock }: Context,
  email: string,
  operatorId: string | null,
): Promise<ResetCode> {
  const now = clock.now();
  const { code, codeHash } = newCode();
  const stored = { codeHash, expiresAt: shift(now, CODE_LIFETIMES.reset_code) };
  await database.transaction(async (tx) => {
    const userId = await lockByEmail(tx, email);
    if (!userId) throw new Refusal("not_found");
    await tx
      .insert(resetCodes)
      .values({ userId, ...stored })
      .onConflictDoUpdate({ target: resetCodes.userId, set: stored });
    await recordAction(tx, { action: "issue_reset_code", operatorId, subject: userId, at: now });
  });
  return { email, code, expiresAt: stored.expiresAt.toISOString() };
}

/** Does the same work for any address. Whose it is, and what to send, is decided by the mail sweep. */
export async function askForResetCode(context: Context, email: string, address: string) {
  await countTry(context, { kind: "forgot_from_address", address });
  await context.database.transaction((tx) =>
    queueCode(tx, "reset_code", email, context.clock.now()),
  );
}

/** Accepts the operator's code, or the latest mailed one. The latter proves the address too. */
async function checkCode(tx: Tx, userId: string, code: string, now: Date) {
  const issued = await tx
    .select()
    .from(resetCodes)
    .where(
      and(
        eq(resetCodes.userId, userId),
        eq(resetCodes.codeHash, sha256(code)),
        sql`expires_at > ${now}`,
      ),
    );
  if (issued.length > 0) return true;
  const mailed = await findMailedCode(tx, "reset_code", code, now);
  if (mailed?.userId !== userId || !(await mayResetByMail(tx, userId))) return false;
  await confirmAddress(tx, mailed, now);
  return true;
}

export async function resetPassword(
  context: Context,
  { email, code, password }: z.output<typeof passwordResetSchema>,
  address: string,
): Promise<Session> {
  await countTry(context, { kind: "sign_in_from_address", address });
  const passwordHash = await hashNewPassword(password);
  await countTry(context, { kind: "reset_code", subject: email, address });
  const now = context.clock.now();

  return context.database.transaction(async (tx) => {
    const userId = await lockByEmail(tx, email);
    if (!userId || !(await checkCode(tx, userId, code, now))) {
      throw invalid({ code: "reset_code_wrong" });
    }
    await tx.update(users).set({ passwordHash, passwordResetAt: now }).where(eq(users.id, userId));
    await tx.delete(resetCodes).where(eq(resetCodes.userId, userId));
    await tx.delete(sessions).where(eq(sessions.userId, userId));
    await eraseTries(tx, [email, userId]);
    await notifyPasswordChanged(tx, userId, now);
    return openSession(context, tx, userId);
  });
}
