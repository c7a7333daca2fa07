import type { Subject } from "../subject";
import { callbackRoutes } from "./callback-routes";
import { cancelRoute } from "./cancel-route";
import { closeChargesOfEndedHolds } from "./close-charge";
import { lapseChargedHolds } from "./lapsed-holds";
import { paymentPageRoutes } from "./page/routes";
import { reconcile, watchOpenCharges } from "./reconcile";
import { keepWebhook } from "./webhook";

export const paymentsSubject: Subject = {
  signedIn: [cancelRoute],
  pages: [paymentPageRoutes, callbackRoutes],
  sweeps: () => [
    keepWebhook(),
    watchOpenCharges,
    lapseChargedHolds(),
    closeChargesOfEndedHolds,
    reconcile,
  ],
};
