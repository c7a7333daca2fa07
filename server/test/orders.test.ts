import { orderSchema, ownListingSchema } from "@repasse/domain";
import { afterEach, describe, expect, test } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, outcome, times } from "./support/client";
import { useServers } from "./support/server";

const api = useServers();
afterEach(async () => {
  await api.advance(0);
  await api.expectBooksToBalance();
});

const statuses = ({ timeline }) => timeline.map(({ status }) => status);

describe("reserving", () => {
  test("holds the tickets for 15 minutes at the server's own price", async () => {
    const { buyer, seller, listing } = await api.market();
    const order = await ok(api.tryReserving(buyer, listing));
    const stored = orderSchema.strict().parse(await ok(buyer.get(`/orders/${order.id}`)));
    const { pathname } = new URL(stored.paymentUrl);
    expect(order).toEqual({ ...stored, paymentUrl: expect.stringContaining(pathname) });
    expect(order).toMatchObject({ status: "reserved", feeCents: 30_00, totalCents: 330_00 });
    expect(Date.parse(order.reservedUntil) - Date.parse(order.createdAt)).toBe(15 * 60_000);
    expect(ownListingSchema.parse(await api.stock(seller, listing))).toMatchObject({
      quantityAvailable: 1,
      quantityReserved: 2,
    });
  });

  test("says why it refuses", async () => {
    const { buyer, seller, listing, event } = await api.market({ days: 1, quantityTotal: 5 });
    const attempt = async (who, changes?) =>
      outcome(await api.tryReserving(who, listing, { qty: 1, ...changes }));
    expect(await attempt(seller)).toBe("own_listing");
    expect(await attempt(buyer, { qty: 6 })).toBe("quantity_gone");
    expect(await attempt(buyer, { qty: 11 })).toBe("invalid_fields");
    expect(await attempt(buyer, { unitPriceCents: 149_99 })).toBe("price_changed");
    expect((await times(4, () => attempt(buyer))).sort()).toEqual([
      201,
      201,
      201,
      "too_many_holds",
    ]);
    await ok(seller.patch(`/listings/${listing.id}`, { status: "paused" }));
    expect(await attempt(await api.signUp())).toBe("quantity_gone");
    await api.advance(DAY_SECONDS);
    expect(await attempt(buyer)).toBe("sales_closed");
    expect(outcome(await api.tryListing(seller, event))).toBe("sales_closed");
  });

  test("a repeated key makes one order, even when it took the last tickets", async () => {
    const { buyer, listing } = await api.market({ quantityTotal: 2 });
    const key = { "idempotency-key": "one-intent" };
    const orders = await times(5, () => ok(api.tryReserving(buyer, listing, {}, key)));
    expect(new Set(orders.map(({ id }) => id)).size).toBe(1);
    expect(outcome(await api.tryReserving(buyer, listing, { qty: 1 }, key))).toBe("key_reused");
    expect(outcome(await api.tryReserving(await api.signUp(), listing, {}, key))).toBe(
      "quantity_gone",
    );
  });
});

describe("the spec's checks", () => {
  test("5: an unpaid hold is cancelled after 15 minutes, and its tickets return", async () => {
    const market = await api.market({ quantityTotal: 2 });
    const order = await api.orderIn("reserved", market);
    await api.advance(14 * MINUTE_SECONDS);
    expect(await api.stock(market.seller, market.listing)).toMatchObject({ status: "sold_out" });
    await api.advance(MINUTE_SECONDS);
    expect(await api.order(order)).toMatchObject({ status: "cancelled", paymentUrl: null });
    expect(await api.stock(market.seller, market.listing)).toMatchObject({
      status: "active",
      quantityAvailable: 2,
    });
  });

  test("7 and 8: a delivered order completes after 72 h, and the seller is paid", async () => {
    const market = await api.market();
    const order = await api.orderIn("delivered", market);
    expect(statuses(order)).toEqual(["reserved", "paid", "delivered"]);
    expect((await ok(market.buyer.get("/me"))).nextToConfirm.orderId).toBe(order.id);
    await api.advance(72 * HOUR_SECONDS - MINUTE_SECONDS);
    expect(await api.order(order)).toMatchObject({ status: "delivered", payoutStatus: "none" });
    await api.faults({ down: true });
    await api.advance(MINUTE_SECONDS);
    expect(await api.order(order)).toMatchObject({ status: "completed", payoutStatus: "pending" });
    await api.faults();
    await api.advance(HOUR_SECONDS);
    expect(await api.order(order)).toMatchObject({ payoutStatus: "paid" });
    expect(await api.movements(market.seller)).toEqual(["payout 30000"]);
  });

  test("9: a listing of 3 with 2 sold can't be cut to 1", async () => {
    const market = await api.market();
    const order = await api.orderIn("paid", market);
    const edit = (changes) => market.seller.patch(`/listings/${market.listing.id}`, changes);
    expect(await edit({ quantityTotal: 1 })).toMatchObject({
      status: 422,
      body: { fieldCodes: { quantityTotal: "quantity_below_committed" } },
    });
    expect(await ok(edit({ quantityTotal: 2, unitPriceCents: 999_00 }))).toMatchObject({
      status: "sold_out",
    });
    expect((await api.order(order)).totalCents).toBe(330_00);
  });
});

