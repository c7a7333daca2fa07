import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** A value under its small label, read out as one. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View accessible style={styles.fact}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="subheading">{children}</Text>
    </View>
  );
}

export function FactRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg, rowGap: spacing.sm },
  fact: { flexGrow: 1, maxWidth: "100%", gap: 2 },
});
