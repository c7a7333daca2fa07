import { eventDetailSchema, eventSummarySchema, listingSchema } from "@repasse/domain";
import { describe, expect, test } from "vitest";
import typedSearch from "../../domain/test/fixtures/typed-search.json";
import { createReadSharer } from "../src/http/shared-reads";
import { DAY_SECONDS, ok, outcome, times, VENUE } from "./support/client";
import { useServer } from "./support/server";

const api = useServer();

const search = (q, limit?) => api.all(api.anyone, `/events?q=${encodeURIComponent(q)}`, limit);
const inDays = async (days) =>
  new Date((await api.now()).getTime() + days * DAY_SECONDS * 1000).toISOString();

describe("browsing", () => {
  test("search finds what fans type, a page at a time", async () => {
    const shows = Object.entries(typedSearch.shows);
    const venues = shows.map(([id, { venue, city }]) => ({ ...VENUE, id, name: venue, city }));
    await ok(api.operator.put("/catalogue", { venues }));
    for (const [id, { name }] of shows) await api.addEvent({ id, name, venueId: id, days: 2 });
    for (const { q, finds } of [...typedSearch.cases, { q: "\\ '; --", finds: [] }]) {
      const found = (await search(q, 1)).map(({ id }) => id);
      expect([q, found.sort()]).toEqual([q, finds.toSorted()]);
    }
  });

  test("an event shows only the dates and tickets that are still to come", async () => {
    const dates = [
      { id: "main", startsAt: await inDays(1) },
      { id: "later", startsAt: await inDays(5) },
    ];
    const event = await api.addEvent({ name: "Two Nights", dates, imageUrl: "/media/cover.png" });
    const seller = await api.signUp();
    expect(eventSummarySchema.strict().parse((await search("two nights"))[0])).toMatchObject({
      dateCount: 2,
      lowestPriceCents: null,
      imageUrl: `${api.origin()}/media/cover.png`,
    });
    await api.list(seller, event, { unitPriceCents: 50_00 });
    await api.list(seller, event, { dateId: "later", unitPriceCents: 90_00 });
    await api.list(seller, event, { dateId: "later", unitPriceCents: 80_00 });
    expect(await search("two nights")).toMatchObject([
      { firstDate: dates[0].startsAt, lowestPriceCents: 50_00 },
    ]);

    await api.advance(DAY_SECONDS);
    expect(await search("two nights")).toMatchObject([
      { firstDate: dates[1].startsAt, dateCount: 1, lowestPriceCents: 80_00 },
    ]);
    expect(
      eventDetailSchema.strict().parse(await ok(api.anyone.get(`/events/${event.id}`))).offers,
    ).toEqual([{ dateId: "later", sectorId: "floor", available: 6, lowestPriceCents: 80_00 }]);
    await api.advance(4 * DAY_SECONDS);
    expect(await search("two nights")).toEqual([]);
  });

  test("listings come cheapest first, filtered, and page without gaps through equal prices", async () => {
    const { event, seller } = await api.market({ unitPriceCents: 20_00 });
    await times(5, () => api.list(seller, event, { unitPriceCents: 30_00, sectorId: "stand" }));
    await api.list(seller, event, { unitPriceCents: 10_00, ticketType: "Half-price" });
    const listed = (filter) => api.all(api.anyone, `/events/${event.id}/listings?${filter}`, 2);
    const all = await listed("dateId=&sectorId=&ticketType=");
    expect(all.map((item) => listingSchema.strict().parse(item).unitPriceCents / 100)).toEqual([
      10, 20, 30, 30, 30, 30, 30,
    ]);
    expect(new Set(all.map(({ id }) => id)).size).toBe(7);
    expect(await listed("dateId=main&sectorId=floor&ticketType=Full")).toEqual([all[1]]);
    expect(await api.all(seller, "/listings", 3)).toHaveLength(7);
  });

  test("a shared read never begins before its caller asked", async () => {
    const share = createReadSharer();
    const finishers = [];
    let version = 1;
    const read = () => {
      const seen = version;
      return new Promise((resolve) => finishers.push(() => resolve(seen)));
    };
    const first = share("key", read);
    version = 2;
    const later = [share("key", read), share("key", read)];
    finishers[0]();
    await expect.poll(() => finishers.length).toBe(2);
    finishers[1]();
    expect(await Promise.all([first, ...later])).toEqual([1, 2, 2]);
    expect(finishers).toHaveLength(2);
  });

  test("the FAQ comes in the asked language, in order", async () => {
    const entry = (id, language, order) => ({
      id,
      language,
      order,
      question: `${id} ${language}`,
      answer: "Yes.",
    });
    await ok(
      api.operator.put("/catalogue", {
        faq: [entry("b", "en", 2), entry("a", "en", 1), entry("a", "pt-BR", 1)],
      }),
    );
    const questions = async (language) =>
      (await api.all(api.anyone, `/faq?language=${language}`, 1))
        .filter(({ answer }) => answer === "Yes.")
        .map(({ question }) => question);
    expect([await questions("en"), await questions("pt")]).toEqual([["a en", "b en"], ["a pt-BR"]]);
  });
});

