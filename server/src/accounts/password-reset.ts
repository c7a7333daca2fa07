import { randomInt } from "node:crypto";
import {
  HOUR,
  invalid,
  plainResetCode,
  Refusal,
  shift,
  type passwordResetSchema,
  type Session,
} from "@repasse/domain";
import type { ResetCode } from "@repasse/domain/operator";
import { and, eq, gt } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { resetCodes, sessions, users } from "../db/schema";
import { recordAction } from "../journal/actions";
import { sha256 } from "../base/secrets";
import { hashPassword } from "../sign-in/passwords";
import { admit } from "./sign-in";
import { countTry, eraseTries } from "../sign-in/throttle";

const CODE_LIFETIME = HOUR;
// No 0, O, 1, I or L, which are easily misread.
const ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

const newGroup = () =>
  Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");

async function lockByEmail(tx: Tx, email: string) {
  const [user] = await tx
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email))
    .for("update");
  return user?.id;
}

/** A new code replaces the account's earlier one. */
export async function issueResetCode(
  { database, clock }: Context,
  email: string,
): Promise<ResetCode> {
  const now = clock.now();
  const code = [newGroup(), newGroup(), newGroup()].join("-");
  const stored = { codeHash: sha256(plainResetCode(code)), expiresAt: shift(now, CODE_LIFETIME) };
  await database.transaction(async (tx) => {
    const userId = await lockByEmail(tx, email);
    if (!userId) throw new Refusal("not_found");
    await tx
      .insert(resetCodes)
      .values({ userId, ...stored })
      .onConflictDoUpdate({ target: resetCodes.userId, set: stored });
    await recordAction(tx, { action: "issue_reset_code", subject: userId, at: now });
  });
  return { email, code, expiresAt: stored.expiresAt.toISOString() };
}

export async function resetPassword(
  context: Context,
  { email, code, password }: z.output<typeof passwordResetSchema>,
  address: string,
): Promise<Session> {
  await countTry(context, { kind: "sign_in_from_address", address });
  await countTry(context, { kind: "reset_code", subject: email, address });
  const passwordHash = await hashPassword(password);
  const now = context.clock.now();
  const wrongCode = invalid({ code: "reset_code_wrong" });

  return context.database.transaction(async (tx) => {
    const userId = await lockByEmail(tx, email);
    if (!userId) throw wrongCode;
    const used = await tx
      .delete(resetCodes)
      .where(
        and(
          eq(resetCodes.userId, userId),
          eq(resetCodes.codeHash, sha256(code)),
          gt(resetCodes.expiresAt, now),
        ),
      )
      .returning();
    if (used.length === 0) throw wrongCode;
    await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
    await tx.delete(sessions).where(eq(sessions.userId, userId));
    await eraseTries(tx, [email, userId]);
    return admit(tx, userId, now);
  });
}
