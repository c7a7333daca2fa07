import type { Mode } from "@repasse/domain";
import type { AccountApi } from "./accounts";
import type { MarketApi } from "./market";
import type { NoticeApi } from "./notices";

/** No reply came: the phone is offline, or the call timed out. A write may still have happened. */
export class Unreachable extends Error {}

/** How an `Api` and the app around it keep each other informed. */
export interface ApiHost {
  token(): string | null;
  /** Called for every reply, refusals included. */
  onReply(reply: { serverTime: Date; mode: Mode }): void;
}

/** Every call rejects with the domain's `Refusal`, or with `Unreachable`. */
export type Api = AccountApi & MarketApi & NoticeApi;
