import { colors, type Point, type Sector } from "@repasse/domain";
import { useRef, type KeyboardEvent, type PointerEvent } from "react";
import { finestStep, midpoints, MIN_CORNERS, onMap, shifted, svgPoints } from "./shapes";
import { texts } from "./texts";
import type { PlanEditor } from "./usePlan";

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};
const LONG_STEP = 10;

interface Props {
  sector: Sector;
  editor: PlanEditor;
  /** The screen's pixels for each unit of the map. */
  scale: number;
}

/** Makes an element move one corner of a sector, or with null all of it, by pointer or by arrows. */
function useMover({ sector, editor, scale }: Props) {
  const grip = useRef<{ x: number; y: number; polygon: Point[] }>(null);
  const { plan } = editor;

  return (corner: number | null, onOtherKey?: (key: string) => void) => ({
    role: "button",
    tabIndex: 0,
    onPointerDown({ currentTarget, pointerId, clientX, clientY }: PointerEvent) {
      currentTarget.setPointerCapture(pointerId);
      grip.current = { x: clientX, y: clientY, polygon: sector.polygon };
    },
    onPointerMove({ clientX, clientY }: PointerEvent) {
      if (!grip.current) return;
      const by = { x: (clientX - grip.current.x) / scale, y: (clientY - grip.current.y) / scale };
      editor.tryChange(sector.id, { polygon: shifted(grip.current.polygon, corner, by, plan) });
    },
    onLostPointerCapture() {
      grip.current = null;
      editor.settle();
    },
    onKeyDown(event: KeyboardEvent) {
      const arrow = ARROWS[event.key];
      if (!arrow) return onOtherKey?.(event.key);
      event.preventDefault();
      const step = finestStep(plan) * (event.shiftKey ? LONG_STEP : 1);
      const by = { x: arrow.x * step, y: arrow.y * step };
      editor.tryChange(sector.id, { polygon: shifted(sector.polygon, corner, by, plan) });
    },
    onKeyUp: editor.settle,
  });
}

export function SectorShape(props: Props) {
  const { sector, editor } = props;
  const mover = useMover(props);
  const isSelected = editor.selected?.id === sector.id;
  return (
    <polygon
      {...mover(null)}
      className="movable"
      aria-label={sector.name || texts.sectorName}
      aria-pressed={isSelected}
      onPointerDownCapture={() => editor.select(sector.id)}
      onKeyDownCapture={({ key }) => key !== "Tab" && key !== "Shift" && editor.select(sector.id)}
      points={svgPoints(sector.polygon)}
      fill={isSelected ? colors.tint : colors.sectorOnOffer}
      fillOpacity={0.7}
      stroke={isSelected ? colors.blue : colors.purple}
    />
  );
}

/** The selected sector's handles, drawn above every sector. */
export function Corners(props: Props) {
  const { sector, editor, scale } = props;
  const { id, polygon } = sector;
  const mover = useMover(props);
  const middles = midpoints(polygon);

  function addAfter(index: number) {
    const middle = middles[index];
    if (middle) editor.reshape(id, polygon.toSpliced(index + 1, 0, onMap(middle, editor.plan)));
  }
  function handleKey(index: number, key: string) {
    if (key === "+" || key === "Insert") addAfter(index);
    const removes = key === "Delete" || key === "Backspace";
    if (removes && polygon.length > MIN_CORNERS) editor.reshape(id, polygon.toSpliced(index, 1));
  }

  return (
    <g>
      {middles.map(({ x, y }, index) => (
        <circle
          key={index}
          cx={x}
          cy={y}
          r={4 / scale}
          fill={colors.blue}
          className="midpoint"
          onClick={() => addAfter(index)}
        />
      ))}
      {polygon.map(({ x, y }, index) => (
        <circle
          key={index}
          {...mover(index, (key) => handleKey(index, key))}
          className="movable corner"
          aria-label={texts.corner(index + 1, x, y)}
          cx={x}
          cy={y}
          r={7 / scale}
        />
      ))}
    </g>
  );
}
