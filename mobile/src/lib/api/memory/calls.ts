import type { Api } from "../api";
import type { UserRecord } from "./users";

/** The calls of an `Api`, answered at once. */
export type Calls = {
  [Name in keyof Api]: (...args: Parameters<Api[Name]>) => Awaited<ReturnType<Api[Name]>>;
};

export interface Caller {
  token: string | null;
  /** Refuses with 401 if the token is no session's. */
  user(): UserRecord;
}
