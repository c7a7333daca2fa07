import type { Role } from "./orders";

/** Each kind of notice about an order, with the parties who get it. */
export const ORDER_NOTICES = {
  order_paid: ["buyer"],
  sale_made: ["seller"],
  send_soon: ["seller"],
  seller_late: ["buyer"],
  delivery_email_corrected: ["seller"],
  order_delivered: ["buyer"],
  report_soon: ["buyer"],
  show_tomorrow: ["buyer"],
  problem_reported: ["seller"],
  claim_opened: ["seller"],
  seller_replied: ["buyer"],
  ruled_completed: ["buyer", "seller"],
  ruled_refunded: ["buyer", "seller"],
  seller_cancelled: ["buyer", "seller"],
  buyer_cancelled: ["buyer", "seller"],
  never_delivered: ["buyer", "seller"],
  pix_returned: ["buyer", "seller"],
  pix_partly_returned: ["seller"],
  seller_suspended: ["buyer"],
  date_moved: ["buyer", "seller"],
  date_cancelled: ["buyer", "seller"],
  date_cancelled_after_payout: ["buyer", "seller"],
  refunded_after_payout: ["buyer", "seller"],
} as const satisfies Record<string, readonly Role[]>;
export type OrderNoticeKind = keyof typeof ORDER_NOTICES;

/** The notices that the clock causes. Each is dropped if it is no longer true at its turn. */
export const REMINDER_KINDS = ["send_soon", "seller_late", "report_soon", "show_tomorrow"] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export const TRANSFER_NEWS = [
  "sent",
  "refused",
  "failed",
  "came_back",
  "held",
  "waits_for_key",
  "waits_for_new_key",
  "waits_for_show",
] as const;
export type TransferNews = (typeof TRANSFER_NEWS)[number];
export type TransferNoticeKind = `${"payout" | "refund"}_${TransferNews}`;

export const USER_NOTICE_KINDS = [
  "listing_removed",
  "listing_date_moved",
  "listing_date_cancelled",
  "account_suspended",
  "account_restored",
  "password_changed",
  "email_changed",
  "pix_key_changed",
] as const;
export type UserNoticeKind = (typeof USER_NOTICE_KINDS)[number];

export type NoticeKind = OrderNoticeKind | TransferNoticeKind | UserNoticeKind | "tickets_on_offer";

export const NOTICE_KINDS = [
  ...(Object.keys(ORDER_NOTICES) as OrderNoticeKind[]),
  ...TRANSFER_NEWS.flatMap((news) => [`payout_${news}`, `refund_${news}`] as const),
  ...USER_NOTICE_KINDS,
  "tickets_on_offer",
] as const satisfies NoticeKind[];
