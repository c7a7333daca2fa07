import { useNavigation, useRoute } from "@react-navigation/native";
import { SECOND } from "@repasse/domain/core";
import { StyleSheet, View } from "react-native";
import { colors, radii, tones } from "@/constants/theme";
import { noticeTexts } from "@/i18n/notices";
import { queries } from "@/lib/reads/queries";
import { useCached, useRead } from "@/lib/reads/useRead";
import { useHasPassed } from "@/stores/clock";
import { useUserId } from "@/stores/session";
import { IconButton } from "../IconButton";
import { Text } from "../Text";

/** The bell is on every screen, so it asks the server only when its count is this old. */
const FRESH_FOR = 45 * SECOND;

function SignedInBell({ dark }: { dark?: boolean }) {
  const t = noticeTexts();
  const navigation = useNavigation();
  const isOpen = useRoute().name === "Notices";
  const me = useCached(queries.me());
  const isStale = useHasPassed(me && new Date(me.savedAt + FRESH_FOR));
  useRead(!me || isStale ? queries.me() : null);
  const unread = me?.data.unreadNotices ?? 0;
  const count = unread > 99 ? "99+" : String(unread);

  return (
    <View>
      <IconButton
        icon="bell"
        label={unread > 0 ? t.bell(count) : t.title}
        color={dark ? colors.white : colors.purple}
        style={isOpen && styles.open}
        onPress={() => navigation.navigate("Notices", undefined, { pop: true })}
      />
      {unread > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Signed out, it draws nothing and asks nothing. */
export function Bell(props: { dark?: boolean }) {
  return useUserId() ? <SignedInBell {...props} /> : null;
}

const styles = StyleSheet.create({
  open: { backgroundColor: tones.purple.ground },
  badge: {
    position: "absolute",
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: "center",
    paddingVertical: 1,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.orange,
    pointerEvents: "none",
  },
});
