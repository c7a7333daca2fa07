import type { Subject } from "../subject";
import { codeRoutes, resendRoutes } from "./code-routes";
import { accountRoutes, exportRoutes, signInRoutes } from "./routes";

export const accountsSubject: Subject = {
  open: [signInRoutes, codeRoutes],
  signedIn: [accountRoutes, resendRoutes],
  operator: [exportRoutes],
};
