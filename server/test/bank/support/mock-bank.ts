import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { onTestFinished } from "vitest";
import { createPixBank } from "../../../src/bank/pix-client";
import { readBankSettings } from "../../../src/bank/settings";
import { stoppedClock } from "./sandbox";

export const OPERATOR_KEY = "pix@operator.example";

/** Replies that are no reply. */
export const DROP = "drop";
export const HANG = "hang";

export function settingsFrom(env) {
  const read = readBankSettings(env);
  if ("problems" in read) throw new Error(read.problems.join("\n"));
  return read.settings;
}

/**
 * A client, and a loopback bank that answers it with `answer(request)`: [status, body], DROP or
 * HANG. Tokens are issued as token-1, token-2… unless `token` answers instead.
 */
export async function mockBank(answer, { env: changes = {}, token = undefined } = {}) {
  const requests = [];
  const tokenRequests = [];
  const server = createServer(async (incoming, response) => {
    const { pathname: path, searchParams } = new URL(incoming.url, "http://127.0.0.1");
    const { method, headers, socket } = incoming;
    const query = Object.fromEntries(searchParams);
    const request = { method, path, query, headers, socket, body: await text(incoming) };
    const isToken = path === "/token";
    const count = (isToken ? tokenRequests : requests).push(request);
    const reply = isToken
      ? (token?.(count) ?? [200, { access_token: `token-${count}`, expires_in: 3600 }])
      : answer(request);
    if (reply === DROP) socket.destroy();
    if (!Array.isArray(reply)) return;
    const [status, body = "", replyHeaders] = reply;
    response.writeHead(status, replyHeaders);
    response.end(typeof body === "string" ? body : JSON.stringify(body));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  const origin = `http://127.0.0.1:${server.address().port}`;
  const env = {
    PIX_BASE_URL: `${origin}/v2`,
    PIX_TOKEN_URL: `${origin}/token`,
    PIX_CLIENT_ID: "our-id",
    PIX_CLIENT_SECRET: "our-secret",
    PIX_KEY: OPERATOR_KEY,
    PIX_PAYOUTS: "api",
    PIX_PAYOUT_SEND_PATH: "/v3/send",
    PIX_PAYOUT_LOOKUP_PATH: "/v2/sent",
    ...changes,
  };
  const clock = stoppedClock();
  const bank = createPixBank(settingsFrom(env), clock);
  onTestFinished(async () => {
    await bank.close();
    server.closeAllConnections();
    server.close();
  });
  return { bank, clock, env, requests, tokenRequests };
}

export const named = (nome, mensagem = "") => ({ nome, mensagem });
export const problem = (name, razao = "") => ({
  type: `https://pix.bcb.gov.br/api/v2/error/${name}`,
  violacoes: [{ razao }],
});
export const byMethod = (replies) => (request) => replies[request.method];
export const always = async (reply, options?) => (await mockBank(() => reply, options)).bank;
