import { Platform, type TextStyle } from "react-native";

export const colors = {
  ink: "#0C0C1B",
  /** Fails contrast on the orange foot of the backdrop: use it on cards only. */
  muted: "#565869",
  mutedOnDark: "#C9C7D8",
  white: "#FFFFFF",
  purple: "#4E3975",
  orange: "#FFA500",
  blue: "#0073E6",
  link: "#005BB8",
  tint: "#E8F2FE",
  red: "#C62828",
  green: "#0B6B45",
  amber: "#7A4300",
  sectorOnOffer: "#FFC55C",
  inactive: "#E9E9EE",
  note: "#FFF3DC",
  strip: "#F4F3F7",
  scrim: "rgba(12, 12, 27, 0.56)",
  inputBorder: "#85879A",
  outline: "#D9D3E3",
  outlineOnDark: "#55556B",
  divider: "#E3E3E5",
} as const;
export type ColorName = keyof typeof colors;

export const backdrop = {
  colors: [colors.white, colors.note, "#FFE2AD", colors.orange],
  locations: [0, 0.38, 0.66, 1],
} as const;

/** Pairs of text and ground for chips and notices. */
export const tones = {
  warning: { text: colors.amber, ground: "#FFE9BF" },
  info: { text: colors.link, ground: colors.tint },
  purple: { text: colors.purple, ground: "#ECE5FA" },
  success: { text: colors.green, ground: "#DDF5E8" },
  danger: { text: "#B01E1E", ground: "#FDE7E7" },
  neutral: { text: colors.muted, ground: colors.inactive },
  teal: { text: "#0A5F69", ground: "#D9F3F5" },
  note: { text: colors.ink, ground: colors.note },
} as const;
export type Tone = keyof typeof tones;

export const radii = { control: 12, card: 16, float: 20, pill: 999 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const sizes = { touch: 44, control: 48, topBar: 50, drawer: 304, column: 560 } as const;

export const shadows = {
  card: { boxShadow: "0 2px 8px rgba(78, 57, 117, 0.12)" },
  float: { boxShadow: "0 8px 24px rgba(12, 12, 27, 0.18)" },
} as const;

/** What a control looks like while a finger is on it. */
export const pressedLook = { opacity: 0.7 } as const;

// A browser draws text at once, in its own typeface, while ours is on the way.
const family = (name: string) => (Platform.OS === "web" ? `${name}, system-ui, sans-serif` : name);

/** Each weight is a family of its own, so never set `fontWeight`. */
export const fonts = {
  regular: family("InterRegular"),
  semibold: family("InterSemiBold"),
  bold: family("InterBold"),
} as const;

export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 24, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 20, letterSpacing: -0.1 },
  large: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
