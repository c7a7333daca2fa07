import type { Subject } from "../subject";
import { appLinkRoutes } from "./app-links";
import { eventPageRoutes } from "./event-page";
import { contentRoutes } from "./routes";

export const pagesSubject: Subject = {
  open: [contentRoutes],
  pages: [appLinkRoutes, eventPageRoutes()],
};
