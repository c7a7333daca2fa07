import { randomBytes } from "node:crypto";
import { afterEach, describe, expect, test, vi } from "vitest";
import { readCallback } from "../src/bank/callback";
import { NoReply } from "../src/bank/http";
import { withoutEchoes } from "../src/payments/echoes";
import { bankProblems } from "../src/payments/health";
import { checkCharges } from "../src/payments/record";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome, times } from "./support/client";
import { useServer } from "./support/server";

const api = useServer();

afterEach(async () => {
  vi.restoreAllMocks();
  await api.faults();
  await api.advance(DAY_SECONDS);
  await api.expectBooksToBalance();
});

const REFUNDED = ["payment 33000", "refund 33000"];

const newHold = async () => api.orderIn("reserved", await api.market());
const statusesOf = (orders) =>
  Promise.all(orders.map(async (one) => (await api.order(one)).status));
const setOn = (order, columns) => api.sql(`update orders set ${columns} where id = '${order.id}'`);
const giveUp = (buyer, order) => buyer.post(`/orders/${order.id}/cancel`);

/** Leaves a hold's own question to the bank as the only way to learn of a Pix. */
const silenceListings = () =>
  vi.spyOn(api.context().bank, "listPix").mockImplementation(async function* () {});

async function tenHolds() {
  const { listing } = await api.market({ quantityTotal: 10 });
  return times(10, async () => api.checkOut(await api.signUp(), listing, { qty: 1 }));
}

describe("a hold at its deadline", () => {
  test("that was paid is kept, though the bank was down for other holds a moment before", async () => {
    silenceListings();
    const unpaid = await tenHolds();
    await api.advance(8);
    const paid = await tenHolds();
    for (const order of paid) await ok(api.pay(order, { callbacks: 0 }));
    await api.faults({ down: true });
    await api.advance(15 * MINUTE_SECONDS - 8);
    await api.faults();
    await api.advance(20);
    expect(await statusesOf(paid)).toEqual(Array(10).fill("paid"));
    expect(await statusesOf(unpaid)).toEqual(Array(10).fill("cancelled"));
    expect((await api.order(unpaid[0])).nothingCharged).toBe(true);
  });

  test("waits 2 minutes for the bank, and says nothing was charged only once the bank has", async () => {
    const [unpaid, paid] = await times(2, newHold);
    silenceListings();
    await ok(api.pay(paid, { callbacks: 0 }));
    await api.faults({ down: true });
    await api.advance(16.5 * MINUTE_SECONDS);
    expect(await statusesOf([unpaid, paid])).toEqual(["reserved", "reserved"]);
    await api.advance(30);
    expect(await api.order(unpaid)).toMatchObject({ status: "cancelled", nothingCharged: false });

    await api.faults();
    await api.advance(3 * MINUTE_SECONDS);
    expect((await api.order(unpaid)).nothingCharged).toBe(true);
    expect((await api.order(paid)).nothingCharged).toBe(false);
    expect(await api.movements(paid)).toEqual(REFUNDED);
  });

  test("past those minutes, a crowd does not wait out a timeout for each", async () => {
    const holds = [...(await tenHolds()), ...(await tenHolds()), ...(await tenHolds())];
    const askedWhileHeld = new Set();
    vi.spyOn(api.context().bank, "readCharge").mockImplementation(async (txid) => {
      const held = await api.sql(`select from orders where id = '${txid}' and status = 'reserved'`);
      if (held.length > 0) askedWhileHeld.add(txid);
      throw new NoReply("Reading a charge", "TIMEOUT");
    });
    await api.advance(18 * MINUTE_SECONDS);
    expect(await statusesOf(holds)).toEqual(Array(30).fill("cancelled"));
    expect(askedWhileHeld.size).toBeGreaterThanOrEqual(8);
    expect(askedWhileHeld.size).toBeLessThanOrEqual(16);
  });

  test("stops saying that nothing was charged when a late Pix comes", async () => {
    const order = await newHold();
    await api.advance(16 * MINUTE_SECONDS);
    await ok(api.pay(order, { force: true }));
    expect(await api.order(order)).toMatchObject({
      nothingCharged: false,
      transfers: [{ reason: "late_payment" }],
    });
  });
});

