import type { Bank, SendResult } from "../bank/bank";
import type { Attempt, TransferRow } from "../ledger/rows";

export const WITHHELD = {
  state: "blocked",
  reason: "Not sent again, since it is held, paused, returned or has no key",
} as const satisfies SendResult;

/** Refunds and payouts differ only in these two calls. */
export function callsFor(
  bank: Bank,
  { paymentId }: TransferRow,
  { id, route, pixKey, amountCents }: Attempt,
) {
  if (route === "return") {
    const refund = { id, endToEndId: paymentId, amountCents };
    return { send: () => bank.sendRefund(refund), read: () => bank.readRefund(refund) };
  }
  return {
    // The key is erased with its account.
    send: async () => (pixKey ? bank.sendPayout({ id, pixKey, amountCents }) : WITHHELD),
    read: () => bank.readPayout(id),
  };
}
