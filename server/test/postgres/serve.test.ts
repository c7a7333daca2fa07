import { describe, expect, onTestFinished, test } from "vitest";
import { freePort } from "../../../scripts/postgres.js";
import { createClient, ok, OPERATOR_TOKEN, outcome, times } from "../support/client";
import { countLockWaits, createPostgresDatabase, lockListings, runSql } from "../support/postgres";
import { runCli, startDemo, useTwoServers } from "../support/process";
import { openRelay } from "../support/relay";

const demo = useTwoServers();

async function newDatabase() {
  const database = await createPostgresDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** `serve`, with the demo's sandbox standing in as the operator's bank. */
async function runServe(DATABASE_URL, ...options) {
  const bank = `${demo.cluster.servers[0].origin}/sandbox/bank`;
  const PORT = String(await freePort());
  const server = runCli(["serve", ...options], {
    DATABASE_URL,
    PORT,
    OPERATOR_TOKEN,
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    SUPPORT_URL: "https://example.com/support",
    MAIL_URL: "none",
    PIX_BASE_URL: `${bank}/v2`,
    PIX_TOKEN_URL: `${bank}/oauth/token`,
    PIX_CLIENT_ID: "sandbox",
    PIX_CLIENT_SECRET: "sandbox",
    PIX_KEY: "repasse@sandbox.invalid",
    PIX_PAYOUTS: "manual",
    PIX_TOKEN_FORMAT: "json",
  });
  onTestFinished(() => server.stop());
  return server;
}

describe("repasse serve", () => {
  test("names every missing setting, and stops", async () => {
    const { code, output } = await runCli(["serve"], { PORT: "http" }).exited;
    expect(code).toBe(1);
    for (const name of [
      "DATABASE_URL",
      "PUBLIC_URL",
      "OPERATOR_TOKEN",
      "SUPPORT_URL",
      "MAIL_URL",
      "PIX_BASE_URL",
      "PIX_KEY",
    ]) {
      expect(output).toContain(`${name} is not set`);
    }
    expect(output).toContain("PORT: must be a port number");
  });

  test("behind https it needs the proxy named, and with a mail server a sender", async () => {
    const env = { PUBLIC_URL: "https://tickets.example", MAIL_URL: "smtp://127.0.0.1" };
    const { output } = await runCli(["serve"], env).exited;
    expect(output).toMatch(/MAIL_FROM is not set[^]*TRUST_PROXY is not set/);
  });

  test("takes a payment, has no sandbox, and keeps apart from the demo's database", async () => {
    const url = await newDatabase();
    const server = await runServe(url);
    const origin = await server.ready();
    const api = createClient(() => [origin]);
    const order = await api.orderIn("reserved", await api.market());
    expect((await api.openPage(order)).body).not.toMatch(/sandbox\/bank|not real/);
    expect(outcome(await api.pay(order))).toBe("not_found");
    expect(outcome(await api.sandbox.post("/clock", { advanceSeconds: 1 }))).toBe("not_found");

    await ok(demo.pay(order, { callbacks: 0 }));
    const [{ callback_secret }] = await runSql(url, "select callback_secret from installation");
    await ok(
      api.call("POST", `/bank/callback/${callback_secret}/pix`, {
        body: { pix: [{ txid: order.paymentRef }] },
      }),
    );
    expect((await api.order(order)).status).toBe("paid");

    await expect(startDemo(url)).rejects.toThrow("This is a live database");
    await expect((await runServe(demo.cluster.database.url)).ready()).rejects.toThrow(
      "This is a demo database",
    );
  });

  test("with --paused sends no refund until the operator resumes", async () => {
    const origin = await (await runServe(await newDatabase(), "--paused")).ready();
    const api = createClient(() => [origin]);
    const market = await api.market();
    const order = await api.orderIn("reserved", market);
    const read = () => expect.poll(() => api.order(order), { timeout: 30_000 });
    await ok(demo.pay(order, { callbacks: 0 }));
    await read().toMatchObject({ status: "paid" });
    await ok(market.seller.post(`/orders/${order.id}/cancel`));
    expect((await ok(api.operator.get("/audit"))).pausedAt).not.toBeNull();
    expect(await demo.movements(order)).toEqual(["payment 33000"]);

    await ok(api.operator.post("/transfers/resume"));
    await read().toMatchObject({ refundStatus: "paid" });
  });

  test("finishes the requests under way before it exits", async () => {
    const url = await newDatabase();
    const server = await runServe(url);
    const origin = await server.ready();
    const api = createClient(() => [origin]);
    const { buyer, listing } = await api.market();
    const unlock = await lockListings(url);
    const reservation = api.tryReserving(buyer, listing);
    await expect.poll(() => countLockWaits(url), { timeout: 30_000 }).toBe(1);

    const exited = server.stop();
    const isTakingRequests = () =>
      api.anyone.get("/health").then(
        ({ status }) => status === 200,
        () => false,
      );
    await expect.poll(isTakingRequests, { timeout: 30_000 }).toBe(false);
    await unlock();
    expect([outcome(await reservation), (await exited).code]).toEqual([201, 0]);
  });
});

test("with the database down requests get 503, and the server recovers by itself", async () => {
  const relay = await openRelay(await newDatabase());
  const server = await startDemo(relay.url, { env: { DATABASE_POOL_SIZE: "3" } });
  onTestFinished(() => server.stop());
  const api = createClient(() => [server.origin]);
  const market = await api.market();
  const edit = () => market.seller.patch(`/listings/${market.listing.id}`, { quantityTotal: 5 });

  for (let outage = 0; outage < 8; outage++) {
    const underWay = Array.from({ length: 20 }, edit);
    await Promise.race(underWay);
    relay.setCut(true);
    for (const reply of await Promise.all(underWay))
      expect([200, "unavailable"]).toContain(outcome(reply));
    const replies = await Promise.all([
      edit(),
      api.anyone.get("/events"),
      api.anyone.get("/health"),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([503, 503, 503]);
    relay.setCut(false);
    expect(new Set((await times(6, edit)).map(outcome))).toEqual(new Set([200]));
  }
  const order = await api.orderIn("reserved", market);
  await api.advance(15 * 60);
  expect((await api.order(order)).status).toBe("cancelled");
});
