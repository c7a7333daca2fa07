import { DAY, holdDeadline, HOUR, MINUTE, reportDeadline, type Order } from "@repasse/domain";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { ids, refusal } from "./support/scene";

const causes = ({ timeline }: Order) => timeline.map(({ cause }) => cause);

export function ordersContract() {
  it("reserves at the listed price, once for a repeated key", async ({ scene }) => {
    const { buyer, event, list, wanted } = scene;
    const listing = await list();
    const key = randomUUID();
    const order = await buyer.reserve(wanted(listing), key);
    expect(order).toMatchObject({
      status: "reserved",
      feeCents: 30_00,
      totalCents: 330_00,
      reservedUntil: holdDeadline(order.createdAt).toISOString(),
      paymentUrl: expect.stringMatching(/^https?:\/\//),
      show: { eventName: event.name, sectorName: "Floor", startsAt: event.dates[0]!.startsAt },
    });
    expect((await buyer.reserve(wanted(listing), key)).id).toBe(order.id);
    expect(await refusal(buyer.reserve(wanted(listing, 1), key))).toBe("key_reused");
    expect(ids(await buyer.listOrders())).toEqual([order.id]);
  });

  it("says why tickets can't be reserved", async ({ scene: { seller, list, wanted, reserve } }) => {
    const listing = await list({ quantityTotal: 4 });
    expect(await refusal(seller.reserve(wanted(listing), randomUUID()))).toBe("own_listing");
    expect(await refusal(reserve(listing, 5))).toBe("quantity_gone");
    expect(await refusal(reserve(listing, 0))).toEqual({ qty: "quantity_range" });
    expect(await refusal(reserve({ ...listing, unitPriceCents: 149_00 }))).toBe("price_changed");
    expect(await refusal(reserve({ ...listing, id: randomUUID() }))).toBe("not_found");
    for (let holds = 0; holds < 3; holds++) await reserve(listing, 1);
    expect(await refusal(reserve(listing, 1))).toBe("too_many_holds");
  });

  it("puts tickets back on sale when a hold lapses or is given up", async ({ scene }) => {
    const { backend, guest, buyer, seller, list, reserve } = scene;
    const listing = await list();
    const [lapsing, unwanted] = [await reserve(listing, 1), await reserve(listing, 1)];
    expect(await refusal(seller.cancelOrder(unwanted.id))).toBe("move_not_allowed");
    expect(causes(await buyer.cancelOrder(unwanted.id))).toEqual(["reservation", "hold_given_up"]);

    await backend.advance(10 * MINUTE);
    expect((await guest.getListing(listing.id)).quantityAvailable).toBe(1);
    await backend.advance(5 * MINUTE);
    const lapsed = await buyer.getOrder(lapsing.id);
    expect([lapsed.status, lapsed.paymentUrl]).toEqual(["cancelled", null]);
    expect(causes(lapsed)).toEqual(["reservation", "hold_lapsed"]);
    expect((await guest.getListing(listing.id)).quantityAvailable).toBe(2);
  });

  it("shows the seller the delivery e-mail once paid, and others nothing", async ({ scene }) => {
    const { backend, buyer, seller, list, reserve, signUp } = scene;
    const order = await reserve(await list());
    const hidden = { deliveryEmail: null, paymentUrl: null };
    expect(await seller.getOrder(order.id)).toMatchObject(hidden);
    await backend.pay(order, buyer);
    expect((await seller.listOrders({ role: "seller" })).items).toMatchObject([
      { status: "paid", deliveryEmail: "tickets@example.com" },
    ]);
    expect((await seller.getMe()).salesToSend).toBe(1);
    expect(await refusal((await signUp("caio")).getOrder(order.id))).toBe("not_found");
  });

  it("delivers, confirms and pays out once there is a key", async ({ scene }) => {
    const { backend, buyer, seller, list, buy, saveKey } = scene;
    const { id } = await buy(await list());
    expect(await refusal(buyer.confirmOrder(id))).toBe("move_not_allowed");
    expect(await refusal(buyer.deliverOrder(id, {}))).toBe("move_not_allowed");

    const delivered = await seller.deliverOrder(id, { note: " Sent as a PDF " });
    expect(delivered.deliveryNote).toBe("Sent as a PDF");
    expect(await seller.deliverOrder(id, { note: "Again" })).toEqual(delivered);
    const reportBy = reportDeadline(delivered.deliveredAt!).toISOString();
    expect(await buyer.getMe()).toMatchObject({
      ordersToConfirm: 1,
      nextToConfirm: { orderId: id, reportBy },
    });

    const completed = await buyer.confirmOrder(id);
    expect(causes(completed)).toEqual(["reservation", "payment", "delivery", "confirmation"]);
    await backend.advance(DAY);
    const waiting = { payoutStatus: "pending", payoutWaitsFor: "key" };
    expect(await seller.getOrder(id)).toMatchObject(waiting);
    await saveKey();
    await backend.advance(HOUR);
    expect(await seller.getOrder(id)).toMatchObject({ payoutStatus: "paid", payoutWaitsFor: null });
  });

  it("completes after 72 h of silence, unless reported", async ({ scene }) => {
    const { backend, buyer, seller, list, buy } = scene;
    const listing = await list();
    const [silent, reported] = [await buy(listing, 1), await buy(listing, 1)];
    for (const { id } of [silent, reported]) await seller.deliverOrder(id, {});
    await backend.advance(71 * HOUR);
    const blank = buyer.reportOrder(reported.id, { reason: " " });
    expect(await refusal(blank)).toEqual({ reason: "required" });
    await buyer.reportOrder(reported.id, { reason: "Nothing came" });

    await backend.advance(HOUR);
    expect(causes(await buyer.getOrder(silent.id)).at(-1)).toBe("no_report");
    const late = buyer.reportOrder(silent.id, { reason: "Too late" });
    expect(await refusal(late)).toBe("move_not_allowed");
    const disputed = { status: "disputed", reportReason: "Nothing came" };
    expect(await buyer.getOrder(reported.id)).toMatchObject(disputed);
    await backend.resolve(reported, "refunded");
    expect(causes(await buyer.getOrder(reported.id)).at(-1)).toBe("operator_refunded");
  });

  it("refunds in full and pauses the listing when the seller can't deliver", async ({ scene }) => {
    const { backend, buyer, seller, list, buy } = scene;
    const { id } = await buy(await list({ quantityTotal: 3 }));
    expect(await refusal(buyer.cancelOrder(id))).toBe("move_not_allowed");
    expect(await seller.cancelOrder(id)).toMatchObject({ status: "refunded", deliveryEmail: null });
    expect((await seller.listOwnListings()).items).toMatchObject([
      { status: "paused", quantitySold: 2, quantityRefunded: 2, quantityAvailable: 1 },
    ]);
    await backend.advance(HOUR);
    expect(await buyer.getOrder(id)).toMatchObject({ refundStatus: "paid", refundCents: 330_00 });
  });

  it("undoes the orders of a cancelled event", async ({ scene }) => {
    const { backend, buyer, event, list, buy, reserve } = scene;
    const listing = await list();
    await buy(listing, 1);
    await reserve(listing, 1);
    await backend.closeEvent(event.id, "cancel");
    await backend.advance(0);
    const { items } = await buyer.listOrders();
    expect(items.map((order) => causes(order).at(-1))).toEqual(["event_closed", "event_cancelled"]);
  });

  it("groups orders by their show, and refunds one never delivered", async ({ scene }) => {
    const { backend, buyer, list, buy } = scene;
    const sooner = await buy(await list());
    const later = await buy(await list({ dateId: "day-20" }));
    const group = async (group: "upcoming" | "past") => ids(await buyer.listOrders({ group }));
    expect(ids(await buyer.listOrders())).toEqual([later.id, sooner.id]);

    await backend.advance(10 * DAY + 11 * HOUR);
    expect([await group("upcoming"), await group("past")]).toEqual([[sooner.id, later.id], []]);
    await backend.advance(HOUR);
    expect([await group("upcoming"), await group("past")]).toEqual([[later.id], [sooner.id]]);
    await backend.advance(60 * HOUR);
    expect(causes(await buyer.getOrder(sooner.id)).at(-1)).toBe("never_delivered");
  });
}
