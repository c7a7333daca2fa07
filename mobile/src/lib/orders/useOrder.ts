import { errorText } from "@/i18n/errors";
import { useUserId } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { isOneOf, OPEN_STATUSES, Refusal, SECOND, type Order, type Role } from "@repasse/domain";
import { isRefusal } from "@/lib/api/failures";
import type { WriteOptions } from "@/lib/forms/useWrite";
import { queries } from "@/lib/reads/queries";
import { put } from "@/lib/cache/store";
import { pageOf } from "@/lib/reads/pages";
import { useCached, useCachedUnder, useRead, type Read } from "@/lib/reads/useRead";

/** How often to ask again about these orders, while any of them can still change. */
export function pollingFor(orders: Order[]): number | undefined {
  if (orders.some(({ status }) => status === "reserved")) return 3 * SECOND;
  const isUnderWay = (order: Order) =>
    isOneOf(OPEN_STATUSES, order.status) ||
    [order.payoutStatus, order.refundStatus].includes("pending") ||
    // A Pix sent at the last moment may yet arrive, and be refunded.
    (order.status === "cancelled" && order.refundStatus === "none");
  return orders.some(isUnderWay) ? 10 * SECOND : undefined;
}

/** The user's purchase or sale, drawn from the newest copy on the device: its own, or that in a list. */
export function useOrder(orderId: string, role: Role): Read<Order> {
  const userId = useUserId();
  const own = useCached(queries.order(orderId));
  const lists = useCachedUnder(
    "orders/",
    pageOf((all) => all.orderSchema),
  );
  const listed = lists.flatMap((list) => {
    const data = list.data.items.find(({ id }) => id === orderId);
    return data ? { data, savedAt: list.savedAt } : [];
  });
  // A timeline only grows, so its length orders the copies even if the clock was corrected.
  const [newest] = [...(own ? [own] : []), ...listed].sort(
    (a, b) => b.data.timeline.length - a.data.timeline.length || b.savedAt - a.savedAt,
  );

  const read = useRead(queries.order(orderId), { pollMs: newest && pollingFor([newest.data]) });
  // A link can lead to a sale on the buyer's screen, or to a purchase on the seller's.
  if (newest && newest.data[`${role}Id`] !== userId) {
    return { ...read, data: undefined, savedAt: undefined, error: new Refusal("not_found") };
  }
  return {
    ...read,
    data: newest?.data,
    savedAt: newest?.savedAt,
    loading: read.loading && !newest,
  };
}

/** For a write that moves an order. */
export const afterMove: WriteOptions<Order> = {
  onDone: (order) => put(queries.order(order.id), order),
  onFail(error) {
    // The order has moved on, and its new status is about to replace the dialog.
    if (isRefusal(error, "move_not_allowed")) showToast(errorText(error));
  },
};
