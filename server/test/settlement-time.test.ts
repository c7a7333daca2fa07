import { expect, test } from "vitest";
import { trueSettlementTime } from "../src/payments/settlement-time";

const at = (time) => new Date(`2027-03-02T${time}:00Z`);

test.each([
  ["15:05", "15:05", "as the bank says"],
  ["14:58", "15:00", "with its order, if the bank's clock is a little behind"],
  ["15:31", "15:30", "now, if the bank's clock is ahead"],
  ["12:05", "15:05", "three hours on, if that was Brasília's time"],
  ["12:20", "15:20", "late, if it was late in Brasília's time"],
  ["03:00", "15:30", "now, if nothing explains it"],
])("ordered at 15:00 and seen at 15:30, a Pix of %s settled at %s: %s", (reported, expected) => {
  expect(trueSettlementTime(at(reported), at("15:00"), at("15:30"))).toEqual(at(expected));
});
