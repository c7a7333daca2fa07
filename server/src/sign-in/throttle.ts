import { MINUTE, Refusal, SECOND, shift } from "@repasse/domain";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Context } from "../context";
import { only, type Db } from "../db/database";
import { throttles } from "../db/schema";
import { perAddress } from "../http/guards";
import { sha256 } from "../base/secrets";

const WINDOW = 15 * MINUTE;

const TRIES_PER_WINDOW = {
  sign_in: 10,
  reset_code: 5,
  current_password: 10,
  sign_up: 30,
  sign_in_from_address: 200,
};

/** Whose tries are counted: an e-mail or user id, an address, or the two together. */
export interface Guesser {
  kind: keyof typeof TRIES_PER_WINDOW;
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
  const isOver = sql`${throttles.expiresAt} <= ${now}`;
  const { tries, expiresAt } = only(
    await database.db
      .insert(throttles)
      .values({ ...keyOf(guesser), tries: 1, expiresAt: shift(now, WINDOW) })
      .onConflictDoUpdate({
        target: [throttles.subjectHash, throttles.kind, throttles.addressHash],
        set: {
          tries: sql`case when ${isOver} then 1 else ${throttles.tries} + 1 end`,
          expiresAt: sql`case when ${isOver} then excluded.expires_at else ${throttles.expiresAt} end`,
        },
      })
      .returning(),
  );
  const allowed = TRIES_PER_WINDOW[guesser.kind];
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
