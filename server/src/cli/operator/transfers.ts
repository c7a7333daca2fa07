import {
  debtSettlementSchema,
  pauseSchema,
  transferSchema,
  type Transfer,
} from "@repasse/domain/operator";
import { Argument } from "commander";
import { route, type Client } from "./client";
import type { Commands } from "./commands";
import { wholeOrderId } from "./order-id";
import { money, printDetails, say, time } from "./output";

const words = (code: string) => code.replaceAll("_", " ");

export function printTransfer(transfer: Transfer) {
  const { amountCents, sentCents, trouble, troubleDetail } = transfer;
  say(`${transfer.kind === "payout" ? "Payout" : "Refund"} ${transfer.id}`);
  printDetails({
    Status: transfer.status,
    State: transfer.state !== transfer.status && words(transfer.state),
    "Held for": transfer.holdReasons.map(words).join(", "),
    Trouble: trouble && [words(trouble), troubleDetail ?? []].flat().join(": "),
    Amount: money(amountCents),
    Sent: sentCents > 0 && sentCents !== amountCents && money(sentCents),
    Order: transfer.orderId,
    "Recipient's Pix key": transfer.pixKey ?? "(none)",
    "Refusals by the bank": transfer.attempts > 0 && transfer.attempts,
    "Taken by hand": transfer.takenAt && time(transfer.takenAt),
    Paid: transfer.paidAt && time(transfer.paidAt),
    "End-to-end id": transfer.providerRef,
    "You can": transfer.actions.join(", "),
  });
}

async function act(client: Client, path: string, body?: unknown) {
  const transfer = await client.call("POST", path, transferSchema, body);
  printTransfer(transfer);
  return transfer;
}

function sayHowToPay({ id, state, mayHaveGone, holdReasons, amountCents, sentCents }: Transfer) {
  // Taking a refund first deducts whatever the bank has already returned, which may be all of it.
  if (state !== "taken") return say("", "Nothing is left to pay.");
  const settle = `repasse operator settle ${id} <end-to-end id>`;
  say("", "Automatic tries have stopped.");
  if (mayHaveGone) say("The bank may have sent it. If the statement shows it, run:", settle);
  if (holdReasons.length > 0) return say("It is held, so don't pay it. Otherwise, hand it back.");
  const amount = money(amountCents - sentCents);
  say(
    `${mayHaveGone ? "Otherwise, pay" : "Pay"} ${amount} in your bank's own app, then run:`,
    settle,
  );
}

const NOTE = ["--note <text>", "why, for the record"] as const;

export const transferCommands: Commands = ({ command, client }) => {
  command("take <transfer>", "stop a payout's or refund's tries, to pay it by hand").action(
    async (id) => sayHowToPay(await act(client(), route`/transfers/${id}/take`)),
  );
  command("settle <transfer> <end-to-end-id>", "record that a taken transfer was paid").action(
    async (id, endToEndId) =>
      void (await act(client(), route`/transfers/${id}/settle`, { endToEndId })),
  );

  const orderPath = async (typedId: string) =>
    route`/orders/${await wholeOrderId(client(), typedId)}`;

  /** A command that posts its note, shows the transfer, and says what now follows. */
  const decision = (
    usage: string,
    description: string,
    path: (id: string) => string | Promise<string>,
    result: string,
  ) =>
    command(usage, description)
      .option(...NOTE)
      .action(async (id, { note }) => {
        await act(client(), await path(id), { note });
        say("", result);
      });
  decision(
    "hand-back <transfer>",
    "give back a taken transfer that was not paid",
    (id) => route`/transfers/${id}/hand-back`,
    "The transfer is handed back. Don't pay it by hand.",
  );
  decision(
    "retry <transfer>",
    "give a failed or stalled transfer a fresh set of tries",
    (id) => route`/transfers/${id}/retry`,
    "It is tried again now, unless it is held.",
  );
  decision(
    "release <order>",
    "send a payout that waits for the show",
    async (id) => `${await orderPath(id)}/release`,
    "The payout is released. Any hold shown above stays.",
  );
  decision(
    "release-transfer <transfer>",
    "the same by transfer, also for a refund held because the bank shows a payout",
    (id) => route`/transfers/${id}/release`,
    "The transfer is released. Any hold shown above stays.",
  );
  decision(
    "withdraw <transfer>",
    "drop a held refund, and let the payout that the bank shows stand",
    (id) => route`/transfers/${id}/withdraw`,
    "The refund will not be sent.",
  );
  decision(
    "charge <order>",
    "make a Pix forced back after its payout the seller's debt",
    async (id) => `${await orderPath(id)}/debt`,
    "The seller owes the loss. Enough of their payouts to cover it are held.",
  );

  command("settle-debt <order>", "end a seller's debt, and free the payouts held for it")
    .addArgument(new Argument("<outcome>").choices(debtSettlementSchema.shape.outcome.options))
    .option(...NOTE)
    .action(async (id, outcome, { note }) => {
      const path = `${await orderPath(id)}/debt/settle`;
      await client().call("POST", path, transferSchema, { outcome, note });
      say(`The debt is recorded as ${words(outcome)}.`);
    });

  const switches = {
    pause: "stop every automatic refund and payout",
    resume: "send refunds and payouts again",
  };
  for (const [verb, description] of Object.entries(switches)) {
    command(verb, description)
      .option(...NOTE)
      .action(async ({ note }) => {
        const { pausedAt } = await client().call("POST", `/transfers/${verb}`, pauseSchema, {
          note,
        });
        say(pausedAt ? `Transfers are paused since ${time(pausedAt)}.` : "Transfers are running.");
      });
  }
};
