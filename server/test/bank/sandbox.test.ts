import { DAY, HOUR, MINUTE, shift } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { hasError, parsePix } from "pix-utils";
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { BankUnavailable } from "../../src/bank/bank";
import { txidsInCallback } from "../../src/bank/callback";
import { createPixBank } from "../../src/bank/pix-client";
import { openSession } from "../../src/bank/session";
import { sandboxBankSettings } from "../../src/sandbox/bank";
import { openTestDatabase } from "../support/database";
import { chargeFor, collect, newId, startSandbox, stoppedClock } from "./support/sandbox";

const clock = stoppedClock();
let database, sandbox, settings, bank, session;

beforeAll(async () => {
  database = await openTestDatabase();
  sandbox = await startSandbox({ database, clock });
  settings = sandboxBankSettings(sandbox.origin);
  bank = createPixBank(settings, clock);
  session = openSession(settings, clock);
});

beforeEach(async () => {
  await database.db.execute(
    sql`truncate sandbox.bank_account, sandbox.bank_charges, sandbox.bank_movements`,
  );
  sandbox.callbacks.length = 0;
});

afterAll(async () => {
  await Promise.all([bank.close(), session.close(), sandbox.close()]);
  await database.close();
});

/** The bank's own words, before the client reads them. */
async function raw(method, path, body?, query?) {
  const reply = await session.call({
    label: "",
    method,
    url: settings.baseUrl + path,
    body,
    query,
  });
  return { status: reply.status, body: reply.body };
}

async function newCharge(changes?) {
  const txid = newId();
  await bank.createCharge(chargeFor(txid, changes));
  return txid;
}

async function newPayment() {
  const txid = await newCharge();
  return { txid, endToEndId: await sandbox.pay(txid) };
}

const newRefund = async () => ({ ...(await newPayment()), id: newId(), amountCents: 330_00 });
const newPayout = () => ({ id: newId(), pixKey: "ana@example.com", amountCents: 300_00 });
const payStatus = async (body) => (await sandbox.control("POST", "pay", body)).statusCode;
const moved = async (kind) => (await sandbox.statement()).filter((item) => item.kind === kind);

async function secondProcess(options = {}) {
  const other = await startSandbox({ database, clock, ...options });
  onTestFinished(other.close);
  return other;
}

describe("charges", () => {
  test("a charge has a valid BR Code that no real bank can pay", async () => {
    const txid = newId();
    const { pixCode, pix } = await bank.createCharge(chargeFor(txid));
    const parsed: any = parsePix(pixCode);
    expect(hasError(parsed)).toBe(false);
    expect(parsed).toMatchObject({ type: "DYNAMIC", url: `pix.sandbox.invalid/qr/${txid}` });
    expect(pixCode).toContain("Repasse Sandbox");
    expect(pix).toEqual([]);
    expect((await raw("GET", `/cob/${txid}`)).body).not.toHaveProperty("pix");
  });

  test("creating it again gives the same charge, though the bank answers 409", async () => {
    const charge = chargeFor(newId());
    const [first, second] = await Promise.all([1, 2].map(() => bank.createCharge(charge)));
    expect(second).toEqual(first);
  });

  test("a long description is cut without splitting a character", async () => {
    const txid = await newCharge({ description: `a${"🎸".repeat(100)}` });
    expect((await raw("GET", `/cob/${txid}`)).body.solicitacaoPagador).toBe(`a${"🎸".repeat(69)}`);
  });

  test("a paid charge stays ATIVA for an hour, and its Pix shows at once", async () => {
    const { txid, endToEndId } = await newPayment();
    const pix = { endToEndId, txid, amountCents: 330_00, settledAt: clock.now(), returns: [] };
    expect((await bank.readCharge(txid)).pix).toEqual([pix]);
    expect(await bank.readPix(endToEndId)).toEqual(pix);
    expect((await raw("GET", `/cob/${txid}`)).body.status).toBe("ATIVA");
    clock.advance(HOUR);
    expect((await raw("GET", `/cob/${txid}`)).body.status).toBe("CONCLUIDA");
  });

  test("an expired charge stays ATIVA, and only force pays it", async () => {
    const txid = await newCharge();
    clock.advance(15 * MINUTE);
    expect((await raw("GET", `/cob/${txid}`)).body.status).toBe("ATIVA");
    expect(await payStatus({ txid })).toBe(409);
    expect(await payStatus({ txid, force: true })).toBe(200);
  });

  test("of many payers at once one wins; a forced second Pix keeps its own amount", async () => {
    const txid = await newCharge();
    const statuses = await Promise.all(Array.from({ length: 8 }, () => payStatus({ txid })));
    expect(statuses.sort()).toEqual([200, ...Array(7).fill(409)]);
    await sandbox.pay(txid, { force: true, amountCents: 1 });
    expect((await bank.readCharge(txid)).pix.map((pix) => pix.amountCents)).toEqual([330_00, 1]);
  });

  test("removing stops payment, and is fine for a removed, paid or unknown charge", async () => {
    const txid = await newCharge();
    await bank.removeCharge(txid);
    expect(await payStatus({ txid })).toBe(409);
    const paid = await newPayment();
    for (const each of [txid, paid.txid, newId()]) await bank.removeCharge(each);
    expect((await bank.readCharge(paid.txid)).pix).toHaveLength(1);
  });

  test("what the bank doesn't know reads as null", async () => {
    const { endToEndId } = await newPayment();
    expect(await bank.readCharge(newId())).toBeNull();
    expect(await bank.readPix(newId())).toBeNull();
    expect(await bank.readRefund({ id: newId(), endToEndId })).toBeNull();
    expect(await bank.readPayout(newId())).toBeNull();
  });
});

