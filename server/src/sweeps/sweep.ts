import { MINUTE, shift } from "@repasse/domain";
import { sql, type SQL } from "drizzle-orm";
import type { Context } from "../context";
import { query } from "../db/database";

/** Work that falls due by the clock. Its deadlines are in the database, so any process can do it. */
export interface Sweep<Item = string> {
  name: string;
  /** How long to rest once nothing is due. */
  pause: number;
  concurrency: number;
  /** The server reports itself ready only after this sweep's first pass. */
  runsBeforeReady?: boolean;
  /** Takes some due work, for this process alone. */
  claim(context: Context): Promise<Item[]>;
  handle(context: Context, item: Item): Promise<void>;
}

/** Work that was claimed but not finished, by a crash or a fault, is due again after this. */
export const CLAIM_DURATION = 2 * MINUTE;

/** A sweep that does all its work in one go. */
export const chore = (
  name: string,
  pause: number,
  run: (context: Context) => Promise<void>,
): Sweep => ({
  name,
  pause,
  concurrency: 1,
  claim: (context) => run(context).then(() => []),
  handle: async () => {},
});

/**
 * Claims due orders, named `o` in `due`. The claim commits before any is moved, so each move takes
 * its locks in the usual order, and an order that fails is passed over until its claim runs out.
 */
export async function claimOrders(
  { database, clock }: Context,
  due: { join?: SQL; where: SQL; orderBy?: SQL; limit: number },
): Promise<string[]> {
  const now = clock.now();
  const claimed = await query<{ id: string }>(
    database.db,
    sql`
      update orders set claimed_until = ${shift(now, CLAIM_DURATION)}
      where id = any (array(
        select o.id from orders o ${due.join}
        where ${due.where} and (o.claimed_until is null or o.claimed_until <= ${now})
        ${due.orderBy && sql`order by ${due.orderBy}`}
        limit ${sql.raw(String(due.limit))} for no key update of o skip locked))
      returning id`,
  );
  return claimed.map(({ id }) => id);
}
