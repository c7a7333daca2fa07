import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  canMove,
  formatMoney,
  HOUR,
  languageFor,
  listingStatus,
  matchesSearch,
  MAX_PRICE_CENTS,
  MOVES,
  nextTryAt,
  orderGroup,
  priceOrder,
  shift,
} from "../src";

const now = new Date("2030-01-10T12:00:00Z");
const hoursAgo = (hours) => shift(now, -hours * HOUR);

describe("money", () => {
  test("2 tickets at R$150 cost R$330", () => {
    expect(priceOrder(2, 15000)).toEqual({
      subtotalCents: 30000,
      feeCents: 3000,
      totalCents: 33000,
    });
  });

  test("the fee is a tenth, with half a cent rounded up", () => {
    const prices = fc.integer({ min: 1000, max: MAX_PRICE_CENTS });
    const property = fc.property(fc.integer({ min: 1, max: 10 }), prices, (qty, price) => {
      expect(BigInt(priceOrder(qty, price).feeCents)).toBe((BigInt(qty * price) + 5n) / 10n);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test.each([
    [33000, "R$330.00", "R$\u00a0330,00"],
    [5, "R$0.05", "R$\u00a00,05"],
    [123456789, "R$1,234,567.89", "R$\u00a01.234.567,89"],
  ])("%i cents", (cents, english, portuguese) => {
    expect(formatMoney(cents, "en")).toBe(english);
    expect(formatMoney(cents, "pt-BR")).toBe(portuguese);
  });
});

describe("order moves", () => {
  const order = (changes) => ({
    reservedUntil: hoursAgo(-0.1),
    deliveredAt: null,
    startsAt: hoursAgo(-100),
    eventStatus: "on_sale",
    ...changes,
  });
  const allowed = (changes) =>
    Object.keys(MOVES).filter((cause) => canMove(order(changes), cause, now));

  test("a report and the auto-complete are never both open", () => {
    expect(allowed({ status: "delivered", deliveredAt: hoursAgo(71.9) })).toEqual([
      "confirmation",
      "report",
    ]);
    expect(allowed({ status: "delivered", deliveredAt: hoursAgo(72) })).toEqual([
      "confirmation",
      "no_report",
    ]);
  });

  test("an order of a cancelled event can only be undone", () => {
    expect(allowed({ status: "paid", eventStatus: "cancelled" })).toEqual([
      "seller_cancelled",
      "operator_refunded",
      "event_cancelled",
    ]);
  });

  test("an ended event takes no payment", () => {
    expect(allowed({ status: "reserved", eventStatus: "ended" })).not.toContain("payment");
  });

  test.each(["cancelled", "refunded"])("%s is final", (status) => {
    expect(allowed({ status })).toEqual([]);
  });
});

test("only an active listing sells out", () => {
  const stock = { quantityTotal: 3, quantityReserved: 1, quantitySold: 2 };
  expect(listingStatus({ ...stock, state: "active" })).toBe("sold_out");
  expect(listingStatus({ ...stock, state: "paused" })).toBe("paused");
  expect(listingStatus({ ...stock, quantityReserved: 0, state: "active" })).toBe("active");
});

test("an order is upcoming until 12 h after its date starts, unless it was undone", () => {
  expect(orderGroup("paid", hoursAgo(11.9), now)).toBe("upcoming");
  expect(orderGroup("paid", hoursAgo(12), now)).toBe("past");
  expect(orderGroup("refunded", hoursAgo(-5), now)).toBe("past");
});

test("a refused transfer is tried again after 10 min, 1 h and 6 h", () => {
  const waits = [1, 2, 3].map((refusals) => (nextTryAt(refusals, now) - now) / 60_000);
  expect(waits).toEqual([10, 60, 360]);
  expect(nextTryAt(4, now)).toBeNull();
});

test("search needs every word, and ignores case and accents", () => {
  const event = { name: "Maré Alta", city: "São Paulo" };
  expect(matchesSearch(event, " SAO  mare ")).toBe(true);
  expect(matchesSearch(event, "mare rio")).toBe(false);
});

test("any Portuguese tag reads Portuguese", () => {
  expect(["pt", "pt_PT", "PT-br,en", "es", undefined].map(languageFor)).toEqual([
    "pt-BR",
    "pt-BR",
    "pt-BR",
    "en",
    "en",
  ]);
});
