import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { spacing, type ColorName } from "@/constants/theme";
import { money } from "@/i18n/format";
import { salesTexts } from "@/i18n/sales";
import { SALE_STAGES, type SaleStage, type SalesTotals } from "@repasse/domain";
import { StyleSheet, View } from "react-native";

const COLORS: Record<SaleStage, ColorName> = {
  to_send: "amber",
  on_the_way: "purple",
  paid_out: "green",
};

export function Totals({ totals }: { totals: SalesTotals }) {
  const t = salesTexts();
  return (
    <Card padding={spacing.md} style={styles.row} testID="sales-totals">
      {SALE_STAGES.map((stage) => (
        <View key={stage} accessible style={styles.total}>
          <Text variant="caption" color="muted">
            {t.stages[stage]}
          </Text>
          <Text variant="subheading" color={COLORS[stage]}>
            {money(totals[stage].cents)}
          </Text>
          <Text variant="caption" color="muted">
            {t.sales(totals[stage].sales)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  total: { flexGrow: 1, maxWidth: "100%", gap: 2 },
});
