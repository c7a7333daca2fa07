import { afterEach, beforeAll, expect, test } from "vitest";
import { HOUR_SECONDS, MINUTE_SECONDS, ok, outcome, PASSWORD, times } from "../support/client";
import { contest } from "../support/contest";
import { useTwoServers } from "../support/process";
import { rounds } from "../support/rounds";

const api = useTwoServers();
let parties;

beforeAll(async () => {
  parties = await api.market();
  // So that no payout here waits for the show.
  await ok(api.operator.post(`/users/${parties.seller.id}/trust`, { note: "For races" }));
});

afterEach(async () => {
  await api.advance(15 * MINUTE_SECONDS);
  await api.expectBooksToBalance();
  expect(api.loggedErrors()).toEqual([]);
});

async function newMarket(changes?) {
  const event = await api.addEvent();
  const listing = await api.list(parties.seller, event, changes);
  return { ...parties, event, listing };
}

async function eachRound(play) {
  for (let round = 0; round < rounds(5, 130); round++) await play(round, await newMarket());
}

/** A contest over a new order in this status. */
const contestOrder = (status, outcomes, play, listed?) =>
  contest(outcomes, async (race) => {
    const market = await newMarket(listed);
    return play(race, await api.orderIn(status, market), market);
  });

const statuses = ({ timeline }) => timeline.map(({ status }) => status).join(" ");
const causes = ({ timeline }) => timeline.map(({ cause }) => cause);
const lastCause = async (order) => causes(await api.order(order)).at(-1);

const by =
  (party, action, body = { reason: "Why" }) =>
  (market, order) =>
    market[party].post(`/orders/${order.id}/${action}`, body);
const resolve = (result) => (_, order) =>
  api.operator.post(`/orders/${order.id}/resolve`, { outcome: result });
const advance = (advanceSeconds) => () => api.sandbox.post("/clock", { advanceSeconds });

test("a payment against the hold's expiry", () =>
  contestOrder(
    "reserved",
    [
      ["reserved paid", "payment 33000"],
      ["reserved cancelled", "payment 33000", "refund 33000"],
    ],
    async (race, order) => {
      await race(() => ok(api.pay(order, { force: true })), advance(15 * MINUTE_SECONDS));
      await api.advance(5 * MINUTE_SECONDS);
      return [statuses(await api.order(order)), ...(await api.movements(order))];
    },
  ));

test("two payments for one order", () =>
  eachRound(async (_, market) => {
    const order = await api.orderIn("reserved", market);
    await times(2, () => ok(api.pay(order, { force: true, callbacks: 2 })));
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 33000", "payment 33000", "refund 33000"]);
    expect(statuses(await api.order(order))).toBe("reserved paid");
  }));

test.each([
  [{ quantityTotal: 1 }, [200, "quantity_gone"], ["invalid_fields", 201]],
  [{ unitPriceCents: 999_00 }, [200, "price_changed"], [200, 201]],
  [{ delivery: "within_24h" }, [200, "delivery_changed"], [200, 201]],
  ["delete", [204, "quantity_gone"], ["orders_pending", 201]],
])("an edit (%o) against a reservation", (edit, ...outcomes) =>
  contest(outcomes, async (race) => {
    const { seller, buyer, listing } = await newMarket();
    const path = `/listings/${listing.id}`;
    const [changed, reserved] = await race(
      () => (edit === "delete" ? seller.delete(path) : seller.patch(path, edit)),
      () => api.tryReserving(buyer, listing, { delivery: "before_show" }),
    );
    if (reserved.status === 201) {
      const order = await ok(buyer.post(`/orders/${reserved.body.id}/cancel`));
      expect(order).toMatchObject({ totalCents: 330_00, delivery: "before_show" });
    }
    return [outcome(changed), outcome(reserved)];
  }),
);

test("a report against the auto-complete", () =>
  contestOrder(
    "delivered",
    [
      [200, "disputed", "none"],
      ["move_not_allowed", "completed", "paid"],
    ],
    async (race, order, market) => {
      const [reported] = await race(
        () => by("buyer", "report")(market, order),
        advance(72 * HOUR_SECONDS),
      );
      const { status, payoutStatus } = await api.order(order);
      return [outcome(reported), status, payoutStatus];
    },
  ));

test("a late buyer's cancellation against the delivery", () =>
  contestOrder(
    "paid",
    [
      [200, "move_not_allowed", "seller_late"],
      ["move_not_allowed", 200, "delivery"],
    ],
    async (race, order, market) => {
      await api.advance(24 * HOUR_SECONDS);
      const replies = await race(
        () => by("buyer", "cancel")(market, order),
        () => by("seller", "deliver")(market, order),
      );
      return [...replies.map(outcome), await lastCause(order)];
    },
    { delivery: "within_24h" },
  ));

test("a corrected e-mail against the delivery", () =>
  contestOrder(
    "paid",
    [
      [200, "email_changed", "paid", "new@example.com"],
      ["move_not_allowed", 200, "delivered", parties.buyer.email],
    ],
    async (race, order, market) => {
      const correction = { deliveryEmail: "new@example.com", currentPassword: PASSWORD };
      const replies = await race(
        () => market.buyer.patch(`/orders/${order.id}`, correction),
        () => by("seller", "deliver", { deliveryEmail: order.deliveryEmail })(market, order),
      );
      const { status, deliveryEmail } = await api.order(order);
      return [...replies.map(outcome), status, deliveryEmail];
    },
  ));

