import type { Subject } from "../subject";
import { operatorRoutes } from "./routes";

export const operatorSubject: Subject = { operator: [operatorRoutes] };
