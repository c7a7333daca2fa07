import { Spread } from "@/components/Spread";
import { Card } from "@/components/Card";
import { Tag } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { salesTexts } from "@/i18n/sales";
import { TRANSFER_LOOKS, transferStage } from "@/lib/orders/transfer-stage";
import { useNavigation } from "@react-navigation/native";
import type { Order } from "@repasse/domain";
import { StyleSheet } from "react-native";
import { SaleAmount, SaleHeading } from "../SaleSummary";

export function SaleCard({ sale }: { sale: Order }) {
  const t = salesTexts();
  const navigation = useNavigation();
  const payout = transferStage(sale.payoutStatus, sale.payoutWaitsFor);
  return (
    <Card
      padding={spacing.md}
      style={styles.card}
      onPress={() => navigation.navigate("Sale", { orderId: sale.id })}
    >
      <SaleHeading sale={sale} />
      {sale.deliveryEmail && <Text>{sale.deliveryEmail}</Text>}
      <Spread style={styles.foot}>
        <SaleAmount sale={sale} />
        {payout && <Tag label={t.payout[payout]} {...TRANSFER_LOOKS[payout]} />}
        {sale.status === "paid" && <Tag label={t.toSend} tone="warning" icon="send" />}
      </Spread>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  foot: { rowGap: spacing.sm },
});
