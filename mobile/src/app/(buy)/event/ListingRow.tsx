import { priceOrder, type Listing } from "@repasse/domain/core";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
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

/** With less room than this for each size of text, the control goes under the price. */
const WIDTH_FOR_ONE_LINE = 290;
const CONTROL_WIDTH = 124;

export function ListingRow(props: Props) {
  const { listing, title, sending, typeNote, qty, isOwn, isLinked, onShare } = props;
  const t = eventTexts();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < WIDTH_FOR_ONE_LINE;
  const price = money(listing.unitPriceCents);
  const withFee = homeTexts().withFee(money(priceOrder(1, listing.unitPriceCents).totalCents));
  const left = t.left(listing.quantityAvailable);
  const promise = t.sent(sending.text);
  const isChosen = qty > 0;
  const isSelectable = !isOwn && !isChosen;
  const tag = isOwn ? t.yourListing : isLinked && t.fromLink;
  const summary = [title, `${price} ${t.each}`, left, withFee, tag].filter(Boolean).join(", ");
  const spoken = [`${t.select} ${summary}`, listing.details, promise].filter(Boolean).join(", ");
  const group = {
    accessible: true,
    role: "group",
    "aria-label": isChosen ? `${t.selected}: ${summary}` : summary,
  } as const;

  function control() {
    if (isOwn) return <Button small variant="secondary" label={t.share} onPress={onShare} />;
    if (isChosen) {
      return (
        <Stepper
          label={t.quantity}
          value={qty}
          min={0}
          max={listing.quantityAvailable}
          onChange={props.onQuantity}
        />
      );
    }
    return (
      <View style={styles.select}>
        <Text variant="label" color="link">
          {t.select}
        </Text>
      </View>
    );
  }
  const placedControl = <View style={!isStacked && styles.besidePrice}>{control()}</View>;

  const words = (
    <View {...(!isSelectable && group)}>
      <Text variant="subheading">{title}</Text>
      <View style={!isStacked && styles.price}>
        <Text color="muted">
          <Strong color="purple">{price}</Strong> {t.each} · {left}
        </Text>
        <View style={styles.small}>
          <Text variant="caption" color="muted">
            {withFee}
          </Text>
          {tag && <Tag tone={isOwn ? "purple" : "info"} label={tag} />}
        </View>
      </View>
    </View>
  );

  return (
    <Card
      testID={`listing-${listing.id}`}
      padding={spacing.md}
      style={[styles.card, isChosen && styles.chosen]}
      {...(isSelectable && { accessibilityLabel: spoken, onPress: props.onSelect })}
    >
      {/* "Select" is drawn last and read first, since a control's name must follow its text. */}
      <View style={isStacked && (isSelectable ? styles.stackedBackwards : styles.stacked)}>
        {isSelectable && placedControl}
        {words}
        {!isSelectable && placedControl}
      </View>
      {listing.details ? <IconLine icon="map-pin">{listing.details}</IconLine> : null}
      {isChosen && typeNote ? (
        <IconLine icon="alert-triangle" color="amber">
          {typeNote}
        </IconLine>
      ) : null}
      <View style={styles.line}>
        {sending.countsFromPayment ? (
          <IconLine icon="zap" color="green" variant="label">
            {promise}
          </IconLine>
        ) : (
          <IconLine icon="calendar">{promise}</IconLine>
        )}
        {isChosen && (
          <IconButton
            icon="share-2"
            size={18}
            color={colors.link}
            label={t.shareListing}
            onPress={onShare}
            style={styles.share}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, borderWidth: 2, borderColor: colors.white },
  chosen: { borderColor: colors.blue },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  stacked: { gap: spacing.sm },
  stackedBackwards: { flexDirection: "column-reverse", gap: spacing.sm },
  price: {
    minHeight: sizes.touch,
    justifyContent: "center",
    marginTop: 2,
    marginRight: CONTROL_WIDTH + spacing.xs,
  },
  small: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  besidePrice: { position: "absolute", right: 0, bottom: 0, minWidth: CONTROL_WIDTH },
  select: {
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.tint,
  },
  // Its target reaches into the card's padding, and never up into the stepper.
  share: { marginLeft: "auto", marginTop: -spacing.xs, marginBottom: -spacing.md },
});
