import { setImmediate } from "node:timers/promises";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { batched } from "../src/db/batched";
import { query } from "../src/db/database";
import { violatedUniqueIndex } from "../src/db/errors";
import { grouped } from "../src/db/grouped";
import { hotCommand } from "../src/db/hot";
import { Intake } from "../src/http/intake";
import { Door, Pressure } from "../src/http/overload";
import { createReadSharer } from "../src/http/shared-reads";
import { createTurnstile } from "../src/http/turnstile";
import { openTestDatabase } from "./support/database";

describe("look-ups made together", () => {
  let database;
  beforeAll(async () => void (database = await openTestDatabase()));
  afterAll(() => database.close());

  const countTo = batched({
    params: { last: "integer" },
    maxBatchSize: 3,
    statement: sql`select n, pg_current_xact_id()::text as query from generate_series(1, params."last") n`,
  });
  const numbers = (rows) => rows.map(({ n }) => n);

  test("share queries of a bounded size, and each gets its own rows", async () => {
    const answers = await Promise.all([2, 0, 1, 3].map((last) => countTo(database.db, { last })));
    expect(answers.map(numbers)).toEqual([[1, 2], [], [1], [1, 2, 3]]);
    const [first, , third, fourth] = answers.map((rows) => rows[0]?.query);
    expect([third === first, fourth === first]).toEqual([true, false]);
  });

  test("fail only the one whose value is bad", async () => {
    const [before, bad, after] = await Promise.allSettled(
      [1, "one", 2].map((last) => countTo(database.db, { last })),
    );
    expect([numbers(before.value), bad.status, numbers(after.value)]).toEqual([
      [1],
      "rejected",
      [1, 2],
    ]);
  });
});

test("callers share the next read, and never one that began before they came", async () => {
  const share = createReadSharer();
  const finishers = [];
  const read = () => new Promise((resolve, reject) => finishers.push({ resolve, reject }));
  const [first, second, third] = [share("a", read), share("a", read), share("a", read)];
  const other = share("b", read);
  expect(finishers).toHaveLength(2);

  finishers[0].reject(new Error("Lost"));
  await expect(first).rejects.toThrow("Lost");
  await expect.poll(() => finishers).toHaveLength(3);
  finishers[1].resolve("b");
  finishers[2].resolve("fresh");
  expect(await Promise.all([second, third, other])).toEqual(["fresh", "fresh", "b"]);
});

describe("pressure", () => {
  function pass(pressure, seconds, { reads, milliseconds }) {
    for (let tick = 0; tick < seconds * 10; tick++) {
      for (let read = 0; read < reads; read++) pressure.noteRead(milliseconds);
      pressure.tick(0.1);
    }
    return ["arriving", "browsing", "signedIn", "never"].map((standing) =>
      Math.round(100 * pressure.shareRefused(standing)),
    );
  }
  const crush = { reads: 200, milliseconds: 2000 };

  test("refuses newcomers first and payers never, and lifts within seconds", () => {
    const pressure = new Pressure();
    expect(pass(pressure, 1.5, crush)).toEqual([50, 0, 0, 0]);
    expect(pass(pressure, 1, crush)).toEqual([100, 50, 0, 0]);
    expect(pass(pressure, 60, crush)).toEqual([100, 100, 100, 0]);
    expect(pass(pressure, 6, { reads: 200, milliseconds: 10 })).toEqual([0, 0, 0, 0]);
  });

  test("lets those who are halfway wait, while that takes only a moment", () => {
    expect(pass(new Pressure(), 60, { reads: 200, milliseconds: 400 })).toEqual([100, 0, 0, 0]);
  });

  test("refuses nobody for a short burst, or for a few slow reads", () => {
    expect(pass(new Pressure(), 0.9, crush)).toEqual([0, 0, 0, 0]);
    expect(pass(new Pressure(), 60, { reads: 3, milliseconds: 900 })).toEqual([0, 0, 0, 0]);
  });
});

test("newcomers are kept to a steady rate after an overload, until their surge ends", () => {
  const intake = new Intake();
  function admitted(seconds, perSecond, isOverloaded = false) {
    let count = 0;
    for (let tick = 0; tick < seconds * 10; tick++) {
      intake.tick(0.1, isOverloaded);
      for (let fan = 0; fan < perSecond / 10; fan++) count += Number(intake.admit());
    }
    return Math.round(count / seconds);
  }
  expect(admitted(3, 500)).toBe(500);
  admitted(8, 0, true);
  const [first, later] = [admitted(5, 500), admitted(5, 500)];
  expect(first).toBeGreaterThan(120);
  expect(later).toBeGreaterThan(first);
  expect(later).toBeLessThan(200);
  // A second overload cuts the rate by a little, however few came just before it.
  admitted(3, 0);
  admitted(8, 0, true);
  expect(admitted(5, 500)).toBeGreaterThan(0.85 * later);
  expect([admitted(6, 50), admitted(1, 5000)]).toEqual([50, 5000]);
});

