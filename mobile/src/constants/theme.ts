import { Platform, type TextStyle } from "react-native";

export { backdrop, colors, radii, spacing, tones } from "@repasse/domain/core";
export type { ColorName, Tone } from "@repasse/domain";

export const sizes = {
  touch: 44,
  control: 48,
  topBar: 50,
  drawer: 304,
  narrowPhone: 350,
  column: 560,
} as const;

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
