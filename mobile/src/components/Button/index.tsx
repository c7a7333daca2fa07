import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, sizes, spacing, type ColorName } from "@/constants/theme";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface Look {
  text: ColorName;
  ground?: string;
  border?: string;
}

const LOOKS = {
  primary: { text: "white", ground: colors.blue },
  secondary: { text: "purple", ground: colors.white, border: colors.inputBorder },
  brand: { text: "ink", ground: colors.orange },
  danger: { text: "white", ground: colors.red },
  tint: { text: "link", ground: colors.tint },
  link: { text: "link" },
} satisfies Record<string, Look>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  iconAfter?: IconName;
  busy?: boolean;
  disabled?: boolean;
  small?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, variant = "primary", icon, iconAfter, busy, disabled, small } = props;
  const enabled: Look = LOOKS[variant];
  const look: Look =
    disabled && !busy ? { text: "muted", ground: enabled.ground && colors.inactive } : enabled;
  const color = colors[look.text];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={props.onPress}
      style={[
        styles.button,
        small && styles.small,
        { backgroundColor: look.ground, borderColor: look.border ?? "transparent" },
        props.style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 20} color={color} />
      )}
      <Text variant={small ? "label" : "subheading"} color={look.text} center style={styles.label}>
        {label}
      </Text>
      {iconAfter && <Icon name={iconAfter} size={small ? 16 : 20} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
