import { Card } from "@/components/Card";
import { CoverArt } from "@/components/CoverArt";
import { HoldActions } from "@/components/HoldActions";
import { ShowRow } from "@/components/ShowRow";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { spacing, tones, type Tone } from "@/constants/theme";
import { formatDayTime, money } from "@/i18n/format";
import { walletTexts } from "@/i18n/wallet";
import { needsPixKey, transferStage } from "@/lib/orders/transfer-stage";
import { useNavigation } from "@react-navigation/native";
import { reportDeadline, type Order } from "@repasse/domain";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

/** What the buyer should know without opening the order. */
function reminder(order: Order): { text: string; tone: Tone } | undefined {
  const t = walletTexts();
  const refund = transferStage(order.refundStatus, order.refundWaitsFor);
  if (needsPixKey(refund)) return { text: t.refundNeedsKey, tone: "danger" };
  if (refund && refund !== "paid") return { text: t.refundUnderWay, tone: "teal" };
  if (order.status === "delivered" && order.deliveredAt) {
    const deadline = formatDayTime(reportDeadline(order.deliveredAt), order.show.timeZone);
    return { text: t.confirmBy(deadline), tone: "purple" };
  }
}

export const OrderCard = memo(function OrderCard(props: { order: Order; featured: boolean }) {
  const { order, featured } = props;
  const navigation = useNavigation();
  const isHold = order.status === "reserved";
  const note = reminder(order);

  return (
    <Card padding={0}>
      <Touchable onPress={() => navigation.navigate("Order", { orderId: order.id })}>
        {featured && (
          <CoverArt eventId={order.eventId} imageUrl={order.show.imageUrl} style={styles.cover} />
        )}
        <View style={styles.body}>
          <ShowRow
            of={order}
            thumbnail={!featured}
            detail={`${order.qty} × ${order.show.sectorName} · ${isHold ? money(order.totalCents) : order.ticketType}`}
            tag={<StatusChip status={order.status} />}
          />
          {note && (
            <Text variant="tag" style={{ color: tones[note.tone].text }}>
              {note.text}
            </Text>
          )}
        </View>
      </Touchable>
      {isHold && (
        <View style={styles.hold}>
          <HoldActions order={order} />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  cover: { height: 104 },
  body: { padding: spacing.md, gap: spacing.sm },
  hold: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
