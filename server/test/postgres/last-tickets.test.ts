import { cp, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { ok, outcome, times } from "../support/client";
import { countLockWaits, lockListings } from "../support/postgres";
import { useTwoServers } from "../support/process";

const ROOT = join(import.meta.dirname, "../../..");
const GUARD = "and quantity_reserved + quantity_sold + w.qty <= quantity_total";

/** The listing stays locked until each process has as many holds at the database as it allows. */
async function race(api, { tickets = 10, fans = 200, whileLocked = async () => {} } = {}) {
  const { listing, seller } = await api.market({ quantityTotal: tickets });
  const buyers = await times(fans, () => api.signUp());
  const unlock = await lockListings(api.cluster.database.url);
  const replies = Promise.all(buyers.map((buyer) => api.tryReserving(buyer, listing, { qty: 1 })));
  try {
    await expect
      .poll(() => countLockWaits(api.cluster.database.url), { timeout: 30_000 })
      .toBe(2 * Math.min(tickets, 2));
    await whileLocked();
  } finally {
    await unlock();
  }
  const outcomes = (await replies).map(outcome);
  return {
    outcomes,
    held: outcomes.filter((result) => result === 201).length,
    stock: await api.stock(seller, listing),
  };
}

const FEWER_THAN_ARE_WAITING = { tickets: 3, fans: 20 };

describe("200 buyers race for 10 tickets", () => {
  const api = useTwoServers();

  test("exactly 10 are held", async () => {
    const { outcomes, held, stock } = await race(api);
    expect(held).toBe(10);
    expect(new Set(outcomes)).toEqual(new Set([201, "quantity_gone"]));
    expect(stock).toMatchObject({ status: "sold_out", quantityReserved: 10 });
    expect(api.loggedErrors()).toEqual([]);
    await api.expectBooksToBalance();
  });

  test("the database turns away those who saw tickets that are gone", async () => {
    expect((await race(api, FEWER_THAN_ARE_WAITING)).held).toBe(3);
    expect(api.loggedErrors()).toEqual([]);
  });
});

describe("60 buyers rush for one ticket", () => {
  const api = useTwoServers();
  const rush = (whileLocked) => race(api, { tickets: 1, fans: 60, whileLocked });

  test("each process waits on one connection, and browsing goes on", async () => {
    const { held } = await rush(async () => {
      await times(10, () => ok(api.anyone.get("/events")));
      expect(await countLockWaits(api.cluster.database.url)).toBe(2);
    });
    expect(held).toBe(1);
  });

  test("if those ahead fail, one of the rest gets it", async () => {
    const { held, outcomes } = await rush(() =>
      api.sql(`select pg_terminate_backend(pid, 10000) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`),
    );
    expect(held).toBe(1);
    expect(outcomes.filter((result) => result === "quantity_gone")).toHaveLength(57);
    await api.expectBooksToBalance();
  });
});

describe("control: the same race, on a build without the guard", () => {
  let folder;
  afterAll(() => rm(folder, { recursive: true }));

  const api = useTwoServers({
    buildCli: async () => {
      // Two folders below the root, like the real build, so that it finds the migrations.
      folder = await mkdtemp(join(ROOT, "node_modules/.unguarded-"));
      await cp(join(ROOT, "server/dist"), folder, { recursive: true });
      for (const file of await readdir(folder)) {
        const path = join(folder, file);
        await writeFile(path, (await readFile(path, "utf8")).replace(GUARD, ""));
      }
      await writeFile(join(folder, "package.json"), '{ "type": "module" }');
      return join(folder, "cli.js");
    },
  });

  test("sells more than 3, once the database's constraint is dropped too", async () => {
    await api.sql("alter table listings drop constraint listings_never_oversold");
    expect((await race(api, FEWER_THAN_ARE_WAITING)).held).toBeGreaterThan(3);
  });
});
