import { describe, expect, onTestFinished, test } from "vitest";
import { createClient, ok, outcome, times } from "../support/client";
import { countLockWaits, createPostgresDatabase, lockListings, runSql } from "../support/postgres";
import { startDemo } from "../support/process";
import { openRelay } from "../support/relay";

const POOL_SIZE = 4;

async function newSite() {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(drop);
  async function start(env = {}, through = url) {
    const server = await startDemo(through, {
      env: { DATABASE_POOL_SIZE: `${POOL_SIZE}`, ...env },
    });
    onTestFinished(() => server.stop("SIGKILL"));
    return { ...server, api: createClient(() => [server.origin]) };
  }
  return { url, start };
}

const waitFor = (read, expected) => expect.poll(read, { timeout: 30_000 }).toEqual(expected);

describe("a lock that is not let go", () => {
  test("fails only its own listing's buyers, who are left with nothing", async () => {
    const { url, start } = await newSite();
    const { api } = await start();
    const { listing, seller, event } = await api.market({ quantityTotal: 10 });
    const buyers = await times(8, () => api.signUp());
    const unlock = await lockListings(url);
    const free = await api.list(seller, event);

    let isOver = false;
    const stuck = times(8, (turn) => api.tryReserving(buyers[turn], listing, { qty: 1 })).finally(
      () => (isOver = true),
    );
    await expect.poll(() => countLockWaits(url), { timeout: 30_000 }).toBeGreaterThan(0);
    expect([outcome(await api.tryReserving(buyers[0], free)), isOver]).toEqual([201, false]);
    expect(await countLockWaits(url)).toBeLessThan(POOL_SIZE);
    expect(new Set((await stuck).map(outcome))).toEqual(new Set(["unavailable"]));

    const connections = await runSql(
      url,
      "select from pg_stat_activity where datname = current_database() and application_name = 'repasse'",
    );
    expect(connections.length).toBeLessThanOrEqual(POOL_SIZE);
    await unlock();
    expect(await api.stock(seller, listing)).toMatchObject({ quantityReserved: 0 });
  });

  test("is taken from a process that froze in a transaction", async () => {
    const { url, start } = await newSite();
    const [frozen, { api }] = [await start(), await start()];
    const { listing, seller, buyer } = await api.market();
    const unlock = await lockListings(url);
    const edit = frozen.api.as(seller.token).patch(`/listings/${listing.id}`, { quantityTotal: 9 });
    await waitFor(() => countLockWaits(url), 1);
    frozen.signal("SIGSTOP");
    await unlock();

    await waitFor(async () => outcome(await api.tryReserving(buyer, listing)), 201);
    frozen.signal("SIGCONT");
    expect(outcome(await edit)).toBe("unavailable");
    expect(await api.stock(seller, listing)).toMatchObject({
      quantityTotal: 3,
      quantityReserved: 2,
    });
    await ok(frozen.api.anyone.get("/health"));
  });
});

test("SIGTERM ends a server whose database is frozen", async () => {
  const { url, start } = await newSite();
  const relay = await openRelay(url);
  const server = await start({}, relay.url);
  relay.freeze();
  const replies = times(20, () => server.api.anyone.get("/faq").catch(() => null));
  expect((await server.stop()).code).toBe(0);
  expect((await replies).filter((reply) => reply?.status === 200)).toEqual([]);
});

test("a process with tomorrow's date does no timed work, says so, and keeps the database's time", async () => {
  const { url, start } = await newSite();
  const { api } = await start();
  const market = await api.market();
  const hold = await api.orderIn("reserved", market);

  const tomorrow = `const Real = Date, ahead = () => Real.now() + 864e5;
    globalThis.Date = class extends Real {
      constructor(...given) { given.length ? super(...given) : super(ahead()); }
      static now = ahead;
    };`;
  const wrong = await start({
    NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(tomorrow)}`,
  });
  expect(wrong.output()).toContain("clock disagrees with the database's");
  expect(await ok(wrong.api.anyone.get("/health"))).toMatchObject({ clock: "wrong" });
  const buyer = wrong.api.as(market.buyer.token);
  const made = await ok(
    api.tryReserving({ ...market.buyer, ...buyer }, market.listing, { qty: 1 }),
  );
  expect(Date.parse(made.reservedUntil) - Date.now()).toBeLessThan(16 * 60_000);

  await wrong.api.advance(0);
  expect((await api.order(hold)).status).toBe("reserved");
  expect(await runSql(url, "select pass from reconciliations where read_until > now()")).toEqual(
    [],
  );
});
