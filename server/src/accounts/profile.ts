import {
  invalid,
  needsCurrentPassword,
  Refusal,
  type PayoutSettings,
  type payoutSettingsEditSchema,
  type profileEditSchema,
  type User,
} from "@repasse/domain";
import { and, eq, ne } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import { violatedUniqueIndex } from "../db/errors";
import { resetCodes, sessions, users } from "../db/schema";
import { restartTransfers } from "../ledger/owed";
import { readMe } from "./me";
import { hashPassword, passwordMatches } from "../sign-in/passwords";
import { isLiveUser, lockUser } from "../sign-in/sessions";
import { countTry, eraseTries, forgiveTries, type Guesser } from "../sign-in/throttle";

const wrongPassword = () => invalid({ currentPassword: "password_wrong" });

/** Returns the hash that matched, for the caller to compare again once it holds the lock. */
async function checkCurrentPassword(context: Context, userId: string, password: string) {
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

export async function editProfile(
  context: Context,
  { userId, tokenHash }: { userId: string; tokenHash: string },
  edit: z.output<typeof profileEditSchema>,
): Promise<User> {
  const { currentPassword, password, ...contact } = edit;
  const checkedHash =
    currentPassword && (await checkCurrentPassword(context, userId, currentPassword));
  const passwordHash = checkedHash && password ? await hashPassword(password) : undefined;

  try {
    return await context.database.transaction(async (tx) => {
      const user = await lockUser(tx, userId, "update");
      if (needsCurrentPassword(edit, user.email)) {
        if (!checkedHash) throw invalid({ currentPassword: "required" });
        if (checkedHash !== user.passwordHash) throw wrongPassword();
        // A code sent to the old address, or for the old password, must not open the account.
        await tx.delete(resetCodes).where(eq(resetCodes.userId, userId));
        if (user.email) await eraseTries(tx, [user.email]);
      }
      // The name is set to itself, so that an empty edit is still a valid statement.
      await tx
        .update(users)
        .set({ name: user.name, ...contact, passwordHash })
        .where(eq(users.id, userId));
      if (passwordHash) {
        await tx
          .delete(sessions)
          .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
      }
      return readMe(tx, userId);
    });
  } catch (error) {
    throw violatedUniqueIndex(error) ? invalid({ email: "email_taken" }) : error;
  }
}

export async function savePayoutSettings(
  context: Context,
  userId: string,
  { currentPassword, ...settings }: z.output<typeof payoutSettingsEditSchema>,
): Promise<PayoutSettings> {
  const checkedHash = await checkCurrentPassword(context, userId, currentPassword);
  await context.database.transaction(async (tx) => {
    const user = await lockUser(tx, userId, "update");
    if (checkedHash !== user.passwordHash) throw wrongPassword();
    await tx.update(users).set(settings).where(eq(users.id, userId));
    await restartTransfers(tx, userId, context.clock.now());
  });
  return settings;
}
