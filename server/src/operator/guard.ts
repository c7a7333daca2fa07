import { Refusal } from "@repasse/domain";
import { OFFICE_HEADER } from "@repasse/domain/operator";
import { parse, serialize } from "cookie";
import type { FastifyReply, FastifyRequest } from "fastify";
import { secretsMatch } from "../base/secrets";
import type { Context } from "../context";
import { bearerToken } from "../http/routes";
import { resumeOperatorSession } from "./sessions";

const COOKIE = "repasse_office";

export const sessionTokenOf = ({ headers }: FastifyRequest) => parse(headers.cookie ?? "")[COOKIE];

/** With null, it clears the cookie. */
export function setSessionCookie({ settings }: Context, reply: FastifyReply, token: string | null) {
  const cookie = serialize(COOKIE, token ?? "", {
    path: "/api/operator",
    httpOnly: true,
    sameSite: "strict",
    secure: settings.PUBLIC_URL.startsWith("https:"),
    maxAge: token === null ? 0 : undefined,
  });
  reply.header("set-cookie", cookie);
}

/**
 * A browser sends the cookie whichever page of this site asks, a sibling subdomain's included.
 * But a form can't add a header, and another origin's script needs a CORS approval that we never give.
 */
export function refuseOtherSites({ headers }: FastifyRequest) {
  const site = headers["sec-fetch-site"] ?? "same-origin";
  if (!headers[OFFICE_HEADER] || site !== "same-origin") throw new Refusal("other_site");
}

/** A named operator, by the back office's cookie, or else whoever has OPERATOR_TOKEN. */
export async function identifyOperator(context: Context, request: FastifyRequest) {
  const sessionToken = sessionTokenOf(request);
  if (sessionToken) {
    refuseOtherSites(request);
    return resumeOperatorSession(context, sessionToken);
  }
  if (!secretsMatch(bearerToken(request), context.settings.OPERATOR_TOKEN)) {
    throw new Refusal("unauthorized");
  }
  return { id: null };
}
