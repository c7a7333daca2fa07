import { describe, expect, test } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, ok, outcome, PASSWORD } from "./support/client";
import { noticeKinds } from "./support/mail";
import { moneyOf } from "./support/money";
import { useServers } from "./support/server";

const api = useServers();
const money = moneyOf(api);
money.balanceAfterEach();

const NOTE = { note: "For the record" };
const claim = ({ buyer }, order) => ok(buyer.post(`/orders/${order.id}/claim`, { reason: "Void" }));
const moderate = ({ id }, verb) => ok(api.operator.post(`/users/${id}/${verb}`, NOTE));
const holdsOf = async (order) => (await money.payout(order)).holdReasons.sort();

/** One ticket of the market's listing, sold and confirmed. */
async function sell(market) {
  const order = await api.orderIn("completed", market, { qty: 1 });
  await api.advance(0);
  return order;
}

describe("the early limit", () => {
  const dearMarket = (changes?) =>
    api.market({ days: 10, unitPriceCents: 1000_00, quantityTotal: 10, ...changes });

  async function pastTheLimit() {
    const market = await dearMarket();
    const paid = [await sell(market), await sell(market)];
    return { ...market, paid, order: await sell(market) };
  }

  test("pays up to the limit at once, and the rest, whole, once claims are over", async () => {
    const { seller, buyer, order } = await pastTheLimit();
    const sale = await ok(seller.get(`/orders/${order.id}`));
    expect(sale).toMatchObject({
      payoutStatus: "pending",
      payoutWaitsFor: "show",
      payoutDueAt: sale.claimUntil,
      transfers: [{ kind: "payout", reason: "sale", holdReasons: ["show"], paidAt: null }],
    });
    expect((await ok(buyer.get(`/orders/${order.id}`))).transfers).toEqual([]);
    expect(await ok(seller.get("/payout-settings"))).toMatchObject({
      earlyLimitCents: 2000_00,
      earlyPaidCents: 2000_00,
    });
    expect(await api.attentionKinds(order)).toEqual([]);
    expect(outcome(await seller.delete("/me"))).toBe("payout_pending");
    expect(outcome(await money.act(order, "payout", "take"))).toBe("transfer_not_free");

    await api.saveKey(seller, seller.pixKey);
    await api.advance(13 * DAY_SECONDS - HOUR_SECONDS);
    expect(await api.movements(seller)).toHaveLength(2);
    await api.advance(HOUR_SECONDS);
    expect(await api.movements(seller)).toHaveLength(3);
    expect((await ok(seller.get("/payout-settings"))).earlyPaidCents).toBe(0);
    expect(await noticeKinds(api, seller, order)).toEqual([
      "sale_made",
      "payout_waits_for_show",
      "payout_sent",
    ]);
  });

  test("a ruling never lifts it, and an open claim keeps a payout early", async () => {
    const market = await pastTheLimit();
    const { seller, order, paid } = market;
    await claim(market, order);
    expect(await holdsOf(order)).toEqual(["claim", "show"]);
    await money.resolve(order, "completed");
    await money.resolve(order, "completed");
    expect(await holdsOf(order)).toEqual(["show"]);

    await claim(market, paid[0]);
    await api.advance(14 * DAY_SECONDS);
    expect((await ok(seller.get("/payout-settings"))).earlyPaidCents).toBe(1000_00);
    await money.resolve(paid[0], "completed");
    expect(await api.movements(seller)).toHaveLength(3);
  });

  test("the wait follows a date that moves", async () => {
    const { event, seller, order } = await pastTheLimit();
    await api.addEvent({ id: event.id, days: 20 });
    await api.advance(14 * DAY_SECONDS);
    expect(await holdsOf(order)).toEqual(["show"]);
    await api.addEvent({ id: event.id, days: 1 });
    await api.advance(4 * DAY_SECONDS + HOUR_SECONDS);
    expect(await api.movements(seller)).toHaveLength(3);
  });

  test("the operator releases one payout, or trusts the seller", async () => {
    const market = await pastTheLimit();
    const { seller, order } = market;
    const later = await sell(market);
    for (let repeat = 0; repeat < 2; repeat++)
      await ok(api.operator.post(`/orders/${order.id}/release`, NOTE));
    await api.advance(0);
    expect([(await money.payout(order)).status, await holdsOf(later)]).toEqual(["paid", ["show"]]);

    await moderate(seller, "trust");
    await sell(market);
    expect(await api.movements(seller)).toHaveLength(5);
    await moderate(seller, "distrust");
    expect(await holdsOf(await sell(market))).toEqual(["show"]);
  });
});

