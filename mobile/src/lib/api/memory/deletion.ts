import {
  blockersAmong,
  priceOrder,
  Refusal,
  roleIn,
  type DeletionPreview,
  type Role,
} from "@repasse/domain";
import { move } from "./lifecycle";
import { orderAs } from "./orders";
import type { OrderRecord, Records } from "./records";
import type { UserRecord } from "./users";

const payoutCents = (order: OrderRecord) =>
  priceOrder(order.qty, order.unitPriceCents).subtotalCents;

function unpaidCents(order: OrderRecord, role: Role) {
  if (role === "seller") return order.payoutStatus === "failed" ? payoutCents(order) : 0;
  return order.refundStatus === "paid" ? 0 : order.refundCents;
}

const dealingsOf = (records: Records, user: UserRecord) =>
  records.orders.flatMap((order) => {
    const role = roleIn(order, user.id);
    return role ? { order, role } : [];
  });

const listingsOf = (records: Records, user: UserRecord) =>
  records.listings.filter(({ sellerId, state }) => sellerId === user.id && state !== "removed");

export function previewDeletion(records: Records, user: UserRecord): DeletionPreview {
  const dealings = dealingsOf(records, user);
  const orders = dealings.map(({ order, role }) => orderAs(records, role, order));
  return {
    blockers: blockersAmong(orders, user.id),
    listings: listingsOf(records, user).length,
    holds: dealings.filter(({ order }) => order.status === "reserved").length,
    unpaidCents: dealings.reduce((sum, { order, role }) => sum + unpaidCents(order, role), 0),
    claimReference: user.id,
  };
}

export function deleteAccount(records: Records, user: UserRecord): void {
  const { blockers } = previewDeletion(records, user);
  if (blockers[0]) throw new Refusal(blockers[0].code, { blockers });

  for (const { order, role } of dealingsOf(records, user)) {
    if (order.status === "reserved") move(records, order, "account_deleted");
    if (role === "buyer") order.deliveryEmail = null;
    order.deliveryNote = order.reportReason = null;
  }
  for (const listing of listingsOf(records, user)) listing.state = "removed";
  records.users.splice(records.users.indexOf(user), 1);
}
