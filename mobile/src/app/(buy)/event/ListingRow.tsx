import { priceOrder, type Listing } from "@repasse/domain";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Tag } from "@/components/StatusChip";
import { Stepper } from "@/components/Stepper";
import { Strong, Text } from "@/components/Text";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { eventTexts, homeTexts } from "@/i18n/browsing";
import { money } from "@/i18n/format";

interface Props {
  listing: Listing;
  title: string;
  /** 0 unless this is the chosen listing. */
  qty: number;
  isOwn: boolean;
  isLinked: boolean;
  onQuantity: (qty: number) => void;
  onShare: () => void;
}

/** With less room than this for each size of text, the control goes under the words. */
const WIDTH_FOR_ONE_LINE = 290;
const PADDING = spacing.md - 2;

export function ListingRow({ listing, title, qty, isOwn, isLinked, onQuantity, onShare }: Props) {
  const t = eventTexts();
  const { width, fontScale } = useWindowDimensions();
  const price = money(listing.unitPriceCents);
  const withFee = homeTexts().withFee(money(priceOrder(1, listing.unitPriceCents).totalCents));
  const left = t.left(listing.quantityAvailable);
  const isChosen = qty > 0;
  const tag = isOwn ? t.yourListing : isLinked && t.fromLink;
  const summary = [title, `${price} ${t.each}`, left, withFee, tag].filter(Boolean).join(", ");

  const words = (
    <>
      <Text variant="subheading">{title}</Text>
      <Text color="muted">
        <Strong color="purple">{price}</Strong> {t.each} · {left}
      </Text>
      <View style={styles.small}>
        <Text variant="caption" color="muted">
          {withFee}
        </Text>
        {tag && <Tag tone={isOwn ? "purple" : "info"} label={tag} />}
      </View>
    </>
  );
  const isStacked = width / fontScale < WIDTH_FOR_ONE_LINE;
  const card = { testID: `listing-${listing.id}`, padding: PADDING };

  if (!isOwn && !isChosen) {
    // "Select" is drawn last and read first, since a control's name must follow its visible text.
    return (
      <Card
        {...card}
        accessibilityLabel={`${t.select} ${summary}`}
        onPress={() => onQuantity(1)}
        style={[styles.card, isStacked ? styles.stackedBackwards : styles.lineBackwards]}
      >
        <View style={styles.select}>
          <Text variant="label" color="link">
            {t.select}
          </Text>
        </View>
        <View style={styles.words}>{words}</View>
      </Card>
    );
  }

  const share = { small: true, icon: "share-2", onPress: onShare } as const;
  return (
    <Card {...card} style={[styles.card, isChosen && styles.chosen]}>
      <View style={isStacked ? styles.stacked : styles.line}>
        <View
          accessible
          role="group"
          aria-label={isChosen ? `${t.selected}: ${summary}` : summary}
          style={styles.words}
        >
          {words}
        </View>
        <View style={styles.control}>
          {isChosen ? (
            <Stepper
              label={t.quantity}
              value={qty}
              min={0}
              max={listing.quantityAvailable}
              onChange={onQuantity}
            />
          ) : (
            <Button {...share} variant="secondary" label={t.share} />
          )}
        </View>
      </View>
      {isChosen && (
        <Button {...share} variant="link" label={t.shareListing} style={styles.shareLink} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderColor: colors.white },
  chosen: { borderColor: colors.blue },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  lineBackwards: { flexDirection: "row-reverse", alignItems: "center", gap: spacing.sm },
  stacked: { gap: spacing.sm },
  stackedBackwards: { flexDirection: "column-reverse", gap: spacing.sm },
  small: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  words: { flexGrow: 1, flexShrink: 1, gap: 1, marginLeft: spacing.xs },
  control: { minWidth: 124 },
  select: {
    minWidth: "34%",
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  shareLink: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    marginTop: -6,
    marginBottom: -PADDING,
    paddingHorizontal: spacing.xs,
  },
});
