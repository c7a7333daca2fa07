import { DAY, HOUR, MINUTE } from "@repasse/domain";
import { expect, it } from "vitest";
import { ids, lastCause, refusal } from "./support/scene";

export function protectionContract() {
  it("takes one claim before the show and one after, and holds the payout", async ({ scene }) => {
    const { backend, buyer, seller, list, complete, saveKey } = scene;
    const order = await complete(await list());
    const claim = () => buyer.claimOrder(order.id, { reason: "It is a copy" });
    expect(await claim()).toMatchObject({ status: "disputed", reportReason: "It is a copy" });
    await saveKey();
    await backend.advance(DAY);
    expect(await seller.replyToOrder(order.id, { text: "It is mine" })).toMatchObject({
      transfers: [{ status: "pending", waitsFor: "operator", holdReasons: ["claim"] }],
    });
    expect(await refusal(buyer.deleteAccount())).toBe("order_disputed");

    await backend.resolve(order, "completed", "The issuer knows the ticket.");
    await backend.advance(HOUR);
    expect(await buyer.getOrder(order.id)).toMatchObject({
      payoutStatus: "paid",
      sellerReply: "It is mine",
      rulingMessage: "The issuer knows the ticket.",
      transfers: [],
    });
    expect(await refusal(claim())).toBe("move_not_allowed");
    await backend.advance(9 * DAY);
    expect(await claim()).toMatchObject({ sellerReply: null, rulingMessage: null });
    await backend.resolve(order, "completed");
    expect(await refusal(claim())).toBe("move_not_allowed");
  });

  it("refunds a claim after the seller was paid and left", async ({ scene }) => {
    const { backend, buyer, seller, list, complete, saveKey } = scene;
    await saveKey();
    const order = await complete(await list());
    await backend.advance(HOUR);
    await seller.deleteAccount();
    await backend.advance(12 * DAY);
    expect((await buyer.claimOrder(order.id, { reason: "Refused" })).sellerLeft).toBe(true);
    await backend.resolve(order, "refunded");
    await backend.advance(HOUR);
    expect(await buyer.getOrder(order.id)).toMatchObject({
      refundStatus: "paid",
      refundCents: 330_00,
    });
  });

  it("holds later payouts for a debt", async ({ scene }) => {
    const { backend, seller, list, complete, saveKey } = scene;
    await saveKey();
    const listing = await list();
    const refunded = await complete(listing, 1);
    await backend.advance(HOUR);
    await backend.resolve(refunded, "refunded");
    const next = await complete(listing, 1);
    await backend.advance(HOUR);
    expect((await seller.getOrder(refunded.id)).transfers).toMatchObject([{ debtCents: 150_00 }]);
    expect((await seller.getOrder(next.id)).transfers).toMatchObject([{ holdReasons: ["debt"] }]);
  });

  it("keeps a payout past the early limit until the time for claims ends", async ({ scene }) => {
    const { backend, buyer, seller, inDays, list, complete, saveKey } = scene;
    await saveKey();
    const listing = await list({ unitPriceCents: 1200_00 });
    const [early, waiting] = [await complete(listing, 1), await complete(listing, 1)];
    await backend.advance(12 * DAY);
    expect((await seller.getOrder(early.id)).payoutStatus).toBe("paid");
    expect(await seller.getOrder(waiting.id)).toMatchObject({
      payoutStatus: "pending",
      payoutWaitsFor: "show",
      payoutDueAt: inDays(13),
    });
    await backend.advance(DAY);
    expect((await seller.getOrder(waiting.id)).payoutStatus).toBe("paid");
    expect(await refusal(buyer.claimOrder(early.id, { reason: "Late" }))).toBe("move_not_allowed");
  });

  it("suspends a seller, and undoes it", async ({ scene }) => {
    const { backend, guest, buyer, seller, event, list, reserve, buy, complete, saveKey } = scene;
    const [listing, paused] = [await list({ quantityTotal: 4 }), await list()];
    await seller.editListing(paused.id, { status: "paused" });
    const [done, paid, held] = [
      await complete(listing, 1),
      await buy(listing, 1),
      await reserve(listing, 1),
    ];

    await backend.changeStanding(seller.user.id, "suspend");
    await saveKey();
    await backend.advance(HOUR);
    expect((await guest.getEvent(event.id)).offers).toEqual([]);
    expect(await refusal(list())).toBe("account_suspended");
    expect(await refusal(seller.editListing(paused.id, { status: "active" }))).toBe(
      "account_suspended",
    );
    expect(lastCause(await buyer.getOrder(held.id))).toBe("account_suspended");
    expect(lastCause(await buyer.cancelOrder(paid.id))).toBe("seller_suspended");
    expect((await seller.getOrder(done.id)).transfers).toMatchObject([
      { holdReasons: ["suspension"] },
    ]);

    await backend.changeStanding(seller.user.id, "unsuspend");
    await backend.advance(HOUR);
    expect(ids(await guest.listEventListings(event.id))).toEqual([listing.id]);
    expect((await seller.getOrder(done.id)).payoutStatus).toBe("paid");
  });

  it("stops a suspended buyer, who can still leave", async ({ scene }) => {
    const { backend, buyer, list, reserve } = scene;
    const listing = await list();
    const { id } = await reserve(listing);
    await backend.changeStanding(buyer.user.id, "suspend");
    expect((await buyer.getOrder(id)).status).toBe("cancelled");
    expect(await refusal(reserve(listing))).toBe("account_suspended");
    await buyer.deleteAccount();
  });

  it("says what is in holds, and makes a buyer who abandons five wait", async ({ scene }) => {
    const { backend, guest, buyer, event, list, reserve } = scene;
    const listing = await list();
    for (let holds = 0; holds < 4; holds++) await buyer.cancelOrder((await reserve(listing)).id);
    const fifth = await reserve(listing);
    expect(ids(await buyer.listOrders({ status: "reserved" }))).toEqual([fifth.id]);
    expect(await guest.getEvent(event.id)).toMatchObject({
      offers: [],
      held: [{ dateId: "day-10", tickets: 2, firstBackAt: fifth.reservedUntil }],
    });

    await backend.advance(74 * MINUTE);
    expect((await guest.getEvent(event.id)).held).toEqual([]);
    expect(await refusal(reserve(listing))).toBe("hold_cooldown");
    await backend.advance(MINUTE);
    await buyer.cancelOrder((await reserve(listing)).id);
    expect(await refusal(reserve(listing))).toBe("hold_cooldown");
  });
}
