import { readFileSync } from "node:fs";
import { expect, test } from "vitest";
import { mockBank, named } from "./support/mock-bank";
import { newId } from "./support/sandbox";

const docs = readFileSync(new URL("../../../docs/pix.md", import.meta.url), "utf8");

/** The example's settings, less the addresses and the certificate, which are the mock's own. */
const example = Object.fromEntries(
  [...docs.matchAll(/^ +(PIX_\w+)='?(.*?)'?$/gm)]
    .map(([, name, value]) => [name, value])
    .filter(([name]) => !/_(URL|FILE)$/.test(name)),
);

/** Answers as Efí's docs say that it does. */
function efi() {
  let webhookUrl;
  return ({ method, path, headers, body }) => {
    if (path.startsWith("/v2/webhook/") && method === "PUT") {
      if (headers["x-skip-mtls-checking"] !== "true") return [400, named("webhook_invalido")];
      ({ webhookUrl } = JSON.parse(body));
      return [201, { webhookUrl }];
    }
    if (path.startsWith("/v3/gn/pix/")) {
      return webhookUrl
        ? [201, { status: "EM_PROCESSAMENTO" }]
        : [400, named("conta_chave_sem_webhook")];
    }
    return webhookUrl && path.startsWith("/v2/gn/pix/enviados/id-envio/")
      ? [200, { status: "REALIZADO" }]
      : [404, named("nao_encontrado")];
  };
}

test("the docs' settings for Efí register a webhook and send a payout", async () => {
  const { bank, tokenRequests } = await mockBank(efi(), { env: example });
  const payout = { id: newId(), pixKey: "ana@example.com", amountCents: 5 };
  await bank.registerWebhook("https://tickets.invalid/hook");
  expect(await bank.sendPayout(payout)).toEqual({ state: "processing" });
  expect(await bank.readPayout(payout.id)).toMatchObject({ state: "done" });
  expect(JSON.parse(tokenRequests[0].body)).toMatchObject({ grant_type: "client_credentials" });
  expect(bank.sendsAtOnce).toBe(1);
});
