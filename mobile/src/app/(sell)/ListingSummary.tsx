import type { IconName } from "@/components/Icon";
import { Spread } from "@/components/Spread";
import { ShowRow } from "@/components/ShowRow";
import { Tag } from "@/components/StatusChip";
import { Strong, Text } from "@/components/Text";
import { spacing, type Tone } from "@/constants/theme";
import { money } from "@/i18n/format";
import { sellTexts } from "@/i18n/sell";
import { useSalesAreOpen } from "@/lib/reads/useSalesAreOpen";
import type { ListingStatus, OwnListing } from "@repasse/domain";
import { StyleSheet, View } from "react-native";

const LOOKS: Record<ListingStatus, { tone: Tone; icon: IconName }> = {
  active: { tone: "success", icon: "tag" },
  paused: { tone: "warning", icon: "pause" },
  sold_out: { tone: "purple", icon: "check" },
  removed: { tone: "neutral", icon: "x" },
};

export function ListingSummary({ listing }: { listing: OwnListing }) {
  const t = sellTexts();
  const { status, show, quantityAvailable, quantitySold, quantityReserved } = listing;
  const isClosed = !useSalesAreOpen(show) && status !== "sold_out";
  const counts = [t.available(quantityAvailable), t.sold(quantitySold)];
  if (quantityReserved > 0) counts.push(t.reserved(quantityReserved));

  return (
    <View style={styles.summary}>
      <ShowRow
        of={listing}
        detail={`${show.sectorName} · ${listing.ticketType}`}
        tag={
          isClosed ? (
            <Tag label={t.closed} {...LOOKS.removed} />
          ) : (
            <Tag label={t.status[status]} {...LOOKS[status]} />
          )
        }
      />
      <Spread>
        <Text>{counts.join(" · ")}</Text>
        <Text color="muted">
          <Strong color="purple">{money(listing.unitPriceCents)}</Strong> {t.each}
        </Text>
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
});
