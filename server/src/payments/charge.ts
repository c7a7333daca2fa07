import { found, hasPassed, SECOND, type Order } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { BankUnavailable } from "../bank/bank";
import type { Context } from "../context";
import { iso } from "../db/fragments";
import { hotStatement } from "../db/hot";
import { joinShow } from "../catalogue/show";
import { summariseTransfers, transfersColumn, type TransferFacts } from "../ledger/summary";
import { recordPix } from "./record";
import { txidOf } from "./txid";

export interface Bill extends Pick<
  Order,
  "id" | "status" | "qty" | "totalCents" | "reservedUntil"
> {
  eventName: string;
  sectorName: string;
  pixCode: string | null;
  isFirstOpen: boolean;
}

export const isPayable = (bill: Bill, now: Date) =>
  bill.status === "reserved" && !hasPassed(bill.reservedUntil, now);

export const millisecondsLeft = ({ reservedUntil }: Pick<Order, "reservedUntil">, now: Date) =>
  Math.max(0, Date.parse(reservedUntil) - now.getTime());

const selectAndOpen = hotStatement<{ token: string; now: Date }, Bill>(
  "open bill",
  ({ token, now }) => sql`
    with o as materialized (select * from orders where payment_token = ${token}),
    opened as (
      update orders set payment_ref = replace(id::text, '-', '')
      where id = (select id from o where reserved_until > ${now})
        and payment_ref is null and status = 'reserved'
      returning id)
    select o.id, o.status, o.qty, o.total_cents as "totalCents", o.pix_code as "pixCode",
      ${iso("o.reserved_until")} as "reservedUntil", e.name as "eventName", s.name as "sectorName",
      exists (select from opened) as "isFirstOpen"
    from o join listings l on l.id = o.listing_id ${joinShow}`,
);

/** Commits the txid before the bank hears of it, so that no charge exists that we don't know of. */
export const openBill = async ({ database, clock }: Context, token: string) =>
  found((await selectAndOpen(database.db, { token, now: clock.now() }))[0]);

const selectStatus = hotStatement<
  { token: string },
  Pick<Bill, "status" | "reservedUntil"> & { transfers: TransferFacts[] | null }
>(
  "bill status",
  ({ token }) => sql`
    select o.status, ${iso("o.reserved_until")} as "reservedUntil", ${transfersColumn}
    from orders o where o.payment_token = ${token}`,
);

/** What an open page polls for. It never calls the bank. */
export async function readBillStatus({ database, clock }: Context, token: string) {
  const bill = found((await selectStatus(database.db, { token }))[0]);
  return {
    status: bill.status,
    // The time passed in dates only a payout, which this does not show.
    refundStatus: summariseTransfers(bill.transfers ?? [], bill.reservedUntil).refundStatus,
    millisecondsLeft: millisecondsLeft(bill, clock.now()),
  };
}

async function makeCharge({ bank, clock }: Context, bill: Bill) {
  const txid = txidOf(bill.id);
  // At some banks a second PUT replaces the charge, so a later visit looks first.
  const existing = bill.isFirstOpen ? null : await bank.readCharge(txid);
  return (
    existing ??
    bank.createCharge({
      txid,
      amountCents: bill.totalCents,
      expiresInSeconds: Math.max(1, Math.floor(millisecondsLeft(bill, clock.now()) / SECOND)),
      description: `Repasse: ${bill.qty} x ${bill.eventName}`,
    })
  );
}

/** A hold that got no code is marked, since fair use must not count it against its buyer. */
const storeCode = hotStatement<Pick<Bill, "id" | "pixCode">, Pick<Bill, "pixCode">>(
  "store Pix code",
  ({ id, pixCode }) => sql`
    update orders set pix_code = coalesce(pix_code, ${pixCode}),
      code_missed = coalesce(pix_code, ${pixCode}) is null
    where id = ${id} and status = 'reserved' returning pix_code as "pixCode"`,
);

/** The bill's Pix code, or null while the bank is out of reach. */
export async function obtainPixCode(context: Context, bill: Bill): Promise<string | null> {
  if (bill.pixCode) return bill.pixCode;
  const charge = await makeCharge(context, bill).catch((error: unknown) => {
    if (!(error instanceof BankUnavailable)) throw error;
    context.log.warn({ err: error, orderId: bill.id }, "no charge was made");
    return null;
  });
  await recordPix(context, charge?.pix ?? []);

  const values = { id: bill.id, pixCode: charge?.pixCode ?? null };
  const [stored] = await storeCode(context.database.db, values);
  // If the hold ended meanwhile, nobody should be asked to pay for it.
  return stored?.pixCode ?? null;
}
