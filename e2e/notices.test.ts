import { expect, it } from "vitest";
import {
  addListing,
  addShow,
  advanceClock,
  expectAccessible,
  fill,
  openMarket,
  placeOrder,
  press,
  see,
  signUp,
  startProduct,
} from "./support";
import { enlargeText, expectFits } from "./support/layout";

const { demo, open } = await startProduct();
const SMALL = { width: 320, height: 568 };

/** Opens a message from the demo's inbox, as a person would. */
async function openMail(page, address, subject) {
  await advanceClock(demo, 0);
  await page.goto(`/sandbox/mail/inbox?to=${address}`);
  await expectAccessible(page);
  await page.getByRole("link", { name: subject }).first().click();
  await page.getByRole("heading", { name: subject }).waitFor();
  expect(await page.evaluate("document.documentElement.scrollWidth - innerWidth")).toBe(0);
}

it("tells a seller of sales on Home, under the bell and by mail, each leading to the sale", async () => {
  const market = await openMarket(demo, { quantityTotal: 4, delivery: "within_24h" });
  const { seller } = market;
  await demo.api("PATCH", "/me", { language: "en" }, seller);
  await placeOrder(demo, market);
  const order = await placeOrder(demo, market, "paid", 1);
  const page = await open({ as: seller });
  await see(page, /1 more sale/);
  await expectAccessible(page);

  await press(page, /^Notices, \d unread/);
  await see(page, "You sold 2 tickets");
  await expectAccessible(page);
  await page.setViewportSize(SMALL);
  await enlargeText(page);
  await expectFits(page);
  await press(page, /^Unread, You sold 1 ticket/);
  await page.waitForURL(`**/sales/${order.id}`);

  await openMail(page, seller.email, "You sold 1 ticket");
  await press(page, "Open the sale", "link");
  await see(page, market.buyer.email);
});

it("alerts a fan to tickets by mail, and stops with one tap there", async () => {
  const [show, fan, seller] = [
    await addShow(demo),
    await signUp(demo, { language: "en" }),
    await signUp(demo),
  ];
  const page = await open({ as: fan, path: null });
  await openMail(page, fan.email, "Confirm your e-mail");
  await press(page, "Confirm my e-mail", "link");
  await expect
    .poll(async () => (await demo.api("GET", "/me", undefined, fan)).emailConfirmed, {
      timeout: 20_000,
    })
    .toBe(true);

  await page.goto(`/e/${show.id}`);
  await fill(page, "Top price per ticket (optional)", "200");
  await expectAccessible(page);
  await press(page, "Tell me when there are tickets");
  await see(page, "Your alert is on");
  await page.goto("/alerts");
  await see(page, /up to R\$200.00/);
  await expectAccessible(page);

  await addListing(demo, seller, show);
  await openMail(page, fan.email, "Tickets are on offer from R$150.00");
  await press(page, "Stop this alert", "link");
  await see(page, "This alert is off");
  await expectAccessible(page);
  await press(page, "See your alerts", "link");
  await see(page, "No alerts");
});
