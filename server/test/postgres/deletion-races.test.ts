import { afterEach, expect, test } from "vitest";
import { HOUR_SECONDS, MINUTE_SECONDS, ok, outcome, PASSWORD } from "../support/client";
import { useTwoServers } from "../support/process";
import { race } from "../support/race";
import { rounds } from "../support/rounds";

const api = useTwoServers();

// The audit finds a deleted account's open orders, listings, pending payouts and sessions.
afterEach(async () => {
  await api.expectBooksToBalance();
  await api.advance(15 * MINUTE_SECONDS);
  await api.expectBooksToBalance();
  const leftovers = await api.sql(`
    select id from users u where deleted_at is not null and (
      num_nonnulls(name, email, phone, instagram, pix_key, password_hash) > 0
      or exists (select from transfers t join transfer_attempts a on a.transfer_id = t.id
        where t.recipient_id = u.id and a.pix_key is not null))`);
  expect(leftovers).toEqual([]);
  expect(api.loggedErrors()).toEqual([]);
});

/** Returns the different outcomes. With only one so far, it plays on a while for the other. */
async function eachRound(play) {
  const seen = new Set();
  const usual = rounds(13, 260);
  const isOneSided = () => seen.size === 1 && !seen.has(undefined);
  for (let round = 0; round < (isOneSided() ? 4 * usual : usual); round++) {
    seen.add(await play(round, await api.market()));
  }
  return [...seen].sort();
}

const deleting = (user) => () => user.delete("/me");

test.each(["buyer", "seller"])("the %s's deletion against a payment", async (role) => {
  const seen = await eachRound(async (round, market) => {
    const order = await api.orderIn("reserved", market);
    const [deleted] = await race(round, deleting(market[role]), () =>
      ok(api.pay(order, { force: true })),
    );
    await api.advance(0);
    expect([
      [204, "cancelled", "payment 33000", "refund 33000"],
      ["order_paid", "paid", "payment 33000"],
    ]).toContainEqual([
      outcome(deleted),
      (await api.order(order)).status,
      ...(await api.movements(order)),
    ]);
    return outcome(deleted);
  });
  expect(seen).toEqual([204, "order_paid"]);
});

test.each([
  ["buyer", [204, "unauthorized", "completed"]],
  // A claim stands even against a seller who has left.
  ["seller", [204, 200, "disputed"]],
])("the %s's deletion against a claim", async (role, deletedFirst) => {
  const seen = await eachRound(async (round, market) => {
    const order = await api.orderIn("completed", market);
    await api.advance(0);
    const [deleted, claimed] = await race(round, deleting(market[role]), () =>
      market.buyer.post(`/orders/${order.id}/claim`, { reason: "Refused at the gate" }),
    );
    const { status, reportReason } = await api.order(order);
    expect(reportReason === null).toBe(status === "completed");
    return [outcome(deleted), outcome(claimed), status].join();
  });
  expect(seen).toEqual([deletedFirst.join(), "order_disputed,200,disputed"]);
});

test("two parties to several past orders, deleting at once", () =>
  eachRound(async (round, { buyer, seller, listing, event }) => {
    await api.saveKey(buyer);
    await api.orderIn("completed", { buyer, seller, listing });
    const other = await api.list(buyer, event, { details: "Row F" });
    await api.orderIn("completed", { buyer: seller, seller: buyer, listing: other });
    await api.advance(0);
    expect((await race(round, deleting(buyer), deleting(seller))).map(outcome)).toEqual([204, 204]);
  }));

test("an account with 30,000 listings is deleted, and so is a bystander's meanwhile", async () => {
  const { seller, buyer, listing, event } = await api.market();
  await api.sql(`
    insert into listings (id, seller_id, event_id, date_id, sector_id, ticket_type, quantity_total,
      unit_price_cents, details, created_at, updated_at)
    select gen_random_uuid(), seller_id, event_id, date_id, sector_id, ticket_type, 2, 10000, 'Row F',
      created_at, updated_at
    from listings, generate_series(1, 30000) where id = '${listing.id}'`);
  const finished = [];
  const leave = (name, user) => () =>
    user.delete("/me").then((reply) => finished.push([name, outcome(reply)]));
  await race(11, leave("seller", seller), leave("bystander", buyer));
  expect(finished).toEqual([
    ["bystander", 204],
    ["seller", 204],
  ]);
  expect(await api.all(api.anyone, `/events/${event.id}/listings`)).toEqual([]);
});

