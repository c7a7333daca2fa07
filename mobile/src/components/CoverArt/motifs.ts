import { PALETTES, type Palette } from "./palettes";
import {
  box,
  diceFor,
  disc,
  filledBelow,
  ground,
  HEIGHT,
  mergeByColor,
  MIDDLE,
  pick,
  ring,
  sparkle,
  times,
  wave,
  type Dice,
  type Layer,
} from "./shapes";

type Painter = (palette: Palette, roll: Dice) => Layer[];

const ridges = (colors: readonly string[], top: number, gap: number, roll: Dice): Layer[] =>
  colors.map((color, index) => ({
    d: filledBelow(wave(top + index * gap, roll(5, 9), roll(110, 170), roll(0, 300))),
    color,
  }));

const stars = (color: string, roll: Dice): Layer => ({
  d: times(8, (index) =>
    sparkle(index % 2 ? roll(8, 90) : roll(270, 352), roll(8, 80), roll(2, 5)),
  ).join(""),
  color,
});

const sunset: Painter = ({ shades, glow, paper }, roll) => {
  const x = MIDDLE + roll(-12, 12);
  return [
    ground(shades[1]),
    ...glow.map((color, index) => ({ d: disc(x, 92, 162 - index * 28), color })),
    stars(paper, roll),
    ...ridges([shades[2], shades[1], shades[0]], 98, 14, roll),
  ];
};

const hills: Painter = ({ shades, glow, accents, paper }, roll) => {
  const x = MIDDLE + roll(10, 30);
  const bird = () => `M${roll(30, 150)} ${roll(16, 48)}q5 -5 9 1q4 -6 9 -1`;
  return [
    ground(paper),
    { d: disc(x, 52, 42), color: accents[0], opacity: 0.2 },
    { d: disc(x, 52, 28), color: accents[0] },
    { d: times(3, bird).join(""), color: shades[2], lineWidth: 2 },
    ...ridges([glow[3], glow[2], glow[0], shades[1]], 74, 18, roll),
  ];
};

const TILE = HEIGHT / 2;

/** Draws inside the tile whose top left corner is given. */
type Figure = (x: number, y: number) => string;

const TILE_FIGURES: [Figure, ...Figure[]] = [
  (x, y) => `M${x} ${y}a72 72 0 0 1 72 72h-72z`,
  (x, y) => `M${x + TILE} ${y}a72 72 0 0 1 -72 72v-72z`,
  (x, y) => `M${x} ${y}a36 36 0 0 1 0 72zm36 0a36 36 0 0 1 0 72z`,
  (x, y) => `M${x} ${y + 36}a36 36 0 0 1 72 0zm0 36a36 36 0 0 1 72 0z`,
  (x, y) => `M${x} ${y + TILE}a72 72 0 0 1 72 -72v36a36 36 0 0 0 -36 36z`,
  (x, y) => `M${x} ${y}a72 72 0 0 1 72 72a72 72 0 0 1 -72 -72z`,
  (x, y) => ring(x + 36, y + 36, 27, 10),
  (x, y) => sparkle(x + 36, y + 36, 36),
];

const tiles: Painter = ({ shades, accents, paper }, roll) => {
  const cells = times(12, (index) => {
    const [column, row] = [index >> 1, index % 2];
    const [x, y] = [MIDDLE + (column - 3) * TILE, row * TILE];
    const isDark = (column + row) % 2 === 0;
    const back = isDark ? pick(roll, [shades[0], shades[1]]) : pick(roll, accents);
    const front = pick(roll, isDark ? accents : [paper, shades[0]]);
    return {
      back: { d: box(x, y, TILE, TILE), color: back },
      front: { d: pick(roll, TILE_FIGURES)(x, y), color: front },
    };
  });
  return [
    ground(shades[0]),
    ...mergeByColor(cells.map(({ back }) => back)),
    ...mergeByColor(cells.map(({ front }) => front)),
  ];
};

