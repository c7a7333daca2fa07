import { SERVER_TIME_HEADER } from "@repasse/domain";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { expect, it, onTestFinished } from "vitest";
import { Unreachable } from "../mobile/src/lib/api/api";
import { createHttpApi } from "../mobile/src/lib/api/http";

const OURS = { [SERVER_TIME_HEADER]: "2027-03-02T17:00:00.000Z" };

async function apiAnswered(answer: RequestListener) {
  const server = createServer(answer).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  return createHttpApi(`http://127.0.0.1:${port}/`, { token: () => "t0ken", onReply() {} });
}

it.for<[string, RequestListener]>([
  ["a dropped connection", (request) => request.socket.destroy()],
  ["a Wi-Fi portal's page", (_, reply) => reply.end("<h1>Accept our terms</h1>")],
  ["a proxy's 502", (_, reply) => reply.writeHead(502).end('{"message":"Bad gateway"}')],
  ["a proxy's 401", (_, reply) => reply.writeHead(401).end('{"code":"unauthorized"}')],
  ["a reply cut short", (_, reply) => reply.writeHead(200, OURS).end('{"id":"a')],
])("takes %s for no reply", async ([, answer]) => {
  await expect((await apiAnswered(answer)).getMe()).rejects.toBeInstanceOf(Unreachable);
});

it("passes on how long to wait", async () => {
  const api = await apiAnswered((_, reply) =>
    reply.writeHead(429, { ...OURS, "retry-after": "30" }).end('{"code":"too_many_requests"}'),
  );
  await expect(api.getMe()).rejects.toMatchObject({
    code: "too_many_requests",
    details: { retryAfterSeconds: 30 },
  });
});

it("words a code from a newer server as a general failure", async () => {
  const api = await apiAnswered((_, reply) => reply.writeHead(409, OURS).end('{"code":"new"}'));
  await expect(api.getMe()).rejects.toMatchObject({ code: "internal_error" });
});

it("keeps an id inside its segment of the path", async () => {
  const api = await apiAnswered(({ url, headers }, reply) =>
    reply.writeHead(200, OURS).end(JSON.stringify([url, headers.authorization])),
  );
  expect(await api.confirmOrder("../me?a#b")).toEqual([
    "/api/orders/..%2Fme%3Fa%23b/confirm",
    "Bearer t0ken",
  ]);
});
