import { z } from "zod";
import { OPEN_STATUSES, ORDER_STATUSES, ROLES } from "../rules/orders";
import { cents, emailField, problem, timestamp } from "../schemas/fields";
import { ownListingSchema } from "../schemas/listings";
import { orderSchema } from "../schemas/orders";
import { attentionItemSchema } from "./attention";
import { searchableQuerySchema, showRowSchema } from "./forms";
import { rulingsSchema } from "./moderation";
import { debtSchema, transferSchema } from "./money";
import { operatorActionSchema } from "./team";

export const personRowSchema = z.object({
  id: z.string(),
  /** The first four are null once the account is deleted. */
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  instagram: z.string().nullable(),
  suspended: z.boolean(),
  trusted: z.boolean(),
  createdAt: timestamp,
  deletedAt: timestamp.nullable(),
});
export type PersonRow = z.infer<typeof personRowSchema>;

const personSchema = personRowSchema.extend({
  emailConfirmed: z.boolean(),
  pixKey: z.string().nullable(),
  /** Only for a deleted account, whose owner proves who they are with it. */
  claimReference: z.string().nullable(),
  record: z.object({
    /** Orders that were paid for. */
    purchases: z.int(),
    sales: z.int(),
    /** Orders that were ever disputed, on either side. */
    disputes: z.int(),
    openDebtCents: cents,
  }),
});
export type Person = z.infer<typeof personSchema>;

export const orderRowSchema = z.object({
  id: z.string(),
  status: z.enum(ORDER_STATUSES),
  eventName: z.string(),
  qty: z.int(),
  totalCents: cents,
  buyerId: z.string(),
  buyerName: z.string().nullable(),
  sellerId: z.string(),
  sellerName: z.string().nullable(),
  createdAt: timestamp,
});
export type OrderRow = z.infer<typeof orderRowSchema>;

export const orderRowsQuerySchema = searchableQuerySchema.extend({
  status: z.enum(OPEN_STATUSES, problem("unknown_choice")).optional(),
});

export const personOrdersQuerySchema = searchableQuerySchema.omit({ q: true }).extend({
  only: z.enum([...ROLES, "disputes"], problem("unknown_choice")).optional(),
});

/** Each list is its first page. The rest is under `/users/:id/`. */
export const personFileSchema = personSchema.extend({
  listings: z.array(ownListingSchema),
  orders: z.array(orderRowSchema),
  disputes: z.array(orderRowSchema),
  debts: z.array(debtSchema),
});
export type PersonFile = z.infer<typeof personFileSchema>;

export const orderFileSchema = z.object({
  order: orderSchema,
  buyer: personSchema,
  seller: personSchema,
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
  debts: z.array(debtSchema),
  rulings: rulingsSchema,
  /** Its items that wait to be closed. */
  flags: z.array(attentionItemSchema.shape.kind),
  actions: z.array(operatorActionSchema),
});
export type OrderFile = z.infer<typeof orderFileSchema>;

export const searchQuerySchema = searchableQuerySchema.pick({ q: true });

/** The first matches of each kind. `/users`, `/orders` and `/shows` take the same `q`, and page. */
export const searchResultSchema = z.object({
  users: z.array(personRowSchema),
  orders: z.array(orderRowSchema),
  events: z.array(showRowSchema),
  /** End-to-end ids of Pix that reached the account and belong to no order. */
  unknownPix: z.array(z.string()),
});
export type SearchResult = z.infer<typeof searchResultSchema>;
export const SEARCH_RESULTS_PER_KIND = 20;

export const resetCodeRequestSchema = z.object({ email: emailField });

export const resetCodeSchema = z.object({
  /** The account's own e-mail: the only place to which the code may be sent. */
  email: z.string(),
  code: z.string(),
  expiresAt: timestamp,
});
export type ResetCode = z.infer<typeof resetCodeSchema>;
