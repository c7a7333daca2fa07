import { asc, eq } from "drizzle-orm";
import type { Db, Tx } from "../db/database";
import { alerts, mailedCodes, notices, outgoingMail } from "../db/schema";

export async function eraseNotices(tx: Tx, userId: string) {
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
