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
import { readMe } from "./me";
import { hashPassword, passwordMatches } from "../sign-in/passwords";
import { startSession } from "../sign-in/sessions";
import { countTry, forgiveTries, type Guesser } from "../sign-in/throttle";

export async function admit(tx: Tx, userId: string, now: Date): Promise<Session> {
  return { token: await startSession(tx, userId, now), user: await readMe(tx, userId) };
}

export async function signUp(
  { database, clock }: Context,
  { password, ...profile }: z.output<typeof signUpSchema>,
): Promise<Session> {
  const passwordHash = await hashPassword(password);
  const now = clock.now();
  return database.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ ...profile, id: newId(), passwordHash, createdAt: now })
      .onConflictDoNothing({ target: users.email })
      .returning({ id: users.id });
    if (!user) throw invalid({ email: "email_taken" });
    return admit(tx, user.id, now);
  });
}

export async function signIn(
  context: Context,
  { email, password }: z.output<typeof signInSchema>,
  address: string,
): Promise<Session> {
  const { database, clock } = context;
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
    return admit(tx, user.id, clock.now());
  });
}
