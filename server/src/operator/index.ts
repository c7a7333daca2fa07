import type { Subject } from "../subject";
import { officeFileRoutes } from "./office-files";
import { operatorRoutes } from "./routes";
import { dropEndedSessions } from "./sessions";
import { entranceRoutes, teamRoutes } from "./team-routes";
import { uploadedMediaRoutes, uploadRoutes } from "./uploads";

export const operatorSubject: Subject = {
  open: [entranceRoutes],
  operator: [operatorRoutes, teamRoutes, uploadRoutes],
  pages: [officeFileRoutes, uploadedMediaRoutes],
  sweeps: () => [dropEndedSessions],
};
