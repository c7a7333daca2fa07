import { useHotkeys } from "@mantine/hooks";
import { colors, type Point } from "@repasse/domain";
import { useState, type MouseEvent } from "react";
import { MIN_CORNERS, onMap, svgPoints, type Plan } from "./shapes";

/** A click this near a corner, in pixels, is a click on it. */
const REACH = 10;

interface Props {
  plan: Plan;
  scale: number;
  onDrawn: (polygon: Point[]) => void;
}

/** Covers the map while a new sector is drawn, a corner for each click. */
export function DrawingLayer({ plan, scale, onDrawn }: Props) {
  const [corners, setCorners] = useState<Point[]>([]);
  const finish = () => corners.length >= MIN_CORNERS && onDrawn(corners);
  useHotkeys(
    [
      ["Enter", finish, { preventDefault: corners.length > 0 }],
      ["Escape", () => setCorners([]), { preventDefault: false }],
    ],
    [],
  );

  function place({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top } = currentTarget.getBoundingClientRect();
    const point = onMap({ x: (clientX - left) / scale, y: (clientY - top) / scale }, plan);
    const isAt = (corner?: Point) =>
      corner && Math.hypot(corner.x - point.x, corner.y - point.y) * scale < REACH;
    // The last corner again is a double click.
    if (isAt(corners[0]) || isAt(corners.at(-1))) finish();
    else setCorners([...corners, point]);
  }

  return (
    <g>
      <polyline
        points={svgPoints(corners)}
        fill={colors.tint}
        fillOpacity={0.6}
        stroke={colors.blue}
      />
      {corners.map(({ x, y }, index) => (
        <circle key={index} cx={x} cy={y} r={5 / scale} className="corner" />
      ))}
      <rect
        width={plan.mapWidth}
        height={plan.mapHeight}
        fill="transparent"
        cursor="crosshair"
        onClick={place}
      />
    </g>
  );
}
