import { HOUR, MINUTE } from "@repasse/domain";
import { expect, it } from "vitest";
import typedInput from "../domain/test/fixtures/typed-input.json";
import {
  addListing,
  addShow,
  advanceClock,
  control,
  expectAccessible,
  field,
  fill,
  openMarket,
  PASSWORD,
  placeOrder,
  press,
  savePixKey,
  see,
  signUp,
  startProduct,
} from "./support";
import { enlargeText, expectFits } from "./support/layout";

const { demo, open } = await startProduct();

async function payoutsTo(key) {
  const { items } = await demo.sandbox("GET", "/bank/statement");
  return items.filter(({ pixKey }) => pixKey === key).map(({ amountCents }) => amountCents);
}

it("lets a seller list, edit, deliver and be paid", async () => {
  await addShow(demo, { name: "Vento Cajá" });
  const [seller, buyer] = [await signUp(demo), await signUp(demo)];
  const page = await open({ as: seller, path: "/listings" });

  await press(page, "Add Pix key");
  await field(page, "Pix key").pressSequentially("12345678909");
  expect(await field(page, "Pix key").inputValue()).toBe("123.456.789-09");
  await fill(page, "Current password", PASSWORD);
  await press(page, "Save Pix key");
  await press(page, "Yes, save it");
  await see(page, "Pix key saved.");
  await press(page, "Back");

  await press(page, "New listing");
  await fill(page, "Search by show or city", "caja");
  await press(page, /^Vento Cajá/);
  await control(page, /21:00$/)
    .first()
    .click();
  for (const choice of ["Floor", "Full", "Increase quantity"]) await press(page, choice);
  await fill(page, "Price per ticket", "150");
  await see(page, "R$300.00");
  await press(page, "Publish listing");

  await press(page, /^Vento Cajá.*Active.*2 available/);
  await press(page, "Increase quantity");
  await fill(page, "Price per ticket", "R$ 120,50");
  await press(page, "Save");
  await control(page, /3 available.*R\$120\.50/).waitFor();

  const [listing] = (await demo.api("GET", "/listings", undefined, seller)).items;
  const order = await placeOrder(demo, { buyer, seller, listing });
  await press(page, "Open menu");
  await press(page, "Sales, 1 to send");
  await press(page, /^Vento Cajá.*R\$241\.00.*Buyer paid/);
  await press(page, "Copy e-mail");
  await see(page, "E-mail copied.");
  expect(await page.evaluate("navigator.clipboard.readText()")).toBe(buyer.email);
  await press(page, "Mark as delivered");
  await fill(page, "Note for the buyer (optional)", "Sent as a PDF");
  await press(page, "Yes, I sent it");
  await see(page, "We're waiting for the buyer to confirm.");

  await demo.api("POST", `/orders/${order.id}/confirm`, {}, buyer);
  await advanceClock(demo, MINUTE);
  await page.reload();
  await see(page, "Payout sent");
  expect(await payoutsTo("12345678909")).toEqual([241_00]);
});

it("tells of a failed payout, and sends it to a new key", async () => {
  const market = await openMarket(demo);
  await savePixKey(demo, market.seller);
  await demo.sandbox("PUT", "/bank/faults", { refuseKeys: [market.seller.email] });
  await placeOrder(demo, market, "completed");
  for (let tries = 0; tries < 5; tries++) await advanceClock(demo, 7 * HOUR);

  const page = await open({ as: market.seller, path: "/sales" });
  await see(page, "Payout failed");
  await press(page, "Check Pix key");
  await press(page, "Phone");
  await fill(page, "Pix key", "+55 21 99876-5432");
  await fill(page, "Current password", PASSWORD);
  await press(page, "Save Pix key");
  await press(page, "Yes, save it");
  await see(page, "Pix key saved.");
  await advanceClock(demo, MINUTE);
  await press(page, "Back");
  await see(page, "Payout sent");
  expect(await payoutsTo("+5521998765432")).toEqual([300_00]);
});

it("takes each Pix key as it is pasted or typed", async () => {
  const seller = await signUp(demo);
  const page = await open({ as: seller, path: "/payout-settings" });
  const types = {
    "pix.cpf": "CPF",
    "pix.email": "E-mail",
    "pix.phone": "Phone",
    "pix.random": "Random",
  };
  for (const { field: kind, input, expect: key } of typedInput) {
    for (const how of kind in types ? ["fill", "pressSequentially"] : []) {
      await press(page, types[kind]);
      await fill(page, "Pix key", "");
      await field(page, "Pix key")[how](input);
      await fill(page, "Current password", PASSWORD);
      await press(page, "Save Pix key");
      if (key === "reject") {
        await see(page, /^(Enter a|A random key has)/);
      } else {
        await press(page, "Yes, save it");
        // The form empties its password once the key is saved.
        await expect.poll(() => field(page, "Current password").inputValue()).toBe("");
        expect((await demo.api("GET", "/me", undefined, seller)).pixKey, input).toBe(key);
      }
    }
  }
});

it.for(["en-US", "pt-BR"])(
  "fits at 320 px with large text and long names, in %s",
  async (locale) => {
    const name = `Orquestra ${"Extraordinária".repeat(4)} ${"em Turnê ".repeat(9)}`;
    const ticketType = "Meia-entrada social com doação de um quilo de alimento";
    const show = await addShow(demo, { name, ticketTypes: [ticketType] });
    const seller = await signUp(demo);
    const buyer = await signUp(demo, { email: `${locale}.${"fan".repeat(15)}@example.com` });
    const terms = { ticketType, quantityTotal: 10, unitPriceCents: 20_000_00 };
    const listing = await addListing(demo, seller, show, terms);
    const paid = await placeOrder(demo, { buyer, seller, listing });
    const completed = await placeOrder(demo, { buyer, seller, listing }, "completed");

    const page = await open({
      as: seller,
      path: null,
      locale,
      viewport: { width: 320, height: 1600 },
    });
    for (const [path, text] of [
      ["/listings", /^Orquestra/],
      ["/listing-editor", /^Orquestra/],
      [`/listing-editor?eventId=${show.id}`, /^Orquestra/],
      [`/listing-editor?listingId=${listing.id}`, /^Orquestra/],
      ["/sales", /^Orquestra/],
      [`/sales/${paid.id}`, /^Orquestra/],
      [`/sales/${completed.id}`, /^Orquestra/],
      ["/payout-settings", "CPF"],
    ]) {
      await page.goto(path);
      await see(page, text);
      await expectAccessible(page);
      await enlargeText(page);
      await expectFits(page);
    }
  },
);
