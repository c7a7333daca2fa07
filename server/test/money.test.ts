import { describe, expect, test } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome } from "./support/client";
import { moneyOf } from "./support/money";
import { useServers } from "./support/server";

const api = useServers();
const { balanceAfterEach, completeUnder, forceReturn, outside, payout: payoutOf } = moneyOf(api);
balanceAfterEach();

const REFUNDED = ["payment 33000", "refund 33000"];
const charged = async () => api.orderIn("reserved", await api.market());

async function callBack(body, { secret, suffix = "/pix", raw } = {}) {
  const [{ callback_secret }] = await api.sql("select callback_secret from installation");
  return api.call("POST", `/bank/callback/${secret ?? callback_secret}${suffix}`, { body, raw });
}

describe("the payment page", () => {
  test("makes one charge, never extends the hold, and shows no personal data", async () => {
    const market = await api.market();
    await api.addEvent({ id: market.event.id, name: '<script>alert("x")</script>' });
    const order = await api.orderIn("reserved", market);
    await api.advance(10 * MINUTE_SECONDS);
    const { body: html, headers } = await api.openPage(order);
    expect(html).toContain("000201");
    for (const text of ["<script>alert", market.buyer.email, market.buyer.name])
      expect(html).not.toContain(text);
    expect(headers.get("cache-control")).toBe("no-store");
    expect(await api.order(order)).toMatchObject({
      paymentRef: order.paymentRef,
      reservedUntil: order.reservedUntil,
    });
    await api.advance(5 * MINUTE_SECONDS + 1);
    expect((await api.pay(order)).status).toBe(409);
    expect((await api.openPage(order)).headers.get("location")).toContain(
      `/pay/return?order=${order.id}`,
    );
  });

  test.each([{ down: true }, { loseReplies: true }])(
    "gets its charge through %o",
    async (fault) => {
      const { buyer, listing } = await api.market();
      await api.faults(fault);
      const order = await api.checkOut(buyer, listing);
      await api.faults();
      expect((await api.openPage(order)).body).toContain("000201");
      await ok(api.pay(order));
      expect((await api.order(order)).status).toBe("paid");
    },
  );

  test("giving up a hold removes its charge", async () => {
    const order = await api.orderIn("cancelled", await api.market());
    await api.advance(0);
    expect((await api.pay(order)).status).toBe(409);
  });
});

