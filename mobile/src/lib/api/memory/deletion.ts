import {
  blockersAmong,
  claimDeadline,
  hasPassed,
  Refusal,
  roleIn,
  type DeletionPreview,
} from "@repasse/domain";
import { move } from "./lifecycle";
import { orderAs } from "./orders";
import { transfersTo } from "./profile";
import type { Records } from "./records";
import type { UserRecord } from "./users";

const sum = <Item>(items: Item[], of: (item: Item) => number) =>
  items.reduce((total, item) => total + of(item), 0);

const dealingsOf = (records: Records, user: UserRecord) =>
  records.orders.flatMap((order) => {
    const role = roleIn(order, user.id);
    return role ? { order, role } : [];
  });

const listingsOf = (records: Records, user: UserRecord) =>
  records.listings.filter(({ sellerId }) => sellerId === user.id);

export function previewDeletion(records: Records, user: UserRecord): DeletionPreview {
  const orders = dealingsOf(records, user).map(({ order, role }) => orderAs(records, role, order));
  const bought = orders.filter(
    ({ buyerId, status }) => buyerId === user.id && status === "completed",
  );
  const cancelled = bought.filter(({ show }) => show.eventStatus === "cancelled");
  const ahead = bought.filter(
    (order) => !cancelled.includes(order) && !hasPassed(claimDeadline(order.show), records.now()),
  );
  const transfers = transfersTo(records, user.id);
  const unpaid = transfers.filter(
    ({ kind, status }) => status === "failed" || (kind === "refund" && status === "pending"),
  );
  const needingKey = unpaid.filter(
    ({ status, waitsFor }) => status === "failed" || waitsFor === "key",
  );
  const listings = listingsOf(records, user).filter(({ state }) => state !== "removed");
  return {
    ...blockersAmong(orders, user.id),
    listings: listings.length,
    holds: orders.filter(({ status }) => status === "reserved").length,
    unpaidCents: sum(unpaid, ({ amountCents }) => amountCents),
    mustClaimCents: sum(needingKey, ({ amountCents }) => amountCents),
    mayBeOwedCents: sum(cancelled, ({ totalCents }) => totalCents),
    ticketsAhead: sum(ahead, ({ qty }) => qty),
    debtCents: sum(transfers, ({ debtCents }) => debtCents),
    claimReference: user.id,
  };
}

export function deleteAccount(records: Records, user: UserRecord): void {
  const { blockers } = previewDeletion(records, user);
  if (blockers[0]) throw new Refusal(blockers[0].code, { blockers });

  for (const { order, role } of dealingsOf(records, user)) {
    if (order.status === "reserved") move(records, order, "account_deleted");
    if (role === "seller") order.details = null;
    else
      order.deliveryEmail = order.formerDeliveryEmail = order.deliveredTo = order.buyerNote = null;
    order.deliveryNoteRemoved ||= order.deliveryNote !== null;
    order.deliveryNote = order.reportReason = order.sellerReply = order.rulingMessage = null;
  }
  for (const listing of listingsOf(records, user)) {
    Object.assign(listing, { state: "removed", details: null });
  }
  records.notices = records.notices.filter(({ userId }) => userId !== user.id);
  records.alerts = records.alerts.filter(({ userId }) => userId !== user.id);
  records.users.splice(records.users.indexOf(user), 1);
}
