import fc from "fast-check";
import { describe, expect, test } from "vitest";
import {
  canMove,
  causeOfAction,
  cooldownEnd,
  deliveryDeadline,
  formatMoney,
  hasContactDetails,
  HOUR,
  languageFor,
  listingStatus,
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
    [-160000, "-R$1,600.00", "-R$\u00a01.600,00"],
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
    deliverBy: hoursAgo(-24),
    claimedAt: null,
    formerStartsAt: null,
    formerVenueName: null,
    sellerSuspended: false,
    payout: "none",
    endsAt: null,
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
      "operator_refunded",
      "forced_return",
    ]);
    expect(allowed({ status: "delivered", deliveredAt: hoursAgo(72) })).toEqual([
      "confirmation",
      "no_report",
      "operator_refunded",
      "forced_return",
    ]);
  });

  test("an order of a cancelled event can only be undone", () => {
    expect(allowed({ status: "paid", eventStatus: "cancelled" })).toEqual([
      "seller_cancelled",
      "operator_refunded",
      "forced_return",
      "event_cancelled",
    ]);
  });

  test("an ended event takes no payment", () => {
    expect(allowed({ status: "reserved", eventStatus: "ended" })).not.toContain("payment");
  });

  test("cancelled is final, and only the bank's record reopens a refund", () => {
    expect(allowed({ status: "cancelled" })).toEqual([]);
    expect(allowed({ status: "refunded" })).toEqual(["payout_stands"]);
  });

  test.each([
    [{}, undefined],
    [{ deliverBy: hoursAgo(0) }, "seller_late"],
    [{ formerStartsAt: hoursAgo(-76) }, undefined],
    [{ formerStartsAt: hoursAgo(-75.9) }, "date_moved"],
    [{ formerStartsAt: hoursAgo(-124.1) }, "date_moved"],
    [{ formerVenueName: "Arena Sul" }, "date_moved"],
    [{ sellerSuspended: true }, "seller_suspended"],
  ])("the buyer of a paid order with %o cancels by %s", (changes, cause) => {
    expect(causeOfAction("cancel", "buyer", order({ status: "paid", ...changes }), now)).toBe(
      cause,
    );
  });

  test.each([
    [{}, true],
    [{ claimedAt: hoursAgo(5) }, false],
    [{ claimedAt: hoursAgo(5), startsAt: hoursAgo(4) }, true],
    [{ claimedAt: hoursAgo(3), startsAt: hoursAgo(4) }, false],
    [{ startsAt: hoursAgo(72) }, false],
    [{ startsAt: hoursAgo(100), endsAt: hoursAgo(71.9) }, true],
    [{ eventStatus: "cancelled" }, false],
  ])("a completed order with %o can be claimed: %s", (changes, isAllowed) => {
    expect(allowed({ status: "completed", ...changes }).includes("claim")).toBe(isAllowed);
  });

  test.each([
    ["unsent", ["event_cancelled"]],
    ["under_way", []],
    ["gone", ["cancelled_after_payout"]],
  ])("a cancellation meets a payout that is %s", (payout, causes) => {
    const all = allowed({ status: "completed", eventStatus: "cancelled", payout });
    expect(all.filter((cause) => cause.includes("cancelled"))).toEqual(causes);
  });
});

test("only an active listing sells out", () => {
  const stock = { quantityTotal: 3, quantityReserved: 1, quantitySold: 2 };
  expect(listingStatus({ ...stock, state: "active" })).toBe("sold_out");
  expect(listingStatus({ ...stock, state: "paused" })).toBe("paused");
  expect(listingStatus({ ...stock, quantityReserved: 0, state: "active" })).toBe("active");
});

test("an order is upcoming until 12 h after its date closes, unless it was undone", () => {
  expect(orderGroup("paid", { startsAt: hoursAgo(60), endsAt: hoursAgo(11.9) }, now)).toBe(
    "upcoming",
  );
  expect(orderGroup("paid", { startsAt: hoursAgo(12), endsAt: null }, now)).toBe("past");
  expect(orderGroup("refunded", { startsAt: hoursAgo(-5), endsAt: null }, now)).toBe("past");
});

test("a refused transfer is tried again after 10 min, 1 h and 6 h", () => {
  const waits = [1, 2, 3].map((refusals) => (nextTryAt(refusals, now) - now) / 60_000);
  expect(waits).toEqual([10, 60, 360]);
  expect(nextTryAt(4, now)).toBeNull();
});

// The promise, then hours from payment to the start, to the end, and to the deadline.
test.each([
  ["within_24h", 100, null, 24],
  ["before_show", 100, null, 76],
  ["before_show", 40, null, 24],
  ["within_24h", 10, null, 8],
  ["before_show", 2.5, null, 1],
  ["within_24h", -5, 24, 1],
  ["within_24h", -5, 25, 12],
  ["within_24h", 1, 60, 1],
  [null, 100, null, 100],
])("%s, starting in %s h and ending in %s h, is due in %s h", (delivery, start, end, due) => {
  const date = { startsAt: hoursAgo(-start), endsAt: end && hoursAgo(-end) };
  expect(deliveryDeadline({ delivery, paidAt: now }, date)).toEqual(hoursAgo(-due));
  const corrected = { delivery, paidAt: now, emailCorrectedAt: hoursAgo(-1) };
  expect(deliveryDeadline(corrected, date)).toEqual(hoursAgo(-Math.max(due, 13)));
});

test.each([
  [[0.5, 1, 2, 3], null],
  [[0.5, 1, 2, 3, 24.5], hoursAgo(-0.5)],
  [[0.5, 1, 2, 3, 24.6], null],
  [[1, 2, 3, 4, 5], null],
])("holds abandoned %j h ago mean a wait until %s", (hours, end) => {
  expect(cooldownEnd(hours.map(hoursAgo), now)).toEqual(end);
});

test.each([
  "Row F, seats 11–12, together",
  "Fila A. Cadeiras 101, 102, 103 e 104",
  "Bloco 12, assentos 9011 9012",
  "Assentos 1001-1002-1003",
  "Fila 12 2031-2034",
  "Setor 3.Mesa 12, portão B, 21/01/2027",
  "Cadeiras 1 2 3 4 5 6 7 8 9 10",
  "Transferência instantânea",
])("%j is about seats", (details) => expect(hasContactDetails(details)).toBe(false));

test.each([
  "chama no (11) 98765-4321",
  "11987654321",
  "+55 11 9 8765 4321",
  "98765-4321",
  "11 3456-7890",
  "1 1 9 8 7 6 5 4 3 2 1",
  "１１９８７６５４３２１",
  "ana@example.com",
  "siga @ana.ingressos",
  "https://example.org/x",
  "wa.me/5511",
  "ingressos.com.br",
  "ingressos.xyz/ana",
  "chama no zap",
])("%j leads elsewhere", (details) => expect(hasContactDetails(details)).toBe(true));

test("any Portuguese tag reads Portuguese", () => {
  expect(["pt", "pt_PT", "PT-br,en", "es", undefined].map(languageFor)).toEqual([
    "pt-BR",
    "pt-BR",
    "pt-BR",
    "en",
    "en",
  ]);
});
