import AsyncStorage from "@react-native-async-storage/async-storage";
import { Refusal, SECOND } from "@repasse/domain";
import { act } from "@testing-library/react-native";
import { peek } from "@/lib/cache/store";
import { queries } from "@/lib/reads/queries";
import {
  addShows,
  buy,
  fill,
  goOffline,
  launch,
  line,
  list,
  market,
  person,
  press,
  restart,
  screen,
  see,
  settle,
  SHOW,
} from "./support";
import { storedBy010 } from "./support/stored-by-0.1.0";

const EVENT = "repasse://e/mare-alta";
const absent = (text) => expect(screen.queryByText(text)).toBeNull();
const rows = () => screen.queryAllByTestId(/^listing-/);
const listOnScreen = () =>
  screen.UNSAFE_getAllByProps({ onEndReachedThreshold: 1 }).findLast(({ props }) => props.data)
    .props;
const callsTo = (name) => line.calls.filter((call) => call === name).length;

describe("a stored wallet", () => {
  async function openStored(added = {}) {
    const ana = await person("Ana Prado");
    const { entries, order } = storedBy010(ana.id);
    Object.assign(order, added);
    await AsyncStorage.multiSet(
      Object.entries(entries).map(([key, entry]) => [
        `repasse.cache:${key}`,
        JSON.stringify(entry),
      ]),
    );
    await goOffline();
    await launch({ as: ana, url: "repasse://wallet" });
    await press(/Maré Antiga/);
    await see(/R\$330.00/);
  }

  test("of 0.1.0 opens whole, with its account and the ticket's back", async () => {
    await openStored();
    await see("Paid");
    expect(peek(queries.me())?.name).toBe("Ana Antiga");
    expect(peek(queries.event("mare-antiga"))?.offers).toHaveLength(1);
  });

  const transfer = {
    kind: "refund",
    reason: "new",
    amountCents: 1,
    status: "paid",
    paidAt: null,
    refusals: 0,
    debtCents: 0,
  };
  test.each([
    ["field", { seatMap: { row: 4 } }],
    ["cause", { timeline: [{ status: "paid", at: "2027-03-01T12:02:00.000Z", cause: "new" }] }],
    [
      "status",
      {
        status: "new",
        timeline: [{ status: "new", at: "2027-03-01T12:02:00.000Z", cause: "new" }],
      },
    ],
    ["wait", { status: "refunded", refundStatus: "pending", refundWaitsFor: "new" }],
    ["promise", { delivery: "new" }],
    ["transfer reason", { transfers: [transfer] }],
    ["transfer state", { transfers: [{ ...transfer, status: "new" }], refundStatus: "new" }],
  ])("opens with a %s that a newer server added", (_kind, added) => openStored(added));

  test("has every upcoming order and the latest 200 past ones, however often the app starts", async () => {
    const { ana, listing } = await market();
    const order = await buy(ana, listing);
    jest.spyOn(line.api, "listOrders").mockImplementation(async ({ group, cursor, limit }) => {
      const from = Number(cursor ?? 0);
      const items = Array.from({ length: Math.min(limit, 330 - from) }, (_, n) => ({
        ...order,
        id: `${group}-${from + n}`,
      }));
      return { items, nextCursor: from + limit < 330 ? `${from + limit}` : null };
    });
    await launch({ as: ana });
    await restart();
    await goOffline();
    await restart();
    const stored = ["upcoming", "past"].map(
      (group) => peek(queries.orders({ group })).items.length,
    );
    expect(stored).toEqual([330, 200]);
  });
});

describe("a long list", () => {
  async function openCrowdedShow() {
    const { bia } = await market({ unitPriceCents: 20_00 });
    for (let n = 1; n < 140; n++) {
      await list(bia, { sectorId: n % 7 ? "floor" : "boxes", unitPriceCents: 20_00 + n });
    }
    await launch({ url: EVENT });
  }
  const reachEnd = () =>
    act(async () => {
      for (let call = 0; call < 100; call++) void listOnScreen().onEndReached();
    });

  test("asks once for a page that is slow or fails, however often its end is reached", async () => {
    await openCrowdedShow();
    const before = callsTo("listEventListings");
    line.refuse("listEventListings", new Refusal("internal_error"));
    const release = line.slow();
    await reachEnd();
    screen.getByRole("progressbar");
    release();
    await settle();
    await reachEnd();
    expect(callsTo("listEventListings")).toBe(before + 1);
    await press("Try again");
    expect(listOnScreen().data).toHaveLength(100);
  });

  test("filtered offline, says that there is more than it has stored", async () => {
    await openCrowdedShow();
    await goOffline();
    await press("Sector: All sectors");
    await press(/^Boxes,/);
    expect(rows()).toHaveLength(7);
    await see("This didn't load");
    absent("7 listings");
  });
});

test.each([
  ["the sector's", /^Boxes,/, "All sectors"],
  ["the whole", "All sectors", /^Boxes,/],
])("%s older list brings back no deleted listing or old price", async (_list, older, newer) => {
  const { bia } = await market({ sectorId: "boxes", unitPriceCents: 100_00 });
  const deleted = await list(bia, { sectorId: "boxes" });
  const repriced = await list(bia, { sectorId: "boxes", unitPriceCents: 200_00 });
  async function choose(sector) {
    if (screen.queryByText("Show the map")) await press(/Show the map/);
    await press(/^Sector: /);
    await press(sector);
  }
  await launch({ url: EVENT });
  await choose(older);
  await bia.api.deleteListing(deleted.id);
  await bia.api.editListing(repriced.id, { unitPriceCents: 50_00 });
  await choose(newer);
  await goOffline();
  await choose(older);
  expect(listOnScreen().data.map((row) => row.unitPriceCents)).toEqual([50_00, 100_00]);
});

test("after a 503 the screen updates by itself, and asks ever less often", async () => {
  await market();
  await launch();
  const failing = jest
    .spyOn(line.api, "listEvents")
    .mockRejectedValue(new Refusal("internal_error"));
  await restart();
  for (let second = 0; second < 30; second++) await settle(SECOND);
  await see(/^Couldn't update/);
  expect(failing.mock.calls.length).toBeLessThan(7);
  failing.mockRestore();
  await settle(31 * SECOND);
  absent(/^Couldn't update/);
});

test("search ignores punctuation offline, and punctuation alone finds nothing", async () => {
  addShows([SHOW, { ...SHOW, id: "acdc", name: "AC/DC" }]);
  await launch();
  await goOffline();
  const found = [];
  for (const typed of ["acdc", "mare.", "sao-paulo", "arena sul", "?!"]) {
    await fill("Search by show or city", typed);
    await settle(SECOND);
    found.push(
      listOnScreen()
        .data.map(({ id }) => id)
        .sort()
        .join(),
    );
  }
  expect(found).toEqual(["acdc", "mare-alta", "acdc,mare-alta", "acdc,mare-alta", ""]);
});
