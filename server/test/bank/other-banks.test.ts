import { DAY, HOUR, MINUTE, SECOND, shift } from "@repasse/domain";
import fc from "fast-check";
import { parsePix } from "pix-utils";
import { describe, expect, test } from "vitest";
import { amountInCents, writeAmount } from "../../src/bank/amounts";
import { BankUnavailable } from "../../src/bank/bank";
import { readCallback } from "../../src/bank/callback";
import { always, byMethod, DROP, HANG, mockBank, named } from "./support/mock-bank";
import { chargeFor, collect, newId } from "./support/sandbox";

const txid = newId();
const endToEndId = newId();
const NOON = new Date("2027-03-01T12:00:00Z");
const PIX = { endToEndId, txid, valor: "330.00", horario: NOON.toISOString() };
const ACTIVE = { status: "ATIVA", pixCopiaECola: "a code" };

describe("tokens", () => {
  const grant = "grant_type=client_credentials&scope=a+b";
  test.each([
    [{}, `Basic ${btoa("our-id:our-secret")}`, grant],
    [
      { PIX_TOKEN_CREDENTIALS: "body" },
      undefined,
      `${grant}&client_id=our-id&client_secret=our-secret`,
    ],
    [
      { PIX_TOKEN_CREDENTIALS: "body", PIX_CLIENT_SECRET: "" },
      undefined,
      `${grant}&client_id=our-id`,
    ],
    [
      { PIX_TOKEN_FORMAT: "json" },
      `Basic ${btoa("our-id:our-secret")}`,
      '{"grant_type":"client_credentials","scope":"a b"}',
    ],
  ])("with %j", async (env, authorization, body) => {
    const mock = await mockBank(() => [404], { env: { ...env, PIX_SCOPES: "a, b" } });
    await mock.bank.readCharge(txid);
    const [request] = mock.tokenRequests;
    expect([request.headers.authorization, request.body]).toEqual([authorization, body]);
    expect(request.headers["content-type"]).toMatch(body.startsWith("{") ? "json" : "urlencoded");
    expect(mock.requests[0].headers.authorization).toBe("Bearer token-1");
  });

  test("extra headers and parameters go with every call", async () => {
    const env = { PIX_HEADERS: '{"X-Account": "77"}', PIX_QUERY: "app-key=a%2Bb" };
    const { bank, requests, tokenRequests } = await mockBank(() => [200, { pix: [] }], { env });
    await collect(bank.listPix(NOON, NOON));
    const extras = { headers: { "x-account": "77" }, query: { "app-key": "a+b" } };
    expect([...tokenRequests, ...requests]).toMatchObject([extras, extras]);
  });

  test("one token serves many calls, and is renewed a minute before it ends", async () => {
    const { bank, clock, requests, tokenRequests } = await mockBank(() => [404]);
    await Promise.all(Array.from({ length: 20 }, () => bank.readCharge(txid)));
    clock.advance(HOUR - MINUTE - 1);
    await bank.readCharge(txid);
    expect(tokenRequests).toHaveLength(1);
    clock.advance(1);
    await bank.readCharge(txid);
    expect(requests.at(-1).headers.authorization).toBe("Bearer token-2");
  });

  test("a revoked token is replaced once for all who held it", async () => {
    const { bank, tokenRequests } = await mockBank(({ headers }) =>
      headers.authorization === "Bearer token-1" ? [401] : [200, ACTIVE],
    );
    await Promise.all(Array.from({ length: 20 }, () => bank.readCharge(txid)));
    expect(tokenRequests).toHaveLength(2);
  });

  test.each([
    ["rejects every token", undefined, 5],
    ["refuses to issue one", () => [401, { error: "invalid_client" }], 4],
  ])("a bank that %s gets at most 5 token calls a minute", async (_, token, calls) => {
    const { bank, clock, tokenRequests } = await mockBank(() => [401], { token });
    for (let second = 0; second < 60; second++) {
      await expect(bank.readCharge(txid)).rejects.toThrow("401");
      clock.advance(SECOND);
    }
    expect(tokenRequests).toHaveLength(calls);
  });

  test("an outage of the token route is not remembered", async () => {
    const bank = await always([404], { token: (count) => (count === 1 ? [503] : undefined) });
    await expect(bank.readCharge(txid)).rejects.toThrow(BankUnavailable);
    expect(await bank.readCharge(txid)).toBeNull();
  });
});

