import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { ShowChange } from "@/components/ShowChange";
import { Spread } from "@/components/Spread";
import { Tag } from "@/components/StatusChip";
import { Strong, Text } from "@/components/Text";
import { colors, spacing } from "@/constants/theme";
import { formatDay, money } from "@/i18n/format";
import { salesTexts } from "@/i18n/sales";
import { transferTexts } from "@/i18n/ticket-money";
import { TRANSFER_LOOKS } from "@/lib/orders/transfer-look";
import { useStory } from "@/lib/orders/useStory";
import { useNavigation } from "@react-navigation/native";
import type { Order, OrderStory, StagedTransfer } from "@repasse/domain";
import { memo, type ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import { saleAmount, SaleHeading, SaleStatus } from "../SaleSummary";
import { SendBy } from "../SendBy";

type TagProps = ComponentProps<typeof Tag>;

function payoutTag({ stage, dueAt, debtCents }: StagedTransfer, timeZone: string): TagProps {
  const t = salesTexts();
  if (debtCents > 0) return { ...TRANSFER_LOOKS.failed, label: t.owed(money(debtCents)) };
  const label =
    stage === "show" && dueAt
      ? t.payoutDue(formatDay(dueAt, timeZone))
      : transferTexts().payout[stage];
  return { ...TRANSFER_LOOKS[stage], label };
}

function tagsOf({ happened, actions, transfers }: OrderStory, timeZone: string): TagProps[] {
  const t = salesTexts();
  const tags = transfers.map((payout) => payoutTag(payout, timeZone));
  if (happened === "payment_returned") tags.push({ label: t.wait, tone: "danger", icon: "pause" });
  if (actions.includes("reply")) tags.push({ label: t.toReply, tone: "danger", icon: "edit-2" });
  return tags;
}

export const SaleCard = memo(function SaleCard({ sale }: { sale: Order }) {
  const navigation = useNavigation();
  const story = useStory(sale, "seller");
  const tags = tagsOf(story, sale.show.timeZone);
  const amount = saleAmount(sale, story);
  return (
    <Card
      padding={spacing.md}
      style={styles.card}
      onPress={() => navigation.navigate("Sale", { orderId: sale.id })}
    >
      <View style={styles.head}>
        <View style={styles.heading}>
          <SaleHeading sale={sale} />
        </View>
        <Icon name="chevron-right" color={colors.link} />
      </View>
      <ShowChange of={sale} />
      {sale.deliveryEmail ? <Text>{sale.deliveryEmail}</Text> : null}
      <Spread style={styles.foot}>
        <Text color="muted" style={styles.amount}>
          {amount.label}{" "}
          <Strong color={amount.isPayout ? "purple" : "muted"}>{money(amount.cents)}</Strong>
        </Text>
        <SaleStatus status={sale.status} story={story} />
      </Spread>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Tag key={tag.label} {...tag} />
          ))}
        </View>
      )}
      <SendBy sale={sale} story={story} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  head: { flexDirection: "row", alignItems: "center" },
  heading: { flex: 1 },
  foot: { rowGap: spacing.sm },
  amount: { maxWidth: "100%" },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
