import { NOTICE_KINDS, wordNotice } from "@repasse/domain";
import { afterAll, describe, expect, it } from "vitest";
import { DAY_SECONDS, HOUR_SECONDS, ok, outcome, PASSWORD, times } from "./support/client";
import {
  expectMailOfEveryNotice,
  expectNoticesOfEveryMove,
  mailOf,
  noticeKinds,
} from "./support/mail";
import { useServer } from "./support/server";

const t = useServer();
const mail = mailOf(t);
const kinds = (user, order?) => noticeKinds(t, user, order);
const inDays = async (days) =>
  new Date((await t.now()).getTime() + days * DAY_SECONDS * 1000).toISOString();

describe("notices", () => {
  afterAll(async () => expectNoticesOfEveryMove(t.sql, await t.now()));

  it("follow a purchase to its payout, in the app and by mail", async () => {
    const market = await t.market();
    const { buyer, seller, event } = market;
    const order = await t.orderIn("completed", market);
    await t.advance(0);

    expect(await kinds(buyer, order)).toEqual(["order_paid", "order_delivered"]);
    expect(await kinds(seller, order)).toEqual(["sale_made", "payout_sent"]);
    expect((await ok(seller.get("/notices"))).items[0]).toMatchObject({
      read: false,
      eventId: event.id,
      amountCents: 300_00,
    });
    expect((await mail.to(buyer.email)).at(-1).text).toContain(`${t.origin()}/orders/${order.id}`);
    expect((await mail.to(seller.email)).at(-1).text).toContain(`${t.origin()}/sales/${order.id}`);
    await expectMailOfEveryNotice(t, buyer);
    await expectMailOfEveryNotice(t, seller);
  });

  it("say nothing of a hold that ends unpaid", async () => {
    const market = await t.market({ hasKey: false });
    await t.orderIn("cancelled", market);
    await t.orderIn("reserved", market);
    await t.advance(HOUR_SECONDS);
    expect([await kinds(market.buyer), await kinds(market.seller)]).toEqual([[], []]);
  });

  it("are paged, counted and marked as read by their own user alone", async () => {
    const market = await t.market({ quantityTotal: 10 });
    const { buyer, seller } = market;
    await times(3, () => t.orderIn("delivered", market, { qty: 1 }));
    const unread = async (user) => (await ok(user.get("/me"))).unreadNotices;
    const all = await t.all(buyer, "/notices");
    expect(await unread(buyer)).toBe(6);

    await ok(seller.post("/notices/read", { id: all[0].id }));
    await ok(buyer.post("/notices/read", { id: all[2].id }));
    expect(await t.all(buyer, "/notices", 2)).toEqual(all.with(2, { ...all[2], read: true }));
    expect(await unread(buyer)).toBe(5);
    expect(outcome(await buyer.post("/notices/read"))).toBe(204);
    expect([await unread(buyer), await unread(seller)]).toEqual([0, 4]);
    expect(outcome(await buyer.get("/notices?cursor=nonsense"))).toBe("invalid_fields");
  });

  it("remind each party once, when its time comes", async () => {
    const market = await t.market({ days: 10, delivery: "within_24h", hasKey: false });
    const { buyer, seller } = market;
    const order = await t.orderIn("paid", market);
    const news = async (hours, user) => {
      const before = await kinds(user, order);
      await t.advance(hours * HOUR_SECONDS);
      return (await kinds(user, order)).slice(before.length);
    };

    expect(await news(20.9, seller)).toEqual([]);
    expect(await news(0.2, seller)).toEqual(["send_soon"]);
    expect(await news(3, buyer)).toEqual(["seller_late"]);
    expect(await news(1, buyer)).toEqual([]);
    await ok(seller.post(`/orders/${order.id}/deliver`));
    expect(await news(47.9, buyer)).toEqual([]);
    expect(await news(0.2, buyer)).toEqual(["report_soon"]);
    expect(await news(142, buyer)).toEqual([]);
    expect(await news(1, buyer)).toEqual(["show_tomorrow"]);
    expect(await news(100, buyer)).toEqual([]);
    expect(await t.sql(`select from reminders where order_id = '${order.id}'`)).toEqual([]);
  });

  it("drop a reminder that is no longer true, from the list and from waiting mail", async () => {
    const market = await t.market({ delivery: "within_24h" });
    const { seller } = market;
    const [early, late] = await times(2, () => t.orderIn("paid", market, { qty: 1 }));
    await ok(seller.post(`/orders/${early.id}/deliver`));
    const before = await mail.subjects(seller.email);

    await mail.faults({ down: true });
    await t.advance(22 * HOUR_SECONDS);
    await ok(seller.post(`/orders/${late.id}/deliver`));
    await mail.faults();
    await t.advance(HOUR_SECONDS);
    expect(await kinds(seller, early)).toEqual(["sale_made"]);
    expect(await kinds(seller, late)).toEqual(["sale_made", "send_soon"]);
    expect(await mail.subjects(seller.email)).toEqual(before);
  });

  it("move their reminders with the date", async () => {
    const market = await t.market({ days: 30 });
    const order = await t.orderIn("completed", market);
    await t.addEvent({ id: market.event.id, dates: [{ id: "main", startsAt: await inDays(3) }] });
    await t.advance(2.1 * DAY_SECONDS);
    expect((await kinds(market.buyer, order)).slice(2)).toEqual(["date_moved", "show_tomorrow"]);
  });

  it("tell both parties of a cancelled show, then the buyer of the refund", async () => {
    const market = await t.market();
    const order = await t.orderIn("paid", market);
    await ok(t.operator.post(`/events/${market.event.id}/cancel`));
    await t.advance(0);
    expect(await kinds(market.buyer, order)).toEqual([
      "order_paid",
      "date_cancelled",
      "refund_sent",
    ]);
    expect(await kinds(market.seller, order)).toEqual(["sale_made", "date_cancelled"]);
  });

  it("tell of a changed password, Pix key and e-mail, the old address too", async () => {
    const user = await t.saveKey(await t.signUp({ language: "en" }));
    await mail.to(user.email);
    const email = `new-${user.email}`;
    await ok(user.patch("/me", { email, password: `${PASSWORD}!`, currentPassword: PASSWORD }));
    expect((await kinds(user)).sort()).toEqual([
      "email_changed",
      "password_changed",
      "pix_key_changed",
    ]);
    const toOld = (await mail.to(user.email)).at(-1);
    expect(toOld.subject).toBe("Your account's e-mail was changed");
    expect(toOld.text).not.toContain(email);
    expect(await mail.codes(email, "/confirm-email")).toHaveLength(1);
  });

  it("are kept for 180 days", async () => {
    const user = await t.signUpSeller();
    await t.advance(179 * DAY_SECONDS);
    expect(await kinds(user)).toEqual(["pix_key_changed"]);
    await t.advance(2 * DAY_SECONDS);
    expect(await kinds(user)).toEqual([]);
  });
});

