import { DAY, HOUR, MINUTE, type OrderStatus } from "@repasse/domain";
import {
  addShows,
  backend,
  buy,
  fill,
  goOffline,
  launch,
  market,
  pass,
  PASSWORD,
  press,
  restart,
  savePixKey,
  screen,
  see,
  SHOW,
} from "./support";

const WALLET = "repasse://wallet";
const button = (name: string | RegExp) => screen.queryByRole("button", { name });

async function openOrder(status: OrderStatus) {
  const people = await market({ delivery: "within_24h", details: "Row F, together" });
  await savePixKey(people.bia);
  const order = await buy(people.ana, people.listing, status);
  await launch({ as: people.ana, url: `repasse://orders/${order.id}` });
  return { ...people, order };
}

async function claim(reason: string) {
  await press("Ticket didn't work");
  await fill("What went wrong?", reason);
  await press("Send claim");
}

describe("what a ticket says of money", () => {
  it("offers to order again after a Pix of the wrong amount, and never blames the time", async () => {
    const { ana, order } = await openOrder("reserved");
    backend.setTransfer(order.id, "refund", { reason: "wrong_amount", amountCents: 300_00 });
    await see(/Your Pix wasn't for this order's total/);
    await see("Refund of R$300.00");
    expect(button("Resume payment")).toBeNull();

    await press("Order again");
    expect(await screen.findByLabelText(/^Selected: Floor · Full/)).toBeOnTheScreen();
    expect((await ana.api.getOrder(order.id)).status).toBe("cancelled");
    await pass(HOUR);
    await restart({ url: WALLET });
    expect(button(/Maré Alta/)).toHaveTextContent(/wrong amount.*R\$300\.00 sent back to you/);
  });

  it("shows a second Pix and the order's own refund apart", async () => {
    const { order } = await openOrder("refunded");
    backend.setTransfer(order.id, "refund", { reason: "duplicate_payment", status: "paid" });
    await see(/This order was paid twice, and this is the extra Pix\. Sent by Pix/);
    await see("We'll send it by Pix. You don't need to do anything.");
    expect(screen.getAllByText("Refund of R$330.00")).toHaveLength(2);
  });

  it("doesn't say that nothing was charged until the bank has", async () => {
    const { order } = await openOrder("cancelled");
    backend.setOrder(order.id, { nothingCharged: false });
    await see(/If you did send a Pix, it goes back to you in full/);
    expect(screen.queryByText(/weren't charged/)).toBeNull();
  });

  it("stops calling a hold held when its time runs out offline", async () => {
    await openOrder("reserved");
    await goOffline();
    await pass(15 * MINUTE);
    await see(/The time to pay has run out/);
    expect(screen.queryByText(/held for you|left to pay/)).toBeNull();
    expect(button(/Resume payment|Give up/)).toBeNull();
  });

  it("tells both parties of a Pix that the bank took back, in part and then in full", async () => {
    const { ana, bia, order } = await openOrder("paid");
    backend.setOrder(order.id, { returnedCents: 100_00 });
    await see(/on hold\. The bank has returned R\$100\.00/);
    await restart({ as: bia, url: `repasse://sales/${order.id}` });
    await see(/Wait: don't send the ticket/);
    expect(screen.queryByText(/^Send by/)).toBeNull();

    backend.move(order.id, "forced_return");
    await see(/The bank took the buyer's Pix back, so the order was undone/);
    await restart({ as: ana, url: `repasse://orders/${order.id}` });
    await see("The bank returned your Pix to you, so this order was undone.");
  });
});

describe("a paid ticket", () => {
  it("can be cancelled once the seller is late, after saying that nothing came", async () => {
    await openOrder("paid");
    await see("Row F, together");
    expect(button("Cancel for a full refund")).toBeNull();
    await pass(DAY);
    await see(/The seller is late/);
    await press("Cancel for a full refund");
    await press("Nothing came, cancel");
    await see("You cancelled because the ticket didn't come in time.");
    await see("Refund of R$330.00");
  });

  it("takes one correction of its e-mail, with the password", async () => {
    await openOrder("paid");
    await pass(20 * HOUR);
    await press("Correct the e-mail");
    await fill("Delivery e-mail", "right@example.com");
    await fill("Current password", "not this");
    await press("Save");
    await see("That isn't your current password.");
    await fill("Current password", PASSWORD);
    await press("Save");
    await see(/right@example\.com\s+You corrected it from ana@example\.com/);
    await see(/Due by Wed 3 Mar, 22:00/);

    await press("Edit name or CPF");
    expect(screen.queryByLabelText("Delivery e-mail")).toBeNull();
    await fill(/^Name or CPF/, "Ana Prado, 123.456.789-09");
    await fill("Current password", PASSWORD);
    await press("Save");
    await see("Ana Prado, 123.456.789-09");
  });

  it("shows a moved date on its card too, and can be cancelled for it", async () => {
    await openOrder("paid");
    addShows([{ ...SHOW, dates: [{ id: "fri", startsAt: "2027-04-09T21:00" }, SHOW.dates[1]!] }]);
    await restart({ url: WALLET });
    expect(button(/Maré Alta/)).toHaveTextContent(
      /Fri 9 Apr, 21:00.*Date moved from Fri 12 Mar, 21:00/,
    );
    await press(/Maré Alta/);
    await press("Cancel for a full refund");
    await press("Cancel the order");
    await see("You cancelled because the show had changed.");
  });

  it("warns that mail may not be arriving, and gives support the order's id", async () => {
    const { order } = await openOrder("paid");
    await see("Our e-mails may not be reaching you");
    await press("Contact support");
    expect(screen.queryByTestId("timeline")).toBeNull();
    await see(new RegExp(order.id));
  });
});

describe("protection until the gate", () => {
  it("allows a claim before the show and one after, with the reply and the ruling", async () => {
    const { bia, order } = await openOrder("completed");
    await see("Protected until Mon 15 Mar, 21:00");
    await claim("The issuer says that it is void");
    await see(/Our team will review it/);
    expect(screen.queryByText(/money stays held/)).toBeNull();

    await bia.api.replyToOrder(order.id, { text: "It works on my side" });
    backend.move(order.id, "operator_completed", "The issuer confirmed the ticket");
    await see("It works on my side");
    await see("The issuer confirmed the ticket");
    await see(/You can claim again from Fri 12 Mar, 21:00/);
    expect(screen.queryByText(/will review/)).toBeNull();

    await pass(11 * DAY);
    await claim("Refused at the gate");
    await see("Refused at the gate");
  });

  it("tells of a cancelled show whose seller was already paid", async () => {
    await openOrder("completed");
    await pass(HOUR);
    backend.cancelDate(SHOW.id, "fri");
    await restart({ url: WALLET });
    expect(button(/Maré Alta/)).toHaveTextContent(
      /This show was cancelled.*A refund is up to our team/,
    );
    await press(/Maré Alta/);
    await see(/its refund isn't automatic/);
    expect(button(/Share|Ticket didn't work/)).toBeNull();
  });

  it("says that the seller's note went with their account", async () => {
    const { bia, order } = await openOrder("paid");
    await bia.api.deliverOrder(order.id, { note: "Gate C" });
    await see("Gate C");
    await pass(3 * DAY);
    await pass(HOUR);
    await bia.api.deleteAccount();
    await restart({ url: `repasse://orders/${order.id}` });
    await see("The seller's note was removed when they deleted their account.");
  });

  it("leaves with no question after a report was cancelled", async () => {
    await openOrder("delivered");
    await press("Report problem");
    await fill("What went wrong?", "Never mind");
    await press("Cancel");
    await press("Back");
    expect(screen.queryByText("Leave without saving?")).toBeNull();
    await see("Find your next show");
  });
});
