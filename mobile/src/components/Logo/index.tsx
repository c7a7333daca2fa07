import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, sizes, spacing } from "@/constants/theme";
import { Icon } from "../Icon";
import { Text } from "../Text";

export function Logo({ onDark }: { onDark?: boolean }) {
  // On a narrow phone, the top bar needs the room for its buttons.
  const hasRoom = useWindowDimensions().width >= sizes.narrowPhone;
  return (
    <View accessible role="img" aria-label="Repasse" style={styles.logo}>
      <View style={styles.mark}>
        <Icon name="repeat" size={16} color={colors.ink} />
      </View>
      {hasRoom && (
        <Text variant="heading" color={onDark ? "white" : "purple"} allowFontScaling={false}>
          repasse
        </Text>
      )}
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
