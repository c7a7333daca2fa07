import { and, eq, gt, sql } from "drizzle-orm";
import { only, type Tx } from "../db/database";
import { mailedCodes, outgoingMail, users, type CodePurpose } from "../db/schema";
import { CODES_PER_MAILBOX_HOUR, countCodeRequest, mailboxHash } from "./code-requests";
import { notifyUsers } from "./notify";
import { MAIL_PRIORITY } from "./outbox";

/**
 * Queues a code for whoever has this address, and does the same work if nobody has it. A mailbox
 * that has had its share gets none, and the result then says when it may have another.
 */
export async function queueCode(tx: Tx, purpose: CodePurpose, email: string, now: Date) {
  const asker = mailboxHash(purpose, email);
  const retryAt = await countCodeRequest(tx, asker, CODES_PER_MAILBOX_HOUR, now);
  if (retryAt) return retryAt;
  const userId = sql`(select id from users where email = ${email} for key share)`;
  // The new request stands in for earlier ones that could not be sent.
  const { kind, failures } = outgoingMail;
  await tx
    .delete(outgoingMail)
    .where(and(eq(outgoingMail.userId, userId), eq(kind, purpose), gt(failures, 0)));
  await tx
    .insert(outgoingMail)
    .values({ kind: purpose, priority: MAIL_PRIORITY.urgent, userId, dueAt: now, createdAt: now });
  return null;
}

export async function askToConfirmEmail(tx: Tx, userId: string, now: Date) {
  const { email } = only(
    await tx.select({ email: users.email }).from(users).where(eq(users.id, userId)),
  );
  return email === null ? null : queueCode(tx, "confirm_email", email, now);
}

/** Call it once the account has its new address. */
export async function notifyEmailChanged(tx: Tx, userId: string, formerAddress: string, now: Date) {
  await notifyUsers(tx, "email_changed", [userId], now);
  await tx.insert(outgoingMail).values({
    kind: "former_email",
    priority: MAIL_PRIORITY.ordinary,
    userId,
    address: formerAddress,
    dueAt: now,
    createdAt: now,
  });
  await askToConfirmEmail(tx, userId, now);
}

/** Also ends the reset codes that were mailed. */
export async function notifyPasswordChanged(tx: Tx, userId: string, now: Date) {
  await tx
    .delete(mailedCodes)
    .where(and(eq(mailedCodes.userId, userId), eq(mailedCodes.purpose, "reset_code")));
  await notifyUsers(tx, "password_changed", [userId], now);
}
