import type { Subject } from "../subject";
import { reportAbandonedHolds } from "./abandoned-holds";
import { undoCompletedOrders, undoOpenOrders } from "./closed-events";
import { completeUnreported, lapseUnopenedHolds, refundUndelivered } from "./deadlines";
import { orderRoutes } from "./routes";

export const ordersSubject: Subject = {
  signedIn: [orderRoutes],
  sweeps: () => [
    undoOpenOrders,
    undoCompletedOrders,
    lapseUnopenedHolds,
    completeUnreported,
    refundUndelivered,
    reportAbandonedHolds,
  ],
};
