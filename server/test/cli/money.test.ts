import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { operatorCommand } from "../../src/cli/operator";
import { HOUR_SECONDS, OPERATOR_TOKEN } from "../support/client";
import { moneyOf } from "../support/money";
import { useServer } from "../support/server";

const api = useServer({ env: { EARLY_PAYOUT_LIMIT_CENTS: "0" } });
const money = moneyOf(api);

/** Runs a command in this process, and gives what it printed. */
async function operator(...args) {
  vi.stubEnv("OPERATOR_TOKEN", OPERATOR_TOKEN);
  const log = vi.spyOn(console, "log").mockImplementation(() => {});
  try {
    await operatorCommand().parseAsync(["--url", api.origin(), ...args], { from: "user" });
    await api.advance(0);
    return log.mock.calls.join("\n");
  } finally {
    log.mockRestore();
  }
}

test("with a limit of 0 a payout waits, and is released, lost, charged and written off", async () => {
  const { order, seller } = await money.completeUnder();
  expect((await api.order(order)).payoutWaitsFor).toBe("show");
  expect(await operator("pause")).toContain("Transfers are paused since");
  expect(await operator("release", order.id, "--note", "Known seller")).toContain("is released");
  expect(await api.movements(seller)).toEqual([]);
  expect(await operator("resume")).toBe("Transfers are running.");
  expect(await api.movements(seller)).toEqual(["payout 30000"]);

  await money.forceReturn(order);
  expect(await operator("audit")).toMatch(/Still held +R\$0\.00\n +Losses +R\$300\.00/);
  expect(await operator("charge", order.id)).toContain("The seller owes the loss");
  expect(await operator("settle-debt", order.id, "written_off")).toContain("written off");
  expect((await api.file(order)).actions).toMatchObject([
    { action: "release_payout", note: "Known seller" },
    { action: "charge_seller" },
    { action: "write_off_debt" },
  ]);
});

test("taking a stuck payout says to read the statement first", async () => {
  const { order } = await money.completeUnder(({ pixKey }) => ({ crashKeys: [pixKey] }));
  const { id } = await money.payout(order);
  await operator("release-transfer", id);
  expect(await operator("retry", id)).toMatch(/Trouble +bank unavailable/);
  await api.advance(2 * HOUR_SECONDS);
  expect(await operator("take", id)).toContain("The bank may have sent it");
  await expect(operator("withdraw", id)).rejects.toThrow("A refund can be withdrawn only");
});

test("an order with no payout has nothing to release", async () => {
  const order = await api.orderIn("paid", await api.market());
  await expect(operator("release", order.id)).rejects.toThrow("Nothing here waits for the show");
});

test("the books are shown, or written for a spreadsheet", async () => {
  const folder = mkdtempSync(join(tmpdir(), "repasse-books-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, "books.csv");
  expect(await operator("books", "--from", "2020-01-01")).toMatch(/Received +R\$990\.00/);
  await operator("books", "--from", "2020-01-01", "--csv", file, "--language", "en");
  expect(readFileSync(file, "utf8")).toMatch(/^\ufeffTime \(Brasília\);Movement;.*;Payment;/s);
  await expect(operator("books", "--to", "31/01/2027")).rejects.toThrow("YYYY-MM-DD");
});

test("every command about an order takes the id that the back office shows", async () => {
  const { order } = await money.completeUnder();
  const shown = order.id.slice(-8);
  expect(await operator("order", shown.toUpperCase())).toContain(`Order ${order.id}`);
  await operator("release", shown);
  await money.forceReturn(order);
  await operator("charge", shown);
  await operator("settle-debt", shown, "written_off");
  await operator("close", shown, "forced_return", "--note", "Fraud");
  await operator("resolve", shown, "refunded", "--yes");
  expect((await api.order(order)).status).toBe("refunded");
  expect(await api.attentionKinds(order)).toEqual([]);
  await expect(operator("order", "00000000")).rejects.toThrow('no order with the id "00000000"');
});

test("a short id that two orders share is refused, with both their ids", async () => {
  const order = await api.orderIn("paid", await api.market());
  const twin = `00000000${order.id.slice(8)}`;
  await api.sql(`insert into orders select twin.* from orders o, jsonb_populate_record(o,
    '{"id": "${twin}", "status": "cancelled", "payment_token": "twin", "idempotency_key": null}') twin
    where o.id = '${order.id}'`);
  await expect(operator("resolve", order.id.slice(-8), "refunded", "--yes")).rejects.toThrow(
    new RegExp(`Several orders[^]*${order.id}[^]*${twin}`),
  );
  expect((await api.order(order)).status).toBe("paid");
});

test("a ruling on an order whose whole Pix went back promises no refund", async () => {
  const { order } = await money.completeUnder();
  await operator("release", order.id);
  await money.forceReturn(order);
  expect(await operator("resolve", order.id, "refunded", "--yes")).toContain(
    "will record the bank's return as the buyer's refund, at a loss to you of R$300.00.",
  );
  expect(await api.movements(order)).toEqual(["payment 33000", "refund 33000"]);
});
