import type { Subject } from "../subject";
import { booksRoutes } from "./routes";

export const booksSubject: Subject = { operator: [booksRoutes] };
