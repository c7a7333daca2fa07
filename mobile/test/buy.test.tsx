import { choicePath } from "@/app/(buy)/event/link";
import { paintCover } from "@/components/CoverArt/motifs";
import { Cell } from "@/components/PagedList/Cell";
import { serverUrl } from "@/lib/device/server-url";
import { DAY, HOUR, MINUTE, Refusal, SECOND } from "@repasse/domain";
import { act, fireEvent } from "@testing-library/react-native";
import { Platform } from "react-native";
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
  openLink,
  pass,
  PASSWORD,
  phone,
  press,
  pressSystemBack,
  restart,
  screen,
  see,
  setAppState,
  settle,
  SHOW,
  within,
} from "./support";

const GONE = "Those tickets are no longer available.";
const linkTo = (listing?) => `repasse://e/mare-alta${listing ? `?listing=${listing.id}` : ""}`;
const absent = (text) => expect(screen.queryByText(text)).toBeNull();
const callsTo = (name) => line.calls.filter((call) => call === name).length;
const rows = () => screen.queryAllByTestId(/^listing-/);
const button = (name) => screen.getByRole("button", { name });
const webView = () => screen.root.findByType("WebView" as never).props;
const ordersOf = async (buyer) => (await buyer.api.listOrders()).items;
const shows = (count) =>
  Array.from({ length: count }, (_, n) => ({ ...SHOW, id: `show-${1000 + n}`, name: `Band ${n}` }));

async function openCheckout() {
  const world = await market();
  await launch({ as: world.ana, url: linkTo(world.listing) });
  await press("Increase quantity");
  await press("Continue");
  return world;
}

async function openPayment() {
  const world = await openCheckout();
  await press("Pay");
  return { ...world, order: (await ordersOf(world.ana))[0] };
}

describe("Home", () => {
  test("takes one request, and shows prices with the fee or says that there are none", async () => {
    await market();
    addShows([
      {
        ...SHOW,
        id: "lua",
        name: "Lua Nova",
        dates: [{ id: "far", startsAt: "2028-03-11T21:00" }],
      },
    ]);
    await launch();
    button("Maré Alta, São Paulo, Fri 12 Mar, from R$150.00, R$165.00 with fee, 2 dates");
    button("Lua Nova, São Paulo, Sat 11 Mar 2028, No tickets on offer yet");
    expect(line.calls).toEqual(["listEvents"]);
  });

  test("loads the next page at the end of the list, and all of it again when pulled", async () => {
    addShows(shows(60));
    await launch();
    const homeList = () => screen.UNSAFE_getAllByProps({ onEndReachedThreshold: 1 })[0].props;
    expect(homeList().data).toHaveLength(50);
    await act(() => homeList().onEndReached());
    expect(homeList().data).toHaveLength(60);
    addShows(shows(61));
    await act(() => homeList().onRefresh());
    expect(homeList().data).toHaveLength(61);
  });

  test("searches the cache as you type, and the server once you pause", async () => {
    addShows([...shows(60), { ...SHOW, id: "zz", name: "Ação Final" }]);
    await launch();
    await fill("Search by show or city", "band 4");
    await fill("Search by show or city", "BAND 42 sao");
    await see("Band 42");
    absent("Band 0");
    expect(callsTo("listEvents")).toBe(1);

    await fill("Search by show or city", "acao");
    absent("No show matches your search");
    await see("Ação Final");
    expect(callsTo("listEvents")).toBe(2);

    await fill("Search by show or city", "nothing");
    await see("No show matches your search");
    await press("See all shows");
    await see("Band 0");
  });

  test("outlives sizes that rows report after a search has moved or removed them", async () => {
    addShows(shows(8));
    await launch();
    const lateReports = screen
      .UNSAFE_getAllByType(Cell)
      .map((cell) => cell.children[0].props.onLayout);
    expect(lateReports).toHaveLength(8);

    await fill("Search by show or city", "band 7");
    const event = { nativeEvent: { layout: { width: 390, height: 60 } } };
    await act(async () => lateReports.forEach((report) => report(event)));
    await see("Band 7");
    absent("Band 0");
  });

  test("says when it can't load, and loads on a second try", async () => {
    addShows();
    line.refuse("listEvents", new Refusal("internal_error"));
    await launch();
    await press("Try again");
    await see("Maré Alta");
  });
});

