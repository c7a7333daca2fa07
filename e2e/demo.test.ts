import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { createClient, ok, OPERATOR_TOKEN } from "../server/test/support/client";
import { runCli } from "../server/test/support/process";

test("the demo keeps its data through a kill, and lets no second one near it", async () => {
  const folder = await mkdtemp(join(tmpdir(), "repasse-demo-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const start = (port = "0") => {
    const demo = runCli(["demo", "--port", port, "--data", join(folder, "made/if/missing")], {
      OPERATOR_TOKEN,
    });
    onTestFinished(() => demo.stop());
    return demo;
  };

  const first = start();
  let origin = await first.ready();
  const api = createClient(() => [origin]);
  expect(origin).toMatch(/^http:\/\/127\.0\.0\.1:/);
  await expect.poll(first.output).toMatch(/Sample buyer: \S+@\S+, password/);
  const market = await api.market();
  const order = await api.orderIn("paid", market);
  await api.advance(3600);

  const [samePort, sameFolder] = await Promise.all([
    start(new URL(origin).port).exited,
    start().exited,
  ]);
  expect(samePort).toEqual({ code: 1, output: expect.stringContaining("is in use") });
  expect(sameFolder).toEqual({ code: 1, output: expect.stringContaining("Another Repasse demo") });

  const before = await api.now();
  await first.stop("SIGKILL");
  const second = start();
  origin = await second.ready();
  expect((await ok(market.buyer.get(`/orders/${order.id}`))).status).toBe("paid");
  expect((await api.now()).getTime()).toBeGreaterThan(before.getTime());
  await api.expectBooksToBalance();
  expect((await second.stop()).code).toBe(0);
});
