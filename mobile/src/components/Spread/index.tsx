import { spacing } from "@/constants/theme";
import { StyleSheet, View, type ViewProps } from "react-native";

/** Two things at the ends of a line, or one under the other when they don't fit. */
export function Spread({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.spread, style]} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
});
