import { useNavigation } from "@react-navigation/native";
import { hasPassed } from "@repasse/domain/core";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { EmptyState } from "@/components/States";
import { Strong, Text } from "@/components/Text";
import { VenueMap } from "@/components/VenueMap";
import { spacing } from "@/constants/theme";
import { eventTexts } from "@/i18n/browsing";
import { formatTime } from "@/i18n/format";
import { now } from "@/stores/clock";
import { AlertForm } from "../../lazy-page";
import type { EventPart } from "./useTicketChoice";

/** The date's tickets that other fans have reserved, and may yet give back. */
function HeldByOthers({ event, date, choice }: EventPart) {
  const t = eventTexts();
  const held = event.held.find(({ dateId }) => dateId === date.id);
  const own = choice.holds.filter(({ dateId }) => dateId === date.id);
  const tickets = own.reduce((count, { qty }) => count - qty, held?.tickets ?? 0);
  if (!held || tickets <= 0) return null;
  // The time is of the first hold to end, which says nothing of the others if it is the user's.
  const isTimeKnown =
    !hasPassed(held.firstBackAt, now()) &&
    own.every(({ reservedUntil }) => reservedUntil !== held.firstBackAt);
  return (
    <Notice tone="warning" icon="clock">
      <Strong>{t.heldByOthers(tickets)}</Strong>{" "}
      {isTimeKnown
        ? t.comeBackFrom(formatTime(held.firstBackAt, event.venue.timeZone))
        : t.comeBack}
    </Notice>
  );
}

export function ClosedDate({ date }: EventPart) {
  const t = eventTexts();
  const isCancelled = date.status === "cancelled";
  return (
    <EmptyState
      icon="calendar"
      tone="warning"
      title={isCancelled ? t.dateCancelled : t.dateOver}
      message={isCancelled ? `${t.otherDates} ${t.cancelledHint}` : t.otherDates}
    />
  );
}

export function NothingOnOffer(part: EventPart) {
  const t = eventTexts();
  const navigation = useNavigation();
  const { event, date, choice } = part;
  const holdsTheLast = choice.holds.some(({ dateId }) => dateId === date.id);
  return (
    <View style={styles.stack}>
      <Card style={styles.stack}>
        <Text variant="heading" heading={2}>
          {holdsTheLast ? t.holdingLast : t.noListings}
        </Text>
        <HeldByOthers {...part} />
        <View style={styles.map}>
          <VenueMap bare venue={event.venue} />
        </View>
      </Card>
      <AlertForm key={date.id} event={event} dateId={date.id} />
      <Button
        variant="secondary"
        icon="tag"
        label={t.sell}
        onPress={() => navigation.navigate("ListingEditor", { eventId: event.id, dateId: date.id })}
      />
    </View>
  );
}

export function NoMatch(part: EventPart) {
  const t = eventTexts();
  const showAll = () =>
    part.choice.narrow({ sectorId: undefined, ticketType: undefined, minQty: undefined });
  return (
    <View style={styles.stack}>
      <EmptyState
        icon="filter"
        title={t.noMatch}
        message={t.noMatchHint}
        action={{ label: t.showAll, variant: "secondary", onPress: showAll }}
      />
      <NothingSuitable {...part} />
    </View>
  );
}

/** Under the last listing: what may still come, and a way to be told of it. */
export function NothingSuitable(part: EventPart) {
  const [isAsking, setAsking] = useState(false);
  const { event, date } = part;
  return (
    <View style={styles.stack}>
      <HeldByOthers {...part} />
      {isAsking ? (
        <AlertForm key={date.id} event={event} dateId={date.id} />
      ) : (
        <Button
          small
          variant="secondary"
          icon="bell"
          label={eventTexts().getAlert}
          onPress={() => setAsking(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  map: { width: "100%", maxWidth: 220, alignSelf: "center" },
});
