import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, spacing } from "@/constants/theme";
import { money } from "@/i18n/format";
import { Text } from "../Text";

interface Props {
  caption: string;
  totalCents: number;
  /** The button. */
  children: ReactNode;
}

export function TotalBar({ caption, totalCents, children }: Props) {
  return (
    <View style={styles.bar}>
      <View accessible aria-live="polite" style={styles.total}>
        <Text variant="caption" color="muted">
          {caption}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={1.5}>
          {money(totalCents)}
        </Text>
      </View>
      <View style={styles.action}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.float,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.white,
    ...shadows.float,
  },
  total: { flexGrow: 1, maxWidth: "100%", paddingLeft: spacing.xs },
  action: { flexGrow: 1, minWidth: 120 },
});