describe("the buyer has the order or the money back, exactly once", () => {
  test("repeated callbacks", async () => {
    const order = await charged();
    await ok(api.pay(order, { callbacks: 5 }));
    await api.advance(10 * MINUTE_SECONDS);
    expect((await api.order(order)).timeline.map(({ status }) => status)).toEqual([
      "reserved",
      "paid",
    ]);
    expect(await api.movements(order)).toEqual(["payment 33000"]);
  });

  test("a lost callback is made up for within 5 minutes", async () => {
    const order = await charged();
    await ok(api.pay(order, { callbacks: 0 }));
    await api.advance(5 * MINUTE_SECONDS);
    expect((await api.order(order)).status).toBe("paid");
  });

  test("a hold paid in time is found when it lapses, and a late callback changes nothing", async () => {
    const order = await charged();
    await api.advance(14.5 * MINUTE_SECONDS);
    const { endToEndId } = await ok(api.pay(order, { callbacks: 0 }));
    await api.advance(MINUTE_SECONDS);
    await ok(callBack({ pix: [{ endToEndId, txid: order.paymentRef, valor: "330.00" }] }));
    expect(await api.order(order)).toMatchObject({ status: "paid", refundStatus: "none" });
  });

  test("a forged callback, or a visit to the return URL, pays nothing", async () => {
    const order = await charged();
    const forged = {
      pix: [{ endToEndId: "E".padEnd(32, "1"), txid: order.paymentRef, valor: "330.00" }],
    };
    expect((await callBack(forged)).status).toBe(200);
    expect((await callBack(forged, { secret: "guess" })).status).toBe(404);
    expect((await callBack({ evento: "teste_webhook" }, { suffix: "" })).status).toBe(200);
    expect((await callBack({ pix: [{ txid: "someoneElsesChargeAtTheSameBank" }] })).status).toBe(
      200,
    );
    expect((await callBack(undefined, { raw: "{ping" })).status).toBe(200);
    await api.call("GET", `/pay/return?order=${order.id}`);
    expect((await api.order(order)).status).toBe("reserved");
  });

  test("a second payment", async () => {
    const order = await charged();
    await ok(api.pay(order));
    await ok(api.pay(order, { force: true }));
    await api.advance(0);
    expect(await api.order(order)).toMatchObject({ status: "paid", refundStatus: "paid" });
    expect(await api.movements(order)).toEqual(["payment 33000", ...REFUNDED]);
  });

  test.each([329_99, 330_01, 1])("a wrong amount of %i cents", async (amountCents) => {
    const order = await charged();
    await ok(api.pay(order, { amountCents }));
    await api.advance(15 * MINUTE_SECONDS);
    expect(await api.order(order)).toMatchObject({
      status: "cancelled",
      refundStatus: "paid",
      refundCents: amountCents,
    });
    expect(await api.movements(order)).toEqual([`payment ${amountCents}`, `refund ${amountCents}`]);
  });

  test.each([0, 1])("a late payment, with %i callbacks", async (callbacks) => {
    const order = await charged();
    await api.advance(16 * MINUTE_SECONDS);
    await ok(api.pay(order, { force: true, callbacks }));
    await api.advance(5 * MINUTE_SECONDS);
    expect(await api.order(order)).toMatchObject({ status: "cancelled", refundStatus: "paid" });
    expect(await api.movements(order)).toEqual(REFUNDED);
  });

  test("a bank that is down for weeks: the hold lapses, and the Pix is refunded after", async () => {
    const order = await charged();
    await api.faults({ down: true });
    await ok(api.pay(order));
    await api.advance(17 * MINUTE_SECONDS);
    expect(await api.order(order)).toMatchObject({ status: "cancelled", refundStatus: "none" });
    await api.advance(20 * DAY_SECONDS);
    await api.faults();
    await api.advance(5 * MINUTE_SECONDS);
    expect(await api.movements(order)).toEqual(REFUNDED);
  });

  test("a bank that refunds and loses its reply", async () => {
    const market = await api.market();
    const order = await api.orderIn("paid", market);
    await api.faults({ loseReplies: true });
    await ok(market.seller.post(`/orders/${order.id}/cancel`));
    for (let hour = 0; hour < 3; hour++) await api.advance(HOUR_SECONDS);
    expect((await api.order(order)).refundStatus).toBe("paid");
    expect(await api.movements(order)).toEqual(REFUNDED);
  });

  test("after 90 days a refund goes to the buyer's own key, and waits for one", async () => {
    const market = await api.market({ days: 120 });
    const order = await api.orderIn("paid", market);
    await api.advance(91 * DAY_SECONDS);
    await ok(api.operator.post(`/events/${market.event.id}/cancel`));
    await api.advance(0);
    expect(await api.order(order)).toMatchObject({
      refundStatus: "pending",
      refundWaitsFor: "key",
    });
    expect(await api.attentionKinds(order)).toEqual(["refund_needs_key"]);
    await api.saveKey(market.buyer);
    await api.advance(0);
    expect(await api.movements(market.buyer)).toEqual(["payout 33000"]);
    expect((await api.order(order)).refundStatus).toBe("paid");
  });
});

describe("money that the bank takes back", () => {
  test.each([
    [330_00, ["refund 33000"]],
    [100_00, ["refund 10000", "refund 23000"]],
  ])("is never refunded on top: %i cents", async (amountCents, refunds) => {
    const market = await api.market();
    const order = await api.orderIn("paid", market);
    await forceReturn(order, { amountCents, callbacks: 0 });
    await ok(market.seller.post(`/orders/${order.id}/cancel`));
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 33000", ...refunds]);
    expect(await api.order(order)).toMatchObject({ refundStatus: "paid", refundCents: 330_00 });
  });

  test.each([0, 1])("in part holds the payout, with %i callbacks", async (callbacks) => {
    const market = await api.market();
    const order = await api.orderIn("delivered", market);
    await api.advance(HOUR_SECONDS);
    await forceReturn(order, { amountCents: 100_00, callbacks });
    await api.advance(72 * HOUR_SECONDS);
    expect(await api.order(order)).toMatchObject({
      payoutStatus: "pending",
      payoutWaitsFor: "operator",
    });
    expect(await api.attentionKinds(order)).toEqual(["partial_return", "payout_held"]);
    expect(await api.movements(market.seller)).toEqual([]);
  });
});

