import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing, tones, type Tone } from "@/constants/theme";
import { useAnnouncement } from "@/lib/device/useAnnouncement";
import { Icon, type IconName } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** Text, which may hold `Strong`. */
  children?: ReactNode;
  action?: { label: string; onPress: () => void };
  /** Read out as soon as it appears. */
  alert?: boolean;
}

export function Notice({ tone = "note", icon, title, children, action, alert }: Props) {
  const { text: color, ground } = tones[tone];
  useAnnouncement(alert && (title ?? (typeof children === "string" && children)));
  return (
    <View role={alert ? "alert" : undefined} style={[styles.notice, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} color={tone === "note" ? colors.purple : color} />}
      <View style={styles.words}>
        {title ? (
          <Text variant="label" style={{ color }}>
            {title}
          </Text>
        ) : null}
        {children ? <Text style={{ color }}>{children}</Text> : null}
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={16} color={color} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  words: { flex: 1 },
  action: {
    minHeight: sizes.touch,
    marginBottom: -spacing.md,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
  },
  actionLabel: { flexShrink: 1, textDecorationLine: "underline" },
});
