import { expect, test } from "vitest";
import { matchesSearch } from "../src";
import typed from "./fixtures/typed-search.json";

test.each(typed.cases)("$q finds $finds", ({ q, finds }) => {
  const found = Object.entries(typed.shows).filter(([, { name, venue, city }]) =>
    matchesSearch({ name, venueName: venue, city }, q),
  );
  expect(found.map(([id]) => id)).toEqual(finds);
});

test.each([
  [" ", true],
  ["maré,são paulo", true],
  ["r.e.m.", true],
  ["m.e.r.", false],
  ["...", false],
  ["🎸", false],
])("%j matches: %s", (q, matches) => {
  const event = { name: "R.E.M.: Maré Alta", venueName: "Arena Sul", city: "São Paulo" };
  expect(matchesSearch(event, q)).toBe(matches);
});
