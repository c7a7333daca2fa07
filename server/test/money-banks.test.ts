import { describe, expect, test, vi } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome, times } from "./support/client";
import { noticeKinds } from "./support/mail";
import { moneyOf } from "./support/money";
import { useServer } from "./support/server";

const api = useServer({ bankSettings: { sendsAtOnce: 1 } });
const money = moneyOf(api);
money.balanceAfterEach();

const act = async (order, action, body?) => outcome(await money.act(order, "payout", action, body));
const waitOut = async (...waits) => {
  for (const wait of waits) await api.advance(wait);
};

describe("a refused payout", () => {
  test("shows from the first refusal, and says where it went once it is sent", async () => {
    const { order, seller } = await money.completeUnder(({ pixKey }) => ({ refuseKeys: [pixKey] }));
    const shown = async () => (await ok(seller.get(`/orders/${order.id}`))).transfers[0];
    expect(await shown()).toMatchObject({ refusals: 1, nextTryAt: expect.any(String) });
    expect((await ok(seller.get("/payout-settings"))).hasRefusedTransfer).toBe(true);
    await api.saveKey(seller, "ana.souza@example.com");
    await api.advance(0);
    expect(await shown()).toMatchObject({
      status: "paid",
      refusals: 0,
      keyEnding: "ouza@example.com",
      paidAt: expect.any(String),
      endToEndId: (await api.statement()).at(-1).endToEndId,
    });
    expect(await noticeKinds(api, seller, order)).toEqual([
      "sale_made",
      "payout_refused",
      "payout_sent",
    ]);
  });

  test("can be retried once it has failed", async () => {
    const { order, seller } = await money.completeUnder(({ pixKey }) => ({ refuseKeys: [pixKey] }));
    await waitOut(10 * MINUTE_SECONDS, HOUR_SECONDS, 6 * HOUR_SECONDS);
    expect(await money.payout(order)).toMatchObject({
      state: "failed",
      actions: ["retry", "take"],
    });
    await api.faults();
    expect(await act(order, "retry")).toBe(200);
    await api.advance(0);
    expect(await api.movements(seller)).toEqual(["payout 30000"]);
    expect(await act(order, "retry")).toBe("transfer_not_retryable");
  });
});

describe("a bank that gives its reasons only in callbacks", () => {
  test("low balance uses no try, and is not blamed on the seller", async () => {
    const faults = { silentFailures: true, lowBalance: true };
    const { order, seller } = await money.completeUnder(() => faults);
    await waitOut(
      MINUTE_SECONDS,
      10 * MINUTE_SECONDS,
      HOUR_SECONDS,
      6 * HOUR_SECONDS,
      DAY_SECONDS,
      MINUTE_SECONDS,
    );
    expect(await money.payout(order)).toMatchObject({ status: "pending", attempts: 0 });
    expect(await api.attention(order)).toMatchObject([
      { kind: "transfer_stalled", reasons: ["bank_blocked"] },
    ]);
    expect(await noticeKinds(api, seller, order)).toEqual(["sale_made"]);
  });

  test("a failure with no known reason reaches the operator", async () => {
    const faults = { silentFailures: true, lowBalance: true, loseCallbacks: true };
    const { order } = await money.completeUnder(() => faults);
    await api.advance(MINUTE_SECONDS);
    expect(await api.attention(order)).toMatchObject([{ reasons: ["unexplained"] }]);
  });
});

describe("a payout that comes back", () => {
  test("is found past the 90 days, if the bank could not show it until then", async () => {
    const { order } = await money.completeUnder();
    await money.returnPayout(order, { callbacks: 0 });
    await api.faults({ hidePayouts: true });
    await api.advance(91 * DAY_SECONDS);
    await api.faults();
    await api.advance(7 * DAY_SECONDS);
    expect(await money.payout(order)).toMatchObject({ status: "failed", sentCents: 0 });
  });

  test.each([1, 0])("is owed again, with %i callbacks", async (callbacks) => {
    const { order, seller } = await money.completeUnder();
    await api.advance(2 * DAY_SECONDS);
    await money.returnPayout(order, { callbacks });
    await api.advance(callbacks ? 0 : DAY_SECONDS);
    expect(await ok(seller.get(`/orders/${order.id}`))).toMatchObject({
      payoutStatus: "failed",
      transfers: [{ cameBack: true, paidAt: null, endToEndId: null }],
    });
    expect(await api.attentionKinds(order)).toEqual(["payout_failed", "payout_returned"]);
    await api.saveKey(seller);
    await api.advance(0);
    expect(await api.movements(seller)).toEqual(["payout 30000"]);
  });

  test("in part is made up", async () => {
    const { order, seller } = await money.completeUnder();
    await money.returnPayout(order, { amountCents: 100_00 });
    await api.saveKey(seller);
    await api.advance(0);
    expect(await api.movements(seller)).toEqual(["payout 10000"]);
  });

  test("from a cancelled show goes to the buyer, at no loss", async () => {
    const { order, event } = await money.completeUnder();
    await ok(api.operator.post(`/events/${event.id}/cancel`));
    await money.returnPayout(order);
    expect(await api.order(order)).toMatchObject({ status: "refunded", refundStatus: "paid" });
    expect((await money.totals()).lossCents).toBe(0);
  });

  test("in part, for a cancelled show, refunds the buyer and leaves the rest as a debt", async () => {
    const { order, event } = await money.completeUnder();
    await ok(api.operator.post(`/events/${event.id}/cancel`));
    await money.returnPayout(order, { amountCents: 100_00 });
    expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
    expect(await api.attention(order)).toContainEqual(
      expect.objectContaining({ kind: "debt", amountCents: 200_00 }),
    );
  });
});

