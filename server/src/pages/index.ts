import type { Subject } from "../subject";
import { appLinkRoutes } from "./app-links";

export const pagesSubject: Subject = { pages: [appLinkRoutes] };
