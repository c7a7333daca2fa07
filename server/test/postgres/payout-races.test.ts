import { afterEach, expect, test } from "vitest";
import { ok, times } from "../support/client";
import { moneyOf } from "../support/money";
import { race } from "../support/race";
import { rounds } from "../support/rounds";
import { useServers } from "../support/server";

const api = useServers({ env: { EARLY_PAYOUT_LIMIT_CENTS: "30000" } });
const money = moneyOf(api);
const ROUNDS = rounds(6, 60);

afterEach(async () => {
  await api.expectBooksToBalance();
  expect(api.loggedErrors()).toEqual([]);
});

/** Plays rounds until there have been enough, and each of the two outcomes has been seen. */
async function expectBothOutcomes(outcomes, play) {
  const seen = new Set();
  for (let round = 0; round < ROUNDS || (seen.size < 2 && round < 10 * ROUNDS); round++)
    seen.add(await play(round));
  expect([...seen].sort()).toEqual(outcomes);
}

test("of two payouts at the limit, exactly one goes", () =>
  expectBothOutcomes([0, 1], async (round) => {
    const market = await api.market({ quantityTotal: 4 });
    const orders = await times(2, () => api.orderIn("delivered", market));
    const confirms = orders.map(
      ({ id }) =>
        () =>
          ok(market.buyer.post(`/orders/${id}/confirm`)),
    );
    await race(round, ...confirms);
    await api.advance(0);
    const waits = await times(2, async (index) => (await api.order(orders[index])).payoutWaitsFor);
    expect(waits.toSorted()).toEqual([null, "show"]);
    expect(await api.movements(market.seller)).toEqual(["payout 30000"]);
    return waits.indexOf(null);
  }));

/** The sweep takes a while to reach the bank, so on odd rounds its rival waits for the attempt. */
async function racePayout(round, order, rival) {
  const attempts = `select from transfer_attempts a join transfers t on t.id = a.transfer_id
    where t.order_id = $1`;
  const countAttempts = async () => (await api.sql(attempts, [order.id])).length;
  await race(
    round,
    () => api.advance(0),
    async () => {
      if (round % 2) await expect.poll(countAttempts, { interval: 1, timeout: 30_000 }).toBe(1);
      await rival();
    },
  );
  await api.advance(0);
}

test("a refund either drops a payout, or makes it a debt", () =>
  expectBothOutcomes(["paid", "void"], async (round) => {
    const market = await api.market();
    const order = await api.orderIn("completed", market);
    await racePayout(round, order, () => money.resolve(order, "refunded"));
    const { status } = await money.payout(order);
    expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
    expect([await api.attentionKinds(order), await api.movements(market.seller)]).toEqual(
      status === "paid" ? [["debt"], ["payout 30000"]] : [[], []],
    );
    return status;
  }));
