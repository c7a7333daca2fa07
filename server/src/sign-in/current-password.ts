import { invalid, Refusal } from "@repasse/domain";
import type { Context } from "../context";
import { users } from "../db/schema";
import { passwordMatches } from "./passwords";
import { isLiveUser } from "./sessions";
import { countTry, forgiveTries, type Guesser } from "./throttle";

export const wrongPassword = () => invalid({ currentPassword: "password_wrong" });

/** Returns the hash that matched, for the caller to compare again once it holds the lock. */
export async function checkCurrentPassword(context: Context, userId: string, password: string) {
  const { db } = context.database;
  const guesser: Guesser = { kind: "current_password", subject: userId };
  await countTry(context, guesser);
  const [user] = await db
    .select({ hash: users.passwordHash })
    .from(users)
    .where(isLiveUser(userId));
  if (!user) throw new Refusal("unauthorized");
  if (!(await passwordMatches(user.hash, password))) throw wrongPassword();
  await forgiveTries(db, guesser);
  return user.hash;
}
