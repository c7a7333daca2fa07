import { z } from "zod";
import { EVENT_STATUSES } from "../rules/events";
import { priceOrder } from "../rules/money";
import type { PayoutProgress } from "../rules/moves";
import { cents, optionalText, problem, requiredText, typedText } from "../schemas/fields";
import { MAX_NOTE_LENGTH, type Order } from "../schemas/orders";

/** What ending or cancelling an event, or one date, touches. Holds and refunds fall as it goes. */
export const closingImpactSchema = z.object({
  eventId: z.string(),
  dateId: z.string().nullable(),
  name: z.string(),
  /** The date's, if one is named. */
  status: z.enum(EVENT_STATUSES),
  holds: z.int(),
  /** Paid, delivered and disputed. */
  fundedOrders: z.int(),
  fundedCents: cents,
  completedOrders: z.int(),
  /** What a cancellation refunds by itself: every purchase whose payout has not gone. */
  toRefundOrders: z.int(),
  toRefundCents: cents,
  /** Purchases whose payouts have gone, and their totals. `refund-paid-out` refunds them. */
  paidOutOrders: z.int(),
  paidOutCents: cents,
  /** Those payouts, which would be the operator's loss and the sellers' debts. */
  lossCents: cents,
});
export type ClosingImpact = z.infer<typeof closingImpactSchema>;

export const paidOutRefundSchema = z.object({
  orders: z.int(),
  refundCents: cents,
  lossCents: cents,
});
export type PaidOutRefund = z.infer<typeof paidOutRefundSchema>;

export const OUTCOMES = ["completed", "refunded"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const rulingSchema = z.object({
  outcome: z.enum(OUTCOMES, problem("unknown_choice")),
  /** For operators alone. */
  note: optionalText(MAX_NOTE_LENGTH),
  /** For the buyer and the seller. */
  message: optionalText(MAX_NOTE_LENGTH),
  /** From `rulingsSchema`. The ruling is refused if the order has changed since. */
  version: typedText().optional(),
});

const rulingEffectSchema = z.object({
  /** What is still to be sent to each party. */
  buyerCents: cents,
  sellerCents: cents,
  feeGivenUpCents: cents,
  lossCents: cents,
  /** A payout is under way. If it goes through, it becomes a loss and a debt. */
  waits: z.boolean(),
});
export type RulingEffect = z.infer<typeof rulingEffectSchema>;

/** What each ruling would do now. Null if it isn't allowed, or would change nothing. */
export const rulingsSchema = z.object({
  version: z.string(),
  completed: rulingEffectSchema.nullable(),
  refunded: rulingEffectSchema.nullable(),
});
export type Rulings = z.infer<typeof rulingsSchema>;

export function rulingEffect(
  outcome: Outcome,
  { qty, unitPriceCents, returnedCents }: Pick<Order, "qty" | "unitPriceCents" | "returnedCents">,
  payout: PayoutProgress,
): RulingEffect {
  const { subtotalCents, feeCents, totalCents } = priceOrder(qty, unitPriceCents);
  const isGone = payout === "gone";
  if (outcome === "refunded") {
    return {
      buyerCents: totalCents - returnedCents,
      sellerCents: 0,
      feeGivenUpCents: feeCents,
      lossCents: isGone ? subtotalCents : 0,
      waits: payout === "under_way",
    };
  }
  // As in the books, what the bank took back comes out of the fee first.
  const takenCents = isGone ? 0 : returnedCents;
  return {
    buyerCents: 0,
    sellerCents: isGone ? 0 : subtotalCents,
    feeGivenUpCents: Math.min(takenCents, feeCents),
    lossCents: Math.max(takenCents - feeCents, 0),
    waits: false,
  };
}

export const moderationNoteSchema = z.object({ note: requiredText(MAX_NOTE_LENGTH) });

export const STANDING_CHANGES = ["suspend", "unsuspend", "trust", "distrust"] as const;
export type StandingChange = (typeof STANDING_CHANGES)[number];

export const standingSchema = z.object({
  id: z.string(),
  suspended: z.boolean(),
  trusted: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;
