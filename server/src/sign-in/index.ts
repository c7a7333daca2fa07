import type { Subject } from "../subject";
import { dropExpiredSecrets } from "./expiry";

export const signInSubject: Subject = { sweeps: () => [dropExpiredSecrets] };
