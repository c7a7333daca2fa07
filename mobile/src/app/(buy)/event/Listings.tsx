import { useNavigation } from "@react-navigation/native";
import { eventPath, type EventDetail, type Listing } from "@repasse/domain";
import { StyleSheet } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { VenueMap } from "@/components/VenueMap";
import { spacing } from "@/constants/theme";
import { eventTexts } from "@/i18n/browsing";
import { formatTime } from "@/i18n/format";
import { serverUrl } from "@/lib/device/server-url";
import { useUserId } from "@/stores/session";
import { showToast } from "@/stores/toast";
import { EventHeading } from "../EventHeading";
import { showDayTime } from "../show-day";
import { DateChips, FilterChips } from "./Filters";
import { ListingRow } from "./ListingRow";
import { shareLink } from "./share-link";
import { useRowInView } from "./useRowInView";
import type { TicketChoice } from "./useTicketChoice";

interface Props {
  event: EventDetail;
  startsAt: string;
  choice: TicketChoice;
  linkedId?: string;
}

/** One list, with the map and the filters as its header, so that everything scrolls together. */
export function Listings({ event, startsAt, choice, linkedId }: Props) {
  const t = eventTexts();
  const navigation = useNavigation();
  const userId = useUserId();
  const { venue } = event;
  const { rows, filter, offers, selection, narrow } = choice;
  const list = useRowInView(rows, selection?.listing.id ?? linkedId);

  const share = (message: string, listingId?: string) =>
    shareLink(message, serverUrl + eventPath(event.id, listingId)).catch(() =>
      showToast(t.shareFailed),
    );

  const header = (
    <>
      <EventHeading
        isTitle
        event={event}
        detail={`${venue.name}, ${venue.city} · ${formatTime(startsAt, venue.timeZone)}`}
        aside={
          <IconButton
            icon="share-2"
            size={20}
            label={t.shareEvent}
            onPress={() => share(t.eventMessage(event.name))}
            style={styles.share}
          />
        }
      />
      <DateChips event={event} choice={choice} />
      <Card padding={spacing.sm}>
        <VenueMap
          venue={venue}
          offers={offers}
          selectedSectorId={filter.sectorId ?? selection?.listing.sectorId}
          onSectorPress={(id) => narrow({ sectorId: id === filter.sectorId ? undefined : id })}
        />
      </Card>
      <FilterChips event={event} choice={choice} />
    </>
  );

  function row({ item: listing }: { item: Listing }) {
    const sector = venue.sectors.find(({ id }) => id === listing.sectorId);
    const title = `${sector?.name ?? listing.sectorId} · ${listing.ticketType}`;
    const tickets = `${showDayTime(startsAt, venue.timeZone)}, ${title}`;
    return (
      <ListingRow
        listing={listing}
        title={title}
        qty={listing.id === selection?.listing.id ? selection.qty : 0}
        isOwn={listing.sellerId === userId}
        isLinked={listing.id === linkedId}
        onQuantity={(qty) => choice.choose(listing, qty)}
        onShare={() => share(t.listingMessage(event.name, tickets), listing.id)}
      />
    );
  }

  const empty =
    offers.length > 0 && (filter.sectorId || filter.ticketType) ? (
      <EmptyState
        icon="filter"
        title={t.noMatch}
        message={t.noMatchHint}
        action={{
          label: t.showAll,
          variant: "secondary",
          onPress: () => narrow({ sectorId: undefined, ticketType: undefined }),
        }}
      />
    ) : (
      <EmptyState
        icon="tag"
        title={t.noListings}
        message={t.noListingsHint}
        action={{
          label: t.sell,
          variant: "secondary",
          onPress: () => navigation.navigate("ListingEditor", { eventId: event.id }),
        }}
      />
    );

  return (
    <PagedList
      ref={list}
      read={choice.listings}
      data={rows}
      gap={spacing.sm}
      ListHeaderComponent={header}
      renderItem={row}
      empty={empty}
      onRefresh={choice.refresh}
    />
  );
}

const styles = StyleSheet.create({
  share: { marginLeft: -spacing.md, marginRight: -spacing.sm },
});
