import { choicePath } from "@/app/(buy)/event/link";
import { DAY, HOUR, MINUTE, Refusal, SECOND } from "@repasse/domain";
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
  openLink,
  pass,
  PASSWORD,
  person,
  phone,
  press,
  restart,
  screen,
  see,
  settle,
  SHOW,
} from "./support";

const linkTo = (choice = {}) => `repasse:/${choicePath(SHOW.id, choice)}`;
const absent = (text) => expect(screen.queryByText(text)).toBeNull();
const button = (name) => screen.getByRole("button", { name });
const rows = () => screen.queryAllByTestId(/^listing-/);
const mapSays = (name) => screen.getByRole("img", { name });
const ordersOf = async (buyer) => (await buyer.api.listOrders()).items;

describe("the map and the rows", () => {
  test("show only the chosen type and quantity", async () => {
    const { bia } = await market();
    await list(bia, { ticketType: "Half-price", unitPriceCents: 75_00, quantityTotal: 4 });
    await list(bia, { sectorId: "boxes", ticketType: "Half-price", quantityTotal: 1 });
    await launch({ url: linkTo() });
    await press("All types");
    await press("Full");
    mapSays(/on offer: Floor from R\$150.00\.$/);
    await press("Sector: All sectors");
    button("Boxes, No tickets");
    await press("Close");

    await press("Full");
    await press("All types");
    await press("Quantity");
    await press("3 tickets");
    mapSays(/on offer: Floor from R\$75.00\.$/);
    expect(rows()).toHaveLength(1);
    await press(/^Select Floor · Half-price/);
    await see("3 tickets, with fee");
  });

  test("are refreshed together, until the show is cancelled", async () => {
    const { bia } = await market();
    await launch({ url: linkTo() });
    await list(bia, { dateId: "sat", sectorId: "boxes" });
    await press("Sat 13 Mar");
    mapSays(/on offer: Boxes from/);

    await list(bia, { dateId: "sat", sectorId: "balcony" });
    await settle(31 * SECOND);
    expect(rows()).toHaveLength(2);
    mapSays(/on offer: Balcony from .*, Boxes from/);

    backend.setEventStatus(SHOW.id, "cancelled");
    await press("Fri 12 Mar");
    await see("This show was cancelled");
    absent(/R\$/);
  });

  test("follow a linked listing after another is chosen", async () => {
    const { bia, listing } = await market();
    await list(bia, { unitPriceCents: 90_00 });
    await launch({ url: linkTo({ listingId: listing.id }) });
    await press(/^Select .*R\$90.00/);
    await bia.api.editListing(listing.id, { unitPriceCents: 400_00 });
    await settle(31 * SECOND);
    button(/^Select .*R\$400.00/);
    await bia.api.deleteListing(listing.id);
    await settle(31 * SECOND);
    expect(rows()).toHaveLength(1);
  });
});

