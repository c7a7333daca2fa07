import { expect, test, vi } from "vitest";
import { ok, times } from "./support/client";
import { useServer } from "./support/server";

const api = useServer({ env: { RATE_LIMIT_SCALE: 1 } });

const pathOf = (order) => new URL(order.paymentUrl).pathname;

function expectPage({ status, headers, body }, expectedStatus, words) {
  expect([status, headers.get("content-type")]).toEqual([
    expectedStatus,
    "text/html; charset=utf-8",
  ]);
  expect(body).toContain(words);
}

test("a page is limited by its order, and says so as a page that loads again", async () => {
  const market = await api.market();
  const busy = await api.checkOut(market.buyer, market.listing);
  const neighbour = await api.checkOut(await api.signUp(), market.listing, { qty: 1 });
  await times(120, () => api.call("GET", `${pathOf(busy)}/status`));

  const refused = await api.call("GET", `${pathOf(busy)}?lang=pt-BR`);
  expectPage(refused, 429, "vezes demais");
  expect(refused.body).toMatch(/http-equiv="refresh" content="\d+"/);
  await ok(api.openPage(neighbour));
});

test("an unknown payment is a page that leads to the Wallet", async () => {
  const reply = await api.call("GET", `/pay/${"x".repeat(32)}?lang=en`);
  expectPage(reply, 404, 'href="/wallet"');
  expect(reply.body).not.toContain("refresh");
});

test("a failure of ours is a page too", async () => {
  const { buyer, listing } = await api.market();
  const order = await ok(api.tryReserving(buyer, listing));
  vi.spyOn(api.context().bank, "createCharge").mockRejectedValueOnce(new Error("secret detail"));
  const reply = await api.call("GET", `${pathOf(order)}?lang=en`);
  expectPage(reply, 500, "load the payment right now");
  expect(reply.body).not.toContain("secret detail");
});
