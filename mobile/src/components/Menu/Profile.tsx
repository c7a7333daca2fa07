import type { User } from "@repasse/domain";
import { StyleSheet, View } from "react-native";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { Icon } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";

function initials(name: string) {
  const letters = name.split(" ").map(([first = ""]) => first.toUpperCase());
  return letters.filter((_, index) => index === 0 || index === letters.length - 1).join("");
}

/** Who is signed in, or else the way to sign in. */
export function Profile({ user, onSignIn }: { user?: User; onSignIn?: () => void }) {
  const t = commonTexts();
  const content = (
    <>
      <View aria-hidden style={styles.avatar}>
        {user ? (
          <Text variant="subheading" color="white" allowFontScaling={false}>
            {initials(user.name)}
          </Text>
        ) : (
          <Icon name="user" color={colors.white} />
        )}
      </View>
      <View style={styles.words}>
        <Text variant="subheading" numberOfLines={2}>
          {user?.name ?? t.screens.SignIn}
        </Text>
        <Text color="muted" numberOfLines={user && 1}>
          {user?.email ?? t.guestHint}
        </Text>
      </View>
    </>
  );
  if (user) return <View style={styles.card}>{content}</View>;
  return (
    <Touchable aria-label={t.screens.SignIn} onPress={onSignIn} style={styles.card}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.note,
  },
  avatar: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.purple,
  },
  words: { flex: 1 },
});
