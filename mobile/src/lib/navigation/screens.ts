import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** The drawer's screens. */
export type Sections = {
  Home: undefined;
  Wallet: undefined;
  MyListings: undefined;
  Sales: undefined;
  Account: undefined;
};

/** Set when a screen that needs an account is waiting underneath. */
export type Resuming = { resume?: boolean } | undefined;

/** What the user is told after deleting their account. */
export type Farewell = {
  /** False when no reply said whether the account is gone. */
  isConfirmed: boolean;
  unpaidCents: number;
  claimReference: string;
};

/** The screens that stack over the drawer. */
export type StackRoutes = {
  Main: NavigatorScreenParams<Sections> | undefined;
  Event: { eventId: string; listingId?: string; dateId?: string; sectorId?: string };
  Checkout: { eventId: string; listingId: string; qty: number; unitPriceCents: number };
  Payment: { orderId: string };
  Order: { orderId: string };
  ListingEditor: { listingId?: string; eventId?: string } | undefined;
  Sale: { orderId: string };
  PayoutSettings: undefined;
  SignIn: undefined;
  SignUp: Resuming;
  ResetPassword: Resuming;
  DeleteAccount: undefined;
  AccountDeleted: Farewell;
  Help: undefined;
};

export type ScreenName = keyof Sections | Exclude<keyof StackRoutes, "Main">;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}

export const rootNavigation = createNavigationContainerRef<StackRoutes>();

/** Closes whatever is stacked over the drawer, and shows one of its screens. */
export const openSection = (screen: keyof Sections) =>
  rootNavigation.navigate("Main", { screen }, { pop: true });

/** Drops every screen with all that it holds, and shows Home, or the farewell on top of Home. */
export function startOver(farewell?: Farewell) {
  const over = farewell ? [{ name: "AccountDeleted", params: farewell }] : [];
  rootNavigation.resetRoot({ index: over.length, routes: [{ name: "Main" }, ...over] });
}
