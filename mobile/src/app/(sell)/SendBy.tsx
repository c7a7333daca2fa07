import { Icon } from "@/components/Icon";
import { Spread } from "@/components/Spread";
import { Text } from "@/components/Text";
import { colors, radii, spacing, tones } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { formatDayTime, formatFullDay, formatTime } from "@/i18n/format";
import { salesTexts } from "@/i18n/sales";
import { useNow } from "@/stores/clock";
import {
  DAY,
  deliverByOf,
  HOUR,
  MINUTE,
  SECOND,
  timeBetween,
  type Order,
  type OrderStory,
} from "@repasse/domain";
import { StyleSheet, View } from "react-native";

const URGENT = 2 * DAY;

/** Rounded down, so that a seller never reads more time than they have. */
function timeLeft(milliseconds: number) {
  if (milliseconds >= URGENT) return commonTexts().days(Math.floor(milliseconds / DAY));
  const hours = Math.floor(milliseconds / HOUR);
  const minutes = Math.floor((milliseconds % HOUR) / MINUTE);
  if (hours === 0) return `${minutes} min`;
  return hours < 3 && minutes > 0 ? `${hours} h ${minutes} min` : `${hours} h`;
}

function Strip({ sale, isLate }: { sale: Order; isLate: boolean }) {
  const t = salesTexts();
  const { timeZone } = sale.show;
  const now = useNow(30 * SECOND);
  const at = deliverByOf(sale);
  const left = Math.max(0, timeBetween(now, at));
  const isToday = formatFullDay(at, timeZone) === formatFullDay(now, timeZone);
  const when = isToday ? t.today(formatTime(at, timeZone)) : formatDayTime(at, timeZone);
  const calm = { text: colors.ink, ground: colors.strip };
  const { text: color, ground } = isLate ? tones.danger : left < URGENT ? tones.warning : calm;

  return (
    <View style={[styles.strip, { backgroundColor: ground }]}>
      <Icon name={left < URGENT ? "clock" : "calendar"} size={18} color={color} />
      <Spread style={styles.words}>
        <Text variant="label" style={[styles.text, { color }]}>
          {isLate ? t.wasDue(when) : t.sendBy(when)}
        </Text>
        <Text variant="caption" style={[styles.text, { color }]}>
          {isLate ? t.late : t.left(timeLeft(left))}
        </Text>
      </Spread>
    </View>
  );
}

/** A sale's deadline. Draws nothing unless its tickets are to be sent. */
export function SendBy({ sale, story: { next } }: { sale: Order; story: OrderStory }) {
  const isLate = next?.step === "refund_if_undelivered";
  return isLate || next?.step === "deliver" ? <Strip sale={sale} isLate={isLate} /> : null;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  words: { flex: 1 },
  text: { maxWidth: "100%" },
});
