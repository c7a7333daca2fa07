import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { see, startProduct } from "./support";

const { open } = await startProduct({ samples: true });

const kilobytes = (loads) => loads.reduce((total, { bytes }) => total + bytes, 0) / 1000;

async function weigh(request) {
  const { pathname } = new URL(request.url());
  const response = await request.response();
  const { responseBodySize, responseHeadersSize } = await request.sizes();
  // Brotli is smaller still, but a browser asks for it only from a secure origin.
  const isBrotli = response.headers()["content-encoding"] === "br";
  const body = isBrotli ? gzipSync(await response.body(), { level: 9 }).length : responseBodySize;
  return { pathname, bytes: body + responseHeadersSize };
}

test("a first visit reaches Home with one API request and few bytes", async () => {
  const page = await open({ path: null });
  const requests = [];
  page.on("request", (request) => requests.push(request));
  await page.goto("/");
  await see(page, "Marina Solfar: Maré Tour");
  await page.waitForLoadState("networkidle");

  const loads = await Promise.all(requests.map(weigh));
  const scripts = loads.filter(({ pathname }) => pathname.endsWith(".js"));
  const calls = loads.map(({ pathname }) => pathname).filter((path) => path.startsWith("/api/"));
  console.log(`Gzipped: ${kilobytes(scripts)} kB of JavaScript, ${kilobytes(loads)} kB in all`);
  expect(calls).toEqual(["/api/events"]);
  expect(kilobytes(scripts)).toBeGreaterThan(0);
  expect(kilobytes(scripts)).toBeLessThanOrEqual(480);
  expect(kilobytes(loads)).toBeLessThanOrEqual(700);
});
