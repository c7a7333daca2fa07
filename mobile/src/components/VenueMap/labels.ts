import type { Point } from "@repasse/domain";
import { holdsBox } from "./geometry";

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
const SHRINKS = [1, 0.92, 0.84, 0.76];
export const LINE_HEIGHT = 1.2;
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
  const sized = lines.map((line) => ({ ...line, fontSize: FONT_SIZES[line.kind] * shrink }));
  return {
    lines: sized,
    width: Math.max(...sized.map(({ text, fontSize }) => widthOf(text) * fontSize)) + 2 * PADDING,
    height: sized.reduce((sum, { fontSize }) => sum + fontSize * LINE_HEIGHT, 2 * PADDING),
    isTurned,
  };
}

/**
 * The fullest label that fits inside a sector: shrunk first, then wrapped, turned, cut down to its
 * last line (a price may lose its zero cents), and at last dropped. `scale` is the screen's points
 * for each of the map's units.
 */
export function fitLabel(
  polygon: Point[],
  spot: Point,
  scale: number,
  name: string,
  details: LabelLine[],
): FittedLabel | undefined {
  const named = (texts: string[]): LabelLine[] => [
    ...texts.map((text) => ({ kind: "name" as const, text })),
    ...details,
  ];
  const [whole, wrapped, brief] = [named([name]), named(splitEvenly(name)), details.slice(-1)];
  const terse = brief.map((line) => ({ ...line, text: line.text.replace(/[.,]00$/, "") }));
  const sizesOf = (wordings: LabelLine[][], isTurned: boolean) =>
    SHRINKS.flatMap((shrink) =>
      wordings.filter((lines) => lines.length).map((lines) => measure(lines, shrink, isTurned)),
    );
  return [
    ...sizesOf([whole, wrapped], false),
    ...sizesOf([whole], true),
    ...sizesOf([brief], false),
    ...sizesOf([terse], false),
    ...sizesOf([brief, terse], true),
  ].find(({ width, height, isTurned }) =>
    isTurned
      ? holdsBox(polygon, spot, height / scale, width / scale)
      : holdsBox(polygon, spot, width / scale, height / scale),
  );
}
