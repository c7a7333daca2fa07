import type { Subject } from "../subject";
import { undoOrdersOfClosedEvents } from "./closed-events";
import { completeUnreported, lapseUnopenedHolds, refundUndelivered } from "./deadlines";
import { orderRoutes } from "./routes";

export const ordersSubject: Subject = {
  signedIn: [orderRoutes],
  sweeps: () => [
    undoOrdersOfClosedEvents,
    lapseUnopenedHolds,
    completeUnreported,
    refundUndelivered,
  ],
};
