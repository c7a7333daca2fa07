import { describe, expect, it } from "vitest";
import {
  DAY_SECONDS,
  HOUR_SECONDS,
  MINUTE_SECONDS,
  ok,
  outcome,
  times,
  VENUE,
} from "./support/client";
import { mailOf } from "./support/mail";
import { useServers } from "./support/server";

const t = useServers();
const mail = mailOf(t);

async function waitingFan(wish = {}, dateIds = ["main"]) {
  const start = (await t.now()).getTime() + 10 * DAY_SECONDS * 1000;
  const dates = dateIds.map((id, index) => ({
    id,
    startsAt: new Date(start + index * DAY_SECONDS * 1000).toISOString(),
  }));
  const [event, seller, fan] = await Promise.all([
    t.addEvent({ dates }),
    t.signUp(),
    t.signUp({ language: "en" }),
  ]);
  await ok(fan.put(`/alerts/${event.id}`, wish));
  return { event, seller, fan };
}

/** The prices that the fan has been told of, after this many more seconds. */
async function told(fan, seconds = 0) {
  await t.advance(seconds);
  const notices = await t.all(fan, "/notices");
  return notices
    .filter(({ kind }) => kind === "tickets_on_offer")
    .map(({ amountCents }) => amountCents)
    .reverse();
}

const alertsOf = (fan) => t.all(fan, "/alerts");
const alertMail = async (fan) =>
  (await mail.to(fan.email)).filter(({ listUnsubscribe }) => listUnsubscribe);

describe("an alert", () => {
  it("tells of its date and price alone, and of a price that falls", async () => {
    const { event, seller, fan } = await waitingFan({ dateId: "main", maxPriceCents: 100_00 }, [
      "main",
      "second",
    ]);
    await t.list(seller, event, { dateId: "second", unitPriceCents: 50_00 });
    await t.list(fan, event, { unitPriceCents: 60_00 });
    const listing = await t.list(seller, event, { unitPriceCents: 100_01 });
    expect(await told(fan)).toEqual([]);
    await ok(seller.patch(`/listings/${listing.id}`, { unitPriceCents: 100_00 }));
    expect(await told(fan)).toEqual([100_00]);
  });

  it("tells at most once an hour, and only of what is new and still on offer", async () => {
    const { event, seller, fan } = await waitingFan();
    const first = await t.list(seller, event);
    expect(await told(fan)).toEqual([150_00]);
    const second = await t.list(seller, event, { unitPriceCents: 120_00 });
    await ok(fan.put(`/alerts/${event.id}`, { maxPriceCents: 500_00 }));
    expect(await told(fan, 59 * MINUTE_SECONDS)).toEqual([150_00]);
    expect(await told(fan, 2 * MINUTE_SECONDS)).toEqual([150_00, 120_00]);

    const third = await t.list(seller, event);
    await t.advance(0);
    for (const { id } of [first, second, third]) await ok(seller.delete(`/listings/${id}`));
    expect(await told(fan, 2 * HOUR_SECONDS)).toHaveLength(2);
    await t.list(seller, event);
    expect(await told(fan)).toHaveLength(3);
    expect(await told(fan, DAY_SECONDS)).toHaveLength(3);
  });

  it("tells of tickets that come back from a lapsed hold, and ends with a purchase", async () => {
    const market = await t.market({ quantityTotal: 2 });
    await t.orderIn("reserved", market);
    const fan = await t.signUp();
    await ok(fan.put(`/alerts/${market.event.id}`));
    expect(await told(fan)).toEqual([]);
    expect(await told(fan, 20 * MINUTE_SECONDS)).toEqual([150_00]);

    await t.orderIn("paid", { ...market, buyer: fan });
    expect(await alertsOf(fan)).toEqual([]);
  });

  it("is mailed to a confirmed address alone, and ends with one click there", async () => {
    const { event, seller, fan } = await waitingFan();
    const unconfirmed = await t.signUp();
    await ok(unconfirmed.put(`/alerts/${event.id}`, {}));
    await mail.confirm(fan);
    await t.list(seller, event);
    expect(await told(unconfirmed)).toEqual([150_00]);
    expect(await alertMail(unconfirmed)).toEqual([]);

    const [{ text, listUnsubscribe, listUnsubscribePost }] = await alertMail(fan);
    const stop = new URL(listUnsubscribe.slice(1, -1));
    expect(text).toContain(`/e/${event.id}`);
    expect(text).toContain(stop.href);
    expect(listUnsubscribePost).toBe("List-Unsubscribe=One-Click");
    await ok(t.call("GET", stop.pathname));
    expect(await alertsOf(fan)).toHaveLength(1);
    for (const type of ["application/x-www-form-urlencoded", "multipart/form-data; boundary=x"]) {
      await ok(
        t.call("POST", stop.pathname, {
          raw: listUnsubscribePost,
          headers: { "content-type": type },
        }),
      );
    }
    expect(await alertsOf(fan)).toEqual([]);
    expect(await alertsOf(unconfirmed)).toHaveLength(1);
  });

  it("is not mailed once its tickets have gone", async () => {
    const { event, seller, fan } = await waitingFan();
    await mail.confirm(fan);
    await mail.faults({ down: true });
    const listing = await t.list(seller, event);
    expect(await told(fan)).toEqual([150_00]);
    await ok(seller.delete(`/listings/${listing.id}`));
    await mail.faults();
    await t.advance(HOUR_SECONDS);
    expect(await alertMail(fan)).toEqual([]);
  });

  it("ends when its dates close, and can't be set for them", async () => {
    const { event, fan } = await waitingFan({ dateId: "main" }, ["main", "second"]);
    const put = async (wish, id = event.id) => outcome(await fan.put(`/alerts/${id}`, wish));
    await t.advance(10.5 * DAY_SECONDS);
    expect(await alertsOf(fan)).toEqual([]);
    expect(await put({ dateId: "main" })).toBe("sales_closed");
    expect(await put({ dateId: "third" })).toBe("invalid_fields");
    expect(await put({ maxPriceCents: 1.5 })).toBe("invalid_fields");
    expect(await put({}, "no-such-show")).toBe("not_found");
    expect(await put({ dateId: null })).toBe(200);
  });

  it("is one of at most 50, however fast they are asked for", async () => {
    const { event, fan } = await waitingFan();
    const events = Array.from({ length: 52 }, (_, index) => ({
      ...event,
      id: `${index}-${event.id}`,
    }));
    await ok(t.operator.put("/catalogue", { venues: [VENUE], events }));
    const outcomes = (await times(52, (index) => fan.put(`/alerts/${events[index].id}`, {}))).map(
      outcome,
    );
    expect(outcomes.filter((result) => result !== 200)).toEqual(Array(3).fill("too_many_alerts"));
    expect(outcome(await fan.put(`/alerts/${event.id}`, { maxPriceCents: 90_00 }))).toBe(200);
    expect(outcome(await fan.delete(`/alerts/${event.id}`))).toBe(204);
    expect(await alertsOf(fan)).toHaveLength(49);
  });
});
