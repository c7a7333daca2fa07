import { randomUUID } from "node:crypto";
import Fastify from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { sandboxBank } from "../../../src/sandbox/bank";

export const newId = () => randomUUID().replaceAll("-", "");

export function stoppedClock() {
  let now = Date.parse("2027-03-02T17:00:00Z");
  return { now: () => new Date(now), advance: (milliseconds) => void (now += milliseconds) };
}

/** The sandbox bank on a loopback port, with a webhook route that keeps what it is sent. */
export async function startSandbox({ database, clock, https, callbackOrigin, prepare }) {
  const app = Fastify({ https, forceCloseConnections: true });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler((error, _request, reply) =>
    reply.code(error.validation ? 422 : (error.status ?? error.statusCode ?? 500)).send({
      message: error.message,
    }),
  );
  prepare?.(app);
  const callbacks = [];
  app.post("/hook/*", async ({ url, body }) => void callbacks.push({ url, body }));
  await app.register(sandboxBank, { prefix: "/sandbox/bank", database, clock, callbackOrigin });
  const origin = await app.listen({ host: "127.0.0.1", port: 0 });

  const control = (method, path, payload?) =>
    app.inject({ method, url: `/sandbox/bank/${path}`, payload });
  return {
    app,
    origin,
    callbacks,
    control,
    pay: async (txid, options = {}): Promise<string> =>
      (await control("POST", "pay", { txid, ...options })).json().endToEndId,
    setFaults: (faults) => control("PUT", "faults", faults),
    statement: async () => (await control("GET", "statement")).json().items,
    close: () => app.close(),
  };
}

export const chargeFor = (txid, changes = {}) => ({
  txid,
  amountCents: 330_00,
  expiresInSeconds: 900,
  description: "2 × Maré Alta",
  ...changes,
});

export async function collect(pages) {
  const items = [];
  for await (const page of pages) items.push(...page);
  return items;
}
