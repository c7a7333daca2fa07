import {
  DAY,
  hasPassed,
  invalid,
  needsCurrentPassword,
  shift,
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
import { checkCurrentPassword, wrongPassword } from "../sign-in/current-password";
import { hashNewPassword } from "../sign-in/passwords";
import { lockUser } from "../sign-in/sessions";
import { eraseTries } from "../sign-in/throttle";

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
      if (passwordHash) {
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

/** Whoever took an account over by a reset must not be able to redirect its money at once. */
const KEY_HOLD_AFTER_RESET = DAY;

export async function readPayoutSettings(
  context: Context,
  userId: string,
): Promise<PayoutSettings> {
  const me = await readMe(context, context.database.db, userId);
  return {
    pixKeyType: me.pixKeyType,
    pixKey: me.pixKey,
    pixKeyHeldUntil: me.pixKeyHeldUntil,
    earlyLimitCents: me.trusted ? null : context.settings.EARLY_PAYOUT_LIMIT_CENTS,
    earlyPaidCents: 0,
    hasRefusedTransfer: me.hasFailedTransfer,
  };
}

export async function savePayoutSettings(
  context: Context,
  userId: string,
  { currentPassword, ...key }: z.output<typeof payoutSettingsEditSchema>,
): Promise<PayoutSettings> {
  const checkedHash = await checkCurrentPassword(context, userId, currentPassword);
  await context.database.transaction(async (tx) => {
    const user = await lockUser(tx, userId, "update");
    if (checkedHash !== user.passwordHash) throw wrongPassword();
    const now = context.clock.now();
    if (key.pixKey !== user.pixKey) {
      const holdEnd = user.passwordResetAt && shift(user.passwordResetAt, KEY_HOLD_AFTER_RESET);
      const pixKeyHeldUntil = holdEnd && !hasPassed(holdEnd, now) ? holdEnd : null;
      await tx
        .update(users)
        .set({ ...key, pixKeyHeldUntil })
        .where(eq(users.id, userId));
    }
    await restartTransfers(tx, userId, now);
  });
  return readPayoutSettings(context, userId);
}