describe("connections", () => {
  test("are kept open between calls", async () => {
    const { bank, requests } = await mockBank(() => [404]);
    for (let call = 0; call < 10; call++) await bank.readCharge(txid);
    expect(new Set(requests.map(({ socket }) => socket)).size).toBeLessThanOrEqual(2);
  });

  test("are given up on when the bank says nothing", async () => {
    const bank = await always(HANG, { env: { PIX_TIMEOUT_SECONDS: "1" } });
    await expect(bank.readCharge(txid)).rejects.toThrow("no reply from the bank (TIMEOUT)");
  });

  test("follow no redirect", async () => {
    const { bank, requests } = await mockBank(() => [307, "", { location: "/elsewhere" }]);
    await expect(bank.readCharge(txid)).rejects.toThrow("307");
    expect(requests).toHaveLength(1);
  });
});

describe("charges", () => {
  const location = "qr.bank.example/v2/9d36b84f";
  test.each([
    { location },
    { loc: { location } },
    { location: `https://${location}`, pixCopiaECola: null },
  ])("the code is built from %j", async (fields) => {
    const env = { PIX_MERCHANT_NAME: "Ingressos São João", PIX_MERCHANT_CITY: "Maceió" };
    const bank = await always([201, { status: "ATIVA", ...fields }], { env });
    expect(parsePix((await bank.createCharge(chargeFor(txid))).pixCode)).toMatchObject({
      type: "DYNAMIC",
      url: location,
      merchantName: "Ingressos Sao Joao",
      merchantCity: "Maceio",
    });
  });

  test.each([[[409]], [[500]], [[201, "<html>"]], [DROP]])(
    "a PUT that ends in %j is followed by a GET",
    async (PUT) => {
      const found = await mockBank(byMethod({ PUT, GET: [200, ACTIVE] }));
      expect(await found.bank.createCharge(chargeFor(txid))).toEqual({
        pixCode: "a code",
        pix: [],
      });
      const missing = await mockBank(byMethod({ PUT, GET: [404] }));
      await expect(missing.bank.createCharge(chargeFor(txid))).rejects.toThrow("Creating a charge");
    },
  );

  test("a 400 in the bank's words means an unknown charge; a proxy's 400 does not", async () => {
    expect(await (await always([400, named("txid_invalido")])).readCharge(txid)).toBeNull();
    await expect((await always([400, "<html>"])).readCharge(txid)).rejects.toThrow("400");
  });

  test("a charge that won't be removed is never taken to be closed, whatever its dates say", async () => {
    const calendario = { criacao: "2027-03-02T14:00:00Z", expiracao: "900" };
    const { bank } = await mockBank(
      byMethod({ PATCH: [400], GET: [200, { ...ACTIVE, calendario }] }),
    );
    await expect(bank.removeCharge(txid)).rejects.toThrow("Removing a charge");
  });

  test("a charge that was paid shows its Pix, even if the bank let it be removed", async () => {
    const replies = { PATCH: [200, ACTIVE], GET: [200, { ...ACTIVE, pix: [PIX] }] };
    const { bank } = await mockBank(byMethod(replies));
    expect((await bank.removeCharge(txid)).pix).toHaveLength(1);
  });

  test("new fields, new statuses, nulls, numbers and lone objects are all read", async () => {
    const devolucoes = { id: "MED1", valor: 10.1, status: "EM_ANALISE", natureza: "MED_NOVO" };
    const pix = { ...PIX, txid: null, valor: "329.9", horario: "2027-03-01T09:00:00", devolucoes };
    const bank = await always([200, { status: "NOVO", calendario: null, extra: 1, pix }]);
    const returns = [
      { id: "MED1", reference: null, amountCents: 10_10, state: "processing", isForced: true },
    ];
    expect(await bank.readCharge(txid)).toEqual({
      pixCode: null,
      pix: [{ endToEndId, txid, amountCents: 329_90, settledAt: NOON, returns }],
    });
  });

  test.each([{ valor: "330,00" }, { valor: "330.001" }, { valor: -1 }, { horario: "01/03/2027" }])(
    "a Pix with %j is never guessed at",
    async (changes) => {
      const bank = await always([200, { ...ACTIVE, pix: [{ ...PIX, ...changes }] }]);
      await expect(bank.readCharge(txid)).rejects.toThrow(Object.keys(changes)[0]);
    },
  );

  test("every amount survives being written and read", () => {
    const survives = (cents) => amountInCents.parse(writeAmount(cents)) === cents;
    fc.assert(fc.property(fc.integer({ min: 0, max: 999_999_999_999 }), survives), {
      seed: 1,
      numRuns: 5000,
    });
  });
});

