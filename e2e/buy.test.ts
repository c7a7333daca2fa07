import { HOUR, MINUTE } from "@repasse/domain";
import jsQR from "jsqr";
import pMap from "p-map";
import { PNG } from "pngjs";
import { describe, expect, test, vi } from "vitest";
import {
  addListing,
  addShow,
  advanceClock,
  control,
  expectAccessible,
  field,
  openMarket,
  payOrder,
  placeOrder,
  press,
  see,
  signUp,
  startProduct,
  VENUE,
} from "./support";

const { demo, open } = await startProduct();

const GONE = "Those tickets are no longer available.";
const linkTo = (listing) => `/e/${listing.eventId}?listing=${listing.id}`;

async function paymentFrame(page) {
  const frame = await (await page.locator("iframe").elementHandle()).contentFrame();
  await frame.locator("#pix-code").waitFor();
  return frame;
}

/** A reserved order, with the app open on its payment screen. */
async function openPayment(options = {}) {
  const market = await openMarket(demo);
  const order = await placeOrder(demo, market, "reserved");
  const page = await open({ as: market.buyer, path: `/payment/${order.id}`, ...options });
  const frame = await paymentFrame(page);
  return { order, page, frame };
}

describe("buying", () => {
  test("takes 4 taps from Home to a page whose code copies and scans, then shows the ticket", async () => {
    const show = await addShow(demo, { name: "Quatro Toques" });
    await addListing(demo, await signUp(demo), show);
    const buyer = await signUp(demo);
    const page = await open({ as: buyer });
    for (const name of [/^Quatro Toques/, /^Select Floor/, "Continue", "Pay"]) {
      await expect.poll(() => control(page, name).count()).toBe(1);
      await expectAccessible(page);
      await press(page, name);
    }

    const frame = await paymentFrame(page);
    await see(frame, "R$165.00");
    await expectAccessible(page);
    await expectAccessible(frame);
    await press(frame, "Copy Pix code");
    await see(frame, "Code copied");
    const copied = await page.evaluate(() => navigator.clipboard.readText());
    expect(copied).toMatch(/^000201.*br\.gov\.bcb\.pix.*6304[0-9A-F]{4}$/);
    const { data, width, height } = PNG.sync.read(await page.screenshot());
    expect(jsQR(new Uint8ClampedArray(data), width, height)?.data).toBe(copied);

    await press(frame, "Pay at the sandbox bank", "link");
    await press(frame, "Pay R$165.00");
    await see(page, /^Payment confirmed/);
    await expect.poll(() => page.url()).toContain("/orders/");
    await press(page, "Back");
    await see(page, "Upcoming");
  });

  test("a tap finds the right sector, concave ones too, at any size", async () => {
    const corners = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
    const horseshoe = corners(
      [0, 0],
      [250, 0],
      [250, 400],
      [750, 400],
      [750, 0],
      [1000, 0],
      [1000, 600],
      [0, 600],
    );
    const sectors = [
      { id: "pit", name: "Pit", polygon: corners([400, 0], [600, 0], [600, 150], [400, 150]) },
      { id: "ring", name: "Ring", polygon: horseshoe },
    ];
    const venue = { ...VENUE, id: "horseshoe", mapWidth: 1000, mapHeight: 600, sectors };
    await demo.operator("PUT", "/catalogue", { venues: [venue] });
    const show = await addShow(demo, { venueId: venue.id });
    await addListing(demo, await signUp(demo), show, { sectorId: "pit" });
    const page = await open({ path: `/e/${show.id}` });
    const map = page.getByRole("img", { name: /^Map of/ });

    for (const width of [320, 900]) {
      await page.setViewportSize({ width, height: 844 });
      await expect.poll(async () => (await map.boundingBox()).width > 400).toBe(width > 400);
      const box = await map.boundingBox();
      const scale = box.width / 1000;
      const tap = (x, y) => map.click({ position: { x: x * scale, y: y * scale } });
      const pit = await page.getByTestId("sector-pit").boundingBox();
      expect(Math.abs(pit.x - box.x - 400 * scale)).toBeLessThan(3);
      expect(await map.locator("img").boundingBox()).toEqual(box);

      await tap(500, 75);
      await press(page, "Sector: Pit. Show the map");
      // The middle of the ring's bounds is in its hollow, so the next tap is the ring's first.
      await tap(500, 290);
      await tap(100, 75);
      await press(page, "Sector: Ring. Show the map");
      await tap(900, 550);
      await control(page, "Sector: All sectors").waitFor();
    }
  });

  test("a new price must be accepted, and tickets that are gone are not charged", async () => {
    const market = await openMarket(demo);
    const { buyer, seller, listing } = market;
    const page = await open({ as: buyer, path: linkTo(listing) });
    await press(page, "Continue");
    await expect.poll(() => field(page, "Delivery e-mail").inputValue()).toBe(buyer.email);
    const edit = (change) => demo.api("PATCH", `/listings/${listing.id}`, change, seller);
    const dearer = await edit({ unitPriceCents: 180_00 });
    await press(page, "Pay");
    await see(page, /from R\$150.00 to R\$180.00 each/);
    await expectAccessible(page);
    await press(page, "Accept change");

    await placeOrder(demo, { seller, buyer: await signUp(demo), listing: dearer });
    await press(page, "Pay");
    await see(page, GONE);
    await press(page, "See other tickets");
    await see(page, "No tickets right now");
    expect((await demo.api("GET", "/orders", undefined, buyer)).items).toEqual([]);
  });

  test("a double tap whose reply is lost, and then a retry, make one order", async () => {
    const { buyer, listing } = await openMarket(demo, { quantityTotal: 5 });
    const page = await open({ as: buyer, path: linkTo(listing), allowErrors: /ERR_TIMED_OUT/ });
    const loseReply = (route) => route.fetch().then(() => route.abort("timedout"));
    await page.route("**/api/orders", loseReply, { times: 1 });
    await press(page, "Continue");
    await expect.poll(() => field(page, "Delivery e-mail").inputValue()).toBe(buyer.email);
    await control(page, "Pay").evaluate((pay) => [pay.click(), pay.click()]);
    await see(page, "We didn't hear back");
    await press(page, "Pay");
    await paymentFrame(page);
    expect((await demo.api("GET", "/orders", undefined, buyer)).items).toHaveLength(1);

    await press(page, "Close");
    await press(page, "Resume payment");
    await paymentFrame(page);
  });
});

