import { useNavigation } from "@react-navigation/native";
import type { Blocker } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { LinkRow } from "@/components/LinkRow";
import { StatusChip, Tag } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { deletionTexts } from "@/i18n/deletion";
import { formatDayTime, money } from "@/i18n/format";
import { SaleStatus } from "../../(sell)/SaleSummary";

const STATUSES = {
  order_paid: "paid",
  order_delivered: "delivered",
  order_disputed: "disputed",
} as const;

function payoutNext({ payoutWaitsFor, payoutRefused, clearsAt, timeZone }: Blocker) {
  const t = deletionTexts().payout;
  if (payoutWaitsFor === "key") return t.key;
  if (payoutWaitsFor !== null && payoutWaitsFor !== "show") return t.operator;
  if (clearsAt) return (payoutWaitsFor ? t.show : t.newKey)(formatDayTime(clearsAt, timeZone));
  if (payoutWaitsFor === "show") return t.operator;
  return payoutRefused ? t.refused : t.bank;
}

function describe(blocker: Blocker) {
  const t = deletionTexts();
  const { code, role, clearsAt } = blocker;
  const tickets = `${blocker.eventName} · ${blocker.qty} × ${blocker.sectorName}`;
  const amount = money(blocker.amountCents);
  if (code === "payout_pending") {
    return {
      title: t.payout.title(amount),
      chip: <Tag label={t.pending} tone="warning" icon="clock" />,
      subject: `${t.sale} · ${tickets}`,
      clears: payoutNext(blocker),
    };
  }
  const texts = t[role][code];
  const deadline = clearsAt && "by" in texts && texts.by(formatDayTime(clearsAt, blocker.timeZone));
  const wayOut =
    blocker.cancelFrom && t.cancelFrom(formatDayTime(blocker.cancelFrom, blocker.timeZone));
  const Chip = role === "seller" ? SaleStatus : StatusChip;
  return {
    title: texts.title,
    chip: <Chip status={STATUSES[code]} />,
    subject: `${tickets} · ${amount}`,
    clears: [texts.how, wayOut, deadline].filter(Boolean).join(" "),
  };
}

export function BlockerCard({ blocker }: { blocker: Blocker }) {
  const t = deletionTexts();
  const navigation = useNavigation();
  const { title, chip, subject, clears } = describe(blocker);
  const { code, role, orderId, payoutWaitsFor } = blocker;
  const link = (label: string, onPress: () => void) => (
    <>
      <Divider />
      <LinkRow label={label} accessibilityHint={subject} onPress={onPress} style={styles.link} />
    </>
  );

  return (
    <Card outlined padding={0}>
      <View style={styles.words}>
        <View style={styles.head}>
          <Text variant="subheading" heading={3} style={styles.title}>
            {title}
          </Text>
          {chip}
        </View>
        <Text color="muted">{subject}</Text>
        <Text style={styles.clears}>{clears}</Text>
      </View>
      {code === "payout_pending" &&
        (payoutWaitsFor === "key" || payoutWaitsFor === null) &&
        link(payoutWaitsFor === "key" ? t.addPixKey : t.checkPixKey, () =>
          navigation.navigate("PayoutSettings"),
        )}
      {link(t.viewOrder, () =>
        navigation.navigate(role === "buyer" ? "Order" : "Sale", { orderId }),
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: spacing.xs, padding: spacing.md },
  head: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  title: { flexShrink: 1 },
  clears: { marginTop: spacing.xs },
  link: { paddingHorizontal: spacing.md },
});
