import { found, hasPassed, SECOND, type Order } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { BankUnavailable } from "../bank/bank";
import type { Context } from "../context";
import { query } from "../db/database";
import { iso } from "../db/fragments";
import { joinShow } from "../catalogue/show";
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

/** Commits the txid before the bank hears of it, so that no charge exists that we don't know of. */
export async function openBill({ database, clock }: Context, paymentToken: string): Promise<Bill> {
  const [bill] = await query<Bill>(
    database.db,
    sql`
      with opened as (
        update orders set payment_ref = replace(id::text, '-', '')
        where payment_token = ${paymentToken} and payment_ref is null
          -- A case, so that the planner goes by the token and not through the index of all holds.
          and case when status = 'reserved' then reserved_until > ${clock.now()} end
        returning id)
      select o.id, o.status, o.qty, o.total_cents as "totalCents", o.pix_code as "pixCode",
        ${iso("o.reserved_until")} as "reservedUntil", e.name as "eventName", s.name as "sectorName",
        exists (select from opened) as "isFirstOpen"
      from orders o join listings l on l.id = o.listing_id ${joinShow}
      where o.payment_token = ${paymentToken}`,
  );
  return found(bill);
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

/** The bill's Pix code, or null while the bank is out of reach. */
export async function obtainPixCode(context: Context, bill: Bill): Promise<string | null> {
  if (bill.pixCode) return bill.pixCode;
  try {
    const { pixCode } = await makeCharge(context, bill);
    const stored = await query(
      context.database.db,
      sql`update orders set pix_code = ${pixCode}
        where id = ${bill.id} and status = 'reserved' and payment_ref is not null returning id`,
    );
    // If the hold ended meanwhile, nobody should be asked to pay for it.
    return stored.length > 0 ? pixCode : null;
  } catch (error) {
    if (!(error instanceof BankUnavailable)) throw error;
    context.log.warn({ err: error, orderId: bill.id }, "no charge was made");
    return null;
  }
}
