import Svg, { Circle, Path, Rect } from "react-native-svg";

/** The poster's own units. */
export const POSTER = { width: 360, height: 640 } as const;

export const POSTER_COLORS = {
  night: "#2B1B55",
  dusk: "#170F33",
  plum: "#BC3C81",
  coral: "#F0606A",
  gold: "#FFB52E",
  sun: "#FFD24D",
} as const;

const { night, dusk, plum, coral, sun } = POSTER_COLORS;

const RINGS = [
  [480, "#3A2068"],
  [405, "#58287F"],
  [335, "#83308A"],
  [275, plum],
  [218, coral],
  [162, "#FFA500"],
  [106, sun],
] as const;

const STARS = [
  [277, 103, 22, sun],
  [316, 66, 10, "#FFFFFF"],
  [323, 135, 6, "#FFFFFF"],
  [227, 61, 6, "#FF77C5"],
  [31, 35, 5, sun],
] as const;

const star = (x: number, y: number, size: number) =>
  `M${x} ${y - size} Q${x} ${y} ${x + size} ${y} Q${x} ${y} ${x} ${y + size} ` +
  `Q${x} ${y} ${x - size} ${y} Q${x} ${y} ${x} ${y - size}`;

/** A row of fans from behind. Each letter is one: which arms are up (left, right, both or none). */
function Crowd(row: { arms: string; top: number; size: number; color: string }) {
  const gap = POSTER.width / (row.arms.length - 1);
  return [...row.arms].map((arms, index) => {
    const { size, color } = row;
    const x = index * gap + 4 * Math.sin(index * 2.3);
    const y = row.top + 5 * Math.sin(index * 4.1);
    const body = `M${x - 1.9 * size} ${POSTER.height} V${y + 2.6 * size} a${1.9 * size} ${1.6 * size} 0 0 1 ${3.8 * size} 0 V${POSTER.height} Z`;
    const sides = { l: [-1], r: [1], b: [-1, 1] }[arms] ?? [];
    const reach = (side: number) => ({
      x: x + side * size * (2.1 + 0.5 * Math.sin(index + side)),
      y: y - size * (2.8 + 0.5 * Math.cos(index * 3 + side)),
    });
    return [
      <Circle key="head" cx={x} cy={y} r={size} fill={color} />,
      <Path key="body" d={body} fill={color} />,
      sides.map((side) => [
        <Path
          key="arm"
          d={`M${x + side * 1.4 * size} ${y + 2.4 * size} Q${x + side * 2.5 * size} ${y + 0.4 * size} ${reach(side).x} ${reach(side).y}`}
          fill="none"
          stroke={color}
          strokeWidth={0.72 * size}
          strokeLinecap="round"
        />,
        <Circle key="hand" cx={reach(side).x} cy={reach(side).y} r={0.5 * size} fill={color} />,
      ]),
    ];
  });
}

/** A sunset over a crowd. */
export function PosterArt({ width, height }: { width: number; height: number }) {
  return (
    <Svg width={width} height={height} viewBox={`0 0 ${POSTER.width} ${POSTER.height}`}>
      <Rect {...POSTER} fill={night} />
      {RINGS.map(([radius, color]) => (
        <Circle key={radius} cx={POSTER.width / 2} cy={590} r={radius} fill={color} />
      ))}
      {STARS.map(([x, y, size, color]) => (
        <Path key={x} d={star(x, y, size)} fill={color} />
      ))}
      <Crowd arms="rb-lbr-bl-rb" top={570} size={7.5} color={plum} />
      <Crowd arms="rl-rb-b-l" top={588} size={10} color={dusk} />
      <Rect y={622} width={POSTER.width} height={18} fill={dusk} />
    </Svg>
  );
}
