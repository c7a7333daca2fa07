import type { Subject } from "../subject";
import { moderationRoutes } from "./routes";

export const moderationSubject: Subject = { operator: [moderationRoutes] };
