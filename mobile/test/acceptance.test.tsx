import { TRANSFER_DELAY } from "@/lib/api/memory";
import { eventPath, HOUR, MINUTE } from "@repasse/domain";
import {
  addShows,
  backend,
  buy,
  fill,
  goOffline,
  goOnline,
  launch,
  line,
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
  SHOW,
  type Person,
} from "./support";

const button = (name: string | RegExp) => screen.getByRole("button", { name });
const venueMap = () => screen.getByRole("img", { name: /^Map of Arena Sul/ });

async function openSection(name: string | RegExp) {
  await press("Open menu");
  await press(name);
}

async function checkOutTwo(buyer: Person) {
  await launch({ as: buyer });
  await press(/^Maré Alta/);
  await press(/^Select Floor · Full/);
  await press("Increase quantity");
  await press("Continue");
}

describe("acceptance", () => {
  it("1. Empty app: Home shows the empty-state message", async () => {
    await launch();
    await see("No shows with tickets right now.");
  });

  it("2. Sign-up: lands on Home, and Account shows the entered data", async () => {
    await launch();
    await press("Sign in");
    await press("Create account");
    await fill("Name", "Ana Prado");
    await fill("E-mail", "ana@example.com");
    await fill("Mobile number", "11987654321");
    await fill("Password", PASSWORD);
    await press("Create account");
    await see("Find your next show");

    await press("Account");
    await see("Ana Prado");
    expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("ana@example.com");
    expect(screen.getByLabelText("Mobile number")).toHaveDisplayValue("(11) 98765-4321");
  });

  it("3. Create listing: it is active, and its sector is highlighted on the map", async () => {
    addShows();
    await launch({ as: await person("Bia Lopes") });
    await openSection("My listings");
    await press("New listing");
    for (const choice of [/^Maré Alta/, "Fri 12 Mar, 21:00", "Floor", "Full"]) await press(choice);
    await press("Increase quantity");
    await fill("Price per ticket", "150");
    await press("Publish listing");
    expect(button(/Maré Alta/)).toHaveTextContent(/Active.*2 available.*R\$150\.00/);

    await openSection("Home");
    await press(/^Maré Alta/);
    expect(venueMap()).toHaveAccessibleName(/Floor from R\$150\.00/);
    const colourOf = (sector: string) =>
      screen.getByTestId(`sector-${sector}`, { includeHiddenElements: true }).props.fill;
    expect(colourOf("floor")).not.toEqual(colourOf("balcony"));
    expect(colourOf("boxes")).toEqual(colourOf("balcony"));
  });

  it("4. Price check: R$300.00 + fee R$30.00 = R$330.00", async () => {
    await checkOutTwo((await market()).ana);
    expect(screen.root).toHaveTextContent(
      /2 × R\$150\.00R\$300\.00Service fee \(10%\)R\$30\.00TotalR\$330\.00/,
    );
  });

  it("5. Reservation expiry: after 15 min the order is cancelled and 2 are available", async () => {
    await checkOutTwo((await market()).ana);
    await press("Pay");
    await press("Close");
    expect(button("Resume payment")).toBeEnabled();

    await pass(15 * MINUTE);
    await see("Cancelled");
    await press("See other tickets");
    await see(/2 left/);
  });

  it("6. Paid order: Wallet shows paid, and Sales the delivery e-mail", async () => {
    const { ana, bia } = await market();
    await checkOutTwo(ana);
    await fill("Delivery e-mail", "tickets@example.com");
    await press("Pay");
    backend.pay((await ana.api.listOrders()).items[0]!.id);
    await see(/Payment confirmed/);
    await press("Wallet");
    expect(button(/Maré Alta/)).toHaveTextContent(/Paid/);

    await restart({ as: bia });
    await openSection("Sales, 1 to send");
    await see("tickets@example.com");
  });

  it("7. Delivery: the buyer's timeline shows delivered", async () => {
    const { ana, bia, listing } = await market();
    await buy(ana, listing, "paid");
    backend.advance(HOUR);
    await launch({ as: bia });
    await openSection(/^Sales/);
    await press(/Maré Alta/);
    await press("Mark as delivered");
    await press("Yes, I sent it");

    await restart({ as: ana });
    await press("Wallet");
    await press(/Maré Alta/);
    expect(screen.getByTestId("timeline")).toHaveTextContent(/DeliveredTue 2 Mar, 15:00/);
  });

  it("8. Auto-complete: after 72 h it completes, and the payout is pending, then paid", async () => {
    const { ana, bia, listing } = await market();
    await savePixKey(bia);
    await buy(ana, listing, "delivered");
    await launch({ as: bia });
    await openSection("Sales");
    await pass(72 * HOUR - MINUTE);
    expect(button(/Maré Alta/)).toHaveTextContent(/Delivered/);
    await pass(MINUTE);
    expect(button(/Maré Alta/)).toHaveTextContent(/Completed.*Payout pending/);
    await pass(TRANSFER_DELAY);
    expect(button(/Maré Alta/)).toHaveTextContent(/Completed.*Payout sent/);
  });

  it("9. Edit limit: a listing of 3 with 2 sold can't be set to 1", async () => {
    const { ana, bia, listing } = await market({ quantityTotal: 3 });
    await buy(ana, listing, "paid", 2);
    await launch({ as: bia });
    await openSection("My listings");
    await press(/Maré Alta/);
    await press("Decrease quantity");
    await press("Decrease quantity");
    await press("Save");
    await see("The quantity can't be less than the tickets sold or reserved.");
    expect((await bia.api.getListing(listing.id)).quantityTotal).toBe(3);
  });

  it("10. Deep link: from a closed app, the event opens with that listing selected", async () => {
    const { bia } = await market();
    const linked = await list(bia, { dateId: "sat", sectorId: "balcony" });
    await launch({ url: `repasse:/${eventPath(SHOW.id, linked.id)}` });
    expect(await screen.findByLabelText(/^Selected: Balcony · Full/)).toBeOnTheScreen();
    expect(button(/Sat 13 Mar/)).toBeSelected();
  });

  it("11. Blocked deletion: a disputed order refuses it, with the reason", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing, "disputed");
    await launch({ as: ana });
    await press("Account");
    await press("Delete account");
    await see("Purchase in dispute");
    await see(/Clears when our team decides your report/);
    expect(button("Delete account")).toBeDisabled();
  });

  it("12. Offline: cached orders show, and creating a listing is disabled", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing, "paid");
    await launch({ as: ana });
    await goOffline();
    await restart();
    await press("Wallet");
    await see(/You're offline\. Showing what was saved/);
    expect(button(/Maré Alta/)).toHaveTextContent(/Paid/);

    await openSection("My listings");
    await press("New listing");
    expect(button("New listing")).toBeDisabled();
    await see("You're offline. Connect to do this.");

    // A form that was filled in while online can't be sent either, until the signal is back.
    await goOnline();
    await press("New listing");
    for (const choice of [/^Maré Alta/, "Fri 12 Mar, 21:00", "Floor", "Full"]) await press(choice);
    await fill("Price per ticket", "150");
    await goOffline();
    await press("Publish listing");
    expect(line.calls).not.toContain("createListing");
    await goOnline();
    await press("Publish listing");
    expect(line.calls).toContain("createListing");
  });
});