describe("listing", () => {
  test("a long period is asked for in parts that leave no gap", async () => {
    const { bank, requests } = await mockBank(() => [200, { parametros: {} }]);
    await collect(bank.listPix(NOON, shift(NOON, 9 * DAY)));
    const days = requests.map(({ query }) =>
      [query.inicio, query.fim].map((time) => time.slice(8, 10)),
    );
    expect(days.join(" ")).toBe("01,05 05,09 09,10");
  });

  test("with no page count, it reads until a page is empty, with one end time", async () => {
    const pages = [[PIX], [{ ...PIX, endToEndId: newId(), txid: undefined }, { valor: "?" }], null];
    const { bank, requests } = await mockBank(({ query }) => [
      200,
      { pix: pages[query["paginacao.paginaAtual"]] },
    ]);
    expect(await collect(bank.listPix(NOON, shift(NOON, HOUR)))).toMatchObject([
      { txid },
      { txid: null },
    ]);
    expect(requests.map(({ query }) => query.fim)).toEqual(Array(3).fill("2027-03-01T13:00:00Z"));
  });

  test.each([
    ["ignores the page number", [200, { pix: [PIX] }]],
    ["answers with something else", [200, { message: "ok" }]],
    ["has no such path", [404]],
  ])("a bank that %s fails the listing", async (_, reply) => {
    await expect(collect((await always(reply)).listPix(NOON, NOON))).rejects.toThrow(
      BankUnavailable,
    );
  });
});

describe("callbacks", () => {
  test("a webhook that the bank turns down fails without quoting its secret", async () => {
    const url = "https://tickets.example/hook/secret";
    const GET = [200, { webhookUrl: "https://old.example" }];
    const { bank } = await mockBank(byMethod({ PUT: [400, named("webhook_invalido", url)], GET }));
    await expect(bank.registerWebhook(url)).rejects.toThrow(
      /^Registering the webhook: the bank answered 400 \(webhook_invalido\)$/,
    );
  });

  test("a batch gives each possible txid of ours once", () => {
    const other = newId();
    const pix = [
      PIX,
      null,
      { txid: "short" },
      { txid: 7 },
      { txid: `${txid}\0` },
      PIX,
      { txid: other },
    ];
    expect(readCallback({ pix }).txids).toEqual([txid, other]);
    expect(readCallback({ pix: PIX }).txids).toEqual([txid]);
  });

  test("a ping, or any other body, gives none", () => {
    const body = fc.oneof(fc.anything(), fc.record({ pix: fc.anything() }));
    fc.assert(
      fc.property(body, (value) => readCallback(value).txids.length === 0),
      { seed: 1 },
    );
  });
});