test("in a surge, the wallet is refused only to those who have not been let in lately", () => {
  const door = new Door();
  const wallets = () => ["early", "payer", "late"].map((fan) => door.letIn("starting", fan));
  function overloadFor(seconds) {
    for (let tick = 0; tick < seconds * 10; tick++) {
      for (let read = 0; read < 30; read++) door.pressure.noteRead(500);
      door.tick(0.1);
    }
  }
  expect(door.letIn("starting", "early")).toBe(true);
  overloadFor(3);
  expect([door.letIn("never", "payer"), door.letIn("arriving", "late")]).toEqual([true, false]);
  expect(wallets()).toEqual([true, true, false]);

  overloadFor(125);
  expect(wallets()).toEqual([false, false, false]);
  for (let tick = 0; tick < 30; tick++) door.tick(0.1);
  expect(wallets()).toEqual([true, true, true]);
});

describe("a crowd of requests", () => {
  function crowd(size) {
    const turnstile = createTurnstile();
    const started = [];
    for (let place = 0; place < size; place++) turnstile.enter(() => started.push(place));
    async function startedByTurn(turns, connectionOf = () => turnstile) {
      const counts = [];
      while (counts.length < turns) {
        counts.push(started.length);
        turnstile.notice(connectionOf());
        await setImmediate();
      }
      return counts;
    }
    return { started, startedByTurn };
  }

  test("starts in order, a few in each turn of the event loop", async () => {
    const { started, startedByTurn } = crowd(60);
    expect([...new Set(await startedByTurn(5))]).toEqual([24, 48, 60]);
    expect(started).toEqual([...Array(60).keys()]);
  });

  test("waits while new connections keep coming, but not for good", async () => {
    const counts = await crowd(30).startedByTurn(33, () => ({}));
    expect(counts).toEqual([...Array(32).fill(24), 30]);
  });
});

describe("writes made together", () => {
  function recording() {
    const groups = [];
    const write = grouped({
      keyOf: ({ key }) => key,
      async run(_, items) {
        groups.push(items.map(({ key }) => key).join(""));
        await items[0].until;
        if (items.some(({ isBad }) => isBad)) throw new Error("Bad");
        return items.map(({ key }) => key.toUpperCase());
      },
    });
    return { groups, write: (item) => write(groups, item) };
  }

  test("share one transaction, which a repeated key waits for", async () => {
    const { groups, write } = recording();
    const results = await Promise.all([..."abac"].map((key) => write({ key })));
    expect([results.join(""), groups]).toEqual(["ABAC", ["abc", "a"]]);
  });

  test("fail only the one that is bad", async () => {
    const { write } = recording();
    const results = await Promise.allSettled(
      [..."abc"].map((key) => write({ key, isBad: key === "b" })),
    );
    expect(results.map(({ value, reason }) => value ?? reason.message)).toEqual(["A", "Bad", "C"]);
  });

  test("don't wait for good behind a group that is stuck", async () => {
    const { groups, write } = recording();
    void write({ key: "a", until: new Promise(() => {}) });
    await expect.poll(() => groups).toEqual(["a"]);
    expect(await Promise.all([write({ key: "b" }), write({ key: "c" })])).toEqual(["B", "C"]);
    expect(groups).toEqual(["a", "bc"]);
  });
});

describe("a command that returns nothing", () => {
  let database;
  beforeAll(async () => {
    database = await openTestDatabase();
    await database.db.execute(sql`create table marks (n int primary key)`);
  });
  afterAll(() => database.close());

  const mark = hotCommand("mark", ({ n }) => sql`insert into marks values (${n})`);
  const marks = async (db) => (await query(db, sql`select n from marks`)).map(({ n }) => n);

  test("is seen by the next statement, and is kept only if all of its transaction is", async () => {
    const seen = await database.transaction(async (tx) => {
      await mark(tx, { n: 1 });
      const soFar = await marks(tx);
      await mark(tx, { n: 2 });
      return soFar;
    });
    const failsItself = database.transaction(async (tx) => {
      await mark(tx, { n: 3 });
      await mark(tx, { n: 1 });
    });
    expect(violatedUniqueIndex(await failsItself.catch((error) => error))).toBe("marks_pkey");
    const failsLater = database.transaction(async (tx) => {
      await mark(tx, { n: 4 });
      throw new Error("Refused");
    });
    await expect(failsLater).rejects.toThrow("Refused");
    expect([seen, await marks(database.db)]).toEqual([[1], [1, 2]]);
  });
});
