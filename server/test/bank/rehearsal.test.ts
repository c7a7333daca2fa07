import { expect, onTestFinished, test, vi } from "vitest";
import { checkBank } from "../../src/cli/check-bank";
import { orderIdOf } from "../../src/payments/txid";
import { bank, sandbox } from "./support/shared-sandbox";

/** Runs the command as an operator would, who pays the code that it prints. */
async function rehearse(options, changes = {}) {
  await bank.registerWebhook(`${sandbox.origin}/hook/secret`);
  const lines = [];
  const log = vi.spyOn(console, "log").mockImplementation((line) => {
    lines.push(line);
    const txid = /\/qr\/(rehearsal[\da-f]{22})/.exec(line)?.[1];
    if (txid) void sandbox.pay(txid);
  });
  onTestFinished(() => log.mockRestore());
  const env = {
    PIX_BASE_URL: `${sandbox.origin}/sandbox/bank/v2`,
    PIX_TOKEN_URL: `${sandbox.origin}/sandbox/bank/oauth/token`,
    PIX_CLIENT_ID: "sandbox",
    PIX_CLIENT_SECRET: "sandbox",
    PIX_TOKEN_FORMAT: "json",
    PIX_KEY: "repasse@sandbox.invalid",
    PIX_PAYOUTS: "api",
    PIX_PAYOUT_SEND_PATH: "/sandbox/bank/v2/gn/pix",
    PIX_PAYOUT_LOOKUP_PATH: "/sandbox/bank/v2/gn/pix/enviados/id-envio",
    ...changes,
  };
  const passed = await checkBank(env, options);
  const statement = await sandbox.statement();
  const moved = statement.map(({ kind, amountCents }) => `${kind} ${amountCents}`);
  return { passed, output: lines.join("\n"), statement, moved };
}

test("a rehearsal charges a few cents, refunds them and pays them out, outside any order", async () => {
  const { passed, moved, statement } = await rehearse({ rehearse: "ana@example.com" });
  expect([passed, moved]).toEqual([true, ["payment 5", "refund 5", "payout 5"]]);
  expect(statement[2].pixKey).toBe("ana@example.com");
  expect(orderIdOf(statement[0].txid)).toBeNull();
});

test("it says why a payout was not made", async () => {
  await sandbox.setFaults({ payoutLimitCents: 1_00 });
  const { passed, moved, output } = await rehearse({ rehearse: "ana@example.com", cents: "101" });
  expect([passed, moved]).toEqual([false, ["payment 101", "refund 101"]]);
  expect(output).toMatch(/FAIL +The payout was not made.* a limit on the account/);
});

test("with payouts by hand, it tries the charge and the refund", async () => {
  const { passed, moved } = await rehearse({ rehearse: "12345678909" }, { PIX_PAYOUTS: "manual" });
  expect([passed, moved]).toEqual([true, ["payment 5", "refund 5"]]);
});

test.each([
  [{ rehearse: "123.456.789-09" }, {}, "--rehearse must be a Pix key"],
  [{ rehearse: "ana@example.com", cents: "0,05" }, {}, "--cents must be a whole number"],
  [{ rehearse: "ana@example.com", cents: "30000" }, {}, "from 1 to 1000"],
  [{ rehearse: "ana@example.com" }, { PIX_SCOPES: "cobv.write" }, "lacks cobv.write"],
])("it moves nothing after a bad option or a failed check: %j", async (options, env, complaint) => {
  const { passed, moved, output } = await rehearse(options, env);
  expect([passed, moved]).toEqual([false, []]);
  expect(output).toContain(complaint);
});
