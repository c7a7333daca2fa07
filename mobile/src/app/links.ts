import { getPathFromState, getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { PAYMENT_RETURN_PATH, withoutStuckPunctuation } from "@repasse/domain/core";
import { serverUrl } from "@/lib/device/server-url";
import type { StackRoutes } from "@/lib/navigation/screens";
import { launchLink } from "./launch-link";

const count = (text: string) => (/^[1-9]\d{0,8}$/.test(text) ? Number(text) : undefined);

const CHECKOUT_PARAMS = ["eventId", "listingId", "qty", "unitPriceCents"];

/** An event link's names for the Event screen's params. */
const EVENT_PARAMS: Record<string, string> = {
  listing: "listingId",
  date: "dateId",
  sector: "sectorId",
  type: "ticketType",
};

/** Rewrites an address as the outside world knows it into its screen's own. */
function screenPath(link: string) {
  const path = withoutStuckPunctuation(link.replace(/#.*/, ""))
    .replace(/^\/*/, "/")
    .replace(new RegExp(`^${PAYMENT_RETURN_PATH}\\?(?:.*&)?order=([\\w-]+).*`), "/orders/$1");
  if (!path.startsWith("/e/")) return path;
  return path.replace(
    /([?&])(listing|date|sector|type)=/g,
    (_, mark: string, name: string) => `${mark}${EVENT_PARAMS[name]}=`,
  );
}

/** An address that is cut short or garbled opens no screen, which leaves the user at Home. */
const stateFor: typeof getStateFromPath = (path, config) => {
  try {
    const state = getStateFromPath(screenPath(path), config);
    const top = state?.routes.at(-1);
    const params = (top?.params ?? {}) as Record<string, unknown>;
    // A name that is repeated gives a list, and one with no value gives null. No screen takes either.
    for (const [name, value] of Object.entries(params)) {
      if (Array.isArray(value) || value === null) params[name] = value?.[0] ?? undefined;
    }
    const isCutShort = top?.name === "Checkout" && !CHECKOUT_PARAMS.every((name) => params[name]);
    return isCutShort ? undefined : state;
  } catch {
    return undefined;
  }
};

/** These screens' params hold a typed e-mail, which stays out of the browser's history. */
const PRIVATE_PARAMS = ["SignIn", "ForgotPassword", "ResetPassword", "ConfirmEmail"];

const pathFor: typeof getPathFromState = (state, config) => {
  const top = state.routes.at(-1)?.name ?? "";
  // The farewell is shown once.
  if (top === "AccountDeleted") return "/";
  const path = getPathFromState(state, config);
  return PRIVATE_PARAMS.includes(top) ? path.replace(/\?.*/, "") : path.replace(/\.$/, "%2E");
};

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ["repasse://", serverUrl],
  // The default gives up after 150 ms, which loses the link on a slow phone.
  getInitialURL: launchLink,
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
      Event: { path: "e/:eventId", parse: { minQty: count } },
      Checkout: { path: "checkout", parse: { qty: count, unitPriceCents: count } },
      Payment: "payment/:orderId",
      Order: "orders/:orderId",
      ListingEditor: { path: "listing-editor", parse: { quantity: count, priceCents: count } },
      Sale: "sales/:orderId",
      PayoutSettings: "payout-settings",
      Notices: "notices",
      Alerts: "alerts",
      SignIn: "sign-in",
      SignUp: "sign-up",
      ForgotPassword: "forgot-password",
      ResetPassword: "reset-password",
      ConfirmEmail: "confirm-email",
      DeleteAccount: "delete-account",
      Help: "help",
      Terms: "terms",
      Privacy: "privacy",
    },
  },
  getStateFromPath: stateFor,
  // With no action, a link replaces the whole stack, so that Back leads Home from a warm start too.
  getActionFromState: () => undefined,
  getPathFromState: pathFor,
};
