import { randomUUID } from "node:crypto";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { BankUnavailable } from "../../src/bank/bank";
import { createPixBank } from "../../src/bank/pix-client";
import { readBankSettings } from "../../src/bank/settings";
import { checkBank } from "../../src/cli/check-bank";
import { systemClock as clock } from "../../src/base/clock";
import { openTestDatabase } from "../support/database";
import { newAuthority } from "./support/certificates";
import { mockBank, settingsFrom } from "./support/mock-bank";
import { chargeFor, newId, startSandbox } from "./support/sandbox";

const folder = mkdtempSync(join(tmpdir(), "repasse-tls-"));

function saved(content) {
  const path = join(folder, randomUUID());
  writeFileSync(path, content);
  return path;
}

const authority = newAuthority("Sample Bank CA");
const stranger = newAuthority("Another CA");
const ours = authority.issue();

const asPem = ({ cert, key }) => ({ PIX_CERT_FILE: saved(cert), PIX_CERT_KEY_FILE: saved(key) });
const NO_PEM = { PIX_CERT_FILE: "", PIX_CERT_KEY_FILE: "" };
const asP12 = (passphrase) => ({ ...NO_PEM, PIX_P12_FILE: saved(ours.p12(passphrase)) });

let database, sandbox;
const methodsSeen = [];

const startTlsBank = ({ cert, key }) =>
  startSandbox({
    database,
    clock,
    https: { cert, key, ca: authority.ca, requestCert: true, rejectUnauthorized: true },
    callbackOrigin: () => sandbox.origin,
    prepare: (app) => app.addHook("onRequest", async ({ method }) => void methodsSeen.push(method)),
  });

beforeAll(async () => {
  database = await openTestDatabase();
  sandbox = await startTlsBank(authority.issue());
});

afterAll(async () => {
  await sandbox.close();
  await database.close();
  rmSync(folder, { recursive: true });
});

const envWith = (changes = {}) => ({
  PIX_BASE_URL: `${sandbox.origin}/sandbox/bank/v2/`,
  PIX_TOKEN_URL: `${sandbox.origin}/sandbox/bank/oauth/token`,
  PIX_CLIENT_ID: "sandbox",
  PIX_CLIENT_SECRET: "sandbox",
  PIX_TOKEN_FORMAT: "json",
  PIX_KEY: "repasse@sandbox.invalid",
  PIX_PAYOUTS: "api",
  PIX_PAYOUT_SEND_PATH: "/sandbox/bank/v2/gn/pix",
  PIX_PAYOUT_LOOKUP_PATH: "/sandbox/bank/v2/gn/pix/enviados/id-envio",
  PIX_CA_FILE: saved(authority.ca),
  ...asPem(ours),
  ...changes,
});

function connect(changes?) {
  const bank = createPixBank(settingsFrom(envWith(changes)), clock);
  onTestFinished(bank.close);
  return bank;
}