const equalizer: Painter = ({ shades, glow, accents }, roll) => {
  const phase = roll(0, 6);
  const bars = times(23, (index) => {
    const reach = Math.round(10 + 40 * Math.abs(Math.sin(index / 1.9 + phase))) + roll(0, 10);
    return {
      d: `M${4 + index * 16} ${HEIGHT / 2 - reach}v${2 * reach}`,
      color: pick(roll, [glow[1], glow[2], glow[3], accents[0]]),
      lineWidth: 9,
    };
  });
  return [ground(shades[1]), ...mergeByColor(bars)];
};

const vinyl: Painter = ({ shades, accents, paper }, roll) => {
  const [x, y] = [MIDDLE + roll(0, 14), HEIGHT / 2 + roll(0, 8)];
  const rings = (count: number, first: number, gap: number) =>
    times(count, (index) => disc(x, y, first + index * gap)).join("");
  const shine = `M${x} ${y}l40 -69a80 80 0 0 1 29 29zl-40 69a80 80 0 0 1 -29 -29z`;
  return [
    ground(accents[0]),
    { d: rings(4, 104, 30), color: paper, opacity: 0.22, lineWidth: 14 },
    { d: disc(x, y, 82), color: shades[0] },
    { d: rings(7, 35, 7), color: shades[2], lineWidth: 1.2 },
    { d: shine, color: paper, opacity: 0.14 },
    { d: ring(x, y, 26, 4), color: accents[1] },
    { d: sparkle(x - 120, roll(30, 110), 14) + sparkle(x + 118, roll(70, 120), 9), color: paper },
  ];
};

function crowd(color: string, y: number, offset: number, roll: Dice): Layer[] {
  const people = times(13, (index) => ({ x: index * 30 + offset, top: y + roll(-5, 5) }));
  const body = ({ x, top }: { x: number; top: number }) =>
    `${disc(x, top, 7)}M${x - 14} ${HEIGHT}V${top + 20}a14 13 0 0 1 28 0V${HEIGHT}z`;
  const arms = people
    .filter(() => roll(0, 2) > 0)
    .map(({ x, top }) => {
      const side = pick(roll, [-1, 1]);
      return `M${x + side * 9} ${top + 15}l${side * 6} -15l${roll(-4, 4)} -16`;
    });
  return [
    { d: people.map(body).join(""), color },
    { d: arms.join(""), color, lineWidth: 4.5 },
  ];
}

const spotlights: Painter = ({ shades, glow, accents, paper }, roll) => [
  ground(shades[1]),
  { d: disc(MIDDLE, 190, 150), color: glow[0] },
  { d: disc(MIDDLE, 190, 116), color: glow[1] },
  ...[accents[0], glow[4], glow[3], glow[4], accents[0]].map((color, index) => {
    const x = 30 + index * 75;
    const aim = MIDDLE + (index - 2) * roll(28, 48);
    return { d: `M${x - 4} 0h8L${aim + 34} ${HEIGHT}h-68z`, color, opacity: 0.42 };
  }),
  stars(paper, roll),
  ...crowd(shades[2], 108, 14, roll),
  ...crowd(shades[0], 122, 0, roll),
];

/** The stripes of a seventies record sleeve. */
const ribbons: Painter = ({ shades, glow, paper }, roll) => {
  const [swing, halfLength, offset] = [roll(18, 26), roll(110, 140), roll(20, 240)];
  return [
    ground(shades[0]),
    stars(paper, roll),
    ...[...glow, shades[1]].map((color, index) => ({
      d: filledBelow(wave(34 + index * 17, swing, halfLength, offset + index * 7)),
      color,
    })),
  ];
};

const PAINTERS = { sunset, tiles, equalizer, hills, vinyl, spotlights, ribbons };
export type Motif = keyof typeof PAINTERS;

export function paintCover(eventId: string, motif?: Motif): Layer[] {
  const roll = diceFor(eventId);
  const painter = pick(roll, [sunset, tiles, equalizer, hills, vinyl, spotlights, ribbons]);
  return (motif ? PAINTERS[motif] : painter)(pick(roll, PALETTES), roll);
}
