import { z } from "zod";
import { HISTORY_CAUSES } from "../rules/moves";
import { ORDER_GROUPS, ORDER_STATUSES, ROLES, TRANSFER_STATUSES } from "../rules/orders";
import { TRANSFER_WAITS } from "../rules/transfers";
import { showSchema } from "./catalogue";
import { pageQuerySchema } from "./envelopes";
import {
  cents,
  emailField,
  optionalText,
  priceCentsField,
  problem,
  quantityField,
  recordId,
  requiredText,
  timestamp,
} from "./fields";

const timelineEntrySchema = z.object({
  status: z.enum(ORDER_STATUSES),
  at: timestamp,
  cause: z.enum(HISTORY_CAUSES),
});

export const orderSchema = z.object({
  id: z.string(),
  buyerId: z.string(),
  sellerId: z.string(),
  listingId: z.string(),
  eventId: z.string(),
  dateId: z.string(),
  sectorId: z.string(),
  ticketType: z.string(),
  show: showSchema,
  qty: z.int(),
  unitPriceCents: cents,
  feeCents: cents,
  totalCents: cents,
  deliveryEmail: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  timeline: z.array(timelineEntrySchema),
  paymentRef: z.string().nullable(),
  paymentUrl: z.string().nullable(),
  reservedUntil: timestamp,
  deliveredAt: timestamp.nullable(),
  deliveryNote: z.string().nullable(),
  reportReason: z.string().nullable(),
  payoutStatus: z.enum(TRANSFER_STATUSES),
  payoutWaitsFor: z.enum(TRANSFER_WAITS).nullable(),
  refundStatus: z.enum(TRANSFER_STATUSES),
  refundWaitsFor: z.enum(TRANSFER_WAITS).nullable(),
  /** All that is being or has been given back, stray payments included. */
  refundCents: cents,
  createdAt: timestamp,
});
export type Order = z.infer<typeof orderSchema>;

export const reservationSchema = z.object({
  listingId: recordId,
  qty: quantityField,
  unitPriceCents: priceCentsField,
  deliveryEmail: emailField,
});
export type ReservationInput = z.input<typeof reservationSchema>;

export const ordersQuerySchema = pageQuerySchema.extend({
  role: z.enum(ROLES, problem("unknown_choice")).default("buyer"),
  group: z.enum(ORDER_GROUPS, problem("unknown_choice")).optional(),
});
export type OrdersQuery = z.input<typeof ordersQuerySchema>;

export const MAX_NOTE_LENGTH = 1000;

export const deliverySchema = z.object({ note: optionalText(MAX_NOTE_LENGTH) });
export type DeliveryInput = z.input<typeof deliverySchema>;

export const reportSchema = z.object({ reason: requiredText(MAX_NOTE_LENGTH) });
export type ReportInput = z.input<typeof reportSchema>;
