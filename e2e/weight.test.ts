import { gzipSync } from "node:zlib";
import { expect, test } from "vitest";
import { see, startProduct } from "./support";

const { demo, open } = await startProduct({ samples: true });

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
  await see(page, "Marina Solfar: Turnê Maré");
  const beforeHome = requests.length;
  await page.waitForLoadState("networkidle");

  const loads = await Promise.all(requests.map(weigh));
  const scripts = loads.slice(0, beforeHome).filter(({ pathname }) => pathname.endsWith(".js"));
  const calls = loads.map(({ pathname }) => pathname).filter((path) => path.startsWith("/api/"));
  console.log(`Gzipped: ${kilobytes(scripts)} kB of JavaScript, ${kilobytes(loads)} kB in all`);
  expect(calls).toEqual(["/api/events"]);
  expect(kilobytes(scripts)).toBeGreaterThan(0);
  expect(kilobytes(scripts)).toBeLessThanOrEqual(450);
  expect(kilobytes(loads)).toBeLessThanOrEqual(700);
});

test("a shared link asks for its show and its listings at once", async () => {
  const { dates } = await demo.api("GET", "/events/mare-tour");
  const page = await open({ path: null });
  const asked = [];
  await page.route("**/api/**", (route) => asked.push(new URL(route.request().url()).pathname));
  await page.goto(`/e/mare-tour?date=${dates[0].id}`);
  // No request is ever answered, so neither can have waited for the other.
  await expect
    .poll(() => asked.sort())
    .toEqual(["/api/events/mare-tour", "/api/events/mare-tour/listings"]);
});