describe("each hold has its reason", () => {
  test("lifting one, or saving a key, leaves the others", async () => {
    const market = await api.market({ hasKey: false });
    const { seller } = market;
    const order = await sell(market);
    await claim(market, order);
    await moderate(seller, "suspend");
    await api.saveKey(seller);
    expect(outcome(await api.operator.post(`/orders/${order.id}/release`, NOTE))).toBe(
      "nothing_to_release",
    );
    await money.resolve(order, "completed");
    await api.advance(DAY_SECONDS);
    expect(await api.attention(order)).toMatchObject([
      { kind: "payout_held", reasons: ["suspension"] },
    ]);
    expect(await ok(seller.get(`/orders/${order.id}`))).toMatchObject({
      payoutWaitsFor: "operator",
      transfers: [{ holdReasons: ["suspension"] }],
    });
    await moderate(seller, "unsuspend");
    await api.advance(0);
    expect(await api.movements(seller)).toEqual(["payout 15000"]);
  });

  test("a key saved after a password reset gets nothing for 24 hours", async () => {
    const market = await api.market({ hasKey: false });
    const { email } = market.seller;
    const before = await sell(market);
    const { code } = await ok(api.operator.post("/reset-codes", { email }));
    const { token } = await ok(api.anyone.post("/auth/reset", { email, code, password: PASSWORD }));
    const seller = await api.saveKey({ ...market.seller, ...api.as(token) });
    const after = await sell({ ...market, seller });

    await api.advance(23 * HOUR_SECONDS);
    expect([await holdsOf(before), await holdsOf(after)]).toEqual([["new_key"], ["new_key"]]);
    expect((await api.order(after)).payoutDueAt).toBe(
      (await ok(seller.get("/me"))).pixKeyHeldUntil,
    );
    await api.advance(HOUR_SECONDS);
    expect(await api.movements(seller)).toEqual(["payout 15000", "payout 15000"]);
  });

  test("the pause stops every refund and payout, and lets the operator pay by hand", async () => {
    await ok(api.operator.post("/transfers/pause"));
    const market = await api.market({ quantityTotal: 9 });
    const [sold, byHand] = [await sell(market), await sell(market)];
    const refunded = await api.orderIn("refunded", market);
    await api.advance(DAY_SECONDS);
    expect([await api.movements(market.seller), await api.movements(refunded)]).toEqual([
      [],
      ["payment 33000"],
    ]);
    expect((await ok(api.operator.get("/audit"))).pausedAt).not.toBeNull();
    await ok(money.act(byHand, "payout", "take"));
    await ok(money.act(byHand, "payout", "settle", { endToEndId: "E".padEnd(32, "4") }));
    money.outside.byHandCents += 150_00;

    expect(await ok(api.operator.post("/transfers/resume"))).toEqual({ pausedAt: null });
    await api.advance(0);
    expect(await api.movements(market.seller)).toEqual(["payout 15000"]);
    expect([(await money.payout(sold)).status, (await money.refund(refunded)).status]).toEqual([
      "paid",
      "paid",
    ]);
  });
});

