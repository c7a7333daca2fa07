import { ROLES, storyFaults } from "@repasse/domain";
import { expect } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok } from "../support/client";
import { expectMailOfEveryNotice, expectNoticesOfEveryMove } from "../support/mail";
import { buyersDue, isOverdue, isPossibleTimeline, takesClaims } from "./history-model";
import { advance, liveUsers } from "./history-moves";

export const EARLY_LIMIT_CENTS = 300_00;

const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

async function expectTrueStories(world, now) {
  const lists = liveUsers(world).flatMap((user) => ROLES.map((role) => ({ user, role })));
  await Promise.all(
    lists.map(async ({ user, role }) => {
      for (const order of await world.api.all(user, `/orders?role=${role}`))
        expect(storyFaults(order, role, now), `${role}: ${JSON.stringify(order)}`).toEqual([]);
    }),
  );
}

function expectEarlyLimitKept({ users, files }, now) {
  for (const seller of users.filter(({ mayPassLimit }) => !mayPassLimit)) {
    const early = files.filter(
      ({ order }) =>
        order.sellerId === seller.id && (takesClaims(order, now) || order.status === "disputed"),
    );
    const payouts = early.flatMap(({ transfers }) =>
      transfers.filter(({ kind }) => kind === "payout"),
    );
    expect(sum(payouts, ({ sentCents }) => sentCents)).toBeLessThanOrEqual(EARLY_LIMIT_CENTS);
  }
}

/** What must hold after every step, whatever the bank is doing. */
export async function expectSoundState(world) {
  const { api, money } = world;
  const now = await api.now();
  for (const order of world.orders) {
    expect(isPossibleTimeline(order.timeline), JSON.stringify(order.timeline)).toBe(true);
    expect(isOverdue(order, now.getTime()), JSON.stringify(order)).toBe(false);
  }
  expectEarlyLimitKept(world, now.getTime());
  await expectTrueStories(world, now);
  await expectNoticesOfEveryMove(api.sql, now);
  if (!world.mayLag) return api.expectBooksToBalance(money.outside);
  const { problems } = await ok(api.operator.get("/audit"));
  expect(problems.filter(({ check }) => check !== "bank")).toEqual([]);
}

/** One round of what an operator with a working bank does about whatever still waits. */
async function clearTheList(world) {
  const { api } = world;
  await world.refresh();
  for (const user of liveUsers(world)) user.keys.push((await api.saveKey(user)).pixKey);
  for (const { order, transfers } of world.files) {
    const post = (path, body?) => api.operator.post(`/orders/${order.id}/${path}`, body);
    if (order.status === "disputed" || order.payoutWaitsFor === "operator")
      await post("resolve", { outcome: "completed" });
    if (order.transfers.some(({ debtCents }) => debtCents > 0))
      await post("debt/settle", { outcome: "written_off" });
    for (const { id, actions, reason } of transfers) {
      const wanted = [reason === "order_refunded" && "withdraw", "hand-back", "release", "retry"];
      const action = wanted.find((candidate) => actions.includes(candidate));
      if (action) await api.operator.post(`/transfers/${id}/${action}`);
    }
  }
  await advance(world, 2 * HOUR_SECONDS);
}

const isUnsent = ({ status }) => status === "pending" || status === "failed";

async function bringToRest(world) {
  const { api } = world;
  await api.faults();
  await ok(api.operator.post("/transfers/resume"));
  for (const { id } of liveUsers(world))
    await ok(api.operator.post(`/users/${id}/unsuspend`, { note: "The history has ended" }));
  await advance(world, 20 * MINUTE_SECONDS);
  if (!world.wasRestored)
    for (const user of liveUsers(world)) await expectMailOfEveryNotice(api, user);
  for (const wait of [8 * DAY_SECONDS, 140 * DAY_SECONDS]) await advance(world, wait);
  for (let round = 0; round < 3; round++) await clearTheList(world);
  await world.refresh();
}

/** With a working bank, keys saved and disputes decided, every user must end with their due. */
export async function expectEveryoneToGetTheirDue(world) {
  await bringToRest(world);
  const statement = await world.api.statement();
  for (const user of world.users) {
    const purchases = world.files.filter(({ order }) => order.buyerId === user.id);
    const sales = world.files.filter(({ order }) => order.sellerId === user.id);
    const sellersDue = ({ order, transfers }) => {
      if (order.status === "completed") return order.totalCents - order.feeCents;
      const lostCents = sum(transfers, ({ kind, sentCents }) =>
        kind === "payout" ? sentCents : 0,
      );
      return world.about(order).mayLose ? lostCents : 0;
    };
    const due =
      sum(purchases, ({ order }) => buyersDue(order, world.about(order).paidCents)) +
      sum(sales, sellersDue);

    const fromBank = sum(statement, ({ kind, txid, pixKey, amountCents }) => {
      if (user.keys.includes(pixKey)) return kind === "payout" ? amountCents : -amountCents;
      const isTheirs = purchases.some(({ order }) => order.id.replaceAll("-", "") === txid);
      return kind === "refund" && isTheirs ? amountCents : 0;
    });
    const byHand = sum(sales, ({ order }) => world.about(order).byHandCents);
    const unclaimed = world.files
      .flatMap(({ transfers }) => transfers)
      .filter(
        (transfer) => user.isDeleted && transfer.recipientId === user.id && isUnsent(transfer),
      );
    const got =
      fromBank + byHand + sum(unclaimed, ({ amountCents, sentCents }) => amountCents - sentCents);
    expect(got, JSON.stringify([...purchases, ...sales])).toBe(due);
  }
  world.mayLag = false;
  await expectSoundState(world);
}
