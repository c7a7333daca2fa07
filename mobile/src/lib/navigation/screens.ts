import { createNavigationContainerRef, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Outstanding } from "@repasse/domain";

/** The drawer's screens. */
export type Sections = {
  Home: undefined;
  Wallet: undefined;
  MyListings: undefined;
  Sales: { listingId?: string; group?: string } | undefined;
  Account: undefined;
};

/** What was typed on the screen before, or came in a mailed link. */
type Carried = { email?: string; code?: string } | undefined;

/** What the user is told after deleting their account. */
export type Farewell = Outstanding & {
  /** False when no reply said whether the account is gone. */
  isConfirmed: boolean;
};

type Place = { dateId?: string; sectorId?: string; ticketType?: string };

/** The screens that stack over the drawer. */
export type StackRoutes = {
  Main: NavigatorScreenParams<Sections> | undefined;
  Event: Place & { eventId: string; listingId?: string; minQty?: number };
  Checkout: {
    eventId: string;
    listingId: string;
    qty: number;
    unitPriceCents: number;
    delivery?: "within_24h" | "before_show";
  };
  Payment: { orderId: string };
  Order: { orderId: string };
  ListingEditor:
    | (Place & { listingId?: string; eventId?: string; quantity?: number; priceCents?: number })
    | undefined;
  Sale: { orderId: string };
  PayoutSettings: undefined;
  SignIn: Carried;
  SignUp: undefined;
  ResetPassword: Carried;
  DeleteAccount: undefined;
  AccountDeleted: Farewell;
  Help: { orderId?: string } | undefined;
  Notices: undefined;
  Alerts: undefined;
  Terms: undefined;
  Privacy: undefined;
  ForgotPassword: Carried;
  ConfirmEmail: Carried;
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
export const openSection = <Name extends keyof Sections>(screen: Name, params?: Sections[Name]) =>
  rootNavigation.navigate("Main", { screen, params } as StackRoutes["Main"], { pop: true });

/** Drops every screen with all that it holds, and shows Home, or the farewell on top of Home. */
export function startOver(farewell?: Farewell) {
  const over = farewell ? [{ name: "AccountDeleted", params: farewell }] : [];
  rootNavigation.resetRoot({ index: over.length, routes: [{ name: "Main" }, ...over] });
}
