import { invalid, needsCurrentPassword, type profileEditSchema, type User } from "@repasse/domain";
import { and, eq, ne } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import { violatedUniqueIndex } from "../db/errors";
import { resetCodes, sessions, users } from "../db/schema";
import { notifyEmailChanged, notifyPasswordChanged } from "../notices/account-mail";
import { checkCurrentPassword, wrongPassword } from "../sign-in/current-password";
import { hashNewPassword } from "../sign-in/passwords";
import { lockUser } from "../sign-in/sessions";
import { eraseTries } from "../sign-in/throttle";
import { readMe } from "./me";

export async function editProfile(
  context: Context,
  { userId, tokenHash }: { userId: string; tokenHash: string },
  edit: z.output<typeof profileEditSchema>,
): Promise<User> {
  const { currentPassword, password, ...contact } = edit;
  const checkedHash =
    currentPassword && (await checkCurrentPassword(context, userId, currentPassword));
  const passwordHash = checkedHash && password ? await hashNewPassword(password) : undefined;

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
      const isNewEmail = contact.email !== undefined && contact.email !== user.email;
      const unconfirmed = isNewEmail && { emailConfirmedAt: null, emailRefusedAt: null };
      // The name is set to itself, so that an empty edit is still a valid statement.
      await tx
        .update(users)
        .set({ name: user.name, ...contact, ...unconfirmed, passwordHash })
        .where(eq(users.id, userId));
      const now = context.clock.now();
      if (isNewEmail && user.email) await notifyEmailChanged(tx, userId, user.email, now);
      if (passwordHash) {
        await notifyPasswordChanged(tx, userId, now);
        await tx
          .delete(sessions)
          .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, tokenHash)));
      }
      return readMe(context, tx, userId);
    });
  } catch (error) {
    throw violatedUniqueIndex(error) ? invalid({ email: "email_taken" }) : error;
  }
}
