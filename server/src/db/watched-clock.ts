import { SECOND } from "@repasse/domain";
import { sql } from "drizzle-orm";
import type { FastifyBaseLogger } from "fastify";
import type { WatchedClock } from "../base/clock";
import { only, query, type Db } from "./database";

const TOLERANCE = 10 * SECOND;
const READ_EVERY = 5 * SECOND;
/** A slower answer says too little about when the database read its clock. */
const SLOWEST_READING = SECOND;

/** The database's time less this process's monotonic timer, which no change of date moves. */
async function readOrigin(db: Db) {
  const sent = performance.now();
  const { time } = only(
    await query<{ time: number }>(
      db,
      sql`select extract(epoch from clock_timestamp())::float8 * 1000 as time`,
    ),
  );
  const received = performance.now();
  return { origin: time - received, isExact: received - sent <= SLOWEST_READING };
}

/** The machine's time while it agrees with the database's, and the database's when it doesn't. */
export async function watchClock(db: Db, log: FastifyBaseLogger): Promise<WatchedClock> {
  let { origin } = await readOrigin(db);
  const skew = () => Date.now() - (origin + performance.now());
  const isRight = () => Math.abs(skew()) <= TOLERANCE;

  let wasRight = true;
  function sayIfChanged() {
    if (isRight() === wasRight) return;
    wasRight = !wasRight;
    if (wasRight) return log.info("the clock is right again, and timed work goes on");
    log.error(
      { secondsAhead: Math.round(skew() / SECOND) },
      "this machine's clock disagrees with the database's, so this process does no timed work",
    );
  }
  sayIfChanged();

  const timer = setInterval(() => {
    readOrigin(db).then(
      (reading) => {
        if (reading.isExact) origin = reading.origin;
        sayIfChanged();
      },
      // With the database out of reach, the last reading still holds.
      () => {},
    );
  }, READ_EVERY).unref();

  return {
    now: () => new Date(isRight() ? Date.now() : origin + performance.now()),
    isRight,
    stop: () => clearInterval(timer),
  };
}
