import type { Point, Venue } from "@repasse/domain";
import type { Upload } from "@repasse/domain/operator";

/** The part of a venue that is drawn. */
export type Plan = Pick<Venue, "mapImageUrl" | "mapWidth" | "mapHeight" | "sectors">;

export const MIN_CORNERS = 3;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** A thousandth of the map or so: whole pixels on most, and fractions on one measured from 0 to 1. */
export const finestStep = ({ mapWidth }: Plan) =>
  10 ** Math.min(Math.round(Math.log10(mapWidth)) - 3, 0);

/** The nearest point that lies on the map. */
export function onMap({ x, y }: Point, plan: Plan): Point {
  const perUnit = Math.round(1 / finestStep(plan));
  const snap = (value: number, max: number) => clamp(Math.round(value * perUnit) / perUnit, 0, max);
  return { x: snap(x, plan.mapWidth), y: snap(y, plan.mapHeight) };
}

/** Moves one corner, or with none named the whole shape, as far as the map's edge allows. */
export function shifted(polygon: Point[], corner: number | null, by: Point, plan: Plan): Point[] {
  const isMoved = (index: number) => corner === null || corner === index;
  const moved = polygon.filter((_, index) => isMoved(index));
  const allowed = (axis: "x" | "y", size: number) => {
    const values = moved.map((point) => point[axis]);
    return clamp(by[axis], -Math.min(...values), size - Math.max(...values));
  };
  const [x, y] = [allowed("x", plan.mapWidth), allowed("y", plan.mapHeight)];
  return polygon.map((point, index) =>
    isMoved(index) ? onMap({ x: point.x + x, y: point.y + y }, plan) : point,
  );
}

/** The middle of each side, after the corner of the same index. */
export const midpoints = (polygon: Point[]) =>
  polygon.map((point, index) => {
    const next = polygon[(index + 1) % polygon.length] ?? point;
    return { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 };
  });

/** A rectangle in the middle of the map, for whoever draws with the keyboard. */
export const starterShape = (plan: Plan) =>
  [
    { x: 0.4, y: 0.4 },
    { x: 0.6, y: 0.4 },
    { x: 0.6, y: 0.6 },
    { x: 0.4, y: 0.6 },
  ].map(({ x, y }) => onMap({ x: x * plan.mapWidth, y: y * plan.mapHeight }, plan));

/** The sectors keep their places on a picture of another size. */
export function withImage(plan: Plan, { url, width, height }: Upload): Plan {
  const next = { ...plan, mapImageUrl: url, mapWidth: width, mapHeight: height };
  const scaled = ({ x, y }: Point) =>
    onMap({ x: (x * width) / plan.mapWidth, y: (y * height) / plan.mapHeight }, next);
  return {
    ...next,
    sectors: plan.sectors.map((sector) => ({ ...sector, polygon: sector.polygon.map(scaled) })),
  };
}

export const svgPoints = (polygon: Point[]) => polygon.map(({ x, y }) => `${x},${y}`).join(" ");
