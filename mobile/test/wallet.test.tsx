import { PagedList } from "@/components/PagedList";
import { shareImageFile } from "@/lib/device/share-image";
import { DAY, HOUR, MINUTE, Refusal, SECOND, type OrderStatus } from "@repasse/domain";
import { shareAsync } from "expo-sharing";
import { PixelRatio, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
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
  phone,
  press,
  restart,
  screen,
  see,
  settle,
  SHOW,
  within,
} from "./support";

const WALLET = "repasse://wallet";
const button = (name: string | RegExp) => screen.queryByRole("button", { name });
const timeline = () => screen.getByTestId("timeline");

async function openOrder(status: OrderStatus, language?: "pt-BR") {
  const people = await market();
  const order = await buy(people.ana, people.listing, status);
  await launch({ as: people.ana, url: `repasse://orders/${order.id}`, language });
  return { ...people, order };
}

function addShow(name: string, startsAt: string) {
  const id = name.toLowerCase();
  addShows([{ ...SHOW, id, name, dates: [{ id: "fri", startsAt }] }]);
  return { eventId: id };
}

describe("Wallet", () => {
  it("leads to Home when it is empty", async () => {
    const { ana } = await market();
    await launch({ as: ana, url: WALLET });
    await see("No tickets yet");
    await press("Find a show");
    await see("Find your next show");
  });

  it("puts unpaid orders first, then shows by date, then the past", async () => {
    const { ana, bia } = await market();
    const order = async (name: string, day: string, status: OrderStatus) =>
      buy(ana, await list(bia, addShow(name, `2027-${day}T21:00`)), status);
    await order("Tonight", "03-02", "completed");
    await order("Later", "05-01", "paid");
    await order("Sooner", "04-01", "delivered");
    await order("Undone", "04-15", "refunded");
    await order("Unpaid", "06-01", "reserved");
    await launch({ as: ana, url: WALLET });

    const rows = () =>
      screen
        .getAllByText(/^(Upcoming|Past|Tonight|Later|Sooner|Undone|Unpaid)$/)
        .map((text) => text.props.children);
    expect(rows()).toEqual(["Upcoming", "Unpaid", "Tonight", "Sooner", "Later", "Past", "Undone"]);
    expect(button(/Sooner/)).toHaveTextContent(
      /Thu 1 Apr, 21:00.*2 × Floor · Full.*Delivered.*Confirm or report by Fri 5 Mar, 14:00/,
    );

    // Offline too, a show goes under Past 12 hours after it starts.
    await goOffline();
    await pass(19 * HOUR + MINUTE);
    await restart({ url: WALLET });
    expect(rows()).toEqual(["Upcoming", "Unpaid", "Sooner", "Later", "Past", "Tonight", "Undone"]);
  });

  it("counts a hold down by the server's clock, then moves it to Past", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing, "reserved");
    backend.advance(5 * MINUTE);
    await launch({ as: ana, url: WALLET });
    await see("10:00 left to pay");
    await pass(2 * SECOND);
    await see("09:58 left to pay");
    await pass(10 * MINUTE);
    await see("Cancelled");
    expect(screen.queryByText("Upcoming")).toBeNull();
    expect(button("Resume payment")).toBeNull();
  });

  it("resumes a payment after the app was killed", async () => {
    await openOrder("reserved");
    await restart({ url: WALLET });
    await press("Resume payment");
    expect(screen.getByLabelText("Step 3 of 3: Payment")).toBeOnTheScreen();
  });

  it("keeps its stored orders when the server fails", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing);
    await launch({ as: ana });
    line.refuse("listOrders", new Refusal("unavailable"));
    await press("Wallet");
    await see(/Couldn't update/);
    await see("Paid");
  });

  it("says that it can't load when nothing is stored, and recovers by itself", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing);
    line.offline = true;
    await launch({ as: ana, url: WALLET });
    await see("This didn't load");
    expect(screen.queryByText("No tickets yet")).toBeNull();
    line.offline = false;
    await see("Paid");
  });

  it("lists 61 upcoming orders and then 60 past ones after a restart offline", async () => {
    const { ana, bia } = await market();
    for (let count = 0; count < 12; count++) {
      const listing = await list(bia, { quantityTotal: 10 });
      for (let ticket = 0; ticket < 10; ticket++) {
        const { id } = await buy(ana, listing, "paid", 1);
        if (count >= 6) backend.move(id, "operator_refunded");
      }
    }
    await buy(ana, await list(bia));
    await launch({ as: ana });
    await restart();
    await goOffline();
    await restart({ url: WALLET });
    const rows = screen
      .UNSAFE_getAllByType(PagedList)
      .find(({ props }) => props.data)!
      .props.data.map(({ id }) => id);
    expect(rows.indexOf("past")).toBe(1 + 61);
    expect(rows).toHaveLength(1 + 61 + 1 + 60);
    expect(screen.getAllByText("Maré Alta").length).toBeLessThan(30);
  });

  it("has every ticket offline after a restart, even the back of one never opened", async () => {
    const { ana, bia, listing } = await market();
    await buy(ana, listing, "delivered");
    await list(bia, { sectorId: "balcony", unitPriceCents: 90_00 });
    await launch({ as: ana });
    await goOffline();
    await pass(2 * HOUR);
    await restart({ url: WALLET });

    await see(/You're offline\. Showing what was saved 2 h ago/);
    await press(/Maré Alta/);
    await see(/You're offline\. Showing what was saved 2 h ago/);
    await see("You're offline. Connect to do this.");
    expect(button("Confirm received")).toBeDisabled();
    expect(button("Report problem")).toBeDisabled();
    await press("Flip to the venue map");
    expect(button(/Balcony/)).toHaveTextContent(/2 tickets.*from R\$90\.00/);

    await goOnline();
    await press("Flip to the front");
    expect(button("Confirm received")).toBeEnabled();
  });

  it("has offline the status last seen on the ticket", async () => {
    const { order } = await openOrder("reserved");
    backend.pay(order.id);
    await see(/Payment confirmed/);
    await settle();
    await goOffline();
    await restart({ url: WALLET });
    expect(button(/Maré Alta/)).toHaveTextContent(/Paid/);
  });
});

