import pg from "pg";
import { expect, onTestFinished, test } from "vitest";
import { APP_READS, callOf } from "../../../bench/app-reads";
import { marketOf } from "../../../bench/seed";
import { FIRST_RELEASE } from "../../../scripts/migrations.js";
import { HOT_PLANNING, HOT_STATEMENTS } from "../../src/db/hot";
import { ok } from "../support/client";
import { upgradeFrom } from "../support/released";
import { useServer } from "../support/server";

const size = { events: 200, listings: 6000, orders: 30_000, onOneDate: 500, salesOfOneSeller: 500 };
const { catalogue, rows } = marketOf(size, 5000);
const api = useServer({ openDatabase: () => upgradeFrom(FIRST_RELEASE, `${rows}; analyze`) });

/** The steps of a plan that read a large table, or an index of one, with no key or only to sort it. */
function* wholeReads(step, large) {
  const isBounded =
    / = /.test(step["Index Cond"] ?? step["Recheck Cond"]) || step["Node Type"] === "ModifyTable";
  if (large.includes(step["Relation Name"]) && !isBounded) {
    yield `${step["Node Type"]} of ${step["Index Name"] ?? step["Relation Name"]}`;
  }
  const [first] = step.Plans ?? [];
  if (step["Node Type"] === "Limit" && first["Node Type"] === "Sort") {
    const sorted = first.Plans[0]["Relation Name"];
    if (large.includes(sorted)) yield `Sort of ${sorted} for its first rows`;
  }
  for (const child of step.Plans ?? []) yield* wholeReads(child, large);
}

test("the plan that PostgreSQL keeps for each hot statement goes by keys", async () => {
  await ok(api.operator.put("/catalogue", catalogue));
  // A variant of a look-up is built when it is first used.
  const main = [
    "- /api/events/show-0/listings",
    "wallet-7 /api/orders",
    "seller-0 /api/orders?role=seller",
  ];
  for (const { path, token } of [...main, ...Object.values(APP_READS)].map(callOf)) {
    await ok(api.call("GET", path, { token }));
  }

  const client = new pg.Client(api.context().database.url);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`analyze; ${HOT_PLANNING}`);
  const tables = await client.query("select relname from pg_class where reltuples > 2000");
  const large = tables.rows.map(({ relname }) => relname);
  const faults = [];
  for (const [text, name] of HOT_STATEMENTS) {
    const nulls = [...new Set(text.match(/\$\d+/g))].map(() => "null");
    await client.query(`deallocate all; prepare hot as ${text}`);
    const { rows } = await client.query(`explain (format json) execute hot (${nulls})`);
    for (const read of wholeReads(rows[0]["QUERY PLAN"][0].Plan, large))
      faults.push(`${name}: ${read}`);
  }
  expect(HOT_STATEMENTS.size).toBeGreaterThan(10);
  expect(faults).toEqual([]);
});
