import { DAY, HOUR, reportDeadline } from "@repasse/domain";
import { expect, it } from "vitest";
import { refusal, type Scene } from "./support/scene";

const kinds = async (person: Scene["buyer"]) =>
  (await person.listNotices()).items.map(({ kind }) => kind);

export function noticesContract() {
  it("tells each party of an order's moves, newest first", async ({ scene }) => {
    const { buyer, seller, event, list, buy } = scene;
    const order = await buy(await list());
    const { deliveredAt } = await seller.deliverOrder(order.id, {});
    await buyer.reportOrder(order.id, { reason: "Nothing came" });

    expect(await kinds(buyer)).toEqual(["order_delivered", "order_paid"]);
    expect(await kinds(seller)).toEqual(["problem_reported", "sale_made"]);
    expect((await buyer.listNotices()).items[0]).toMatchObject({
      orderId: order.id,
      eventId: event.id,
      show: { eventName: event.name, startsAt: event.dates[0]!.startsAt },
      order: {
        role: "buyer",
        qty: 2,
        deliverBy: order.deliverBy,
        reportBy: reportDeadline(deliveredAt!).toISOString(),
      },
    });
  });

  it("marks one notice as read, or all", async ({ scene: { buyer, seller, list, buy } }) => {
    await seller.deliverOrder((await buy(await list())).id, {});
    const unread = async () => (await buyer.getMe()).unreadNotices;
    expect(await unread()).toBe(2);
    await buyer.markNoticesRead((await buyer.listNotices()).items[1]!.id);
    expect((await buyer.listNotices()).items.map(({ read }) => read)).toEqual([false, true]);
    await buyer.markNoticesRead();
    expect([await unread(), (await seller.getMe()).unreadNotices]).toEqual([0, 1]);
  });

  it("keeps one alert for a show, until it is removed or its date closes", async ({ scene }) => {
    const { buyer, guest, event, backend } = scene;
    const alerts = async () => (await buyer.listAlerts()).items;
    await buyer.saveAlert(event.id, {});
    await buyer.removeAlert(event.id);
    expect(await alerts()).toEqual([]);

    await buyer.saveAlert(event.id, { maxPriceCents: 90_00 });
    const alert = await buyer.saveAlert(event.id, { dateId: "day-10" });
    expect(alert).toMatchObject({ maxPriceCents: null, startsAt: event.dates[0]!.startsAt });
    expect(await alerts()).toEqual([alert]);
    expect(await refusal(buyer.saveAlert(event.id, { dateId: "never" }))).toEqual({
      dateId: "unknown_choice",
    });
    expect(await refusal(guest.saveAlert(event.id, {}))).toBe("unauthorized");

    await backend.advance(11 * DAY);
    expect(await alerts()).toEqual([]);
    expect(await refusal(buyer.saveAlert(event.id, { dateId: "day-10" }))).toBe("sales_closed");
  });

  it("tells of suitable tickets once an hour, until the fan buys", async ({ scene }) => {
    const { buyer, event, backend, list, buy } = scene;
    const toldAfter = async (milliseconds: number) => {
      await backend.advance(milliseconds);
      return (await buyer.listNotices()).items.map(({ amountCents }) => amountCents);
    };
    await buyer.saveAlert(event.id, { maxPriceCents: 100_00 });
    await list();
    expect(await toldAfter(0)).toEqual([]);
    await list({ unitPriceCents: 100_00 });
    expect(await toldAfter(0)).toEqual([100_00]);
    const cheapest = await list({ unitPriceCents: 80_00 });
    expect(await toldAfter(0)).toEqual([100_00]);
    expect(await toldAfter(HOUR)).toEqual([80_00, 100_00]);
    expect(await toldAfter(2 * HOUR)).toHaveLength(2);

    await buy(cheapest);
    expect((await buyer.listAlerts()).items).toEqual([]);
  });
}
