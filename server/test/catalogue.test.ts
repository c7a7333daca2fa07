import { eventDetailSchema, eventSummarySchema, listingSchema } from "@repasse/domain";
import { describe, expect, test } from "vitest";
import { createReadSharer } from "../src/http/shared-reads";
import { DAY, ok, outcome, times, VENUE } from "./support/client";
import { useServer } from "./support/server";

const api = useServer();

const search = (q, limit?) => api.all(api.anyone, `/events?q=${encodeURIComponent(q)}`, limit);
const names = async (q, limit?) => (await search(q, limit)).map(({ name }) => name);
const inDays = async (days) =>
  new Date((await api.now()).getTime() + days * DAY * 1000).toISOString();

describe("browsing", () => {
  test("search needs every word, ignores case and accents, and takes wildcards as text", async () => {
    await api.addEvent({ name: "Canção 100% Nova", days: 3 });
    await api.addEvent({ name: "Canção Antiga", days: 2 });
    expect(await names("SAO cancao", 1)).toEqual(["Canção Antiga", "Canção 100% Nova"]);
    expect(await names("0%")).toEqual(["Canção 100% Nova"]);
    for (const q of ["cancao rio", "can_ao", "\\", "'; --"]) expect(await names(q)).toEqual([]);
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

    await api.advance(DAY);
    expect(await search("two nights")).toMatchObject([
      { firstDate: dates[1].startsAt, dateCount: 1, lowestPriceCents: 80_00 },
    ]);
    expect(
      eventDetailSchema.strict().parse(await ok(api.anyone.get(`/events/${event.id}`))).offers,
    ).toEqual([{ dateId: "later", sectorId: "floor", available: 6, lowestPriceCents: 80_00 }]);
    await api.advance(4 * DAY);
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
      (await api.all(api.anyone, `/faq?language=${language}`, 1)).map(({ question }) => question);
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
        venues: [{ ...VENUE, id: "other" }],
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
