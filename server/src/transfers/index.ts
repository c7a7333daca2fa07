import type { Subject } from "../subject";
import { sendTransfers } from "./engine";
import { transferRoutes } from "./routes";

export const transfersSubject: Subject = {
  operator: [transferRoutes],
  sweeps: () => [sendTransfers],
};
