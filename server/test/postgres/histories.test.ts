import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY, HOUR, MINUTE, ok, outcome, times } from "../support/client";
import { useTwoServers } from "../support/process";
import { rounds } from "../support/rounds";
import { Model } from "./history-model";

const api = useTwoServers();
const RUNS = rounds(25, 600);

const pick = (items, index) => items[index % items.length];
const live = ({ users, model }) => users.filter((user) => !model.deleted.has(user));

/** Mostly an order for which the step makes sense; sometimes any. */
function pickOrder({ model }, index, ...statuses) {
  const fitting = model.orders.filter(({ status }) => statuses.includes(status));
  return pick(fitting.length > 0 && index % 5 > 0 ? fitting : model.orders, index);
}

async function advance(world, seconds) {
  await api.advance(seconds);
  world.model.advance(seconds);
  // Keeps the sessions from expiring.
  for (const user of live(world)) await ok(user.get("/me"));
}

const STEPS = {
  async reserve({ model, users }, a, b) {
    const [buyer, listing, qty] = [pick(users, a), pick(model.listings, b), 1 + (a % 2)];
    const reply = await api.tryReserving(buyer, listing, { qty });
    expect(outcome(reply)).toBe(model.reservationOutcome(buyer, listing, qty));
    if (reply.status !== 201) return;
    await ok(api.openPage(reply.body));
    const order = await api.order(reply.body);
    const at = model.seconds;
    model.orders.push({
      ...order,
      buyer,
      seller: listing.seller,
      listing,
      movedAt: at,
      reservedAt: at,
      unseen: [],
      paidCents: 0,
    });
  },

  async pay(world, a, b) {
    const { model } = world;
    const order = pickOrder(world, a, "reserved");
    if (!order) return;
    const callbacks = pick([1, 1, 0, 2], a);
    const isSeenAtOnce = callbacks > 0 && !model.faults.down;
    // A refund's own callback could reveal this Pix at a moment that the model can't know.
    if (!isSeenAtOnce && order.status === "reserved" && order.paidCents > 0) return;
    const amountCents = order.totalCents + (b % 7 === 6 ? -1 : 0);
    if ((await api.pay(order, { amountCents, callbacks, force: b % 2 === 1 })).status !== 200)
      return;
    order.paidCents += amountCents;
    order.unseen.push({ amountCents, inTime: model.seconds < order.reservedAt + 15 * MINUTE });
    if (isSeenAtOnce) model.look(order);
  },

  async move(world, a, b) {
    const order = pickOrder(world, a, "paid", "delivered");
    if (!order) return;
    const likely = {
      paid: ["seller deliver", "seller deliver", "seller cancel"],
      delivered: ["buyer confirm", "buyer report"],
    };
    const any = [
      "buyer cancel",
      "buyer confirm",
      "seller confirm",
      "seller deliver",
      "buyer report",
    ];
    const [party, action] = pick((b % 4 > 0 && likely[order.status]) || any, b).split(" ");
    const reply = await order[party].post(`/orders/${order.id}/${action}`, { reason: "Why" });
    expect(outcome(reply)).toBe(world.model.move(order, party, action));
  },

  async edit({ model }, a, b) {
    const listing = pick(model.listings, a);
    if (model.deleted.has(listing.seller)) return;
    const edit = {
      quantityTotal: 1 + (b % 10),
      unitPriceCents: 10_00 + b * 37,
      status: a % 4 === 3 ? "paused" : "active",
    };
    const fits = edit.quantityTotal >= model.taken(listing);
    expect(outcome(await listing.seller.patch(`/listings/${listing.id}`, edit))).toBe(
      fits ? 200 : "invalid_fields",
    );
    if (fits) Object.assign(listing, edit, { closed: edit.status === "paused" });
  },

  // No sum of these ends within a minute short of a deadline, so the real time spent never matters.
  wait: (world, a) =>
    advance(world, pick([0, 7 * MINUTE, 7 * MINUTE, 16 * MINUTE, 7 * HOUR, 73 * HOUR], a)),
  waitPastRefunds: (world) => advance(world, 91 * DAY),

  async fault({ model, users }, a) {
    const refuseKeys = users.flatMap(({ pixKey }) => pixKey ?? []);
    model.faults = pick(
      [{}, {}, { down: true }, { loseReplies: true }, { lowBalance: true }, { refuseKeys }],
      a,
    );
    await api.faults(model.faults);
  },

  async saveKey(world, a) {
    const user = pick(live(world), a);
    if (user) user.keys.push((await api.saveKey(user)).pixKey);
  },

  async resolve(world, a, b) {
    const order = pickOrder(world, a, "disputed");
    if (!["paid", "disputed"].includes(order?.status)) return;
    Object.assign(order, { status: pick(["completed", "refunded"], b), lastMove: null });
    await ok(api.operator.post(`/orders/${order.id}/resolve`, { outcome: order.status }));
  },

  async closeEvent({ model, event }, a) {
    const how = pick(["cancel", "end"], a);
    await ok(api.operator.post(`/events/${event.id}/${how}`));
    model.closeEvent(how);
  },

  async deleteAccount(world, a) {
    const user = pick(live(world), a);
    if (!user) return;
    user.claimReference = (await ok(user.get("/me/deletion"))).claimReference;
    const result = outcome(await user.delete("/me"));
    if (world.model.hasFundedOrder(user)) expect(result).toMatch(/^(order_|payout_pending)/);
    else expect([204, "payout_pending"]).toContain(result);
    if (result === 204) world.model.deleteAccount(user);
  },
};

