import {
  canMove,
  found,
  movable,
  Refusal,
  type Movable,
  type Order,
  type PayoutProgress,
} from "@repasse/domain";
import {
  rulingEffect,
  type Outcome,
  type Rulings,
  type rulingSchema,
} from "@repasse/domain/operator";
import { eq } from "drizzle-orm";
import type { z } from "zod";
import { sha256 } from "../base/secrets";
import type { Context } from "../context";
import type { Db } from "../db/database";
import { orders } from "../db/schema";
import { recordAction } from "../journal/actions";
import { lowerFlag } from "../journal/flags";
import { endReview, REVIEW_HOLDS } from "../ledger/holds";
import { readPayoutStage } from "../ledger/state";
import { lockOrder } from "../orders/lock";
import { applyMove } from "../orders/move";
import { reportPaidOut } from "../orders/paid-out";
import { readWholeOrder } from "../orders/views";

/** Changes with all that an operator weighs: the history, both sides' words, and the money. */
const versionOf = (order: Order, payout: PayoutProgress) =>
  sha256(
    JSON.stringify([
      order.timeline,
      order.sellerReply,
      order.returnedCents,
      order.show.eventStatus,
      payout,
    ]),
  ).slice(0, 16);

export async function readRulings(context: Context, db: Db, orderId: string): Promise<Rulings> {
  const order = await readWholeOrder(context, db, orderId);
  const payout = await readPayoutStage(db, orderId);
  const isUnderReview = order.transfers.some(
    ({ kind, holdReasons }) =>
      kind === "payout" && holdReasons.some((reason) => REVIEW_HOLDS.includes(reason)),
  );
  const effectOf = (outcome: Outcome) =>
    canMove({ ...movable(order), payout }, `operator_${outcome}`, context.clock.now()) ||
    (outcome === "completed" && order.status === outcome && isUnderReview)
      ? rulingEffect(outcome, order, payout)
      : null;
  return {
    version: versionOf(order, payout),
    completed: effectOf("completed"),
    refunded: effectOf("refunded"),
  };
}

function whyNot({ status }: Movable, outcome: Outcome): string {
  if (status === "reserved" || status === "cancelled") {
    return `This order is ${status} and was never paid, so it can't be ${outcome}.`;
  }
  if (status === "refunded") return "This order was refunded, so it can't be completed.";
  if (status === "delivered") {
    return "A delivered order completes when its buyer confirms, or after 72 hours. It can only be refunded.";
  }
  return "This order's date is cancelled, so it can only be refunded.";
}

/**
 * Completes or refunds an order. On one that is already completed, it ends the review of its
 * payout. Repeating a ruling changes nothing.
 */
export function resolveOrder(
  context: Context,
  orderId: string,
  { outcome, note, message, version }: z.output<typeof rulingSchema>,
  operatorId: string | null,
): Promise<Order> {
  return context.database.transaction(async (tx) => {
    const order = found(await lockOrder(tx, orderId));
    if (version && version !== (await readRulings(context, tx, orderId)).version) {
      throw new Refusal("stale_page");
    }
    const now = context.clock.now();
    const cause = `operator_${outcome}` as const;
    if (order.status !== outcome) {
      if (!canMove(order, cause, now)) {
        throw Object.assign(new Refusal("move_not_allowed"), { message: whyNot(order, outcome) });
      }
      await applyMove(context, tx, order, cause, { rulingMessage: message }, now);
    }
    const endedReview = outcome === "completed" && (await endReview(tx, orderId, now));
    if (endedReview && message) {
      await tx.update(orders).set({ rulingMessage: message }).where(eq(orders.id, orderId));
    }
    if (order.eventStatus === "cancelled") {
      await lowerFlag(tx, "completed_on_cancelled_event", orderId, now);
      if (order.payout === "gone") await reportPaidOut(tx, order.eventId, now);
    }
    const action = `resolve_${outcome}`;
    await recordAction(tx, { action, operatorId, subject: orderId, orderId, note, at: now });
    return readWholeOrder(context, tx, orderId);
  });
}
