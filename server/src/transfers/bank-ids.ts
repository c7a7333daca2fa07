import { hash } from "node:crypto";
import type { TransferKind } from "@repasse/domain";
import { BankUnavailable, type Bank, type TransferRecord } from "../bank/bank";
import type { TransferRoute } from "../db/schema";
import type { Attempt } from "../ledger/rows";

// An attempt's id follows from its Pix and its number, and the next number is taken only once the
// bank has spent the last. So the bank's records for a Pix can be found from the Pix alone, even by
// a database restored from before they were made.

/** Release 0.1.0 took a new number on every try, which leaves gaps in the bank's records. */
const GAP_IN_OLD_ORDERS = 4;
/** Low balance can spend an id every five minutes. This is a month of that. */
const MAX_NUMBER = 10_000;

export interface IdSeries {
  paymentId: string;
  kind: TransferKind;
  /** Every attempt on our books for this Pix. */
  attempts: Attempt[];
}

/** The ids of a series that our books have not finished with, in order. */
function* unusedIds(
  { paymentId, kind, attempts }: IdSeries,
  route: TransferRoute,
): Generator<string, never> {
  const used = attempts.filter(({ state, isSpent }) => isSpent || state !== "failed");
  for (let number = 0; number < MAX_NUMBER; number++) {
    const id = hash("sha256", [paymentId, kind, route, number].join(" ")).slice(0, 32);
    if (!used.some((attempt) => attempt.id === id)) yield id;
  }
  throw new BankUnavailable("The bank has spent every id for this Pix");
}

export const nextReturnId = (series: IdSeries) => unusedIds(series, "return").next().value;

export interface BankRecord {
  id: string;
  kind: TransferKind;
  record: Exclude<TransferRecord, { state: "failed" }>;
}

const movedNothing = (record: TransferRecord) =>
  record.state === "done" && record.returnedCents >= (record.amountCents ?? Infinity);

/** Looks up a series of transfers to keys: what the bank has that we lack, and the next free id. */
export async function searchSeries(bank: Bank, series: IdSeries, isOldOrder: boolean) {
  const ids = unusedIds(series, "key");
  const unrecorded: BankRecord[] = [];
  const free: string[] = [];
  while (free.length <= (isOldOrder ? GAP_IN_OLD_ORDERS : 0)) {
    const id = ids.next().value;
    const record = await bank.readPayout(id);
    if (!record) free.push(id);
    else if (record.state !== "failed" && !movedNothing(record))
      unrecorded.push({ id, kind: series.kind, record });
  }
  return { unrecorded, nextId: free[0] };
}
