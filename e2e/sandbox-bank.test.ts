import { expect, test } from "vitest";
import {
  expectAccessible,
  openMarket,
  placeOrder,
  press,
  readOrder,
  see,
  startProduct,
} from "./support";

const { demo, open } = await startProduct();

/** The sandbox bank's page for a new order, as wide as the app's frame on a 390 px phone. */
async function openBankPage(language: string, backLanguage?: string) {
  const market = await openMarket(demo);
  const order = await placeOrder(demo, market, "reserved");
  await fetch(order.paymentUrl);
  const read = () => readOrder(demo, market.buyer, order);
  const pageIn = `/sandbox/bank/app?txid=${(await read()).paymentRef}&lang=`;
  const back = backLanguage ? `&back=${encodeURIComponent(pageIn + backLanguage)}` : "";
  const path = pageIn + language + back;
  return { read, page: await open({ path, viewport: { width: 358, height: 560 } }) };
}

test.each([
  ["en", "Pay R$330.00", "This charge has been paid."],
  ["pt-BR", "Pagar R$\u00a0330,00", "Esta cobrança foi paga."],
])("a person pays at the sandbox bank in %s", async (language, pay, paid) => {
  const { page, read } = await openBankPage(language);
  await expectAccessible(page);
  expect(await page.evaluate("document.documentElement.scrollWidth")).toBe(358);
  await press(page, pay);
  await see(page, paid);
  await expectAccessible(page);
  expect((await read()).status).toBe("paid");
});

test("a payment that fails can be tried again, and then leads back", async () => {
  const { page, read } = await openBankPage("en", "pt-BR");
  await page.context().setOffline(true);
  await press(page, "Pay R$330.00");
  await page.getByRole("alert").waitFor();
  await expectAccessible(page);
  await page.context().setOffline(false);
  await press(page, "Pay R$330.00");
  await see(page, "Esta cobrança foi paga.");
  expect((await read()).status).toBe("paid");
});
