import { hasPassed, reportDeadline, type PayoutSettings, type User } from "@repasse/domain";
import { earlyPaidCents, moneyOf } from "./money";
import { countUnread } from "./notices";
import type { OrderRecord, Records } from "./records";
import type { UserRecord } from "./users";

export const transfersTo = (records: Records, userId: string) =>
  records.orders.flatMap((order) =>
    moneyOf(records, order).transfers.filter(
      ({ kind }) => order[kind === "payout" ? "sellerId" : "buyerId"] === userId,
    ),
  );

const keyHoldOf = (records: Records, { pixKeyHeldUntil }: UserRecord) =>
  pixKeyHeldUntil && !hasPassed(pixKeyHeldUntil, records.now()) ? pixKeyHeldUntil : null;

export function profileOf(records: Records, record: UserRecord): User {
  const { password, resetCode, passwordResetAt, ...user } = record;
  function facts(order: OrderRecord) {
    const { eventName, timeZone } = records.showOf(order);
    return { orderId: order.id, eventName, timeZone };
  }
  const toSend = records.orders
    .flatMap((order) => {
      const { sellerId, status, qty, deliverBy } = order;
      const isDue = sellerId === user.id && status === "paid" && deliverBy !== null;
      return isDue ? { ...facts(order), qty, deliverBy } : [];
    })
    .sort((a, b) => a.deliverBy.localeCompare(b.deliverBy));
  const toConfirm = records.orders
    .flatMap((order) => {
      const { buyerId, status, deliveredAt } = order;
      if (buyerId !== user.id || status !== "delivered" || !deliveredAt) return [];
      return { ...facts(order), reportBy: reportDeadline(deliveredAt).toISOString() };
    })
    .sort((a, b) => a.reportBy.localeCompare(b.reportBy));
  return {
    ...user,
    pixKeyHeldUntil: keyHoldOf(records, record),
    unreadNotices: countUnread(records, user.id),
    salesToSend: toSend.length,
    nextToSend: toSend[0] ?? null,
    ordersToConfirm: toConfirm.length,
    nextToConfirm: toConfirm[0] ?? null,
    hasFailedTransfer: transfersTo(records, user.id).some(({ status }) => status === "failed"),
  };
}

export const payoutSettingsOf = (records: Records, user: UserRecord): PayoutSettings => ({
  pixKeyType: user.pixKeyType,
  pixKey: user.pixKey,
  pixKeyHeldUntil: keyHoldOf(records, user),
  earlyLimitCents: user.trusted ? null : records.earlyLimitCents,
  earlyPaidCents: user.trusted ? 0 : earlyPaidCents(records, user.id),
  hasRefusedTransfer: transfersTo(records, user.id).some(
    ({ status, refusals }) => status === "failed" || (status === "pending" && refusals > 0),
  ),
});
