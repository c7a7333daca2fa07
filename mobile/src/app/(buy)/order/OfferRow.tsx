import { Spread } from "@/components/Spread";
import { Icon } from "@/components/Icon";
import { Strong, Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { money } from "@/i18n/format";
import { ticketTexts } from "@/i18n/ticket";
import type { Offer } from "@repasse/domain";
import { StyleSheet } from "react-native";

interface Props {
  offer: Offer;
  name: string | undefined;
  divided: boolean;
  onPress: () => void;
}

export function OfferRow({ offer, name, divided, onPress }: Props) {
  return (
    <Touchable onPress={onPress} style={[styles.row, divided && styles.divided]}>
      <Spread style={styles.words}>
        <Text color="muted" style={styles.text}>
          <Strong color="ink">{name}</Strong>
          {"\u2002"}
          {commonTexts().tickets(offer.available)}
        </Text>
        <Text color="muted" style={styles.text}>
          {ticketTexts().from} <Strong color="purple">{money(offer.lowestPriceCents)}</Strong>
        </Text>
      </Spread>
      <Icon name="chevron-right" size={16} color={colors.purple} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
  words: { flex: 1 },
  text: { maxWidth: "100%" },
});
