import { HOUR, MINUTE } from "@repasse/domain";
import { describe, expect, onTestFinished, test } from "vitest";
import { BankUnavailable } from "../../src/bank/bank";
import { createPixBank } from "../../src/bank/pix-client";
import { chargeFor, collect, newId } from "./support/sandbox";
import {
  bank,
  clock,
  moved,
  newCharge,
  newPayment,
  newPayout,
  newRefund,
  payStatus,
  raw,
  sandbox,
  secondProcess,
  settings,
} from "./support/shared-sandbox";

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