describe("listing", () => {
  test("an empty window has no pix field", async () => {
    const [inicio, fim] = [shift(clock.now(), -DAY).toISOString(), clock.now().toISOString()];
    expect((await raw("GET", "/pix", undefined, { inicio, fim })).body).not.toHaveProperty("pix");
    expect(await collect(bank.listPix(new Date(inicio), new Date(fim)))).toEqual([]);
  });

  test("2,100 Pix come in three pages, out of order, each once", async () => {
    await newPayment();
    clock.advance(1);
    const from = clock.now();
    await database.db.execute(sql`
      insert into sandbox.bank_movements (reference, kind, amount_cents, at, txid)
      select md5(n::text), 'payment', n, ${from.toISOString()}::timestamptz + (n - 1) * interval '1s',
        md5(n::text) from generate_series(1, 2101) n`);
    const pages: any[] = [];
    for await (const page of bank.listPix(from, shift(from, 2_099_000))) pages.push(page);

    expect(pages.map((page) => page.length)).toEqual([1000, 1000, 100]);
    const amounts = pages.flat().map((pix) => pix.amountCents);
    const inOrder = Array.from({ length: 2100 }, (_, index) => index + 1);
    expect(amounts).not.toEqual(inOrder);
    expect(amounts.sort((a, b) => a - b)).toEqual(inOrder);
  });
});

describe("callbacks", () => {
  test.each([0, 1, 3])("a payment posts %i to the URL with /pix appended", async (callbacks) => {
    await bank.registerWebhook(`${sandbox.origin}/hook/secret`);
    const txid = await newCharge();
    await sandbox.pay(txid, { callbacks });
    expect(sandbox.callbacks.map(({ url, body }) => [url, txidsInCallback(body)])).toEqual(
      Array(callbacks).fill(["/hook/secret/pix", [txid]]),
    );
  });

  test("a refund posts the Pix again", async () => {
    const refund = await newRefund();
    await bank.registerWebhook(`${sandbox.origin}/hook/secret`);
    await bank.sendRefund(refund);
    await expect.poll(() => sandbox.callbacks, { timeout: 30_000 }).toHaveLength(1);
    expect(sandbox.callbacks[0].body.pix[0].devolucoes).toMatchObject([{ status: "DEVOLVIDO" }]);
  });

  test("a webhook that can't be reached does not undo the payment", async () => {
    const gone = await secondProcess();
    await bank.registerWebhook(`${gone.origin}/hook/secret`);
    await gone.close();
    await newPayment();
    expect(await moved("payment")).toHaveLength(1);
  });

  test("a webhook on another host is refused, or else only its path is used", async () => {
    const elsewhere = "https://tickets.invalid/hook/secret";
    await expect(bank.registerWebhook(elsewhere)).rejects.toThrow("WebhookOperacaoInvalida");

    const other = await secondProcess({ callbackOrigin: () => other.origin });
    const client = createPixBank(sandboxBankSettings(other.origin), clock);
    onTestFinished(client.close);
    await client.registerWebhook(elsewhere);
    await other.pay(await newCharge());
    expect(other.callbacks).toMatchObject([{ url: "/hook/secret/pix" }]);
  });
});

