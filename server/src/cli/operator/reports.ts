import { hasPassed, MINUTE, shift } from "@repasse/domain";
import {
  ATTENTION_KINDS,
  attentionItemSchema,
  auditSchema,
  operatorActionSchema,
  type AttentionKind,
  type OperatorAction,
} from "@repasse/domain/operator";
import { CommandError, type Client } from "./client";
import { counted, money, printDetails, printTable, say, time } from "./output";

const LONGEST_NORMAL_LAG = 10 * MINUTE;

const BY_HAND = "`take` it, pay it, and `settle` it";

const ADVICE: Record<AttentionKind, string> = {
  dispute: "The buyer reported a problem. Read the `order`, then `resolve` it.",
  undelivered: "The date began with no delivery. `resolve` it, or it is refunded after 72 h.",
  payout_held: "The event was cancelled before the payout. `resolve` the order.",
  payout_failed: `The bank refused every try. The seller can save another key, or you ${BY_HAND}.`,
  refund_failed: `The bank refused every try. The buyer can save another key, or you ${BY_HAND}.`,
  refund_needs_key: `The Pix can't be returned. The buyer can save a key, or you ${BY_HAND}.`,
  transfer_by_hand: `Repasse can't send this by itself, so ${BY_HAND}.`,
  transfer_taken: "Taken by hand. `settle` it once it is paid, or `hand-back`.",
  transfer_stalled: "The bank has not sent it for an hour. Check the balance and `check-bank`.",
  seller_cancelled: "The seller could not deliver, and the buyer is refunded. `close` it.",
  delivered_late: "Marked as delivered after the date began. Ask the buyer, then `close` it.",
  completed_on_cancelled_event:
    "Completed before the event was cancelled. Decide, then `close` it.",
  forced_return: "The bank returned this payment by itself. Look into it, then `close` it.",
};

export async function showAttention(client: Client) {
  const items = await client.list("/attention", attentionItemSchema);
  say(items.length ? `${counted(items.length, "item")} waiting.` : "Nothing needs attention.");
  for (const kind of ATTENTION_KINDS) {
    const rows = items
      .filter((item) => item.kind === kind)
      .map((item) => ({
        Since: time(item.since),
        Amount: money(item.amountCents),
        Event: item.eventName,
        Order: item.orderId,
        Transfer: item.transferId,
        "Claim reference": item.claimReference,
      }));
    printTable(`${kind}: ${ADVICE[kind]}`, rows);
  }
}

export function printActions(actions: OperatorAction[]) {
  printTable(
    "Operator's actions",
    actions.map(({ at, action, subject, note }) => ({
      When: time(at),
      Action: action.replaceAll("_", " "),
      On: subject,
      Note: note,
    })),
  );
}

export async function showActions(client: Client, most: number) {
  const actions = await client.list("/actions", operatorActionSchema, most);
  if (actions.length === 0) say("No action has been recorded.");
  printActions(actions);
}

export async function showAudit(client: Client) {
  const { problems, totals, reconciledUntil } = await client.call("GET", "/audit", auditSchema);
  printDetails({
    Received: money(totals.receivedCents),
    Refunded: money(totals.refundedCents),
    "Paid out": money(totals.paidOutCents),
    "Fees earned": money(totals.feeCents),
    "Still held": money(totals.heldCents),
    "Bank read up to": time(reconciledUntil),
  });
  printTable(
    "Problems",
    problems.map(({ check, subject, message }) => ({
      Check: check,
      On: subject,
      Problem: message,
    })),
  );
  if (problems.length > 0) {
    throw new CommandError(`The audit found ${counted(problems.length, "problem")}.`);
  }
  if (hasPassed(shift(reconciledUntil, LONGEST_NORMAL_LAG), client.now())) {
    throw new CommandError(
      "The books add up, but the bank has not been read lately, so payments may be missing.",
      "Run `repasse check-bank`, and see the server's log.",
    );
  }
  say("The stock and the money add up.");
}
