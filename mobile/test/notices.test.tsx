import { DAY, HOUR, MINUTE, Refusal } from "@repasse/domain";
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
  SHOW,
} from "./support";

const NOTICES = "repasse://notices";
const EVENT = `repasse://e/${SHOW.id}`;
const PRICE = "Top price per ticket (optional)";
const TELL_ME = "Tell me when there are tickets";
const button = (name: string | RegExp) => screen.queryByRole("button", { name });

describe("notices", () => {
  it("are counted on the bell, and each leads to its screen and is then read", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing, "delivered");
    await launch({ as: ana });
    await press("Notices, 2 unread");
    await press(/^Unread, Your ticket was sent, .* by Fri 5 Mar, 14:00/);
    expect(button("Confirm received")).toBeTruthy();

    await press("Notices, 1 unread");
    expect(button(/^Your ticket was sent/)).toBeTruthy();
    await press("Mark all as read");
    expect(button(/^Unread/)).toBeNull();
    expect(button("Notices")).toBeTruthy();
  });

  it("reach the bell while the app stays open", async () => {
    const { ana, bia, listing } = await market();
    await launch({ as: bia, url: "repasse://help" });
    await buy(ana, listing);
    await pass(MINUTE);
    expect(button("Notices, 1 unread")).toBeTruthy();
  });

  it("open offline, in the phone's language", async () => {
    const { ana, bia, listing } = await market();
    await buy(ana, listing);
    await launch({ as: bia, url: NOTICES, language: "pt-BR" });
    await goOffline();
    await restart({ url: NOTICES });
    await see("Você vendeu 2 ingressos");
    expect(button("Marcar como lidos")).toBeNull();
  });

  it("link to the mailbox in the demo alone", async () => {
    await launch({ as: await person("Ana Prado"), url: NOTICES });
    await see("Nothing yet");
    expect(button("Read the demo's e-mail")).toBeNull();
    line.mode = "demo";
    await restart({ url: NOTICES });
    await press("Read the demo's e-mail");
    expect(phone.openedUrls).toEqual([expect.stringContaining("/sandbox/mail/inbox")]);
  });

  it("cost a visitor who is signed out no request", async () => {
    await market();
    await launch();
    await pass(MINUTE);
    expect(new Set(line.calls)).toEqual(new Set(["listEvents"]));
    expect(button(/^Notices/)).toBeNull();
  });
});

describe("Home's card", () => {
  it("gives a seller the first deadline, and says when it has passed", async () => {
    const { ana, bia, listing } = await market({ delivery: "within_24h" });
    await buy(ana, listing, "paid", 1);
    backend.advance(HOUR);
    await buy(ana, listing, "paid", 1);
    await launch({ as: bia });
    await see("Send 1 ticket by Wed 3 Mar, 14:00");
    await see("Maré Alta · 1 more sale");
    await pass(20 * HOUR);
    await see("Send 1 ticket by 14:00 today");
    await pass(4 * HOUR);
    await press(/you are late/);
    expect(screen.getByRole("heading", { name: "Sales" })).toBeTruthy();
  });

  it("asks a buyer about a delivered ticket until the time to report ends, offline too", async () => {
    const { ana, listing } = await market();
    await buy(ana, listing, "delivered");
    await launch({ as: ana });
    await see("Confirm or report by Fri 5 Mar, 14:00 · Maré Alta");
    await goOffline();
    await pass(3 * DAY);
    expect(button(/Did your ticket arrive/)).toBeNull();
  });
});

describe("alerts", () => {
  it("are set on a show with no tickets, lead back to it, and are removed under Account", async () => {
    addShows();
    const ana = await person("Ana Prado");
    await launch({ as: ana, url: EVENT });
    await fill(PRICE, "abc");
    await press(TELL_ME);
    expect(line.calls).not.toContain("saveAlert");
    await fill(PRICE, "R$ 200,00");
    await press("Any date");
    await press(TELL_ME);
    await see("Any date · up to R$200.00");

    await list(await person("Bia Lopes"), { dateId: "sat" });
    await openLink(NOTICES);
    await press(/Tickets are on offer from R\$150.00/);
    expect(button(/^Select Floor/)).toBeTruthy();

    await openLink("repasse://account");
    await press(/Ticket alerts/);
    await press("Remove the alert for Maré Alta");
    await see("No alerts");
    expect((await ana.api.listAlerts()).items).toEqual([]);
  });

  it("keep what was typed through a sign-in and a refusal", async () => {
    addShows();
    const ana = await person("Ana Prado");
    await launch({ url: EVENT });
    await fill(PRICE, "90");
    await press(TELL_ME);
    await fill("E-mail", ana.email);
    await fill("Password", PASSWORD);
    await press("Sign in");

    line.refuse("saveAlert", new Refusal("too_many_alerts"));
    await press(TELL_ME);
    await see(/You have 50 alerts already/);
    await press(TELL_ME);
    await see("Fri 12 Mar · up to R$90.00");
  });
});
