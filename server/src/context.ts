import type { Mode } from "@repasse/domain";
import type { FastifyBaseLogger } from "fastify";
import type { Bank } from "./bank/bank";
import type { WatchedClock } from "./base/clock";
import type { Database } from "./db/database";
import type { Mailer } from "./mail/mailer";
import type { Settings } from "./base/settings";

/** What a use case may touch. */
export interface Context {
  database: Database;
  clock: WatchedClock;
  bank: Bank;
  /** Null when there is no mail server, and notices stay in the app. */
  mailer: Mailer | null;
  log: FastifyBaseLogger;
  mode: Mode;
  settings: Settings;
  /** The secret part of the path to which the bank posts its callbacks. */
  callbackSecret: string;
}
