import fc from "fast-check";
import { expect, test } from "vitest";
import { rounds } from "../server/test/support/rounds";
import {
  addListing,
  addShow,
  placeOrder,
  savePixKey,
  signUp,
  startProduct,
  VENUE,
} from "./support";
import { crowdedShow, fillWallet } from "./support/crowd";
import { NETWORK_ERRORS, unreliableLine, type Fault } from "./support/network";

// Walks the real screens at random, over long lists and a bad connection. The seed fixes the
// choices, though not the moment at which each reply lands. SEED picks other walks.

const SEED = Number(process.env.SEED ?? 1);
const WALKS = rounds(2, 6);
const STEPS = rounds(35, 300);
/** Each step may ask again, and so may a reconnection. A loop asks hundreds of times. */
const MOST_REPEATS = 20;

const { demo, open } = await startProduct();
const { show, seller, listings } = await crowdedShow(demo, 140);
const shows = Array.from({ length: 60 }, (_, n) => ({ ...show, id: `b${n}`, name: `Band ${n}` }));
await demo.operator("PUT", "/catalogue", { venues: [VENUE], events: shows });

const fan = await signUp(demo);
await savePixKey(demo, fan);
const statuses = ["paid", "delivered", "completed", "disputed"];
const { orders } = await fillWallet(demo, fan, 53, statuses);
const ownListing = await addListing(demo, fan, await addShow(demo), { quantityTotal: 10 });
const sales = [];
for (const status of statuses) {
  sales.push(await placeOrder(demo, { buyer: seller, seller: fan, listing: ownListing }, status));
}

const WEATHERS: { latency: number; faults: Fault[] }[] = [
  { latency: 0, faults: ["none"] },
  { latency: 400, faults: ["none"] },
  { latency: 100, faults: ["none", "none", "busy"] },
  { latency: 200, faults: ["none", "none", "none", "cut", "lostReply", "proxyError"] },
  { latency: 0, faults: ["busy"] },
  { latency: 0, faults: ["cut"] },
];
const LONG_LISTS = [
  [`/e/${show.id}`, /^Select /],
  ["/wallet", /Lua Nova/],
  ["/", /^Band/],
];
const TYPED = ["band 4", "maré", "...", "150", "ana@gmial.com", "<b>&", "x".repeat(300), ""];
/** These would end the account that every walk shares. */
const LEFT_ALONE = /Delete (my )?account|Change password/;
const CRASHED = "Something went wrong on this screen";

/** A walk may sign out. The server never hears of it, and the next page load is signed in again. */
async function keepSession(page) {
  await page.route("**/api/auth/logout", (route) => route.abort());
  const session = JSON.stringify({ token: fan.token, userId: fan.id });
  await page.addInitScript((value) => localStorage.setItem("repasse.session", value), session);
}

function walker(page, line, seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 100 * STEPS });
  const [forSteps, forFaults] = [numbers.splice(0, 10 * STEPS), numbers];
  const pick = (options, source = forSteps) => options[source.pop() % options.length];

  /** The controls that a finger could reach now, with their centres. */
  const reachable = (selector) =>
    page.evaluate(
      (selector) =>
        [...document.querySelectorAll(selector)].flatMap((node) => {
          const { x, y, width, height } = node.getBoundingClientRect();
          const centre = { x: x + width / 2, y: y + height / 2 };
          const name = node.getAttribute("aria-label") ?? node.textContent;
          return node.contains(document.elementFromPoint(centre.x, centre.y))
            ? { name, ...centre }
            : [];
        }),
      selector,
    );

  async function tap(clickCount = 1, selector = "[role=button], [role=radio], [role=img]") {
    const control = pick((await reachable(selector)).filter(({ name }) => !LEFT_ALONE.test(name)));
    if (control) await page.mouse.click(control.x, control.y, { clickCount });
    return control?.name;
  }

  const steps = {
    tap: () => tap(),
    doubleTap: () => tap(2),
    async type() {
      const name = await tap(1, "input, textarea");
      if (name) await page.keyboard.insertText(pick(TYPED));
      return name;
    },
    async scroll() {
      await page.mouse.move(30, 300);
      const distance = pick([400, 2500, 2500, -1500]);
      for (let turn = 0; turn < 4; turn++) await page.mouse.wheel(0, distance);
      return distance;
    },
    async visit() {
      const event = `/e/${show.id}`;
      const path = pick([
        ...["/", "/wallet", "/wallet", "/sales", "/listings", "/notices", event, event],
        `${event}?listing=${pick(listings).id}`,
        `/orders/${pick(orders).id}`,
        `/sales/${pick(sales).id}`,
      ]);
      await page.goto(path);
      return path;
    },
    /** Opens a long list, and scrolls past its first page as the connection turns bad. */
    async plunge() {
      Object.assign(line, { latency: 0, faultFor: () => "none" });
      const [path, row] = pick(LONG_LISTS);
      await page.goto(path);
      await page.getByRole("button", { name: row }).first().waitFor();
      const weather = await steps.weather(WEATHERS.slice(1));
      await page.mouse.move(30, 300);
      for (let turn = 0; turn < 12; turn++) {
        await page.mouse.wheel(0, 1500);
        await page.waitForTimeout(50);
      }
      return `${path} in ${weather}`;
    },
    async weather(weathers = WEATHERS) {
      const { latency, faults } = pick(weathers);
      Object.assign(line, { latency, faultFor: () => pick(faults, forFaults) });
      return `${latency} ms, ${faults}`;
    },
    async sellerEdits() {
      const edit = pick([{ unitPriceCents: 90_00 }, { status: "paused" }, { status: "active" }]);
      await demo.api("PATCH", `/listings/${pick(listings).id}`, edit, seller);
      return JSON.stringify(edit);
    },
  };
  const odds = {
    tap: 9,
    scroll: 4,
    visit: 2,
    plunge: 1,
    weather: 2,
    doubleTap: 1,
    type: 1,
    sellerEdits: 1,
  };
  const kinds = Object.entries(odds).flatMap(([kind, count]) => Array(count).fill(kind));
  return async (kind = pick(kinds)) => `${kind} ${await steps[kind]()}`;
}

test.each(Array.from({ length: WALKS }, (_, n) => SEED * 1000 + n))(
  "walk %i meets no error, blank screen or storm of requests",
  async (seed) => {
    const viewport = seed % 2 ? { width: 320, height: 568 } : { width: 390, height: 844 };
    const page = await open({ as: fan, path: null, viewport, allowErrors: NETWORK_ERRORS });
    const line = await unreliableLine(page);
    await keepSession(page);
    const step = walker(page, line, seed);
    const shown = () => page.locator("body").innerText();

    const trail = [await step("plunge")];
    for (let taken = 0; taken < STEPS; taken++) {
      const after = `After:\n${trail.slice(-15).join("\n")}\n`;
      await expect.poll(shown, { message: after }).toMatch(/\w/);
      // A person's pace.
      await page.waitForTimeout(200);
      expect(await shown(), after).not.toContain(CRASHED);
      const rush = line.worstRush();
      expect(rush.count, `${after}${rush.name}`).toBeLessThanOrEqual(MOST_REPEATS);
      trail.push(await step());
    }
    expect(line.requests.length).toBeGreaterThan(0);
  },
);
