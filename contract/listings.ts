import { DAY } from "@repasse/domain";
import { expect, it } from "vitest";
import { ids, refusal } from "./support/scene";

export function listingsContract() {
  it("finds shows by name and city, soonest first, a page at a time", async ({ scene }) => {
    const { guest, event, tag, addEvent, list } = scene;
    const sooner = await addEvent(`sooner-${tag}`, `Vento & Cajá ${tag}`, 5);
    await list();

    const first = await guest.listEvents({ q: `SAO paulo ${tag}`, limit: 1 });
    expect(first.items).toMatchObject([{ id: sooner.id, lowestPriceCents: null }]);
    expect(await guest.listEvents({ q: tag, limit: 1, cursor: first.nextCursor! })).toMatchObject({
      items: [{ firstDate: event.dates[0]!.startsAt, dateCount: 2, lowestPriceCents: 150_00 }],
      nextCursor: null,
    });
    expect(ids(await guest.listEvents({ q: `& caja ${tag}` }))).toEqual([sooner.id]);
  });

  it("offers listings cheapest first, by date, sector and type", async ({ scene }) => {
    const { guest, event, list } = scene;
    const full = await list();
    const half = await list({ ticketType: "Half", unitPriceCents: 80_00, quantityTotal: 1 });
    const later = await list({ dateId: "day-20", sectorId: "balcony", unitPriceCents: 90_00 });
    const offered = async (query = {}) => ids(await guest.listEventListings(event.id, query));

    expect(await offered()).toEqual([half.id, later.id, full.id]);
    expect(await offered({ dateId: "day-10" })).toEqual([half.id, full.id]);
    expect(await offered({ sectorId: "floor", ticketType: "Full" })).toEqual([full.id]);
    const { offers } = await guest.getEvent(event.id);
    expect(offers.toSorted((a, b) => a.lowestPriceCents - b.lowestPriceCents)).toEqual([
      { dateId: "day-10", sectorId: "floor", available: 3, lowestPriceCents: 80_00 },
      { dateId: "day-20", sectorId: "balcony", available: 2, lowestPriceCents: 90_00 },
    ]);

    expect(await offered({ ticketType: "Half" })).toEqual([half.id]);
    expect(await offered({ sectorId: "floor", minQty: 2 })).toEqual([full.id]);
    const floor = { dateId: "day-10", sectorId: "floor", lowestPriceCents: 150_00 };
    const offersOf = async (query) => (await guest.getEvent(event.id, query)).offers;
    expect(await offersOf({ ticketType: "Full" })).toContainEqual({ ...floor, available: 2 });
    expect(await offersOf({ ticketType: "Half" })).toMatchObject([{ lowestPriceCents: 80_00 }]);
    expect(await offersOf({ minQty: 2 })).toContainEqual({ ...floor, available: 3 });
    expect(await offersOf({ minQty: 3 })).toEqual([]);
  });

  it("finds a seller's listings by show, current or past, and by id", async ({ scene }) => {
    const { backend, seller, buyer, tag, addEvent, list } = scene;
    const other = await addEvent(`other-${tag}`, "XK/QZ", 1);
    const [current, past] = [await list(), await list({ eventId: other.id, dateId: "day-1" })];
    await backend.advance(DAY);
    const own = async (query) => ids(await seller.listOwnListings(query));
    expect(await own({ group: "current" })).toEqual([current.id]);
    expect(await own({ group: "past" })).toEqual([past.id]);
    expect(await own({ q: "xkqz arena" })).toEqual([past.id]);
    expect(await seller.getOwnListing(past.id)).toEqual(past);
    expect(await refusal(buyer.getOwnListing(past.id))).toBe("not_found");
  });

  it.for(["unknown", "../me", "a?b#c", "50% é"])("finds nothing at the id %j", async (id, test) => {
    const { buyer } = test.scene;
    for (const get of [buyer.getEvent, buyer.listEventListings, buyer.getListing, buyer.getOrder]) {
      expect(await refusal(get(id))).toBe("not_found");
    }
  });

  it("makes one listing for one seller's key", async ({ scene: { list, seller, buyer } }) => {
    const model = await list();
    const [first, repeat] = await Promise.all([0, 1].map(() => seller.createListing(model, "key")));
    expect(repeat).toEqual(first);
    expect((await buyer.createListing(model, "key")).id).not.toBe(first!.id);
  });

  it("refuses a listing outside the limits or the catalogue", async ({ scene: { list } }) => {
    expect(await refusal(list({ quantityTotal: 11, unitPriceCents: 9_99 }))).toEqual({
      quantityTotal: "quantity_range",
      unitPriceCents: "price_range",
    });
    expect(await refusal(list({ eventId: "none" }))).toEqual({ eventId: "unknown_choice" });
    expect(await refusal(list({ sectorId: "roof", ticketType: "VIP" }))).toEqual({
      sectorId: "unknown_choice",
      ticketType: "unknown_choice",
    });
  });

  it("edits, pauses and deletes a listing, for its seller alone", async ({ scene }) => {
    const { guest, seller, buyer, list } = scene;
    const [{ id }, newer] = [await list(), await list()];
    expect(ids(await seller.listOwnListings())).toEqual([newer.id, id]);
    expect(await refusal(buyer.editListing(id, { quantityTotal: 1 }))).toBe("not_found");

    await seller.editListing(id, { status: "paused", unitPriceCents: 120_00 });
    expect(await refusal(guest.getListing(id))).toBe("not_found");
    await seller.editListing(id, { status: "active", quantityTotal: 5 });
    expect(await guest.getListing(id)).toMatchObject({
      quantityAvailable: 5,
      unitPriceCents: 120_00,
    });

    await seller.deleteListing(id);
    expect(ids(await seller.listOwnListings())).toEqual([newer.id]);
    expect(await refusal(seller.editListing(id, { status: "active" }))).toBe("not_found");
  });

  it("keeps what is sold or reserved through edits", async ({ scene }) => {
    const { seller, buyer, list, buy, reserve } = scene;
    const listing = await list({ quantityTotal: 3 });
    const order = await buy(listing, 1);
    await reserve(listing, 1);

    expect(await refusal(seller.editListing(listing.id, { quantityTotal: 1 }))).toEqual({
      quantityTotal: "quantity_below_committed",
    });
    expect(await refusal(seller.deleteListing(listing.id))).toBe("orders_pending");
    const edit = { quantityTotal: 2, unitPriceCents: 999_00 };
    expect(await seller.editListing(listing.id, edit)).toMatchObject({
      status: "sold_out",
      quantitySold: 1,
      quantityReserved: 1,
    });
    expect((await buyer.getOrder(order.id)).totalCents).toBe(165_00);
  });

  it("closes sales when a date starts, and when the event ends", async ({ scene }) => {
    const { backend, guest, event, tag, list, reserve } = scene;
    const [first, second] = [await list(), await list({ dateId: "day-20" })];
    await backend.advance(10 * DAY);
    expect(await refusal(list())).toBe("sales_closed");
    expect(await refusal(reserve(first))).toBe("sales_closed");
    expect(ids(await guest.listEventListings(event.id))).toEqual([second.id]);

    await backend.closeEvent(event.id, "end");
    expect(await guest.getEvent(event.id)).toMatchObject({ status: "ended", offers: [] });
    expect(ids(await guest.listEvents({ q: tag }))).toEqual([]);
  });

  it("gives help in the language asked for", async ({ scene: { backend, guest } }) => {
    const entry = (id: string, language: string, order: number) => {
      return { id, language, order, question: "Q", answer: "A" };
    };
    const faq = [entry("fee", "en", 2), entry("pix", "en", 1), entry("fee", "pt-BR", 1)];
    await backend.addCatalogue({ faq });
    const added = async (language) => {
      const { items } = await guest.listFaq(language);
      return ids({ items: items.filter(({ question }) => question === "Q") });
    };
    expect([await added("en"), await added("pt-BR")]).toEqual([["pix", "fee"], ["fee"]]);
    expect((await guest.getSupport()).profileUrl).toMatch(/^https?:\/\//);
  });
}
