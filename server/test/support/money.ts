import { afterEach } from "vitest";
import { DAY_SECONDS, ok } from "./client";

/** Our own tables. The sandbox's bank and clock are in another schema, so a restore spares them. */
const TABLES = `
  select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
  from information_schema.columns
  where table_schema = 'public' and is_generated = 'NEVER' group by table_name`;

/** Helpers for refunds and payouts, on a client of `createClient` that also has `sql`. */
export function moneyOf(api) {
  const money = {
    /** What moved outside the sandbox bank, and so is on our books but not on its statement. */
    outside: { byHandCents: 0, repaidCents: 0 },

    transfer: async (order, kind) =>
      (await api.file(order)).transfers.findLast((transfer) => transfer.kind === kind),
    payout: (order) => money.transfer(order, "payout"),
    refund: (order) => money.transfer(order, "refund"),
    act: async (order, kind, action, body?) =>
      api.operator.post(`/transfers/${(await money.transfer(order, kind)).id}/${action}`, body),
    resolve: (order, outcome) => ok(api.operator.post(`/orders/${order.id}/resolve`, { outcome })),
    totals: async () => (await ok(api.operator.get("/audit"))).totals,

    /** A new order, confirmed while the bank has these faults, and its payout's first try. */
    async completeUnder(faultsFor = () => ({}), given?) {
      const market = given ?? (await api.market());
      const order = await api.orderIn("delivered", market);
      await api.faults(faultsFor(market.seller));
      await ok(market.buyer.post(`/orders/${order.id}/confirm`));
      await api.advance(0);
      return { ...market, order };
    },

    async forceReturn(order, how = {}) {
      const [{ endToEndId }] = (await api.file(order)).payments;
      await ok(api.sandbox.post("/bank/force-return", { endToEndId, ...how }));
    },

    async returnPayout(order, how = {}) {
      const endToEndId = (await money.payout(order)).providerRef;
      await ok(api.sandbox.post("/bank/return-payout", { endToEndId, ...how }));
      await api.advance(0);
    },

    /** Copies our tables. The function that it returns puts the copy back, as a restore would. */
    async dump() {
      const tables = await api.sql(TABLES);
      const copies = tables.map(
        ({ name }) => `select '${name}' as name, to_jsonb(t) as row from ${name} t`,
      );
      await api.sql("drop table if exists sandbox.dump");
      await api.sql(`create table sandbox.dump as ${copies.join(" union all ")}`);
      const refills = tables.map(
        ({ name, columns }) => `delete from ${name};
          insert into ${name} (${columns}) overriding system value select ${columns} from (
            select r.* from sandbox.dump d, jsonb_populate_record(null::${name}, d.row) r
            where d.name = '${name}') copied;`,
      );
      // The role keeps triggers and foreign keys from firing, as in pg_restore.
      return () =>
        api.sql(
          `do $$ begin set local session_replication_role = replica; ${refills.join("")} end $$`,
        );
    },

    /** After each test the bank recovers, a day passes, and the books must equal its statement. */
    balanceAfterEach: () =>
      afterEach(async () => {
        await api.faults();
        await api.advance(DAY_SECONDS);
        await api.expectBooksToBalance(money.outside);
      }),
  };
  return money;
}
