import type { HistoryCause } from "../rules/moves";
import { ORDER_NOTICES, type OrderNoticeKind } from "../rules/notice-kinds";

/** A hold tells nobody, and a completed order is announced by its payout. */
const KINDS_BY_CAUSE: Partial<Record<HistoryCause, OrderNoticeKind[]>> = {
  payment: ["order_paid", "sale_made"],
  delivery: ["order_delivered"],
  report: ["problem_reported"],
  seller_cancelled: ["seller_cancelled"],
  never_delivered: ["never_delivered"],
  operator_completed: ["ruled_completed"],
  operator_refunded: ["ruled_refunded"],
  held_payout_refunded: ["ruled_refunded"],
  event_cancelled: ["date_cancelled"],
};

export const noticesOfKind = (kind: OrderNoticeKind) =>
  ORDER_NOTICES[kind].map((role) => ({ role, kind }));

/** Who is told what when an order moves for this cause. */
export const noticesOfMove = (cause: HistoryCause) =>
  (KINDS_BY_CAUSE[cause] ?? []).flatMap(noticesOfKind);
