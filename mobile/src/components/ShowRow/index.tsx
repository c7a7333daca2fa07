import { Spread } from "@/components/Spread";
import { CoverArt } from "@/components/CoverArt";
import { Text } from "@/components/Text";
import { radii, spacing } from "@/constants/theme";
import { formatDayTime } from "@/i18n/format";
import type { Show } from "@repasse/domain";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

interface Props {
  /** An order or a listing. */
  of: { eventId: string; show: Show };
  detail: string;
  /** Its status chip. */
  tag?: ReactNode;
  /** False under a larger picture. */
  thumbnail?: boolean;
  withVenue?: boolean;
}

/** A show's picture, name and time, with one line about the tickets and a status. */
export function ShowRow({
  of: { eventId, show },
  detail,
  tag,
  thumbnail = true,
  withVenue,
}: Props) {
  return (
    <View style={styles.row}>
      {thumbnail && <CoverArt eventId={eventId} imageUrl={show.imageUrl} style={styles.picture} />}
      <View style={styles.words}>
        <Text variant="subheading" numberOfLines={3}>
          {show.eventName}
        </Text>
        {withVenue && (
          <Text variant="caption" color="muted">
            {show.venueName}
          </Text>
        )}
        <Spread style={styles.foot}>
          <View style={styles.lines}>
            <Text variant="caption" color="muted">
              {[show.dateLabel, formatDayTime(show.startsAt, show.timeZone)]
                .filter(Boolean)
                .join(" · ")}
            </Text>
            <Text variant="caption" color="muted">
              {detail}
            </Text>
          </View>
          {tag}
        </Spread>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  picture: { width: 56, height: 56, borderRadius: radii.control },
  words: { flex: 1, gap: spacing.xs },
  foot: { columnGap: spacing.xs, rowGap: spacing.xs },
  lines: { maxWidth: "100%" },
});