describe("settings", () => {
  test("with none set, every missing one is named", () => {
    const names = readBankSettings({ PIX_KEY: " " }).problems.map((text) => text.split(" ")[0]);
    expect(names.join(" ")).toBe(
      "PIX_BASE_URL PIX_TOKEN_URL PIX_CLIENT_ID PIX_KEY PIX_PAYOUTS PIX_CERT_FILE",
    );
  });

  test.each([
    ["PIX_BASE_URL: must start with https", { PIX_BASE_URL: "http://bank.invalid/hush" }],
    ["PIX_BASE_URL: must start with https", { PIX_BASE_URL: "http://127.0.0.1.bank.invalid" }],
    ["PIX_BASE_URL: must be a full address", { PIX_BASE_URL: "bank.invalid/v2" }],
    ["PIX_TOKEN_URL: must hold no credentials", { PIX_TOKEN_URL: "https://a:hush@bank.invalid" }],
    ["PIX_TOKEN_URL: must hold no credentials", { PIX_TOKEN_URL: "https://bank.invalid?k=hush" }],
    ["PIX_KEY: must be a Pix key", { PIX_KEY: "123.456.789-09" }],
    ["PIX_PAYOUTS: must be api or manual", { PIX_PAYOUTS: "yes" }],
    ["PIX_PAYOUT_SEND_PATH is not set", { PIX_PAYOUT_SEND_PATH: "" }],
    ["PIX_PAYOUT_SEND_PATH: must be a path", { PIX_PAYOUT_SEND_PATH: "/v3/gn/pix/:idEnvio" }],
    ["PIX_PAYOUT_LOOKUP_PATH: must be a path", { PIX_PAYOUT_LOOKUP_PATH: "//bank.invalid/x" }],
    ["PIX_HEADERS: must be a JSON object", { PIX_HEADERS: "x-key: hush" }],
    ["PIX_HEADERS: must be a JSON object", { PIX_HEADERS: '{"x-key": "hush\\r\\nx: y"}' }],
    ["PIX_QUERY: must be a query string", { PIX_QUERY: "hush" }],
    ["PIX_TIMEOUT_SECONDS: must be a whole number", { PIX_TIMEOUT_SECONDS: "10s" }],
    ["PIX_CERT_FILE: names a file that can't be read", { PIX_CERT_FILE: join(folder, "hush") }],
    ["PIX_CERT_FILE is not a usable PEM certificate", { PIX_CERT_FILE: saved("hush") }],
    ["PIX_CERT_FILE is not a usable PEM certificate", { PIX_CERT_FILE: saved("") }],
    [
      "PIX_CERT_KEY_FILE is not a PEM private key",
      { PIX_CERT_KEY_FILE: saved(ours.lockedKey("x")) },
    ],
    ["PIX_CERT_KEY_FILE is not the key of", { PIX_CERT_KEY_FILE: saved(stranger.issue().key) }],
    ["go together", { PIX_CERT_KEY_FILE: "" }],
    ["PIX_P12_FILE, are not set", { ...NO_PEM, PIX_BASE_URL: "https://bank.invalid" }],
    ["not both", { PIX_P12_FILE: saved(ours.p12("")) }],
    ["PIX_CERT_PASSPHRASE does not open", { ...asP12("x"), PIX_CERT_PASSPHRASE: "hush" }],
    ["PIX_P12_FILE is not a P12 file", { ...NO_PEM, PIX_P12_FILE: saved(ours.cert) }],
    ["PIX_CA_FILE is not a PEM certificate", { PIX_CA_FILE: saved("hush") }],
  ])("%s (%#)", (complaint, changes) => {
    const { problems } = readBankSettings(envWith(changes));
    expect(problems).toEqual([expect.stringContaining(complaint)]);
    expect(problems[0]).not.toContain("hush");
  });

  test.each(["12345678909", "12345678000195", "+5511987654321", randomUUID()])(
    "the operator's key may be %s",
    (PIX_KEY) => expect(settingsFrom(envWith({ PIX_KEY })).pixKey).toBe(PIX_KEY),
  );

  test("payouts by hand need no paths, and ask for no payout scopes", () => {
    const settings = settingsFrom(envWith({ PIX_PAYOUTS: "manual", PIX_PAYOUT_SEND_PATH: "" }));
    expect(settings).toMatchObject({ payouts: null, timeoutMs: 10_000 });
    expect(settings.token.scopes.join(" ")).toBe(
      "cob.read cob.write pix.read pix.write webhook.read webhook.write",
    );
  });
});

describe("mutual TLS", () => {
  const PIX_CERT_PASSPHRASE = "open sesame";
  test.each([
    ["a certificate and its key", {}],
    [
      "a locked key",
      { PIX_CERT_KEY_FILE: saved(ours.lockedKey(PIX_CERT_PASSPHRASE)), PIX_CERT_PASSPHRASE },
    ],
    ["one file for both", asPem({ cert: ours.key + ours.cert, key: ours.key + ours.cert })],
    ["a P12", { ...asP12(PIX_CERT_PASSPHRASE), PIX_CERT_PASSPHRASE }],
    ["a P12 with no passphrase", asP12("")],
  ])("a charge, a refund and a payout go through with %s", async (_, changes) => {
    const bank = connect(changes);
    const txid = newId();
    await bank.createCharge(chargeFor(txid));
    const refund = { id: newId(), endToEndId: await sandbox.pay(txid), amountCents: 330_00 };
    const payout = { id: newId(), pixKey: "ana@example.com", amountCents: 300_00 };
    await Promise.all([bank.sendRefund(refund), bank.sendPayout(payout)]);
    expect(await bank.readRefund(refund)).toMatchObject({ state: "done" });
    expect(await bank.readPayout(payout.id)).toMatchObject({ state: "done" });
  });

  test.each([
    ["no client certificate", NO_PEM],
    ["another CA's client certificate", asPem(stranger.issue())],
    ["the wrong CA for the bank", { PIX_CA_FILE: saved(stranger.ca) }],
    ["no CA for the bank", { PIX_CA_FILE: "" }],
  ])("no request gets through with %s", async (_, changes) => {
    methodsSeen.length = 0;
    await expect(connect(changes).createCharge(chargeFor(newId()))).rejects.toThrow(
      BankUnavailable,
    );
    expect(methodsSeen).toEqual([]);
  });
});

