// The look that the app and the back office share.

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
