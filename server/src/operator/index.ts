import type { Subject } from "../subject";
import { attentionRoutes } from "./attention-routes";
import { fileRoutes } from "./file-routes";
import { formRoutes } from "./form-routes";
import { officeFileRoutes } from "./office-files";

import { mailOperators } from "./operator-mail";
import { dropEndedSessions } from "./sessions";
import { entranceRoutes, teamRoutes } from "./team-routes";
import { uploadedMediaRoutes, uploadRoutes } from "./uploads";

export const operatorSubject: Subject = {
  open: [entranceRoutes],
  operator: [attentionRoutes, fileRoutes, formRoutes, teamRoutes, uploadRoutes],
  pages: [officeFileRoutes, uploadedMediaRoutes],
  sweeps: () => [dropEndedSessions, mailOperators()],
};
