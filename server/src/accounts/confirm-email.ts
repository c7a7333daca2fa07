import { invalid, Refusal, SECOND, timeBetween } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { askToConfirmEmail } from "../notices/account-mail";
import { findMailedCode } from "../notices/codes";
import { lockUser } from "../sign-in/sessions";
import { countTry } from "../sign-in/throttle";

export async function confirmAddress(db: Db, proof: { userId: string; email: string }, now: Date) {
  await db.execute(sql`
    update users set email_confirmed_at = coalesce(email_confirmed_at, ${now}),
      email_refused_at = null
    where id = ${proof.userId} and email = ${proof.email}`);
}

/** Needs no sign-in, since the link may open on another device. Using it again does no harm. */
export async function confirmEmail(context: Context, code: string, address: string) {
  await countTry(context, { kind: "sign_in_from_address", address });
  const { database, clock } = context;
  const mailed = await findMailedCode(database.db, "confirm_email", code, clock.now());
  if (!mailed) throw invalid({ code: "reset_code_wrong" });
  await confirmAddress(database.db, mailed, clock.now());
}

export async function resendConfirmation({ database, clock }: Context, userId: string) {
  const now = clock.now();
  await database.transaction(async (tx) => {
    const user = await lockUser(tx, userId, "share");
    if (user.emailConfirmedAt && !user.emailRefusedAt) return;
    const retryAt = await askToConfirmEmail(tx, userId, now);
    if (!retryAt) return;
    const retryAfterSeconds = Math.ceil(timeBetween(now, retryAt) / SECOND);
    throw new Refusal("too_many_requests", { retryAfterSeconds });
  });
}
