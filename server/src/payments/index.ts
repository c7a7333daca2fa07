import type { Subject } from "../subject";
import { lapseChargedHolds, removeCharges } from "./lapsed-holds";
import { reconcile } from "./reconcile";
import { callbackRoutes, paymentPageRoutes } from "./routes";
import { registerWebhook } from "./webhook";

export const paymentsSubject: Subject = {
  pages: [paymentPageRoutes, callbackRoutes],
  sweeps: () => [registerWebhook(), lapseChargedHolds(), removeCharges, reconcile],
};
