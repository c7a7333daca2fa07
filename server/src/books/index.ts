import type { Subject } from "../subject";
import { auditRegularly } from "./audit";
import { mergePastDays } from "./period";
import { booksRoutes } from "./routes";

export const booksSubject: Subject = {
  operator: [booksRoutes],
  sweeps: () => [auditRegularly, mergePastDays],
};
