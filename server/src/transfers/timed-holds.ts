import { HOUR, SECOND } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { query } from "../db/database";
import { array } from "../db/fragments";
import { isEarly, joinDate, takesClaims } from "../ledger/early-limit";
import { isHeldFor, liftHolds } from "../ledger/holds";
import { chore, type Sweep } from "../sweeps/sweep";

const PER_CLAIM = sql.raw("500");

/** The deadlines are read from the date and the account, so they follow any change to either. */
const ENDED = {
  show: (now: Date) => sql`exists (
    select from orders o ${joinDate} where o.id = t.order_id and not ${takesClaims(now)})`,
  new_key: (now: Date) => sql`not exists (
    select from users u where u.id = t.recipient_id and u.pix_key_held_until > ${now})`,
};

/** Claiming a batch lifts its holds, which leaves nothing to handle. */
export const endTimedHolds = (reason: keyof typeof ENDED): Sweep<string[]> => ({
  name: `holds for ${reason}`,
  pause: 30 * SECOND,
  concurrency: 1,

  async claim({ database, clock }) {
    const now = clock.now();
    const lifted = await database.transaction(async (tx) => {
      const due = await query<{ id: string }>(
        tx,
        sql`select t.id from transfers t where ${isHeldFor(reason)} and ${ENDED[reason](now)}
          limit ${PER_CLAIM} for no key update skip locked`,
      );
      const ids = due.map(({ id }) => id);
      return ids.length > 0
        ? liftHolds(tx, sql`t.id = any (${array(ids, "uuid")})`, [reason], now)
        : [];
    });
    return lifted.length > 0 ? [lifted] : [];
  },
  handle: async () => {},
});

/** Keeps the index from which a seller's early total is added up to the payouts that count. */
export const forgetPastEarlyPayouts = chore("past early payouts", HOUR, async (context) => {
  await context.database.bulk.db.execute(sql`
    update transfers set counts_as_early = false where id = any (array(
      select t.id from transfers t join orders o on o.id = t.order_id ${joinDate}
      where t.counts_as_early and not ${isEarly(context.clock.now())}
      for no key update of t skip locked))`);
});