const WEIGHTS = {
  reserve: 20,
  pay: 24,
  move: 24,
  edit: 4,
  wait: 9,
  waitPastRefunds: 1,
  fault: 6,
  saveKey: 3,
  resolve: 4,
  closeEvent: 1,
  deleteAccount: 1,
};
const names = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name));
const choice = fc.noBias(fc.nat(419));
const history = fc.array(fc.tuple(fc.noBias(fc.constantFrom(...names)), choice, choice), {
  maxLength: 60,
  size: "max",
});

async function expectModelToHold({ model, event }) {
  const orders = await api.sql("select id, status from orders where event_id = $1", [event.id]);
  const byId = (items, valueOf) =>
    Object.fromEntries(items.map((item) => [item.id, valueOf(item)]));
  expect(byId(orders, ({ status }) => status)).toEqual(byId(model.orders, ({ status }) => status));
  const stock = await api.sql(
    "select id, quantity_reserved + quantity_sold as taken from listings where event_id = $1",
    [event.id],
  );
  expect(byId(stock, ({ taken }) => taken)).toEqual(
    byId(model.listings, (listing) => model.taken(listing)),
  );
}

/** With a working bank, keys saved and disputes decided, every user must end with their due. */
async function settleUp(world) {
  const { model, users } = world;
  await STEPS.fault(world, 0);
  await advance(world, 125 * DAY);
  for (const user of live(world)) user.keys.push((await api.saveKey(user)).pixKey);
  for (const order of model.orders) {
    if (order.status !== "disputed" && (await api.order(order)).payoutWaitsFor !== "operator")
      continue;
    order.status = "completed";
    await ok(api.operator.post(`/orders/${order.id}/resolve`, { outcome: "completed" }));
  }
  for (const wait of [HOUR, 7 * HOUR]) await advance(world, wait);

  const statement = await api.statement();
  const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);
  for (const user of users) {
    const purchases = model.orders.filter(({ buyer }) => buyer === user);
    const sales = model.orders.filter(
      ({ seller, status }) => seller === user && status === "completed",
    );
    const due =
      sum(
        purchases,
        (order) => order.paidCents - (order.status === "completed" ? order.totalCents : 0),
      ) + sum(sales, (order) => order.qty * order.unitPriceCents);
    const isTheirs = ({ kind, txid, pixKey }) =>
      kind === "payout"
        ? user.keys.includes(pixKey)
        : kind === "refund" && purchases.some(({ paymentRef }) => paymentRef === txid);
    const unclaimed = model.deleted.has(user)
      ? (await api.all(api.operator, "/attention")).filter(
          ({ claimReference }) => claimReference === user.claimReference,
        )
      : [];
    expect(
      sum([...statement.filter(isTheirs), ...unclaimed], ({ amountCents }) => amountCents),
    ).toBe(due);
  }
}

test(
  "in random histories the stock adds up, and the bank's statement equals our books",
  { timeout: RUNS * 20_000 },
  async () => {
    const reached = new Set();
    const property = fc.asyncProperty(fc.constantFrom(120, 2), history, async (days, steps) => {
      await api.faults();
      const model = new Model(days);
      const event = await api.addEvent({ days });
      const users = await times(3, async () => ({ ...(await api.signUp()), keys: [] }));
      const world = { model, event, users };
      await STEPS.saveKey(world, 0);
      for (const seller of users.slice(0, 2)) {
        model.listings.push({
          ...(await api.list(seller, event, { quantityTotal: 10, unitPriceCents: 123_45 })),
          seller,
        });
      }

      for (const [name, a, b] of steps) {
        await STEPS[name](world, a, b);
        await expectModelToHold(world);
        for (const { status } of model.orders) reached.add(status);
      }
      await settleUp(world);
      await expectModelToHold(world);
      await api.expectBooksToBalance();
    });
    await fc.assert(property, {
      seed: Number(process.env.SEED ?? 1),
      numRuns: RUNS,
      endOnFailure: true,
    });
    expect(reached.size).toBe(7);
  },
);
