import { getPathFromState, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { catalogueId, PAYMENT_RETURN_PATH, reservationSchema } from "@repasse/domain";
import { getInitialURL } from "expo-linking";
import { z } from "zod";
import { serverUrl } from "@/lib/device/server-url";
import type { StackRoutes } from "@/lib/navigation/screens";

const resuming = { parse: { resume: (text: string) => text === "true" } };

const checkoutParams = reservationSchema
  .pick({ qty: true, unitPriceCents: true })
  .extend({ eventId: catalogueId, listingId: z.string() });

/** Rewrites the two addresses that the outside world knows into their screens' own. */
const screenPath = (path: string) =>
  path
    .replace(/#.*/, "")
    .replace(/^\/*/, "/")
    .replace(new RegExp(`^${PAYMENT_RETURN_PATH}\\?(?:.*&)?order=([\\w-]+).*`), "/orders/$1")
    .replace(/([?&])listing=/, "$1listingId=");

/** An address that is cut short or garbled opens no screen, which leaves the user at Home. */
const stateFor: typeof getStateFromPath = (path, config) => {
  try {
    const state = getStateFromPath(screenPath(path), config);
    const top = state?.routes.at(-1);
    if (top?.name === "Checkout") checkoutParams.parse(top.params);
    return state;
  } catch {
    return undefined;
  }
};

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ["repasse://", serverUrl],
  // The default gives up after 150 ms, which loses the link on a slow phone.
  getInitialURL,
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
  getStateFromPath: stateFor,
  // With no action, a link replaces the whole stack, so that Back leads Home from a warm start too.
  getActionFromState: () => undefined,
  // The farewell is shown once, and its claim reference stays out of the browser's history.
  getPathFromState: (state, config) =>
    state.routes.at(-1)?.name === "AccountDeleted" ? "/" : getPathFromState(state, config),
};
