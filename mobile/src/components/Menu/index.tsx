import {
  getDrawerStatusFromState,
  useDrawerStatus,
  type DrawerContentComponentProps,
} from "@react-navigation/drawer";
import { useEffect, type ReactNode } from "react";
import { Platform, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ScreenName } from "@/lib/navigation/screens";
import { sizes, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { queries } from "@/lib/reads/queries";
import { prefetch } from "@/lib/cache/store";
import { useMe } from "@/lib/reads/useMe";
import { signOut } from "@/lib/client/sign-out";
import { useUserId } from "@/stores/session";
import { Divider } from "../Divider";
import type { IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { Logo } from "../Logo";
import { MenuItem } from "./MenuItem";
import { Profile } from "./Profile";

export function Menu({ state, navigation }: DrawerContentComponentProps) {
  const t = commonTexts();
  const { top, bottom } = useSafeAreaInsets();
  const isSignedIn = useUserId() !== null;
  const me = useMe().data;
  const isOpen = getDrawerStatusFromState(state) === "open";

  useEffect(() => {
    if (isOpen && isSignedIn) void prefetch(queries.me());
  }, [isOpen, isSignedIn]);

  // In a browser, the Tab key would still reach a menu that is only moved out of sight.
  if (Platform.OS === "web" && !isOpen) return null;

  function open(screen: ScreenName) {
    navigation.closeDrawer();
    navigation.navigate(screen);
  }
  const item = (screen: ScreenName, icon: IconName, count = 0) => (
    <MenuItem
      icon={icon}
      label={t.screens[screen]}
      count={count}
      accessibilityLabel={count > 0 ? t.salesToSend(count) : undefined}
      isCurrent={state.routes[state.index]?.name === screen}
      onPress={() => open(screen)}
    />
  );
  const line = (
    <View style={styles.line}>
      <Divider />
    </View>
  );

  return (
    <View role="navigation" aria-label={t.menu} aria-hidden={!isOpen} style={styles.fill}>
      <ScrollView
        contentContainerStyle={[
          styles.menu,
          { paddingTop: Math.max(top, spacing.sm), paddingBottom: Math.max(bottom, spacing.md) },
        ]}
      >
        <View style={styles.head}>
          <Logo />
          <IconButton icon="x" label={t.closeMenu} onPress={navigation.closeDrawer} />
        </View>
        {isSignedIn ? me && <Profile user={me} /> : <Profile onSignIn={() => open("SignIn")} />}
        {item("Home", "home")}
        {item("Wallet", "wallet")}
        {line}
        {item("MyListings", "tag")}
        {item("Sales", "trending-up", me?.salesToSend)}
        {item("PayoutSettings", "dollar-sign")}
        {line}
        {isSignedIn && item("Account", "user")}
        {item("Help", "help-circle")}
        {isSignedIn && (
          <View style={styles.foot}>
            {line}
            <MenuItem icon="log-out" label={t.signOut} onPress={signOut} />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

/** Keeps screen readers and the keyboard's focus out of the screen that the open menu covers. */
export function BehindMenu({ children }: { children: ReactNode }) {
  const inert = useDrawerStatus() === "open";
  return (
    <View aria-hidden={inert} {...(Platform.OS === "web" && { inert })} style={styles.fill}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  menu: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.md },
  head: {
    height: sizes.topBar,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
  },
  line: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  foot: { marginTop: "auto", gap: spacing.xs },
});