test.each([
  ["buyer", "unauthorized"],
  ["seller", "quantity_gone"],
])("the %s's deletion against a reservation", async (role, refusal) => {
  const seen = await eachRound(async (round, market) => {
    const reserve = () => api.tryReserving(market.buyer, market.listing);
    const [deleted, reserved] = await race(round, deleting(market[role]), reserve);
    expect(outcome(deleted)).toBe(204);
    if (reserved.status === 201) expect((await api.order(reserved.body)).status).toBe("cancelled");
    return outcome(reserved);
  });
  expect(seen).toEqual([201, refusal]);
});

test("deletion against a new listing", async () => {
  const seen = await eachRound(async (round, { seller, event }) => {
    const [deleted, listed] = await race(round, deleting(seller), () =>
      api.tryListing(seller, event),
    );
    expect(await api.all(api.anyone, `/events/${event.id}/listings`)).toEqual([]);
    return [outcome(deleted), outcome(listed)].join();
  });
  expect(seen).toEqual(["204,201", "204,unauthorized"]);
});

test("deletion against a profile edit", async () => {
  const seen = await eachRound(async (round, { buyer }) => {
    const edit =
      round % 2
        ? { instagram: "back.again" }
        : { email: `new-${buyer.email}`, currentPassword: PASSWORD };
    const [deleted, edited] = await race(round, deleting(buyer), () => buyer.patch("/me", edit));
    return [outcome(deleted), outcome(edited)].join();
  });
  expect(seen).toEqual(["204,200", "204,unauthorized"]);
});

test("deletion against a lapsing hold, which revives nothing", () =>
  eachRound(async (round, market) => {
    await api.orderIn("reserved", market, { qty: 3 });
    const [deleted] = await race(round, deleting(market.seller), () =>
      api.advance(15 * MINUTE_SECONDS),
    );
    expect([
      outcome(deleted),
      outcome(await api.anyone.get(`/listings/${market.listing.id}`)),
    ]).toEqual([204, "not_found"]);
  }));

test("two users who hold each other's tickets, deleting at once", () =>
  eachRound(async (round, { buyer, seller, listing, event }) => {
    await ok(api.tryReserving(buyer, listing));
    await ok(api.tryReserving(seller, await api.list(buyer, event)));
    expect((await race(round, deleting(buyer), deleting(seller))).map(outcome)).toEqual([204, 204]);
  }));

test("deletion against a failed payout's restart", async () => {
  const sales = [];
  await eachRound(async (_, market) =>
    sales.push({ ...market, order: await api.orderIn("delivered", market) }),
  );
  await api.faults({ refuseKeys: sales.map(({ seller }) => seller.pixKey) });
  for (const { buyer, order } of sales) await ok(buyer.post(`/orders/${order.id}/confirm`));
  for (const wait of [0, 10 * MINUTE_SECONDS, HOUR_SECONDS, 6 * HOUR_SECONDS])
    await api.advance(wait);

  for (const [round, { seller, order }] of sales.entries()) {
    const key = { pixKeyType: "email", pixKey: seller.pixKey, currentPassword: PASSWORD };
    // Saving a key first checks a password, so the deletion checks one too, to arrive with it.
    const deleteSlowly = () =>
      api.anyone.post("/auth/login", { email: seller.email, password: "x" }).then(deleting(seller));
    const [deleted, saved] = await race(round, deleteSlowly, () =>
      seller.put("/payout-settings", key),
    );
    expect([
      [204, "unauthorized", "failed"],
      ["payout_pending", 200, "pending"],
    ]).toContainEqual([outcome(deleted), outcome(saved), (await api.order(order)).payoutStatus]);
  }
});
