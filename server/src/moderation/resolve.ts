import { found, MOVES, Refusal, type Order } from "@repasse/domain";
import type { resolutionSchema } from "@repasse/domain/operator";
import { and, eq } from "drizzle-orm";
import type { z } from "zod";
import type { Context } from "../context";
import type { Tx } from "../db/database";
import { transfers } from "../db/schema";
import { applyMove, lockOrder, type LockedOrder } from "../orders/move";
import { readWholeOrder } from "../orders/views";
import { changeTransfer } from "../transfers/attempts";
import { isBeingSent } from "../transfers/by-hand";
import { recordAction } from "../journal/actions";
import { lowerFlag } from "../journal/flags";

type Resolution = z.output<typeof resolutionSchema>;

/** Returns false if the order has no held payout. */
async function settleHeldPayout(
  tx: Tx,
  order: LockedOrder,
  outcome: Resolution["outcome"],
  now: Date,
) {
  const [payout] = await tx
    .select()
    .from(transfers)
    .where(and(eq(transfers.orderId, order.id), eq(transfers.kind, "payout")))
    .for("no key update");
  if (!payout?.heldAt) return false;

  if (outcome === "completed") {
    const isSendable = payout.status === "pending" && !payout.takenAt;
    await changeTransfer(tx, payout.id, { heldAt: null, dueAt: isSendable ? now : null });
  } else {
    if (payout.takenAt || (await isBeingSent(tx, payout.id)))
      throw new Refusal("transfer_not_free");
    await changeTransfer(tx, payout.id, { status: "void", heldAt: null, dueAt: null });
    await applyMove(tx, order, "held_payout_refunded", now);
  }
  await lowerFlag(tx, "completed_on_cancelled_event", order.id, now);
  return true;
}

/** Ends a disputed or paid order, or settles a held payout. Repeating it changes nothing. */
export function resolveOrder(
  context: Context,
  orderId: string,
  { outcome, note }: Resolution,
): Promise<Order> {
  return context.database.transaction(async (tx) => {
    const now = context.clock.now();
    const order = found(await lockOrder(tx, orderId));
    const cause = `operator_${outcome}` as const;
    const isRepeat =
      order.lastCause === cause ||
      (order.lastCause === "held_payout_refunded" && MOVES[order.lastCause].to === outcome);
    if (!(await settleHeldPayout(tx, order, outcome, now)) && !isRepeat)
      await applyMove(tx, order, cause, now);
    await recordAction(tx, {
      action: `resolve_${outcome}`,
      subject: orderId,
      orderId,
      note,
      at: now,
    });
    return readWholeOrder(context, tx, orderId);
  });
}
