import { Card } from "@/components/Card";
import { CoverArt } from "@/components/CoverArt";
import { HoldActions } from "@/components/HoldActions";
import { ShowChange } from "@/components/ShowChange";
import { ShowRow } from "@/components/ShowRow";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { spacing, tones } from "@/constants/theme";
import { money } from "@/i18n/format";
import { useStory } from "@/lib/orders/useStory";
import { useNavigation } from "@react-navigation/native";
import type { Order } from "@repasse/domain";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { reminders } from "./reminders";

export const OrderCard = memo(function OrderCard(props: { order: Order; featured: boolean }) {
  const { order, featured } = props;
  const navigation = useNavigation();
  const story = useStory(order, "buyer");
  const isHold = story.actions.includes("pay");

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
            tag={<StatusChip status={order.status} story={story} />}
          />
          <ShowChange of={order} />
          {reminders(story, order.show.timeZone).map(({ text, tone }, index) => (
            <Text key={index} variant="tag" style={{ color: tones[tone].text }}>
              {text}
            </Text>
          ))}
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
