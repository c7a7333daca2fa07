import type { Listing } from "@repasse/domain";
import { PagedList } from "@/components/PagedList";
import { spacing } from "@/constants/theme";
import { useUserId } from "@/stores/session";
import { promisedSending } from "../delivery-promise";
import { typeNoteOf } from "../type-note";
import { Header } from "./Header";
import { ListingRow } from "./ListingRow";
import { ClosedDate, NoMatch, NothingOnOffer, NothingSuitable } from "./NoListings";
import { shareListing } from "./sharing";
import { useRowInView } from "./useRowInView";
import type { EventPart } from "./useTicketChoice";

interface Props extends EventPart {
  linkedId?: string;
  onHeadingHidden: (isHidden: boolean) => void;
}

/** Scrolled further than this, the show's name is cut. */
const HEADING_TOP = spacing.md;

/** One list, with the map and the filters as its header, so that everything scrolls together. */
export function Listings({ linkedId, onHeadingHidden, ...part }: Props) {
  const userId = useUserId();
  const { event, date, choice } = part;
  const { venue } = event;
  const { rows, filter, selection, listings, isDateOpen } = choice;
  const list = useRowInView(rows, selection?.listing.id, filter.sectorId);

  function row({ item: listing }: { item: Listing }) {
    const sector = venue.sectors.find(({ id }) => id === listing.sectorId);
    const title = `${sector?.name ?? listing.sectorId} · ${listing.ticketType}`;
    return (
      <ListingRow
        listing={listing}
        title={title}
        sending={promisedSending(listing.delivery, date, venue.timeZone)}
        typeNote={typeNoteOf(event, listing.ticketType)}
        qty={listing.id === selection?.listing.id ? selection.qty : 0}
        isOwn={listing.sellerId === userId}
        isLinked={listing.id === linkedId}
        onSelect={() => choice.choose(listing, filter.minQty ?? 1)}
        onQuantity={(qty) => choice.choose(listing, qty)}
        onShare={() => shareListing(event, date, listing, title)}
      />
    );
  }

  const isNarrowed = Boolean(filter.sectorId ?? filter.ticketType ?? filter.minQty);
  const isCounted = event.offers.some(({ dateId }) => dateId === date.id);
  const hasOffers =
    isDateOpen && (rows.length > 0 || (isCounted && (isNarrowed || !listings.data)));
  const empty = hasOffers ? <NoMatch {...part} /> : <NothingOnOffer {...part} />;

  return (
    <PagedList
      ref={list}
      read={listings}
      data={rows}
      gap={spacing.sm}
      ListHeaderComponent={<Header {...part} hasOffers={hasOffers} />}
      renderItem={row}
      empty={listings.hasMore ? null : empty}
      end={<NothingSuitable {...part} />}
      {...(!isDateOpen && { ListEmptyComponent: <ClosedDate {...part} /> })}
      onScroll={({ nativeEvent }) => onHeadingHidden(nativeEvent.contentOffset.y > HEADING_TOP)}
      onRefresh={choice.refresh}
    />
  );
}
