import { randomBytes } from "node:crypto";
import { DAY, hasPassed, HOUR, shift } from "@repasse/domain";
import { BankUnavailable } from "../bank/bank";
import { chargeCalls } from "../bank/charges";
import { ErrorReply, NoReply } from "../bank/http";
import { readIfFound, under } from "../bank/lookup";
import { receivedPixCalls } from "../bank/received";
import { webhookCalls } from "../bank/webhook";
import { transferSchema } from "../bank/replies";
import { openSession, TokenRefused, type BankSession } from "../bank/session";
import { readBankSettings, type BankSettings } from "../bank/settings";
import { clientCertificate } from "../bank/tls";
import { systemClock } from "../base/clock";

const RENEWAL_NOTICE = 30 * DAY;
const CERTIFICATE = "PIX_CERT_FILE or PIX_P12_FILE";

type Finding = [verdict: "ok" | "note" | "FAIL", text: string];

const unusedId = () => randomBytes(16).toString("hex");

function checkCertificate({ tls }: BankSettings): Finding {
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

/** `address` is the setting that names where the failed call went. */
function adviceOnSilence(code: string, address: string): string {
  if (/ENOTFOUND|EAI_AGAIN/.test(code)) return `The host in ${address} was not found.`;
  if (/ALTNAME/.test(code)) return `The server's certificate is not for the host in ${address}.`;
  if (/WRONG_VERSION|PACKET_LENGTH/.test(code)) return `The port in ${address} does not speak TLS.`;
  if (/^CERT_(HAS_EXPIRED|NOT_YET)/.test(code)) {
    return "The bank's own certificate is out of date, or this machine's clock is wrong.";
  }
  if (/SELF_SIGNED|UNABLE_TO_|^CERT_/.test(code)) {
    return "The bank's certificate is from a CA that we don't trust. Put its CA in PIX_CA_FILE.";
  }
  if (/ALERT|ECONNRESET|EPIPE|UND_ERR_SOCKET/.test(code)) {
    return `The bank hung up, as it does when it rejects the client certificate. Check ${CERTIFICATE}.`;
  }
  return `Check ${address}, and that this machine may reach it.`;
}

function adviceOn(error: BankUnavailable, address: string): string {
  if (error instanceof NoReply) return adviceOnSilence(error.code, address);
  const status = error instanceof ErrorReply ? error.status : 0;
  if (status === 429 || status >= 500) return "The bank is busy or down. Try again in a minute.";
  if (status < 400 || status === 404 || status === 405) return `Check ${address}.`;
  return error instanceof TokenRefused
    ? "Check PIX_CLIENT_ID, PIX_CLIENT_SECRET and PIX_SCOPES, then how this bank wants them sent: PIX_TOKEN_CREDENTIALS and PIX_TOKEN_FORMAT."
    : `Check PIX_SCOPES and ${address}, and whether this bank wants PIX_HEADERS or PIX_QUERY.`;
}

async function attempt(address: string, check: () => Promise<Finding>): Promise<Finding> {
  try {
    return await check();
  } catch (error) {
    if (!(error instanceof BankUnavailable)) throw error;
    return ["FAIL", `${error.message}. ${adviceOn(error, address)}`];
  }
}

function checkScopes(asked: string[], granted: string[] | undefined): Finding {
  if (!granted) return ["note", "The bank does not say which scopes it granted."];
  const missing = asked.filter((scope) => !granted.includes(scope));
  return missing.length
    ? ["FAIL", `The token lacks ${missing.join(", ")}. Enable them at the bank, or fix PIX_SCOPES.`]
    : ["ok", "The token has every scope that we ask for."];
}

const originOf = (url = "") => (URL.canParse(url) ? new URL(url).origin : null);

/** Names only origins: the webhook's path is a secret. */
function checkWebhook(webhookUrl: string | null, publicUrl: string | undefined): Finding {
  if (!webhookUrl) {
    return ["note", "PIX_KEY has no webhook yet. `repasse serve` registers one when it starts."];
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
    ? [
        "ok",
        "The bank looks up payouts. PIX_PAYOUT_SEND_PATH can't be tried without sending money.",
      ]
    : [
        "note",
        "A bare 404 may mean no such payout, or no such path. Check PIX_PAYOUT_LOOKUP_PATH.",
      ];
}

async function* askBank(session: BankSession, settings: BankSettings, publicUrl?: string) {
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
    await chargeCalls(session.call, settings, systemClock).readCharge(unusedId());
    return ["ok", `The bank looks up charges and lists received Pix: ${count} in the last hour.`];
  });
  yield attempt("PIX_KEY", async () =>
    checkWebhook(await webhookCalls(session.call, settings).readWebhook(), publicUrl),
  );
  yield attempt("PIX_PAYOUT_LOOKUP_PATH", () => checkPayouts(session, settings));
}

async function* findings(env: NodeJS.ProcessEnv): AsyncGenerator<Finding> {
  const read = readBankSettings(env);
  if ("problems" in read) {
    for (const problem of read.problems) yield ["FAIL", problem];
    return;
  }
  yield ["ok", "The settings are complete, and their files can be read."];
  yield checkCertificate(read.settings);
  const session = openSession(read.settings, systemClock);
  try {
    yield* askBank(session, read.settings, env.PUBLIC_URL);
  } finally {
    await session.close();
  }
}

/** Prints a line for each check, and resolves to whether all passed. It only reads from the bank. */
export async function checkBank(env: NodeJS.ProcessEnv): Promise<boolean> {
  let passed = true;
  for await (const [verdict, text] of findings(env)) {
    console.log(`${verdict.padEnd(5)} ${text}`);
    passed &&= verdict !== "FAIL";
  }
  console.log(passed ? "\nNo problem found." : "\nFix what is marked FAIL, then run this again.");
  return passed;
}
