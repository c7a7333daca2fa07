import { HOUR, shift } from "@repasse/domain";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { WebhookRefused } from "../../src/bank/bank";
import { readCallback } from "../../src/bank/callback";
import { createPixBank } from "../../src/bank/pix-client";
import { always, mockBank } from "./support/mock-bank";
import { collect, newId } from "./support/sandbox";
import * as shared from "./support/shared-sandbox";
import { clock, moved, newPayment, newPayout, newRefund, raw } from "./support/shared-sandbox";

const setFaults = (faults) => shared.sandbox.setFaults(faults);
const hook = () => `${shared.sandbox.origin}/hook/secret`;
const lastHour = (bank, options?) =>
  collect(bank.listPix(shift(clock.now(), -HOUR), clock.now(), options));
const firstHint = () =>
  vi.waitFor(() => readCallback(shared.sandbox.callbacks[0].body).payouts[0], { timeout: 10_000 });

describe("at a bank with Efí's habits", () => {
  test("the webhook, and so every payout, needs the header that skips mutual TLS", async () => {
    await setFaults({ mtlsWebhook: true });
    await expect(shared.bank.registerWebhook(hook())).rejects.toThrow(WebhookRefused);
    expect(await shared.bank.sendPayout(newPayout())).toMatchObject({
      state: "blocked",
      reason: expect.stringContaining("conta_chave_sem_webhook"),
    });

    const headers = { "x-skip-mtls-checking": "true" };
    const bank = createPixBank({ ...shared.settings, headers }, clock);
    onTestFinished(bank.close);
    await bank.registerWebhook(hook());
    expect(await bank.sendPayout(newPayout())).toEqual({ state: "processing" });
  });

  test.each([
    [{ lowBalance: true }, "operator"],
    [{ payoutLimitCents: 1_00 }, "operator"],
    [{ refuseKeys: ["ana@example.com"] }, "recipient"],
  ])("a payout that fails for %j says why only in its callback", async (faults, blame) => {
    const { bank } = shared;
    await bank.registerWebhook(hook());
    await setFaults({ ...faults, silentFailures: true });
    const payout = newPayout();
    expect(await bank.sendPayout(payout)).toEqual({ state: "processing" });
    expect(await bank.readPayout(payout.id)).toMatchObject({ state: "failed", blame: "unknown" });
    expect(await firstHint()).toMatchObject({ id: payout.id, failure: { blame } });

    await setFaults({});
    expect(await bank.sendPayout(payout)).toMatchObject({ state: "failed" });
    expect(await moved("payout")).toEqual([]);
  });

  test.each([
    ["Número da agência e/ou conta transacional do usuário recebedor inválido", "recipient"],
    ["Saldo insuficiente", "operator"],
    ["Negado por timeout", "unknown"],
  ])("the reason '%s' is put down to: %s", (motivo, blame) => {
    const erro = { codigo: "AC03", origem: "PSP do usuário recebedor", motivo };
    const pix = [{ status: "NAO_REALIZADO", horario: null, gnExtras: { idEnvio: "A1", erro } }];
    expect(readCallback({ pix })).toMatchObject({ txids: [], payouts: [{ failure: { blame } }] });
  });

  test("a payout that is sent back stays done, and says how much came back", async () => {
    const { bank, sandbox } = shared;
    await bank.registerWebhook(hook());
    const payout = newPayout();
    await bank.sendPayout(payout);
    const [{ endToEndId }] = await moved("payout");
    const sendBack = (body) => sandbox.control("POST", "return-payout", { endToEndId, ...body });

    await sendBack({ amountCents: 100_00 });
    expect(await firstHint()).toEqual({ id: payout.id, endToEndId, failure: null });
    expect((await sendBack({ amountCents: 200_01 })).statusCode).toBe(422);
    await sendBack({});
    expect(await bank.readPayout(payout.id)).toMatchObject({
      state: "done",
      returnedCents: 300_00,
    });
    expect(await moved("payout_return")).toMatchObject([
      { amountCents: 100_00 },
      { amountCents: 200_00 },
    ]);
  });

  test("a lasting 500 is unknown, though the bank did answer", async () => {
    await setFaults({ crashKeys: ["ana@example.com"] });
    await expect(shared.bank.sendPayout(newPayout())).rejects.toMatchObject({ wasAnswered: true });
    await setFaults({ down: true });
    await expect(shared.bank.sendPayout(newPayout())).rejects.toMatchObject({ wasAnswered: false });
  });

  test("a lookup by the wrong path finds nothing, though the money went", async () => {
    await setFaults({ hidePayouts: true });
    const payout = newPayout();
    await shared.bank.sendPayout(payout);
    expect(await shared.bank.readPayout(payout.id)).toBeNull();
    expect(await moved("payout")).toHaveLength(1);
  });

  test("of two sends at once, the second is turned away", async () => {
    await setFaults({ oneSendAtATime: true, delayMs: 1000 });
    const results = await Promise.all([newPayout(), newPayout()].map(shared.bank.sendPayout));
    expect(results.map(({ state }) => state).sort()).toEqual(["blocked", "processing"]);
  });
});

