import { SECOND } from "@repasse/domain";
import { chore, type Sweep } from "../sweeps/sweep";

export const CALLBACK_PATH = "/bank/callback";

/** Tries until the bank has our address. Until then, reconciliation finds the payments. */
export function registerWebhook(): Sweep {
  let isRegistered = false;
  const registration = chore(
    "webhook registration",
    60 * SECOND,
    async ({ bank, settings, callbackSecret }) => {
      if (isRegistered) return;
      await bank.registerWebhook(`${settings.PUBLIC_URL}${CALLBACK_PATH}/${callbackSecret}`);
      isRegistered = true;
    },
  );
  return { ...registration, runsBeforeReady: true };
}
