import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { FIRST_RELEASE } from "../../scripts/migrations.js";
import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS, ok, PASSWORD } from "./support/client";
import { upgradeFrom } from "./support/released";
import { useServer } from "./support/server";

// Release 0.1.0 wrote these rows, and gave these replies just before it stopped.
const fixture = (name) =>
  readFileSync(new URL(`fixtures/release-0.1.0/${name}`, import.meta.url), "utf8");
const shown = JSON.parse(fixture("shown.json"));

const api = useServer({
  env: { PUBLIC_URL: "http://127.0.0.1:4000" },
  openDatabase: () =>
    upgradeFrom(
      FIRST_RELEASE,
      `set session_replication_role = replica; ${fixture("rows.sql")}
      set session_replication_role = default;
      update sandbox.clock_offset set milliseconds = ${Date.parse(shown.now) - Date.now()};
      update sandbox.bank_account set faults = '{"down": true}', webhook_url = null`,
    ),
});

const callerNamed = (name) => api[name] ?? api.as(shown.tokens[name]);
const order = (name) => ({ id: shown.orders[name] });
const act = (who, name, action, body?) =>
  ok(callerNamed(who).post(`/orders/${shown.orders[name]}/${action}`, body));

async function statesOfOrders() {
  const states = {};
  for (const name of Object.keys(shown.orders)) {
    const { status, payoutStatus, refundStatus } = await api.order(order(name));
    states[name] = `${status}, payout ${payoutStatus}, refund ${refundStatus}`;
  }
  return states;
}

test("every value that 0.1.0 showed is shown after the upgrade", async () => {
  for (const { as, path, body } of shown.replies) {
    expect(await ok(callerNamed(as).get(path)), `${as} ${path}`).toMatchObject(body);
  }
});

test("old shows are found the new way, and old passwords still work", async () => {
  expect((await ok(api.anyone.get("/events?q=acdc+arena"))).items).toMatchObject([{ id: "show" }]);
  await ok(api.anyone.post("/auth/login", { email: "buyer@example.com", password: PASSWORD }));
});

test("nobody is told about the past", async () => {
  await api.advance(0);
  for (const name of ["buyer", "seller", "keyless", "refused"]) {
    expect((await ok(callerNamed(name).get("/notices"))).items, name).toEqual([]);
    expect((await ok(api.sandbox.get(`/mail?to=${name}@example.com`))).items, name).toEqual([]);
  }
});

test("old orders keep their terms and run to their ends, and the books add up", async () => {
  const paid = await api.order(order("paid"));
  expect(paid.deliverBy).toBe(paid.show.startsAt);

  await api.faults();
  await api.advance(2 * MINUTE_SECONDS);
  await ok(api.pay(await api.order(order("reserved")), { callbacks: 0 }));
  await api.advance(10 * MINUTE_SECONDS);
  await act("seller", "paid", "deliver");
  await act("buyer", "paid", "confirm");
  await act("operator", "disputed", "resolve", { outcome: "completed" });
  for (const name of ["keyless", "refused"]) await api.saveKey(callerNamed(name));
  await api.advance(73 * HOUR_SECONDS);
  // These two pass the early limit, of which old orders are free.
  expect(await statesOfOrders()).toMatchObject({
    paid: "completed, payout paid, refund none",
    delivered: "completed, payout paid, refund none",
    held: "completed, payout pending, refund none",
  });

  await act("operator", "held", "resolve", { outcome: "refunded" });
  const [taken] = (await api.file(order("taken"))).transfers;
  await ok(api.operator.post(`/transfers/${taken.id}/hand-back`));
  await api.advance(31 * DAY_SECONDS);
  await api.advance(HOUR_SECONDS);
  const paidOut = "completed, payout paid, refund none";
  const refunded = "refunded, payout none, refund paid";
  const unpaid = "cancelled, payout none, refund none";
  const all = (state, names) => Object.fromEntries(names.split(" ").map((name) => [name, state]));
  expect(await statesOfOrders()).toEqual({
    ...all(paidOut, "paidOut paidOutOnCancelled ofLeaver payoutFailed needsKey taken paidByHand"),
    ...all(paidOut, "paid delivered disputed inFlight"),
    ...all(refunded, "refunded held voided refundedOnCancelled reserved"),
    ...all(refunded, "paidTwice partlyForcedBack forcedBack"),
    ...all(unpaid, "givenUp lapsed"),
  });
  const totals = await api.expectBooksToBalance({ byHandCents: 300_00 });
  expect(totals).toMatchObject({ heldCents: 0, lossCents: 0 });
});
