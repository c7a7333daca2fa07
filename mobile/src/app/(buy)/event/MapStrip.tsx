import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { VenueMap } from "@/components/VenueMap";
import { colors, spacing } from "@/constants/theme";
import { eventTexts } from "@/i18n/browsing";
import type { EventPart } from "./useTicketChoice";

const MAP_HEIGHT = 64;
const MAX_MAP_WIDTH = 104;

/** The map, folded once a sector is chosen so that its listings come into view. */
export function MapStrip({ event: { venue }, choice, onUnfold }: EventPart & { onUnfold(): void }) {
  const t = eventTexts();
  const { filter, offers, narrow } = choice;
  const name = venue.sectors.find(({ id }) => id === filter.sectorId)?.name ?? "";
  const width = Math.min(MAX_MAP_WIDTH, (MAP_HEIGHT * venue.mapWidth) / venue.mapHeight);
  return (
    <Card padding={spacing.sm} style={styles.row}>
      <View style={{ width }}>
        <VenueMap bare venue={venue} offers={offers} selectedSectorId={filter.sectorId} />
      </View>
      <Touchable
        aria-label={`${t.sectorFilter(name)}. ${t.showMap}`}
        onPress={onUnfold}
        style={styles.words}
      >
        <Text variant="caption" color="muted">
          {t.sector}
        </Text>
        <Text variant="subheading">{name}</Text>
        <Text variant="label" color="link">
          {t.showMap}
        </Text>
      </Touchable>
      <IconButton
        icon="x"
        size={20}
        color={colors.link}
        label={t.allSectors}
        onPress={() => narrow({ sectorId: undefined })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1, marginLeft: spacing.md },
});
