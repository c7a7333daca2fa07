import { readFile } from "node:fs/promises";
import { MINUTE } from "@repasse/domain";
import { PNG } from "pngjs";
import { expect, it } from "vitest";
import {
  addListing,
  addShow,
  advanceClock,
  control,
  expectAccessible,
  fill,
  openMarket,
  payOrder,
  placeOrder,
  press,
  readOrder,
  see,
  signUp,
  startProduct,
} from "./support";
import { enlargeText, expectFits } from "./support/layout";

const { demo, open } = await startProduct();

async function openTicket(status, options = {}) {
  const market = await openMarket(demo);
  const order = await placeOrder(demo, market, status);
  const page = await open({ as: market.buyer, path: `/orders/${order.id}`, ...options });
  return { ...market, order, page };
}

it("follows an order from its hold to its confirmation", async () => {
  const { page, order, buyer, seller } = await openTicket("reserved", { path: "/wallet" });
  await see(page, /^1[45]:\d\d left to pay/);
  await press(page, /^Maré Alta/);
  await control(page, "Give up these tickets").waitFor();
  expect(await control(page, "Share").count()).toBe(0);

  await payOrder(demo, buyer, order);
  await see(page, /Payment confirmed/);
  const note = "<b>Sent</b> as a PDF & a link";
  await demo.api("POST", `/orders/${order.id}/deliver`, { note }, seller);
  await page.reload();
  await see(page, note);
  await press(page, "Confirm received");
  await expectAccessible(page);
  await press(page, "Yes, release the money");
  await see(page, /You confirmed that the ticket arrived/);
  await press(page, "Wallet");
  await control(page, /^Maré Alta.*Completed/).waitFor();
});

it("reports a problem, and shows the refund that the operator grants", async () => {
  const { page, order } = await openTicket("delivered");
  await press(page, "Report problem");
  await fill(page, "What went wrong?", "The code was already used.");
  await press(page, "Send report");
  await see(page, /Your money stays held/);
  await demo.operator("POST", `/orders/${order.id}/resolve`, { outcome: "refunded" });
  await advanceClock(demo, MINUTE);
  await page.reload();
  await see(page, "Refund of R$330.00");
  await see(page, /^Sent by Pix on/);
});

it("shows the refund of a Pix that came after the hold was given up", async () => {
  const { page, order, buyer } = await openTicket("reserved");
  await fetch(order.paymentUrl);
  await press(page, "Give up these tickets");
  await press(page, "Give up");
  await see(page, /You weren't charged/);
  const { paymentRef: txid } = await readOrder(demo, buyer, order);
  await demo.sandbox("POST", "/bank/pay", { txid, force: true });
  await advanceClock(demo, MINUTE);
  await see(page, /This Pix reached us after the hold had ended\. Sent by Pix/);
});

it.for([1, 2.625, 3])("makes a 1080x1920 image at a pixel ratio of %d", async (ratio) => {
  const { page } = await openTicket("paid", { deviceScaleFactor: ratio });
  await control(page, "Share").waitFor();
  const words = page.getByTestId("poster").textContent();
  // Holds the drawing library back, so that the poster is there to be read.
  await page.route("**/*.js", async (route) => void (await words, await route.continue()));
  const download = page.waitForEvent("download");
  await press(page, "Share");
  expect(await words).toMatch(/^I’mgoing!Maré AltaDate\w{3} \d+ \w{3} \d{4}SectorFloor$/);

  const { width, height, data } = PNG.sync.read(await readFile(await (await download).path()));
  expect([width, height]).toEqual([1080, 1920]);
  const share = (colour: string, top: number, bottom: number) => {
    let count = 0;
    for (let pixel = top * width; pixel < bottom * width; pixel++) {
      if (data.toString("hex", pixel * 4, pixel * 4 + 3) === colour) count++;
    }
    return count / (width * (bottom - top));
  };
  expect(share("ffb52e", 500, 780), "the headline").toBeGreaterThan(0.1);
  expect(share("ffffff", 950, 1300), "the ticket").toBeGreaterThan(0.6);
  expect(share("0c0c1b", 950, 1300), "its words").toBeGreaterThan(0.01);
  expect(share("170f33", 1880, 1919), "the crowd").toBeGreaterThan(0.95);
});

it("keeps every ticket through a reload with no server, the back included", async () => {
  const market = await openMarket(demo);
  await placeOrder(demo, market, "delivered");
  await addListing(demo, market.seller, market.show, { unitPriceCents: 90_00 });
  const page = await open({ as: market.buyer, allowErrors: /ERR_FAILED/ });
  await expect
    .poll(() => page.evaluate("Object.keys(localStorage).join()"))
    .toContain(`event/${market.show.id}`);

  await page.route("**/api/**", (route) => route.abort());
  await page.goto("/wallet");
  await see(page, /You're offline\. Showing what was saved/);
  await press(page, /^Maré Alta.*Delivered/);
  await see(page, "You're offline. Connect to do this.");
  expect(await control(page, "Confirm received").isDisabled()).toBe(true);
  await press(page, "Flip to the venue map");
  await control(page, /^Map of Arena Sul/, "img").waitFor();
  await control(page, /^Floor.*R\$90\.00/).waitFor();

  await page.unrouteAll();
  await press(page, "Flip to the front");
  await expect.poll(() => control(page, "Confirm received").isEnabled()).toBe(true);
});

const LONG_NAME = `Orquestra ${"Extraordinária".repeat(4)}: ${"Turnê de Despedida ".repeat(6)}`;
const LONG_TYPE = "Meia-entrada social com doação de um quilo de alimento";

it.for([
  ["en-US", "Past", "Flip to the venue map", /On offer now/],
  ["pt-BR", "Anteriores", "Virar para o mapa do local", /À venda agora/],
] as const)("fits every status at 320 px with large text, in %s", async ([locale, ...words]) => {
  const [past, flip, onOffer] = words;
  const show = await addShow(demo, { name: LONG_NAME, ticketTypes: [LONG_TYPE] });
  const seller = await signUp(demo);
  const buyer = await signUp(demo, { email: `${locale}.${"fan".repeat(15)}@example.com` });
  const terms = { ticketType: LONG_TYPE, quantityTotal: 10, unitPriceCents: 20_000_00 };
  const market = { buyer, seller, listing: await addListing(demo, seller, show, terms) };
  await addListing(demo, seller, show, terms);
  const orders = [];
  for (const status of [
    "reserved",
    "paid",
    "delivered",
    "completed",
    "disputed",
    "reserved",
    "paid",
  ]) {
    orders.push(await placeOrder(demo, market, status, 1));
  }
  await demo.api("POST", `/orders/${orders[5].id}/cancel`, {}, buyer);
  await demo.api("POST", `/orders/${orders[6].id}/cancel`, {}, seller);

  const viewport = { width: 320, height: 2400 };
  const page = await open({ as: buyer, path: "/wallet", locale, viewport });
  async function check(text) {
    await see(page, text);
    await expectAccessible(page);
    await enlargeText(page);
    await expectFits(page);
  }
  await check(past);
  for (const { id } of orders) {
    await page.goto(`/orders/${id}`);
    await check(new RegExp(id));
  }
  await press(page, flip);
  await check(onOffer);
});