describe("Order Detail", () => {
  it("shows the ticket in the venue's time, with its timeline", async () => {
    const { order } = await openOrder("paid");
    backend.advance(19 * HOUR + 12 * MINUTE);
    backend.move(order.id, "delivery");
    await see("Wed 3 Mar, 09:12");
    for (const text of ["Fri 12 Mar 2027, 21:00", "Arena Sul, São Paulo", "Floor", "2 tickets"]) {
      await see(text);
    }
    await see("Total R$330.00, including a R$30.00 fee");
    await see("All times are local to São Paulo.");
    expect(
      within(timeline())
        .getAllByText(/\w/)
        .map((text) => text.props.children),
    ).toEqual([
      ...["Reserved", "Tue 2 Mar, 14:00", "Paid", "Tue 2 Mar, 14:00"],
      ...["Delivered", "Wed 3 Mar, 09:12", "Completed", "when you confirm"],
    ]);
  });

  it.each<[OrderStatus, RegExp, string[]]>([
    ["reserved", /15:00 left to pay/, ["Resume payment", "Give up these tickets"]],
    [
      "paid",
      /Due by Thu 11 Mar, 21:00\. After that, you can cancel/,
      ["Share", "Correct the e-mail"],
    ],
    [
      "delivered",
      /Report a problem by Fri 5 Mar, 14:00/,
      ["Share", "Report problem", "Confirm received"],
    ],
    [
      "completed",
      /You confirmed that the ticket arrived at ana@example.com/,
      ["Share", "Ticket didn't work"],
    ],
    ["disputed", /Your money stays held/, ["Share"]],
    ["cancelled", /You gave up these tickets.*You weren't charged/, ["See other tickets"]],
    ["refunded", /The seller couldn't deliver/, ["See other tickets"]],
  ])("says what follows when it is %s", async (status, explanation, actions) => {
    await openOrder(status);
    await see(explanation);
    const offered = screen.getAllByRole("button", {
      name: /^(?!Back|Wallet|Account|Notices|Flip|Confirm e-mail)\w/,
    });
    expect(offered.map((one) => within(one).getByText(/\w/).props.children)).toEqual([
      ...actions,
      "Contact support",
    ]);
  });

  it("tells of a ticket still undelivered at the show, then of its refund", async () => {
    await openOrder("paid");
    await pass(11 * DAY);
    await see(/The show has started with no delivery/);
    await see(/Still not delivered by Mon 15 Mar, 21:00\? You get a full refund/);
    expect(screen.queryByText(/will send the ticket/)).toBeNull();
    await pass(3 * DAY);
    await see("The seller never delivered the ticket.");
    expect(button("See other tickets")).toBeNull();
  });

  it("speaks Portuguese", async () => {
    await openOrder("delivered", "pt-BR");
    await see("Sex 12 mar 2027, 21:00");
    await see(/Relate um problema até Sex 5 mar, 14:00/);
    await see(/Total de R\$\s330,00/);
  });

  it("gives up a hold only after asking", async () => {
    const { bia } = await openOrder("reserved");
    await press("Give up these tickets");
    await press("Keep them");
    expect(line.calls).not.toContain("cancelOrder");
    await press("Give up these tickets");
    await press("Give up");
    await see(/You gave up these tickets/);
    expect((await bia.api.listOwnListings()).items[0]!.quantityAvailable).toBe(2);
  });

  it("says so when the payment arrives before the hold is given up", async () => {
    const { order } = await openOrder("reserved");
    await press("Give up these tickets");
    backend.pay(order.id);
    await press("Give up");
    await see("This order has changed, and that can't be done now.");
    await see(/Payment confirmed/);
  });

  it("warns that confirming is final, and recovers from a lost reply", async () => {
    await openOrder("delivered");
    await press("Confirm received");
    await see(/releases the money to the seller and can't be undone/);
    line.loseReply("confirmOrder");
    await press("Yes, release the money");
    await see(/You confirmed that the ticket arrived/);
    await press("Back");
    await press("Wallet");
    expect(button(/Maré Alta/)).toHaveTextContent(/Completed/);
  });

  it("needs a reason for a report, and keeps it through a failure", async () => {
    await openOrder("delivered");
    await press("Report problem");
    await press("Send report");
    await see("Fill in this field.");
    await fill("What went wrong?", " The PDF is for another day ");
    line.refuse("reportOrder", new Refusal("internal_error"));
    await press("Send report");
    await see("Something went wrong on our side. Try again.");
    await press("Send report");
    await see("The PDF is for another day");
    expect(timeline()).toHaveTextContent(/Disputed.*Decision/);
  });

  it("stops offering a report after 72 hours, even offline", async () => {
    await openOrder("delivered");
    await goOffline();
    await pass(3 * DAY);
    await see(/The 72 h to report a problem are over/);
    await goOnline();
    await see(/No problem was reported within 72 h/);
  });

  it("follows a refund, and asks for a Pix key when it needs one", async () => {
    const { order } = await openOrder("refunded");
    await see("Refund of R$330.00");
    await see(/^We'll send it by Pix/);
    backend.setTransfer(order.id, "refund", { needsKey: true });
    await pass(HOUR);
    await press("Add Pix key");
    await fill("Pix key", "12345678909");
    await fill("Current password", "correct horse");
    await press("Save Pix key");
    await press("Yes, save it");
    await press("Back");
    await pass(MINUTE);
    await see(/^Sent by Pix/);
  });

  it("shows the refund of a payment that came too late", async () => {
    const { order } = await openOrder("reserved");
    await pass(15 * MINUTE);
    await see(/didn't arrive in time.*You weren't charged/);
    backend.setTransfer(order.id, "refund", { reason: "late_payment", status: "failed" });
    await see("Refund of R$330.00");
    await restart({ url: WALLET });
    await press(/Your refund of R\$330\.00 needs your Pix key/);
    await see(/This Pix reached us after the hold had ended/);
    expect(screen.queryByText(/You weren't charged/)).toBeNull();
    expect(button("Check Pix key")).toBeEnabled();
  });

  it("flips to that date's offers, which lead to their sector", async () => {
    const { bia } = await openOrder("paid");
    await list(bia, { sectorId: "balcony", unitPriceCents: 90_00, quantityTotal: 1 });
    await list(bia, { sectorId: "boxes", dateId: "sat" });
    await restart({ url: WALLET });
    await press(/Maré Alta/);
    await press("Flip to the venue map");
    expect(screen.queryByTestId("timeline")).toBeNull();
    expect(button(/Boxes/)).toBeNull();
    await press(/Balcony.*1 ticket/);
    await see("Balcony · Full");
  });

  it("shows nobody else's order, nor one's own sale as a ticket", async () => {
    const { ana, bia, listing } = await market();
    const { id } = await buy(ana, listing);
    await launch({ as: bia, url: `repasse://orders/${id}` });
    await see("We couldn't find this order");
    await restart({ url: "repasse://orders/unknown" });
    await see("We couldn't find this order");
  });
});

describe("the share image", () => {
  it.each([2, 3])("is 1080 by 1920 at a pixel ratio of %d", async (ratio) => {
    const pixelRatio = jest.spyOn(PixelRatio, "get").mockReturnValue(ratio);
    await openOrder("paid");
    let closeSheet = () => {};
    jest.mocked(shareAsync).mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
    await press("Share");

    const poster = screen.getByTestId("poster", { includeHiddenElements: true });
    expect(poster).toHaveStyle({ width: 1080 / ratio, height: 1920 / ratio });
    expect(poster).toHaveTextContent("I’mgoing!Maré AltaDateFri 12 Mar 2027SectorFloor");
    const unit = Platform.OS === "ios" ? ratio : 1;
    const size = { width: 1080 / unit, height: 1920 / unit };
    expect(captureRef).toHaveBeenCalledWith(expect.anything(), expect.objectContaining(size));
    closeSheet();
    await settle();
    pixelRatio.mockRestore();
  });

  it("goes to the share sheet offline, and leaves the phone at sign-out", async () => {
    await openOrder("paid");
    await goOffline();
    await press("Share");
    expect(phone.shared).toEqual([shareImageFile().uri]);
    expect(shareImageFile().base64Sync()).toBe(
      await jest.mocked(captureRef).mock.results[0]!.value,
    );

    await restart();
    await press("Account");
    await press("Sign out");
    expect(shareImageFile().exists).toBe(false);
  });

  it("says when it couldn't be made, and can be tried again", async () => {
    await openOrder("paid");
    jest.mocked(captureRef).mockRejectedValueOnce(new Error("No view found"));
    await press("Share");
    await see("We couldn't make the image. Try again.");
    await press("Share");
    expect(phone.shared).toHaveLength(1);
  });
});
