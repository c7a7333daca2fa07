import { describe, expect, it } from "vitest";
import { orderMoney, orderStory, storyFaults, transferStage } from "../src";

const at = (day: number, hour = 0) => new Date(Date.UTC(2027, 2, day, hour)).toISOString();
const STARTS = at(12, 21);

const transfer = (kind, changes = {}) => ({
  kind,
  reason: kind === "payout" ? "sale" : "order_refunded",
  amountCents: kind === "payout" ? 300_00 : 330_00,
  status: "pending",
  paidAt: null,
  waitsFor: null,
  holdReasons: [],
  dueAt: null,
  refusals: 0,
  cameBack: false,
  debtCents: 0,
  ...changes,
});
const paidOut = transfer("payout", { status: "paid" });

/** Reserved and paid on 2 March, to be sent by the 3rd, for a show on the 12th. */
const order = (status, cause, { show = {}, transfers = [], ...changes } = {}) => ({
  status,
  timeline: [{ status, cause, at: at(2) }],
  show: { eventStatus: "on_sale", startsAt: STARTS, endsAt: null, ...show },
  totalCents: 330_00,
  returnedCents: 0,
  delivery: "within_24h",
  reservedUntil: at(2, 1),
  deliverBy: at(3),
  deliveredAt: status === "reserved" || status === "paid" ? null : at(2, 12),
  claimUntil: at(15, 21),
  claimedAt: null,
  formerStartsAt: null,
  formerVenueName: null,
  formerDeliveryEmail: null,
  sellerReply: null,
  sellerSuspended: false,
  nothingCharged: false,
  ...orderMoney(transfers),
  ...changes,
});

const hold = (changes?) => order("reserved", "reservation", changes);
const paid = (changes?) => order("paid", "payment", changes);
const completed = (changes?) =>
  order("completed", "confirmation", { transfers: [paidOut], ...changes });
const cancelledShow = { eventStatus: "cancelled" };
const mispaid = [transfer("refund", { reason: "wrong_amount", amountCents: 300_00 })];

// What happened, the next step and its time, the buyer's actions, and the seller's.
// prettier-ignore
const CASES = [
  ["a live hold", hold(), at(2), "reservation", "pay", at(2, 1), "pay give_up", ""],
  ["a hold whose time ran out", hold(), at(2, 1), "hold_ran_out", null, null, "", ""],
  ["a hold paid with the wrong amount", hold({ transfers: mispaid }), at(2), "wrong_amount", null, null, "order_again", ""],
  ["that hold, lapsed", order("cancelled", "hold_lapsed", { transfers: mispaid }), at(3), "wrong_amount", null, null, "order_again", ""],
  ["a hold on a cancelled date", hold({ show: cancelledShow }), at(2), "event_closed", null, null, "", ""],
  ["a paid order", paid(), at(2), "payment", "deliver", at(3), "correct_email share", "deliver withdraw"],
  ["one already corrected", paid({ formerDeliveryEmail: "a@example.com" }), at(2), "payment", "deliver", at(3), "edit_note share", "deliver withdraw"],
  ["a late one", paid(), at(3), "overdue", "refund_if_undelivered", at(15, 21), "cancel correct_email share", "deliver withdraw"],
  ["one undelivered at the show", paid(), STARTS, "overdue_at_show", "refund_if_undelivered", at(15, 21), "cancel correct_email share", "deliver withdraw"],
  ["one bought during a festival", paid({ deliverBy: at(13, 12), show: { endsAt: at(15) } }), at(13), "payment", "deliver", at(13, 12), "correct_email share", "deliver withdraw"],
  ["one moved by a day", paid({ formerStartsAt: at(11, 21) }), at(2), "payment", "deliver", at(3), "correct_email share", "deliver withdraw"],
  ["one moved by more", paid({ formerStartsAt: at(11, 20) }), at(2), "payment", "deliver", at(3), "cancel correct_email share", "deliver withdraw"],
  ["one partly taken back", paid({ returnedCents: 1 }), at(2), "payment_returned", "review", null, "correct_email share", "deliver withdraw"],
  ["one on a cancelled date", paid({ show: cancelledShow }), at(3), "show_cancelled", "refund", null, "", ""],
  ["a delivered order", order("delivered", "delivery"), at(3), "delivery", "confirm", at(5, 12), "confirm report share", ""],
  ["one past its 72 h", order("delivered", "delivery"), at(5, 12), "report_closed", null, null, "share", ""],
  ["a completed order", completed(), at(6), "confirmation", "claim", at(15, 21), "claim share", ""],
  ["one claimed before the show", completed({ claimedAt: at(6) }), at(7), "confirmation", "claim_later", STARTS, "share", ""],
  ["that one, at the show", completed({ claimedAt: at(6) }), STARTS, "confirmation", "claim", at(15, 21), "claim share", ""],
  ["one claimed after the show", completed({ claimedAt: at(13) }), at(14), "confirmation", null, null, "share", ""],
  ["one past its time for claims", completed(), at(15, 21), "confirmation", null, null, "share", ""],
  ["one paid out, then cancelled", completed({ show: cancelledShow }), at(6), "show_cancelled", "refund_decision", null, "", ""],
  ["a claim", order("disputed", "claim", { transfers: [paidOut] }), at(6), "claim", "review", null, "share", "reply"],
  ["a refunded order", order("refunded", "seller_late", { transfers: [transfer("refund")] }), at(6), "seller_late", null, null, "find_others", ""],
];

