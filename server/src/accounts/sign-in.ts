import {
  invalid,
  Refusal,
  type Session,
  type signInSchema,
  type signUpSchema,
} from "@repasse/domain";
import { eq } from "drizzle-orm";
import { v7 as newId } from "uuid";
import type { z } from "zod";
import type { Context } from "../context";
import type { Db, Tx } from "../db/database";
import { users } from "../db/schema";
import { askToConfirmEmail } from "../notices/account-mail";
import { readMe } from "./me";
import { hashNewPassword, passwordMatches } from "../sign-in/passwords";
import { startSession } from "../sign-in/sessions";
import { countTry, forgiveTries, type Guesser } from "../sign-in/throttle";

export async function openSession(context: Context, tx: Tx, userId: string): Promise<Session> {
  const token = await startSession(tx, userId, context.clock.now());
  return { token, user: await readMe(context, tx, userId) };
}

export async function signUp(
  context: Context,
  { password, ...profile }: z.output<typeof signUpSchema>,
): Promise<Session> {
  const passwordHash = await hashNewPassword(password);
  const now = context.clock.now();
  return context.database.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ ...profile, id: newId(), passwordHash, createdAt: now })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (!user) throw invalid({ email: "email_taken" });
    await askToConfirmEmail(tx, user.id, now);
    return openSession(context, tx, user.id);
  });
}

export async function signIn(
  context: Context,
  { email, password }: z.output<typeof signInSchema>,
  address: string,
): Promise<Session> {
  const { database } = context;
  const guesser: Guesser = { kind: "sign_in", subject: email, address };
  await countTry(context, { kind: "sign_in_from_address", address });
  await countTry(context, guesser);

  const byEmail = (db: Db) =>
    db.select({ id: users.id, hash: users.passwordHash }).from(users).where(eq(users.email, email));
  const [checked] = await byEmail(database.db);
  if (!(await passwordMatches(checked?.hash, password))) throw new Refusal("wrong_credentials");

  return database.transaction(async (tx) => {
    // The password may have been changed, or the account deleted, while it was being checked.
    const [user] = await byEmail(tx).for("share");
    if (!user || user.hash !== checked?.hash) throw new Refusal("wrong_credentials");
    await forgiveTries(tx, guesser);
    return openSession(context, tx, user.id);
  });
}
