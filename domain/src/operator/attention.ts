import { z } from "zod";
import { pageQuerySchema } from "../schemas/envelopes";
import { cents, problem, requiredText, timestamp, typedText } from "../schemas/fields";
import { MAX_NOTE_LENGTH } from "../schemas/orders";

/** Things that happened, which stay on the list until an operator closes them with a note. */
export const FLAG_KINDS = [
  "paid_out_on_cancelled_event",
  "completed_on_cancelled_event",
  "forced_return",
  "partial_return",
  "payout_returned",
  "found_at_bank",
  "unknown_pix",
  "unreadable_pix",
  "unpaid_holds",
  "seller_cancelled",
  "seller_late",
  "delivered_late",
] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

/** Most pressing first. A kind that is no flag leaves the list by itself, once it is dealt with. */
export const ATTENTION_GROUPS = {
  disputes: ["dispute", "undelivered"],
  transfers: [
    "payout_held",
    "refund_held",
    "payout_failed",
    "refund_failed",
    "refund_needs_key",
    "transfer_by_hand",
    "transfer_taken",
    "transfer_stalled",
  ],
  cancelled: ["paid_out_on_cancelled_event", "completed_on_cancelled_event"],
  debts: ["debt"],
  bank: [
    "forced_return",
    "partial_return",
    "payout_returned",
    "found_at_bank",
    "unknown_pix",
    "unreadable_pix",
  ],
  holds: ["unpaid_holds"],
  sellers: ["seller_cancelled", "seller_late", "delivered_late"],
} as const;
export type AttentionGroup = keyof typeof ATTENTION_GROUPS;
export type AttentionKind = (typeof ATTENTION_GROUPS)[AttentionGroup][number];
export const ATTENTION_GROUP_NAMES = Object.keys(ATTENTION_GROUPS) as AttentionGroup[];
export const ATTENTION_KINDS: AttentionKind[] = Object.values(ATTENTION_GROUPS).flat();

export const isFlagKind = (kind: string): kind is FlagKind =>
  FLAG_KINDS.some((flagKind) => flagKind === kind);

const flagDetailsSchema = z.object({
  holds: z.int().optional(),
  unpaid: z.int().optional(),
  orders: z.int().optional(),
  userIds: z.array(z.string()).optional(),
});
export type FlagDetails = z.infer<typeof flagDetailsSchema>;

export const attentionItemSchema = z.object({
  kind: z.enum(ATTENTION_KINDS),
  /** With the kind, this names the item: the id of its transfer, order, user, event or Pix. */
  subject: z.string(),
  /** Why a transfer waits, or whether a dispute is a `report` or a `claim`, and `replied` to. */
  reasons: z.array(z.string()),
  /** What the buyer wrote, for a dispute. */
  quote: z.string().nullable(),
  details: flagDetailsSchema.nullable(),
  orderId: z.string().nullable(),
  eventId: z.string().nullable(),
  eventName: z.string().nullable(),
  userId: z.string().nullable(),
  amountCents: cents.nullable(),
  since: timestamp,
  transferId: z.string().nullable(),
  /** For money owed to a deleted account: the reference that its owner was given. */
  claimReference: z.string().nullable(),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export const attentionQuerySchema = pageQuerySchema.extend({
  group: z.enum(ATTENTION_GROUP_NAMES, problem("unknown_choice")).optional(),
  orderBy: z.enum(["age", "kind"], problem("unknown_choice")).default("age"),
});

export const attentionCountSchema = z.object({
  total: z.int(),
  byKind: z.partialRecord(z.enum(ATTENTION_KINDS), z.int()),
});
export type AttentionCount = z.infer<typeof attentionCountSchema>;

const flagKindField = z.enum(FLAG_KINDS, problem("unknown_choice"));

export const closureSchema = z.object({ kind: flagKindField, note: requiredText(MAX_NOTE_LENGTH) });

export const MAX_ITEMS_CLOSED = 1000;

/** Closes the items named, and every item of `kinds` that was raised by `raisedBy`. */
export const bulkClosureSchema = z.object({
  items: z
    .array(z.object({ kind: flagKindField, subject: typedText(100).regex(/^[ -~]+$/, "invalid") }))
    .max(MAX_ITEMS_CLOSED, "too_long")
    .default([]),
  kinds: z.array(flagKindField).default([]),
  raisedBy: timestamp.regex(/^2/, "invalid").optional(),
  note: requiredText(MAX_NOTE_LENGTH),
});
export type BulkClosure = z.output<typeof bulkClosureSchema>;

export const closedCountSchema = z.object({ closed: z.int() });

export const healthSchema = z.object({
  bank: z.object({
    reconciledUntil: timestamp,
    hasWebhook: z.boolean(),
    isUnread: z.boolean(),
    problems: z.array(z.string()),
  }),
  mail: z.object({
    enabled: z.boolean(),
    waiting: z.int(),
    oldestAt: timestamp.nullable(),
    isWell: z.boolean(),
  }),
  /** The last audit, if one has run. */
  audit: z.object({ at: timestamp, problems: z.int() }).nullable(),
  transfersPaused: z.boolean(),
});
export type Health = z.infer<typeof healthSchema>;