describe("Event", () => {
  async function tapMap(x, y) {
    const map = screen.getByRole("img", { name: /^Map of/ });
    fireEvent(map, "layout", { nativeEvent: { layout: { width: 250 } } });
    const touch = { nativeEvent: { locationX: x / 4, locationY: y / 4 } };
    fireEvent(map, "responderGrant", touch);
    fireEvent(map, "responderRelease", touch);
    await settle();
  }

  test("filters by date, by sector on the map or from a list, and by type", async () => {
    const { bia } = await market();
    await list(bia, { sectorId: "balcony", ticketType: "Half-price", unitPriceCents: 80_00 });
    await list(bia, { dateId: "sat", sectorId: "boxes", unitPriceCents: 400_00 });
    await launch({ url: linkTo() });
    screen.getByRole("img", { name: /on offer: Floor from R\$150.00, Balcony from R\$80.00\.$/ });
    expect(rows()).toHaveLength(2);

    await tapMap(300, 600);
    button(/^Select Balcony · Half-price, R\$80.00 each, 2 left, R\$88.00 with fee/);
    expect(rows()).toHaveLength(1);
    await press("Sector: Balcony. Show the map");
    await tapMap(300, 600);
    expect(rows()).toHaveLength(2);

    await press("Sector: All sectors");
    await press("Floor, 2 tickets · from R$150.00");
    await press("All types");
    await press("Half-price");
    await see("No tickets like that right now");
    await press("See all tickets");
    await press("Sat 13 Mar");
    await see("Boxes · Full");
    await see(/São Paulo · 20:00/);
    expect(rows()).toHaveLength(1);
    await press(/^Select Boxes/);
    screen.getByRole("img", { name: /Chosen sector: Boxes\./ });
  });

  test("keeps the quantity within what is left, and lets go at zero", async () => {
    await market();
    await launch({ url: linkTo() });
    await press(/^Select Floor/);
    await press("Increase quantity");
    await see("R$330.00");
    expect(button("Increase quantity")).toBeDisabled();
    await press("Decrease quantity");
    await press("Decrease quantity");
    absent("Continue");
  });

  test("marks one's own listing, which can be shared and not bought", async () => {
    const { bia, listing } = await market();
    await launch({ as: bia, url: linkTo(listing) });
    await see("Your listing");
    absent("Select");
    absent("Continue");
    await press("Share");
    await press("Share this show");
    expect(phone.shared).toEqual([
      `Maré Alta, Fri 12 Mar, 21:00, Floor · Full, on Repasse: ${serverUrl}${choicePath(SHOW.id, { listingId: listing.id, dateId: "fri", sectorId: "floor", ticketType: "Full" })}`,
      `Tickets for Maré Alta, Fri 12 Mar, on Repasse: ${serverUrl}${choicePath(SHOW.id, { dateId: "fri", sectorId: "floor" })}`,
    ]);
  });

  test("opens on the first date still to come, and closes with the last", async () => {
    await market();
    backend.advance(10 * DAY + 8 * HOUR);
    await launch({ url: linkTo() });
    expect(within(screen.getByLabelText("Date")).getByRole("button")).toBeSelected();
    await see(/São Paulo · 20:00/);
    absent("Fri 12 Mar");
    await see("No tickets right now");
    await pass(DAY);
    await see("Sales for this show have closed");
  });

  test("says that a show is cancelled, or unknown", async () => {
    const { listing } = await market();
    backend.setEventStatus(SHOW.id, "cancelled");
    await launch({ url: linkTo(listing) });
    await see("This show was cancelled");
    await openLink("repasse://e/no-such-show");
    await see("We couldn't find this show");
    await press("See other shows");
    await see("Find your next show");
  });

  test("a link chooses its date and listing, beyond the first page of a long list", async () => {
    const { bia, listing: other } = await market();
    for (let n = 0; n < 250; n++) await list(bia, { dateId: "sat", unitPriceCents: 20_00 + n });
    const dearest = await list(bia, { dateId: "sat", unitPriceCents: 999_00 });
    await launch({ url: `${serverUrl}/e/mare-alta?listing=${dearest.id}` });
    expect(button("Sat 13 Mar")).toBeSelected();
    screen.getByLabelText(/^Selected: Floor · Full, R\$999.00/);
    expect(callsTo("listEventListings")).toBeLessThanOrEqual(1 + SHOW.dates.length);
    expect(rows().length).toBeLessThan(50);

    await openLink(linkTo(other));
    expect(button("Fri 12 Mar")).toBeSelected();
    screen.getByLabelText(/^Selected: Floor · Full, R\$150.00/);
  });

  test("Back leads to Home from a link that came while another screen was open", async () => {
    const { ana, listing } = await market();
    await launch({ as: ana });
    await press("Wallet");
    await openLink(linkTo(listing));
    await press("Back");
    await see("Find your next show");
  });

  test("a link to a listing that is gone, or of another show, opens with a toast", async () => {
    const { ana, bia, listing } = await market();
    await buy(ana, listing);
    await list(bia, { sectorId: "boxes" });
    await launch({ url: linkTo(listing) });
    await see(GONE);
    await see("Boxes · Full");
    absent("Continue");

    await settle(10 * SECOND);
    absent(GONE);
    addShows([{ ...SHOW, id: "lua" }]);
    await openLink(linkTo(await list(bia, { eventId: "lua" })));
    await see(GONE);
    absent("Continue");
  });

  test("works from the cache after a restart offline, and recovers by itself", async () => {
    const { ana, bia } = await market();
    await list(bia, { sectorId: "boxes", ticketType: "Half-price" });
    await launch({ as: ana });
    await press(/^Maré Alta/);
    await goOffline();
    await pass(2 * HOUR);
    await restart();
    await see("You're offline. Showing what was saved 2 h ago.");
    await fill("Search by show or city", "mare");
    await press(/^Maré Alta/);
    await press("Sat 13 Mar");
    await see("No tickets right now");
    await press("Fri 12 Mar");
    await press("All types");
    await press("Half-price");
    expect(rows()).toHaveLength(1);
    screen.getByRole("img", { name: /on offer: Boxes from R\$150.00\.$/ });
    await press(/^Select Boxes/);
    await see("You're offline. Connect to do this.");
    await see(/saved 2 h ago/);
    expect(button("Continue")).toBeDisabled();
    await goOnline();
    await press("Continue");
    await goOffline();
    expect(button("Pay")).toBeDisabled();
    await goOnline();
    expect(button("Pay")).toBeEnabled();
  });
});

