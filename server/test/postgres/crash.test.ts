import { setTimeout } from "node:timers/promises";
import { expect, test } from "vitest";
import { HOUR_SECONDS, MINUTE_SECONDS, ok, times } from "../support/client";
import { expectMailOfEveryNotice, expectNoticesOfEveryMove } from "../support/mail";
import { startDemo, useTwoServers } from "../support/process";
import { rounds } from "../support/rounds";

const EARLY_LIMIT_CENTS = 2000_00;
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
    let unitPriceCents = 400_00;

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
      const ending = listing.unitPriceCents % 6;
      if (ending < 2) return acknowledge(seller.post(`${path}/cancel`));
      await acknowledge(seller.post(`${path}/deliver`));
      await acknowledge(buyer.post(`${path}/confirm`));
      if (ending < 4) return;
      // The claim and the ruling race the payout.
      await acknowledge(buyer.post(`${path}/claim`, { reason: "Refused at the gate" }));
      const outcome = ending === 4 ? "completed" : "refunded";
      await acknowledge(api.operator.post(`${path}/resolve`, { outcome }));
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
      await api.advance(15 * MINUTE_SECONDS);
    }
    await api.advance(2 * HOUR_SECONDS);
    expect(cutShort).toBeGreaterThan(0);
    for (const { seller } of fans) {
      const paid = (await api.statement()).filter(({ pixKey }) => pixKey === seller.pixKey);
      const paidCents = paid.reduce((sum, { amountCents }) => sum + amountCents, 0);
      expect(paidCents).toBeLessThanOrEqual(EARLY_LIMIT_CENTS);
    }

    const statement = await api.statement();
    const count = (kind, matches) =>
      statement.filter((item) => item.kind === kind && matches(item)).length;
    const listed = new Set((await api.sql("select id from listings")).map(({ id }) => id));
    for (const { listing, order: last, statuses } of acknowledged) {
      expect(listed).toContain(listing.id);
      if (!last) continue;
      const { order, transfers } = await api.file(last);
      const payout = transfers.find(({ kind }) => kind === "payout");
      const isHeld = payout?.holdReasons.length > 0;
      expect(order.timeline.map(({ status }) => status)).toEqual(expect.arrayContaining(statuses));
      const payments = count("payment", ({ txid }) => txid === order.paymentRef);
      expect({
        refunds: count("refund", ({ txid }) => txid === order.paymentRef),
        payouts: count("payout", ({ amountCents }) => amountCents === listing.unitPriceCents),
      }).toEqual({
        refunds: ["cancelled", "refunded"].includes(order.status) ? payments : 0,
        payouts: (order.status === "completed" ? !isHeld : payout?.status === "paid") ? 1 : 0,
      });
    }
    await expectNoticesOfEveryMove(api.sql, await api.now());
    for (const user of Object.values(fans[0])) await expectMailOfEveryNotice(api, user);
    const totals = await api.expectBooksToBalance();
    expect(Math.min(totals.refundedCents, totals.paidOutCents)).toBeGreaterThan(0);
  },
);
