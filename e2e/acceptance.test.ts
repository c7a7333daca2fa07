import { HOLD_DURATION, HOUR, REPORT_WINDOW } from "@repasse/domain";
import { describe, expect, onTestFinished, test } from "vitest";
import {
  addListing,
  addShow,
  advanceClock,
  control,
  field,
  fill,
  openMarket,
  placeOrder,
  press,
  savePixKey,
  see,
  signUp,
  startProduct,
} from "./support";
import {
  chooseTwoTickets,
  createAccount,
  goTo,
  listTwoTickets,
  payAtTheBank,
  paymentPage,
} from "./support/journeys";

const { demo, open } = await startProduct();

const map = (page) => page.getByRole("img", { name: /^Map of Arena Sul/ });
const sectorColour = (page, id) => page.getByTestId(`sector-${id}`).getAttribute("fill");

async function reachCheckout({ show, buyer }) {
  const page = await open({ as: buyer, path: `/e/${show.id}` });
  await chooseTwoTickets(page);
  await see(page, "Check your order");
  return page;
}

describe("acceptance", () => {
  test("1. Empty app: Home shows the empty state", async () => {
    await see(await open(), "No shows with tickets right now.");
  });

  test("2. Sign-up: it lands on Home, and Account shows what was entered", async () => {
    const page = await open();
    await press(page, "Sign in");
    await createAccount(page, {
      name: "Ana Prado",
      email: "ana@example.com",
      phone: "11987654321",
    });
    await see(page, "Find your next show");

    await press(page, "Account");
    await see(page, /Ana Prado/);
    expect(await field(page, "E-mail").inputValue()).toBe("ana@example.com");
    expect(await field(page, "Mobile number").inputValue()).toBe("(11) 98765-4321");
  });

  test("3. Create listing: it is active, and its sector is highlighted", async () => {
    const show = await addShow(demo, { name: "Noite de Estreia" });
    const page = await open({ as: await signUp(demo), path: "/listings" });
    await listTwoTickets(page, show);
    for (const text of ["Active", /2 available/, /R\$150\.00/]) await see(page, text);

    await goTo(page, "Home");
    await press(page, /^Noite de Estreia/);
    await expect.poll(() => map(page).getAttribute("aria-label")).toMatch(/Floor from R\$150\.00/);
    expect(await sectorColour(page, "floor")).toBe("#FFC55C");
    expect(await sectorColour(page, "front-pit")).toBe("#E9E9EE");
  });

  test("4. Price check: R$300.00 + fee R$30.00 = R$330.00", async () => {
    const page = await reachCheckout(await openMarket(demo));
    await expect
      .poll(() => page.locator("body").innerText())
      .toMatch(
        /2 × R\$150\.00\s+R\$300\.00\s+Service fee \(10%\)\s+R\$30\.00\s+Total\s+R\$330\.00/,
      );
  });

  test("5. Reservation expiry: the order is cancelled, and both tickets return", async () => {
    const market = await openMarket(demo);
    const page = await reachCheckout(market);
    await press(page, "Pay");
    await control(paymentPage(page), "Copy Pix code").waitFor();
    await press(page, "Close");
    await control(page, "Resume payment").waitFor();
    const seller = await open({ as: market.seller, path: "/listings" });
    await see(seller, /0 available/);

    await advanceClock(demo, HOLD_DURATION);
    await see(page, "Cancelled");
    await seller.reload();
    await see(seller, /2 available/);
  });

  test("6. Paid order: the Wallet shows it, and Sales shows the delivery e-mail", async () => {
    const market = await openMarket(demo);
    const page = await reachCheckout(market);
    await fill(page, "Delivery e-mail", "my-tickets@example.com");
    await payAtTheBank(page);
    await see(page, /^Payment confirmed/);
    await press(page, "Wallet");
    await control(page, /^Maré Alta.*Paid/).waitFor();

    await see(await open({ as: market.seller, path: "/sales" }), /my-tickets@example\.com/);
  });

  test("7. Delivery: the buyer's timeline shows delivered", async () => {
    const market = await openMarket(demo);
    const order = await placeOrder(demo, market, "paid");
    const buyer = await open({ as: market.buyer, path: `/orders/${order.id}` });
    const timeline = () => buyer.getByTestId("timeline").innerText();
    await expect.poll(timeline).toMatch(/Delivered\s+when the seller sends it/);

    const seller = await open({ as: market.seller, path: "/sales" });
    await press(seller, /^Maré Alta/);
    await press(seller, "Mark as delivered");
    await press(seller, "Yes, I sent it");
    await see(seller, "We're waiting for the buyer to confirm.");
    await buyer.reload();
    await expect.poll(timeline).toMatch(/Delivered\s+\w{3} \d+ \w{3}, \d\d:\d\d/);
  });

  test("8. Auto-complete: after 72 h it is completed, and the payout pending, then paid", async () => {
    const market = await openMarket(demo);
    await savePixKey(demo, market.seller);
    const order = await placeOrder(demo, market, "delivered");

    // With the bank down, the payout stays pending for long enough to be seen.
    const bankFaults = (faults) => demo.sandbox("PUT", "/bank/faults", faults);
    await bankFaults({ down: true });
    onTestFinished(() => bankFaults({}));
    await advanceClock(demo, REPORT_WINDOW);
    const page = await open({ as: market.seller, path: `/sales/${order.id}` });
    await see(page, "The buyer reported no problem within 72 h.");
    await see(page, "Payout pending");

    await bankFaults({});
    await advanceClock(demo, HOUR);
    await page.reload();
    await see(page, "Payout sent");
    const { items } = await demo.sandbox("GET", "/bank/statement");
    expect(items.filter(({ pixKey }) => pixKey === market.seller.email)).toMatchObject([
      { kind: "payout", amountCents: 300_00 },
    ]);
  });

  test("9. Edit limit: a listing of 3 with 2 sold can't go down to 1", async () => {
    const market = await openMarket(demo, { quantityTotal: 3 });
    await placeOrder(demo, market, "paid", 2);
    const page = await open({ as: market.seller, path: "/listings" });
    await press(page, /^Maré Alta/);
    await press(page, "Decrease quantity");
    await press(page, "Decrease quantity");
    await press(page, "Save");
    await see(page, "The quantity can't be less than the tickets sold or reserved.");
    const { items } = await demo.api("GET", "/listings", undefined, market.seller);
    expect(items).toMatchObject([{ quantityTotal: 3 }]);
  });

  test("10. Deep link: the Event screen opens with that listing selected", async () => {
    const { show, seller } = await openMarket(demo);
    const placement = { dateId: "second", sectorId: "east-stand", ticketType: "VIP" };
    await addListing(demo, seller, show, { dateId: "second" });
    const linked = await addListing(demo, seller, show, { ...placement, unitPriceCents: 400_00 });
    const page = await open({ path: `/e/${show.id}?listing=${linked.id}` });
    await field(page, /^Selected: East Stand · VIP/).waitFor();
    await see(page, "R$440.00");
  });

  test("11. Blocked deletion: a disputed order is given as the reason", async () => {
    const market = await openMarket(demo);
    await placeOrder(demo, market, "disputed");
    const page = await open({ as: market.buyer, path: "/account" });
    await press(page, "Delete account");
    await see(page, "Purchase in dispute");
    expect(await control(page, "Delete account").isDisabled()).toBe(true);
  });

  test("12. Offline: cached orders show, and New listing is disabled with a message", async () => {
    const market = await openMarket(demo);
    await placeOrder(demo, market, "paid");
    const page = await open({ as: market.buyer });
    await see(page, "Find your next show");
    await page.waitForLoadState("networkidle");
    await page.context().setOffline(true);

    await press(page, "Wallet");
    await control(page, /^Maré Alta.*Paid/).waitFor();
    await see(page, /You're offline\. Showing what was saved/);
    await goTo(page, "My listings");
    await see(page, "You're offline. Connect to do this.");
    expect(await control(page, "New listing").isDisabled()).toBe(true);
  });
});

test("a fan buys from another fan, from two sign-ups to the seller's Sales", async () => {
  const show = await addShow(demo, { name: "De Fã para Fã" });

  const seller = await open();
  await press(seller, "Sign in");
  await createAccount(seller, { name: "Bia", email: "bia@example.com", phone: "21998765432" });
  await see(seller, "Find your next show");
  await goTo(seller, "My listings");
  await listTwoTickets(seller, show);

  const buyer = await open();
  await fill(buyer, "Search by show or city", "de fa para");
  await press(buyer, /^De Fã para Fã/);
  // The middle of the map lies in the Floor.
  await map(buyer).click();
  await expect.poll(() => sectorColour(buyer, "floor")).toBe("#0073E6");
  await chooseTwoTickets(buyer);
  await createAccount(buyer, { name: "Caio", email: "caio@example.com", phone: "31987651234" });
  await see(buyer, "Check your order");
  await see(buyer, "R$330.00");
  await payAtTheBank(buyer);
  await see(buyer, /^Payment confirmed/);
  await press(buyer, "Wallet");
  await control(buyer, /^De Fã para Fã.*Paid/).waitFor();

  await goTo(seller, "Sales");
  await see(seller, /caio@example\.com/);
  expect((await demo.operator("GET", "/audit")).problems).toEqual([]);
});
