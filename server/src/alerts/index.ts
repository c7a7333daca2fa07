import type { Subject } from "../subject";
import { alertRoutes } from "./routes";
import { stopAlertPage } from "./stop-page";
import { dropClosedAlerts, tellAlerts } from "./sweeps";

export const alertsSubject: Subject = {
  signedIn: [alertRoutes],
  pages: [stopAlertPage],
  sweeps: () => [tellAlerts, dropClosedAlerts],
};