describe("refunds", () => {
  test("a refund is processing, then done by the next read", async () => {
    const refund = await newRefund();
    expect(await bank.sendRefund(refund)).toEqual({ state: "processing" });
    const reference = expect.stringMatching(/^D\w{31}$/);
    expect(await bank.readRefund(refund)).toEqual({ state: "done", reference });
    expect((await bank.readPix(refund.endToEndId)).returns).toEqual([
      { id: refund.id, amountCents: 330_00, state: "done" },
    ]);
    expect(await sandbox.statement()).toMatchObject([
      { kind: "payment", amountCents: 330_00, txid: refund.txid, pixKey: null },
      { kind: "refund", amountCents: 330_00, txid: refund.txid, pixKey: null },
    ]);
  });

  test("a reused id is 400 at the bank, and the first refund's record to us", async () => {
    const refund = { ...(await newRefund()), amountCents: 100_00 };
    const results = await Promise.all(Array.from({ length: 6 }, () => bank.sendRefund(refund)));
    expect(results.map(({ state }) => state).sort()).toEqual([
      ...Array(5).fill("done"),
      "processing",
    ]);
    const path = `/pix/${refund.endToEndId}/devolucao/${refund.id}`;
    expect((await raw("PUT", path, { valor: "100.00" })).status).toBe(400);
    // The repeats used up none of the Pix.
    const rest = { ...refund, id: newId(), amountCents: 230_00 };
    expect(await bank.sendRefund(rest)).toEqual({ state: "processing" });
  });

  test("refunds at the same moment never exceed the Pix", async () => {
    const refund = await newRefund();
    await Promise.all(Array.from({ length: 6 }, () => bank.sendRefund({ ...refund, id: newId() })));
    expect(await moved("refund")).toHaveLength(1);
  });

  test("a Pix can be refunded for 90 days, and no longer", async () => {
    const [onTime, late] = [await newRefund(), await newRefund()];
    clock.advance(90 * DAY);
    expect(await bank.sendRefund(onTime)).toEqual({ state: "processing" });
    clock.advance(1);
    expect(await bank.sendRefund(late)).toEqual({ state: "refused" });
    expect(await bank.sendRefund(onTime)).toMatchObject({ state: "done" });
  });

  test("a forced return shows on the Pix, and can't exceed it", async () => {
    const refund = await newRefund();
    const { endToEndId } = refund;
    await bank.registerWebhook(`${sandbox.origin}/hook/secret`);
    const force = (body?) => sandbox.control("POST", "force-return", { endToEndId, ...body });
    await force({ amountCents: 30_00, callbacks: 0 });
    await force();
    expect((await force()).statusCode).toBe(422);

    expect(await moved("refund")).toMatchObject([{ amountCents: 30_00 }, { amountCents: 300_00 }]);
    expect(sandbox.callbacks).toHaveLength(1);
    expect(sandbox.callbacks[0].body.pix[0].devolucoes[1].natureza).toBe("MED_FRAUDE");
    expect((await bank.readPix(endToEndId)).returns).toHaveLength(2);
  });
});

describe("payouts", () => {
  test("a payout moves once, however often it is sent", async () => {
    const payout = newPayout();
    const results = await Promise.all(Array.from({ length: 6 }, () => bank.sendPayout(payout)));
    expect(results.map(({ state }) => state).sort()).toEqual([
      ...Array(5).fill("done"),
      "processing",
    ]);
    const [movement, ...others] = await sandbox.statement();
    expect(others).toEqual([]);
    expect(movement).toMatchObject({ kind: "payout", amountCents: 300_00, pixKey: payout.pixKey });
    const reference = movement.endToEndId;
    expect(await bank.readPayout(payout.id)).toEqual({ state: "done", reference });
  });
});

