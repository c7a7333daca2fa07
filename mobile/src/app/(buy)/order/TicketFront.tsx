import { CoverArt } from "@/components/CoverArt";
import { Fact, FactRow } from "@/components/Fact";
import { IconLine } from "@/components/IconLine";
import { OrderSupport } from "@/components/OrderSupport";
import { OrderTimeline } from "@/components/OrderTimeline";
import { ShowChange } from "@/components/ShowChange";
import { StatusChip } from "@/components/StatusChip";
import { Text } from "@/components/Text";
import { spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { formatDayTime, formatFullDayTime, money } from "@/i18n/format";
import { ticketTexts } from "@/i18n/ticket";
import { useStory } from "@/lib/orders/useStory";
import type { Order } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { NextStep } from "./NextStep";
import { TicketShape } from "./TicketShape";

interface Props {
  order: Order;
  /** What this type of ticket needs at the gate. */
  gateNote: string | undefined;
}

export function TicketFront({ order, gateNote }: Props) {
  const t = ticketTexts();
  const { show } = order;
  const story = useStory(order, "buyer");
  const when = [
    show.dateLabel && `${show.dateLabel} ·`,
    formatFullDayTime(show.startsAt, show.timeZone),
    show.endsAt && t.until(formatDayTime(show.endsAt, show.timeZone)),
  ];
  const isHold = order.status === "reserved";
  const head = (
    <>
      <CoverArt eventId={order.eventId} imageUrl={show.imageUrl} style={styles.cover}>
        <StatusChip status={order.status} story={story} />
      </CoverArt>
      <View style={styles.details}>
        <View style={styles.names}>
          <Text variant="heading" heading={2} style={styles.title}>
            {show.eventName}
          </Text>
          <IconLine color="muted" icon="calendar">
            {when.filter(Boolean).join(" ")}
          </IconLine>
          <IconLine color="muted" icon="map-pin">{`${show.venueName}, ${show.city}`}</IconLine>
        </View>
        <ShowChange of={order} />
        <View style={styles.names}>
          <FactRow>
            <Fact label={t.sector}>{show.sectorName}</Fact>
            <Fact label={t.type}>{order.ticketType}</Fact>
            <Fact label={t.quantity}>{commonTexts().tickets(order.qty)}</Fact>
          </FactRow>
          {order.details ? <Text color="muted">{order.details}</Text> : null}
          {gateNote ? (
            <IconLine color="amber" icon="alert-triangle">
              {gateNote}
            </IconLine>
          ) : null}
        </View>
      </View>
    </>
  );

  return (
    <TicketShape head={head}>
      {/* With the time to pay running, the way to pay comes first. */}
      {isHold && <NextStep order={order} story={story} />}
      <OrderTimeline order={order} story={story} />
      {!isHold && <NextStep order={order} story={story} />}
      <OrderSupport
        orderId={order.id}
        smallPrint={t.total(money(order.totalCents), money(order.feeCents))}
      />
    </TicketShape>
  );
}

const styles = StyleSheet.create({
  cover: { height: 128, padding: spacing.md, alignItems: "flex-end" },
  details: { padding: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  names: { gap: spacing.xs },
  title: { marginBottom: spacing.xs },
});
