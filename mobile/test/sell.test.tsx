import { DAY, MINUTE, Refusal, type OrderStatus } from "@repasse/domain";
import { userEvent } from "@testing-library/react-native";
import typedInput from "../../domain/test/fixtures/typed-input.json";
import {
  addShows,
  backend,
  buy,
  fill,
  goOffline,
  launch,
  line,
  list,
  market,
  pass,
  PASSWORD,
  person,
  phone,
  press,
  restart,
  savePixKey,
  screen,
  see,
  settle,
} from "./support";

const LISTINGS = "repasse://listings";
const button = (name: string | RegExp) => screen.queryByRole("button", { name });
const editor = (listing: { id: string }) => `repasse://listing-editor?listingId=${listing.id}`;

async function startListing() {
  addShows();
  const bia = await person("Bia Lopes");
  await launch({ as: bia, url: LISTINGS });
  await see("No listings yet");
  await press("New listing");
  await press(/Maré Alta/);
  return { listings: async () => (await bia.api.listOwnListings()).items };
}

async function fillListing() {
  for (const choice of ["Sat 13 Mar, 20:00", "Balcony", "Half-price"]) await press(choice);
  await press("Increase quantity");
  await fill("Price per ticket", "1.500");
}

async function openSale(status: OrderStatus) {
  const people = await market();
  const order = await buy(people.ana, people.listing, status);
  await launch({ as: people.bia, url: "repasse://sales" });
  return { ...people, order };
}

describe("listing tickets", () => {
  it("asks for each choice, reads the price back and publishes", async () => {
    const { listings } = await startListing();
    await press("Publish listing");
    expect(screen.getAllByText("Choose one of the options on offer.")).toHaveLength(3);
    await see("Fill in this field.");

    await fillListing();
    await see("R$1,500.00 each. Buyers pay R$1,650.00 with the fee.");
    await see("R$3,000.00");
    await press("Publish listing");
    expect(button(/Maré Alta/)).toHaveTextContent(
      /Sat 13 Mar, 20:00.*Balcony · Half-price.*Active.*2 available · 0 sold.*R\$1,500\.00 each/,
    );
    expect(await listings()).toHaveLength(1);
  });

  it("lists the tickets once when a reply is lost and the seller tries again", async () => {
    const { listings } = await startListing();
    await fillListing();
    line.loseReply("createListing");
    await press("Publish listing");
    await pass(MINUTE);
    await fill("Price per ticket", "1400");
    await press("Publish listing");
    await see("Your first try went through, without your later changes. Check the listing.");
    expect(await listings()).toMatchObject([{ unitPriceCents: 1500_00 }]);
  });

  it("keeps the form through a refusal, going offline and a stray Back", async () => {
    await startListing();
    await fillListing();
    line.refuse("createListing", new Refusal("sales_closed"));
    await press("Publish listing");
    await see("Sales for this date have closed.");
    await goOffline();
    await see("You're offline. Connect to do this.");
    expect(button("Publish listing")).toBeDisabled();
    await press("Back");
    await press("Keep editing");
    expect(screen.getByLabelText("Price per ticket")).toHaveDisplayValue("1.500");
  });

  it("offers only the dates still to come", async () => {
    addShows();
    backend.advance(11 * DAY);
    await launch({ as: await person("Bia"), url: "repasse://listing-editor?eventId=mare-alta" });
    expect(button(/Fri 12 Mar/)).toBeNull();
    expect(button(/Sat 13 Mar/)).toBeSelected();
  });
});

describe("editing a listing", () => {
  it("changes only what was edited", async () => {
    const { bia, listing } = await market();
    await launch({ as: bia, url: LISTINGS });
    await press(/Maré Alta/);
    await bia.api.editListing(listing.id, { quantityTotal: 5 });
    await fill("Price per ticket", "120,5");
    await press("Save");
    expect(button(/Maré Alta/)).toHaveTextContent(/5 available.*R\$120\.50/);
  });

  it("pauses and resumes, and deletes once nothing is pending", async () => {
    const { ana, bia, listing } = await market();
    await buy(ana, listing, "reserved", 1);
    await launch({ as: bia, url: editor(listing) });
    await see("1 available · 0 sold · 1 reserved");
    await press("Pause");
    await see("Paused");
    await press("Put back on sale");
    await see("Active");

    await press("Delete listing");
    await press("Delete");
    await see("This listing has orders under way, so it can't be deleted yet.");
    await press("Pause it instead");
    await see("Paused");
    await pass(15 * MINUTE);
    await fill("Price per ticket", "99");
    await press("Delete listing");
    await press("Delete");
    await see("Listing deleted.");
    await press("Open menu");
    await restart({ url: editor(listing) });
    await see("This listing no longer exists");
  });

  it("finds a listing beyond the first page", async () => {
    const { bia, listing } = await market({ unitPriceCents: 77_00 });
    for (let count = 0; count < 110; count++) await list(bia);
    await launch({ as: bia, url: editor(listing) });
    expect(await screen.findByLabelText("Price per ticket")).toHaveDisplayValue("77.00");
  });
});

