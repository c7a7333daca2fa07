import { setTimeout } from "node:timers/promises";
import { SECOND, shift } from "@repasse/domain";
import { and, eq, sql } from "drizzle-orm";
import type { Context } from "../context";
import { query } from "../db/database";
import { sendSlots } from "../db/schema";
import { CLAIM_DURATION } from "../sweeps/sweep";

const FIRST_WAIT = 10;
const LONGEST_WAIT = SECOND / 2;
/** About 15 s in all, which is well within a transfer's claim. */
const MAX_WAITS = 35;

async function takeSlot({ database, bank, clock }: Context) {
  const now = clock.now();
  const takenUntil = shift(now, CLAIM_DURATION);
  const [taken] = await query<{ slot: number }>(
    database.db,
    sql`
      insert into send_slots as s (slot, taken_until)
      select number, ${takenUntil} from generate_series(1, ${bank.sendsAtOnce}::int) number
      where not exists (select from send_slots where slot = number and taken_until > ${now})
      order by random() limit 1
      on conflict (slot) do update set taken_until = excluded.taken_until
        where s.taken_until <= ${now}
      returning slot`,
  );
  return taken && and(eq(sendSlots.slot, taken.slot), eq(sendSlots.takenUntil, takenUntil));
}

/** Runs `send` once fewer than the bank's limit are running, in all processes. False if it never did. */
export async function inSendSlot(context: Context, send: () => Promise<void>): Promise<boolean> {
  for (let waits = 0; waits < MAX_WAITS; waits++) {
    const slot = await takeSlot(context);
    if (slot) {
      await send().finally(() => context.database.db.delete(sendSlots).where(slot));
      return true;
    }
    await setTimeout(Math.min(FIRST_WAIT * 2 ** waits, LONGEST_WAIT));
  }
  return false;
}
