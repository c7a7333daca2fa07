import { expect, test, vi } from "vitest";
import { control, field, press, see, signUp, startProduct } from "./support";
import { crowdedShow, fillWallet } from "./support/crowd";
import { paymentPage } from "./support/journeys";
import { NETWORK_ERRORS, unreliableLine } from "./support/network";

const { demo, open } = await startProduct();
const { show } = await crowdedShow(demo, 140);

async function openOnLine(as) {
  const page = await open({ as, path: null, allowErrors: NETWORK_ERRORS });
  return { page, line: await unreliableLine(page) };
}

/** Scrolls down until this shows, tapping "Try again" on the way if told to. */
const scrollTo = (page, target, { retry = false } = {}) =>
  vi.waitFor(
    async () => {
      await page.mouse.move(30, 500);
      await page.mouse.wheel(0, 2500);
      if (retry) await control(page, "Try again").evaluateAll(([button]) => button?.click());
      expect(await target.count()).toBeGreaterThan(0);
    },
    { timeout: 90_000, interval: 200 },
  );

test("buys the 140th listing on a slow, failing line, and opens that ticket offline", async () => {
  const buyer = await signUp(demo);
  const { page, line } = await openOnLine(buyer);
  // Each different request fails the first time, in one way after another.
  const tried = new Set();
  const faults = ["busy", "cut", "lostReply", "proxyError"];
  line.latency = 400;
  line.faultFor = ({ href }) => (tried.has(href) ? "none" : faults[tried.add(href).size % 4]);

  await page.goto(`/e/${show.id}`);
  const last = control(page, /^Select .*R\$239\.00 each/);
  await scrollTo(page, last, { retry: true });
  await last.click();
  await press(page, "Continue");
  await expect.poll(() => field(page, "Delivery e-mail").inputValue()).toBe(buyer.email);
  line.faultFor = ({ href }) => (tried.has(href) ? "none" : (tried.add(href), "lostReply"));
  await press(page, "Pay");
  await see(page, "We didn't hear back");
  await press(page, "Pay");
  await press(paymentPage(page), "Pay at the sandbox bank", "link");
  await press(paymentPage(page), "Pay R$262.90");
  await see(page, "Your ticket");
  await see(page, "Paid");
  await press(page, "Back");
  await control(page, /Maré Alta.*Paid/).waitFor();
  expect((await demo.api("GET", "/orders", undefined, buyer)).items).toHaveLength(1);
  expect(line.worstRush().count).toBeLessThan(8);

  line.faultFor = () => "cut";
  await page.goto("/wallet");
  await see(page, /^You're offline/);
  await press(page, /Maré Alta.*Paid/);
  await see(page, "Your ticket");
  await see(page, /R\$262\.90/);
});

test.each(["busy", "cut"] as const)(
  "a next page that is %s shows Try again, and is not asked for in a loop",
  async (fault) => {
    const { page, line } = await openOnLine(undefined);
    line.latency = 400;
    line.faultFor = ({ searchParams }) => (searchParams.has("cursor") ? fault : "none");
    await page.goto(`/e/${show.id}`);
    await scrollTo(page, control(page, "Try again"));
    await page.mouse.wheel(0, 2500);
    await page.waitForTimeout(2000);
    expect(line.requests.filter(({ name }) => name.includes("cursor")).length).toBeLessThan(4);

    line.faultFor = () => "none";
    await scrollTo(page, control(page, /^Select .*R\$1[6-9]\d\.00 each/), { retry: true });
  },
);

test("a list under another screen loads no more, and Back finds it as it was", async () => {
  const { page, line } = await openOnLine(await signUp(demo));
  await page.goto(`/e/${show.id}`);
  await control(page, /^Select .*R\$100\.00 each/).waitFor();
  await page.mouse.move(30, 500);
  await page.mouse.wheel(0, 1200);
  await press(page, /^Select .*R\$107\.00 each/);
  const neighbour = control(page, /^Select .*R\$108\.00 each/);
  const place = await neighbour.boundingBox();

  await press(page, "Continue");
  await see(page, "Check your order");
  await page.waitForTimeout(1000);
  expect(line.requests.filter(({ name }) => name.includes("cursor"))).toEqual([]);

  await press(page, "Back");
  await expect.poll(() => neighbour.boundingBox()).toEqual(place);
  await scrollTo(page, control(page, /^Select .*R\$239\.00 each/));
});

test("a wallet of 103 orders opens whole offline, after any number of starts", async () => {
  const buyer = await signUp(demo);
  const { orders } = await fillWallet(demo, buyer, 103);
  const { page, line } = await openOnLine(buyer);
  const stored = () => page.evaluate(() => Object.values(localStorage).join());
  const missing = async () => {
    const text = await stored();
    return orders.filter(({ id }) => !text.includes(id)).length;
  };
  await page.goto("/");
  await expect.poll(missing).toBe(0);

  // Under a ticket, too, the Wallet draws only a screenful of them.
  await press(page, "Wallet");
  await control(page, /Lua Nova.*Paid/)
    .first()
    .click();
  await see(page, "Your ticket");
  expect(await page.getByText("Lua Nova").count()).toBeLessThan(30);

  // A start that gets only the first page must not cut the list short.
  line.faultFor = ({ searchParams }) => (searchParams.has("cursor") ? "busy" : "none");
  await page.goto("/wallet");
  await see(page, /^Couldn't update/);
  line.faultFor = () => "cut";
  for (const { id } of [orders[0], orders.at(-1)]) {
    await page.goto(`/orders/${id}`);
    await see(page, "Lua Nova");
  }
  expect(await missing()).toBe(0);
});