describe("giving up a hold", () => {
  test("that was paid, with the callback lost, keeps the purchase", async () => {
    silenceListings();
    const market = await api.market();
    const order = await api.orderIn("reserved", market);
    await ok(api.pay(order, { callbacks: 0 }));
    expect(outcome(await giveUp(market.buyer, order))).toBe("move_not_allowed");
    expect((await api.order(order)).status).toBe("paid");
  });

  test("that was not paid says so at once, and its code can't be paid", async () => {
    const market = await api.market();
    const order = await api.orderIn("reserved", market);
    expect(await ok(giveUp(market.buyer, order))).toMatchObject({ nothingCharged: true });
    expect(outcome(await api.pay(order))).toBe("charge_not_payable");
  });

  test("with the bank down works, and promises nothing until the bank is back", async () => {
    const market = await api.market();
    const order = await api.orderIn("reserved", market);
    await api.faults({ down: true });
    const given = await ok(giveUp(market.buyer, order));
    expect(given).toMatchObject({ status: "cancelled", nothingCharged: false });
    await api.faults();
    await api.advance(3 * MINUTE_SECONDS);
    expect((await api.order(order)).nothingCharged).toBe(true);
  });

  test("is for its buyer alone, so nobody else can spoil its code", async () => {
    const market = await api.market();
    const order = await api.orderIn("reserved", market);
    expect(outcome(await giveUp(market.seller, order))).toBe("move_not_allowed");
    expect(outcome(await giveUp(await api.signUp(), order))).toBe("not_found");
    await ok(api.pay(order));
  });
});

describe("a lost callback", () => {
  test("is made up for in seconds, by listings that all open pages share", async () => {
    const holds = await tenHolds();
    const { bank } = api.context();
    const [list, read] = [vi.spyOn(bank, "listPix"), vi.spyOn(bank, "readCharge")];
    const start = await api.now();
    for (const order of holds) await ok(api.pay(order, { callbacks: 0 }));
    const poll = (order) => ok(api.call("GET", `${new URL(order.paymentUrl).pathname}/status`));
    await times(100, (index) => poll(holds[index % 10]));
    await api.advance(5);

    expect(await poll(holds[0])).toMatchObject({ status: "paid", refundStatus: "none" });
    expect(await statusesOf(holds)).toEqual(Array(10).fill("paid"));
    expect(read).not.toHaveBeenCalled();
    expect(list.mock.calls.length).toBeLessThanOrEqual(((await api.now()) - start) / 5000 + 1);
  });

  test("is not looked for while no hold has a charge", async () => {
    const list = vi.spyOn(api.context().bank, "listPix");
    for (const wait of [10, 10, 10]) await api.advance(wait);
    expect(list).not.toHaveBeenCalled();
  });
});

