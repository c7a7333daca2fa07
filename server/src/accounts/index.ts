import type { Subject } from "../subject";
import { accountRoutes, signInRoutes } from "./routes";

export const accountsSubject: Subject = { open: [signInRoutes], signedIn: [accountRoutes] };
