import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { colors, fonts, typography, type ColorName } from "@/constants/theme";

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  center?: boolean;
  /** Its level in the screen's outline, for screen readers. */
  heading?: 1 | 2 | 3;
}

export const MAX_FONT_SCALE = 2;

export function Text({ variant = "body", color = "ink", center, heading, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(heading && { role: "heading", "aria-level": heading })}
      {...props}
      style={[
        typography[variant],
        { color: colors[color] },
        center && { textAlign: "center" },
        props.style,
      ]}
    />
  );
}

/** Bold words inside a Text. */
export function Strong({ color, ...props }: NativeTextProps & { color?: ColorName }) {
  return (
    <NativeText
      {...props}
      style={[{ fontFamily: fonts.bold }, color && { color: colors[color] }, props.style]}
    />
  );
}
