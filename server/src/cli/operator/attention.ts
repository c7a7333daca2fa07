import {
  ATTENTION_GROUP_NAMES,
  ATTENTION_KINDS,
  attentionCountSchema,
  attentionItemSchema,
  closedCountSchema,
  FLAG_KINDS,
  healthSchema,
  type AttentionKind,
} from "@repasse/domain/operator";
import { Argument, Option } from "commander";
import { z } from "zod";
import { route, type Client } from "./client";
import { YES, type Commands } from "./commands";
import { confirm, type Consent } from "./confirm";
import { wholeOrderId } from "./order-id";
import { counted, money, printDetails, printTable, say, time } from "./output";

const BY_HAND = "`take` it, pay it, and `settle` it";

const ADVICE: Record<AttentionKind, string> = {
  dispute: "The buyer reported a problem. Read the `order`, then `resolve` it.",
  undelivered: "The date began with no delivery. `resolve` it, or it is refunded after 72 h.",
  payout_held: "The payout is held, for the reason shown. Read the `order`.",
  refund_held: "The refund is held, for the reason shown. Read the `order`.",
  payout_failed: `Every try failed. \`retry\` it, or ${BY_HAND}.`,
  refund_failed: `Every try failed. \`retry\` it, or ${BY_HAND}.`,
  refund_needs_key: `The Pix can't be returned. The buyer can save a key, or you ${BY_HAND}.`,
  transfer_by_hand: `Repasse can't send this by itself, so ${BY_HAND}.`,
  transfer_taken: "Taken by hand. `settle` it once it is paid, or `hand-back`.",
  transfer_stalled: "The bank has not sent it for an hour. Check the balance and `check-bank`.",
  paid_out_on_cancelled_event: "Paid out before the cancellation. `refund-paid-out` refunds all.",
  completed_on_cancelled_event:
    "Completed before the event was cancelled. Decide, then `close` it.",
  debt: "The Pix went back after the payout. `settle-debt` records it as repaid or written off.",
  forced_return: "The bank returned this payment by itself. Look into it, then `close` it.",
  partial_return: "The bank returned part of this payment. `resolve` the order, then `close` it.",
  payout_returned: "A payout came back from the seller's bank. Look into it, then `close` it.",
  found_at_bank: "The bank has a refund or payout that the books lacked. Check, then `close` it.",
  unknown_pix: "A Pix has our kind of txid, but no order. Return it at the bank, then `close` it.",
  unreadable_pix: "The bank lists a Pix that can't be read. See the statement, then `close` it.",
  unpaid_holds: "Most holds ended unpaid. Review each `user`, then `close` it.",
  seller_cancelled: "The seller could not deliver, and the buyer is refunded. `close` it.",
  seller_late: "The seller was late, and the buyer cancelled for a refund. `close` it.",
  delivered_late: "Marked as delivered after the date began. Ask the buyer, then `close` it.",
};

async function showAttention(client: Client, group?: string) {
  const items = await client.list(
    `/attention${group ? `?group=${group}` : ""}`,
    attentionItemSchema,
  );
  say(items.length ? `${counted(items.length, "item")} waiting.` : "Nothing needs attention.");
  for (const kind of ATTENTION_KINDS) {
    const rows = items
      .filter((item) => item.kind === kind)
      .map((item) => ({
        Since: time(item.since),
        Amount: item.amountCents !== null && money(item.amountCents),
        Why: item.reasons.join(", ").replaceAll("_", " "),
        Event: item.eventName,
        Order: item.orderId,
        Id: !item.orderId && item.subject,
        Transfer: item.transferId,
        Users: item.details?.userIds?.join(" "),
        "Claim reference": item.claimReference,
      }));
    printTable(`${kind}: ${ADVICE[kind]}`, rows);
  }
}

async function closeItem(client: Client, typedId: string, kind: string, note: string) {
  const subject = await wholeOrderId(client, typedId);
  const body = { items: [{ kind, subject: subject.trim() }], note };
  const { closed } = await client.call("POST", "/attention/close", closedCountSchema, body);
  // The order's own route tells an item that was closed before from one that never was.
  if (closed === 0) {
    await client.call("POST", route`/orders/${subject}/close`, z.undefined(), { kind, note });
  }
  say("The item is closed.");
}

async function closeAll(client: Client, kind: AttentionKind, options: Consent & { note: string }) {
  const { byKind } = await client.call("GET", "/attention/count", attentionCountSchema);
  const body = { kinds: [kind], raisedBy: client.now().toISOString(), note: options.note };
  await confirm(`Do you want to close ${counted(byKind[kind] ?? 0, "item")}?`, options);
  const { closed } = await client.call("POST", "/attention/close", closedCountSchema, body);
  say(`Closed ${counted(closed, "item")}.`);
}

async function showHealth(client: Client) {
  const { bank, mail, audit, transfersPaused } = await client.call("GET", "/health", healthSchema);
  const { total } = await client.call("GET", "/attention/count", attentionCountSchema);
  printDetails({
    "Bank read up to": time(bank.reconciledUntil),
    "Bank's problems": bank.problems.join(" "),
    "Mail waiting": mail.enabled ? mail.waiting : "mail is off",
    "Oldest mail": mail.oldestAt && time(mail.oldestAt),
    "Last audit": audit ? `${time(audit.at)}, ${counted(audit.problems, "problem")}` : "none yet",
    Transfers: transfersPaused ? "paused" : "running",
    "Waiting for you": total,
  });
}

export const attentionCommands: Commands = ({ command, client }) => {
  const kind = () => new Argument("<kind>", "as `attention` names it").choices(FLAG_KINDS);
  const note = ["--note <text>", "what you found, for the record"] as const;

  command("attention", "list what waits for you")
    .addOption(new Option("--group <name>", "only these").choices(ATTENTION_GROUP_NAMES))
    .action(({ group }) => showAttention(client(), group));
  command("close <id>", "take an order's, event's or Pix's item off the list; moves no money")
    .addArgument(kind())
    .requiredOption(...note)
    .action((id, kind, { note }) => closeItem(client(), id, kind, note));
  command("close-all", "take every item of one kind off the list")
    .addArgument(kind())
    .requiredOption(...note)
    .option(...YES)
    .action((kind, options) => closeAll(client(), kind, options));
  command("health", "show whether the bank, the mail and the books are well").action(() =>
    showHealth(client()),
  );
  command("metrics", "print the Prometheus metrics").action(async () => {
    process.stdout.write(await client().text("/metrics"));
  });
};
