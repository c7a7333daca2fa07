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

test("what doesn't fit in a sector goes to the key: first its price, then its name", () => {
  const labelAt = (scale) => {
    const [{ label, number, isCut }] = labelSectors(
      [{ id: "pit", name: "Pit", polygon: pit }],
      scale,
      () => price,
    );
    return [label.lines.map(({ text }) => text).join(" "), number, isCut];
  };
  expect([0.8, 0.4, 0.1].map(labelAt)).toEqual([
    ["Pit R$150", undefined, false],
    ["Pit", undefined, true],
    ["1", 1, true],
  ]);
});
