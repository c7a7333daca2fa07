import { expect, test } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome } from "./support/client";
import { moneyOf } from "./support/money";
import { useServers } from "./support/server";

const api = useServers();
const money = moneyOf(api);
money.balanceAfterEach();

async function complete({ buyer, seller }, { id }) {
  await ok(seller.post(`/orders/${id}/deliver`));
  await ok(buyer.post(`/orders/${id}/confirm`));
  await api.advance(0);
}

/** The dump has a paid order, which the bank has since paid out. */
async function restoreBeforePayout() {
  const market = await api.market({ days: 2 });
  const order = await api.orderIn("paid", market);
  const restore = await money.dump();
  await complete(market, order);
  await restore();
  return { ...market, order };
}

test("a payout that only the bank knows is recorded, and its order is not refunded too", async () => {
  const { order, seller } = await restoreBeforePayout();
  await api.advance(6 * DAY_SECONDS);
  expect([await api.movements(order), await api.movements(seller)]).toEqual([
    ["payment 33000"],
    ["payout 30000"],
  ]);
  expect(await api.attentionKinds(order)).toEqual(["found_at_bank", "refund_held"]);
  expect(await api.attention(order)).toContainEqual(
    expect.objectContaining({ kind: "found_at_bank", amountCents: 300_00 }),
  );

  await ok(money.act(order, "refund", "withdraw"));
  expect(await api.order(order)).toMatchObject({
    status: "completed",
    payoutStatus: "paid",
    refundStatus: "none",
  });
  expect(await api.attentionKinds(order)).toEqual([]);
  expect((await money.totals()).lossCents).toBe(0);
});

test("its seller can't be charged while the refund may still be dropped", async () => {
  const { order } = await restoreBeforePayout();
  await api.advance(6 * DAY_SECONDS);
  const charge = await api.operator.post(`/orders/${order.id}/debt`, {});
  await ok(money.act(order, "refund", "withdraw"));
  expect(await api.attentionKinds(order)).toEqual([]);
  expect(outcome(charge)).toBe("nothing_to_charge");
});

test("the operator may still refund that order, as a loss and a debt", async () => {
  const { order } = await restoreBeforePayout();
  await money.resolve(order, "refunded");
  await api.advance(0);
  await ok(money.act(order, "refund", "release"));
  expect(outcome(await money.act(order, "refund", "withdraw"))).toBe("refund_not_withdrawable");
  await api.advance(0);
  expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
  expect(await api.attentionKinds(order)).toEqual(["debt"]);
});

test.each([
  ["withdraw", ["payout 30000", "payout_return 10000", "payout 10000"], 0],
  ["release", ["payout 30000", "payout_return 10000"], 200_00],
])(
  "with part of that payout sent back, %s leaves the right sum",
  async (action, sent, debtCents) => {
    const { order, seller } = await restoreBeforePayout();
    const { endToEndId } = (await api.statement()).at(-1);
    await ok(api.sandbox.post("/bank/return-payout", { endToEndId, amountCents: 100_00 }));
    await money.resolve(order, "refunded");
    await api.advance(0);
    await ok(money.act(order, "refund", action));
    await api.saveKey(seller, seller.pixKey);
    await api.advance(0);
    expect(await api.movements(seller)).toEqual(sent);
    expect((await ok(seller.get(`/orders/${order.id}`))).transfers).toMatchObject([
      { status: "paid", amountCents: debtCents || 300_00, debtCents },
    ]);
  },
);

test.each([
  ["withdraw", "completed", 0],
  ["release", "refunded", 300_00],
])(
  "a payout that partly came back and was sent again is found as one, for %s",
  async (action, status, debtCents) => {
    const market = await api.market({ days: 2 });
    const { seller } = market;
    const order = await api.orderIn("paid", market);
    const restore = await money.dump();
    await complete(market, order);
    await money.returnPayout(order, { amountCents: 100_00 });
    await api.saveKey(seller, seller.pixKey);
    await api.advance(0);
    await restore();

    await money.resolve(order, "refunded");
    await api.advance(0);
    await ok(money.act(order, "refund", action));
    await api.saveKey(seller, seller.pixKey);
    await api.advance(0);
    expect(await api.movements(seller)).toEqual([
      "payout 30000",
      "payout_return 10000",
      "payout 10000",
    ]);
    expect(await ok(seller.get(`/orders/${order.id}`))).toMatchObject({
      status,
      transfers: [{ status: "paid", amountCents: 300_00, debtCents }],
    });
  },
);

