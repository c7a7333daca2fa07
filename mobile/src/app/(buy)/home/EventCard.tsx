import { useNavigation } from "@react-navigation/native";
import { priceOrder, type EventSummary } from "@repasse/domain/core";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { CoverArt } from "@/components/CoverArt";
import { Icon, type IconName } from "@/components/Icon";
import { Strong, Text } from "@/components/Text";
import { colors, radii, spacing, typography } from "@/constants/theme";
import { homeTexts } from "@/i18n/browsing";
import { money } from "@/i18n/format";
import { showDay } from "../show-day";

export const EventCard = memo(function EventCard({ event }: { event: EventSummary }) {
  const t = homeTexts();
  const navigation = useNavigation();
  const { id, name, city, dateCount, lowestPriceCents } = event;
  const day = showDay(event.firstDate, event.timeZone);
  const dates = dateCount > 1 && t.dates(dateCount);
  const price = lowestPriceCents !== null && {
    unit: money(lowestPriceCents),
    withFee: t.withFee(money(priceOrder(1, lowestPriceCents).totalCents)),
  };
  const offer = price ? `${t.from} ${price.unit}, ${price.withFee}` : t.noTickets;

  return (
    <Card
      padding={0}
      accessibilityLabel={[name, city, day, offer, dates].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("Event", { eventId: id })}
    >
      <CoverArt eventId={id} imageUrl={event.imageUrl} style={styles.cover} />
      <View style={styles.body}>
        <Text variant="heading" numberOfLines={3}>
          {name}
        </Text>
        <View style={styles.details}>
          <Detail icon="map-pin" text={city} />
          <Detail icon="calendar" text={day} />
        </View>
        <View style={styles.foot}>
          <View style={styles.offer}>
            {price && (
              <Text color="muted" style={styles.shrink}>
                {t.from}{" "}
                <Strong color="purple" style={styles.price}>
                  {price.unit}
                </Strong>{" "}
                ·
              </Text>
            )}
            <Text color="muted" style={styles.shrink}>
              {price ? price.withFee : t.noTickets}
            </Text>
          </View>
          <Icon name="arrow-right" color={colors.blue} />
        </View>
      </View>
      {dates && (
        <View style={styles.dates}>
          <Text variant="tag" color="purple">
            {dates}
          </Text>
        </View>
      )}
    </Card>
  );
});

function Detail({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={14} color={colors.muted} />
      <Text color="muted" numberOfLines={2} style={styles.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 5 / 2 },
  dates: {
    position: "absolute",
    top: spacing.md,
    right: spacing.md,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  body: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
  detail: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  foot: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  offer: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.xs,
  },
  price: { fontSize: typography.large.fontSize },
  shrink: { flexShrink: 1 },
});
