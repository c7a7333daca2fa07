import { expect } from "vitest";
import { DAY_SECONDS, ok } from "../support/client";
import { statusAfter } from "./history-model";

export const pick = (items, index) => items[index % items.length];
export const liveUsers = ({ users }) => users.filter((user) => !user.isDeleted);
export const NOTE = { note: "For the record" };

/** Mostly an order for which the step makes sense; sometimes any. */
export function pickOrder({ orders }, index, ...statuses) {
  const fitting = orders.filter(({ status }) => statuses.includes(status));
  return pick(fitting.length > 0 && index % 7 > 0 ? fitting : orders, index);
}

/** A refusal is an answer too, but a fault is not. */
export const attempt = async (call) => expect((await call).status).toBeLessThan(500);

/** The bank's news may no longer reach us at once, so the books may lag behind its statement. */
export function callbacksFor(world, choice) {
  world.mayLag ||= choice % 4 === 0;
  return pick([0, 1, 1, 2], choice);
}

export async function pay(world, order, how) {
  const amountCents = how.amountCents ?? order.totalCents;
  if ((await world.api.pay(order, how)).status === 200) world.about(order).paidCents += amountCents;
}

export async function act(world, { id }, move) {
  const { api } = world;
  const [order, now] = [await api.order({ id }), await api.now()];
  const [party, action] = move.split(" ");
  const user = world.about(order)[party];
  await attempt(user.post(`/orders/${id}/${action}`, { reason: "Why" }));
  // Giving up a hold asks the bank, which may have news of its own.
  if (order.status === "reserved" || world.mayLag) return;
  const expected = user.isDeleted ? order.status : statusAfter(order, move, now.getTime());
  expect(`${move}: ${(await api.order(order)).status}`).toBe(`${move}: ${expected}`);
}

export async function advance(world, seconds) {
  await world.api.advance(seconds);
  // Keeps the sessions from expiring.
  if (seconds > DAY_SECONDS) for (const user of liveUsers(world)) await ok(user.get("/me"));
}

const USUAL_WAY = ["reserved", "paid", "delivered", "completed"];

/** A new order on one of the latest listings, taken toward `status`. Undefined if it is refused. */
export async function newOrder(world, a, b, status, givenBuyer?) {
  const { api } = world;
  const listing = pick(world.listings.slice(-3), b);
  const buyer =
    givenBuyer ??
    pick(
      liveUsers(world).filter((user) => user !== listing.seller),
      a,
    );
  const reply = buyer && (await api.tryReserving(buyer, listing, { qty: 1 + (a % 2) }));
  if (reply?.status !== 201) return void (reply && (await attempt(reply)));
  await api.openPage(reply.body);
  const order = await api.order(reply.body);
  world.facts.set(order.id, { buyer, seller: listing.seller, paidCents: 0, byHandCents: 0 });
  const moves = [
    () => pay(world, order, {}),
    () => act(world, order, "seller deliver"),
    () => act(world, order, "buyer confirm"),
  ];
  for (const move of moves.slice(0, USUAL_WAY.indexOf(status))) await move();
  return order;
}
