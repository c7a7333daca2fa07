import { getPathFromState, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { PAYMENT_RETURN_PATH } from "@repasse/domain";
import { serverUrl } from "@/lib/server-url";
import type { StackRoutes } from "./navigation";

const resuming = { parse: { resume: (text: string) => text === "true" } };

/** Rewrites the two addresses that the outside world knows into their screens' own. */
function screenPath(path: string): string {
  const { pathname, searchParams } = new URL(path.replace(/^\/*/, "/"), serverUrl);
  const orderId = searchParams.get("order");
  return pathname === PAYMENT_RETURN_PATH && orderId
    ? `/orders/${encodeURIComponent(orderId)}`
    : path.replace(/#.*/, "").replace(/([?&])listing=/, "$1listingId=");
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ["repasse://", serverUrl],
  config: {
    // Puts Home under whichever screen a link opens.
    initialRouteName: "Main",
    screens: {
      Main: {
        screens: {
          Home: "",
          Wallet: "wallet",
          MyListings: "listings",
          Sales: "sales",
          Account: "account",
        },
      },
      Event: "e/:eventId",
      Checkout: { path: "checkout", parse: { qty: Number, unitPriceCents: Number } },
      Payment: "payment/:orderId",
      Order: "orders/:orderId",
      ListingEditor: "listing-editor",
      Sale: "sales/:orderId",
      PayoutSettings: "payout-settings",
      SignIn: "sign-in",
      SignUp: { path: "sign-up", ...resuming },
      ResetPassword: { path: "reset-password", ...resuming },
      DeleteAccount: "delete-account",
      Help: "help",
    },
  },
  getStateFromPath: (path, config) => getStateFromPath(screenPath(path), config),
  // The farewell is shown once, and its claim reference stays out of the browser's history.
  getPathFromState: (state, config) =>
    state.routes.at(-1)?.name === "AccountDeleted" ? "/" : getPathFromState(state, config),
};
