import { z } from "zod";
import { cleanCode } from "../input/text";
import { EVENT_STATUSES } from "../rules/events";
import { cents, emailField, optionalText, problem, timestamp, typedText } from "../schemas/fields";
import { MAX_NOTE_LENGTH, orderSchema } from "../schemas/orders";
import { operatorActionSchema } from "./team";

export const transferSchema = z.object({
  id: z.string(),
  kind: z.enum(["payout", "refund"]),
  orderId: z.string(),
  recipientId: z.string(),
  amountCents: cents,
  /** `void`: a held payout whose order was refunded. */
  status: z.enum(["pending", "paid", "failed", "void"]),
  /** The bank's refusals since the key was last saved. */
  attempts: z.int(),
  /** The recipient's present key. */
  pixKey: z.string().nullable(),
  providerRef: z.string().nullable(),
  takenAt: timestamp.nullable(),
});
export type Transfer = z.infer<typeof transferSchema>;

const partySchema = z.object({
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
});

export const orderFileSchema = z.object({
  order: orderSchema,
  buyer: partySchema,
  seller: partySchema,
  payments: z.array(
    z.object({
      endToEndId: z.string(),
      amountCents: cents,
      /** Sent back by the bank or by hand, not by one of our refunds. */
      returnedCents: cents,
      settledAt: timestamp,
      accepted: z.boolean(),
    }),
  ),
  transfers: z.array(transferSchema),
  actions: z.array(operatorActionSchema),
});
export type OrderFile = z.infer<typeof orderFileSchema>;

/** What ending or cancelling an event touches. */
export const eventImpactSchema = z.object({
  eventId: z.string(),
  name: z.string(),
  status: z.enum(EVENT_STATUSES),
  holds: z.int(),
  /** Paid, delivered and disputed orders, which a cancellation refunds. */
  fundedOrders: z.int(),
  fundedCents: cents,
  completedOrders: z.int(),
});
export type EventImpact = z.infer<typeof eventImpactSchema>;

export const resolutionSchema = z.object({
  outcome: z.enum(["completed", "refunded"], problem("unknown_choice")),
  note: optionalText(MAX_NOTE_LENGTH),
});

export const settlementSchema = z.object({
  endToEndId: typedText()
    .transform(cleanCode)
    .pipe(z.string().regex(/^[A-Za-z0-9]{32}$/, "An end-to-end id has 32 letters and digits.")),
});

export const resetCodeRequestSchema = z.object({ email: emailField });

export const resetCodeSchema = z.object({
  /** The account's own e-mail: the only place to which the code may be sent. */
  email: z.string(),
  code: z.string(),
  expiresAt: timestamp,
});
export type ResetCode = z.infer<typeof resetCodeSchema>;

export const auditSchema = z.object({
  problems: z.array(z.object({ check: z.string(), subject: z.string(), message: z.string() })),
  /** The bank's list has been read up to here. It should be a few minutes ago at most. */
  reconciledUntil: timestamp,
  /** received = refunded + paid out + fees + held. */
  totals: z.object({
    receivedCents: cents,
    refundedCents: cents,
    paidOutCents: cents,
    feeCents: cents,
    heldCents: cents,
  }),
});
export type Audit = z.infer<typeof auditSchema>;
