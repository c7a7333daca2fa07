import { HOUR, MINUTE, SECOND, type OrderStatus } from "@repasse/domain";
import {
  addShows,
  ARENA,
  backend,
  buy,
  fill,
  launch,
  list,
  market,
  pass,
  PASSWORD,
  person,
  press,
  restart,
  savePixKey,
  screen,
  see,
  settle,
  SHOW,
} from "./support";

const LISTINGS = "repasse://listings";
const SALES = "repasse://sales";
const button = (name: string | RegExp) => screen.queryByRole("button", { name });
const cards = () => screen.queryAllByRole("button", { name: /Maré Alta/ });
const editor = (listing: { id: string }) => `repasse://listing-editor?listingId=${listing.id}`;

async function openSale(status: OrderStatus, terms = {}) {
  const people = await market({ delivery: "within_24h", ...terms });
  await savePixKey(people.bia);
  const order = await buy(people.ana, people.listing, status);
  await launch({ as: people.bia, url: `${SALES}/${order.id}` });
  return { ...people, order };
}

it("names the new venue on the sale and on its listing", async () => {
  const { ana, bia, listing } = await market();
  const order = await buy(ana, listing);
  const north = { ...ARENA, id: "north", name: "Arena Norte" };
  backend.addCatalogue({ venues: [north], events: [{ ...SHOW, venueId: north.id }] });
  await launch({ as: bia, url: `${SALES}/${order.id}` });
  await see(`Venue changed from ${ARENA.name} to Arena Norte`);
  await restart({ url: LISTINGS });
  await see("Arena Norte");
});

