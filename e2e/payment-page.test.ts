import { expect, test } from "vitest";
import {
  control,
  expectAccessible,
  openMarket,
  placeOrder,
  press,
  readOrder,
  see,
  startProduct,
} from "./support";
import { paymentPage } from "./support/journeys";

const { demo, open } = await startProduct();

const SMALL_PHONE = { width: 320, height: 568 };

async function openHold(where: "in the app" | "alone") {
  const market = await openMarket(demo);
  const order = await placeOrder(demo, market, "reserved");
  const path = where === "alone" ? order.paymentUrl : `/payment/${order.id}`;
  const page = await open({ as: market.buyer, path, viewport: SMALL_PHONE });
  await see(where === "alone" ? page : paymentPage(page), "Waiting for your payment");
  const { paymentRef: txid } = await readOrder(demo, market.buyer, order);
  return { page, order, pay: (how) => demo.sandbox("POST", "/bank/pay", { txid, ...how }) };
}

test("a payment whose callback is lost leads on to the order, with the clock left alone", async () => {
  const { page, order, pay } = await openHold("in the app");
  await pay({ callbacks: 0 });
  await page.waitForURL(`**/orders/${order.id}`);
  await see(page, "Paid");
});

test("after a Pix of the wrong amount, the app offers to order again", async () => {
  const { page, pay } = await openHold("in the app");
  await pay({ amountCents: 300_00 });
  await control(page, "Order again").waitFor();
  expect(await control(page, "Resume payment").count()).toBe(0);
});

test("the page alone explains such a Pix, and withdraws the code", async () => {
  const { page, pay } = await openHold("alone");
  await pay({ amountCents: 300_00 });
  await see(page, "That Pix wasn't the right amount");
  expect(await page.locator("#copy, .qr, #pix-code").filter({ visible: true }).count()).toBe(0);
});

test("a link to no payment says so, and leads to the Wallet", async () => {
  const path = `/pay/${"x".repeat(32)}`;
  const page = await open({ path, viewport: SMALL_PHONE, allowErrors: /status of 404/ });
  await see(page, "We can't find this payment");
  await expectAccessible(page);
  await press(page, "Open my Wallet", "link");
  await page.waitForURL(/\/(wallet|sign-in)/);
});