const setSuspended = (user, change) =>
  ok(api.operator.post(`/users/${user.id}/${change}`, { note: "Why" }));

/** A payout that is due, and goes out as soon as the transfers are resumed. */
async function duePayout() {
  await ok(api.operator.post("/transfers/pause"));
  const market = await newMarket();
  const order = await api.orderIn("completed", market);
  const send = async () => {
    await ok(api.operator.post("/transfers/resume"));
    await api.advance(0);
  };
  const payout = async () => {
    await api.advance(HOUR_SECONDS);
    const [{ status, holdReasons }] = (await ok(market.seller.get(`/orders/${order.id}`)))
      .transfers;
    return [status, ...holdReasons];
  };
  return { market, order, send, payout };
}

test("a claim against its payout", () =>
  contest([["pending", "claim"], ["paid"]], async (race) => {
    const { market, order, send, payout } = await duePayout();
    await race(() => ok(by("buyer", "claim")(market, order)), send);
    const result = await payout();
    await ok(resolve("refunded")(market, order));
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
    if (result[0] === "paid") await writeOffDebt(order);
    return result;
  }));

const writeOffDebt = (order) =>
  ok(api.operator.post(`/orders/${order.id}/debt/settle`, { outcome: "written_off", note: "Why" }));

test("a suspension against a payout", () =>
  contest([["pending", "suspension"], ["paid"]], async (race) => {
    const { market, send, payout } = await duePayout();
    await race(() => setSuspended(market.seller, "suspend"), send);
    const result = await payout();
    await setSuspended(market.seller, "unsuspend");
    expect(await payout()).toEqual(["paid"]);
    return result;
  }));

test.each([
  ["seller", "quantity_gone"],
  ["buyer", "account_suspended"],
])("the %s's suspension against a reservation", (party, refusal) =>
  contest([refusal, "reservation account_suspended"], async (race) => {
    const market = await newMarket();
    const [, reply] = await race(
      () => setSuspended(market[party], "suspend"),
      () => api.tryReserving(market.buyer, market.listing),
    );
    await setSuspended(market[party], "unsuspend");
    expect((await api.stock(market.seller, market.listing)).quantityReserved).toBe(0);
    return reply.status === 201 ? causes(await api.order(reply.body)).join(" ") : outcome(reply);
  }),
);

const cancelDate = ({ event }) => ok(api.operator.post(`/events/${event.id}/dates/main/cancel`));

test("a date's cancellation against a reservation", () =>
  contest(["sales_closed", "reservation event_closed"], async (race) => {
    const market = await newMarket();
    const [, reply] = await race(
      () => cancelDate(market),
      () => api.tryReserving(market.buyer, market.listing),
    );
    return reply.status === 201 ? causes(await api.order(reply.body)).join(" ") : outcome(reply);
  }));

test("a date's cancellation against a payout", () =>
  contest(["event_cancelled", "cancelled_after_payout"], async (race) => {
    const { market, order, send } = await duePayout();
    await race(() => cancelDate(market), send);
    await api.advance(HOUR_SECONDS);
    const { orders } = await ok(api.operator.post(`/events/${market.event.id}/refund-paid-out`));
    await api.advance(0);
    expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
    if (orders > 0) await writeOffDebt(order);
    return lastCause(order);
  }));

test.each([
  ["payment", "reserved", (_, order) => api.pay(order, { force: true })],
  ["hold_given_up", "reserved", by("buyer", "cancel")],
  ["hold_lapsed", "reserved", advance(15 * MINUTE_SECONDS)],
  ["delivery", "paid", by("seller", "deliver")],
  ["seller_cancelled", "paid", by("seller", "cancel")],
  ["seller_late", "paid", by("buyer", "cancel")],
  ["confirmation", "delivered", by("buyer", "confirm")],
  ["report", "delivered", by("buyer", "report")],
  ["no_report", "delivered", advance(72 * HOUR_SECONDS)],
  ["claim", "completed", by("buyer", "claim")],
  ["operator_completed", "disputed", resolve("completed")],
  ["operator_refunded", "disputed", resolve("refunded")],
])("a date's cancellation against %s", async (cause, from, move) => {
  // With no payout going out, every order must end undone, whichever side wins.
  const pause = () => ok(api.operator.post("/transfers/pause"));
  await pause();
  await contestOrder(
    from,
    [false, true],
    async (race, order, market) => {
      if (cause === "seller_late") await api.advance(24 * HOUR_SECONDS);
      const [, reply] = await race(
        () => cancelDate(market),
        () => move(market, order),
      );
      expect([200, "move_not_allowed"]).toContain(outcome(reply));
      expect((await api.stock(market.seller, market.listing)).quantityReserved).toBe(0);

      // In each round, since many rounds of days would outlast the 90 days for a refund.
      await ok(api.operator.post("/transfers/resume"));
      await api.advance(5 * MINUTE_SECONDS);
      await pause();
      const ended = await api.order(order);
      expect(["cancelled", "refunded"]).toContain(ended.status);
      expect([[], ["payment 33000", "refund 33000"]]).toContainEqual(await api.movements(order));
      return causes(ended).includes(cause);
    },
    { delivery: "within_24h" },
  );
  await ok(api.operator.post("/transfers/resume"));
});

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
