import { expect } from "vitest";
import {
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  ok,
  outcome,
  PASSWORD,
} from "../support/client";
import { isFunded } from "./history-model";
import {
  act,
  advance,
  attempt,
  callbacksFor,
  liveUsers,
  newOrder,
  pay,
  pick,
  pickOrder,
} from "./history-moves";

export const FAN_STEPS = {
  buy: (world, a, b) =>
    newOrder(
      world,
      a,
      b,
      pick(["reserved", "paid", "paid", "delivered", "completed", "completed"], a + b),
    ),

  async pay(world, a, b) {
    const order = pickOrder(world, a, "reserved");
    if (!order?.paymentRef) return;
    const amountCents = order.totalCents - (b % 7 === 6 ? 1 : 0);
    await pay(world, order, { amountCents, callbacks: callbacksFor(world, a), force: b % 2 === 1 });
  },

  async move(world, a, b) {
    const order = pickOrder(world, a, "reserved", "paid", "delivered", "completed");
    if (!order) return;
    const likely = {
      reserved: ["buyer cancel"],
      paid: ["seller deliver", "seller cancel", "buyer cancel", "buyer cancel"],
      delivered: ["buyer confirm", "buyer report"],
      completed: ["buyer claim"],
    };
    const any = ["buyer cancel", "buyer claim", "seller confirm", "seller deliver", "buyer report"];
    await act(world, order, pick((b % 5 > 0 && likely[order.status]) || any, b));
  },

  async write(world, a) {
    const order = pickOrder(world, a, "paid", "disputed");
    if (!order) return;
    const { buyer, seller } = world.about(order);
    const correction = { deliveryEmail: `other${a}@example.com`, currentPassword: PASSWORD };
    await attempt(
      order.status === "disputed"
        ? seller.post(`/orders/${order.id}/reply`, { text: "It was sent" })
        : buyer.patch(`/orders/${order.id}`, correction),
    );
  },

  async relist({ api, event, listings, users }, a, b) {
    const seller = pick(users.slice(0, 2), a);
    const reply = await api.tryListing(seller, event, {
      dateId: pick(["main", "second"], b),
      quantityTotal: 10,
      unitPriceCents: 100_00 + b * 7,
      delivery: pick(["within_24h", "within_24h", "before_show"], a),
    });
    await attempt(reply);
    if (reply.status === 201) listings.push({ ...reply.body, seller });
  },

  wait: (world, a) =>
    advance(
      world,
      pick(
        [
          7 * MINUTE_SECONDS,
          18 * MINUTE_SECONDS,
          2 * HOUR_SECONDS,
          25 * HOUR_SECONDS,
          73 * HOUR_SECONDS,
        ],
        a,
      ),
    ),

  /** Only once, so that no notice expires before its mail is checked. */
  async waitPastRefunds(world) {
    await advance(world, world.isFarOff && !world.hasWaitedLong ? 91 * DAY_SECONDS : DAY_SECONDS);
    world.hasWaitedLong = true;
  },

  async saveKey(world, a) {
    const user = pick(liveUsers(world), a);
    if (user) user.keys.push((await world.api.saveKey(user)).pixKey);
  },

  /** The seller lets the promised time pass, and the buyer gives up. */
  async giveUp(world, a, b) {
    const order = await newOrder(world, a, b, "paid");
    await advance(world, 25 * HOUR_SECONDS);
    if (order) await act(world, order, "buyer cancel");
  },

  async holdAndLeave(world, a, b) {
    const user = { ...(await world.api.signUp()), keys: [], isDeleted: true };
    world.users.push(user);
    await newOrder(world, a, b, "reserved", user);
    await ok(user.delete("/me"));
  },

  async deleteAccount(world, a) {
    const user = pick(liveUsers(world), a);
    if (!user) return;
    const own = world.orders.filter(({ buyerId, sellerId }) =>
      [buyerId, sellerId].includes(user.id),
    );
    const isBlocked = own.some(
      (order) =>
        isFunded(order) || (order.sellerId === user.id && order.payoutStatus === "pending"),
    );
    user.isDeleted = outcome(await user.delete("/me")) === 204;
    if (!world.mayLag) expect(user.isDeleted).toBe(!isBlocked);
  },
};
