import { DAY_SECONDS, ok } from "../support/client";
import { act, attempt, newOrder, NOTE, pick, pickOrder } from "./history-moves";
import { hidesRecords } from "./history-bank";

export const OPERATOR_STEPS = {
  async resolve(world, a, b) {
    const order = pickOrder(world, a, "disputed", ...(b % 3 === 0 ? ["completed"] : []));
    if (!order) return;
    const ruling = pick(["completed", "refunded"], b);
    world.about(order).mayLose ||= ruling === "refunded";
    await attempt(world.api.operator.post(`/orders/${order.id}/resolve`, { outcome: ruling }));
  },

  /** Does one of the things that the operator is offered for an unsent payout. */
  async workOnPayout(world, a, b) {
    const { money } = world;
    const order = pick(
      world.orders.filter(({ payoutStatus }) => ["pending", "failed"].includes(payoutStatus)),
      a,
    );
    const payout = order && (await money.payout(order));
    const action = payout && pick(payout.actions, b);
    if (!action || hidesRecords(world.faults) || world.faults.down) return;
    if (action === "release") world.about(order).seller.mayPassLimit = true;
    if (action !== "settle") return attempt(money.act(order, "payout", action));
    if (payout.mayHaveGone || payout.holdReasons.length > 0 || world.wasRestored) return;
    await ok(
      money.act(order, "payout", action, {
        endToEndId: `E${payout.id.replaceAll("-", "").slice(1)}`,
      }),
    );
    world.about(order).byHandCents += payout.amountCents - payout.sentCents;
    money.outside.byHandCents += payout.amountCents - payout.sentCents;
  },

  async workOnDebt(world, a, b) {
    const order = pick(
      world.orders.filter((order) => world.about(order).mayLose),
      a,
    );
    if (!order) return;
    const path = `/orders/${order.id}/debt`;
    const owed = order.transfers.find(({ debtCents }) => debtCents > 0);
    if (!owed) return attempt(world.api.operator.post(path, NOTE));
    await ok(
      world.api.operator.post(`${path}/settle`, { outcome: pick(["repaid", "written_off"], b) }),
    );
    if (b % 2 === 0) world.money.outside.repaidCents += owed.debtCents;
  },

  async moderate({ api, users }, a, b) {
    const user = pick(users, a);
    const verb = pick(["suspend", "unsuspend", "unsuspend", "trust", "distrust"], b);
    user.mayPassLimit ||= verb === "trust";
    await attempt(api.operator.post(`/users/${user.id}/${verb}`, NOTE));
  },

  /** Suspends a seller who has a hold and a paid order, whose buyer then cancels. */
  async suspend(world, a, b) {
    const order = await newOrder(world, a, b, "paid");
    if (!order) return;
    await newOrder(world, a, b, "reserved");
    await ok(world.api.operator.post(`/users/${order.sellerId}/suspend`, NOTE));
    await act(world, order, "buyer cancel");
    if (a % 3 > 0) await ok(world.api.operator.post(`/users/${order.sellerId}/unsuspend`, NOTE));
  },

  async removeListing(world, a, b) {
    const order = await newOrder(world, a, b, "reserved");
    if (order) await ok(world.api.operator.post(`/listings/${order.listingId}/remove`, NOTE));
  },

  pause: ({ api }, a) =>
    ok(api.operator.post(`/transfers/${pick(["pause", "resume", "resume"], a)}`)),

  async postpone(world, a, b) {
    const { api, event } = world;
    const order = await newOrder(world, a, b, "paid");
    if (!order) return;
    const date = event.dates.find(({ id }) => id === order.dateId);
    date.startsAt = new Date(Date.parse(date.startsAt) + 2 * DAY_SECONDS * 1000).toISOString();
    await ok(api.operator.put("/catalogue", { events: [event] }));
    if (a % 2 === 0) await act(world, order, "buyer cancel");
  },

  async closeShow(world, a, b) {
    const { api, event } = world;
    for (const status of ["reserved", "completed"]) await newOrder(world, a, b, status);
    if (b % 2 === 0) await api.advance(0);
    const how = pick(
      ["cancel", "dates/main/cancel", "dates/second/cancel", "dates/second/cancel", "end"],
      a,
    );
    await ok(api.operator.post(`/events/${event.id}/${how}`));
    if (a % 2 === 1) return;
    for (const facts of world.facts.values()) facts.mayLose = true;
    await ok(api.operator.post(`/events/${event.id}/refund-paid-out`));
  },
};