describe("faults", () => {
  test("down: every call is unknown in every process, and the controls still work", async () => {
    const refund = await newRefund();
    const unpaid = await newCharge();
    await (await secondProcess()).setFaults({ down: true });
    for (const call of [
      () => bank.createCharge(chargeFor(newId())),
      () => bank.readCharge(unpaid),
      () => bank.removeCharge(unpaid),
      () => bank.readPix(refund.endToEndId),
      () => collect(bank.listPix(clock.now(), clock.now())),
      () => bank.registerWebhook(`${sandbox.origin}/hook/secret`),
      () => bank.sendRefund(refund),
      () => bank.readRefund(refund),
      () => bank.sendPayout(newPayout()),
      () => bank.readPayout(newId()),
    ]) {
      await expect(call()).rejects.toThrow(BankUnavailable);
    }
    await sandbox.pay(unpaid);
    expect(await sandbox.statement()).toMatchObject([{ kind: "payment" }, { kind: "payment" }]);
    await sandbox.setFaults({});
    expect((await bank.readCharge(unpaid)).pix).toHaveLength(1);
  });

  test("loseReplies: each write is carried out, and found by reading", async () => {
    const [refund, payout] = [await newRefund(), newPayout()];
    await sandbox.setFaults({ loseReplies: true });
    clock.advance(2 * HOUR);

    await expect(bank.sendRefund(refund)).rejects.toThrow(BankUnavailable);
    await expect(bank.sendPayout(payout)).rejects.toThrow(BankUnavailable);
    expect(await bank.readRefund(refund)).toMatchObject({ state: "done" });
    expect(await bank.readPayout(payout.id)).toMatchObject({ state: "done" });

    const txid = await newCharge();
    await bank.removeCharge(txid);
    expect(await payStatus({ txid })).toBe(409);
    await bank.registerWebhook(`${sandbox.origin}/hook/secret`);
  });

  test("refuseKeys: refuses new payouts to those keys, and not one already made", async () => {
    const made = newPayout();
    await bank.sendPayout(made);
    await sandbox.setFaults({ refuseKeys: [made.pixKey] });
    expect(await bank.sendPayout(newPayout())).toEqual({ state: "refused" });
    expect(await bank.sendPayout(made)).toMatchObject({ state: "done" });
    await bank.sendPayout({ ...newPayout(), pixKey: "+5511987654321" });
    expect(await moved("payout")).toHaveLength(2);
  });

  test("lowBalance: transfers are blocked, and the same ids work later", async () => {
    const [refund, payout] = [await newRefund(), newPayout()];
    const sendBoth = () => Promise.all([bank.sendRefund(refund), bank.sendPayout(payout)]);
    await sandbox.setFaults({ lowBalance: true });
    const blocked = { state: "blocked", reason: expect.stringContaining("balance is too low") };
    expect(await sendBoth()).toEqual([blocked, blocked]);
    expect(await sandbox.statement()).toHaveLength(1);
    await sandbox.setFaults({});
    expect(await sendBoth()).toEqual([{ state: "processing" }, { state: "processing" }]);
  });

  test("delayMs: a write lands after its caller has given up", async () => {
    const hasty = createPixBank({ ...settings, timeoutMs: 1_000 }, clock);
    onTestFinished(hasty.close);
    await expect.poll(() => hasty.readPayout(newId()), { timeout: 30_000 }).toBeNull();
    await sandbox.setFaults({ delayMs: 1_500 });
    await expect(hasty.sendPayout(newPayout())).rejects.toThrow("TIMEOUT");
    await expect.poll(() => moved("payout"), { timeout: 30_000 }).toHaveLength(1);
  });
});

