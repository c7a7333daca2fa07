import { randomBytes } from "node:crypto";
import { DAY, hasPassed, HOUR, shift } from "@repasse/domain";
import { chargeCalls } from "../../bank/charges";
import { readIfFound, under } from "../../bank/lookup";
import { receivedPixCalls } from "../../bank/received";
import { transferSchema } from "../../bank/replies";
import type { BankSession } from "../../bank/session";
import type { BankSettings } from "../../bank/settings";
import { clientCertificate } from "../../bank/tls";
import { webhookCalls } from "../../bank/webhook";
import { systemClock } from "../../base/clock";
import { attempt, CERTIFICATE, type Finding } from "./findings";

const RENEWAL_NOTICE = 30 * DAY;

const NO_WEBHOOK =
  "PIX_KEY has no webhook, and some banks send no payout without one. `repasse serve` registers it " +
  "when it starts. If it is running, the bank has refused: the audit gives its answer, and Efí " +
  `wants PIX_HEADERS='{"x-skip-mtls-checking": "true"}'.`;

const unusedId = () => randomBytes(16).toString("hex");

export function checkCertificate({ tls }: BankSettings): Finding {
  const certificate = clientCertificate(tls);
  if (!certificate) return ["note", "No client certificate is set; a real bank will want one."];
  const now = systemClock.now();
  const expiry = new Date(certificate.validTo);
  const day = expiry.toISOString().slice(0, 10);
  if (!hasPassed(certificate.validFrom, now)) {
    return [
      "FAIL",
      `The certificate in ${CERTIFICATE} is not valid yet. Check this machine's clock.`,
    ];
  }
  if (hasPassed(expiry, now)) {
    return ["FAIL", `The client certificate expired on ${day}. Put a new one in ${CERTIFICATE}.`];
  }
  return hasPassed(expiry, shift(now, RENEWAL_NOTICE))
    ? ["note", `The client certificate expires on ${day}. Ask the bank for a new one now.`]
    : ["ok", `The client certificate is valid until ${day}.`];
}

function checkScopes(requested: string[], granted: string[] | undefined): Finding {
  if (!granted) return ["note", "The bank does not say which scopes it granted."];
  const missing = requested.filter((scope) => !granted.includes(scope));
  return missing.length
    ? ["FAIL", `The token lacks ${missing.join(", ")}. Enable them at the bank, or fix PIX_SCOPES.`]
    : ["ok", "The token has every scope that we ask for."];
}

const originOf = (url = "") => (URL.canParse(url) ? new URL(url).origin : null);

/** Names only origins: the webhook's path is a secret. */
function checkWebhook(webhookUrl: string | null, publicUrl: string | undefined): Finding {
  if (!webhookUrl) {
    return ["FAIL", NO_WEBHOOK];
  }
  const [theirs, ours] = [originOf(webhookUrl), originOf(publicUrl)];
  const where = `The bank sends callbacks to ${theirs ?? "an unreadable address"}`;
  if (!ours) return ["note", `${where}. Set PUBLIC_URL to have that checked.`];
  return theirs === ours
    ? ["ok", `${where}.`]
    : [
        "FAIL",
        `${where}, but PUBLIC_URL is ${ours}. Fix PUBLIC_URL, or restart \`repasse serve\`.`,
      ];
}

async function checkPayouts({ call }: BankSession, { payouts }: BankSettings): Promise<Finding> {
  if (!payouts) return ["note", "Payouts are manual: each goes on the operator's list."];
  const url = under(payouts.lookupUrl, unusedId());
  const reply = await call({ label: "Reading a payout", method: "GET", url });
  readIfFound(reply, transferSchema);
  return reply.complaint?.name
    ? ["ok", "The bank looks up payouts. PIX_PAYOUT_SEND_PATH is tried only by --rehearse."]
    : [
        "note",
        "A bare 404 may mean no such payout, or no such path. Check PIX_PAYOUT_LOOKUP_PATH.",
      ];
}

/** Only reads from the bank. */
export async function* askBank(session: BankSession, settings: BankSettings, publicUrl?: string) {
  const signIn = await attempt("PIX_TOKEN_URL", async () => {
    await session.grantedScopes();
    return ["ok", "The bank accepts our connection and issues a token."];
  });
  yield signIn;
  if (signIn[0] === "FAIL") return;
  yield checkScopes(settings.token.scopes, await session.grantedScopes());

  yield attempt("PIX_BASE_URL", async () => {
    const now = systemClock.now();
    const pages = receivedPixCalls(session.call, settings).listPix(shift(now, -HOUR), now);
    let count = 0;
    for await (const page of pages) count += page.length;
    await chargeCalls(session.call, settings).readCharge(unusedId());
    return ["ok", `The bank looks up charges and lists received Pix: ${count} in the last hour.`];
  });
  yield attempt("PIX_KEY", async () =>
    checkWebhook(await webhookCalls(session.call, settings).readWebhook(), publicUrl),
  );
  yield attempt("PIX_PAYOUT_LOOKUP_PATH", () => checkPayouts(session, settings));
}
