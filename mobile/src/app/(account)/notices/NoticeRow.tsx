import { wordNotice, type UserNotice } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { IconBadge } from "@/components/IconBadge";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { colors, radii, spacing } from "@/constants/theme";
import { currentLanguage } from "@/i18n/language";
import { noticeTexts } from "@/i18n/notices";
import { lookOf } from "./looks";
import type { Row } from "./rows";

/** The rows of one group draw one card between them. */
export function NoticeRow({ row, onOpen }: { row: Row; onOpen: (notice: UserNotice) => void }) {
  const { notice, when, heading, isLast } = row;
  const { title, body } = wordNotice(notice, currentLanguage());
  const show = notice.show?.eventName;
  const spoken = [!notice.read && noticeTexts().unread, title, body, show, when];

  return (
    <View>
      {heading ? (
        <Text variant="label" heading={2} style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <View style={[styles.ground, heading !== undefined && styles.first, isLast && styles.last]}>
        <Touchable
          aria-label={spoken.filter(Boolean).join(", ")}
          style={styles.row}
          onPress={() => onOpen(notice)}
        >
          <IconBadge {...lookOf(notice.kind)} size={36} />
          <View style={styles.words}>
            <View style={styles.line}>
              <Text variant={notice.read ? "body" : "label"} style={styles.fill}>
                {title}
              </Text>
              {!notice.read && <View style={styles.dot} />}
            </View>
            <Text color={notice.read ? "muted" : "ink"}>{body}</Text>
            <View style={styles.line}>
              <Text variant="caption" color="muted" numberOfLines={1} style={styles.fill}>
                {show}
              </Text>
              <Text variant="caption" color="muted">
                {when}
              </Text>
            </View>
          </View>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  ground: {
    backgroundColor: colors.white,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderTopWidth: 1,
  },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { flexDirection: "row", gap: spacing.md, padding: spacing.md },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: "row", gap: spacing.sm },
  fill: { flex: 1 },
  dot: {
    width: 10,
    height: 10,
    marginTop: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.blue,
  },
});
