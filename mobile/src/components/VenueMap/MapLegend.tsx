import { StyleSheet, View } from "react-native";
import { colors, spacing } from "@/constants/theme";
import { venueMapTexts } from "@/i18n/venue-map";
import { Text } from "../Text";

/** Hidden from screen readers, to whom the map describes itself. */
export function MapLegend() {
  const t = venueMapTexts();
  const keys = [
    { label: t.onOffer, look: styles.onOffer },
    { label: t.none, look: styles.none },
    { label: t.yourSector, look: styles.own },
  ];
  return (
    <View aria-hidden style={styles.legend}>
      {keys.map(({ label, look }) => (
        <View key={label} style={styles.key}>
          <View style={[styles.swatch, look]} />
          <Text variant="caption" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.lg,
    rowGap: spacing.xs,
  },
  key: { flexDirection: "row", alignItems: "center", gap: 6 },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  onOffer: { backgroundColor: colors.sectorOnOffer },
  none: { backgroundColor: colors.inactive },
  own: { borderWidth: 2, borderColor: colors.purple },
});
