import { describe, expect, test } from "vitest";
import { BankUnavailable } from "../../src/bank/bank";
import { byMethod, DROP, mockBank, named, OPERATOR_KEY, problem } from "./support/mock-bank";
import { newId } from "./support/sandbox";

const SELLER_KEY = "saldo@seller.example";
const refund = { id: newId(), endToEndId: newId(), amountCents: 330_00 };
const payout = { id: newId(), pixKey: SELLER_KEY, amountCents: 300_00 };
const sends = {
  refund: (bank) => bank.sendRefund(refund),
  payout: (bank) => bank.sendPayout(payout),
};

async function outcome(kind, PUT, GET = [404], options?) {
  const { bank } = await mockBank(byMethod({ PUT, GET }), options);
  const result = await sends[kind](bank).catch((error) => {
    expect(error).toBeInstanceOf(BankUnavailable);
    return { state: "unknown", reason: error.message };
  });
  expect(JSON.stringify(result)).not.toMatch(/\.example|token-|our-secret|127\.0/);
  return result;
}

const eitherWay = [
  [[201, { status: "EM_PROCESSAMENTO" }], "processing"],
  [[201, { status: "AGENDADO" }], "processing"],
  [[201, { status: "NAO_REALIZADO" }], "failed"],
  [[201, "<html>"], "unknown"],
  [[204], "unknown"],
  [DROP, "unknown"],
  [[400, "<html>"], "unknown"],
  [[408], "unknown"],
  [[409, named("conflito")], "unknown"],
  [[500, named("erro_aplicacao", OPERATOR_KEY)], "unknown"],
  [[401], "blocked"],
  [[403, problem("AcessoNegado")], "blocked"],
  [[404], "blocked"],
  [[405], "blocked"],
  [[429], "blocked"],
  [[400, named("saldo_insuficiente")], "blocked"],
  [[422, named("pagamento_negado", "Limite diário excedido")], "blocked"],
];
const badRefund = (reason) => [400, problem("PixDevolucaoInvalida", reason)];

test.each([
  ...eitherWay.flatMap((row) => [
    ["refund", ...row],
    ["payout", ...row],
  ]),
  ["refund", badRefund(), "refused"],
  ["refund", badRefund("Viola a janela de tempo permitida."), "refused"],
  ["refund", badRefund("Prazo limite ultrapassado."), "refused"],
  ["refund", badRefund("Saldo insuficiente."), "blocked"],
  [
    "refund",
    badRefund("Com as devoluções prévias, excederia o valor do pix originário."),
    "exceeds",
  ],
  ["refund", [400, named("valor_devolucao_atingido")], "exceeds"],
  ["refund", [400, { erros: [{ mensagem: "A devolução excede o valor do Pix." }] }], "exceeds"],
  ["payout", [400, { erros: [{ codigo: "1", mensagem: "Chave inválida." }] }], "refused"],
  ["payout", [400, { erros: [{ mensagem: "Saldo insuficiente." }] }], "blocked"],
  ["refund", badRefund("Um id já utilizado por outra requisição."), "unknown"],
  ["refund", [400, named("pix_nao_encontrado")], "blocked"],
  ["payout", [400, named("chave_invalida", `Chave inválida: ${SELLER_KEY}`)], "refused"],
  ["payout", [404, named("chave_favorecido_nao_encontrada")], "refused"],
  ["payout", [422, named("pagamento_negado")], "refused"],
  ["payout", [400, named("chave_invalida", "A chave não é da conta autenticada.")], "blocked"],
  ["payout", [400, named("conta_chave_sem_webhook")], "blocked"],
  ["payout", [400, named("documento_bloqueado")], "blocked"],
  ["payout", [400, named("id_envio_duplicado")], "unknown"],
])("a %s answered with %j is %s", async (kind, PUT, state) => {
  expect((await outcome(kind, PUT)).state).toBe(state);
});

describe.each([
  ["refund", { status: "DEVOLVIDO", rtrId: "R1" }],
  ["payout", { status: "REALIZADO", endToEndId: "R1" }],
])("a %s", (kind, done) => {
  const rejection = [400, named("valor_invalido")];

  test("is refused only when a lookup finds nothing", async () => {
    expect(await outcome(kind, rejection, [200, done])).toMatchObject({
      state: "done",
      reference: "R1",
    });
    expect((await outcome(kind, rejection, [503])).state).toBe("unknown");
    expect((await outcome(kind, rejection, [400, named("erro")])).state).toBe("unknown");
    expect((await outcome(kind, rejection, [400, named("nao_encontrado")])).state).toBe("refused");
  });

  test("is blocked when our credentials get no token", async () => {
    const token = () => [400, { error: "invalid_client" }];
    expect((await outcome(kind, [201, done], [404], { token })).state).toBe("blocked");
  });

  test("that fails for lack of balance says so", async () => {
    const failed = { status: "NAO_REALIZADO", motivo: "Saldo insuficiente" };
    const reason = "the account's balance is too low";
    expect(await outcome(kind, [201, failed])).toEqual({
      state: "failed",
      blame: "operator",
      reason,
    });
  });
});

test("a payout goes to the configured paths, from the operator's key", async () => {
  const { bank, requests } = await mockBank(() => [200, { status: "REALIZADO" }]);
  await bank.sendPayout(payout);
  await bank.readPayout(payout.id);
  expect(requests.map(({ path }) => path)).toEqual([
    `/v3/send/${payout.id}`,
    `/v2/sent/${payout.id}`,
  ]);
  expect(JSON.parse(requests[0].body)).toEqual({
    valor: "300.00",
    pagador: { chave: OPERATOR_KEY },
    favorecido: { chave: SELLER_KEY },
  });
});

test("with payouts by hand, none is sent and an earlier one stays unknown", async () => {
  const { bank, requests } = await mockBank(() => [404], { env: { PIX_PAYOUTS: "manual" } });
  expect(bank.sendsPayouts).toBe(false);
  expect(await bank.sendPayout(payout)).toMatchObject({ state: "blocked" });
  await expect(bank.readPayout(payout.id)).rejects.toThrow(BankUnavailable);
  expect(requests).toEqual([]);
});
