import { expect, test } from "vitest";
import { fitLabel, holdsBox, labelSectors, labelSpot, sectorAt } from "../src";

const corners = (...pairs) => pairs.map(([x, y]) => ({ x, y }));
const horseshoe = corners(
  [0, 0],
  [80, 0],
  [80, 200],
  [220, 200],
  [220, 0],
  [300, 0],
  [300, 300],
  [0, 300],
);
const pit = corners([120, 0], [180, 0], [180, 60], [120, 60]);
const price = [{ kind: "price" as const, text: "R$150.00" }];

test("a tap in a concave sector's hollow is not a tap on it", () => {
  const sectors = [
    { id: "pit", name: "", polygon: pit },
    { id: "stand", name: "", polygon: horseshoe },
  ];
  const at = (x, y) => sectorAt(sectors, { x, y }, 10)?.id;
  expect([at(40, 30), at(150, 30), at(150, 150), at(150, 195), at(112, 30), at(150, 320)]).toEqual([
    "stand",
    "pit",
    undefined,
    "stand",
    "pit",
    undefined,
  ]);
});

test("a label stays inside its sector: whole, wrapped, and never under 11 points", () => {
  const spot = labelSpot(horseshoe, 1);
  expect(spot.x).toBeCloseTo(150);
  expect(spot.y).toBeGreaterThan(200);
  expect(holdsBox(horseshoe, { x: 150, y: 210 }, 40, 40)).toBe(false);
  const lines = (polygon, scale) =>
    fitLabel(polygon, labelSpot(polygon, 1), scale, "Upper Grandstand", price)?.lines ?? [];
  expect(lines(horseshoe, 1).map(({ text }) => text)).toEqual(["Upper Grandstand", "R$150.00"]);
  expect(lines(pit, 1.4).map(({ text }) => text)).toEqual(["Upper", "Grandstand", "R$150.00"]);
  const sizes = [0.3, 0.4, 0.5, 1.1, 1.2].flatMap((scale) => [
    ...lines(horseshoe, scale),
    ...lines(pit, scale),
  ]);
  expect(Math.min(...sizes.map(({ fontSize }) => fontSize))).toBe(11);
});

test("a sector too small for its name gets a number, with its price if that fits", () => {
  const sectors = [
    { id: "stand", name: "Stand", polygon: horseshoe },
    { id: "pit", name: "Upper Grandstand", polygon: pit },
  ];
  const labelsAt = (scale) =>
    labelSectors(sectors, scale, () => price).map(({ number, label }) => [
      number,
      label?.lines.map(({ text }) => text).join(" "),
    ]);
  expect(labelsAt(0.8)).toEqual([
    [undefined, "Stand R$150.00"],
    [1, "1 R$150"],
  ]);
  expect(labelsAt(0.4)[1]).toEqual([1, "1"]);
});