describe("wording", () => {
  const notice = (kind, role) => ({
    kind,
    amountCents: 840_00,
    show: {
      eventName: "Maré",
      venueName: "Arena",
      timeZone: "America/Manaus",
      startsAt: "2027-01-23T01:00:00Z",
    },
    order: {
      role,
      qty: 2,
      totalCents: 330_00,
      deliverBy: "2027-01-11T15:25:00Z",
      reportBy: "2027-01-13T18:05:00Z",
      claimUntil: "2027-01-26T01:00:00Z",
      formerStartsAt: null,
    },
  });

  it.each(["en", "pt-BR"])("covers every kind in %s, and survives an unknown one", (language) => {
    const unknown = wordNotice(notice("from_a_newer_server", "buyer"), language);
    for (const kind of NOTICE_KINDS) {
      for (const role of ["buyer", "seller"]) {
        const { title, body } = wordNotice(notice(kind, role), language);
        expect(title).not.toBe(unknown.title);
        expect(`${title} ${body}`).not.toMatch(/undefined|null|NaN| {2}| [.,]/);
      }
    }
  });

  it("gives the venue's time", () => {
    expect(wordNotice(notice("sale_made", "seller"), "en")).toEqual({
      title: "You sold 2 tickets",
      body: "Send them by Mon 11 Jan, 11:25, then mark the sale as delivered.",
    });
  });
});
