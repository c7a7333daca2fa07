import { SECOND } from "@repasse/domain";
import { z } from "zod";
import type { Clock } from "../base/clock";
import { ErrorReply, openHttp, type BankRequest, type SendToBank } from "./http";
import type { BankSettings } from "./settings";

/** Some banks allow only 5 token calls a minute, so one that did not help is not soon repeated. */
const TOKEN_PAUSE = 15 * SECOND;
const RENEWAL_MARGIN = 60 * SECOND;

/** The bank would not issue a token, so the call that needed it was never made. */
export class TokenRefused extends ErrorReply {}

const grantSchema = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number().positive().catch(300),
  scope: z.string().optional().catch(undefined),
});

interface Token {
  value: string;
  /** Undefined when the bank does not say what it granted. */
  scopes?: string[];
  renewAt: number;
  /** A 401 before this moment is not the token's fault. */
  trustedUntil: number;
}

function tokenRequest(token: BankSettings["token"]): BankRequest {
  const { url, clientId, clientSecret, credentialsIn, format, scopes } = token;
  const fields: Record<string, string> = {
    grant_type: "client_credentials",
    scope: scopes.join(" "),
  };
  const headers: Record<string, string> = {};
  if (credentialsIn === "basic") {
    const credentials = Buffer.from(`${clientId}:${clientSecret ?? ""}`);
    headers.authorization = `Basic ${credentials.toString("base64")}`;
  } else {
    fields.client_id = clientId;
    if (clientSecret) fields.client_secret = clientSecret;
  }
  const body = format === "form" ? new URLSearchParams(fields) : fields;
  return { label: "Getting a token", method: "POST", url, headers, body };
}

/** Calls to the bank, signed with a cached OAuth2 token. */
export function openSession(settings: BankSettings, clock: Clock) {
  const http = openHttp(settings);
  const now = () => clock.now().getTime();
  let cached: Token | undefined;
  let pending: Promise<Token> | undefined;
  let refusal: { error: TokenRefused; until: number } | undefined;

  async function fetchToken(trustFor: number): Promise<Token> {
    if (refusal && now() < refusal.until) throw refusal.error;
    const askedAt = now();
    const reply = await http.send(tokenRequest(settings.token));
    if (reply.status >= 400 && reply.status < 500) {
      refusal = {
        error: new TokenRefused(reply.summary, reply.status),
        until: now() + TOKEN_PAUSE,
      };
      throw refusal.error;
    }
    const grant = reply.read(grantSchema);
    const life = grant.expires_in * SECOND;
    return (cached = {
      value: grant.access_token,
      scopes: grant.scope?.split(/[\s,]+/),
      renewAt: askedAt + life - Math.min(RENEWAL_MARGIN, life / 2),
      trustedUntil: trustFor && askedAt + trustFor,
    });
  }

  /** Callers that need a new token at the same moment share one call. */
  async function token(rejected?: Token): Promise<Token> {
    if (cached && cached === rejected && now() >= cached.trustedUntil) cached = undefined;
    if (cached && now() < cached.renewAt) return cached;
    pending ??= fetchToken(rejected ? TOKEN_PAUSE : 0).finally(() => (pending = undefined));
    return pending;
  }

  const call: SendToBank = async (request) => {
    const sendWith = ({ value }: Token) =>
      http.send({ ...request, headers: { authorization: `Bearer ${value}` } });
    const first = await token();
    const reply = await sendWith(first);
    if (reply.status !== 401) return reply;
    const second = await token(first);
    return second === first ? reply : sendWith(second);
  };

  return { call, grantedScopes: async () => (await token()).scopes, close: http.close };
}

export type BankSession = ReturnType<typeof openSession>;
