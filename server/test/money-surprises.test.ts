import { afterEach, describe, expect, test, vi } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome } from "./support/client";
import { useServer } from "./support/server";

const api = useServer();
let byHandCents = 0;

afterEach(async () => {
  await api.faults();
  await api.advance(DAY_SECONDS);
  await api.expectBooksToBalance({ byHandCents });
});

const REFUNDED = ["payment 33000", "refund 33000"];

async function forceReturn(order, callbacks) {
  const [{ endToEndId }] = (await api.file(order)).payments;
  await ok(api.sandbox.post("/bank/force-return", { endToEndId, callbacks }));
}

const onTransfer = async (order, action, body?) =>
  api.operator.post(`/transfers/${(await api.file(order)).transfers[0].id}/${action}`, body);

test("a Pix that the bank lists half an hour late is still refunded", async () => {
  const order = await api.orderIn("reserved", await api.market());
  await api.advance(30 * MINUTE_SECONDS);
  await ok(api.pay(order, { force: true, callbacks: 0 }));
  await api.sql(
    `update sandbox.bank_movements set at = at - interval '29 minutes' where txid = '${order.paymentRef}'`,
  );
  await api.advance(HOUR_SECONDS);
  expect(await api.movements(order)).toEqual(REFUNDED);
});

test("a forced return with no callback is found within a day, even after the payout", async () => {
  const order = await api.orderIn("completed", await api.market());
  await api.advance(10 * DAY_SECONDS);
  await forceReturn(order, 0);
  await api.advance(DAY_SECONDS);
  expect(await api.attentionKinds(order)).toEqual(["forced_return"]);
});

describe("a payout that got no answer, and that the bank doesn't know", () => {
  async function unansweredPayout() {
    const market = await api.market();
    const order = await api.orderIn("delivered", market);
    await api.faults({ loseReplies: true, lowBalance: true });
    await ok(market.buyer.post(`/orders/${order.id}/confirm`));
    await api.advance(0);
    return { ...market, order };
  }
  const attemptIds = ({ id }) =>
    api.sql(
      `select a.id from transfer_attempts a join transfers t on t.id = transfer_id where order_id = '${id}'`,
    );

  test("is sent again with the same id", async () => {
    const { order, seller } = await unansweredPayout();
    await api.faults();
    await api.advance(2 * HOUR_SECONDS);
    expect(await api.movements(seller)).toEqual(["payout 30000"]);
    expect(await attemptIds(order)).toHaveLength(1);
  });

  test("is not sent again once it is held", async () => {
    const { order, seller } = await unansweredPayout();
    await forceReturn(order, 0);
    await api.faults();
    for (const wait of [10 * MINUTE_SECONDS, HOUR_SECONDS, HOUR_SECONDS]) await api.advance(wait);
    expect(await api.movements(seller)).toEqual([]);
    await ok(api.operator.post(`/orders/${order.id}/resolve`, { outcome: "refunded" }));
    await api.advance(0);
    expect(await api.order(order)).toMatchObject({ payoutStatus: "none", refundStatus: "paid" });
  });

  test("stays open while its request may yet land, and can be taken after", async () => {
    const { order } = await unansweredPayout();
    await api.faults({ lowBalance: true });
    await api.advance(50 * MINUTE_SECONDS);
    expect(outcome(await onTransfer(order, "take"))).toBe("transfer_not_free");
    await api.advance(15 * MINUTE_SECONDS);
    expect(await ok(onTransfer(order, "take"))).toMatchObject({ status: "pending", attempts: 0 });
  });
});

test("a payout that the bank acknowledged is never sent again, though lookups can't find it", async () => {
  const lookup = vi.spyOn(api.context().bank, "readPayout").mockResolvedValue(null);
  const send = vi.spyOn(api.context().bank, "sendPayout");
  const market = await api.market();
  const order = await api.orderIn("completed", market);
  for (const wait of [0, 2 * HOUR_SECONDS, 2 * HOUR_SECONDS]) await api.advance(wait);
  expect(send.mock.calls.filter(([{ pixKey }]) => pixKey === market.seller.pixKey)).toHaveLength(1);
  expect(await api.attentionKinds(order)).toEqual(["transfer_stalled"]);
  lookup.mockRestore();
  await api.advance(HOUR_SECONDS);
  expect((await api.order(order)).payoutStatus).toBe("paid");
});

describe("a refund by hand", () => {
  async function stalledRefund() {
    await api.faults({ lowBalance: true });
    const order = await api.orderIn("refunded", await api.market());
    await api.advance(0);
    return order;
  }

  test("is not asked for if the bank has already taken the money back", async () => {
    const order = await stalledRefund();
    await forceReturn(order, 0);
    expect(outcome(await onTransfer(order, "take"))).toBe("transfer_not_free");
    expect((await api.order(order)).refundStatus).toBe("paid");
  });

  test.each([0, 1])(
    "made as a return of the Pix counts once, with %i callbacks",
    async (callbacks) => {
      const order = await stalledRefund();
      await ok(onTransfer(order, "take"));
      expect(outcome(await onTransfer(order, "settle", { endToEndId: "D".padEnd(32, "1") }))).toBe(
        "invalid_fields",
      );
      await forceReturn(order, callbacks);
      const { endToEndId } = (await api.statement()).at(-1);
      await ok(onTransfer(order, "settle", { endToEndId }));
      expect(await api.order(order)).toMatchObject({ refundStatus: "paid", refundCents: 330_00 });
      expect(await api.attentionKinds(order)).toEqual(["seller_cancelled"]);
    },
  );
});

test("a refund paid by hand just as the bank takes the Pix back is on the books, and reported", async () => {
  await api.faults({ lowBalance: true });
  const order = await api.orderIn("refunded", await api.market());
  await api.advance(0);
  await ok(onTransfer(order, "take"));
  await forceReturn(order, 1);
  await ok(onTransfer(order, "settle", { endToEndId: "E".padEnd(32, "2") }));
  byHandCents += 330_00;
  expect((await ok(api.operator.get("/audit"))).problems).toMatchObject([
    { check: "refunded_twice" },
  ]);
  await ok(
    api.operator.post(`/orders/${order.id}/close`, { kind: "forced_return", note: "Written off" }),
  );
});
