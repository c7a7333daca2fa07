import { asc, eq, inArray } from "drizzle-orm";
import type { Db, Tx } from "../db/database";
import { alerts, codeRequests, mailedCodes, notices, outgoingMail, users } from "../db/schema";
import { mailboxHash } from "./code-requests";

/** Call it while the account still has its address. */
export async function eraseNotices(tx: Tx, userId: string) {
  const [user] = await tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
  if (user?.email) {
    const hashes = [
      mailboxHash("reset_code", user.email),
      mailboxHash("confirm_email", user.email),
    ];
    await tx.delete(codeRequests).where(inArray(codeRequests.askerHash, hashes));
  }
  for (const table of [alerts, notices, outgoingMail, mailedCodes]) {
    await tx.delete(table).where(eq(table.userId, userId));
  }
}

export async function exportNotices(db: Db, userId: string) {
  const { kind, at, read, orderId, eventId, dateId, amountCents } = notices;
  const { maxPriceCents, toldAt, createdAt } = alerts;
  return {
    notices: await db
      .select({ kind, at, read, orderId, eventId, dateId, amountCents })
      .from(notices)
      .where(eq(notices.userId, userId))
      .orderBy(asc(notices.id)),
    alerts: await db
      .select({ eventId: alerts.eventId, dateId: alerts.dateId, maxPriceCents, toldAt, createdAt })
      .from(alerts)
      .where(eq(alerts.userId, userId))
      .orderBy(asc(createdAt)),
  };
}
