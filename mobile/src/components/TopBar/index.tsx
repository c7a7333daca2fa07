import { DrawerActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { openSection } from "@/lib/navigation/screens";
import { colors, radii, sizes, spacing } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { useUserId } from "@/stores/session";
import { Bell } from "../Bell";
import type { IconName } from "../Icon";
import { IconButton } from "../IconButton";
import { Logo } from "../Logo";

export interface TopBarProps {
  dark?: boolean;
  /** By default, the menu on the drawer's screens and Back on the others. */
  leading?: "menu" | "back" | "close";
  onLeading?: () => void;
  /** What stands at the right: by default, the wallet and the account. */
  shortcuts?: "help";
}

export function TopBar({ dark, leading, onLeading, shortcuts }: TopBarProps) {
  const t = commonTexts();
  const navigation = useNavigation();
  const isSignedIn = useUserId() !== null;
  const button = (icon: IconName, label: string, onPress: () => void) => (
    <IconButton {...{ icon, label, onPress }} color={dark ? colors.white : colors.purple} />
  );

  const kind = leading ?? (navigation.getState()?.type === "drawer" ? "menu" : "back");
  const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : openSection("Home"));

  return (
    <View role="banner" style={[styles.bar, dark && styles.onDark]}>
      {kind === "menu" && button("menu", t.openMenu, onLeading ?? openMenu)}
      {kind === "back" && button("arrow-left", t.back, onLeading ?? goBack)}
      {kind === "close" && button("x", t.close, onLeading ?? goBack)}
      <View style={styles.logo}>
        <Logo onDark={dark} />
      </View>
      {shortcuts === "help" &&
        button("help-circle", t.screens.Help, () => navigation.navigate("Help"))}
      {!shortcuts && <Bell dark={dark} />}
      {!shortcuts && button("wallet", t.screens.Wallet, () => openSection("Wallet"))}
      {!shortcuts &&
        (isSignedIn
          ? button("user", t.screens.Account, () => openSection("Account"))
          : button("user", t.screens.SignIn, () => navigation.navigate("SignIn")))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.topBar,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  onDark: { borderColor: colors.outlineOnDark },
  logo: { flex: 1, alignItems: "flex-start", marginLeft: spacing.xs },
});
