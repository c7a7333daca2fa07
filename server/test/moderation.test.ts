import { afterEach, describe, expect, test } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome, times } from "./support/client";
import { useServer } from "./support/server";

const api = useServer();
afterEach(async () => {
  await api.faults();
  await api.advance(HOUR_SECONDS);
  await api.expectBooksToBalance();
});

const NOTE = { note: "Checked" };
const resolve = (order, wanted, more = {}) =>
  api.operator.post(`/orders/${order.id}/resolve`, { outcome: wanted, ...more });
const rulings = (order) => ok(api.operator.get(`/orders/${order.id}/rulings`));
const itemsAbout = async (event) =>
  (await api.all(api.operator, "/attention")).filter(({ subject }) => subject === event.id);
const noticeKinds = async (user) => (await api.all(user, "/notices")).map(({ kind }) => kind);

describe("rulings", () => {
  test.each([
    ["reserved", "refunded", /never paid/],
    ["delivered", "completed", /buyer confirms/],
    ["refunded", "completed", /was refunded/],
  ])("a %s order can't be %s, and the refusal says why", async (status, wanted, why) => {
    const order = await api.orderIn(status, await api.market());
    expect((await rulings(order))[wanted]).toBeNull();
    expect((await resolve(order, wanted)).body).toMatchObject({
      code: "move_not_allowed",
      message: expect.stringMatching(why),
    });
  });

  test("a refund after the payout shows its loss first, and repeats change nothing", async () => {
    const market = await api.market();
    const order = await api.orderIn("completed", market);
    await api.advance(0);
    await ok(resolve(order, "completed"));
    const before = await api.expectBooksToBalance();
    expect(await rulings(order)).toMatchObject({
      completed: null,
      refunded: { buyerCents: 330_00, feeGivenUpCents: 30_00, lossCents: 300_00 },
    });
    await times(2, () => ok(resolve(order, "refunded")));
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
    expect((await api.expectBooksToBalance()).lossCents - before.lossCents).toBe(300_00);
  });

  test("completing after a partial return shows the loss that the books then have", async () => {
    const order = await api.orderIn("disputed", await api.market());
    const before = await api.expectBooksToBalance();
    const [{ endToEndId }] = (await api.file(order)).payments;
    await ok(api.sandbox.post("/bank/force-return", { endToEndId, amountCents: 100_00 }));
    const { completed } = await rulings(order);
    expect(completed).toMatchObject({ feeGivenUpCents: 30_00, lossCents: 70_00 });
    await ok(resolve(order, "completed"));
    await api.advance(0);
    expect((await api.expectBooksToBalance()).lossCents - before.lossCents).toBe(70_00);
  });

  test("one made before the seller replied is refused", async () => {
    const market = await api.market();
    const order = await api.orderIn("disputed", market);
    const { version } = await rulings(order);
    await ok(market.seller.post(`/orders/${order.id}/reply`, { text: "I sent it" }));
    expect(outcome(await resolve(order, "refunded", { version }))).toBe("stale_page");
    await ok(resolve(order, "refunded", { version: (await rulings(order)).version }));
  });
});

describe("cancelling a date", () => {
  const cancel = (event, dateId = "main") =>
    api.operator.post(`/events/${event.id}/dates/${dateId}/cancel`);

  test("what the bank has taken back is left out of the sum to refund", async () => {
    const market = await api.market();
    const order = await api.orderIn("completed", market);
    await api.advance(0);
    const [{ endToEndId }] = (await api.file(order)).payments;
    await ok(api.sandbox.post("/bank/force-return", { endToEndId, amountCents: 100_00 }));
    await ok(cancel(market.event));
    const path = `/events/${market.event.id}/refund-paid-out`;
    const sums = { orders: 1, refundCents: 230_00, lossCents: 300_00 };
    expect(await ok(api.operator.get(path))).toEqual(sums);
    expect(await ok(api.operator.post(path))).toEqual(sums);
    await api.advance(0);
    expect((await api.movements(order)).at(-1)).toBe("refund 23000");
  });

  test("orders that were paid out make one item, which one step refunds", async () => {
    const market = await api.market();
    const { event, buyer, seller } = market;
    const orders = await times(2, () => api.orderIn("completed", market, { qty: 1 }));
    await api.advance(0);
    await ok(buyer.post(`/orders/${orders[0].id}/claim`, { reason: "A copy" }));
    expect(outcome(await cancel(event, "none"))).toBe("not_found");
    expect(await ok(cancel(event))).toMatchObject({ status: "cancelled", paidOutOrders: 2 });
    await ok(api.operator.post(`/events/${event.id}/cancel`));
    await api.advance(DAY_SECONDS);
    expect(await itemsAbout(event)).toMatchObject([
      { kind: "paid_out_on_cancelled_event", amountCents: 330_00, details: { orders: 2 } },
    ]);
    for (const party of [buyer, seller]) {
      const kinds = await noticeKinds(party);
      expect(kinds.filter((kind) => kind === "date_cancelled_after_payout")).toHaveLength(2);
    }

    const refund = () => ok(api.operator.post(`/events/${event.id}/refund-paid-out`));
    expect(await refund()).toEqual({ orders: 2, refundCents: 330_00, lossCents: 300_00 });
    expect((await refund()).orders).toBe(0);
    await api.advance(0);
    for (const order of orders) {
      expect(await api.movements(order)).toEqual(["payment 16500", "refund 16500"]);
    }
    expect(await itemsAbout(event)).toEqual([]);
  });

  test("waits for a payout that the operator has taken", async () => {
    const market = await api.market({ hasKey: false });
    const order = await api.orderIn("completed", market);
    const [payout] = (await api.file(order)).transfers;
    await ok(api.operator.post(`/transfers/${payout.id}/take`));
    await ok(cancel(market.event));
    await api.advance(HOUR_SECONDS);
    expect((await api.order(order)).status).toBe("completed");
    await ok(api.operator.post(`/transfers/${payout.id}/hand-back`));
    await api.advance(5 * MINUTE_SECONDS);
    expect(await api.order(order)).toMatchObject({ status: "refunded", refundStatus: "paid" });
  });
});

