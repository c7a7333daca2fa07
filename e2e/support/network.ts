import { setTimeout as pause } from "node:timers/promises";

/** What Chromium logs when one of the faults below strikes. */
export const NETWORK_ERRORS = /net::ERR_|status of 50[23]/;

const FAULTS = {
  none: (route) => route.continue(),
  cut: (route) => route.abort("connectionrefused"),
  /** The server carries the request out, and its reply never arrives. */
  lostReply: (route) => route.fetch().then(() => route.abort("timedout")),
  /** Our own server's refusal, which carries its time. */
  busy: (route) =>
    route.fulfill({
      status: 503,
      headers: { "x-server-time": new Date().toISOString(), "x-repasse-mode": "demo" },
      json: { code: "unavailable", message: "Try again soon." },
    }),
  proxyError: (route) => route.fulfill({ status: 502, body: "<h1>Bad Gateway</h1>" }),
};
export type Fault = keyof typeof FAULTS;

/**
 * Puts a line between a page and the API. Set `latency`, and `faultFor` to choose what befalls
 * each request.
 */
export async function unreliableLine(page) {
  const line = {
    latency: 0,
    faultFor: (() => "none") as (url: URL) => Fault,
    requests: [] as { at: number; name: string }[],
    /** The most times that one request was repeated within any five seconds. */
    worstRush() {
      const rushes = line.requests.map(({ at, name }) => ({
        name,
        count: line.requests.filter((r) => r.name === name && r.at >= at && r.at < at + 5000)
          .length,
      }));
      return rushes.sort((a, b) => b.count - a.count)[0] ?? { name: "", count: 0 };
    },
  };
  await page.route("**/api/**", async (route) => {
    const url = new URL(route.request().url());
    const name = `${route.request().method()} ${url.pathname}${url.search}`;
    line.requests.push({ at: performance.now(), name });
    const fault = line.faultFor(url);
    await pause(line.latency);
    // The page may have left, or closed, in the meantime.
    await FAULTS[fault](route).catch(() => {});
  });
  return line;
}
