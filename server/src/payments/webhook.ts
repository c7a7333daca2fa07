import { hasPassed, MINUTE, shift } from "@repasse/domain";
import { WebhookRefused } from "../bank/bank";
import type { Context } from "../context";
import { webhookState } from "../db/schema";
import { chore, type Sweep } from "../sweeps/sweep";

export const CALLBACK_PATH = "/bank/callback";

const RECHECK_PAUSE = 5 * MINUTE;

function saveState({ database }: Context, refusal: string | null) {
  const state = { isRegistered: refusal === null, refusal };
  return database.db
    .insert(webhookState)
    .values(state)
    .onConflictDoUpdate({ target: webhookState.id, set: state });
}

/** Tries until the bank has our address, and puts it back if the bank ever drops it. */
export function keepWebhook(): Sweep {
  let recheckAt: Date | null = null;

  async function run(context: Context) {
    const { bank, clock, settings, callbackSecret } = context;
    if (recheckAt && !hasPassed(recheckAt, clock.now())) return;
    const url = `${settings.PUBLIC_URL}${CALLBACK_PATH}/${callbackSecret}`;
    try {
      if (!recheckAt || (await bank.readWebhook()) !== url) await bank.registerWebhook(url);
    } catch (error) {
      // A bank that is merely out of reach still holds whatever it held.
      if (error instanceof WebhookRefused) await saveState(context, error.message);
      throw error;
    }
    await saveState(context, null);
    recheckAt = shift(clock.now(), RECHECK_PAUSE);
  }

  return { ...chore("webhook registration", MINUTE, run), runsBeforeReady: true };
}
