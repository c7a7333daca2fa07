import type { SectorLabel } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Strong, Text } from "../Text";

/** With more small sectors than this, the key names only those that have tickets. */
const LONGEST_FULL_KEY = 12;

/** What did not fit inside the sectors. To screen readers, the map describes itself. */
export function SectorKey(props: { labels: SectorLabel[]; prices: Map<string, string> }) {
  const { labels, prices } = props;
  const cut = labels.filter(({ isCut }) => isCut);
  const listed = cut.filter(
    ({ sector }) => cut.length <= LONGEST_FULL_KEY || prices.has(sector.id),
  );
  if (listed.length === 0) return null;
  return (
    <View aria-hidden style={styles.key}>
      {listed.map(({ sector: { id, name }, number }) => (
        <Text key={id} variant="caption" color="muted" style={styles.entry}>
          {number && <Strong color="ink">{number} </Strong>}
          {[name, prices.get(id)].filter(Boolean).join(" · ")}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    columnGap: spacing.md,
    paddingTop: spacing.sm,
  },
  entry: { flexShrink: 1 },
});
