import { DAY, HOUR, shift } from "@repasse/domain";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { ids, lastCause, PASSWORD, refusal } from "./support/scene";

export function deliveryContract() {
  it("keeps the promise and the seats that the buyer saw", async ({ scene }) => {
    const { buyer, seller, list, wanted } = scene;
    expect(await refusal(list({ details: "Row F, call (11) 98765-4321" }))).toEqual({
      details: "details_contact",
    });
    const listing = await list({ delivery: "within_24h", details: " Row F,\nseats 11–12 " });
    const reserve = (delivery) =>
      buyer.reserve({ ...wanted(listing), delivery, buyerNote: "Ana Lima" }, randomUUID());
    expect(await refusal(reserve("before_show"))).toBe("delivery_changed");
    const { id } = await reserve("within_24h");

    expect((await seller.editListing(listing.id, { quantityTotal: 3 })).details).not.toBeNull();
    await seller.editListing(listing.id, { delivery: "before_show", details: "" });
    const kept = { delivery: "within_24h", details: "Row F, seats 11–12", deliverBy: null };
    expect(await buyer.getOrder(id)).toMatchObject({ ...kept, buyerNote: "Ana Lima" });
    expect(await seller.getOrder(id)).toMatchObject({ ...kept, buyerNote: null });
  });

  it("lets the buyer cancel once the seller is late, and pauses the listing", async ({ scene }) => {
    const { backend, buyer, seller, list, buy } = scene;
    const listing = await list({ delivery: "within_24h", quantityTotal: 3 });
    const { id, deliverBy, timeline } = await buy(listing);
    expect(deliverBy).toBe(shift(timeline[1]!.at, DAY).toISOString());
    await backend.advance(23 * HOUR);
    expect(await refusal(buyer.cancelOrder(id))).toBe("move_not_allowed");
    await backend.advance(HOUR);
    const cancelled = await buyer.cancelOrder(id);
    expect([lastCause(cancelled), cancelled.refundCents]).toEqual(["seller_late", 330_00]);
    expect((await buyer.cancelOrder(id)).timeline).toEqual(cancelled.timeline);
    expect((await seller.getOwnListing(listing.id)).status).toBe("paused");
  });

  it("takes one corrected e-mail, which can't slip past the seller", async ({ scene }) => {
    const { backend, buyer, seller, list, buy } = scene;
    const {
      id,
      deliveryEmail: first,
      deliverBy,
    } = await buy(await list({ delivery: "within_24h" }));
    const correct = (deliveryEmail: string, currentPassword = PASSWORD, who = buyer) =>
      who.correctOrder(id, { deliveryEmail, currentPassword });
    await backend.advance(20 * HOUR);
    expect(await refusal(correct("new@example.com", "a guess"))).toEqual({
      currentPassword: "password_wrong",
    });
    expect(await refusal(correct("new@example.com", PASSWORD, seller))).toBe("move_not_allowed");

    const corrected = await correct("New@example.com");
    expect(new Date(corrected.deliverBy!) >= shift(deliverBy!, 8 * HOUR)).toBe(true);
    expect(await correct("new@example.com")).toEqual(corrected);
    expect(await refusal(correct("third@example.com"))).toBe("email_already_corrected");
    await buyer.correctOrder(id, { buyerNote: "Ana Lima", currentPassword: PASSWORD });

    expect(await refusal(seller.deliverOrder(id, { deliveryEmail: first! }))).toBe("email_changed");
    expect(
      await seller.deliverOrder(id, { deliveryEmail: first!, alreadySent: true }),
    ).toMatchObject({
      deliveryEmail: "new@example.com",
      formerDeliveryEmail: first,
      deliveredTo: first,
      buyerNote: "Ana Lima",
    });
    expect(await refusal(correct("new@example.com"))).toBe("move_not_allowed");
  });

  it("lists sales by stage, soonest deadline first, with totals", async ({ scene }) => {
    const { backend, seller, list, reserve, buy, complete, saveKey } = scene;
    await saveKey();
    const slow = await list({ quantityTotal: 10 });
    const paidOut = await complete(slow, 1);
    await backend.advance(HOUR);
    const [later, sent] = [await buy(slow, 1), await buy(slow, 3)];
    const sooner = await buy(await list({ delivery: "within_24h" }));
    const latest = await buy(await list({ dateId: "day-20" }), 1);
    await seller.deliverOrder(sent.id, {});
    await reserve(slow, 1);

    const sales = async (query) => ids(await seller.listOrders({ role: "seller", ...query }));
    const page = await seller.listOrders({ role: "seller", stage: "to_send", limit: 1 });
    expect(ids(page)).toEqual([sooner.id]);
    expect(await sales({ stage: "to_send", cursor: page.nextCursor })).toEqual([
      later.id,
      latest.id,
    ]);
    expect(await sales({ stage: "on_the_way" })).toEqual([sent.id]);
    expect(await sales({ stage: "paid_out" })).toEqual([paidOut.id]);
    expect(await sales({ listingId: sooner.listingId })).toEqual([sooner.id]);
    expect(await seller.getSalesTotals()).toEqual({
      to_send: { sales: 3, cents: 600_00 },
      on_the_way: { sales: 1, cents: 450_00 },
      paid_out: { sales: 1, cents: 150_00 },
    });
  });
}
