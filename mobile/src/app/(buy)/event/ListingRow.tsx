import { priceOrder, type Listing } from "@repasse/domain";
import type { ReactNode } from "react";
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

export function ListingRow({ listing, title, qty, isOwn, isLinked, onQuantity, onShare }: Props) {
  const t = eventTexts();
  const { width, fontScale } = useWindowDimensions();
  const price = money(listing.unitPriceCents);
  const withFee = homeTexts().withFee(money(priceOrder(1, listing.unitPriceCents).totalCents));
  const left = t.left(listing.quantityAvailable);
  const summary = `${title}, ${price} ${t.each}, ${withFee}, ${left}`;
  const testID = `listing-${listing.id}`;

  const line = (control: ReactNode, name?: string) => (
    <View style={width / fontScale < WIDTH_FOR_ONE_LINE ? styles.stacked : styles.line}>
      <View
        style={styles.words}
        {...(name && { accessible: true, role: "group", "aria-label": name })}
      >
        {isOwn ? (
          <Tag tone="purple" icon="tag" label={t.yourListing} />
        ) : (
          isLinked && <Tag tone="info" icon="link" label={t.sharedWithYou} />
        )}
        <Text variant="subheading">{title}</Text>
        <Text color="muted">
          <Strong color="purple">{price}</Strong> {t.each} · {left}
        </Text>
        <Text variant="caption" color="muted">
          {withFee}
        </Text>
      </View>
      <View style={styles.control}>{control}</View>
    </View>
  );
  const share = { small: true, icon: "share-2", onPress: onShare } as const;

  if (isOwn) {
    return (
      <Card testID={testID} padding={spacing.sm} style={styles.card}>
        {line(
          <Button {...share} variant="secondary" label={t.share} />,
          `${t.yourListing}: ${summary}`,
        )}
      </Card>
    );
  }

  if (qty > 0) {
    return (
      <Card testID={testID} padding={spacing.sm} style={[styles.card, styles.chosen]}>
        {line(
          <Stepper
            label={t.quantity}
            value={qty}
            min={0}
            max={listing.quantityAvailable}
            onChange={onQuantity}
          />,
          `${t.selected}: ${summary}`,
        )}
        <Button {...share} variant="link" label={t.shareListing} style={styles.shareLink} />
      </Card>
    );
  }

  return (
    <Card
      testID={testID}
      padding={spacing.sm}
      style={styles.card}
      accessibilityLabel={`${t.select} ${summary}`}
      onPress={() => onQuantity(1)}
    >
      {line(
        <View style={styles.select}>
          <Text variant="label" color="link">
            {t.select}
          </Text>
        </View>,
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: 14, paddingRight: 10, borderWidth: 2, borderColor: colors.white },
  chosen: { borderColor: colors.blue },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stacked: { gap: spacing.sm },
  words: { flexGrow: 1, flexShrink: 1, alignItems: "flex-start", gap: 2 },
  control: { minWidth: 124 },
  select: {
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
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    paddingHorizontal: 0,
  },
});
