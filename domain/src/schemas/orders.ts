import { z } from "zod";
import { cleanText } from "../input/text";
import { DELIVERY_PROMISES } from "../rules/delivery";
import { HISTORY_CAUSES } from "../rules/moves";
import { ORDER_GROUPS, ORDER_STATUSES, ROLES, SALE_STAGES } from "../rules/orders";
import { showSchema } from "./catalogue";
import { pageQuerySchema } from "./envelopes";
import {
  cents,
  emailField,
  givenPasswordField,
  optionalText,
  priceCentsField,
  problem,
  quantityField,
  recordId,
  requiredText,
  timestamp,
  typedText,
} from "./fields";
import { deliveryField } from "./listings";
import { orderMoneySchema } from "./transfers";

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
  /** The date's start and venue as they were bought, each only if it has changed since. */
  formerStartsAt: timestamp.nullable(),
  formerVenueName: z.string().nullable(),
  details: z.string().nullable(),
  qty: z.int(),
  unitPriceCents: cents,
  feeCents: cents,
  totalCents: cents,
  /** Null on an order stored by 0.1.0. */
  delivery: z.enum(DELIVERY_PROMISES).nullable(),
  deliveryEmail: z.string().nullable(),
  /** The first address, once the buyer has corrected it. */
  formerDeliveryEmail: z.string().nullable(),
  buyerNote: z.string().nullable(),
  status: z.enum(ORDER_STATUSES),
  timeline: z.array(timelineEntrySchema),
  paymentRef: z.string().nullable(),
  paymentUrl: z.string().nullable(),
  reservedUntil: timestamp,
  /** The hold ended, and no code was made or the bank has said that it wasn't paid. */
  nothingCharged: z.boolean(),
  /** Null until the order is paid. */
  deliverBy: timestamp.nullable(),
  deliveredAt: timestamp.nullable(),
  /** The first address, if the seller had sent the tickets before it was corrected. */
  deliveredTo: z.string().nullable(),
  deliveryNote: z.string().nullable(),
  /** There was a note, and it was erased with the other party's account. */
  deliveryNoteRemoved: z.boolean(),
  /** Null unless the order is paid, delivered, disputed or completed. */
  claimUntil: timestamp.nullable(),
  claimedAt: timestamp.nullable(),
  /** Of the latest report or claim. */
  reportReason: z.string().nullable(),
  sellerReply: z.string().nullable(),
  rulingMessage: z.string().nullable(),
  sellerSuspended: z.boolean(),
  sellerLeft: z.boolean(),
  ...orderMoneySchema.shape,
  /** What the bank has forced back of the Pix that paid the order. */
  returnedCents: cents.default(0),
  createdAt: timestamp,
});
export type Order = z.infer<typeof orderSchema>;

export const MAX_BUYER_NOTE_LENGTH = 200;
const buyerNoteField = optionalText(MAX_BUYER_NOTE_LENGTH);

export const reservationSchema = z.object({
  listingId: recordId,
  qty: quantityField,
  unitPriceCents: priceCentsField,
  deliveryEmail: emailField,
  buyerNote: buyerNoteField,
  /** The promise that the buyer saw. */
  delivery: deliveryField.optional(),
});
export type ReservationInput = z.input<typeof reservationSchema>;

export const ordersQuerySchema = pageQuerySchema.extend({
  role: z.enum(ROLES, problem("unknown_choice")).default("buyer"),
  group: z.enum(ORDER_GROUPS, problem("unknown_choice")).optional(),
  status: z.enum(ORDER_STATUSES, problem("unknown_choice")).optional(),
  stage: z.enum(SALE_STAGES, problem("unknown_choice")).optional(),
  listingId: recordId.optional(),
});
export type OrdersQuery = z.input<typeof ordersQuerySchema>;

export const MAX_NOTE_LENGTH = 1000;

export const deliverySchema = z.object({
  note: optionalText(MAX_NOTE_LENGTH),
  /** The address that the seller saw. */
  deliveryEmail: emailField.optional(),
  /** The tickets went to the first address before it was corrected. */
  alreadySent: z.boolean(problem("invalid")).optional(),
});
export type DeliveryInput = z.input<typeof deliverySchema>;

/** Of a report or a claim. */
export const reportSchema = z.object({ reason: requiredText(MAX_NOTE_LENGTH) });
export type ReportInput = z.input<typeof reportSchema>;

export const replySchema = z.object({ text: requiredText(MAX_NOTE_LENGTH) });
export type ReplyInput = z.input<typeof replySchema>;

export const correctionSchema = z.object({
  deliveryEmail: emailField.optional(),
  /** Left out, it stays. Empty, it is removed. */
  buyerNote: typedText(MAX_BUYER_NOTE_LENGTH)
    .nullable()
    .transform((typed) => cleanText(typed ?? "") || null)
    .optional(),
  currentPassword: givenPasswordField,
});
export type CorrectionInput = z.input<typeof correctionSchema>;

/** By stage: how many sales, and what they pay the seller. */
export const salesTotalsSchema = z.record(z.enum(SALE_STAGES), z.object({ sales: z.int(), cents }));
export type SalesTotals = z.infer<typeof salesTotalsSchema>;
