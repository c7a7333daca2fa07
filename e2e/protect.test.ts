import { DAY, HOUR, MINUTE } from "@repasse/domain";
import { expect, it, onTestFinished } from "vitest";
import {
  addListing,
  advanceClock,
  control,
  expectAccessible,
  field,
  fill,
  openMarket,
  PASSWORD,
  placeOrder,
  press,
  readOrder,
  savePixKey,
  see,
  startProduct,
  VENUE,
} from "./support";

const { demo, open } = await startProduct();

async function openBoth(status, terms = {}) {
  const market = await openMarket(demo, { delivery: "within_24h", ...terms });
  await savePixKey(demo, market.seller);
  const order = await placeOrder(demo, market, status);
  const ticket = await open({ as: market.buyer, path: `/orders/${order.id}` });
  const sale = await open({ as: market.seller, path: `/sales/${order.id}` });
  return { ...market, order, ticket, sale };
}

async function seeAfresh(page, ...texts) {
  await page.reload();
  for (const text of texts) await see(page, text);
}

async function payAtBank({ buyer, order }, payment = {}) {
  await fetch(order.paymentUrl);
  const { paymentRef: txid } = await readOrder(demo, buyer, order);
  return demo.sandbox("POST", "/bank/pay", { txid, force: true, ...payment });
}

it("explains a Pix of the wrong amount, and leads back to the tickets", async () => {
  const both = await openBoth("reserved");
  const { ticket, listing, seller } = both;
  await payAtBank(both, { amountCents: 300_00 });
  await seeAfresh(ticket, /^Your Pix wasn't for this order's total/, "Refund of R$300.00");
  await expectAccessible(ticket);
  expect(await control(ticket, "Resume payment").count()).toBe(0);
  await press(ticket, "Order again");
  await field(ticket, /^Selected: Floor · Full/).waitFor();
  const relisted = await demo.api("GET", `/me/listings/${listing.id}`, undefined, seller);
  expect(relisted.quantityAvailable).toBe(2);
});

