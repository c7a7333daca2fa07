import type { Point, Sector } from "../schemas/catalogue";
import { holdsBox, labelSpot } from "./map-geometry";

export interface LabelLine {
  kind: "name" | "price" | "own";
  text: string;
}

export interface FittedLabel {
  lines: (LabelLine & { fontSize: number })[];
  width: number;
  height: number;
  /** It reads upwards, along a tall and narrow sector. */
  isTurned: boolean;
}

const FONT_SIZES = { name: 12, price: 14, own: 12 };
const MIN_FONT_SIZE = 11;
const SHRINKS = [1, 0.9, 0.8];
export const LABEL_LINE_HEIGHT = 1.2;
const PADDING = 2;

/** Inter's widths in ems, rounded up. Text can't be measured before it is drawn. */
function emsOf(character: string): number {
  if (/[\s.,:;'!Iijlíft1r]/.test(character)) return 0.36;
  if (/[mwMW@]/.test(character)) return 0.92;
  return /[a-zà-ÿ]/.test(character) ? 0.6 : 0.68;
}

const widthOf = (text: string) => [...text].reduce((sum, character) => sum + emsOf(character), 0);

function splitEvenly(name: string): string[] {
  const words = name.split(" ");
  const halves = words.map((_, cut) => [words.slice(0, cut).join(" "), words.slice(cut).join(" ")]);
  const widest = (lines: string[]) => Math.max(...lines.map(widthOf));
  return halves.sort((a, b) => widest(a) - widest(b))[0]?.filter(Boolean) ?? [name];
}

function measure(lines: LabelLine[], shrink: number, isTurned: boolean): FittedLabel {
  const sized = lines.map((line) => ({
    ...line,
    fontSize: Math.max(MIN_FONT_SIZE, FONT_SIZES[line.kind] * shrink),
  }));
  return {
    lines: sized,
    width: Math.max(...sized.map(({ text, fontSize }) => widthOf(text) * fontSize)) + 2 * PADDING,
    height: sized.reduce((sum, { fontSize }) => sum + fontSize * LABEL_LINE_HEIGHT, 2 * PADDING),
    isTurned,
  };
}

/**
 * The fullest label that names a sector from inside it: shrunk first, then wrapped, then turned.
 * Its price may lose its zero cents. `scale` is the screen's points for each of the map's units.
 */
export function fitLabel(
  polygon: Point[],
  spot: Point,
  scale: number,
  name: string,
  details: LabelLine[],
): FittedLabel | undefined {
  const terse = details.map((line) => ({ ...line, text: line.text.replace(/[.,]00$/, "") }));
  const wordings = [details, terse].flatMap((after) =>
    [[name], splitEvenly(name)].map((texts): LabelLine[] => [
      ...texts.map((text) => ({ kind: "name" as const, text })),
      ...after,
    ]),
  );
  const sizesOf = (isTurned: boolean) =>
    SHRINKS.flatMap((shrink) => wordings.map((lines) => measure(lines, shrink, isTurned)));
  return [...sizesOf(false), ...sizesOf(true)].find(({ width, height, isTurned }) =>
    isTurned
      ? holdsBox(polygon, spot, height / scale, width / scale)
      : holdsBox(polygon, spot, width / scale, height / scale),
  );
}

export interface SectorLabel {
  sector: Sector;
  spot: Point;
  label: FittedLabel;
  /** Stands in for a name that doesn't fit. */
  number?: number;
  /** The name or a detail was left out, and belongs in a key under the map. */
  isCut: boolean;
}

/** Every sector's label, with the lines that `detailsOf` puts under its name. */
export function labelSectors(
  sectors: Sector[],
  scale: number,
  detailsOf: (sector: Sector) => LabelLine[] = () => [],
): SectorLabel[] {
  let numbered = 0;
  return sectors.map((sector) => {
    const spot = labelSpot(sector.polygon, 1 / scale);
    const fit = (details: LabelLine[]) =>
      fitLabel(sector.polygon, spot, scale, sector.name, details);
    const details = detailsOf(sector);
    const whole = fit(details);
    const label = whole ?? fit([]);
    if (label) return { sector, spot, label, isCut: !whole };
    // A number is drawn upright, even where it overhangs a very small sector.
    const number = ++numbered;
    const mark = measure([{ kind: "name", text: `${number}` }], 0, false);
    return { sector, spot, label: mark, number, isCut: true };
  });
}