test("a payout that came back whole before the refund was withdrawn waits on the list", async () => {
  const { order, seller } = await restoreBeforePayout();
  await money.resolve(order, "refunded");
  await api.advance(0);
  await money.returnPayout(order);
  await ok(money.act(order, "refund", "withdraw"));
  await api.advance(0);
  expect(await api.movements(seller)).toEqual(["payout 30000", "payout_return 30000"]);
  expect(await api.attentionKinds(order)).toContain("payout_failed");

  await api.saveKey(seller);
  await api.advance(0);
  expect(await api.movements(seller)).toEqual(["payout 30000"]);
});

test("a payout is found even if the bank has since taken the whole Pix back", async () => {
  const { order } = await restoreBeforePayout();
  await money.forceReturn(order);
  await api.advance(0);
  expect(await money.payout(order)).toMatchObject({ status: "paid", chargeableCents: 300_00 });
});

test.each([
  ["at once", {}],
  ["after refusals that left no record", { lowBalance: true }],
  ["after failures that spent their ids", { lowBalance: true, silentFailures: true }],
])("a payout made %s is not made again, to any key", async (_, faults) => {
  const market = await api.market();
  const order = await api.orderIn("paid", market);
  const restore = await money.dump();
  await api.faults(faults);
  await complete(market, order);
  for (let tries = 0; tries < 6; tries++) await api.advance(6 * MINUTE_SECONDS);
  await api.faults();
  // The last failure's callback races the look-up. If it lost, one try goes to learning the reason.
  for (let tries = 0; tries < 2; tries++) await api.advance(6 * MINUTE_SECONDS);
  expect(await api.movements(market.seller)).toEqual(["payout 30000"]);
  await restore();

  const first = { pixKey: market.seller.pixKey };
  await api.saveKey(market.seller);
  await complete(market, order);
  expect([await api.movements(first), await api.movements(market.seller)]).toEqual([
    ["payout 30000"],
    [],
  ]);
  expect((await api.order(order)).payoutStatus).toBe("paid");
  expect(await api.attentionKinds(order)).toEqual(["found_at_bank"]);
});

test("a payout that was in flight at the dump is found by its id", async () => {
  const { order, seller } = await money.completeUnder(() => ({ loseReplies: true }));
  const restore = await money.dump();
  await api.faults();
  await api.advance(HOUR_SECONDS);
  await restore();
  await api.advance(0);
  expect((await api.order(order)).payoutStatus).toBe("paid");
  expect(await api.movements(seller)).toEqual(["payout 30000"]);
});

test.each([
  ["along its Pix", 0],
  ["to the buyer's key", 91],
])("an order refunded %s is not paid out too", async (_, daysBefore) => {
  const market = await api.market({ days: 120 });
  const { buyer, seller } = market;
  await api.saveKey(buyer);
  const order = await api.orderIn("paid", market);
  await api.advance(daysBefore * DAY_SECONDS);
  await ok(seller.post(`/orders/${order.id}/deliver`));
  const restore = await money.dump();
  await money.resolve(order, "refunded");
  await api.advance(0);
  await restore();

  await api.advance(4 * DAY_SECONDS);
  expect(await api.movements(seller)).toEqual([]);
  expect([...(await api.movements(order)), ...(await api.movements(buyer))]).toHaveLength(2);
  expect(await api.order(order)).toMatchObject({ status: "refunded", refundStatus: "paid" });
  expect(await api.attentionKinds(order)).toEqual(["found_at_bank"]);
});

test("a refund to the buyer's key, made after the payout, is found as a loss", async () => {
  const market = await api.market({ days: 120 });
  await api.saveKey(market.buyer);
  const order = await api.orderIn("paid", market);
  await api.advance(91 * DAY_SECONDS);
  await complete(market, order);
  const restore = await money.dump();
  await money.resolve(order, "refunded");
  await api.advance(0);
  await restore();

  await api.advance(DAY_SECONDS);
  expect(await api.attentionKinds(order)).toEqual(["found_at_bank"]);
  await money.resolve(order, "refunded");
  await api.advance(0);
  expect(await api.movements(market.buyer)).toEqual(["payout 33000"]);
  expect(await api.attentionKinds(order)).toEqual(["debt", "found_at_bank"]);
});