describe("the second tap of a double tap", () => {
  async function doubleTap(page, target) {
    await target.hover();
    const { x, y, width, height } = await target.boundingBox();
    for (const pause of [150, 600]) {
      await page.mouse.click(x + width - 12, y + height / 2);
      await page.waitForTimeout(pause);
    }
  }

  test("changes no quantity after Select, and pays nothing after Accept change", async () => {
    const { buyer, seller, listing, show } = await openMarket(demo, { quantityTotal: 5 });
    const page = await open({ as: buyer, path: `/e/${show.id}` });
    await doubleTap(page, page.getByText("Select", { exact: true }).locator(".."));
    await see(page, "1 ticket, with fee");
    await doubleTap(page, control(page, "Increase quantity"));
    await see(page, "3 tickets, with fee");

    await doubleTap(page, control(page, "Continue"));
    await demo.api("PATCH", `/listings/${listing.id}`, { unitPriceCents: 1000_00 }, seller);
    await press(page, "Pay");
    await doubleTap(page, control(page, "Accept change"));
    await control(page, "Pay").waitFor();
    expect((await demo.api("GET", "/orders", undefined, buyer)).items).toEqual([]);
  });
});

describe("links and the cache", () => {
  test("the last of 1,000 listings is linked into view, and few rows are ever mounted", async () => {
    const show = await addShow(demo);
    const sellers = await pMap(Array(4).keys(), () => signUp(demo));
    const add = (unitPriceCents) =>
      addListing(demo, sellers[unitPriceCents % 4], show, { dateId: "second", unitPriceCents });
    await pMap(Array(999).keys(), (n) => add(20_00 + n), { concurrency: 8 });
    const dearest = await add(999_00);
    const page = await open({ path: linkTo(dearest), viewport: { width: 320, height: 568 } });

    const row = page.getByTestId(`listing-${dearest.id}`);
    await row.getByRole("group", { name: /^Selected: .*R\$999.00/ }).waitFor();
    const isUncovered = async () => {
      const [{ y, height }, bar] = [
        await row.boundingBox(),
        await control(page, "Continue").boundingBox(),
      ];
      return y > 100 && y + height < bar.y;
    };
    await expect.poll(isUncovered).toBe(true);

    const isInSight = (node) => {
      const { x, y, width, height } = node.getBoundingClientRect();
      return document.elementFromPoint(x + width / 2, y + height / 2) === node;
    };
    const namesInSight = async () => {
      const names = await page.getByText(show.name, { exact: true }).all();
      return Promise.all(names.map((name) => name.evaluate(isInSight)));
    };
    await expect.poll(namesInSight).toContain(true);

    await row.hover();
    const scrollOn = async () => {
      await page.mouse.wheel(0, 6000);
      expect(await page.getByTestId(/^listing-/).count()).toBeLessThan(60);
      return control(page, /^Select .*R\$29.98 each/).count();
    };
    await vi.waitFor(async () => expect(await scrollOn()).toBe(1), { timeout: 90_000 });
  });

  test("a listing that is gone gives a toast, and an unknown show a way back", async () => {
    const market = await openMarket(demo);
    await placeOrder(demo, market);
    const page = await open({ path: linkTo(market.listing) });
    await see(page, GONE);
    await see(page, "No tickets right now");
    await press(page, "Back");
    await see(page, "Find your next show");

    await page.goto("/e/no-such-show");
    await see(page, "We couldn't find this show");
    await expectAccessible(page);
  });

  test("Home and an opened show come from the cache after a restart with no server", async () => {
    await addListing(demo, await signUp(demo), await addShow(demo, { name: "Sem Sinal" }));
    const page = await open({ allowErrors: /ERR_CONNECTION_REFUSED/ });
    await field(page, "Search by show or city").fill("sem sinal");
    await press(page, /^Sem Sinal/);
    await control(page, /^Select Floor/).waitFor();

    await page.route("**/api/**", (route) => route.abort("connectionrefused"));
    await page.goto("/");
    await see(page, /^You're offline. Showing what was saved/);
    await field(page, "Search by show or city").fill("SINAL são");
    await press(page, /^Sem Sinal/);
    await control(page, /^Select Floor/).waitFor();
    await page.unrouteAll();
    await page
      .getByText(/^You're offline/)
      .filter({ visible: true })
      .waitFor({ state: "detached" });
  });
});

describe("the payment page", () => {
  test("copies over plain http, where there is no clipboard API", async () => {
    const { order, page } = await openPayment();
    await page.addInitScript(() => delete Navigator.prototype.clipboard);
    const reader = await page.context().newPage();
    await reader.goto("/api/health");
    await page.goto(`${order.paymentUrl}?lang=pt-BR`);
    expect(await page.evaluate(() => navigator.clipboard)).toBeUndefined();
    await expectAccessible(page);
    await press(page, "Copiar código Pix");
    await see(page, "Código copiado");
    const copied = await reader.evaluate(() => navigator.clipboard.readText());
    expect(copied).toBe(await page.locator("#pix-code").textContent());
  });

  test("inside a phone's WebView, hands the code to the app", async () => {
    const { order, page } = await openPayment();
    await page.addInitScript(
      "window.ReactNativeWebView = { postMessage: (m) => (window.sent = m) }",
    );
    await page.goto(order.paymentUrl);
    await press(page, "Copy Pix code");
    expect(await page.evaluate("window.sent")).toBe(await page.locator("#pix-code").textContent());
  });

  test("counts down by the server's clock, whatever the phone's says", async () => {
    const { page } = await openPayment();
    await page.clock.install({ time: Date.now() - 30 * HOUR });
    await page.reload();
    const countdown = (await paymentFrame(page)).locator("#countdown");
    expect(await countdown.textContent()).toMatch(/^1[345]:\d\d$/);
    await page.clock.setSystemTime(Date.now() + 30 * HOUR);
    await advanceClock(demo, 10 * MINUTE);
    await expect.poll(() => countdown.textContent()).toMatch(/^[34]:\d\d$/);
    await advanceClock(demo, 5 * MINUTE);
    await see(page, /^The payment didn't arrive in time/);
  });

  test("opened alone, waits out the bank's outage and returns to the order once paid", async () => {
    const market = await openMarket(demo);
    const order = await placeOrder(demo, market, "reserved");
    await demo.sandbox("PUT", "/bank/faults", { down: true });
    const page = await open({ as: market.buyer, path: order.paymentUrl });
    await see(page, "We can't reach the bank right now").finally(() =>
      demo.sandbox("PUT", "/bank/faults", {}),
    );
    await see(page, "Copy Pix code");
    await payOrder(demo, market.buyer, order);
    await see(page, /^Payment confirmed/);
  });
});

describe("on a 320 px phone, with very long names and text twice as large", () => {
  /** Texts that are cut off at the side, leaving out those in a row that scrolls sideways. */
  const spills = (page) =>
    page.evaluate(() => {
      const scrollsSideways = (node) =>
        node &&
        ((getComputedStyle(node).overflowX === "auto" &&
          getComputedStyle(node).overflowY === "hidden") ||
          scrollsSideways(node.parentElement));
      return [...document.querySelectorAll("[role=main] [dir=auto], main :is(b, p, a, code)")]
        .filter((node) => node.checkVisibility() && !scrollsSideways(node))
        .filter((node) => node.getBoundingClientRect().right > innerWidth)
        .map((node) => node.textContent);
    });

  /** Browsers don't scale the app's text by a setting as phones do, so its rules are rewritten. */
  const doubleText = (page) =>
    page.evaluate(() => {
      document.documentElement.style.fontSize = "200%";
      const outsideMaps = "[dir=auto]:not([role=img] *, [aria-hidden] *, [data-doubled])";
      for (const node of document.querySelectorAll<HTMLElement>(outsideMaps)) {
        const { fontSize, lineHeight } = getComputedStyle(node);
        node.style.fontSize = `calc(2 * ${fontSize})`;
        node.style.lineHeight = `calc(2 * ${lineHeight})`;
        node.dataset.doubled = "";
      }
    });

  test.each([
    ["en-US", /^Select /, "Continue", "Pay"],
    ["pt-BR", /^Escolher /, "Continuar", "Pagar"],
  ])("every step holds in %s", async (locale, ...steps) => {
    const name = `${locale} Orquestra Superextraordinariamente Experimental de Pindamonhangaba`;
    const ticketType = "Meia-entrada para estudantes e acompanhantes credenciados";
    const show = await addShow(demo, { name, ticketTypes: [ticketType] });
    await addListing(demo, await signUp(demo), show, { ticketType, unitPriceCents: 20_000_00 });
    const viewport = { width: 320, height: 640 };
    const page = await open({ as: await signUp(demo), locale, viewport });
    await page.getByRole("textbox").fill(`${locale} orquestra`);

    for (const step of [new RegExp(`^${name}`), ...steps]) {
      await control(page, step).waitFor();
      await doubleText(page);
      await expect.poll(() => spills(page)).toEqual([]);
      await press(page, step);
    }
    const frame = await paymentFrame(page);
    await doubleText(frame);
    expect(await spills(frame)).toEqual([]);
    await expectAccessible(frame);
  });
});
