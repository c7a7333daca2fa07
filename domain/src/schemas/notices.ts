import { z } from "zod";
import { NOTICE_KINDS } from "../rules/notice-kinds";
import { ROLES } from "../rules/orders";
import { plainResetCode } from "./accounts";
import { catalogueId, cents, emailField, priceCentsField, requiredLine, timestamp } from "./fields";

/** A notice holds no words: the app and the mail both write them from these facts. */
export const noticeSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTICE_KINDS),
  at: timestamp,
  read: z.boolean(),
  orderId: z.string().nullable(),
  eventId: z.string().nullable(),
  dateId: z.string().nullable(),
  /** A transfer's amount, or the price of one ticket that an alert found. */
  amountCents: cents.nullable(),
  show: z
    .object({
      eventName: z.string(),
      venueName: z.string(),
      timeZone: z.string(),
      startsAt: timestamp.nullable(),
    })
    .nullable(),
  /** The order as it is now, so that a deadline follows a date that has moved. */
  order: z
    .object({
      role: z.enum(ROLES),
      qty: z.int(),
      totalCents: cents,
      deliverBy: timestamp,
      reportBy: timestamp.nullable(),
      claimUntil: timestamp,
      formerStartsAt: timestamp.nullable(),
    })
    .nullable(),
});
export type UserNotice = z.infer<typeof noticeSchema>;

export const readNoticesSchema = z
  .object({
    /** One notice. Without it, all are marked. */
    id: z
      .string()
      .regex(/^\d{1,15}$/, "unknown_choice")
      .optional(),
  })
  .nullish();

export const MAX_ALERTS = 50;

export const alertEditSchema = z.object({
  dateId: catalogueId.nullish(),
  /** For one ticket, before the fee. */
  maxPriceCents: priceCentsField.nullish(),
});
export type AlertInput = z.input<typeof alertEditSchema>;

export const alertSchema = z.object({
  eventId: z.string(),
  dateId: z.string().nullable(),
  maxPriceCents: cents.nullable(),
  eventName: z.string(),
  timeZone: z.string(),
  /** Of the chosen date. */
  startsAt: timestamp.nullable(),
  dateLabel: z.string().nullable(),
  createdAt: timestamp,
});
export type TicketAlert = z.infer<typeof alertSchema>;

export const forgotSchema = z.object({ email: emailField });
export type ForgotInput = z.input<typeof forgotSchema>;

export const confirmEmailSchema = z.object({ code: requiredLine(40).transform(plainResetCode) });
export type ConfirmEmailInput = z.input<typeof confirmEmailSchema>;
