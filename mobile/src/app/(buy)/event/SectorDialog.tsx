import type { Offer, Sector } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { chosenState } from "@/components/Chip";
import { Dialog } from "@/components/Dialog";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { eventTexts, homeTexts } from "@/i18n/browsing";
import { commonTexts } from "@/i18n/common";
import { money } from "@/i18n/format";

interface Props {
  sectors: Sector[];
  offers: Offer[];
  selectedId?: string;
  onChoose: (sectorId?: string) => void;
  onClose: () => void;
}

/** The map as a list, cheapest first: for screen readers, and for sectors too small to tap. */
export function SectorDialog({ sectors, offers, selectedId, onChoose, onClose }: Props) {
  const t = eventTexts();
  const offerFor = (id: string) => offers.find(({ sectorId }) => sectorId === id);
  const priceOf = (id: string) => offerFor(id)?.lowestPriceCents ?? Number.MAX_SAFE_INTEGER;
  const describe = (offer?: Offer) =>
    offer
      ? `${commonTexts().tickets(offer.available)} · ${homeTexts().from} ${money(offer.lowestPriceCents)}`
      : t.sectorEmpty;

  const option = (name: string, id?: string) => {
    const detail = id && describe(offerFor(id));
    const isSelected = id === selectedId;
    return (
      <Touchable
        key={id}
        aria-label={detail ? `${name}, ${detail}` : name}
        {...chosenState(isSelected)}
        onPress={() => onChoose(id)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <View style={styles.words}>
          <Text variant="subheading">{name}</Text>
          {detail ? <Text color="muted">{detail}</Text> : null}
        </View>
        {isSelected && <Icon name="check" color={colors.link} />}
      </Touchable>
    );
  };

  return (
    <Dialog visible title={t.chooseSector} cancelLabel={commonTexts().close} onClose={onClose}>
      <View style={styles.options}>
        {option(t.allSectors)}
        {[...sectors]
          .sort((a, b) => priceOf(a.id) - priceOf(b.id))
          .map(({ id, name }) => option(name, id))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -spacing.md },
  option: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.tint },
  words: { flex: 1 },
});
