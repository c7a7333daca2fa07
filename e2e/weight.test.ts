import { gzipSync } from "node:zlib";
import type { Route } from "playwright-core";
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
  expect(kilobytes(scripts)).toBeLessThanOrEqual(372);
  expect(kilobytes(loads)).toBeLessThanOrEqual(700);
});

const { dates } = await demo.api("GET", "/events/mare-tour");
const listingsOf = ({ id }) => `/api/events/mare-tour/listings?dateId=${id}`;

test.each([
  ["/e/mare-tour", dates[0]],
  [`/e/mare-tour?date=${dates[1].id}`, dates[1]],
])("%s asks for its show and listings once, ahead of the script", async (path, date) => {
  const page = await open({ path: null });
  const asked = [];
  page.on("request", (request) => asked.push(request.url().replace(demo.url, "")));
  const firstReads = () =>
    asked.filter((url) => ["/api/events/mare-tour", listingsOf(date)].includes(url));
  const script = new Promise<Route>((resolve) => page.route("**/index-*.js", resolve));
  await page.goto(path, { waitUntil: "commit" });
  await expect.poll(firstReads).toHaveLength(2);

  await (await script).continue();
  await see(page, "Select");
  await page.waitForLoadState("networkidle");
  expect(firstReads()).toHaveLength(2);
});

test("a second visit draws Home from the cache, with the server out of reach", async () => {
  const page = await open({ allowErrors: /ERR_FAILED/ });
  await see(page, "Marina Solfar: Turnê Maré");
  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await see(page, "Marina Solfar: Turnê Maré");
});
