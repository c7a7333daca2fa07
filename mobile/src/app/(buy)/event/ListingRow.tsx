import { priceOrder, type Listing } from "@repasse/domain";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconLine } from "@/components/IconLine";
import { Tag } from "@/components/StatusChip";
import { Stepper } from "@/components/Stepper";
import { Strong, Text } from "@/components/Text";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { eventTexts, homeTexts } from "@/i18n/browsing";
import { money } from "@/i18n/format";
import type { promisedSending } from "../delivery-promise";

interface Props {
  listing: Listing;
  title: string;
  sending: ReturnType<typeof promisedSending>;
  typeNote?: string;
  /** 0 unless this is the chosen listing. */
  qty: number;
  isOwn: boolean;
  isLinked: boolean;
  onSelect: () => void;
  onQuantity: (qty: number) => void;
  onShare: () => void;
}

/** With less room than this for each size of text, the control goes under the words. */
const WIDTH_FOR_ONE_LINE = 290;
const PADDING = spacing.md - 2;

export function ListingRow(props: Props) {
  const { listing, title, sending, typeNote, qty, isOwn, isLinked, onQuantity, onShare } = props;
  const t = eventTexts();
  const { width, fontScale } = useWindowDimensions();
  const price = money(listing.unitPriceCents);
  const withFee = homeTexts().withFee(money(priceOrder(1, listing.unitPriceCents).totalCents));
  const left = t.left(listing.quantityAvailable);
  const isChosen = qty > 0;
  const tag = isOwn ? t.yourListing : isLinked && t.fromLink;
  const promise = t.sent(sending.text);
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
  const details = listing.details && <IconLine icon="map-pin">{listing.details}</IconLine>;
  const delivery = sending.countsFromPayment ? (
    <IconLine icon="zap" color="green" variant="label">
      {promise}
    </IconLine>
  ) : (
    <IconLine icon="calendar">{promise}</IconLine>
  );
  const isStacked = width / fontScale < WIDTH_FOR_ONE_LINE;
  const card = { testID: `listing-${listing.id}`, padding: PADDING };

  if (!isOwn && !isChosen) {
    // "Select" is drawn last and read first, since a control's name must follow its visible text.
    return (
      <Card
        {...card}
        accessibilityLabel={[`${t.select} ${summary}`, listing.details, promise]
          .filter(Boolean)
          .join(", ")}
        onPress={props.onSelect}
        style={styles.card}
      >
        <View style={isStacked ? styles.stackedBackwards : styles.lineBackwards}>
          <View style={styles.select}>
            <Text variant="label" color="link">
              {t.select}
            </Text>
          </View>
          <View style={styles.words}>{words}</View>
        </View>
        <View style={styles.facts}>
          {details}
          {delivery}
        </View>
      </Card>
    );
  }

  const share = { small: true, icon: "share-2", label: t.share, onPress: onShare } as const;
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
            <Button {...share} variant="secondary" />
          )}
        </View>
      </View>
      <View style={styles.facts}>
        {details}
        {isChosen && typeNote ? (
          <IconLine icon="alert-triangle" color="amber">
            {typeNote}
          </IconLine>
        ) : null}
        <View style={styles.line}>
          {delivery}
          {isChosen && (
            <Button
              {...share}
              variant="link"
              accessibilityLabel={t.shareListing}
              style={styles.shareLink}
            />
          )}
        </View>
      </View>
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
  facts: { gap: 2, marginTop: spacing.xs, marginLeft: spacing.xs },
  shareLink: { marginLeft: "auto", marginVertical: -spacing.md, paddingHorizontal: spacing.xs },
});