test("Banco do Brasil's errors are read", async () => {
  await setFaults({ listedErrors: true, refuseKeys: ["ana@example.com"] });
  expect((await raw("GET", `/cob/${newId()}`)).body).toEqual({
    erros: [{ mensagem: "Cobrança não encontrada." }],
  });
  expect(await shared.bank.sendPayout(newPayout())).toEqual({ state: "refused" });
});

test("Santander gets whole seconds, which leave out no Pix, and its txId is read", async () => {
  await shared.bank.registerWebhook(hook());
  await setFaults({ wholeSeconds: true, camelTxid: true });
  clock.advance(250);
  const { txid } = await newPayment();
  const exact = clock.now().toISOString();
  expect((await raw("GET", "/pix", undefined, { inicio: exact, fim: exact })).status).toBe(400);
  expect(await collect(shared.bank.listPix(clock.now(), clock.now()))).toMatchObject([{ txid }]);
  expect(shared.sandbox.callbacks[0].body.pix[0]).toMatchObject({ txId: txid });
  expect(readCallback(shared.sandbox.callbacks[0].body).txids).toEqual([txid]);
});

test("a refund of a Pix that has already gone back is told from other refusals", async () => {
  const refund = await newRefund();
  await shared.sandbox.control("POST", "force-return", { endToEndId: refund.endToEndId });
  await setFaults({ hideReturns: true });
  expect((await shared.bank.readPix(refund.endToEndId)).returns).toEqual([]);
  expect(await shared.bank.sendRefund(refund)).toEqual({ state: "exceeds" });
});

describe("one odd record", () => {
  const pix = (changes) => ({
    endToEndId: newId(),
    txid: newId(),
    valor: "330.00",
    horario: "2027-03-02T16:30:00Z",
    ...changes,
  });

  test("that is a return with no id still counts", async () => {
    const { endToEndId } = await newPayment();
    await shared.sandbox.control("POST", "force-return", { endToEndId });
    await setFaults({ returnsWithoutId: true });
    expect(await lastHour(shared.bank)).toMatchObject([
      { returns: [{ id: null, amountCents: 330_00, state: "done", isForced: true }] },
    ]);
  });

  test("that is a return with no amount is never taken to be over", async () => {
    const bank = await always([200, pix({ devolucoes: [{ id: "A", status: "DEVOLVIDO" }] })]);
    expect((await bank.readPix(newId())).returns).toMatchObject([{ state: "processing" }]);
  });

  test("stops no listing, and is reported if it could be ours", async () => {
    const [odd, good] = [pix({ valor: "330,00" }), pix({})];
    const parametros = { paginacao: { quantidadeDePaginas: 1 } };
    const page = { parametros, pix: [null, 7, { valor: "x" }, odd, good] };
    const onUnreadable = vi.fn();
    const { bank } = await mockBank(() => [200, page]);
    expect(await lastHour(bank, { onUnreadable })).toMatchObject([{ txid: good.txid }]);
    expect(onUnreadable.mock.calls).toEqual([[odd.txid]]);
  });
});