describe("the operator can always, in the end, take a stuck payout", () => {
  test("that gets a 500 every time, and the present key is then used", async () => {
    const { order, seller } = await money.completeUnder(({ pixKey }) => ({ crashKeys: [pixKey] }));
    await api.saveKey(seller);
    await api.advance(30 * MINUTE_SECONDS);
    expect(await act(order, "take")).toBe("transfer_not_free");
    await api.advance(HOUR_SECONDS);
    expect(await api.movements(seller)).toEqual([]);
    expect(await ok(money.act(order, "payout", "take"))).toMatchObject({ mayHaveGone: true });
    expect(await act(order, "hand-back")).toBe(200);
    await api.advance(0);
    expect(await api.movements(seller)).toEqual(["payout 30000"]);
  });

  test("whose every request goes unanswered", async () => {
    const { order } = await money.completeUnder(() => ({ loseReplies: true, lowBalance: true }));
    await api.advance(2 * HOUR_SECONDS);
    expect(await act(order, "take")).toBe("transfer_not_free");
    await api.advance(50 * MINUTE_SECONDS);
    await api.faults({ down: true });
    await api.advance(15 * MINUTE_SECONDS);
    expect([await act(order, "take"), await act(order, "hand-back")]).toEqual([200, 200]);
  });

  test("that the bank acknowledged and can't find, and settle it from the statement", async () => {
    const { order, seller } = await money.completeUnder(() => ({ hidePayouts: true }));
    await api.advance(2 * HOUR_SECONDS);
    expect(await api.attention(order)).toMatchObject([{ reasons: ["lost_by_bank"] }]);
    const { endToEndId } = (await api.statement()).findLast(
      ({ pixKey }) => pixKey === seller.pixKey,
    );
    expect([await act(order, "take"), await act(order, "settle", { endToEndId })]).toEqual([
      200, 200,
    ]);
    await api.faults();
    await api.advance(DAY_SECONDS);
    expect(await money.payout(order)).toMatchObject({ sentCents: 300_00, providerRef: endToEndId });
  });

  test("and one that went after all is not sent twice when it is handed back", async () => {
    const { order, seller } = await money.completeUnder(() => ({ hidePayouts: true }));
    await api.advance(2 * HOUR_SECONDS);
    expect([await act(order, "take"), await act(order, "hand-back")]).toEqual([200, 200]);
    await api.advance(2 * HOUR_SECONDS);
    expect(await api.movements(seller)).toEqual(["payout 30000"]);
  });
});

test("a refund that would exceed its Pix goes to the operator, never to the buyer's key", async () => {
  const market = await api.market();
  await api.saveKey(market.buyer);
  const order = await api.orderIn("paid", market);
  await api.faults({ hideReturns: true });
  await money.forceReturn(order, { callbacks: 0 });
  await ok(market.seller.post(`/orders/${order.id}/cancel`));
  await api.advance(DAY_SECONDS);
  expect(await money.refund(order)).toMatchObject({
    state: "by_hand",
    trouble: "already_returned",
  });
  expect(await api.attentionKinds(order)).toContain("refund_failed");
  expect(await api.movements(market.buyer)).toEqual([]);
});

test("payouts go one at a time to a bank that asks for that", async () => {
  const market = await api.market({ quantityTotal: 10 });
  await ok(api.operator.post("/transfers/pause"));
  await times(3, () => api.orderIn("completed", market));
  await api.faults({ oneSendAtATime: true, delayMs: 30 });
  const send = vi.spyOn(api.context().bank, "sendPayout");
  await ok(api.operator.post("/transfers/resume"));
  await api.advance(0);
  expect(await api.movements(market.seller)).toHaveLength(3);
  expect(send).toHaveBeenCalledTimes(3);
  send.mockRestore();
});
