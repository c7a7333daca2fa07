import type { Order } from "@repasse/domain";
import type { CatalogueInput } from "@repasse/domain/operator";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { vi } from "vitest";
import type { Api, ApiHost } from "../../mobile/src/lib/api/api";
import { createHttpApi } from "../../mobile/src/lib/api/http";
import { MemoryBackend } from "../../mobile/src/lib/api/memory";

/** An `Api`, and what the bank, the operator and time can do behind it. */
export interface Backend {
  connect(host: ApiHost): Api;
  /** Returns the new time. */
  advance(milliseconds: number): Promise<Date>;
  addCatalogue(catalogue: CatalogueInput): Promise<void>;
  closeEvent(eventId: string, how: "end" | "cancel"): Promise<void>;
  pay(order: Order, buyer: Api): Promise<void>;
  resolve(order: Order, outcome: "completed" | "refunded"): Promise<void>;
  issueResetCode(user: { id: string; email: string }): Promise<string>;
  stop(): Promise<void>;
}

export async function startInMemory(): Promise<Backend> {
  const memory = new MemoryBackend();
  return {
    connect: (host) => memory.connect(host).api,
    async advance(milliseconds) {
      memory.advance(milliseconds);
      return memory.now;
    },
    addCatalogue: async (catalogue) => memory.addCatalogue(catalogue),
    closeEvent: async (id, how) => memory.setEventStatus(id, how === "end" ? "ended" : "cancelled"),
    pay: async (order) => memory.pay(order.id),
    resolve: async (order, outcome) => memory.move(order.id, `operator_${outcome}`),
    issueResetCode: async (user) => memory.issueResetCode(user.id),
    stop: async () => {},
  };
}

async function freePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

const OPERATOR_TOKEN = "contract-suite-operator-token-0123456789";

export async function startOverHttp(): Promise<Backend> {
  const data = await mkdtemp(join(tmpdir(), "repasse-contract-"));
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const command = ["server/src/cli/main.ts", "demo", "--empty", "--port", `${port}`];
  const demo = spawn(process.execPath, ["--import", "tsx", ...command, "--data", data], {
    cwd: join(import.meta.dirname, "../.."),
    env: { ...process.env, OPERATOR_TOKEN, PUBLIC_URL: url, RATE_LIMIT_SCALE: "1000" },
    stdio: ["ignore", "ignore", "inherit"],
  });
  const exited = once(demo, "exit");

  async function send(method: string, path: string, body?: object) {
    const response = await fetch(url + path, {
      method,
      headers: { authorization: `Bearer ${OPERATOR_TOKEN}`, "content-type": "application/json" },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  await Promise.race([
    vi.waitFor(() => send("GET", "/api/health"), { timeout: 150_000, interval: 200 }),
    exited.then(([code]) => Promise.reject(new Error(`The demo exited with code ${code}.`))),
  ]);

  return {
    connect: (host) => createHttpApi(url, host),
    async advance(milliseconds) {
      const { now } = await send("POST", "/sandbox/clock", { advanceSeconds: milliseconds / 1000 });
      return new Date(now);
    },
    addCatalogue: (catalogue) => send("PUT", "/api/operator/catalogue", catalogue),
    closeEvent: (id, how) => send("POST", `/api/operator/events/${id}/${how}`, {}),
    async pay(order, buyer) {
      await (await fetch(order.paymentUrl!)).text();
      const { paymentRef } = await buyer.getOrder(order.id);
      await send("POST", "/sandbox/bank/pay", { txid: paymentRef });
    },
    resolve: (order, outcome) =>
      send("POST", `/api/operator/orders/${order.id}/resolve`, { outcome }),
    issueResetCode: async ({ email }) =>
      (await send("POST", "/api/operator/reset-codes", { email })).code,
    async stop() {
      demo.kill();
      await exited;
      await rm(data, { recursive: true });
    },
  };
}
