import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { VenueMap } from "@/components/VenueMap";
import { spacing } from "@/constants/theme";
import { eventTexts } from "@/i18n/browsing";
import { commonTexts } from "@/i18n/common";
import { formatTime } from "@/i18n/format";
import { EventHeading } from "../EventHeading";
import { OwnHold } from "../OwnHold";
import { dateName, showDay } from "../show-day";
import { DateChips, FilterChips } from "./Filters";
import { MapStrip } from "./MapStrip";
import { shareShow } from "./sharing";
import type { EventPart } from "./useTicketChoice";

/** All that stands above the listings. With nothing on offer, there is no map or filter. */
export function Header({ hasOffers, ...part }: EventPart & { hasOffers: boolean }) {
  const t = eventTexts();
  const navigation = useNavigation();
  const { event, date, choice } = part;
  const { venue } = event;
  const { filter, offers, selection, narrow } = choice;

  const [unfoldedAt, setUnfoldedAt] = useState<string>();
  if (unfoldedAt && unfoldedAt !== filter.sectorId) setUnfoldedAt(undefined);
  const isMapFolded = filter.sectorId !== undefined && filter.sectorId !== unfoldedAt;

  return (
    <>
      <EventHeading
        isTitle
        event={event}
        detail={`${venue.name}, ${venue.city} · ${formatTime(date.startsAt, venue.timeZone)}`}
        aside={
          <IconButton
            icon="share-2"
            size={20}
            label={t.shareEvent}
            onPress={() => shareShow(event, date, filter)}
            style={styles.share}
          />
        }
      />
      <DateChips {...part} />
      {choice.isDateGuessed && !choice.awaitsLink && (
        <Notice alert tone="warning" icon="calendar">
          {t.checkDate(dateName(date, venue.timeZone))}
        </Notice>
      )}
      {choice.linkError && (
        <Notice
          alert
          tone="warning"
          icon="alert-circle"
          action={{ label: commonTexts().retry, onPress: choice.refresh }}
        >
          {t.linkFailed}
        </Notice>
      )}
      {choice.holds.map((hold) => (
        <OwnHold
          key={hold.id}
          hold={hold}
          onResume={() => navigation.navigate("Payment", { orderId: hold.id })}
        />
      ))}
      {hasOffers && (
        <>
          {isMapFolded ? (
            <MapStrip {...part} onUnfold={() => setUnfoldedAt(filter.sectorId)} />
          ) : (
            <Card padding={spacing.sm}>
              <VenueMap
                venue={venue}
                offers={offers}
                selectedSectorId={filter.sectorId ?? selection?.listing.sectorId}
                onSectorPress={(id) =>
                  narrow({ sectorId: id === filter.sectorId ? undefined : id })
                }
              />
            </Card>
          )}
          <FilterChips {...part} isMapFolded={isMapFolded} />
        </>
      )}
    </>
  );
}

/** The show and its date on one line, for when the heading has scrolled away. */
export function PinnedHeading({ event, date }: Omit<EventPart, "choice">) {
  return (
    <View aria-hidden style={styles.pinned}>
      <Text variant="label" numberOfLines={1} style={styles.name}>
        {event.name}
      </Text>
      <Text variant="label" color="purple" numberOfLines={1} style={styles.day}>
        {date.label ?? showDay(date.startsAt, event.venue.timeZone)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  share: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  // As tall as the steps that it replaces, so that the list doesn't jump.
  pinned: { minHeight: 28, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
  day: { maxWidth: "60%" },
});
