import { DAY, HOUR, shift } from "@repasse/domain";
import { expect, it } from "vitest";
import { ids, lastCause, refusal, VENUE } from "./support/scene";

export function datesContract() {
  it("sells a pass until it ends, and counts deadlines from then", async ({ scene }) => {
    const { backend, guest, buyer, event, tag, changeEvent, inDays, list, buy } = scene;
    const pass = { id: "day-10", label: "3-day pass", startsAt: inDays(1), endsAt: inDays(4) };
    const notes = { note: "Sent in the issuer's app.", typeNotes: { Half: "Bring proof." } };
    await changeEvent({ dates: [pass], ...notes });
    await backend.advance(2 * DAY);
    expect(await guest.getEvent(event.id)).toMatchObject({ dates: [pass], ...notes });
    expect((await guest.listEvents({ q: tag })).items).toMatchObject([
      { firstDate: pass.startsAt },
    ]);

    const order = await buy(await list());
    expect(order).toMatchObject({
      show: { dateLabel: pass.label, endsAt: pass.endsAt },
      deliverBy: shift(order.timeline[1]!.at, 12 * HOUR).toISOString(),
      claimUntil: inDays(7),
    });
    await backend.advance(2 * DAY);
    expect(await refusal(list())).toBe("sales_closed");
    expect(ids(await buyer.listOrders({ group: "upcoming" }))).toEqual([order.id]);
    await backend.advance(71 * HOUR);
    expect((await buyer.getOrder(order.id)).status).toBe("paid");
    await backend.advance(HOUR);
    expect(lastCause(await buyer.getOrder(order.id))).toBe("never_delivered");
  });

  it("cancels one date, refunding all but what was paid out", async ({ scene }) => {
    const { backend, guest, buyer, seller, event, list, reserve, buy, complete, saveKey } = scene;
    await saveKey();
    const listing = await list({ quantityTotal: 5, unitPriceCents: 1500_00 });
    const paidOut = await complete(listing, 1);
    await backend.advance(HOUR);
    const undone = [await complete(listing, 1), await buy(listing, 1), await reserve(listing, 1)];
    const otherNight = await buy(await list({ dateId: "day-20" }), 1);

    await backend.cancelDate(event.id, "day-10");
    await backend.advance(15 * DAY);
    const now = await Promise.all(
      [paidOut, ...undone, otherNight].map(({ id }) => seller.getOrder(id)),
    );
    expect(now.map((sale) => [lastCause(sale), sale.payoutStatus, sale.show.eventStatus])).toEqual([
      ["confirmation", "paid", "cancelled"],
      ["event_cancelled", "none", "cancelled"],
      ["event_cancelled", "none", "cancelled"],
      ["event_closed", "none", "cancelled"],
      ["payment", "none", "on_sale"],
    ]);
    expect((await buyer.getOrder(undone[0]!.id)).refundStatus).toBe("paid");
    expect(await guest.getEvent(event.id)).toMatchObject({
      status: "on_sale",
      dates: [{ status: "cancelled" }, { status: "on_sale" }],
    });
  });

  it("closes a cancelled date's listings to buyers and to edits", async ({ scene }) => {
    const { backend, guest, seller, event, tag, list, reserve } = scene;
    const listing = await list();
    await backend.cancelDate(event.id, "day-10");
    expect((await guest.listEvents({ q: tag })).items).toMatchObject([
      { firstDate: event.dates[1]!.startsAt, dateCount: 1, lowestPriceCents: null },
    ]);
    expect(await refusal(guest.getListing(listing.id))).toBe("not_found");
    for (const write of [
      reserve,
      () => list(),
      ({ id }) => seller.editListing(id, { quantityTotal: 3 }),
    ]) {
      expect(await refusal(write(listing))).toBe("sales_closed");
    }
    await seller.deleteListing(listing.id);
  });

  it("shows the date as it was bought, and frees the buyer if it moves far", async ({ scene }) => {
    const { buyer, seller, changeEvent, inDays, list, buy } = scene;
    const listing = await list();
    const { id } = await buy(listing);
    const moveTo = (days: number) =>
      changeEvent({ dates: [{ id: "day-10", startsAt: inDays(days) }] });

    await moveTo(11);
    expect(await buyer.getOrder(id)).toMatchObject({
      formerStartsAt: inDays(10),
      deliverBy: inDays(10),
    });
    expect((await seller.getOwnListing(listing.id)).formerStartsAt).toBe(inDays(10));
    expect(await refusal(buyer.cancelOrder(id))).toBe("move_not_allowed");
    await moveTo(10);
    expect((await buyer.getOrder(id)).formerStartsAt).toBeNull();
    await moveTo(11);
    await moveTo(12);
    expect(lastCause(await buyer.cancelOrder(id))).toBe("date_moved");
  });

  it("frees the buyer when the venue changes", async ({ scene }) => {
    const { buyer, changeEvent, list, buy } = scene;
    const { id } = await buy(await list());
    await changeEvent({}, { ...VENUE, id: "north", name: "Arena Norte" });
    expect(await buyer.cancelOrder(id)).toMatchObject({
      status: "refunded",
      formerVenueName: "Arena Sul",
      show: { venueName: "Arena Norte" },
    });
  });
}
