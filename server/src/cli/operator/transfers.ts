import { transferSchema, type Transfer } from "@repasse/domain/operator";
import { route, type Client } from "./client";
import { money, printDetails, say, time } from "./output";

export function printTransfer(transfer: Transfer) {
  say(`${transfer.kind === "payout" ? "Payout" : "Refund"} ${transfer.id}`);
  printDetails({
    Status: transfer.status,
    Amount: money(transfer.amountCents),
    Order: transfer.orderId,
    "Recipient's Pix key": transfer.pixKey ?? "(none)",
    "Refusals by the bank": transfer.attempts > 0 && transfer.attempts,
    "Taken by hand": transfer.takenAt && time(transfer.takenAt),
    "End-to-end id": transfer.providerRef,
  });
}

async function act(client: Client, verb: string, transferId: string, body?: unknown) {
  const path = route`/transfers/${transferId}/${verb}`;
  const transfer = await client.call("POST", path, transferSchema, body);
  printTransfer(transfer);
  return transfer;
}

export async function takeTransfer(client: Client, transferId: string) {
  const { id, status, amountCents } = await act(client, "take", transferId);
  // Taking a refund first deducts whatever the bank has already returned, which may be all of it.
  if (status !== "pending" && status !== "failed") return say("", "Nothing is left to pay.");
  say(
    "",
    `Automatic tries have stopped. Pay ${money(amountCents)} in your bank's own app, then run:`,
    `repasse operator settle ${id} <end-to-end id>`,
  );
}

export async function handBackTransfer(client: Client, transferId: string) {
  await act(client, "hand-back", transferId);
  say("", "The transfer is handed back. Don't pay it by hand.");
}

export async function settleTransfer(client: Client, transferId: string, endToEndId: string) {
  await act(client, "settle", transferId, { endToEndId });
}
