import { MAX_OPEN_LISTINGS, Refusal } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { dateIsOnSale } from "../catalogue/on-sale";
import { joinDate } from "../catalogue/show";
import { only, query, type Tx } from "../db/database";

/** Call it after a write that adds to the seller's open listings. Refusing undoes that write. */
export async function refuseIfOverLimit(
  tx: Tx,
  seller: { id: string; trustedAt: Date | null },
  now: Date,
): Promise<void> {
  if (seller.trustedAt) return;
  // One of a seller's writes counts at a time, and so sees those before it.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${seller.id}, 0))`);
  const { open } = only(
    await query<{ open: number }>(
      tx,
      sql`select count(*)::int as open from listings l ${joinDate("l")}
        where l.seller_id = ${seller.id} and l.state <> 'removed'
          and l.quantity_sold < l.quantity_total and ${dateIsOnSale(now)}`,
    ),
  );
  if (open > MAX_OPEN_LISTINGS) throw new Refusal("too_many_listings");
}
