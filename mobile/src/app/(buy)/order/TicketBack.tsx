import { Loaded } from "@/components/Loaded";
import { Text } from "@/components/Text";
import { VenueMap } from "@/components/VenueMap";
import { MapLegend } from "@/components/VenueMap/MapLegend";
import { colors, spacing } from "@/constants/theme";
import { formatDay } from "@/i18n/format";
import { ticketTexts } from "@/i18n/ticket";
import type { Read } from "@/lib/reads/useRead";
import { useSalesAreOpen } from "@/lib/reads/useSalesAreOpen";
import { useNavigation } from "@react-navigation/native";
import type { EventDetail, Order } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { OfferRow } from "./OfferRow";
import { TicketShape } from "./TicketShape";

/** The venue's map, with the sectors that have tickets on offer for the same date. */
export function TicketBack({ order, event }: { order: Order; event: Read<EventDetail> }) {
  const t = ticketTexts();
  const navigation = useNavigation();
  const { show, eventId, dateId } = order;
  const isOnSale = useSalesAreOpen(show);
  const offers = (event.data?.offers ?? [])
    .filter((offer) => isOnSale && offer.dateId === dateId)
    .sort((a, b) => a.lowestPriceCents - b.lowestPriceCents);
  const openSector = (sectorId: string) =>
    navigation.navigate("Event", { eventId, dateId, sectorId });

  const head = (
    <>
      <View style={styles.band}>
        <Text variant="heading" heading={2} color="white">
          {show.venueName}
        </Text>
        <Text color="white">{`${show.eventName} · ${formatDay(show.startsAt, show.timeZone)}`}</Text>
      </View>
      <View style={styles.map}>
        <Loaded read={event}>
          {({ venue }) => (
            <>
              <VenueMap venue={venue} offers={offers} ownSectorId={order.sectorId} />
              <MapLegend />
            </>
          )}
        </Loaded>
      </View>
    </>
  );

  return (
    <TicketShape head={head}>
      {offers.length > 0 ? (
        <View>
          <Text variant="subheading" heading={3} style={styles.invitation}>
            {t.onOffer}
          </Text>
          {offers.map((offer, index) => (
            <OfferRow
              key={offer.sectorId}
              offer={offer}
              name={event.data?.venue.sectors.find(({ id }) => id === offer.sectorId)?.name}
              divided={index > 0}
              onPress={() => openSector(offer.sectorId)}
            />
          ))}
        </View>
      ) : (
        event.data && (
          <Text color="muted" center>
            {isOnSale ? t.nothingOnOffer : t.salesClosed}
          </Text>
        )
      )}
    </TicketShape>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.purple,
  },
  map: { padding: spacing.md, paddingBottom: 0, gap: spacing.sm },
  invitation: { marginTop: spacing.xs, marginBottom: spacing.sm },
});