describe("a database that has lost track, as after a restore", () => {
  const forgetCharge = (order) => setOn(order, "payment_ref = null, pix_code = null");

  test("still takes the Pix of a hold whose charge it never saw", async () => {
    const order = await newHold();
    await forgetCharge(order);
    await ok(api.pay(order, { callbacks: 0 }));
    await api.advance(2 * MINUTE_SECONDS);
    expect(await api.order(order)).toMatchObject({ status: "paid", paymentRef: order.paymentRef });
  });

  test("refunds it if that hold has lapsed", async () => {
    const order = await newHold();
    await forgetCharge(order);
    await api.faults({ down: true });
    await ok(api.pay(order, { callbacks: 0 }));
    await api.advance(HOUR_SECONDS);
    await api.faults();
    await api.advance(2 * MINUTE_SECONDS);
    expect(await api.movements(order)).toEqual(REFUNDED);
    expect((await api.order(order)).nothingCharged).toBe(false);
  });

  test("flags a Pix of our form that has no order, and leaves any other alone", async () => {
    const [ours, foreign] = [randomBytes(16).toString("hex"), "SomebodyElsesCharge1234567"];
    const ids = [];
    for (const txid of [ours, foreign]) {
      const charge = { txid, amountCents: 77_00, expiresInSeconds: 60, description: "" };
      await api.context().bank.createCharge(charge);
      ids.push((await ok(api.pay({ paymentRef: txid }, { callbacks: 0 }))).endToEndId);
    }
    for (const wait of [2 * MINUTE_SECONDS, HOUR_SECONDS]) await api.advance(wait);
    expect(
      await api.sql("select pix_id, amount_cents::int from flags where kind = 'unknown_pix'"),
    ).toEqual([{ pix_id: ids[0], amount_cents: 77_00 }]);
    // They are in no books of ours, which the check after each test compares with the statement.
    await api.sql(`delete from sandbox.bank_movements where txid in ('${ours}', '${foreign}')`);
  });
});

test("marks that a wrong clock left in the future come back, and no Pix is missed", async () => {
  const order = await newHold();
  await api.advance(HOUR_SECONDS);
  await ok(api.pay(order, { force: true, callbacks: 0 }));
  await api.sql(`update reconciliations
    set read_until = read_until + interval '1 day', due_at = due_at + interval '1 day'`);
  await api.advance(30 * MINUTE_SECONDS);
  expect(await api.movements(order)).toEqual(REFUNDED);
  const now = (await api.now()).toISOString();
  expect(
    await api.sql(`select from reconciliations where pass <> 'live' and read_until > '${now}'`),
  ).toEqual([]);
});

test("a listed Pix that can't be read goes to the operator, and reconciliation goes on", async () => {
  const order = await newHold();
  vi.spyOn(api.context().bank, "listPix").mockImplementation(async function* (_, __, options) {
    options.onUnreadable(order.paymentRef);
    yield [];
  });
  await api.advance(HOUR_SECONDS);
  expect(await api.attentionKinds(order)).toEqual(["unreadable_pix"]);
  expect(await bankProblems(api.context())).toEqual([]);
});

test("a bank that marks Brasília's time as UTC dates no Pix before its order", async () => {
  silenceListings();
  await api.faults({ localTimes: true });
  const [onTime, late] = await times(2, newHold);
  await ok(api.pay(onTime));
  const [{ settledAt }] = (await api.file(onTime)).payments;
  expect(Date.parse(settledAt)).toBeGreaterThanOrEqual(Date.parse(onTime.createdAt));
  expect((await api.order(onTime)).status).toBe("paid");

  // With the bank down the hold is still there, so only the Pix's time can show that it is late.
  await api.faults({ down: true });
  await api.advance(16 * MINUTE_SECONDS);
  await ok(api.pay(late, { force: true, callbacks: 0 }));
  await api.faults({ localTimes: true });
  await api.advance(20);
  expect(await api.movements(late)).toEqual(REFUNDED);
});

test("our own refund is known by its amount when the bank leaves its id out", async () => {
  await api.faults({ returnsWithoutId: true });
  const order = await api.orderIn("refunded", await api.market());
  for (const wait of [0, DAY_SECONDS]) await api.advance(wait);
  expect(await api.movements(order)).toEqual(REFUNDED);
  expect(await api.attentionKinds(order)).toEqual(["seller_cancelled"]);
});

