import { z } from "zod";
import { BankUnavailable, WebhookRefused, type Bank } from "./bank";
import type { SendToBank } from "./http";
import { readIfFound, under } from "./lookup";
import { webhookSchema } from "./replies";
import type { BankSettings } from "./settings";

export function webhookCalls(
  call: SendToBank,
  { baseUrl, pixKey }: BankSettings,
): Pick<Bank, "readWebhook" | "registerWebhook"> {
  const url = under(baseUrl, "webhook", pixKey);

  async function readWebhook() {
    const reply = await call({ label: "Reading the webhook", method: "GET", url });
    return readIfFound(reply, webhookSchema)?.webhookUrl ?? null;
  }

  return {
    readWebhook,

    async registerWebhook(webhookUrl) {
      try {
        const label = "Registering the webhook";
        (await call({ label, method: "PUT", url, body: { webhookUrl } })).read(z.unknown());
      } catch (failure) {
        if (!(failure instanceof BankUnavailable)) throw failure;
        if ((await readWebhook()) !== webhookUrl) throw new WebhookRefused(failure.message);
      }
    },
  };
}
