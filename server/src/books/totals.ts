import { sql } from "drizzle-orm";

/** The sum of a column of the books, as a number. */
export const sumAs = (column: string, name: string) =>
  sql.raw(`coalesce(sum(${column}), 0)::float8 as "${name}"`);

/** Every total but what is held. */
export const flowTotals = sql`${sumAs("received_cents", "receivedCents")},
  ${sumAs("refunded_cents", "refundedCents")}, ${sumAs("paid_out_cents", "paidOutCents")},
  ${sumAs("fee_cents", "feeCents")}, ${sumAs("loss_cents", "lossCents")}`;

export const heldTotal = sumAs(
  "open_orders_cents + unsent_payouts_cents + unsent_refunds_cents",
  "heldCents",
);
