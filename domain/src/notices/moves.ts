import type { HistoryCause } from "../rules/moves";
import { ORDER_NOTICES, type OrderNoticeKind } from "../rules/notice-kinds";

/** A hold tells nobody, and a completed order is announced by its payout. */
const KINDS_BY_CAUSE: Record<HistoryCause, OrderNoticeKind[]> = {
  reservation: [],
  hold_lapsed: [],
  hold_given_up: [],
  account_deleted: [],
  account_suspended: [],
  listing_removed: [],
  event_closed: [],
  confirmation: [],
  no_report: [],
  payment: ["order_paid", "sale_made"],
  delivery: ["order_delivered"],
  report: ["problem_reported"],
  seller_cancelled: ["seller_cancelled"],
  never_delivered: ["never_delivered"],
  operator_completed: ["ruled_completed"],
  operator_refunded: ["ruled_refunded"],
  claim: ["claim_opened"],
  held_payout_refunded: ["ruled_refunded"],
  seller_late: ["buyer_cancelled"],
  date_moved: ["buyer_cancelled"],
  seller_suspended: ["buyer_cancelled"],
  forced_return: ["pix_returned"],
  cancelled_after_payout: ["refunded_after_payout"],
  payout_stands: ["ruled_completed"],
  event_cancelled: ["date_cancelled"],
};

export const noticesOfKind = (kind: OrderNoticeKind) =>
  ORDER_NOTICES[kind].map((role) => ({ role, kind }));

/** Who is told what when an order moves for this cause. */
export const noticesOfMove = (cause: HistoryCause) =>
  (KINDS_BY_CAUSE[cause] ?? []).flatMap(noticesOfKind);
