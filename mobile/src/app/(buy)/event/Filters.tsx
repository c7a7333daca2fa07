import type { Offer, Sector } from "@repasse/domain";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Chip, ChipRow } from "@/components/Chip";
import { Text } from "@/components/Text";
import { sizes } from "@/constants/theme";
import { eventTexts, homeTexts } from "@/i18n/browsing";
import { commonTexts } from "@/i18n/common";
import { money } from "@/i18n/format";
import { dateName, showDayTime } from "../show-day";
import { typeNoteOf } from "../type-note";
import { ChoiceChip } from "./ChoiceChip";
import { MIN_QUANTITIES } from "./useShowFilter";
import type { EventPart } from "./useTicketChoice";

export function DateChips({ event: { venue }, choice: { dates, filter, narrow } }: EventPart) {
  const t = eventTexts();
  const names = new Set(dates.map((date) => dateName(date, venue.timeZone)));
  const writeStart = names.size < dates.length ? showDayTime : undefined;
  return (
    <ChipRow label={t.date}>
      {dates.map((date) => {
        const name = dateName(date, venue.timeZone, writeStart);
        return (
          <Chip
            key={date.id}
            label={date.status === "cancelled" ? `${name} · ${t.cancelledTag}` : name}
            selected={date.id === filter.dateId}
            onPress={() => narrow({ dateId: date.id })}
          />
        );
      })}
    </ChipRow>
  );
}

/** The map as a list, cheapest first: for screen readers, and for sectors too small to tap. */
function sectorOptions(sectors: Sector[], offers: Offer[]) {
  return sectors
    .map(({ id, name }) => {
      const offer = offers.find(({ sectorId }) => sectorId === id);
      const detail = offer
        ? `${commonTexts().tickets(offer.available)} · ${homeTexts().from} ${money(offer.lowestPriceCents)}`
        : eventTexts().sectorEmpty;
      return { value: id, name, detail, cents: offer?.lowestPriceCents ?? Number.MAX_SAFE_INTEGER };
    })
    .sort((a, b) => a.cents - b.cents);
}

export function FilterChips({ event, choice, isMapFolded }: EventPart & { isMapFolded: boolean }) {
  const t = eventTexts();
  const { filter, offers, narrow, listings, rows } = choice;
  const hasRoom = useWindowDimensions().width >= sizes.narrowPhone && isMapFolded;
  const { sectors } = event.venue;
  const sectorName = sectors.find(({ id }) => id === filter.sectorId)?.name;
  return (
    <ChipRow wrap label={t.filters}>
      {!isMapFolded && (
        <ChoiceChip
          label={sectorName ?? t.sectors}
          accessibilityLabel={t.sectorFilter(sectorName ?? t.allSectors)}
          title={t.chooseSector}
          options={[{ name: t.allSectors }, ...sectorOptions(sectors, offers)]}
          value={filter.sectorId}
          onChoose={(sectorId) => narrow({ sectorId })}
        />
      )}
      <ChoiceChip
        label={filter.minQty ? commonTexts().tickets(filter.minQty) : t.quantity}
        title={t.howMany}
        options={[
          { name: t.anyQuantity },
          ...MIN_QUANTITIES.map((value) => ({ value, name: commonTexts().tickets(value) })),
        ]}
        value={filter.minQty}
        onChoose={(minQty) => narrow({ minQty })}
      />
      <ChoiceChip
        label={filter.ticketType ?? t.anyType}
        title={t.chooseType}
        options={[
          { name: t.allTypes },
          ...event.ticketTypes.map((value) => ({
            value,
            name: value,
            detail: typeNoteOf(event, value),
          })),
        ]}
        value={filter.ticketType}
        onChoose={(ticketType) => narrow({ ticketType })}
      />
      {hasRoom && listings.data && !listings.hasMore && (
        <Text color="purple" style={styles.count}>
          {t.listings(rows.length)}
        </Text>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ count: { marginLeft: "auto", alignSelf: "center" } });
