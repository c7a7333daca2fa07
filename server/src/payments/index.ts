import type { Subject } from "../subject";
import { lapseChargedHolds, removeCharges } from "./lapsed-holds";
import { reconcile } from "./reconcile";
import { callbackRoutes, paymentPageRoutes } from "./routes";
import { keepWebhook } from "./webhook";

export const paymentsSubject: Subject = {
  pages: [paymentPageRoutes, callbackRoutes],
  sweeps: () => [keepWebhook(), lapseChargedHolds(), removeCharges, reconcile],
};