describe("an order's story", () => {
  it.each(CASES)("of %s", (_name, given, time, happened, step, deadline, buyer, seller) => {
    const now = new Date(time);
    const next = step && { step, at: deadline && new Date(deadline) };
    for (const [role, actions] of Object.entries({ buyer, seller })) {
      const story = orderStory(given, role, now);
      expect([story.happened, story.next, story.actions.join(" ")]).toEqual([
        happened,
        next,
        actions,
      ]);
      expect(storyFaults(given, role, now)).toEqual([]);
    }
  });

  it.each(CASES)("of %s changes only when it says that it will", (_name, given, time) => {
    const story = orderStory(given, "buyer", new Date(time));
    const justBefore = new Date(+(story.changesAt ?? new Date(at(31))) - 1);
    expect(orderStory(given, "buyer", justBefore)).toEqual(story);
  });

  it("says that nothing was charged only on the bank's word, and until a Pix comes", () => {
    const says = (changes) =>
      orderStory(order("cancelled", "hold_lapsed", changes), "buyer", new Date(at(3)));
    expect(says({}).nothingCharged).toBe(false);
    expect(says({ nothingCharged: true }).nothingCharged).toBe(true);
    expect(says({ nothingCharged: true, transfers: mispaid }).nothingCharged).toBe(false);
  });

  it("says that the money is held during a report, but not during a claim", () => {
    const isHeld = (given) => orderStory(given, "buyer", new Date(at(3))).isMoneyHeld;
    expect(isHeld(order("disputed", "report"))).toBe(true);
    expect(isHeld(order("disputed", "claim", { transfers: [paidOut] }))).toBe(false);
  });
});

it.each([
  [{}, "sending"],
  [{ refusals: 1 }, "refused"],
  [{ status: "failed", waitsFor: "key" }, "failed"],
  [{ status: "failed", waitsFor: "key", cameBack: true }, "came_back"],
  [{ waitsFor: "key" }, "needs_key"],
  [{ waitsFor: "show", holdReasons: ["show"] }, "show"],
  [{ waitsFor: "operator", holdReasons: ["show", "claim"] }, "held"],
  [{ holdReasons: ["new_key"] }, "new_key"],
  [{ waitsFor: "operator" }, "by_hand"],
  [{ waitsFor: "something_new" }, "held"],
])("a transfer with %j is at the stage %s", (changes, stage) => {
  expect(transferStage(transfer("payout", changes))).toBe(stage);
});

it.each([
  ["seller", order("disputed", "claim", { transfers: [transfer("payout")] }), /promises a payout/],
  [
    "seller",
    completed({ show: cancelledShow, transfers: [transfer("payout")] }),
    /promises a payout/,
  ],
  ["seller", completed({ transfers: [transfer("payout", { waitsFor: "show" })] }), /gives no day/],
  ["seller", completed({ transfers: [] }), /no payout/],
  ["buyer", order("refunded", "seller_late"), /no refund/],
  ["buyer", completed({ claimUntil: at(14) }), /other deadlines/],
])("the checker finds what would mislead a %s (%#)", (role, given, fault) => {
  expect(storyFaults(given, role, new Date(at(6)))).toEqual([expect.stringMatching(fault)]);
});