describe("Sales", () => {
  it("opens on what must be sent, soonest first, and calls no hold a payout", async () => {
    const { ana, bia, listing } = await market({ quantityTotal: 10 });
    await buy(ana, await list(bia, { delivery: "within_24h", unitPriceCents: 90_00 }));
    await buy(ana, listing);
    await buy(ana, listing, "delivered", 1);
    for (let count = 0; count < 4; count++) await buy(ana, listing, "cancelled");
    await buy(ana, listing, "reserved");
    backend.advance(MINUTE);
    await launch({ as: bia, url: SALES });

    expect(screen.getByTestId("sales-totals")).toHaveTextContent(
      "To sendR$480.002 salesOn the wayR$150.001 salePaid outR$0.000 sales",
    );
    expect(cards()).toHaveLength(2);
    expect(cards()[0]).toHaveTextContent(/R\$180\.00.*Send by Wed 3 Mar, 14:0023 h left/);
    expect(cards()[1]).toHaveTextContent(/Send by Thu 11 Mar, 21:009 days left/);

    await press("All");
    expect(cards()[0]).toHaveTextContent(/Not paid yet R\$300\.00/);
    expect(cards()[1]).toHaveTextContent(/Never paid R\$300\.00/);
  });

  it("counts the last hours down, then says that the sale is late", async () => {
    await openSale("paid");
    await pass(21 * HOUR + 29 * MINUTE);
    await pass(30 * SECOND);
    await see("Send by 14:00 today");
    await see("2 h 30 min left");
    await pass(3 * HOUR);
    await see(/You're late, so the buyer may cancel/);
    await see("Was due 14:00 today");
  });

  it("makes the seller say where the ticket went after a correction", async () => {
    const { ana, order } = await openSale("paid");
    await press("Mark as delivered");
    const correction = { deliveryEmail: "right@example.com", currentPassword: PASSWORD };
    await ana.api.correctOrder(order.id, correction);
    await press("Yes, I sent it");
    await see(/The buyer has corrected the delivery e-mail/);
    await press("Yes, I sent it");
    expect((await ana.api.getOrder(order.id)).status).toBe("paid");

    await press("ana@example.com");
    await press("Yes, I sent it");
    await see("It was ana@example.com. You had already sent the ticket there.");
    await restart({ as: ana, url: `repasse://orders/${order.id}` });
    await see(/ana@example\.com\s+The seller had sent it before your correction/);
  });

  it("gives the day of a payout that waits for the show, and takes it back on a claim", async () => {
    const { ana, order } = await openSale("completed", { unitPriceCents: 1500_00 });
    await see(/We send it Mon 15 Mar, 21:00/);
    await see(/up to R\$2,000\.00 early.*would take you to R\$3,000\.00/);

    await ana.api.claimOrder(order.id, { reason: "It is void" });
    await see(/held until our team rules on the buyer's claim/);
    expect(screen.queryByText(/We send it/)).toBeNull();
    await press("Reply");
    await fill("Your reply", "Sent on Tuesday");
    await press("Send reply");
    await see("Sent on Tuesday");
  });

  it("says from the first refusal that the bank refuses the key", async () => {
    const { order } = await openSale("completed");
    const nextTryAt = new Date(+backend.now + 10 * MINUTE).toISOString();
    backend.setTransfer(order.id, "payout", { refusals: 1, nextTryAt });
    await see(/The bank refused your Pix key.*we try again Tue 2 Mar, 14:10/);
    await press("Check Pix key");
    await see(/The bank refused a payment to your Pix key/);
  });

  it("gives a sent payout's date, key and reference, and the debt after a refund", async () => {
    const { order } = await openSale("completed");
    await pass(HOUR);
    await see(/Sent by Pix on Tue 2 Mar, \S+, to the key ending in bia@example\.com\./);
    await see(/Bank reference: \w+/);
    backend.move(order.id, "operator_refunded");
    await restart({ url: SALES });
    expect(cards()[0]).toHaveTextContent(/Paid to you R\$300\.00.*You owe R\$300\.00/);
  });
});

describe("a listing", () => {
  it("goes back on sale at the price that the form shows", async () => {
    const { bia, listing } = await market({ unitPriceCents: 100_00 });
    await launch({ as: bia, url: editor(listing) });
    await press("Pause");
    await fill("Price per ticket", "4");
    await press("Put back on sale");
    expect((await bia.api.getOwnListing(listing.id)).status).toBe("paused");
    await fill("Price per ticket", "400");
    await press("Put back on sale");
    await see("Active");
    expect(await bia.api.getListing(listing.id)).toMatchObject({ unitPriceCents: 400_00 });
  });

  it("shows a hold, a sale and a refund as they come, and can be listed again", async () => {
    const { ana, bia, listing } = await market();
    await launch({ as: bia, url: LISTINGS });
    const order = await buy(ana, listing, "reserved");
    await pass(10 * SECOND);
    expect(cards()[0]).toHaveTextContent(/Awaiting payment.*0 sold · 2 reserved/);
    backend.pay(order.id);
    await pass(10 * SECOND);
    expect(cards()[0]).toHaveTextContent(/Sold out.*2 sold/);
    backend.move(order.id, "seller_cancelled");
    await pass(10 * SECOND);

    expect(cards()[0]).toHaveTextContent(/Maré Alta.*0 sold · 2 refunded/);
    await press(/Maré Alta/);
    await see(/2 refunded tickets don't go back on sale/);
    expect(button("Put back on sale")).toBeNull();
    await press("List again");
    await press("Publish listing");
    expect(button(/Active/)).toHaveTextContent(/Floor · Full.*Active.*2 available.*R\$150\.00/);
  });

  it("is found by its show, leads to its sales, and can't be edited once cancelled", async () => {
    const { ana, bia, listing } = await market();
    addShows([{ ...SHOW, id: "acdc", name: "AC/DC" }]);
    await buy(ana, listing);
    await buy(ana, await list(bia, { dateId: "sat" }));
    for (let count = 0; count < 60; count++) await list(bia, { eventId: "acdc" });
    backend.cancelDate(SHOW.id, "fri");
    await launch({ as: bia, url: LISTINGS });
    await fill("Search my listings", "mare");
    await settle(SECOND);
    expect(cards()).toHaveLength(1);

    await press("Past");
    expect(cards()[0]).toHaveTextContent(/Maré Alta.*This show was cancelled/);
    await press(/Maré Alta/);
    expect(button(/Save|Pause/)).toBeNull();
    await press("See this listing's sales");
    expect(cards()).toHaveLength(1);
    expect(cards()[0]).toHaveTextContent(/This show was cancelled.*No payout/);
    await press("Open menu");
    await press(/^Sales/);
    expect(button("To send")).toBeSelected();
    expect(cards()[0]).toHaveTextContent(/Sat 13 Mar/);
  });
});

describe("a new listing", () => {
  it("shows the notes, the lowest price and the early limit, and keeps the promise", async () => {
    const { ana, bia } = await market();
    const notes = { note: "By the issuer's app", typeNotes: { "Half-price": "Needs proof" } };
    addShows([{ ...SHOW, ...notes }]);
    await list(bia, { ticketType: "Half-price", unitPriceCents: 70_00 });
    await launch({ as: ana, url: `repasse://listing-editor?eventId=${SHOW.id}` });
    await see("By the issuer's app");
    await see(/We pay up to R\$2,000\.00 before your shows/);
    for (const choice of ["Fri 12 Mar, 21:00", "Floor", "Full"]) await press(choice);
    await see("Lowest on offer for this sector and type: R$150.00");
    await press("Half-price");
    await see("Needs proof");
    await see("Lowest on offer for this sector and type: R$70.00");

    await fill("Price per ticket", "65");
    await fill(/^Row and seats/, "Call 11 98765-4321");
    await press("Publish listing");
    await see(/^Leave out links/);
    await fill(/^Row and seats/, "x".repeat(121));
    await press("Publish listing");
    await see("Use up to 120 characters.");
    await fill(/^Row and seats/, "Row F");
    await press("Publish listing");
    expect((await ana.api.listOwnListings()).items).toMatchObject([
      { details: "Row F", delivery: "within_24h" },
    ]);
  });

  it("keeps its price and quantity for another show", async () => {
    addShows([SHOW, { ...SHOW, id: "acdc", name: "AC/DC" }]);
    await launch({ as: await person("Bia"), url: `repasse://listing-editor?eventId=${SHOW.id}` });
    await fill("Price per ticket", "120,5");
    await press("Increase quantity");
    await press("Change show");
    await press(/AC\/DC/);
    expect(screen.getByLabelText("Price per ticket")).toHaveDisplayValue("120.50");
    await see("R$241.00");
  });
});

it("offers the account's own phone as the Pix key, and shows it back before saving", async () => {
  const bia = await person("Bia Lopes");
  await launch({ as: bia, url: "repasse://payout-settings" });
  await press("Use my phone");
  await fill("Current password", PASSWORD);
  await press("Save Pix key");
  await see("(11) 98765-4321");
  await press("Correct it");
  expect((await bia.api.getPayoutSettings()).pixKey).toBeNull();
  await press("Save Pix key");
  await press("Yes, save it");
  expect((await bia.api.getPayoutSettings()).pixKey).toBe("+5511987654321");
});
