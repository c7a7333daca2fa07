import { orderGroup, type Order, type OrderGroup } from "@repasse/domain";

export type WalletRow =
  { id: OrderGroup; kind: "heading" } | { id: string; kind: "featured" | "plain"; order: Order };

const isHold = (order: Order) => order.status === "reserved";

/**
 * Unpaid orders come first, since their time is running, then the next show with a large picture.
 * Orders are grouped again here, because a stored list may be days old.
 */
export function walletRows(orders: Order[], now: Date): WalletRow[] {
  // While one list is newer than the other, an order that changed group is in both.
  const latest = new Map<string, Order>();
  for (const order of orders) {
    const other = latest.get(order.id);
    if (!other || other.timeline.length < order.timeline.length) latest.set(order.id, order);
  }
  const inGroup = (group: OrderGroup) =>
    [...latest.values()].filter(({ status, show }) => {
      return orderGroup(status, show, now) === group;
    });

  const upcoming = inGroup("upcoming");
  const bought = upcoming.filter((order) => !isHold(order));
  const nextShow = bought.find(({ show }) => show.eventStatus !== "cancelled");
  const section = (id: OrderGroup, members: Order[]): WalletRow[] => {
    const rows = members.map((order): WalletRow => {
      return { id: order.id, kind: order === nextShow ? "featured" : "plain", order };
    });
    return rows.length > 0 ? [{ id, kind: "heading" }, ...rows] : [];
  };
  return [
    ...section("upcoming", [...upcoming.filter(isHold), ...bought]),
    ...section("past", inGroup("past")),
  ];
}
