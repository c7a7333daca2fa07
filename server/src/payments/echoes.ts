import { sql } from "drizzle-orm";
import type { Callback } from "../bank/callback";
import { batched } from "../db/batched";
import type { Db } from "../db/database";

const findOurRefund = batched<{ id: string }, object>({
  params: { id: "text" },
  maxBatchSize: 100,
  statement: sql`
    select from transfer_attempts where id = params."id" and route = 'return' and state <> 'failed'`,
});

/**
 * A bank announces a Pix again when a refund of it ends. If all the returns that it names are our
 * own refunds, which their senders follow, its charge need not be read.
 */
export async function withoutEchoes(db: Db, { txids, returnIds }: Callback): Promise<string[]> {
  const isOurs = async (id: string | null) => !!id && (await findOurRefund(db, { id })).length > 0;
  const isEcho = async (txid: string) =>
    (await Promise.all((returnIds.get(txid) ?? [null]).map(isOurs))).every(Boolean);
  const echoes = await Promise.all(txids.map(isEcho));
  return txids.filter((_, index) => !echoes[index]);
}
