import { sql } from "drizzle-orm";
import pMap from "p-map";
import type { ReceivedPix } from "../bank/bank";
import type { Context } from "../context";
import { batched } from "../db/batched";
import { raiseFlagOnce } from "../journal/flags";
import { recordArrival } from "./arrivals";
import { recordReturns } from "./returns";
import { orderIdOf } from "./txid";

const CHARGES_AT_ONCE = 8;
/** Those in hand share their look-ups and their transaction. */
const RECORDS_AT_ONCE = 16;

interface KnownCharge {
  wasOpened: boolean;
  /** The end-to-end ids already on our books. */
  recorded: string[];
}

const findCharge = batched<{ orderId: string }, KnownCharge>({
  params: { orderId: "uuid" },
  maxBatchSize: 100,
  statement: sql`
    select o.payment_ref is not null as "wasOpened",
      array(select end_to_end_id from payments where order_id = o.id) as recorded
    from orders o where o.id = params."orderId"`,
});

/** Its order may have been lost in a restore, so only a person can say whose money it is. */
function flagUnknown({ database, clock }: Context, { endToEndId, amountCents }: ReceivedPix) {
  const about = { pixId: endToEndId, amountCents };
  return database.transaction((tx) => raiseFlagOnce(tx, "unknown_pix", about, clock.now()));
}

async function recordCharge(context: Context, orderId: string, all: ReceivedPix[]) {
  const [charge] = await findCharge(context.database.db, { orderId });
  for (const pix of all.toSorted((a, b) => a.settledAt.getTime() - b.settledAt.getTime())) {
    if (!charge) {
      await flagUnknown(context, pix);
      continue;
    }
    const { wasOpened, recorded } = charge;
    if (!recorded.includes(pix.endToEndId))
      await recordArrival(context, { orderId, wasOpened, pix });
    await recordReturns(context, orderId, pix);
  }
}

/**
 * Brings our books up to these records of the bank's. Safe to repeat, in any process. If one charge
 * fails, the others are still recorded before its error is thrown.
 */
export async function recordPix(context: Context, received: ReceivedPix[]) {
  const byOrder = new Map<string, ReceivedPix[]>();
  for (const pix of received) {
    const orderId = orderIdOf(pix.txid);
    if (orderId) byOrder.set(orderId, [...(byOrder.get(orderId) ?? []), pix]);
  }
  await pMap(byOrder, ([orderId, pix]) => recordCharge(context, orderId, pix), {
    concurrency: RECORDS_AT_ONCE,
    stopOnError: false,
  }).catch(({ errors }: AggregateError) => {
    throw errors[0];
  });
}

/** Asks the bank about these charges. Whoever names them proves nothing; only its answer counts. */
export async function checkCharges(context: Context, txids: string[]) {
  const check = async (txid: string) =>
    recordPix(context, (await context.bank.readCharge(txid))?.pix ?? []);
  await pMap(txids.filter(orderIdOf), check, { concurrency: CHARGES_AT_ONCE });
}
