import polylabel from "polylabel";
import type { Point, Sector } from "../schemas/catalogue";

const edgesOf = (polygon: Point[]) =>
  polygon.map((from, index) => ({ from, to: polygon[index + 1] ?? polygon[0] ?? from }));

/** How far the polygon reaches on both sides of a point, or null if the point is outside it. */
function reachAt(polygon: Point[], { x, y }: Point) {
  const crossings = edgesOf(polygon)
    .filter(({ from, to }) => from.y > y !== to.y > y)
    .map(({ from, to }) => from.x + ((y - from.y) * (to.x - from.x)) / (to.y - from.y) - x);
  const toLeft = crossings.filter((offset) => offset < 0);
  if (toLeft.length % 2 === 0) return null;
  return { left: -Math.max(...toLeft), right: Math.min(...crossings.filter((at) => at >= 0)) };
}

function distanceToOutline(polygon: Point[], { x, y }: Point): number {
  const distances = edgesOf(polygon).map(({ from, to }) => {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const along = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const nearest = Math.max(0, Math.min(1, along));
    return Math.hypot(from.x + nearest * dx - x, from.y + nearest * dy - y);
  });
  return Math.min(...distances);
}

/** The topmost sector under a point, or else the nearest one that a thumb just missed. */
export function sectorAt(sectors: Sector[], point: Point, slack: number): Sector | undefined {
  const hit = sectors.filter(({ polygon }) => reachAt(polygon, point) !== null).pop();
  if (hit) return hit;
  return sectors
    .map((sector) => ({ sector, distance: distanceToOutline(sector.polygon, point) }))
    .filter(({ distance }) => distance <= slack)
    .sort((a, b) => a.distance - b.distance)[0]?.sector;
}

/** Labels are about this much wider than tall. */
const LABEL_ASPECT = 2;

/** The roomiest spot for a label. A concave sector's centre may lie outside it altogether. */
export function labelSpot(polygon: Point[], precision: number): Point {
  const squeezed = polygon.map(({ x, y }) => [x / LABEL_ASPECT, y]);
  const [x = 0, y = 0] = polylabel([squeezed], precision);
  const pole = { x: x * LABEL_ASPECT, y };

  // Along an even band every spot is as good as the next, and the middle one looks best.
  const { left, right } = reachAt(polygon, pole) ?? { left: 0, right: 0 };
  const middle = { x: pole.x + (right - left) / 2, y };
  const isAsRoomy = distanceToOutline(polygon, middle) >= 0.8 * distanceToOutline(polygon, pole);
  return isAsRoomy ? middle : pole;
}

/** Whether a box centred on a point lies wholly inside the polygon. */
export function holdsBox(polygon: Point[], centre: Point, width: number, height: number): boolean {
  const [top, bottom] = [centre.y - height / 2, centre.y + height / 2];
  // The outline is straight between its corners, so it is tightest beside one or at the box's edge.
  const nudge = height / 1000;
  const corners = polygon.flatMap(({ y }) => (y > top && y < bottom ? [y - nudge, y + nudge] : []));
  return [top, bottom, ...corners].every((y) => {
    const reach = reachAt(polygon, { x: centre.x, y });
    return reach !== null && Math.min(reach.left, reach.right) >= width / 2;
  });
}
