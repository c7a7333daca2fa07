import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { DAY, HOUR, Refusal, SECOND } from "@repasse/domain";
import { act } from "@testing-library/react-native";
import { z } from "zod";
import { rootNavigation } from "@/lib/navigation/screens";
import { formatDayTime, formatFullDay, isPhonesTime } from "@/i18n/format";
import { Unreachable } from "@/lib/api/api";
import { queries } from "@/lib/reads/queries";
import { MAX_CACHE_CHARACTERS, peek, put } from "@/lib/cache/store";
import { now } from "@/stores/clock";
import {
  backend,
  buy,
  fill,
  goOffline,
  launch,
  line,
  market,
  openLink,
  pass,
  PASSWORD,
  person,
  phone,
  press,
  pressSystemBack,
  restart,
  screen,
  see,
  setAppState,
  settle,
} from "./support";

const stored = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const count = (name) => line.calls.filter((call) => call === name).length;
const currentRoute = () => rootNavigation.getCurrentRoute();

describe("navigation", () => {
  test("the menu names the user, counts the sales to send and signs out", async () => {
    const { ana, bia, listing } = await market();
    await launch({ as: bia });
    await buy(ana, listing);
    await press("Open menu");
    await see("bia@example.com");
    await press("Sales, 1 to send");
    expect(currentRoute().name).toBe("Sales");
    await press("Open menu");
    await press("Sign out");
    expect(currentRoute().name).toBe("Home");
    await expect(bia.api.getMe()).rejects.toMatchObject({ status: 401 });
  });

  test.each([
    ["repasse://e/mare-alta?listing=abc", "Event", { eventId: "mare-alta", listingId: "abc" }],
    [
      "http://127.0.0.1:4000/e/mare-alta/?utm=x&listing=abc#top",
      "Event",
      { eventId: "mare-alta", listingId: "abc" },
    ],
    [
      "repasse://e/mare-alta?type=Meia%20%28estudante%29&sector=floor&date=d1&date=d2).",
      "Event",
      { dateId: "d1", sectorId: "floor", ticketType: "Meia (estudante)" },
    ],
    ["http://127.0.0.1:4000/e/mare-alta!", "Event", { eventId: "mare-alta" }],
    ["repasse://e/mare-alta?listing=abc.%E2%80%9D", "Event", { listingId: "abc" }],
    ["http://127.0.0.1:4000/pay/return?order=abc", "Order", { orderId: "abc" }],
    [
      "repasse://checkout?eventId=mare-alta&listingId=abc&qty=2&unitPriceCents=1500",
      "Checkout",
      { qty: 2, unitPriceCents: 1500 },
    ],
  ])("%s opens %s over Home, cold and warm", async (url, name, params) => {
    await market();
    await launch({ url });
    expect(currentRoute()).toMatchObject({ name, params });
    await pressSystemBack();
    expect(currentRoute().name).toBe("Home");
    await openLink(url);
    expect(currentRoute()).toMatchObject({ name, params });
  });

  test.each([
    "repasse://nowhere",
    "repasse://e/%E0%A4",
    "repasse://checkout",
    "repasse://AccountDeleted",
  ])("the broken link %s opens Home", async (url) => {
    await launch({ as: await person("Ana Prado"), url });
    expect(currentRoute().name).toBe("Home");
  });
});

test("a screen that fails to draw offers a retry and a way Home", async () => {
  // React reports each error that a boundary catches.
  console.error = () => {};
  await market();
  const broken = jest.spyOn(line.api, "getLegal").mockResolvedValue({ terms: null });
  await launch({ url: "repasse://terms" });
  await see("Something went wrong on this screen");
  await press("Go to Home");
  await see("Maré Alta");
  await openLink("repasse://terms");
  broken.mockRestore();
  await press("Try again");
  await see("The fee is 10%.");
});

describe("the session", () => {
  test("signed out, the app starts with one request, and probes no outside host", async () => {
    await market();
    await launch();
    await see("Maré Alta");
    expect(line.calls).toEqual(["listEvents"]);
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });

  test("a 401 wipes the device and leads to Sign-in", async () => {
    const ana = await person("Ana Prado");
    await launch({ as: ana });
    expect(await stored()).toContain(ana.email);
    await ana.api.signOut();
    await press("Open menu");
    await see("Your session has ended. Sign in again.");
    expect(phone.keychain.size).toBe(0);
    expect(await stored()).not.toContain(ana.email);
  });

  test.each([
    ["a reply", () => {}],
    ["a 401", () => line.refuse("getMe", new Refusal("unauthorized"))],
  ])("%s still in flight at sign-out does not touch the next user", async (_, arrange) => {
    const { ana, bia } = await market();
    await launch({ as: ana, url: "repasse://account" });
    arrange();
    const release = line.slow("getMe");
    await press("Open menu");
    await press("Sign out");
    await press("Sign in");
    await fill("E-mail", bia.email);
    await fill("Password", PASSWORD);
    await press("Sign in");
    release();
    await press("Account");
    await see("Bia Lopes");
    expect(await stored()).not.toContain(ana.email);
  });
});

