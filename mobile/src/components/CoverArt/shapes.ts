/** Every motif is drawn at this size, and keeps its subject in the middle square. */
export const WIDTH = 360;
export const HEIGHT = 144;
export const MIDDLE = WIDTH / 2;

/** One SVG path. Shapes of one colour share a layer, which keeps a long list of covers light. */
export interface Layer {
  d: string;
  color: string;
  opacity?: number;
  /** Set to draw the path as a line instead of filling it. */
  lineWidth?: number;
}

/** Gives a whole number from `low` to `high`, both included. */
export type Dice = (low: number, high: number) => number;

/** The same text always rolls the same numbers, on every device. */
export function diceFor(text: string): Dice {
  let state = 0x78f64e;
  const stir = (value: number) => {
    state = Math.imul(state ^ value, 0x2c1b3c6d);
    state ^= state >>> 15;
  };
  for (const character of text) stir(character.charCodeAt(0));
  return (low, high) => {
    stir(0x9e3779b9);
    return low + Math.floor(((state >>> 0) / 2 ** 32) * (high - low + 1));
  };
}

export function pick<Item>(roll: Dice, items: readonly [Item, ...Item[]]): Item {
  return items[roll(0, items.length - 1)] ?? items[0];
}

export const times = <Item>(count: number, make: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => make(index));

export const box = (x: number, y: number, width: number, height: number) =>
  `M${x} ${y}h${width}v${height}h${-width}z`;

export const ground = (color: string): Layer => ({ d: box(0, 0, WIDTH, HEIGHT), color });

export const disc = (x: number, y: number, r: number, sweep: 0 | 1 = 1) =>
  `M${x - r} ${y}a${r} ${r} 0 1 ${sweep} ${2 * r} 0a${r} ${r} 0 1 ${sweep} ${-2 * r} 0z`;

/** The inner circle runs the other way round, which makes it a hole. */
export const ring = (x: number, y: number, outer: number, inner: number) =>
  disc(x, y, outer) + disc(x, y, inner, 0);

export const sparkle = (x: number, y: number, r: number) =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`;

/** An even wave across the whole width, swinging about the height `y`. */
export function wave(y: number, swing: number, halfLength: number, offset: number): string {
  const humps = Math.ceil((WIDTH + offset) / halfLength);
  const first = `M${-offset} ${y}q${halfLength / 2} ${-2 * swing} ${halfLength} 0`;
  return first + `t${halfLength} 0`.repeat(humps);
}

export const filledBelow = (line: string) => `${line}V${HEIGHT}H${-WIDTH}z`;

export function mergeByColor(layers: Layer[]): Layer[] {
  const merged = new Map<string, Layer>();
  for (const layer of layers) {
    merged.set(layer.color, { ...layer, d: (merged.get(layer.color)?.d ?? "") + layer.d });
  }
  return [...merged.values()];
}