describe("moves", () => {
  const allowed = {
    reserved: ["buyer cancel"],
    paid: ["seller deliver", "seller cancel"],
    delivered: ["buyer confirm", "buyer report"],
    completed: ["buyer claim"],
    disputed: ["seller reply"],
    cancelled: [],
    refunded: [],
  };
  const justMade = {
    delivered: "seller deliver",
    completed: "buyer confirm",
    disputed: "buyer report",
    cancelled: "buyer cancel",
    refunded: "seller cancel",
  };

  test.each(Object.keys(allowed))("a %s order refuses every other move", async (status) => {
    const market = await api.market();
    const order = await api.orderIn(status, market);
    const parties = { buyer: market.buyer, seller: market.seller, stranger: await api.signUp() };
    for (const [party, user] of Object.entries(parties)) {
      for (const action of ["deliver", "confirm", "report", "cancel", "claim", "reply"]) {
        const move = `${party} ${action}`;
        if (allowed[status].includes(move)) continue;
        const refusal = party === "stranger" ? "not_found" : "move_not_allowed";
        const reply = await user.post(`/orders/${order.id}/${action}`, {
          reason: "Because",
          text: "Not so",
        });
        expect([move, outcome(reply)]).toEqual([move, justMade[status] === move ? 200 : refusal]);
      }
    }
    expect((await api.order(order)).timeline).toEqual(order.timeline);

    const forSeller = await ok(market.seller.get(`/orders/${order.id}`));
    const isHidden = ["reserved", "cancelled", "refunded"].includes(status);
    expect(forSeller).toMatchObject({
      paymentUrl: null,
      deliveryEmail: isHidden ? null : market.buyer.email,
    });
    expect(outcome(await parties.stranger.get(`/orders/${order.id}`))).toBe("not_found");
    const isPending = !["completed", "cancelled", "refunded"].includes(status);
    expect(outcome(await market.seller.delete(`/listings/${market.listing.id}`))).toBe(
      isPending ? "orders_pending" : 204,
    );
  });

  test("a seller who can't deliver refunds in full, and the listing is paused", async () => {
    const market = await api.market();
    const order = await api.orderIn("refunded", market);
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
    expect(await api.order(order)).toMatchObject({ refundStatus: "paid", refundCents: 330_00 });
    expect(await api.stock(market.seller, market.listing)).toMatchObject({
      status: "paused",
      quantitySold: 2,
    });
    expect(await api.attentionKinds(order)).toEqual(["seller_cancelled"]);
    await ok(
      api.operator.post(`/orders/${order.id}/close`, { kind: "seller_cancelled", note: "Warned" }),
    );
    expect(await api.attentionKinds(order)).toEqual([]);
  });

  test("a report is judged by the clock, not by the sweep", async () => {
    const market = await api.market();
    const order = await api.orderIn("delivered", market);
    await api.sql(`update orders set claimed_until = '2999-01-01' where id = '${order.id}'`);
    await api.advance(72 * HOUR_SECONDS);
    expect((await api.order(order)).status).toBe("delivered");
    expect(outcome(await market.buyer.post(`/orders/${order.id}/report`, { reason: "Late" }))).toBe(
      "move_not_allowed",
    );
  });

  test.each(["completed", "refunded"])(
    "a dispute waits for the operator, who sets %s",
    async (result) => {
      const order = await api.orderIn("disputed", await api.market());
      await api.advance(10 * DAY_SECONDS);
      expect(await api.attentionKinds(order)).toEqual(["dispute"]);
      const resolve = (wanted) =>
        api.operator.post(`/orders/${order.id}/resolve`, { outcome: wanted });
      expect((await times(2, () => ok(resolve(result)))).map(({ status }) => status)).toEqual([
        result,
        result,
      ]);
      expect(await api.attentionKinds(order)).toEqual([]);
    },
  );

  test("a paused listing honours its holds, and stays paused when they lapse", async () => {
    const market = await api.market();
    const [paid] = await times(2, () => api.orderIn("reserved", market, { qty: 1 }));
    await ok(market.seller.patch(`/listings/${market.listing.id}`, { status: "paused" }));
    await ok(api.pay(paid));
    await api.advance(15 * MINUTE_SECONDS);
    expect(await api.stock(market.seller, market.listing)).toMatchObject({
      status: "paused",
      quantitySold: 1,
      quantityAvailable: 2,
    });
  });
});