describe("payouts", () => {
  async function failedPayout() {
    const sale = await completeUnder(({ pixKey }) => ({ refuseKeys: [pixKey] }));
    for (const wait of [10 * MINUTE_SECONDS, HOUR_SECONDS, 6 * HOUR_SECONDS])
      await api.advance(wait);
    return sale;
  }

  test("are retried after 10 min, 1 h and 6 h, then fail until a key is saved", async () => {
    const { order, seller } = await completeUnder(({ pixKey }) => ({ refuseKeys: [pixKey] }));
    for (const [index, wait] of [10 * MINUTE_SECONDS, HOUR_SECONDS, 6 * HOUR_SECONDS].entries()) {
      await api.advance(wait - MINUTE_SECONDS);
      expect(await payoutOf(order)).toMatchObject({ status: "pending", attempts: index + 1 });
      await api.advance(MINUTE_SECONDS);
    }
    expect(await payoutOf(order)).toMatchObject({ status: "failed", attempts: 4 });
    expect(await api.attentionKinds(order)).toEqual(["payout_failed"]);
    expect((await ok(seller.get("/me"))).hasFailedTransfer).toBe(true);
    await api.saveKey(seller);
    await api.advance(0);
    expect(await api.movements(seller)).toEqual(["payout 30000"]);
  });

  test.each([{ down: true }, { lowBalance: true }])("use no try under %o", async (fault) => {
    const { order, seller } = await completeUnder(() => fault);
    for (let step = 0; step < 6; step++) await api.advance(7 * HOUR_SECONDS);
    expect(await payoutOf(order)).toMatchObject({ status: "pending", attempts: 0 });
    expect(await api.attentionKinds(order)).toEqual(["transfer_stalled"]);
    await api.faults();
    await api.advance(HOUR_SECONDS);
    expect(await api.movements(seller)).toEqual(["payout 30000"]);
  });

  test("a lost reply is never sent again to a new key", async () => {
    const { order, seller } = await completeUnder(() => ({ loseReplies: true }));
    const first = { pixKey: seller.pixKey };
    await api.saveKey(seller);
    await api.advance(HOUR_SECONDS);
    expect([await api.movements(first), await api.movements(seller)]).toEqual([
      ["payout 30000"],
      [],
    ]);
    expect(await payoutOf(order)).toMatchObject({ status: "paid", attempts: 0 });
  });

  test("with no key, one waits and uses no try", async () => {
    const market = await api.market({ hasKey: false });
    const order = await api.orderIn("completed", market);
    await api.advance(9 * DAY_SECONDS);
    expect(await api.order(order)).toMatchObject({
      payoutStatus: "pending",
      payoutWaitsFor: "key",
    });
    await api.saveKey(market.seller);
    await api.advance(0);
    expect(await payoutOf(order)).toMatchObject({ status: "paid", attempts: 0 });
  });

  test("one that the operator has taken is paid by hand alone", async () => {
    const { order, seller } = await failedPayout();
    const path = `/transfers/${(await payoutOf(order)).id}`;
    const settlement = { endToEndId: "E".padEnd(32, "7") };
    expect(outcome(await api.operator.post(`${path}/settle`, settlement))).toBe(
      "transfer_not_taken",
    );
    await ok(api.operator.post(`${path}/take`));
    expect(outcome(await api.operator.post(`${path}/take`))).toBe("transfer_not_free");
    await api.saveKey(seller);
    await api.advance(DAY_SECONDS);
    expect(await api.attentionKinds(order)).toEqual(["transfer_taken"]);
    await ok(api.operator.post(`${path}/settle`, settlement));
    await ok(api.operator.post(`${path}/settle`, settlement));
    outside.byHandCents += 300_00;
    expect(await payoutOf(order)).toMatchObject({
      status: "paid",
      providerRef: settlement.endToEndId,
    });
    expect(await api.movements(seller)).toEqual([]);
    expect((await api.file(order)).actions.map(({ action }) => action)).toEqual([
      "take_transfer",
      "settle_transfer",
      "settle_transfer",
    ]);
  });

  test("one of unknown outcome can't be taken; one handed back goes on by itself", async () => {
    const unknown = await completeUnder(() => ({ loseReplies: true }));
    const act = async ({ order }, action) =>
      outcome(await api.operator.post(`/transfers/${(await payoutOf(order)).id}/${action}`));
    expect(await act(unknown, "take")).toBe("transfer_not_free");

    await api.faults();
    const waiting = await completeUnder(() => ({ down: true }));
    expect([await act(waiting, "take"), await act(waiting, "hand-back")]).toEqual([200, 200]);
    await api.faults();
    await api.advance(0);
    expect(await api.movements(waiting.seller)).toEqual(["payout 30000"]);
  });
});

describe("the audit reports a planted discrepancy", () => {
  test.each([
    [
      "stock",
      "listings",
      "quantity_sold",
      "id = (select listing_id from orders where id = $order)",
    ],
    [
      "offers",
      "offer_counts",
      "tickets",
      "event_id = (select event_id from orders where id = $order)",
    ],
    ["payment", "payments", "amount_cents", "order_id = $order"],
    ["transfer", "transfers", "amount_cents", "order_id = $order"],
    [
      "settlement",
      "transfer_attempts",
      "amount_cents",
      "transfer_id = (select id from transfers where order_id = $order)",
    ],
  ])("in the %s", async (check, table, column, rows) => {
    const order = await api.orderIn("completed", await api.market());
    await api.advance(0);
    const nudge = (by) =>
      api.sql(
        `update ${table} set ${column} = ${column} + ${by} where ${rows.replace("$order", `'${order.id}'`)}`,
      );
    await nudge(1);
    const { problems } = await ok(api.operator.get("/audit"));
    await nudge(-1);
    expect(problems.map((problem) => problem.check)).toContain(check);
  });
});
