import { afterEach, beforeAll, expect, test } from "vitest";
import { HOUR, MINUTE, ok, outcome, times } from "../support/client";
import { useTwoServers } from "../support/process";
import { race } from "../support/race";
import { rounds } from "../support/rounds";

const api = useTwoServers();
const ROUNDS = rounds(13, 130);
let parties;

beforeAll(async () => {
  parties = await api.market();
});

afterEach(async () => {
  await api.advance(15 * MINUTE);
  await api.expectBooksToBalance();
  expect(api.loggedErrors()).toEqual([]);
});

/** Plays each round on a new event and listing. */
async function eachRound(play, count = ROUNDS) {
  for (let round = 0; round < count; round++) {
    const event = await api.addEvent();
    await play(round, { ...parties, event, listing: await api.list(parties.seller, event) });
  }
}

const statuses = ({ timeline }) => timeline.map(({ status }) => status).join(" ");

test("a payment against the hold's expiry", () =>
  eachRound(async (round, market) => {
    const order = await api.orderIn("reserved", market);
    const pay = () => ok(api.pay(order, { force: true, callbacks: round % 3 }));
    await race(round, pay, () => api.advance(15 * MINUTE));
    await api.advance(5 * MINUTE);
    expect([
      ["reserved paid", "payment 33000"],
      ["reserved cancelled", "payment 33000", "refund 33000"],
    ]).toContainEqual([statuses(await api.order(order)), ...(await api.movements(order))]);
  }));

test("two payments for one order", () =>
  eachRound(async (round, market) => {
    const order = await api.orderIn("reserved", market);
    await times(2, () => ok(api.pay(order, { force: true, callbacks: 2 })));
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 33000", "payment 33000", "refund 33000"]);
    expect(statuses(await api.order(order))).toBe("reserved paid");
  }));

test.each([
  [
    { quantityTotal: 1 },
    [
      [200, "quantity_gone"],
      ["invalid_fields", 201],
    ],
  ],
  [
    { unitPriceCents: 999_00 },
    [
      [200, "price_changed"],
      [200, 201],
    ],
  ],
  [
    "delete",
    [
      [204, "quantity_gone"],
      ["orders_pending", 201],
    ],
  ],
])("an edit (%o) against a reservation", (edit, results) =>
  eachRound(async (round, { seller, buyer, listing }) => {
    const path = `/listings/${listing.id}`;
    const change = () => (edit === "delete" ? seller.delete(path) : seller.patch(path, edit));
    const [changed, reserved] = await race(round, change, () => api.tryReserving(buyer, listing));
    expect(results).toContainEqual([outcome(changed), outcome(reserved)]);
    if (reserved.status !== 201) return;
    expect(await ok(buyer.post(`/orders/${reserved.body.id}/cancel`))).toMatchObject({
      totalCents: 330_00,
    });
  }),
);

test("a report against the auto-complete", () =>
  eachRound(async (round, market) => {
    const order = await api.orderIn("delivered", market);
    const report = () => market.buyer.post(`/orders/${order.id}/report`, { reason: "Wrong date" });
    const [reported] = await race(round, report, () => api.advance(72 * HOUR));
    const { status, payoutStatus } = await api.order(order);
    expect([
      [200, "disputed", "none"],
      ["move_not_allowed", "completed", "paid"],
    ]).toContainEqual([outcome(reported), status, payoutStatus]);
  }));

const by = (party, action) => (market, order) =>
  market[party].post(`/orders/${order.id}/${action}`, { reason: "Why" });
const resolve = (result) => (_, order) =>
  api.operator.post(`/orders/${order.id}/resolve`, { outcome: result });

test.each([
  ["payment", "reserved", (_, order) => api.pay(order, { force: true })],
  ["giving up", "reserved", by("buyer", "cancel")],
  ["expiry", "reserved", () => api.sandbox.post("/clock", { advanceSeconds: 15 * MINUTE })],
  ["reservation", "paid", ({ buyer, listing }) => api.tryReserving(buyer, listing, { qty: 1 })],
  ["delivery", "paid", by("seller", "deliver")],
  ["failing to deliver", "paid", by("seller", "cancel")],
  ["confirmation", "delivered", by("buyer", "confirm")],
  ["report", "delivered", by("buyer", "report")],
  ["auto-complete", "delivered", () => api.sandbox.post("/clock", { advanceSeconds: 72 * HOUR })],
  ["the operator's completion", "disputed", resolve("completed")],
  ["the operator's refund", "disputed", resolve("refunded")],
])("an event's cancellation against %s", (_, from, move) =>
  eachRound(
    async (round, market) => {
      const order = await api.orderIn(from, market);
      const cancel = () => ok(api.operator.post(`/events/${market.event.id}/cancel`));
      const [reply] = await race(round, () => move(market, order), cancel);
      expect([200, 201, "move_not_allowed", "sales_closed"]).toContain(outcome(reply));
      expect((await api.stock(market.seller, market.listing)).quantityReserved).toBe(0);
      await api.advance(0);

      const { status } = await api.order(order);
      const movements = await api.movements(order);
      if (status === "completed") {
        expect(movements).toEqual(["payment 33000"]);
        expect(await api.attentionKinds(order)).toContain("completed_on_cancelled_event");
      } else {
        expect(["cancelled", "refunded"]).toContain(status);
        expect([[], ["payment 33000", "refund 33000"]]).toContainEqual(movements);
      }
    },
    rounds(7, 130),
  ),
);

test("one buyer's requests at the same moment, on both servers", () =>
  eachRound(async (_, { seller, event }) => {
    const [buyer, listing] = [
      await api.signUp(),
      await api.list(seller, event, { quantityTotal: 10 }),
    ];
    const reserve = (headers?) => api.tryReserving(buyer, listing, { qty: 1 }, headers);
    const repeats = await times(6, () => ok(reserve({ "idempotency-key": "same" })));
    expect(new Set(repeats.map(({ id }) => id)).size).toBe(1);
    const more = (await times(6, () => reserve())).map(outcome).sort();
    expect(more).toEqual([201, 201, ...Array(4).fill("too_many_holds")]);
  }));

test("a slow bank holds up nothing that doesn't need it", async () => {
  const { buyer, seller, listing } = await api.market();
  const paid = await api.orderIn("paid", { buyer, seller, listing });
  const unopened = await ok(api.tryReserving(buyer, listing, { qty: 1 }));
  await api.faults({ delayMs: 8000 });
  await ok(seller.post(`/orders/${paid.id}/cancel`));
  await api.sql("update orders set reserved_until = created_at where id = $1", [unopened.id]);
  await expect
    .poll(async () => (await api.order(unopened)).status, { timeout: 30_000 })
    .toBe("cancelled");
  expect((await api.order(paid)).refundStatus).toBe("pending");
  await api.faults();
});

test("sign-in guesses are counted across processes", async () => {
  const { email } = await api.signUp();
  const replies = await times(14, () =>
    api.anyone.post("/auth/login", { email, password: "a guess" }),
  );
  expect(replies.filter(({ status }) => status === 401)).toHaveLength(10);
});
