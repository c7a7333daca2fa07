import { normalizeIP } from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import helmet from "helmet";
import type { Settings } from "../base/settings";
import { createLimiter, type RateLimit } from "./limits";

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

/** Refuses this scope's requests past the limit, which is by address unless `keyOf` says otherwise. */
export async function limitRate(
  app: FastifyInstance,
  settings: Settings,
  { perMinute = 1200, keyOf = addressOf }: Partial<RateLimit> = {},
) {
  const count = createLimiter(app, settings, { perMinute, keyOf });
  app.addHook("onRequest", async (request) => {
    const refusal = await count(request);
    if (refusal) throw refusal;
  });
}
