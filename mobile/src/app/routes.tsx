import { createDrawerNavigator } from "@react-navigation/drawer";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType } from "react";
import { StyleSheet } from "react-native";
import { ErrorBoundary } from "@/components/ErrorBoundary";
import { BehindMenu, Menu } from "@/components/Menu";
import { colors, radii, sizes } from "@/constants/theme";
import { commonTexts } from "@/i18n/common";
import EventPage from "./(buy)/event/page";
import HomePage from "./(buy)/home/page";
import { useWalletKeptOffline } from "./(buy)/wallet/offline";
import { notePayment } from "./launch-link";
import { lazyPage, usePagesPreloaded } from "./lazy-page";
import { linking } from "./links";
import { useSessionEnding } from "./useSessionEnding";
import {
  rootNavigation,
  type ScreenName,
  type Sections,
  type StackRoutes,
} from "@/lib/navigation/screens";

const Drawer = createDrawerNavigator<Sections>();
const Stack = createNativeStackNavigator<StackRoutes>();

const lazily = <Name extends Parameters<typeof lazyPage>[0]>(names: Name[]) =>
  names.map((name) => ({ name, Page: lazyPage(name) as ComponentType }));

const SECTIONS = lazily(["Wallet", "MyListings", "Sales", "Account"]);

const STACKED = lazily([
  "Checkout",
  "Payment",
  "Order",
  "ListingEditor",
  "Sale",
  "PayoutSettings",
  "Notices",
  "Alerts",
  "SignIn",
  "SignUp",
  "ForgotPassword",
  "ResetPassword",
  "ConfirmEmail",
  "DeleteAccount",
  "AccountDeleted",
  "Help",
  "Terms",
  "Privacy",
]);

function Main() {
  return (
    <Drawer.Navigator
      drawerContent={(props) => <Menu {...props} />}
      screenLayout={({ children }) => (
        <BehindMenu>
          <ErrorBoundary>{children}</ErrorBoundary>
        </BehindMenu>
      )}
      screenOptions={{
        headerShown: false,
        drawerType: "front",
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: commonTexts().close,
      }}
    >
      <Drawer.Screen name="Home" component={HomePage} />
      {SECTIONS.map(({ name, Page }) => (
        <Drawer.Screen key={name} name={name} component={Page} />
      ))}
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
  usePagesPreloaded();
  useWalletKeptOffline();

  return (
    <NavigationContainer
      ref={rootNavigation}
      linking={linking}
      theme={theme}
      documentTitle={{ formatter: pageTitle }}
      onReady={() => {
        notePayment();
        onReady();
      }}
      onStateChange={notePayment}
    >
      <Stack.Navigator
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        screenOptions={{ headerShown: false }}
      >
        <Stack.Screen name="Main" component={Main} />
        <Stack.Screen name="Event" component={EventPage} />
        {STACKED.map(({ name, Page }) => (
          <Stack.Screen key={name} name={name} component={Page} />
        ))}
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