describe("the cache", () => {
  test("it shows its age offline after a restart, and recovers by itself", async () => {
    await launch({ as: await person("Ana Prado"), url: "repasse://account" });
    line.offline = true;
    await pass(3 * HOUR);
    await restart({ url: "repasse://account" });
    await see("You're offline. Showing what was saved 3 h ago.");
    await see("Ana Prado");
    line.offline = false;
    await pass(10 * SECOND);
    expect(screen.queryByText(/offline/)).toBeNull();
  });

  test("one call that keeps failing among others that work is not repeated in a rush", async () => {
    const ana = await person("Ana Prado");
    const previewDeletion = jest
      .spyOn(line.api, "previewDeletion")
      .mockRejectedValue(new Unreachable());
    await launch({ as: ana, url: "repasse://delete-account" });
    for (let second = 0; second < 30; second++) await settle(SECOND);
    expect(previewDeletion.mock.calls.length).toBeLessThan(15);
    previewDeletion.mockRestore();
    await see("This can't be undone");
  });

  test("it ignores what it can't read, and what is another user's", async () => {
    const { ana, bia } = await market();
    await launch({ as: ana });
    const entry = { owner: null, savedAt: 0, keep: false, size: 9, data: { items: [{ id: 1 }] } };
    await AsyncStorage.multiSet([
      [`repasse.cache:${queries.events().key}`, JSON.stringify(entry)],
      [`repasse.cache:${queries.support().key}`, "{cut sho"],
      ["repasse.server", "null"],
    ]);
    await goOffline();
    await restart({ as: bia });
    await see("This didn't load");
    expect(await stored()).not.toContain(ana.email);
  });

  test("it is bounded, and gives up browsing data before the wallet", async () => {
    await launch();
    const query = (key, keep = false) => ({
      key,
      keep,
      schema: () => z.string(),
      load: async () => "",
    });
    const text = "x".repeat(MAX_CACHE_CHARACTERS / 10);
    await act(async () => put(query("ticket", true), text));
    for (let page = 0; page < 20; page++) {
      await settle();
      await act(async () => put(query(`page-${page}`), text));
    }
    await restart();
    const left = [query("ticket"), query("page-0"), query("page-19")].map((q) => peek(q) === text);
    expect(left).toEqual([true, false, true]);
    expect((await stored()).length).toBeLessThan(MAX_CACHE_CHARACTERS);
  });

  test("polling stops in the background and under another screen", async () => {
    await launch({ as: await person("Ana Prado"), url: "repasse://delete-account" });
    await settle(15 * SECOND);
    expect(count("previewDeletion")).toBe(2);
    await setAppState("background");
    await settle(60 * SECOND);
    expect(count("previewDeletion")).toBe(2);
    await setAppState("active");
    expect(count("previewDeletion")).toBe(3);
    await openLink("repasse://help");
    await settle(60 * SECOND);
    expect(count("previewDeletion")).toBe(3);
  });
});

describe("time and mode", () => {
  test("the server's clock and demo mode are known offline after a restart", async () => {
    line.mode = "demo";
    backend.advance(2 * DAY);
    await launch();
    await goOffline();
    await restart();
    await see("Demo: the money is not real");
    expect(Math.abs(now().getTime() - Date.now() - 2 * DAY)).toBeLessThan(SECOND);
  });

  test("dates are the venue's, in the user's language", async () => {
    await launch({ language: "pt-BR" });
    expect(formatDayTime("2027-03-14T03:05:00Z", "America/Sao_Paulo")).toBe("Dom 14 mar, 00:05");
    expect(formatFullDay("2027-01-01T03:00:00Z", "America/Manaus")).toBe("Qui 31 dez 2026");
  });

  test("a venue's time counts as the phone's when their clocks agree", () => {
    const zones = ["Asia/Seoul", "America/Manaus"];
    expect(zones.map((zone) => isPhonesTime("2027-03-14T03:05:00Z", zone))).toEqual([true, false]);
  });
});
