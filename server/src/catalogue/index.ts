import type { Subject } from "../subject";
import { catalogueRoutes } from "./routes";

export const catalogueSubject: Subject = { open: [catalogueRoutes] };
