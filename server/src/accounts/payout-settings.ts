import {
  hasPassed,
  keyHoldEnd,
  Refusal,
  type PayoutSettings,
  type payoutSettingsEditSchema,
} from "@repasse/domain";
import { eq, sql } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import { users } from "../db/schema";
import { readEarlyPayouts } from "../ledger/early-limit";
import { hasRefusedTransfer, keySaved } from "../ledger/payee";
import { notifyUsers } from "../notices/notify";
import { checkCurrentPassword, wrongPassword } from "../sign-in/current-password";
import { isLiveUser, lockUser } from "../sign-in/sessions";

export async function readPayoutSettings(
  { database: { db }, clock, settings }: Context,
  userId: string,
): Promise<PayoutSettings> {
  const now = clock.now();
  const [user] = await db
    .select({
      pixKeyType: users.pixKeyType,
      pixKey: users.pixKey,
      heldUntil: users.pixKeyHeldUntil,
      hasRefusedTransfer: hasRefusedTransfer(sql`${userId}`).mapWith(Boolean),
    })
    .from(users)
    .where(isLiveUser(userId));
  if (!user) throw new Refusal("unauthorized");
  const { heldUntil, ...key } = user;
  return {
    ...key,
    pixKeyHeldUntil: heldUntil && !hasPassed(heldUntil, now) ? heldUntil.toISOString() : null,
    ...(await readEarlyPayouts(db, userId, now, settings.EARLY_PAYOUT_LIMIT_CENTS)),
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
      const pixKeyHeldUntil = keyHoldEnd(user.passwordResetAt, now);
      await tx
        .update(users)
        .set({ ...key, pixKeyHeldUntil })
        .where(eq(users.id, userId));
      await notifyUsers(tx, "pix_key_changed", [userId], now);
    }
    await keySaved(tx, userId, now);
  });
  return readPayoutSettings(context, userId);
}
