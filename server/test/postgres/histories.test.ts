import { MOVES, ORDER_STATUSES } from "@repasse/domain";
import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY_SECONDS, times } from "../support/client";
import { moneyOf } from "../support/money";
import { rounds } from "../support/rounds";
import { useServers } from "../support/server";
import { EARLY_LIMIT_CENTS, expectEveryoneToGetTheirDue, expectSoundState } from "./history-checks";
import { STEP_NAMES, STEPS } from "./history-steps";

const api = useServers({ env: { EARLY_PAYOUT_LIMIT_CENTS: String(EARLY_LIMIT_CENTS) } });
const money = moneyOf(api);
const RUNS = rounds(6, 200);

const choice = fc.noBias(fc.nat(839));
const history = fc.array(fc.tuple(fc.noBias(fc.constantFrom(...STEP_NAMES)), choice, choice), {
  minLength: 30,
  maxLength: 50,
});

/** Two histories that between them make every move, since a few random ones may miss the rarest. */
const TOURS = [
  "buy 4 0, move 1 1, resolve 1 2, buy 3 0, move 1 1, buy 0 0, move 1 1, suspend 2 0, postpone 0 0, holdAndLeave 0 0, removeListing 0 1, giveUp 0 0, relist 0 0, buy 0 2, forceReturn 1 1, restore 1 2, buy 0 2",
  "buy 0 0, wait 1 0, buy 3 0, wait 4 0, buy 1 0, move 1 1, relist 0 0, buy 0 2, closeShow 0 2",
].map((tour) => [
  4,
  tour
    .split(", ")
    .map((step) => step.split(" ").map((part, index) => (index ? Number(part) : part))),
]);

/** A show with two dates, three fans, and what the test knows of each order that they make. */
async function createWorld(days) {
  const now = (await api.now()).getTime();
  const dates = ["main", "second"].map((id, index) => ({
    id,
    startsAt: new Date(now + (days + index) * DAY_SECONDS * 1000).toISOString(),
  }));
  const world = {
    api,
    money,
    event: await api.addEvent({ dates }),
    isFarOff: days > 90,
    users: await times(3, async () => ({ ...(await api.signUp()), keys: [] })),
    listings: [],
    faults: {},
    facts: new Map(),
    about: ({ id }) => world.facts.get(id),
    files: [],
    orders: [],
    async refresh() {
      world.files = await Promise.all([...world.facts.keys()].map((id) => api.file({ id })));
      world.orders = world.files.map(({ order }) => order);
    },
  };
  await STEPS.saveKey(world, 0);
  for (const choice of [0, 1, 2]) await STEPS.relist(world, choice, choice);
  return world;
}

test(
  "in random histories every rule holds, and the bank's statement equals our books",
  { timeout: (TOURS.length + RUNS) * 120_000 },
  async () => {
    const property = fc.asyncProperty(fc.constantFrom(4, 4, 120), history, async (days, steps) => {
      const world = await createWorld(days);
      for (const [index, [name, a, b]] of steps.entries()) {
        try {
          await STEPS[name](world, a, b);
          await api.advance(0);
          await world.refresh();
          await expectSoundState(world);
        } catch (cause) {
          throw new Error(`Step ${index}, ${name}`, { cause });
        }
      }
      await expectEveryoneToGetTheirDue(world);
    });
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 1),
      numRuns: TOURS.length + RUNS,
      examples: TOURS,
      endOnFailure: true,
    });

    const isBanksFault = (line) => /the bank answered|no reply from the bank/.test(line);
    expect(api.loggedErrors().filter((line) => !isBanksFault(line))).toEqual([]);
    const reached = await api.sql("select distinct status, cause from order_history");
    const missing = (wanted, field) =>
      wanted.filter((one) => !reached.some((row) => row[field] === one));
    expect(missing(ORDER_STATUSES, "status")).toEqual([]);
    expect(missing(Object.keys(MOVES), "cause")).toEqual([]);
  },
);