it("shows a second Pix apart from the refund of a late order", async () => {
  const both = await openBoth("reserved");
  const { ticket, sale } = both;
  await payAtBank(both);
  await payAtBank(both);
  await advanceClock(demo, DAY + MINUTE);
  await seeAfresh(sale, /^You're late/, "Late");
  await expectAccessible(sale);
  await seeAfresh(ticket, /^The seller is late/);
  await press(ticket, "Cancel for a full refund");
  await press(ticket, "Nothing came, cancel");
  await see(ticket, "You cancelled because the ticket didn't come in time.");
  await advanceClock(demo, MINUTE);
  await seeAfresh(ticket, /^This order was paid twice.*Sent by Pix/, /^Sent by Pix/);
  expect(await ticket.getByText("Refund of R$330.00").count()).toBe(2);
  await seeAfresh(sale, /^The ticket was late, so the buyer cancelled/, "No payout");
});

it("lets no corrected e-mail slip past the seller", async () => {
  const { ticket, sale, order, buyer } = await openBoth("paid");
  await see(ticket, "Our e-mails may not be reaching you");
  await press(sale, "Mark as delivered");
  await press(ticket, "Correct the e-mail");
  await fill(ticket, "Delivery e-mail", "right@example.com");
  await fill(ticket, "Current password", PASSWORD);
  await expectAccessible(ticket);
  await press(ticket, "Save");
  await see(ticket, /right@example\.com\s+You corrected it from/);

  await press(sale, "Yes, I sent it");
  await press(sale, "right@example.com");
  expect((await readOrder(demo, buyer, order)).status).toBe("paid");
  await press(sale, "Yes, I sent it");
  await see(sale, "We're waiting for the buyer to confirm.");
});

it("holds a large payout for the show, then for a claim, until the ruling", async () => {
  const { ticket, sale, order } = await openBoth("completed", { unitPriceCents: 1500_00 });
  await seeAfresh(sale, "Payout waits for the show", /would take you to R\$3,000\.00/);
  await expectAccessible(sale);
  await press(ticket, "Ticket didn't work");
  await fill(ticket, "What went wrong?", "The issuer says that it is void.");
  await press(ticket, "Send claim");
  await see(ticket, /Our team will review it/);

  await seeAfresh(sale, "Payout on hold", "The issuer says that it is void.");
  await press(sale, "Reply");
  await fill(sale, "Your reply", "It was transferred on Monday.");
  await press(sale, "Send reply");
  await control(sale, "Reply").waitFor({ state: "detached" });
  const message = "The issuer has confirmed it.";
  await demo.operator("POST", `/orders/${order.id}/resolve`, { outcome: "completed", message });
  await seeAfresh(ticket, "It was transferred on Monday.", message, /You can claim again from/);
  await seeAfresh(sale, message, "Payout waits for the show");
});

it("says from the first refusal that a payout isn't on its way", async () => {
  const { sale, seller, order, buyer } = await openBoth("delivered");
  await demo.sandbox("PUT", "/bank/faults", { refuseKeys: [seller.email] });
  onTestFinished(() => demo.sandbox("PUT", "/bank/faults", {}));
  await demo.api("POST", `/orders/${order.id}/confirm`, {}, buyer);
  await advanceClock(demo, MINUTE);
  await seeAfresh(sale, "Payout refused");
  await press(sale, "Check Pix key");
  await see(sale, /^The bank refused a payment to your Pix key/);
  await press(sale, "Use my phone");
  await fill(sale, "Current password", PASSWORD);
  await press(sale, "Save Pix key");
  await press(sale, "Yes, save it");
  await see(sale, "Pix key saved.");
  await advanceClock(demo, MINUTE);
  await sale.goto(`/sales/${order.id}`);
  await see(sale, /to the key ending in 4321\.\s+Bank reference: E\w{31}/);
});

it("tells both parties of a Pix that the bank takes back", async () => {
  const both = await openBoth("reserved");
  const { endToEndId } = await payAtBank(both);
  const takeBack = async (amountCents) => {
    await demo.sandbox("POST", "/bank/force-return", { endToEndId, amountCents });
    await advanceClock(demo, 5 * MINUTE);
  };
  await takeBack(100_00);
  await seeAfresh(both.sale, /Wait: don't send the ticket.*R\$100\.00/);
  await seeAfresh(both.ticket, /this order is on hold.*R\$100\.00/);
  await takeBack(230_00);
  await seeAfresh(both.sale, /^The bank took the buyer's Pix back/, "No payout");
  await seeAfresh(both.ticket, /^The bank returned your Pix to you/, "Refund of R$330.00");
});

it("shows a moved date, and then its cancellation, on every card", async () => {
  const { show, seller, ticket, sale } = await openBoth("completed");
  await addListing(demo, seller, show);
  await advanceClock(demo, HOUR);
  const [first, second] = show.dates;
  const startsAt = new Date(Date.parse(first.startsAt) + 7 * DAY).toISOString();
  const moved = { ...show, dates: [{ ...first, startsAt }, second] };
  await demo.operator("PUT", "/catalogue", { venues: [VENUE], events: [moved] });
  await advanceClock(demo, MINUTE);
  async function seeOnCards(text, listings) {
    await ticket.goto("/wallet");
    await see(ticket, text);
    await sale.goto("/sales");
    await see(sale, text);
    await sale.goto("/listings");
    await press(sale, listings);
    await see(sale, text);
  }
  await seeOnCards(/^Date moved from/, "Current");

  await demo.operator("POST", `/events/${show.id}/dates/${first.id}/cancel`, {});
  await advanceClock(demo, MINUTE);
  await seeOnCards("This show was cancelled", "Past");
  await press(ticket, /A refund is up to our team/);
  await demo.operator("POST", `/events/${show.id}/refund-paid-out`, {});
  await advanceClock(demo, MINUTE);
  await seeAfresh(ticket, "The show was cancelled, and our team refunded this order.");
  await sale.goto("/sales");
  await see(sale, "You owe R$300.00");
});

it("takes one tap of a double tap on Pause", async () => {
  const { seller, listing } = await openMarket(demo);
  const page = await open({ as: seller, path: `/listing-editor?listingId=${listing.id}` });
  const pause = control(page, "Pause");
  await pause.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await pause.boundingBox();
  const edits = [];
  page.on("request", (request) => request.method() === "PATCH" && edits.push(request.postData()));
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(200);
  await page.mouse.click(x + width / 2, y + height / 2);
  await see(page, "Paused");
  expect(edits).toEqual(['{"status":"paused"}']);
});
