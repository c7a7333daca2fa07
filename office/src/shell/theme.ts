import { colorsTuple, createTheme, type CSSVariablesResolver } from "@mantine/core";
import { colors, radii, tones } from "@repasse/domain";
import { words } from "@/lib/words";

const FONT = "Inter, system-ui, sans-serif";

export const theme = createTheme({
  black: colors.ink,
  colors: { blue: colorsTuple(colors.blue), red: colorsTuple(colors.red) },
  fontFamily: FONT,
  fontSizes: { xs: "0.75rem", sm: "0.875rem", md: "0.875rem" },
  fontWeights: { medium: "600" },
  headings: {
    fontFamily: FONT,
    sizes: { h1: { fontSize: "1.5rem" }, h2: { fontSize: "1rem" }, h3: { fontSize: "0.875rem" } },
  },
  radius: { md: `${radii.control}px`, lg: `${radii.card}px` },
  defaultRadius: "md",
  respectReducedMotion: true,
  components: {
    Modal: {
      defaultProps: { centered: true, closeButtonProps: { "aria-label": words.close } },
      styles: { title: { fontWeight: 700, fontSize: "1rem" } },
    },
    // A `header` there would be read out as a second banner of the page.
    ModalHeader: { defaultProps: { component: "div" } },
    Checkbox: { defaultProps: { radius: "sm" } },
    Textarea: { defaultProps: { autosize: true, minRows: 2 } },
  },
});

const tokens = Object.entries(colors).map(([name, value]) => [`--${name}`, value]);

/** The app's tokens as CSS variables, and in place of Mantine's paler greys. */
export const tokenVariables: CSSVariablesResolver = () => ({
  variables: Object.fromEntries(tokens),
  dark: {},
  light: {
    "--mantine-color-dimmed": colors.muted,
    "--mantine-color-placeholder": colors.muted,
    "--mantine-color-error": colors.red,
    "--mantine-color-anchor": colors.link,
    "--mantine-color-default-border": colors.inputBorder,
    "--mantine-color-gray-3": colors.divider,
    "--mantine-color-gray-4": colors.inputBorder,
    "--mantine-color-blue-filled-hover": colors.link,
    "--mantine-color-blue-light": colors.tint,
    "--mantine-color-blue-light-hover": colors.tint,
    "--mantine-color-blue-light-color": colors.link,
    "--mantine-color-red-light": tones.danger.ground,
    "--mantine-color-red-light-hover": tones.danger.ground,
    "--mantine-color-red-light-color": tones.danger.text,
  },
});
