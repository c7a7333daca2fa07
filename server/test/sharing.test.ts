import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { batched } from "../src/db/batched";
import { Pressure } from "../src/http/overload";
import { createReadSharer } from "../src/http/shared-reads";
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
  const crush = { reads: 200, milliseconds: 400 };

  test("refuses newcomers first and payers never, and lifts within seconds", () => {
    const pressure = new Pressure();
    expect(pass(pressure, 1.5, crush)).toEqual([50, 0, 0, 0]);
    expect(pass(pressure, 1, crush)).toEqual([100, 50, 0, 0]);
    expect(pass(pressure, 60, crush)).toEqual([100, 100, 100, 0]);
    expect(pass(pressure, 6, { reads: 200, milliseconds: 10 })).toEqual([0, 0, 0, 0]);
  });

  test("refuses nobody for a short burst, or for a few slow reads", () => {
    expect(pass(new Pressure(), 0.9, crush)).toEqual([0, 0, 0, 0]);
    expect(pass(new Pressure(), 60, { reads: 3, milliseconds: 900 })).toEqual([0, 0, 0, 0]);
  });
});
