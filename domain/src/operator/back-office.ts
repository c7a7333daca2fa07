import { z } from "zod";
import { EVENT_STATUSES } from "../rules/events";
import { cents, emailField, optionalText, problem, timestamp } from "../schemas/fields";
import { MAX_NOTE_LENGTH, orderSchema } from "../schemas/orders";
import { transferSchema } from "./money";
import { operatorActionSchema } from "./team";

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

export const resetCodeRequestSchema = z.object({ email: emailField });

export const resetCodeSchema = z.object({
  /** The account's own e-mail: the only place to which the code may be sent. */
  email: z.string(),
  code: z.string(),
  expiresAt: timestamp,
});
export type ResetCode = z.infer<typeof resetCodeSchema>;
