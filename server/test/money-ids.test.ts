import { hash } from "node:crypto";
import { expect, test } from "vitest";
import { searchSeries } from "../src/transfers/bank-ids";

// The form that release 0.1.0 gave its ids. Changing it would hide every earlier payout.
const idOf = (number) => hash("sha256", `E1 payout key ${number}`).slice(0, 32);

const DONE = { state: "done", reference: "E2", amountCents: 300_00, returnedCents: 0 };
const FAILED = { state: "failed", blame: "unknown", reason: "None given" };

test.each([
  ["nothing", false, [], [], 0],
  ["a payout after two failures", false, [FAILED, FAILED, DONE], [2], 3],
  ["a payout that has all come back", false, [{ ...DONE, returnedCents: 300_00 }], [], 1],
  [
    "0.1.0's payout after three refusals that left no record",
    true,
    [null, null, null, DONE],
    [3],
    0,
  ],
])("a search of a bank that has %s", async (_, isOldOrder, records, found, next) => {
  const bank = {
    readPayout: async (id) => records.find((_, number) => idOf(number) === id) ?? null,
  };
  const series = { paymentId: "E1", kind: "payout", attempts: [] };
  const { unrecorded, nextId } = await searchSeries(bank, series, isOldOrder);
  expect([unrecorded.map(({ id }) => id), nextId]).toEqual([found.map(idOf), idOf(next)]);
});
