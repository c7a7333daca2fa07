import type { Subject } from "../subject";
import { catalogueImportRoutes } from "./catalogue-routes";
import { moderationRoutes } from "./routes";

export const moderationSubject: Subject = { operator: [catalogueImportRoutes, moderationRoutes] };