describe("check-bank", () => {
  const PUBLIC_URL = "https://tickets.invalid";

  async function check(env) {
    const log = vi.spyOn(console, "log").mockImplementation(() => {});
    const passed = await checkBank(env);
    const lines = log.mock.calls.flat();
    log.mockRestore();
    expect(lines.join()).not.toMatch(/hush|sandbox-\d|repasse@/);
    const marked = (verdict) => lines.filter((line) => line.startsWith(verdict)).join("\n");
    expect(passed).toBe(marked("FAIL") === "");
    return { ok: marked("ok"), notes: marked("note"), failures: marked("FAIL") };
  }

  test("passes good settings, and writes nothing but the token request", async () => {
    await connect().registerWebhook(`${PUBLIC_URL}/hook/hush`);
    methodsSeen.length = 0;
    const { ok, ...others } = await check(envWith({ ...asP12(""), PUBLIC_URL }));
    expect(others).toEqual({ notes: "", failures: "" });
    expect(ok).toMatch(
      /valid until[^]*issues a token[^]*every scope[^]*lists received Pix[^]*callbacks to https:\/\/tickets\.invalid\.[^]*looks up payouts/,
    );
    expect(methodsSeen.filter((method) => method !== "GET")).toEqual(["POST"]);
  });

  test.each([
    [/PIX_KEY is not set[^]*PIX_PAYOUTS is not set/, { PIX_KEY: "", PIX_PAYOUTS: "" }],
    [/expired on .* PIX_CERT_FILE/, asPem(authority.issue({ daysLeft: -1 }))],
    [/Put its CA in PIX_CA_FILE/, { PIX_CA_FILE: saved(stranger.ca) }],
    [/rejects the client certificate/, NO_PEM],
    [/rejects the client certificate/, asPem(stranger.issue())],
    [/invalid_client.* PIX_CLIENT_SECRET/, { PIX_CLIENT_SECRET: "hush" }],
    [/415.* PIX_TOKEN_FORMAT/, { PIX_TOKEN_FORMAT: "form" }],
    [/lacks cobv.write.* PIX_SCOPES/, { PIX_SCOPES: "cob.read cobv.write" }],
    [/Reading the webhook.* PIX_KEY/, { PIX_KEY: "12345678909" }],
    [
      /callbacks to https:\/\/tickets.invalid, but PUBLIC_URL/,
      { PUBLIC_URL: "https://new.invalid" },
    ],
  ])("reports %s", async (failure, changes) => {
    await connect().registerWebhook(`${PUBLIC_URL}/hook/hush`);
    expect((await check(envWith(changes))).failures).toMatch(failure);
  });

  test("tells a wrong path, a wrong host name and a closed port apart", async () => {
    const failuresWith = async (changes) => (await check(envWith(changes))).failures;
    expect(await failuresWith({ PIX_BASE_URL: sandbox.origin })).toMatch(/404.* PIX_BASE_URL/);
    expect(await failuresWith({ PIX_TOKEN_URL: sandbox.origin })).toMatch(/404.* PIX_TOKEN_URL/);

    const misnamed = await startTlsBank(authority.issue({ ip: "127.0.0.2" }));
    const changes = { PIX_TOKEN_URL: misnamed.origin };
    expect(await failuresWith(changes)).toContain("not for the host in PIX_TOKEN_URL");
    await misnamed.close();
    expect(await failuresWith(changes)).toMatch(/ECONNREFUSED.* PIX_TOKEN_URL/);
  });

  test("fails with no webhook, and notes what it can't be sure of", async () => {
    const { env } = await mockBank(({ path }) => (path === "/v2/pix" ? [200, { pix: [] }] : [404]));
    const { notes, failures } = await check({ ...env, ...asPem(authority.issue({ daysLeft: 9 })) });
    expect(failures).toMatch(/^FAIL +PIX_KEY has no webhook.*x-skip-mtls-checking.*$/);
    expect(notes).toMatch(/expires on[^]*which scopes[^]*PIX_PAYOUT_LOOKUP_PATH/);
  });
});
