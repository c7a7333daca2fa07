import type { Mode } from "@repasse/domain";
import type { FastifyBaseLogger } from "fastify";
import type { Bank } from "./bank/bank";
import type { Clock } from "./base/clock";
import type { Database } from "./db/database";
import type { Settings } from "./base/settings";

/** What a use case may touch. */
export interface Context {
  database: Database;
  clock: Clock;
  bank: Bank;
  log: FastifyBaseLogger;
  mode: Mode;
  settings: Settings;
  /** The secret part of the path to which the bank posts its callbacks. */
  callbackSecret: string;
}