describe("sales", () => {
  it("hides the buyer's e-mail until they have paid", async () => {
    const { order } = await openSale("reserved");
    await press(/Maré Alta/);
    await see(/Don't send anything yet/);
    expect(screen.queryByText("ana@example.com")).toBeNull();
    backend.pay(order.id);
    await press("Copy e-mail");
    expect(phone.clipboard).toBe("ana@example.com");
    await see("Send by Thu 11 Mar, 21:00");
  });

  it("delivers with a note, which the buyer reads", async () => {
    const { ana, order } = await openSale("paid");
    expect(button(/Maré Alta/)).toHaveTextContent(
      /ana@example\.com.*payout R\$300\.00.*Buyer paid/,
    );
    await press(/Maré Alta/);
    await press("Mark as delivered");
    await fill("Note for the buyer (optional)", "Look in your spam folder");
    await press("Yes, I sent it");
    await see(/the order completes on Fri 5 Mar, 14:00/);
    await restart({ as: ana, url: `repasse://orders/${order.id}` });
    await see("Look in your spam folder");
  });

  it("refunds the buyer when the seller can't deliver", async () => {
    const { ana, order } = await openSale("paid");
    await press(/Maré Alta/);
    await press("I can't deliver");
    await press("Refund the buyer");
    await see(/the buyer gets a refund/);
    expect((await ana.api.getOrder(order.id)).status).toBe("refunded");
    expect(screen.queryByText("ana@example.com")).toBeNull();
  });

  it("can't be delivered offline", async () => {
    await openSale("paid");
    await goOffline();
    await press(/Maré Alta/);
    await see("You're offline. Connect to do this.");
    expect(button("Mark as delivered")).toBeDisabled();
  });

  it("leads to Payout Settings for a missing key, and for a failed payout", async () => {
    const { bia, order } = await openSale("completed");
    await see("Payout needs a Pix key");
    expect(button("Add Pix key")).toBeEnabled();

    await savePixKey(bia);
    backend.setTransfer(order.id, "payout", { status: "failed", refusals: 4 });
    await restart({ url: "repasse://sales" });
    await see("Payout failed");
    await press("Check Pix key");
    await fill("Current password", "not this");
    await press("Save Pix key");
    await press("Yes, save it");
    await see("That isn't your current password.");
    await fill("Current password", PASSWORD);
    await press("Save Pix key");
    await press("Yes, save it");
    await press("Back");
    await pass(MINUTE);
    await see("Payout sent");
    expect(button(/Pix key/)).toBeNull();
  });
});

const TYPES = { cpf: "CPF", email: "E-mail", phone: "Phone", random: "Random" };

async function typeKeyByKey(label: string, text: string) {
  await fill(label, "");
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.type(screen.getByLabelText(label), text.replace("\n", ""));
  await settle();
}

describe.each([
  ["pasted", async (label: string, text: string) => (await fill(label, ""), fill(label, text))],
  ["typed", typeKeyByKey],
])("input that is %s", (_how, enter) => {
  it("gives each price in the table", async () => {
    const { bia, listing } = await market();
    await launch({ as: bia, url: LISTINGS });
    for (const { input, expect: result } of typedInput.filter(({ field }) => field === "price")) {
      await bia.api.editListing(listing.id, { unitPriceCents: 77_77 });
      if (!screen.queryByText("Edit listing")) await press(/Maré Alta/);
      await enter("Price per ticket", input);
      await press("Save");
      const { unitPriceCents } = await bia.api.getListing(listing.id);
      const isRefused =
        unitPriceCents === 77_77 && screen.queryByText(/^(The price|Enter a|Leave out|Fill in)/);
      expect([input, isRefused ? "reject" : unitPriceCents]).toEqual([input, result]);
    }
  });

  it("gives each Pix key in the table", async () => {
    const bia = await person("Bia Lopes");
    await launch({ as: bia, url: "repasse://payout-settings" });
    for (const { field, input, expect: result } of typedInput) {
      if (!field.startsWith("pix.")) continue;
      await press(TYPES[field.slice("pix.".length)]);
      await enter("Pix key", input);
      await fill("Current password", PASSWORD);
      await press("Save Pix key");
      const isRefused = screen.queryByText(/^(Enter a|A random key has)/);
      if (!isRefused) await press("Yes, save it");
      const { pixKey } = await bia.api.getPayoutSettings();
      expect([input, isRefused ? "reject" : pixKey]).toEqual([input, result]);
    }
  });
});