describe("when the date comes", () => {
  test("an undelivered order is listed, then refunded 72 h later, following a postponement", async () => {
    const market = await api.market({ days: 1 });
    const order = await api.orderIn("paid", market);
    await api.addEvent({ id: market.event.id, days: 5 });
    await api.advance(4 * DAY_SECONDS + HOUR_SECONDS);
    expect(await api.attentionKinds(order)).toEqual([]);
    await api.advance(DAY_SECONDS);
    expect(await api.attentionKinds(order)).toEqual(["undelivered"]);
    await api.advance(71 * HOUR_SECONDS);
    expect(await api.order(order)).toMatchObject({ status: "refunded", refundStatus: "paid" });
  });

  test("a late delivery is listed, and the order leaves Upcoming after 12 h", async () => {
    const market = await api.market({ days: 1 });
    const order = await api.orderIn("paid", market);
    const idsIn = async (group) =>
      (await api.all(market.buyer, `/orders?group=${group}`)).map(({ id }) => id);
    await api.advance(DAY_SECONDS + 11 * HOUR_SECONDS);
    await ok(market.seller.post(`/orders/${order.id}/deliver`, { note: " Sent\u0000 " }));
    expect(await api.attentionKinds(order)).toEqual(["delivered_late"]);
    expect([await idsIn("upcoming"), await idsIn("past")]).toEqual([[order.id], []]);
    await api.advance(HOUR_SECONDS);
    expect([await idsIn("upcoming"), await idsIn("past")]).toEqual([[], [order.id]]);
    expect((await api.order(order)).deliveryNote).toBe("Sent");
  });
});

describe("closing an event", () => {
  async function everyStatus() {
    const market = await api.market({ quantityTotal: 10, hasKey: false });
    const orders = [];
    for (const status of ["reserved", "paid", "delivered", "disputed", "completed"]) {
      orders.push(await api.orderIn(status, market, { qty: 1 }));
    }
    const current = () => Promise.all(orders.map(async (order) => (await api.order(order)).status));
    return { ...market, orders, current };
  }

  test("ending cancels the holds and hides the listings; the rest run on", async () => {
    const { event, listing, current } = await everyStatus();
    await ok(api.operator.post(`/events/${event.id}/end`));
    expect(await current()).toEqual(["cancelled", "paid", "delivered", "disputed", "completed"]);
    expect(await api.all(api.anyone, `/events/${event.id}/listings`)).toEqual([]);
    expect(await ok(api.anyone.get(`/events/${event.id}`))).toMatchObject({
      status: "ended",
      offers: [],
    });
    expect(outcome(await api.anyone.get(`/listings/${listing.id}`))).toBe("not_found");
  });

  test("cancelling refunds every order whose payout has not gone", async () => {
    const { event, seller, orders, current } = await everyStatus();
    expect(await ok(api.operator.post(`/events/${event.id}/cancel`))).toMatchObject({
      holds: 1,
      fundedOrders: 3,
      fundedCents: 495_00,
      completedOrders: 1,
      toRefundCents: 660_00,
      paidOutOrders: 0,
    });
    expect(await current()).toEqual(["cancelled", ...Array(4).fill("refunded")]);
    await api.saveKey(seller);
    await ok(api.operator.post(`/events/${event.id}/cancel`));
    expect((await ok(api.operator.post(`/events/${event.id}/end`))).status).toBe("cancelled");
    await api.advance(DAY_SECONDS);
    expect(await api.order(orders.at(-1))).toMatchObject({
      payoutStatus: "none",
      refundStatus: "paid",
    });
    expect(await api.movements(seller)).toEqual([]);
    expect(await api.attentionKinds(orders.at(-1))).toEqual([]);
  });

  test("a sweep finishes a cancellation that stopped halfway", async () => {
    const { event, current } = await everyStatus();
    await api.sql(`update events set status = 'cancelled' where id = '${event.id}'`);
    await api.advance(0);
    expect(await current()).toEqual(["cancelled", "refunded", "refunded", "refunded", "completed"]);
  });
});

test("one order that can't be moved doesn't hold up the others", async () => {
  const market = await api.market();
  const [stuck, other] = await times(2, () =>
    ok(api.tryReserving(market.buyer, market.listing, { qty: 1 })),
  );
  await api.sql(
    `alter table orders add constraint stuck check (id <> '${stuck.id}' or status = 'reserved')`,
  );
  await api.advance(15 * MINUTE_SECONDS);
  expect([(await api.order(stuck)).status, (await api.order(other)).status]).toEqual([
    "reserved",
    "cancelled",
  ]);
  await api.sql("alter table orders drop constraint stuck");
  await api.advance(5 * MINUTE_SECONDS);
  expect((await api.order(stuck)).status).toBe("cancelled");
});

test("orders page without gaps: newest first, or soonest show first", async () => {
  const { buyer, seller } = await api.market();
  const ids = [];
  for (const days of [9, 3, 6]) {
    const listing = await api.list(seller, await api.addEvent({ days }));
    ids.push((await api.orderIn("paid", { buyer, seller, listing })).id);
  }
  const paged = async (user, path) => (await api.all(user, path, 1)).map(({ id }) => id);
  expect(await paged(seller, "/orders?role=seller")).toEqual(ids.toReversed());
  expect(await paged(buyer, "/orders?group=upcoming")).toEqual([ids[1], ids[2], ids[0]]);
  expect((await ok(seller.get("/me"))).salesToSend).toBe(3);
});
