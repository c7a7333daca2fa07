import { createDrawerNavigator } from "@react-navigation/drawer";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { BehindMenu, Menu } from "@/components/Menu";
import { colors, radii, sizes } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import { useUserId } from "@/stores/session";
import AccountDeletedPage from "./(account)/account-deleted/page";
import AccountPage from "./(account)/account/page";
import DeleteAccountPage from "./(account)/delete-account/page";
import HelpPage from "./(account)/help/page";
import ResetPasswordPage from "./(account)/reset-password/page";
import SignInPage from "./(account)/sign-in/page";
import SignUpPage from "./(account)/sign-up/page";
import CheckoutPage from "./(buy)/checkout/page";
import EventPage from "./(buy)/event/page";
import HomePage from "./(buy)/home/page";
import OrderPage from "./(buy)/order/page";
import PaymentPage from "./(buy)/payment/page";
import { storeWallet } from "./(buy)/wallet/offline";
import WalletPage from "./(buy)/wallet/page";
import ListingEditorPage from "./(sell)/listing-editor/page";
import MyListingsPage from "./(sell)/my-listings/page";
import PayoutSettingsPage from "./(sell)/payout-settings/page";
import SalePage from "./(sell)/sale/page";
import SalesPage from "./(sell)/sales/page";
import { needsAccount, useSessionEnding } from "./account-gate";
import { linking } from "./links";
import {
  rootNavigation,
  type ScreenName,
  type Sections,
  type StackRoutes,
} from "@/lib/navigation/screens";

const Drawer = createDrawerNavigator<Sections>();
const Stack = createNativeStackNavigator<StackRoutes>();

const gated = {
  Wallet: needsAccount(WalletPage),
  MyListings: needsAccount(MyListingsPage),
  Sales: needsAccount(SalesPage),
  Account: needsAccount(AccountPage),
  Checkout: needsAccount(CheckoutPage),
  Payment: needsAccount(PaymentPage),
  Order: needsAccount(OrderPage),
  ListingEditor: needsAccount(ListingEditorPage),
  Sale: needsAccount(SalePage),
  PayoutSettings: needsAccount(PayoutSettingsPage),
  DeleteAccount: needsAccount(DeleteAccountPage),
};

function Main() {
  return (
    <Drawer.Navigator
      drawerContent={(props) => <Menu {...props} />}
      screenLayout={({ children }) => <BehindMenu>{children}</BehindMenu>}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: commonTexts().close,
      }}
    >
      <Drawer.Screen name="Home" component={HomePage} />
      <Drawer.Screen name="Wallet" component={gated.Wallet} />
      <Drawer.Screen name="MyListings" component={gated.MyListings} />
      <Drawer.Screen name="Sales" component={gated.Sales} />
      <Drawer.Screen name="Account" component={gated.Account} />
    </Drawer.Navigator>
  );
}

const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.white } };

function pageTitle(_options: unknown, route?: { name: string }) {
  const screen = commonTexts().screens[route?.name as ScreenName];
  return screen && route?.name !== "Home" ? `${screen} · Repasse` : "Repasse";
}

export function Routes({ onReady }: { onReady: () => void }) {
  useSessionEnding();
  // The tickets must be there at a venue with no signal, even if the Wallet was never opened.
  const userId = useUserId();
  useEffect(() => {
    if (userId) void storeWallet();
  }, [userId]);

  return (
    <NavigationContainer
      ref={rootNavigation}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: pageTitle }}
      onReady={onReady}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={Main} />
        <Stack.Screen name="Event" component={EventPage} />
        <Stack.Screen name="Checkout" component={gated.Checkout} />
        <Stack.Screen name="Payment" component={gated.Payment} />
        <Stack.Screen name="Order" component={gated.Order} />
        <Stack.Screen name="ListingEditor" component={gated.ListingEditor} />
        <Stack.Screen name="Sale" component={gated.Sale} />
        <Stack.Screen name="PayoutSettings" component={gated.PayoutSettings} />
        <Stack.Screen name="SignIn" component={SignInPage} />
        <Stack.Screen name="SignUp" component={SignUpPage} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordPage} />
        <Stack.Screen name="DeleteAccount" component={gated.DeleteAccount} />
        <Stack.Screen name="AccountDeleted" component={AccountDeletedPage} />
        <Stack.Screen name="Help" component={HelpPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: {
    width: sizes.drawer,
    borderTopRightRadius: radii.float,
    borderBottomRightRadius: radii.float,
  },
});
