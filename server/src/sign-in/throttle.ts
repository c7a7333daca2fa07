import { HOUR, MINUTE, Refusal, SECOND, shift } from "@repasse/domain";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Context } from "../context";
import { only, type Db } from "../db/database";
import { throttles } from "../db/schema";
import { perAddress } from "../http/guards";
import { sha256 } from "../base/secrets";

const QUARTER_HOUR = 15 * MINUTE;

// The limits on an address alone leave room for 300 fans behind one carrier, typos included.
const LIMITS = {
  sign_in: { tries: 10, window: QUARTER_HOUR },
  reset_code: { tries: 5, window: QUARTER_HOUR },
  current_password: { tries: 10, window: QUARTER_HOUR },
  export: { tries: 10, window: HOUR },
  operator_sign_in: { tries: 10, window: QUARTER_HOUR },
  operator_code: { tries: 10, window: QUARTER_HOUR },
  sign_up: { tries: 600, window: QUARTER_HOUR },
  sign_in_from_address: { tries: 900, window: QUARTER_HOUR },
  forgot_from_address: { tries: 100, window: QUARTER_HOUR },
};

/** Whose tries are counted: an e-mail or user id, an address, or the two together. */
export interface Guesser {
  kind: keyof typeof LIMITS;
  subject?: string;
  address?: string;
}

const keyOf = ({ kind, subject = "", address = "" }: Guesser) => ({
  kind,
  subjectHash: sha256(subject),
  addressHash: sha256(address),
});

/** Counts a try before it is judged, so that guesses sent at the same moment all count. */
export async function countTry({ database, clock, settings }: Context, guesser: Guesser) {
  const now = clock.now();
  const { tries: allowed, window } = LIMITS[guesser.kind];
  const isOver = sql`${throttles.expiresAt} <= ${now}`;
  const { tries, expiresAt } = only(
    await database.db
      .insert(throttles)
      .values({ ...keyOf(guesser), tries: 1, expiresAt: shift(now, window) })
      .onConflictDoUpdate({
        target: [throttles.subjectHash, throttles.kind, throttles.addressHash],
        set: {
          tries: sql`case when ${isOver} then 1 else ${throttles.tries} + 1 end`,
          expiresAt: sql`case when ${isOver} then excluded.expires_at else ${throttles.expiresAt} end`,
        },
      })
      .returning(),
  );
  if (tries > (guesser.subject ? allowed : perAddress(allowed, settings))) {
    const retryAfterSeconds = Math.ceil((expiresAt.getTime() - now.getTime()) / SECOND);
    throw new Refusal("too_many_requests", { retryAfterSeconds });
  }
}

export async function forgiveTries(db: Db, guesser: Guesser) {
  const { kind, subjectHash, addressHash } = keyOf(guesser);
  await db
    .delete(throttles)
    .where(
      and(
        eq(throttles.subjectHash, subjectHash),
        eq(throttles.kind, kind),
        eq(throttles.addressHash, addressHash),
      ),
    );
}

export async function eraseTries(db: Db, subjects: string[]) {
  await db.delete(throttles).where(inArray(throttles.subjectHash, subjects.map(sha256)));
}
