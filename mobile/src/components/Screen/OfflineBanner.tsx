import { DAY, HOUR, MINUTE } from "@repasse/domain/core";
import { StyleSheet, View } from "react-native";
import { radii, spacing, tones } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { useNow } from "@/stores/clock";
import { Icon } from "../Icon";
import { Text } from "../Text";

function ageText(age: number): string | null {
  if (age < MINUTE) return null;
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h`;
  return commonTexts().days(Math.floor(age / DAY));
}

/** Says that the screen may be out of date, and by how much. */
export function OfflineBanner({ offline, savedAt }: { offline: boolean; savedAt?: number }) {
  const t = commonTexts();
  const moment = useNow(MINUTE / 4).getTime();
  const age = savedAt === undefined ? "" : ` ${t.savedAgo(ageText(moment - savedAt))}`;
  return (
    <View role="status" style={styles.banner}>
      <Icon name={offline ? "wifi-off" : "alert-circle"} size={16} color={tones.warning.text} />
      <Text variant="tag" color="amber" style={styles.text}>
        {(offline ? t.offline : t.notUpdated) + age}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: tones.warning.ground,
  },
  text: { flex: 1 },
});
