import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { MINUTE, Refusal } from "@repasse/domain";
import type { FastifyInstance, FastifyRequest } from "fastify";
import helmet from "helmet";
import type { Settings } from "../base/settings";

// Generous, because a mobile carrier puts many fans behind one address.
const REQUESTS_PER_MINUTE = 1200;

/** One IPv6 network counts as one address. */
export const addressOf = (request: FastifyRequest) => normalizeIP(request.ip);

export const perAddress = (limit: number, { RATE_LIMIT_SCALE }: Settings) =>
  Math.ceil(limit * RATE_LIMIT_SCALE);

export function addSecurityHeaders(app: FastifyInstance, settings: Settings) {
  const isHttps = settings.PUBLIC_URL.startsWith("https:");
  // Built once. Fastify's plugin builds it again for every request.
  const setHeaders = helmet({
    strictTransportSecurity: isHttps && { includeSubDomains: false },
    crossOriginOpenerPolicy: isHttps,
    originAgentCluster: isHttps,
    contentSecurityPolicy: {
      directives: {
        "img-src": ["'self'", "https:", "data:", "blob:"],
        "font-src": ["'self'", "data:"],
        "style-src": ["'self'", "'unsafe-inline'"],
        // Over plain http, an upgrade would send a phone's requests to a port with no TLS.
        "upgrade-insecure-requests": isHttps ? [] : null,
      },
    },
  });
  app.addHook("onRequest", ({ raw }, reply, done) => setHeaders(raw, reply.raw, () => done()));
}

/** Counted in each process. The throttles on guessing are shared: see accounts/throttle.ts. */
export async function limitRate(app: FastifyInstance, settings: Settings) {
  await app.register(rateLimit, {
    global: false,
    max: perAddress(REQUESTS_PER_MINUTE, settings),
    timeWindow: MINUTE,
    errorResponseBuilder: (_, { ttl }) =>
      new Refusal("too_many_requests", { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
  // A hook of the scope, so that it runs before sign-in is checked.
  app.addHook("onRequest", app.rateLimit());
}
