import { DAY, HOUR, MINUTE, shift } from "@repasse/domain";
import { sql } from "drizzle-orm";
import { hasError, parsePix } from "pix-utils";
import { describe, expect, onTestFinished, test } from "vitest";
import { readCallback } from "../../src/bank/callback";
import { createPixBank } from "../../src/bank/pix-client";
import { sandboxBankSettings } from "../../src/sandbox/bank";
import { chargeFor, collect, newId } from "./support/sandbox";
import {
  bank,
  clock,
  database,
  moved,
  newCharge,
  newPayment,
  newPayout,
  newRefund,
  payStatus,
  raw,
  sandbox,
  secondProcess,
} from "./support/shared-sandbox";

describe("charges", () => {
  test("a charge has a valid BR Code that no real bank can pay", async () => {
    const txid = newId();
    const { pixCode, pix } = await bank.createCharge(chargeFor(txid));
    const parsed = parsePix(pixCode);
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

  test("a listing can be narrowed to the Pix that have returns", async () => {
    const [{ endToEndId }] = [await newPayment(), await newPayment()];
    await sandbox.control("POST", "force-return", { endToEndId, amountCents: 1 });
    const pages = bank.listPix(clock.now(), clock.now(), { withReturns: true });
    expect(await collect(pages)).toMatchObject([{ endToEndId }]);
  });

  test("2,100 Pix come in three pages, out of order, each once", async () => {
    await newPayment();
    clock.advance(1000);
    const from = clock.now();
    await database.db.execute(sql`
      insert into sandbox.bank_movements (reference, kind, amount_cents, at, txid)
      select md5(n::text), 'payment', n, ${from.toISOString()}::timestamptz + (n - 1) * interval '1s',
        md5(n::text) from generate_series(1, 2101) n`);
    const pages = [];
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
    expect(sandbox.callbacks.map(({ url, body }) => [url, readCallback(body).txids])).toEqual(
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
    expect(await bank.readRefund(refund)).toMatchObject({
      state: "done",
      reference,
      amountCents: 330_00,
    });
    expect((await bank.readPix(refund.endToEndId)).returns).toEqual([
      { id: refund.id, reference, amountCents: 330_00, state: "done", isForced: false },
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
    expect(await bank.readPayout(payout.id)).toEqual({
      state: "done",
      reference,
      amountCents: 300_00,
      returnedCents: 0,
    });
  });
});
