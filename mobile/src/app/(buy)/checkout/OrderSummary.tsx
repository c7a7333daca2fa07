import {
  FEE_PERCENT,
  priceOrder,
  type EventDate,
  type EventDetail,
  type Listing,
} from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Divider";
import { Fact } from "@/components/Fact";
import { IconLine } from "@/components/IconLine";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { VenueMap } from "@/components/VenueMap";
import { spacing } from "@/constants/theme";
import { checkoutTexts } from "@/i18n/checkout";
import { money } from "@/i18n/format";
import { useHasPassed } from "@/stores/clock";
import { EventHeading } from "../EventHeading";
import type { Terms } from "../OrderTotal";
import { dateName, showDayTime } from "../show-day";
import { typeNoteOf } from "../type-note";

interface Props {
  event: EventDetail;
  date: EventDate;
  listing: Listing;
  terms: Terms;
}

export function OrderSummary({ event, date, listing, terms: { qty, unitPriceCents } }: Props) {
  const t = checkoutTexts();
  const { venue } = event;
  const sector = venue.sectors.find(({ id }) => id === listing.sectorId);
  const hasStarted = useHasPassed(date.startsAt);
  const typeNote = typeNoteOf(event, listing.ticketType);
  const { subtotalCents, feeCents, totalCents } = priceOrder(qty, unitPriceCents);
  return (
    <Card style={styles.card}>
      <EventHeading
        event={event}
        detail={`${dateName(date, venue.timeZone, showDayTime)} · ${venue.name}`}
      />
      {hasStarted && (
        <Notice tone="warning" icon="clock">
          {t.alreadyStarted}
        </Notice>
      )}
      <Card outlined padding={spacing.md} style={styles.seat}>
        <View style={styles.map}>
          <VenueMap bare venue={venue} selectedSectorId={listing.sectorId} />
        </View>
        <View style={styles.facts}>
          <Fact label={t.sector}>{sector?.name}</Fact>
          <Fact label={t.ticketType}>{listing.ticketType}</Fact>
        </View>
      </Card>
      {listing.details ? <IconLine icon="map-pin">{listing.details}</IconLine> : null}
      {typeNote ? (
        <Notice tone="warning" icon="alert-triangle">
          {typeNote}
        </Notice>
      ) : null}
      <View style={styles.lines}>
        <Line label={`${qty} × ${money(unitPriceCents)}`} cents={subtotalCents} />
        <Line label={t.fee(FEE_PERCENT)} cents={feeCents} />
      </View>
      <Divider />
      <Line isTotal label={t.total} cents={totalCents} />
    </Card>
  );
}

function Line({ label, cents, isTotal }: { label: string; cents: number; isTotal?: boolean }) {
  return (
    <View accessible style={styles.line}>
      <Text variant={isTotal ? "subheading" : "large"} color={isTotal ? "ink" : "muted"}>
        {label}
      </Text>
      <Text variant={isTotal ? "heading" : "subheading"} style={styles.amount}>
        {money(cents)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  seat: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  map: { flexGrow: 1, flexBasis: 80, maxWidth: 150 },
  facts: { flexGrow: 1, maxWidth: "100%", minWidth: 96, gap: spacing.md },
  lines: { gap: spacing.sm, marginTop: spacing.xs },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.md },
  amount: { marginLeft: "auto" },
});
