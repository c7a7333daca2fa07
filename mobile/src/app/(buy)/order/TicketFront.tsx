import { CoverArt } from "@/components/CoverArt";
import { Fact, FactRow } from "@/components/Fact";
import { Icon, type IconName } from "@/components/Icon";
import { OrderTimeline } from "@/components/OrderTimeline";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { colors, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { formatFullDayTime, money } from "@/i18n/format";
import { ticketTexts } from "@/i18n/ticket";
import type { Order } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { NextStep } from "./NextStep";
import { TicketShape } from "./TicketShape";

function IconLine({ icon, children }: { icon: IconName; children: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={colors.muted} />
      <Text color="muted" style={styles.lineText}>
        {children}
      </Text>
    </View>
  );
}

export function TicketFront({ order }: { order: Order }) {
  const t = ticketTexts();
  const { show } = order;
  const isHold = order.status === "reserved";
  const head = (
    <>
      <CoverArt eventId={order.eventId} imageUrl={show.imageUrl} style={styles.cover}>
        <StatusChip status={order.status} />
      </CoverArt>
      <View style={styles.details}>
        <View style={styles.names}>
          <Text variant="heading" heading={2} style={styles.title}>
            {show.eventName}
          </Text>
          <IconLine icon="calendar">{formatFullDayTime(show.startsAt, show.timeZone)}</IconLine>
          <IconLine icon="map-pin">{`${show.venueName}, ${show.city}`}</IconLine>
        </View>
        <FactRow>
          <Fact label={t.sector}>{show.sectorName}</Fact>
          <Fact label={t.type}>{order.ticketType}</Fact>
          <Fact label={t.quantity}>{commonTexts().tickets(order.qty)}</Fact>
        </FactRow>
      </View>
    </>
  );

  return (
    <TicketShape head={head}>
      {/* With the time to pay running, the way to pay comes first. */}
      {isHold && <NextStep order={order} />}
      <OrderTimeline order={order} party="buyer" />
      {!isHold && <NextStep order={order} />}
      <View style={styles.smallPrint}>
        <Text variant="caption" color="muted" center>
          {t.total(money(order.totalCents), money(order.feeCents))}
        </Text>
        <Text variant="caption" color="muted" center selectable>
          {t.reference(order.id)}
        </Text>
      </View>
    </TicketShape>
  );
}

const styles = StyleSheet.create({
  cover: { height: 152, padding: spacing.md, alignItems: "flex-end" },
  details: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  names: { gap: spacing.xs },
  title: { marginBottom: spacing.xs },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lineText: { flex: 1 },
  smallPrint: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.divider },
});
