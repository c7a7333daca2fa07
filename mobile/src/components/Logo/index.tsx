import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/constants/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

export function Logo({ onDark }: { onDark?: boolean }) {
  return (
    <View accessible role="img" aria-label="Repasse" style={styles.logo}>
      <View style={styles.mark}>
        <Icon name="repeat" size={16} color={colors.ink} />
      </View>
      <Text variant="heading" color={onDark ? "white" : "purple"} allowFontScaling={false}>
        repasse
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  mark: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 14,
    borderBottomLeftRadius: 4,
    backgroundColor: colors.orange,
  },
});