describe("importing", () => {
  const put = (catalogue) => api.operator.put("/catalogue", catalogue);

  test("a time with no offset is the venue's own, and a venue's new city is searched", async () => {
    const venue = { ...VENUE, id: "north", timeZone: "Brazil/West" };
    const dates = [{ id: "main", startsAt: "2099-05-01 21:00" }];
    await ok(put({ venues: [venue] }));
    await api.addEvent({ name: "Rio Negro", venueId: "north", dates });
    await ok(put({ venues: [{ ...venue, city: "Manaus" }] }));
    expect(await search("manaus")).toMatchObject([
      { firstDate: "2099-05-02T01:00:00.000Z", timeZone: "America/Manaus" },
    ]);
  });

  test("refuses to take away what is in use, names the place, and changes nothing", async () => {
    const market = await api.market();
    await api.orderIn("paid", market);
    const read = () => ok(api.anyone.get(`/events/${market.event.id}`));
    const before = await read();
    const changed = (changes) => ({ events: [{ ...market.event, name: "Renamed", ...changes }] });
    const refusals = {
      "venues[0].sectors": { venues: [{ ...VENUE, sectors: VENUE.sectors.slice(1) }] },
      "events[0].venueId": {
        venues: [{ ...VENUE, id: "other", sectors: VENUE.sectors.slice(1) }],
        ...changed({ venueId: "other" }),
      },
      "events[0].ticketTypes": changed({ ticketTypes: ["VIP"] }),
      "events[0].dates": changed({ dates: [{ id: "new", startsAt: await inDays(3) }] }),
      "events[0].dates[0].startsAt": changed({
        dates: [{ id: "main", startsAt: await inDays(-1) }],
      }),
    };
    for (const [place, catalogue] of Object.entries(refusals)) {
      const { status, body } = await put(catalogue);
      expect([status, Object.keys(body.fields)]).toEqual([409, [place]]);
    }
    expect((await put(changed({ venueId: "nowhere" }))).body.fields).toEqual({
      "events[0].venueId": 'There is no venue "nowhere".',
    });
    expect(await read()).toEqual(before);
  });

  test("refuses past its limits, and names only the first faults", async () => {
    const fields = async (catalogue) => (await put(catalogue)).body.fields;
    const empty = (length) => Array.from({ length }, () => ({}));
    expect(await fields({ venues: empty(100_000) })).toEqual({
      venues: "There can be at most 10000 of these, and there are 100000.",
    });
    expect(Object.keys(await fields({ venues: empty(10_000) }))).toHaveLength(50);
    expect((await fields({ events: empty(600_000) })).body).toMatch(/at most 600000 objects/);
  });

  test("reads times to the millisecond, and refuses an end before the start or a stray note", async () => {
    const date = { id: "main", startsAt: "2099-05-01T21:00:00.99999999999999999-03:00" };
    const event = await api.addEvent({ dates: [date] });
    const { dates } = await ok(api.anyone.get(`/events/${event.id}`));
    expect(dates[0].startsAt).toBe("2099-05-02T00:00:00.999Z");
    const faults = async (changes) =>
      Object.keys((await put({ events: [{ ...event, ...changes }] })).body.fields);
    expect(await faults({ dates: [{ ...date, endsAt: "2099-05-01 20:00" }] })).toEqual([
      "events[0].dates[0].endsAt",
    ]);
    expect(await faults({ typeNotes: { VIP: "Wristband" } })).toEqual(["events[0].typeNotes.VIP"]);
  });

  test("previews a move without making it", async () => {
    const market = await api.market();
    const order = await api.orderIn("paid", market, { qty: 1 });
    await api.orderIn("delivered", market, { qty: 1 });
    const events = [{ ...market.event, dates: [{ id: "main", startsAt: await inDays(40) }] }];
    expect((await ok(api.operator.post("/catalogue/preview", { events }))).moves).toMatchObject([
      { dateId: "main", changesVenue: false, orders: 2, mayCancel: 1, mayCancelCents: 165_00 },
    ]);
    expect((await api.order(order)).formerStartsAt).toBeNull();
  });

  test("drops what is unused, and never changes an event's status", async () => {
    const event = await api.addEvent();
    await ok(api.operator.post(`/events/${event.id}/cancel`));
    await ok(
      put({
        events: [
          { ...event, status: "on_sale", dates: [{ id: "new", startsAt: await inDays(3) }] },
        ],
      }),
    );
    expect(await ok(api.anyone.get(`/events/${event.id}`))).toMatchObject({
      status: "cancelled",
      dates: [{ id: "new" }],
    });
    const actions = await api.all(api.operator, "/actions", 7);
    expect(actions.slice(0, 2).map(({ action }) => action)).toEqual([
      "import_catalogue",
      "cancel_event",
    ]);
  });
});

test("a listing must name what the catalogue has, and is its seller's alone", async () => {
  const { seller, buyer, event, listing } = await api.market();
  const { body } = await api.tryListing(seller, event, {
    dateId: "x",
    sectorId: "x",
    ticketType: "x",
  });
  expect(Object.keys(body.fields)).toEqual(["dateId", "sectorId", "ticketType"]);
  expect(outcome(await buyer.patch(`/listings/${listing.id}`, { unitPriceCents: 10_00 }))).toBe(
    "not_found",
  );
  expect(outcome(await buyer.delete(`/listings/${listing.id}`))).toBe("not_found");
  await ok(seller.delete(`/listings/${listing.id}`));
  expect(outcome(await seller.patch(`/listings/${listing.id}`, { status: "active" }))).toBe(
    "not_found",
  );
  expect(outcome(await api.tryReserving(buyer, listing))).toBe("quantity_gone");
});
