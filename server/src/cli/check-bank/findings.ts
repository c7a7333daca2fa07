import { BankUnavailable } from "../../bank/bank";
import { ErrorReply, NoReply } from "../../bank/http";
import { TokenRefused } from "../../bank/session";

export type Finding = [mark: "ok" | "note" | "FAIL", text: string];

export const CERTIFICATE = "PIX_CERT_FILE or PIX_P12_FILE";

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

/** Turns a call that the bank fails into advice on the setting to fix. */
export async function attempt(address: string, check: () => Promise<Finding>): Promise<Finding> {
  try {
    return await check();
  } catch (error) {
    if (!(error instanceof BankUnavailable)) throw error;
    return ["FAIL", `${error.message}. ${adviceOn(error, address)}`];
  }
}
