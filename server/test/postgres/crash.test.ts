import { setTimeout } from "node:timers/promises";
import { expect, test } from "vitest";
import { HOUR, MINUTE, ok, times } from "../support/client";
import { startDemo, useTwoServers } from "../support/process";
import { rounds } from "../support/rounds";

const api = useTwoServers();
const KILLS = rounds(5, 30);
const SALES_PER_FAN = 15;

test(
  `${KILLS} kills amid purchases, refunds and payouts lose nothing and repeat nothing`,
  { timeout: KILLS * 60_000 },
  async () => {
    const event = await api.addEvent();
    const fans = await times(6, async () => ({
      buyer: await api.signUp(),
      seller: await api.signUpSeller(),
    }));
    const acknowledged = [];
    // Every listing has its own price, so that the bank's statement says which payout is which.
    let unitPriceCents = 100_00;

    async function sell({ buyer, seller }) {
      const listing = await api.list(seller, event, { unitPriceCents: ++unitPriceCents });
      const record = { seller, listing, statuses: [] };
      acknowledged.push(record);
      const acknowledge = async (call) =>
        record.statuses.push((record.order = await ok(call)).status);

      await acknowledge(api.tryReserving(buyer, listing, { qty: 1 }));
      const path = `/orders/${record.order.id}`;
      await ok(api.openPage(record.order));
      await ok(api.pay(await ok(buyer.get(path))));
      if (listing.unitPriceCents % 2) return acknowledge(seller.post(`${path}/cancel`));
      await acknowledge(seller.post(`${path}/deliver`));
      await acknowledge(buyer.post(`${path}/confirm`));
    }

    const openAttempts = async () =>
      (await api.sql("select from transfer_attempts where state = 'open'")).length;
    let cutShort = 0;

    for (let kill = 0; kill < KILLS; kill++) {
      await api.faults({ delayMs: 20 });
      // A fan stops at the first call that the kill breaks.
      const traffic = Promise.allSettled(
        fans.map(async (fan) => {
          for (let sale = 0; sale < SALES_PER_FAN; sale++) await sell(fan);
        }),
      );
      await expect.poll(openAttempts, { timeout: 30_000, interval: 5 }).toBeGreaterThan(0);
      await setTimeout((kill * 17) % 60);

      const { servers, database } = api.cluster;
      const victims = kill % 3 === 0 ? [0, 1] : [kill % 2];
      await Promise.all(victims.map((index) => servers[index].stop("SIGKILL")));
      await traffic;
      cutShort += await openAttempts();
      await Promise.all(
        victims.map(async (index) => (servers[index] = await startDemo(database.url))),
      );
      await api.faults();
      await api.advance(15 * MINUTE);
    }
    await api.advance(HOUR);
    expect(cutShort).toBeGreaterThan(0);

    const statement = await api.statement();
    const count = (kind, matches) =>
      statement.filter((item) => item.kind === kind && matches(item)).length;
    const listed = new Set((await api.sql("select id from listings")).map(({ id }) => id));
    for (const { listing, order: last, statuses } of acknowledged) {
      expect(listed).toContain(listing.id);
      if (!last) continue;
      const order = await api.order(last);
      expect(order.timeline.map(({ status }) => status)).toEqual(expect.arrayContaining(statuses));
      const payments = count("payment", ({ txid }) => txid === order.paymentRef);
      expect({
        refunds: count("refund", ({ txid }) => txid === order.paymentRef),
        payouts: count("payout", ({ amountCents }) => amountCents === listing.unitPriceCents),
      }).toEqual({
        refunds: ["cancelled", "refunded"].includes(order.status) ? payments : 0,
        payouts: order.status === "completed" ? 1 : 0,
      });
    }
    const totals = await api.expectBooksToBalance();
    expect(Math.min(totals.refundedCents, totals.paidOutCents)).toBeGreaterThan(0);
  },
);
