import { DAY, shift } from "@repasse/domain";
import { beforeAll, describe, expect, test, vi } from "vitest";
import { createPixBank } from "../../src/bank/pix-client";
import { STANDARD_SCOPES } from "../../src/bank/settings";
import { sandboxBankSettings } from "../../src/sandbox/bank";
import { chargeFor, collect, newId, startSandbox, stoppedClock } from "../bank/support/sandbox";
import { openTestDatabase } from "../support/database";
import { loadStandard, PATCHES } from "./standard";

const API = "/sandbox/bank/v2";
const standard = loadStandard();
const exchanges = [];
let callbacks;

function record(app) {
  app.addHook("onSend", async (request, reply, payload) => {
    if (!request.url.startsWith(API)) return;
    exchanges.push({
      method: request.method.toLowerCase(),
      path: request.url.slice(API.length).split("?")[0],
      query: { ...request.query },
      request: { type: request.headers["content-type"], body: request.body },
      status: reply.statusCode,
      reply: { type: reply.getHeader("content-type"), body: payload && JSON.parse(payload) },
    });
  });
}

// Every call of the client that the standard covers, with each of the sandbox's answers to it.
beforeAll(async () => {
  const clock = stoppedClock();
  const database = await openTestDatabase();
  const sandbox = await startSandbox({ database, clock, prepare: record });
  const settings = sandboxBankSettings(sandbox.origin);
  const bank = createPixBank(settings, clock);
  const listToday = (filter?) =>
    collect(bank.listPix(shift(clock.now(), -DAY), clock.now(), filter));

  await bank.readWebhook();
  await bank.registerWebhook(`${sandbox.origin}/hook/secret`);
  await bank.registerWebhook("https://tickets.invalid/hook").catch(() => {});
  await listToday();

  const [paid, removed] = [newId(), newId()];
  for (const txid of [paid, paid, removed]) {
    await bank.createCharge(chargeFor(txid, { description: "Maré Alta ".repeat(20) }));
  }
  const endToEndId = await sandbox.pay(paid);
  for (const txid of [removed, removed, paid, newId()]) await bank.removeCharge(txid);

  const refund = { id: newId(), endToEndId, amountCents: 300_00 };
  for (const each of [refund, refund, { ...refund, endToEndId: newId() }]) {
    await bank.sendRefund(each);
  }
  await sandbox.control("POST", "force-return", { endToEndId });
  clock.advance(DAY);
  await Promise.all([bank.readCharge(paid), bank.readPix(endToEndId), bank.readPix(newId())]);
  await listToday({ withReturns: true });

  await sandbox.setFaults({ down: true });
  await bank.readCharge(paid).catch(() => {});

  await vi.waitUntil(() => sandbox.callbacks.length === 3, 30_000);
  callbacks = sandbox.callbacks.map(({ body }) => body);
  await Promise.all([bank.close(), sandbox.close()]);
  await database.close();
});

test("the run reaches every operation that we use, in success and in failure", () => {
  expect([...new Set(exchanges.map(standard.nameOf))].sort()).toEqual([
    "get /cob/{txid} 200",
    "get /cob/{txid} 404",
    "get /cob/{txid} 503",
    "get /pix 200",
    "get /pix/{e2eid} 200",
    "get /pix/{e2eid} 404",
    "get /pix/{e2eid}/devolucao/{id} 200",
    "get /pix/{e2eid}/devolucao/{id} 404",
    "get /webhook/{chave} 200",
    "get /webhook/{chave} 404",
    "patch /cob/{txid} 200",
    "patch /cob/{txid} 400",
    "patch /cob/{txid} 404",
    "put /cob/{txid} 201",
    "put /cob/{txid} 409",
    "put /pix/{e2eid}/devolucao/{id} 201",
    "put /pix/{e2eid}/devolucao/{id} 400",
    "put /pix/{e2eid}/devolucao/{id} 404",
    "put /webhook/{chave} 200",
    "put /webhook/{chave} 400",
  ]);
});

test("the client's requests and the sandbox's replies follow the standard", () => {
  expect(exchanges.flatMap(standard.checkExchange)).toEqual([]);
});

test("the sandbox's callbacks follow the standard", () => {
  expect(callbacks.flatMap(standard.checkCallback)).toEqual([]);
});

test("the client asks for exactly the scopes that its calls need", () => {
  expect(new Set(exchanges.flatMap(standard.scopesFor))).toEqual(new Set(STANDARD_SCOPES));
});

test.each(Object.keys(PATCHES))("the file needs its patch: %s", (name) => {
  const others = Object.values(PATCHES).filter((patch) => patch !== PATCHES[name]);
  expect(exchanges.flatMap(loadStandard(others).checkExchange)).not.toEqual([]);
});

describe("control: a bad message fails", () => {
  test.each([
    ["put /cob/{txid} 201", "valor/original", ({ request }) => (request.body.valor.original = 330)],
    [
      "put /cob/{txid} 201",
      "valor/original",
      ({ request }) => (request.body.valor.original = "R$ 1.000"),
    ],
    ["put /cob/{txid} 201", "chave", ({ request }) => delete request.body.chave],
    ["put /cob/{txid} 201", "140", ({ request }) => (request.body.solicitacaoPagador += "!")],
    ["put /cob/{txid} 201", "txid", (exchange) => (exchange.path += "-1")],
    ["put /cob/{txid} 201", "must not answer 200", (exchange) => (exchange.status = 200)],
    ["get /cob/{txid} 200", "status", ({ reply }) => (reply.body.status = "EXPIRADA")],
    ["get /cob/{txid} 404", "must not be", ({ reply }) => (reply.type = "text/html")],
    ["get /pix 200", "inicio", ({ query }) => (query.inicio = "2027-03-01")],
    ["get /pix 200", "1000", ({ query }) => (query["paginacao.itensPorPagina"] = "1001")],
    ["get /pix 200", "additional", ({ query }) => (query.pagina = "0")],
    ["get /pix/{e2eid} 200", "rtrId", ({ reply }) => delete reply.body.devolucoes[0].rtrId],
  ])("%s, spoilt at %s", (name, fault, spoil) => {
    const exchange = structuredClone(exchanges.find((each) => standard.nameOf(each) === name));
    spoil(exchange);
    expect(standard.checkExchange(exchange).join()).toContain(fault);
  });

  test("a callback with no time", () => {
    const pix = [{ ...callbacks[0].pix[0], horario: undefined }];
    expect(standard.checkCallback({ pix }).join()).toContain("horario");
  });
});
