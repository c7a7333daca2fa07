import type { Clock } from "../base/clock";
import type { Bank } from "./bank";
import { chargeCalls } from "./charges";
import { receivedPixCalls } from "./received";
import { sendingCalls } from "./sending";
import { openSession } from "./session";
import type { BankSettings } from "./settings";
import { webhookCalls } from "./webhook";

/** A bank that speaks the Banco Central's API Pix. */
export function createPixBank(settings: BankSettings, clock: Clock): Bank {
  const { call, close } = openSession(settings, clock);
  return {
    ...chargeCalls(call, settings),
    ...receivedPixCalls(call, settings),
    ...webhookCalls(call, settings),
    ...sendingCalls(call, settings),
    close,
  };
}
