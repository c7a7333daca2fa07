import type { Subject } from "../subject";
import { sendTransfers } from "./engine";
import { followUpTransfers } from "./follow-up";
import { transferRoutes } from "./routes";
import { endTimedHolds, forgetPastEarlyPayouts } from "./timed-holds";

export const transfersSubject: Subject = {
  operator: [transferRoutes],
  sweeps: () => [
    endTimedHolds("show"),
    endTimedHolds("new_key"),
    sendTransfers("return"),
    sendTransfers("key"),
    followUpTransfers,
    forgetPastEarlyPayouts,
  ],
};
