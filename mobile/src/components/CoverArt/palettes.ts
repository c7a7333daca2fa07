/** The colours of cover art. They never carry text, so they stand apart from the theme. */
export interface Palette {
  /** Darkest first. */
  shades: readonly [string, string, string];
  /** From the sky's edge to the light's centre. */
  glow: readonly [string, string, string, string, string];
  /** Colours that stand out on the shades. */
  accents: readonly [string, string, string];
  paper: string;
}

export const PALETTES: readonly [Palette, ...Palette[]] = [
  {
    shades: ["#170F33", "#2B1B55", "#4E3975"],
    glow: ["#58287F", "#83308A", "#BC3C81", "#F0606A", "#FFB52E"],
    accents: ["#F0606A", "#FFD24D", "#BC3C81"],
    paper: "#FFE9DC",
  },
  {
    shades: ["#082F36", "#0C4F55", "#0F6F6C"],
    glow: ["#0F7F78", "#14A08A", "#6CC68B", "#C9DF7E", "#FFF0A8"],
    accents: ["#FF7A59", "#FFD24D", "#14A08A"],
    paper: "#F8EDD6",
  },
  {
    shades: ["#08123A", "#0D1B52", "#1D3590"],
    glow: ["#1F3FB5", "#2F6BFF", "#3FA7FF", "#6EE2FF", "#EAFBFF"],
    accents: ["#FF77C5", "#6EE2FF", "#2F6BFF"],
    paper: "#E6F4FF",
  },
  {
    shades: ["#2A0A1C", "#4D0F2B", "#7A1838"],
    glow: ["#9C1C3D", "#CF3341", "#F2622E", "#FF9A2E", "#FFDF70"],
    accents: ["#FF9A2E", "#FFDF70", "#E0434B"],
    paper: "#FFF1DA",
  },
  {
    shades: ["#14103A", "#241C66", "#4130A3"],
    glow: ["#4A34B8", "#7650E6", "#B56BF2", "#FF8FD0", "#FFE3C2"],
    accents: ["#FF8FD0", "#B8F55A", "#8A63FF"],
    paper: "#F4ECFF",
  },
];
