import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/constants/theme";
import { Text } from "../Text";

export function Divider({ label }: { label?: string }) {
  if (!label) return <View style={styles.line} />;
  return (
    <View style={styles.row}>
      <View style={[styles.line, styles.side]} />
      <Text color="muted" center style={styles.label}>
        {label}
      </Text>
      <View style={[styles.line, styles.side]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 1, backgroundColor: colors.divider },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  side: { flex: 1 },
  label: { flexShrink: 1 },
});
