import { useNavigation } from "@react-navigation/native";
import { hasPassed, SECOND, type User } from "@repasse/domain/core";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Icon, type IconName } from "@/components/Icon";
import { IconBadge } from "@/components/IconBadge";
import { Strong, Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, spacing, type Tone } from "@/constants/theme";
import { formatDayTime, formatFullDay, formatTime } from "@/i18n/format";
import { noticeTexts } from "@/i18n/notices";
import { openSection } from "@/lib/navigation/screens";
import { useMe } from "@/lib/reads/useMe";
import { useNow } from "@/stores/clock";

const MAX_ROWS = 2;

interface Need {
  icon: IconName;
  tone: Tone;
  title: ReactNode;
  details: (string | false)[];
  onPress: () => void;
}

/** What waits for this user, the most pressing first. */
function useNeeds(user: User): Need[] {
  const t = noticeTexts();
  const navigation = useNavigation();
  const now = useNow(10 * SECOND);
  const deadline = (moment: string, timeZone: string) =>
    formatFullDay(moment, timeZone) === formatFullDay(now, timeZone)
      ? t.todayAt(formatTime(moment, timeZone))
      : formatDayTime(moment, timeZone);
  const { nextToSend: sale, nextToConfirm: order, salesToSend, ordersToConfirm } = user;
  const needs: Need[] = [];

  if (sale) {
    const isLate = hasPassed(sale.deliverBy, now);
    const byWhen = <Strong color="amber">{deadline(sale.deliverBy, sale.timeZone)}</Strong>;
    needs.push({
      icon: "send",
      tone: isLate ? "danger" : "warning",
      title: isLate ? (
        t.sendNow(sale.qty)
      ) : (
        <>
          {t.sendBy(sale.qty)} {byWhen}
        </>
      ),
      details: [sale.eventName, salesToSend > 1 && t.moreSales(salesToSend - 1)],
      onPress: () =>
        salesToSend > 1
          ? openSection("Sales")
          : navigation.navigate("Sale", { orderId: sale.orderId }),
    });
  }
  if (order && !hasPassed(order.reportBy, now)) {
    needs.push({
      icon: "mail",
      tone: "purple",
      title: t.didItArrive,
      details: [
        t.confirmBy(deadline(order.reportBy, order.timeZone)),
        order.eventName,
        ordersToConfirm > 1 && t.moreOrders(ordersToConfirm - 1),
      ],
      onPress: () => navigation.navigate("Order", { orderId: order.orderId }),
    });
  }
  if (user.hasFailedTransfer) {
    const onPress = () => navigation.navigate("PayoutSettings");
    needs.push({ icon: "key", tone: "danger", title: t.fixKey, details: [t.fixKeyHint], onPress });
  }
  return needs.slice(0, MAX_ROWS);
}

function NeedsCard({ user }: { user: User }) {
  const needs = useNeeds(user);
  if (needs.length === 0) return null;
  return (
    <Card padding={0}>
      {needs.map(({ icon, tone, title, details, onPress }, index) => (
        <Fragment key={icon}>
          {index > 0 && <Divider />}
          <Touchable style={styles.row} onPress={onPress}>
            <IconBadge icon={icon} tone={tone} size={36} />
            <View style={styles.words}>
              <Text variant="label">{title}</Text>
              <Text variant="caption" color="muted" numberOfLines={2}>
                {details.filter(Boolean).join(" · ")}
              </Text>
            </View>
            <Icon name="chevron-right" color={colors.link} />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

/** Signed out, or with nothing waiting, it draws nothing. */
export function NeedsYou() {
  const user = useMe().data;
  return user ? <NeedsCard user={user} /> : null;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, padding: spacing.md },
  words: { flex: 1 },
});