describe("guards", () => {
  test("a token holds in every process, until it expires", async () => {
    const { access_token } = (
      await sandbox.app.inject({
        method: "POST",
        url: "/sandbox/bank/oauth/token",
        headers: { authorization: `Basic ${btoa("sandbox:sandbox")}` },
        payload: { grant_type: "client_credentials" },
      })
    ).json();
    const other = await secondProcess();
    const statusWith = async (authorization) =>
      (
        await other.app.inject({
          url: `/sandbox/bank/v2/cob/${newId()}`,
          headers: { authorization },
        })
      ).statusCode;
    expect(await statusWith(`Bearer ${access_token}`)).toBe(404);
    expect(await statusWith("Bearer made-up")).toBe(401);
    clock.advance(HOUR);
    expect(await statusWith(`Bearer ${access_token}`)).toBe(401);
  });

  const txid = newId();
  test.each([
    ["POST", "pay", {}, "txid"],
    ["POST", "pay", { txid: "short" }, "txid"],
    ["POST", "pay", { txid, amountCents: 0 }, "amountCents"],
    ["POST", "pay", { txid, amountCents: 1e12 }, "amountCents"],
    ["POST", "pay", { txid, callbacks: 1e6 }, "callbacks"],
    ["POST", "pay", { txid, force: "yes" }, "force"],
    ["POST", "force-return", { endToEndId: "E1" }, "endToEndId"],
    ["PUT", "faults", { refuseKeys: ["a\0"] }, "refuseKeys"],
    ["PUT", "faults", { refuseKeys: ["\ud800"] }, "refuseKeys"],
    ["PUT", "faults", { delayMs: -1 }, "delayMs"],
    ["PUT", "faults", { dwon: true }, "dwon"],
    ["GET", `app?txid=${txid}&back=//tickets.invalid`, undefined, "back"],
    ["GET", `app?txid=${txid}&back=/%5Ctickets.invalid`, undefined, "back"],
    ["GET", `app?txid=${txid}&back=/%09/tickets.invalid`, undefined, "back"],
    ["GET", `app?txid=${txid}&back=javascript:1`, undefined, "back"],
  ])("%s %s %j names %s", async (method, path, body, field) => {
    const reply = await sandbox.control(method, path, body);
    expect(reply.statusCode).toBe(422);
    expect(reply.body).toContain(field);
  });

  test("the controls take JSON only, and only charges that exist", async () => {
    const headers = { "content-type": "text/plain" };
    const request = { method: "POST", url: "/sandbox/bank/pay", headers, payload: "{}" };
    expect((await sandbox.app.inject(request)).statusCode).toBe(415);
    expect(await payStatus({ txid, force: true })).toBe(404);
  });

  test.each([330, "330", "330.0", "330,00", "0.00"])(
    "the API refuses %j reais",
    async (original) => {
      const body = { calendario: {}, valor: { original }, chave: settings.pixKey };
      expect(await raw("PUT", `/cob/${newId()}`, body)).toMatchObject({
        status: 400,
        body: { detail: expect.stringContaining("valor.original") },
      });
    },
  );
});

describe("the payer's page", () => {
  const open = async (txid, query = "") => sandbox.control("GET", `app?txid=${txid}${query}`);

  test("offers to pay in both languages, and keeps the charge's text as text", async () => {
    const txid = await newCharge({ description: "<b>Maré</b>" });
    const { body } = await open(txid, '&back=/pay/x?a="1"');
    expect(body).toContain(">Pay R$330.00</button>");
    expect(body).toContain("&lt;b&gt;Maré&lt;/b&gt;");
    expect(body).toContain('href="/pay/x?a=&quot;1&quot;"');
    expect((await open(txid, "&lang=pt-BR")).body).toContain(">Pagar R$\u00a0330,00</button>");
  });

  test("says why a charge can't be paid", async () => {
    const [paid, removed, expired] = [await newPayment(), await newCharge(), await newCharge()];
    await bank.removeCharge(removed);
    clock.advance(15 * MINUTE);
    for (const [txid, reason] of [
      [paid.txid, "has been paid"],
      [removed, "was cancelled"],
      [expired, "has expired"],
      [newId(), "no such charge"],
    ]) {
      const { body } = await open(txid);
      expect(body).toContain(reason);
      expect(body).not.toContain("<button");
    }
  });
});