describe("a link", () => {
  test("keeps its date, sector and type when shared, gone, failing or offline", async () => {
    const { ana, bia } = await market();
    const choice = { dateId: "sat", sectorId: "boxes", ticketType: "Half-price" };
    const listing = await list(bia, choice);
    await list(bia, { ...choice, unitPriceCents: 200_00 });
    const expectKept = () => {
      expect(button("Sat 13 Mar")).toBeSelected();
      button("Sector: Boxes. Show the map");
      button("Half-price");
    };
    await launch({ url: linkTo(choice) });
    await press("Share this show");
    await openLink(phone.shared[0].split(" ").at(-1));
    expectKept();

    const url = linkTo({ ...choice, listingId: listing.id });
    line.refuse("getListing", new Refusal("internal_error"));
    await openLink(url);
    await see("The tickets in your link didn't load.");
    expectKept();

    await buy(ana, listing);
    await openLink(url);
    await see("Those tickets are no longer available.");
    expectKept();

    await goOffline();
    await restart({ url });
    expectKept();
  });

  test("comes back to the same choice after an expired sign-in", async () => {
    const { ana, bia } = await market();
    const listing = await list(bia, { dateId: "sat" });
    await ana.api.signOut();
    await launch({ as: ana, url: linkTo({ listingId: listing.id }) });
    await fill("E-mail", ana.email);
    await fill("Password", PASSWORD);
    await press("Sign in");
    expect(button("Sat 13 Mar")).toBeSelected();
    await see("1 ticket, with fee");
  });

  test("whose date can't be told says which date is shown", async () => {
    const { ana, bia } = await market();
    const listing = await list(bia, { dateId: "sat" });
    await buy(ana, listing);
    await launch({ url: linkTo({ listingId: listing.id }) });
    await see("We couldn't find your link's date. These tickets are for Fri 12 Mar.");
    await press("Sat 13 Mar");
    absent(/your link's date/);
    await openLink(linkTo({ dateId: "sun" }));
    await see(/your link's date/);
  });
});

describe("dates", () => {
  test("one that closes while it is in view stays, and says so", async () => {
    await market();
    await launch({ url: linkTo() });
    await press(/^Select Floor/);
    await pass(10 * DAY + 8 * HOUR);
    await settle(15 * SECOND);
    expect(button("Fri 12 Mar")).toBeSelected();
    await see("Sales for this date have closed");
    absent("Continue");
  });

  test("a pass has its label and days, and a cancelled date is marked", async () => {
    const pass = {
      id: "all",
      label: "3-day pass",
      startsAt: "2027-03-12T21:00",
      endsAt: "2027-03-14T23:00",
    };
    addShows([{ ...SHOW, dates: [...SHOW.dates, pass] }]);
    backend.cancelDate(SHOW.id, "sat");
    await launch({ url: linkTo({ dateId: "sat" }) });
    button("3-day pass · Fri 12 Mar – Sun 14 Mar");
    expect(button("Sat 13 Mar · Cancelled")).toBeSelected();
    await see("This date was cancelled");
  });
});

describe("holds", () => {
  test("a buyer who holds the last tickets can resume, and others learn when they come back", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing, "reserved");
    await launch({ as: await person("Caio Reis"), url: linkTo() });
    await see("No tickets right now");
    await see(/2 tickets are in other fans' unpaid holds. .* from 14:15\./);

    await restart({ as: ana, url: linkTo({ listingId: listing.id, dateId: "fri" }) });
    await see("You're holding the last tickets on offer");
    absent(/no longer available|other fans/);
    await press("Resume payment");
    expect(screen.root.findByType("WebView" as never).props.source.uri).toContain("/pay/");
  });

  test("one that lapses leaves the screen, and its tickets return", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing, "reserved");
    await launch({ as: ana, url: linkTo() });
    await see(/^Your hold:/);
    await pass(18 * MINUTE);
    absent(/^Your hold:/);
    await settle(31 * SECOND);
    button(/^Select Floor/);
  });
});

describe("before paying", () => {
  async function openCheckout() {
    const world = await market({ details: "Row F, together", delivery: "within_24h" });
    addShows([{ ...SHOW, note: "Sent in the issuer's app.", typeNotes: { Full: "Bring an ID." } }]);
    await launch({ as: world.ana, url: linkTo() });
    await press(/^Select Floor.*Row F, together, Sent within 24 h of payment$/);
    await press("Continue");
    return world;
  }

  test("a buyer sees what the ticket is and how they are protected, and may add a note", async () => {
    const { ana } = await openCheckout();
    for (const text of [
      "Row F, together",
      "Bring an ID.",
      "Sent in the issuer's app.",
      "Sent within 24 h of payment, or cancel for a full refund",
      "You can claim until 72 h after the show",
    ]) {
      await see(text);
    }
    await press("Add a name or CPF for the transfer");
    await fill("Name or CPF for the transfer", " Ana Prado ");
    await press("Pay");
    expect(await ordersOf(ana)).toMatchObject([{ buyerNote: "Ana Prado", delivery: "within_24h" }]);
  });

  test("a changed promise must be accepted", async () => {
    const { ana, bia, listing } = await openCheckout();
    await bia.api.editListing(listing.id, { delivery: "before_show" });
    await press("Pay");
    await see(/now promises to send them by Thu 11 Mar, 21:00/);
    expect(await ordersOf(ana)).toEqual([]);
    await press("Accept change");
    await press("Pay");
    expect(await ordersOf(ana)).toMatchObject([{ delivery: "before_show" }]);
  });

  test("a cooldown says how long it lasts, and a suspension leads to Help", async () => {
    const { ana } = await openCheckout();
    line.refuse("reserve", new Refusal("hold_cooldown", { retryAfterSeconds: 3530 }));
    await press("Pay");
    await see(/You can reserve here again in 59 min/);

    jest
      .spyOn(line.api, "getMe")
      .mockResolvedValue({ ...(await ana.api.getMe()), suspended: true });
    line.refuse("reserve", new Refusal("account_suspended"));
    await press("Pay");
    await see(/suspended/);
    button("Get help");
  });

  test("leaving after the tickets were lost asks nothing about what was typed", async () => {
    const { bia, listing } = await openCheckout();
    await fill("Delivery e-mail", "caio@example.com");
    await bia.api.deleteListing(listing.id);
    await press("Pay");
    await press("See other tickets");
    absent("Leave without saving?");
    await see("No tickets right now");
  });
});