describe("refunding a completed order", () => {
  async function changeIn(work) {
    const before = await money.totals();
    await work();
    await api.advance(0);
    const changes = Object.entries(await money.totals()).map(([name, cents]) => [
      name,
      cents - before[name],
    ]);
    return Object.fromEntries(changes.filter(([, cents]) => cents !== 0));
  }
  const debtsOf = async ({ id }) => (await ok(api.operator.get(`/users/${id}`))).debts;
  const settleDebt = (order, outcome) =>
    api.operator.post(`/orders/${order.id}/debt/settle`, { outcome });

  test("before its payout costs only the fee", async () => {
    const order = await sell(await api.market({ hasKey: false }));
    expect(await changeIn(() => money.resolve(order, "refunded"))).toEqual({
      refundedCents: 165_00,
      feeCents: -15_00,
      heldCents: -150_00,
    });
    expect((await money.payout(order)).status).toBe("void");
  });

  test.each([
    ["repaid", { receivedCents: 150_00, lossCents: -150_00 }],
    ["written_off", {}],
  ])("after its payout is a loss and a debt, until it is %s", async (how, change) => {
    const market = await api.market({ quantityTotal: 9 });
    const order = await sell(market);
    expect(await changeIn(() => money.resolve(order, "refunded"))).toEqual({
      refundedCents: 165_00,
      feeCents: -15_00,
      lossCents: 150_00,
    });
    expect(await api.attentionKinds(order)).toEqual(["debt"]);
    expect((await ok(market.seller.get(`/orders/${order.id}`))).transfers).toMatchObject([
      { status: "paid", debtCents: 150_00 },
    ]);

    const [cover, beyond] = [await sell(market), await sell(market)];
    expect([await holdsOf(cover), (await money.payout(beyond)).status]).toEqual([["debt"], "paid"]);
    expect(await changeIn(() => ok(settleDebt(order, how)))).toEqual({
      ...change,
      paidOutCents: 150_00,
      heldCents: -150_00,
    });
    money.outside.repaidCents += change.receivedCents ?? 0;
    expect(await debtsOf(market.seller)).toMatchObject([{ status: how, amountCents: 150_00 }]);
    expect([outcome(await settleDebt(order, how)), outcome(await settleDebt(cover, how))]).toEqual([
      200,
      "no_open_debt",
    ]);
  });

  test("a debt for part of the Pix grows to the whole payout with the refund", async () => {
    const market = await api.market();
    const order = await sell(market);
    await money.forceReturn(order, { amountCents: 100_00 });
    await ok(api.operator.post(`/orders/${order.id}/debt`, NOTE));
    expect(await debtsOf(market.seller)).toMatchObject([{ amountCents: 85_00 }]);
    await money.resolve(order, "refunded");
    expect(await debtsOf(market.seller)).toMatchObject([{ amountCents: 150_00 }]);
  });

  test("a debt leaves deletion to the spec's rules", async () => {
    const market = await api.market();
    const order = await sell(market);
    await money.resolve(order, "refunded");
    await ok(market.seller.delete("/me"));
    expect(await api.attentionKinds(order)).toEqual(["debt"]);
  });

  test("a payout that comes back after the refund clears the debt, and stays", async () => {
    const market = await api.market();
    const order = await sell(market);
    await money.resolve(order, "refunded");
    const cover = await sell(market);
    await money.returnPayout(order);
    expect([(await money.payout(order)).status, (await money.payout(cover)).status]).toEqual([
      "void",
      "paid",
    ]);
    expect(await debtsOf(market.seller)).toMatchObject([{ status: "cleared" }]);
    expect(await api.movements(market.seller)).toEqual([
      "payout 15000",
      "payout_return 15000",
      "payout 15000",
    ]);
  });

  test.each([
    ["went", { loseReplies: true }, "paid", 1],
    ["never arrived", { loseReplies: true, lowBalance: true }, "void", 0],
  ])("waits for an open attempt, which %s", async (_, faults, status, debts) => {
    const { order, seller } = await money.completeUnder(() => faults);
    await money.resolve(order, "refunded");
    await api.faults();
    await api.advance(0);
    expect((await money.refund(order)).holdReasons).toEqual(["payout_under_way"]);
    await api.advance(2 * HOUR_SECONDS);
    expect([(await money.payout(order)).status, (await money.refund(order)).status]).toEqual([
      status,
      "paid",
    ]);
    expect(await debtsOf(seller)).toHaveLength(debts);
  });

  test("waits for a payout that the operator has taken", async () => {
    const order = await sell(await api.market({ hasKey: false }));
    await ok(money.act(order, "payout", "take"));
    await money.resolve(order, "refunded");
    await api.advance(DAY_SECONDS);
    expect(await api.movements(order)).toEqual(["payment 16500"]);
    await ok(money.act(order, "payout", "hand-back"));
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 16500", "refund 16500"]);
  });

  test("a Pix forced back after its payout is a loss, and a debt only on the operator's word", async () => {
    const market = await api.market();
    const order = await sell(market);
    const charge = () => api.operator.post(`/orders/${order.id}/debt`, NOTE);
    expect(outcome(await charge())).toBe("nothing_to_charge");
    expect(await changeIn(() => money.forceReturn(order))).toEqual({
      refundedCents: 165_00,
      feeCents: -15_00,
      lossCents: 150_00,
    });
    expect(await debtsOf(market.seller)).toEqual([]);
    await ok(charge());
    expect(await holdsOf(await sell(market))).toEqual(["debt"]);
  });
});