test("removing a listing cancels its holds, lets its sales run on, and tells the seller", async () => {
  const market = await api.market();
  const paid = await api.orderIn("paid", market, { qty: 1 });
  const held = await api.orderIn("reserved", market, { qty: 1 });
  const remove = (body) => api.operator.post(`/listings/${market.listing.id}/remove`, body);
  expect(outcome(await remove({}))).toBe("invalid_fields");
  await times(2, () => ok(remove(NOTE)));
  expect([(await api.order(paid)).status, (await api.order(held)).status]).toEqual([
    "paid",
    "cancelled",
  ]);
  expect(outcome(await api.anyone.get(`/listings/${market.listing.id}`))).toBe("not_found");
  expect(
    (await noticeKinds(market.seller)).filter((kind) => kind === "listing_removed"),
  ).toHaveLength(1);
  await ok(market.seller.post(`/orders/${paid.id}/cancel`));
  expect(await api.stock(market.seller, market.listing)).toBeUndefined();
});

describe("fair use", () => {
  test("a seller has 300 open listings, unless trusted", async () => {
    const market = await api.market({ quantityTotal: 2 });
    const { seller, event, listing } = market;
    await api.orderIn("paid", market);
    await api.sql(`
      insert into listings (id, seller_id, event_id, date_id, sector_id, ticket_type,
        quantity_total, unit_price_cents, state, created_at, updated_at)
      select gen_random_uuid(), seller_id, event_id, date_id, sector_id, ticket_type,
        1, unit_price_cents, 'paused', created_at, updated_at
      from listings, generate_series(1, 298) where id = '${listing.id}'`);
    const replies = await times(4, () => api.tryListing(seller, event));
    expect(replies.map(outcome).sort()).toEqual([
      201,
      201,
      "too_many_listings",
      "too_many_listings",
    ]);
    const restock = () => seller.patch(`/listings/${listing.id}`, { quantityTotal: 3 });
    expect(outcome(await restock())).toBe("too_many_listings");

    await ok(api.operator.post(`/users/${seller.id}/trust`, NOTE));
    await ok(restock());
    await ok(api.operator.post(`/users/${seller.id}/distrust`, NOTE));
    expect(outcome(await api.tryListing(seller, event))).toBe("too_many_listings");
  });

  test("a hold that got no code from the bank doesn't count", async () => {
    const { buyer, listing } = await api.market();
    await api.faults({ down: true });
    for (let holds = 0; holds < 5; holds++) {
      await api.openPage(await ok(api.tryReserving(buyer, listing)));
      await api.advance(20 * MINUTE_SECONDS);
    }
    expect(outcome(await api.tryReserving(buyer, listing))).toBe(201);
  });

  test("an event whose holds mostly end unpaid goes on the list, with the accounts", async () => {
    const market = await api.market({ quantityTotal: 10 });
    const { event, listing } = market;
    const hoarders = await times(5, () => api.signUp());
    async function abandon(buyer, count) {
      for (let holds = 0; holds < count; holds++) {
        const order = await ok(api.tryReserving(buyer, listing, { qty: 1 }));
        await ok(buyer.post(`/orders/${order.id}/cancel`));
      }
    }
    for (let sales = 0; sales < 7; sales++) await api.orderIn("paid", market, { qty: 1 });
    for (const buyer of hoarders.slice(1)) await abandon(buyer, 5);
    await api.advance(MINUTE_SECONDS);
    expect(await itemsAbout(event)).toEqual([]);

    await abandon(hoarders[0], 1);
    await api.advance(MINUTE_SECONDS);
    const [item] = await itemsAbout(event);
    expect(item).toMatchObject({ kind: "unpaid_holds", details: { holds: 28, unpaid: 21 } });
    expect(item.details.userIds.toSorted()).toEqual(hoarders.map(({ id }) => id).sort());
  });
});