describe("a forced return", () => {
  async function forceBack(status, amountCents?) {
    const market = await api.market({ hasKey: status !== "completed" });
    const order = await api.orderIn(status, market);
    const [{ endToEndId }] = (await api.file(order)).payments;
    await ok(api.sandbox.post("/bank/force-return", { endToEndId, amountCents }));
    await api.advance(0);
    const told = await api.sql(`select user_id, kind from notices where order_id = '${order.id}'`);
    const toldOfIt = told.filter(({ kind }) => /return/.test(kind)).map(({ user_id }) => user_id);
    return { ...market, order, toldOfIt };
  }

  test.each(["paid", "delivered", "disputed", "completed"])(
    "of the whole Pix refunds a %s order, sends nothing, and tells both",
    async (status) => {
      const { order, buyer, seller, toldOfIt } = await forceBack(status);
      expect(await api.order(order)).toMatchObject({
        status: "refunded",
        refundStatus: "paid",
        payoutStatus: "none",
      });
      expect(await api.movements(order)).toEqual(REFUNDED);
      expect(await api.attentionKinds(order)).toEqual(["forced_return"]);
      expect(toldOfIt.sort()).toEqual([buyer.id, seller.id].sort());
    },
  );

  test("of a part goes to the operator, and the seller is told to wait", async () => {
    const { order, seller, toldOfIt } = await forceBack("paid", 100_00);
    expect((await api.order(order)).status).toBe("paid");
    expect(await api.attentionKinds(order)).toEqual(["partial_return"]);
    expect(toldOfIt).toEqual([seller.id]);
  });
});

test("the audit fails while the bank has no webhook, or goes unread", async () => {
  const problems = async () => JSON.stringify((await ok(api.operator.get("/audit"))).problems);
  await api.faults({ mtlsWebhook: true });
  await api.advance(5 * MINUTE_SECONDS);
  expect(await problems()).toMatch(/no webhook.*webhook_invalido/);
  await api.faults();
  await api.advance(0);
  await api.faults({ down: true });
  await api.advance(10 * MINUTE_SECONDS);
  expect(await problems()).toContain("has not been read");
  expect(await problems()).not.toContain("webhook");
});

test("a hold is marked for fair use only while its page has got no code", async () => {
  const { buyer, listing } = await api.market();
  const order = await ok(api.tryReserving(buyer, listing));
  const marks = () => api.sql(`select code_missed from orders where id = '${order.id}'`);
  await api.faults({ down: true });
  await ok(api.openPage(order));
  expect(await marks()).toEqual([{ code_missed: true }]);
  await api.faults();
  await ok(api.openPage(order));
  expect(await marks()).toEqual([{ code_missed: false }]);
});

describe("payments that are reported together", () => {
  test("are each judged by themselves", async () => {
    const [paid, short, twice] = await times(3, newHold);
    silenceListings();
    await ok(api.pay(paid, { callbacks: 0 }));
    await ok(api.pay(short, { callbacks: 0, amountCents: 1_00 }));
    await times(2, () => ok(api.pay(twice, { callbacks: 0, force: true })));
    const txids = [paid, short, twice].map(({ paymentRef }) => paymentRef);
    await times(2, () => checkCharges(api.context(), txids));
    await api.advance(0);

    expect(await statusesOf([paid, short, twice])).toEqual(["paid", "reserved", "paid"]);
    expect(await Promise.all([paid, short, twice].map(api.movements))).toEqual([
      ["payment 33000"],
      ["payment 100", "refund 100"],
      ["payment 33000", ...REFUNDED],
    ]);
  });
});

test("a callback is passed over only if all the returns that it names are our own refunds", async () => {
  const order = await newHold();
  await ok(api.pay(order, { amountCents: 1_00 }));
  await api.advance(0);
  const [ours] = await api.sql(`
    select a.id from transfer_attempts a join transfers t on t.id = a.transfer_id
    where t.order_id = '${order.id}'`);
  const isRead = async (...lists) => {
    const pix = lists.map((devolucoes) => ({ txid: order.paymentRef, devolucoes }));
    return (await withoutEchoes(api.context().database.db, readCallback({ pix }))).length > 0;
  };
  expect(await isRead([ours])).toBe(false);
  for (const lists of [[[]], [[ours, { id: "MED1" }]], [[ours, {}]], [[ours], undefined]]) {
    expect(await isRead(...lists)).toBe(true);
  }
});