describe("Checkout", () => {
  test("asks for sign-in on the way, keeps the choice, and delivers to another e-mail", async () => {
    const { ana } = await market();
    await launch({ url: linkTo(), language: "pt-BR" });
    await press(/^Escolher Floor/);
    await press("Aumentar quantidade");
    await press("Continuar");
    await fill("E-mail", ana.email);
    await fill("Senha", PASSWORD);
    await press("Entrar");
    for (const amount of ["2 × R$ 150,00", "R$ 300,00", "R$ 30,00", "R$ 330,00"]) await see(amount);
    screen.getByRole("img", { name: "Mapa de Arena Sul. Setor escolhido: Floor." });
    expect(screen.getByLabelText("E-mail de entrega")).toHaveDisplayValue(ana.email);

    await fill("E-mail de entrega", "caio@");
    await press("Pagar");
    await see(/^Digite um endereço de e-mail/);
    await fill("E-mail de entrega", " Caio@Example.com ");
    await press("Pagar");
    expect(await ordersOf(ana)).toMatchObject([{ qty: 2, deliveryEmail: "caio@example.com" }]);
    expect(webView().source.uri).toMatch(/\?lang=pt-BR$/);
  });

  test("a double tap makes one order", async () => {
    const { ana } = await openCheckout();
    const release = line.slow("reserve");
    const pay = button("Pay");
    await act(async () => [fireEvent.press(pay), fireEvent.press(pay)]);
    release();
    await settle();
    expect(callsTo("reserve")).toBe(1);
    expect(await ordersOf(ana)).toHaveLength(1);
  });

  test("a retry after a timeout finds the order, though it took the last tickets", async () => {
    const { ana } = await openCheckout();
    line.loseReply("reserve");
    await press("Pay");
    await see("We didn't hear back");
    await see("2 × Floor · Fri 12 Mar · R$330.00");
    await press("Pay");
    const orders = await ordersOf(ana);
    expect(orders).toHaveLength(1);
    expect(webView().source.uri).toContain(new URL(orders[0].paymentUrl).pathname);
  });

  test("a new price is shown, and charged only once it is accepted", async () => {
    const { ana, bia, listing } = await openCheckout();
    await bia.api.editListing(listing.id, { unitPriceCents: 200_00 });
    await press("Pay");
    await see(/changed the price from R\$150.00 to R\$200.00 each/);
    await see("R$440.00");
    absent("Pay");
    expect(await ordersOf(ana)).toEqual([]);
    await press("Accept change");
    await press("Pay");
    expect(await ordersOf(ana)).toMatchObject([{ totalCents: 440_00 }]);
  });

  test("offers the tickets that are left, and says when none are", async () => {
    const { ana, bia, listing } = await openCheckout();
    await bia.api.editListing(listing.id, { quantityTotal: 1 });
    await press("Pay");
    await see(/Only 1 of the 2 tickets you chose is left/);
    await press("Accept change");
    await see("1 ticket, with fee");
    await bia.api.editListing(listing.id, { status: "paused" });
    await press("Pay");
    await see(GONE);
    await press("See other tickets");
    await see("No tickets right now");
    expect(await ordersOf(ana)).toEqual([]);
  });

  test("with too many holds, leads to the Wallet", async () => {
    await openCheckout();
    line.refuse("reserve", new Refusal("too_many_holds"));
    await press("Pay");
    await see(/You already have 3 unpaid orders/);
    await press("Open wallet");
    absent("Check your order");
  });
});

