import type { IconName } from "@/components/Icon";
import { Spread } from "@/components/Spread";
import { ShowChange } from "@/components/ShowChange";
import { ShowRow } from "@/components/ShowRow";
import { Tag } from "@/components/StatusChip";
import { Strong, Text } from "@/components/Text";
import { spacing, type Tone } from "@/constants/theme";
import { money } from "@/i18n/format";
import { sellTexts } from "@/i18n/sell";
import { lookUp } from "@/lib/orders/look-up";
import { useSalesAreOpen } from "@/lib/reads/useSalesAreOpen";
import type { ListingStatus, OwnListing } from "@repasse/domain";
import { StyleSheet, View } from "react-native";

const LOOKS: Record<ListingStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: "success", icon: "tag" },
  paused: { tone: "warning", icon: "pause" },
  sold_out: { tone: "purple", icon: "check" },
  removed: { tone: "neutral", icon: "x" },
};

function ListingTag({ listing }: { listing: OwnListing }) {
  const { status, show, quantityReserved, quantityRefunded } = listing;
  const t = sellTexts();
  const isOpen = useSalesAreOpen(show);
  if (status === "sold_out" && quantityReserved > 0) {
    return <Tag label={t.held} tone="warning" icon="clock" />;
  }
  if (status === "sold_out" && quantityRefunded > 0)
    return <Tag label={t.noneLeft} {...LOOKS.removed} />;
  if (!isOpen && status !== "sold_out") return <Tag label={t.closed} {...LOOKS.removed} />;
  return (
    <Tag label={lookUp(t.status, status, t.closed)} {...lookUp(LOOKS, status, LOOKS.removed)} />
  );
}

export function ListingSummary({ listing }: { listing: OwnListing }) {
  const t = sellTexts();
  const { show, quantityAvailable, quantitySold, quantityReserved, quantityRefunded } = listing;
  const counts = [t.available(quantityAvailable), t.sold(quantitySold - quantityRefunded)];
  if (quantityReserved > 0) counts.push(t.reserved(quantityReserved));
  if (quantityRefunded > 0) counts.push(t.refunded(quantityRefunded));

  return (
    <View style={styles.summary}>
      <ShowRow
        of={listing}
        detail={`${show.sectorName} · ${listing.ticketType}`}
        withVenue
        tag={<ListingTag listing={listing} />}
      />
      <ShowChange of={listing} />
      <Spread>
        <Text style={styles.counts}>{counts.join(" · ")}</Text>
        <Text color="muted">
          <Strong color="purple">{money(listing.unitPriceCents)}</Strong> {t.each}
        </Text>
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { maxWidth: "100%" },
  summary: { gap: spacing.md },
});