describe("Payment", () => {
  test("stays on our origin, copies for our page alone, and watches for the return", async () => {
    const { order } = await openPayment();
    const { source, onShouldStartLoadWithRequest, onMessage } = webView();
    const mayLoad = (url) => onShouldStartLoadWithRequest({ url });
    expect(mayLoad(source.uri)).toBe(true);
    const others = [`${serverUrl}.example.com/`, `${serverUrl}@example.com/`, "tel:190", "?"];
    expect(others.filter(mayLoad)).toEqual([]);

    // Android names the sender by its origin alone, iOS by its whole address.
    const sender = Platform.OS === "android" ? serverUrl : source.uri;
    onMessage({ nativeEvent: { url: sender, data: "0002 SAO  PAULO" } });
    onMessage({ nativeEvent: { url: "https://example.com", data: "other" } });
    expect(phone.clipboard).toBe("0002 SAO  PAULO");

    await act(async () => expect(mayLoad(`${serverUrl}/pay/return?order=${order.id}`)).toBe(false));
    await see("Resume payment");
  });

  test("polls in the foreground only, and shows the paid order with the Wallet behind", async () => {
    const { order } = await openPayment();
    await setAppState("background");
    const polls = callsTo("getOrder");
    backend.pay(order.id);
    await pass(MINUTE);
    expect(callsTo("getOrder")).toBe(polls);
    await setAppState("active");
    screen.getByText(/^Payment confirmed/);
    await press("Back");
    await see("Upcoming");
  });

  test("closing offers to resume or give up, also after the app was killed", async () => {
    await openPayment();
    await (Platform.OS === "android" ? pressSystemBack() : press("Close"));
    await see("Give up these tickets");
    await restart();
    await press("Wallet");
    await press("Resume payment");
    expect(webView().source.uri).toContain("/pay/");
    await pass(15 * MINUTE);
    await see(/The payment didn't arrive in time/);
  });

  test("keeps a loaded page offline, and reloads a failed one when back online", async () => {
    await openPayment();
    await goOffline();
    await act(async () => webView().onError());
    await see("The payment page didn't load");
    await goOnline();
    expect(webView().source.uri).toContain("/pay/");
  });
});

describe("drawing", () => {
  test("cover art is the same for one id, differs between ids, and stays light", () => {
    const covers = shows(200).map(({ id }) => paintCover(id));
    expect(paintCover("show-1000")).toEqual(covers[0]);
    expect(new Set(covers.map((layers) => JSON.stringify(layers))).size).toBe(200);
    expect(Math.max(...covers.map((layers) => layers.length))).toBeLessThan(16);
    expect(JSON.stringify(covers)).not.toMatch(/NaN|undefined/);
  });
});
